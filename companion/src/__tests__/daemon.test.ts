import { derivePairingId } from '@unlatch/protocol';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { FakePlatform } from '../../../dev/companion/fakePlatform';
import { DaemonClient } from '../local/daemonClient';
import { readLogLines } from '../log/logFiles';
import { nodeCrypto } from '../nodeCrypto';
import { connectToDaemon } from '../platform/posix/socketClient';
import {
  createTemporaryDirectory,
  pairOverTcp,
  reconnectPhone,
  sendLocalRequest,
  startTestDaemon,
  SYSTEM,
} from './support/daemonFixture';

afterEach(() => jest.restoreAllMocks());

test('a pairing survives a restart', async () => {
  const daemon = await startTestDaemon();
  const phone = await pairOverTcp(daemon);
  await daemon.restart();
  await reconnectPhone(phone, daemon.lanPort);
  const { result } = daemon.raiseRequest({ kind: 'login' });
  await phone.approveNextRequest();
  expect(await result).toEqual({
    outcome: 'approved',
    password: daemon.password,
  });
});

test('a second daemon on the same state directory is refused, and the first keeps its socket', async () => {
  const { stateDirectory, lanPort } = await startTestDaemon();
  await expect(startTestDaemon({ stateDirectory })).rejects.toMatchObject({
    code: 'daemonAlreadyRunning',
  });
  const client = new DaemonClient(await connectToDaemon(stateDirectory));
  client.sendRequest({ type: 'getStatus' });
  expect(await client.readResponse(['status'])).toMatchObject({ lanPort });
});

describe('a start on a port that is in use', () => {
  let stateDirectory;
  let startError;

  beforeEach(async () => {
    const { lanPort: port } = await startTestDaemon();
    stateDirectory = await createTemporaryDirectory();
    startError = await startTestDaemon({ stateDirectory, port }).catch(
      error => error,
    );
  });

  test('fails with portUnavailable', () => {
    expect(startError.code).toBe('portUnavailable');
  });

  test('is logged', async () => {
    expect(await readLogLines(stateDirectory)).toEqual([
      expect.stringContaining('EADDRINUSE'),
    ]);
  });

  test('releases the state directory', async () => {
    const daemon = await startTestDaemon({ stateDirectory });
    expect(daemon.getState().isRunning).toBe(true);
  });
});

test('the platform learns each change of the paired users', async () => {
  const setPairedUsers = jest.fn(async () => {});
  jest
    .spyOn(FakePlatform.prototype, 'listenForLocalClients')
    .mockResolvedValue({ setPairedUsers, close: async () => {} });
  const daemon = await startTestDaemon();
  await pairOverTcp(daemon);
  await daemon.setPassword('changed');
  daemon.unpairPhone();
  await daemon.stop();
  expect(setPairedUsers.mock.calls).toEqual([[[]], [['testuser']], [[]]]);
});

describe('mDNS', () => {
  test('the pairingId is advertised only while pairing', async () => {
    const advertiser = { setPairingId: jest.fn(), close: async () => {} };
    const daemon = await startTestDaemon({
      network: { startAdvertiser: async () => advertiser },
    });
    const { pairingCode } = await pairOverTcp(daemon);
    expect(advertiser.setPairingId.mock.calls).toEqual([
      [derivePairingId(nodeCrypto, pairingCode)],
      [null],
    ]);
  });

  test('a start that never finishes does not prevent the daemon from stopping', async () => {
    const startAdvertiser = () => new Promise(() => {});
    const daemon = await startTestDaemon({ network: { startAdvertiser } });
    await daemon.stop();
    expect(daemon.getState().isRunning).toBe(false);
  });

  test('a failed shutdown still releases the state directory', async () => {
    const advertiser = { close: () => Promise.reject(new Error('ENETDOWN')) };
    const daemon = await startTestDaemon({
      network: { startAdvertiser: async () => advertiser },
    });
    await daemon.restart();
    expect(daemon.getState().isRunning).toBe(true);
  });

  test('a failure is reported in the status instead of stopping the daemon', async () => {
    const startAdvertiser = () => Promise.reject(new Error('EADDRINUSE'));
    const daemon = await startTestDaemon({ network: { startAdvertiser } });
    const client = sendLocalRequest(daemon, SYSTEM, { type: 'getStatus' });
    expect(await client.readResponse(['status'])).toMatchObject({
      mdns: 'failed',
      mdnsError: 'EADDRINUSE',
    });
  });
});

test('the log of a full run contains no password, code or key', async () => {
  const daemon = await startTestDaemon();
  const phone = await pairOverTcp(daemon);
  daemon.setSshPassword('deploy@server.example.com', 'ssh-secret');
  daemon.raiseRequest({ kind: 'sudo' });
  await phone.approveNextRequest();
  daemon.unpairPhone();
  await daemon.stop();

  const log = await readFile(
    path.join(daemon.stateDirectory, 'unlatch.log'),
    'utf8',
  );
  const keys = [phone.unlockKey, phone.keys.channelKey, phone.keys.pairingKey];
  const secrets = [
    daemon.password,
    'ssh-secret',
    phone.pairingCode,
    ...keys.map(key => key.toString('base64')),
  ];
  expect(log).toContain('outcome=approved');
  expect(secrets.filter(secret => log.includes(secret))).toEqual([]);
});
