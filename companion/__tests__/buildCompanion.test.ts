import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { buildCompanion } from '../buildCompanion';
import { createTemporaryDirectory } from '../src/__tests__/support/daemonFixture';

test('the release build runs in a directory without node_modules', async () => {
  const outputDirectory = await createTemporaryDirectory();
  await buildCompanion(outputDirectory);
  const { stdout } = await promisify(execFile)(
    path.join(outputDirectory, 'unlatch.js'),
    ['--help'],
  );
  expect(stdout).toContain('Usage: unlatch');
});

test('an optional package that would be resolved at run time fails the build', async () => {
  const outputDirectory = await createTemporaryDirectory();
  const entryPath = path.join(outputDirectory, 'entry.cjs');
  await writeFile(entryPath, "try { require('optional-package'); } catch {}");
  await expect(
    buildCompanion(outputDirectory, { main: entryPath }),
  ).rejects.toThrow('resolves packages at run time: optional-package');
});
