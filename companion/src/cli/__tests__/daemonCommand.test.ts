import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  createTemporaryDirectory,
  reconnectPhone,
} from '../../__tests__/support/daemonFixture';
import { getStateFilePath } from '../../state/fileStateStore';
import { expectExit, runCli, startCli, startCliPairing } from './cliFixture';

const DAEMON = ['daemon', '--port', '0'];

let stateDirectory;

beforeEach(async () => {
  stateDirectory = await createTemporaryDirectory();
});

async function startDaemonProcess(options?) {
  const daemon = startCli(stateDirectory, DAEMON, options);
  const lanPort = Number(
    await daemon.waitForOutput(/listening on port (\d+)\./),
  );
  return { daemon, lanPort };
}

function readStateText() {
  return readFile(getStateFilePath(stateDirectory), 'utf8');
}

test.each(['SIGINT', 'SIGTERM'])(
  '%s stops the daemon with exit code 0',
  async signal => {
    const { daemon } = await startDaemonProcess();
    expect(await daemon.sendSignal(signal)).toBe(0);
  },
);

test('a pairing survives SIGKILL directly after its ack', async () => {
  const { daemon } = await startDaemonProcess();
  const { phone } = await startCliPairing(stateDirectory, 'secret\ny\n');
  await phone.completePairing();
  await daemon.sendSignal('SIGKILL');

  const { lanPort } = await startDaemonProcess();
  await reconnectPhone(phone, lanPort);
  const exit = runCli(stateDirectory, ['test']);
  await phone.approveNextRequest();
  await expectExit(exit, 0, 'Approved');
});

test('a short write, as on a full disk, leaves the state file intact', async () => {
  await startDaemonProcess({ fileSizeLimit: '1' });
  const expectedText = await readStateText();
  const { cli, phone } = await startCliPairing(
    stateDirectory,
    `${'x'.repeat(1000)}\ny\n`,
  );
  phone.sendConfirm();
  await phone.readGrant();
  phone.sendMessage({ type: 'pairComplete' });
  await expectExit(cli.waitForExit(), 7, 'could not be saved');
  expect(await readStateText()).toBe(expectedText);
});

test('an uncaught exception is in the log after the daemon has exited', async () => {
  const preloadPath = path.join(await createTemporaryDirectory(), 'throw.cjs');
  await writeFile(
    preloadPath,
    "process.on('SIGHUP', () => { throw new Error('injected error'); });",
  );
  const { daemon } = await startDaemonProcess({
    env: { NODE_OPTIONS: `--require "${preloadPath}"` },
  });
  await daemon.sendSignal('SIGHUP');
  await expectExit(
    runCli(stateDirectory, ['logs']),
    0,
    'daemonFailed error="injected error"',
  );
});

test('a state directory may be longer than a socket address', async () => {
  stateDirectory = path.join(stateDirectory, 'x'.repeat(200));
  await startDaemonProcess();
  await expectExit(runCli(stateDirectory, ['phones']), 0, 'No phone is paired');
});

test('under npm, a relative state directory starts where npm was invoked', async () => {
  const daemon = startCli(path.basename(stateDirectory), DAEMON, {
    env: { INIT_CWD: path.dirname(stateDirectory) },
  });
  await daemon.waitForOutput(/(listening)/);
  await expectExit(runCli(stateDirectory, ['phones']), 0, 'No phone is paired');
});

test('an empty state directory argument exits with 2', () =>
  expectExit(runCli('', DAEMON), 2, 'Give the path of a directory'));

test('an option before its command exits with the expected order', () =>
  expectExit(
    runCli(stateDirectory, ['--port', '0', 'daemon']),
    2,
    'Write the command first',
  ));

test('a second daemon on the same state directory exits with 8', async () => {
  await startDaemonProcess();
  await expectExit(runCli(stateDirectory, DAEMON), 8, 'already running');
});

test('an invalid port exits with 2', () =>
  expectExit(
    runCli(stateDirectory, ['daemon', '--port', '70000']),
    2,
    '0 to 65535',
  ));

describe('with a state file from a newer release', () => {
  beforeEach(() =>
    writeFile(getStateFilePath(stateDirectory), '{"version":2}'),
  );

  test('the daemon exits with 7', () =>
    expectExit(runCli(stateDirectory, DAEMON), 7, 'Update Unlatch'));

  test('doctor names the cause', () =>
    expectExit(runCli(stateDirectory, ['doctor']), 1, 'Update Unlatch'));
});
