import {
  existsSync,
  mkdtempSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { registerCleanup } from '../../../../../tests/support/cleanup';
import { getSystemSocketPath, getUserSocketPath } from '../posixPaths';
import { connectToDaemon, connectToSocket } from '../socketClient';
import { listenForLocalClients } from '../socketServer';

const { uid, username } = userInfo();

let stateDirectory;

beforeEach(() => {
  stateDirectory = mkdtempSync(join(tmpdir(), 'unlatch-'));
  registerCleanup(() => rmSync(stateDirectory, { recursive: true }));
});

/** The listener answers each client with its caller identity. */
async function startListener(directory = stateDirectory) {
  const listener = await listenForLocalClients({
    stateDirectory: directory,
    logger: { logEvent: jest.fn() },
    onClient: (stream, caller) =>
      stream.on('error', jest.fn()).resume().end(JSON.stringify(caller)),
    onShutdownRequest: jest.fn(),
  });
  registerCleanup(() => listener.close());
  return listener;
}

test("a client with the daemon's uid has the role system", async () => {
  await startListener();

  expect(await json(await connectToDaemon(stateDirectory))).toEqual({
    role: 'system',
  });
});

test("a client of a user's socket is that user", async () => {
  const listener = await startListener();
  await listener.setPairedUsers([username]);

  const socket = await connectToSocket(getUserSocketPath(stateDirectory, uid));

  expect(await json(socket)).toEqual({ role: 'user', user: username });
});

test('only its owner can connect to a socket', async () => {
  await startListener();

  expect(
    statSync(getSystemSocketPath(stateDirectory)).mode.toString(8),
  ).toMatch(/600$/);
});

test("a user's socket is removed after unpairing", async () => {
  const listener = await startListener();
  await listener.setPairedUsers([username]);

  await listener.setPairedUsers([]);

  expect(existsSync(getUserSocketPath(stateDirectory, uid))).toBe(false);
});

test('a deleted account does not prevent the socket of another', async () => {
  const listener = await startListener();

  await listener.setPairedUsers(['nosuchuser', username]);

  expect(existsSync(getUserSocketPath(stateDirectory, uid))).toBe(true);
});

test('a second daemon is refused', async () => {
  await startListener();

  await expect(startListener()).rejects.toMatchObject({
    code: 'daemonAlreadyRunning',
  });
});

test('a socket file without a daemon is replaced', async () => {
  writeFileSync(getSystemSocketPath(stateDirectory), '');

  await startListener();

  expect(statSync(getSystemSocketPath(stateDirectory)).isSocket()).toBe(true);
});

test('a socket path that exceeds sun_path works', async () => {
  const workingDirectory = process.cwd();
  registerCleanup(() => process.chdir(workingDirectory));
  const deepDirectory = join(stateDirectory, 'x'.repeat(200));
  await startListener(deepDirectory);

  expect(await json(await connectToDaemon(deepDirectory))).toEqual({
    role: 'system',
  });
  expect(existsSync(getSystemSocketPath(deepDirectory))).toBe(true);
});

test('connecting without a daemon fails with daemonUnreachable', async () => {
  await expect(connectToDaemon(stateDirectory)).rejects.toMatchObject({
    code: 'daemonUnreachable',
  });
});
