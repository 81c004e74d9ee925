import {
  chmodSync,
  mkdtempSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { prepareStateDirectory } from '../stateDirectory';

let directory;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'unlatch-'));
  chmodSync(directory, 0o755);
});
afterEach(() => rmSync(directory, { recursive: true }));

function getPermissions(path) {
  return statSync(path).mode.toString(8).slice(-3);
}

test('a missing directory is created private', async () => {
  await prepareStateDirectory(join(directory, 'state'));

  expect(getPermissions(join(directory, 'state'))).toBe('700');
});

test('a directory with a state file is made private', async () => {
  writeFileSync(join(directory, 'state.json'), '');

  await prepareStateDirectory(directory);

  expect(getPermissions(directory)).toBe('700');
});

test('a shared directory is refused and keeps its permissions', async () => {
  writeFileSync(join(directory, 'unrelated.txt'), '');

  await expect(prepareStateDirectory(directory)).rejects.toThrow(
    'only Unlatch uses',
  );

  expect(getPermissions(directory)).toBe('755');
});
