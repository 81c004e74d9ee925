import { mkdir, readFile, stat, writeFile } from 'node:fs/promises';
import { createTemporaryDirectory } from '../../__tests__/support/daemonFixture';
import { nodeCrypto } from '../../nodeCrypto';
import { getStateFilePath, openFileStateStore } from '../fileStateStore';
import pairedState from './fixtures/stateFormat1.json';

const PAIRED_STATE_JSON = JSON.stringify(pairedState);

let stateDirectory;
let filePath;

beforeEach(async () => {
  stateDirectory = await createTemporaryDirectory();
  filePath = getStateFilePath(stateDirectory);
});

function openStore() {
  return openFileStateStore(stateDirectory, nodeCrypto);
}

test('the identity created at the first start is kept', () => {
  const { relaySecret } = openStore().getState();
  expect(openStore().getState().relaySecret).toBe(relaySecret);
});

test('a saved state is read back unchanged', () => {
  openStore().saveState(pairedState);
  expect(openStore().getState()).toEqual(pairedState);
});

test('only the owner can read the file', async () => {
  openStore().saveState(pairedState);
  expect((await stat(filePath)).mode.toString(8)).toBe('100600');
});

test('a failed write changes neither the file nor the state in memory', async () => {
  const store = openStore();
  const expectedState = store.getState();
  await mkdir(`${filePath}.tmp`);
  expect(() => store.saveState(pairedState)).toThrow('nothing was changed');
  expect(store.getState()).toEqual(expectedState);
  expect(openStore().getState()).toEqual(expectedState);
});

test('the partial file of a killed write is ignored and replaced', async () => {
  openStore().saveState(pairedState);
  await writeFile(`${filePath}.tmp`, PAIRED_STATE_JSON.slice(0, 100));
  const store = openStore();
  expect(store.getState()).toEqual(pairedState);
  store.saveState({ ...pairedState, pairings: [] });
  expect(openStore().getState().pairings).toEqual([]);
});

test.each([
  ['an empty', '', 'is damaged'],
  ['a truncated', PAIRED_STATE_JSON.slice(0, 100), 'is damaged'],
  ['an incomplete', '{"version":1}', 'invalid relaySecret'],
  ['a newer', '{"version":2}', 'Update Unlatch'],
])(
  '%s file is reported and left unchanged',
  async (_description, text, expectedMessage) => {
    await writeFile(filePath, text);
    expect(openStore).toThrow(expectedMessage);
    expect(await readFile(filePath, 'utf8')).toBe(text);
  },
);

test('a read error is not treated as a missing file', async () => {
  await mkdir(filePath);
  expect(openStore).toThrow('cannot be read');
});
