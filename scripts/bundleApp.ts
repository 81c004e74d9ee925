import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { findBundleViolations, type BundleSummary } from './bundleChecks';

const PROJECT_ROOT = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build');

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runProgram(executablePath: string, programArguments: string[]): void {
  execFileSync(executablePath, programArguments, {
    cwd: PROJECT_ROOT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function resolveHermesc(): string {
  const relativePath = HERMESC_PATHS[process.platform];
  if (!relativePath) {
    throw new Error(`hermes-compiler has no binary for ${process.platform}`);
  }
  return require.resolve(`hermes-compiler/hermesc/${relativePath}`);
}

/** Uses the Metro and Hermes options of the native release builds, so that the size is the shipped one. */
function buildBundle(platform: string): BundleSummary {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  runProgram(process.execPath, [
    require.resolve('react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=true',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, `${platform}-assets`)}`,
  ]);
  runProgram(resolveHermesc(), [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const sourceMap = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  return {
    sourcePaths: sourceMap.sources.map(source =>
      path.relative(PROJECT_ROOT, source),
    ),
    bytecodeBytes: statSync(bytecodePath).size,
  };
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['ios', 'android']) {
  const summary = buildBundle(platform);
  const megabytes = (summary.bytecodeBytes / 1e6).toFixed(2);
  console.log(
    `${platform}: ${summary.sourcePaths.length} modules, ${megabytes} MB of bytecode`,
  );
  for (const violation of findBundleViolations(summary)) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
