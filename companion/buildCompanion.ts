import { build, type Metafile } from 'esbuild';
import { rm, writeFile } from 'node:fs/promises';
import { isBuiltin } from 'node:module';
import path from 'node:path';

const CHUNK_DIRECTORY = 'chunks';
const RELEASE_ENTRY_POINTS = {
  unlatch: 'src/main.ts',
  'unlatch-askpass': 'src/askpass/main.ts',
};

/** Bundled CommonJS packages load Node's built-in modules with `require`, which ES modules lack. */
const REQUIRE_BANNER = [
  "import { createRequire as createBundleRequire } from 'node:module';",
  'const require = createBundleRequire(import.meta.url);',
].join('\n');

/** The daemon runs as root or SYSTEM, and on Windows any user can create C:\node_modules. */
function assertSelfContained(metafile: Metafile): void {
  const externalNames = Object.values(metafile.outputs)
    .flatMap(output => output.imports)
    .filter(imported => imported.external && !isBuiltin(imported.path))
    .map(imported => imported.path);
  if (externalNames.length > 0) {
    throw new Error(
      `the bundle resolves packages at run time: ${externalNames.join(', ')}`,
    );
  }
}

/**
 * Writes `<name>.js` for each of `entryPoints`, and the chunks that they load on demand.
 * A relative entry path starts at the companion's directory.
 */
export async function buildCompanion(
  outputDirectory: string,
  entryPoints: Record<string, string> = RELEASE_ENTRY_POINTS,
): Promise<void> {
  await rm(path.join(outputDirectory, CHUNK_DIRECTORY), {
    recursive: true,
    force: true,
  });
  const { metafile } = await build({
    absWorkingDir: __dirname,
    entryPoints,
    outdir: path.resolve(outputDirectory),
    chunkNames: `${CHUNK_DIRECTORY}/[name]-[hash]`,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    banner: { js: REQUIRE_BANNER },
    minifySyntax: true,
    minifyWhitespace: true,
    metafile: true,
  });
  assertSelfContained(metafile);
  await writeFile(
    path.join(outputDirectory, 'package.json'),
    `${JSON.stringify({ private: true, type: 'module' })}\n`,
  );
}
