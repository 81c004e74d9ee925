import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { isBuiltin } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { bundleFunctions } from '../bundleFunctions';

let bundle;
let manifest;

beforeAll(async () => {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'functions-'));
  await bundleFunctions(
    path.join(__dirname, '../src/index.ts'),
    outputDirectory,
  );
  bundle = await readFile(path.join(outputDirectory, 'index.js'), 'utf8');
  manifest = JSON.parse(
    await readFile(path.join(outputDirectory, 'package.json'), 'utf8'),
  );
  await rm(outputDirectory, { recursive: true });
});

test('the manifest lists exactly the packages that the bundle requires', () => {
  const requiredPackages = [
    ...bundle.matchAll(/require\("((?:@[^/]+\/)?[^/"]+)/g),
  ]
    .map(match => match[1])
    .filter(name => !isBuiltin(name));

  expect(new Set(Object.keys(manifest.dependencies))).toEqual(
    new Set(requiredPackages),
  );
});

test('the bundle contains no development code', () => {
  // esbuild starts each module with a comment that holds its path.
  expect(bundle).toContain('// functions/src/');
  expect(bundle).not.toContain('// dev/');
});
