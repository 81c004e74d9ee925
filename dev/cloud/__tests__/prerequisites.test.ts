import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { registerCleanup } from '../../../tests/support/cleanup';
import { checkCloudPrerequisites } from '../prerequisites';

/** Returns a directory with one script for each entry of `exitCodes`. */
function createSearchPath(exitCodes) {
  const directory = mkdtempSync(path.join(tmpdir(), 'prerequisites-'));
  registerCleanup(() => rmSync(directory, { recursive: true }));
  for (const [name, exitCode] of Object.entries(exitCodes)) {
    const script = `#!/bin/sh\nexit ${exitCode}\n`;
    writeFileSync(path.join(directory, name), script, { mode: 0o755 });
  }
  return directory;
}

test('passes when Java and the Firebase CLI are installed', () => {
  const searchPath = createSearchPath({ java: 0, firebase: 0 });

  expect(() => checkCloudPrerequisites(searchPath)).not.toThrow();
});

test.each([
  ['Java is missing', { firebase: 0 }, 'Install Java'],
  ['the Java launcher fails', { java: 1, firebase: 0 }, 'Install Java'],
  ['the Firebase CLI is missing', { java: 0 }, 'firebase-tools@14'],
])('says what to install when %s', (_description, programs, expectedText) => {
  const searchPath = createSearchPath(programs);

  expect(() => checkCloudPrerequisites(searchPath)).toThrow(expectedText);
});
