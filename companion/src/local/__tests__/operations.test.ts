import {
  ADMINISTRATOR,
  pairOverTcp,
  sendLocalRequest,
  startTestDaemon,
  SYSTEM,
  UNPRIVILEGED,
} from '../../__tests__/support/daemonFixture';
import { FakeRelay } from '../../__tests__/support/fakeRelay';
import { openTcpLink } from '../../__tests__/support/phoneLink';
import { TestPhone } from '../../__tests__/support/testPhone';

/** Valid values for the fields of every request type. */
const FIELDS = {
  user: 'testuser',
  kind: 'lock',
  password: 'secret',
  host: 'deploy@server.example.com',
  phoneId: '0'.repeat(32),
  isLocalOnly: false,
};

describe('authorization', () => {
  async function expectPermissionDenied(caller, request) {
    const daemon = await startTestDaemon();
    const client = sendLocalRequest(daemon, caller, { ...FIELDS, ...request });
    await expect(client.readResponse([])).rejects.toMatchObject({
      code: 'permissionDenied',
    });
  }

  test.each([
    'pair',
    'unpair',
    'setPassword',
    'listUsers',
    'passwordRejected',
    'watchUnlockNow',
  ])('an unprivileged caller cannot send %s', type =>
    expectPermissionDenied(UNPRIVILEGED, { type }),
  );

  test.each(['authenticate', 'test', 'setSshPassword', 'listPhones'])(
    'an unprivileged caller cannot send %s for another account',
    type => expectPermissionDenied(UNPRIVILEGED, { type, user: 'otheruser' }),
  );

  test.each(['passwordRejected', 'watchUnlockNow'])(
    'an administrator cannot send %s',
    type => expectPermissionDenied(ADMINISTRATOR, { type }),
  );
});

test('listUsers lists an account with two phones once', async () => {
  const daemon = await startTestDaemon();
  await pairOverTcp(daemon);
  await pairOverTcp(daemon);
  const client = sendLocalRequest(daemon, SYSTEM, { type: 'listUsers' });
  expect(await client.readResponse(['user'])).toEqual({
    type: 'user',
    user: 'testuser',
    isPasswordStale: false,
  });
  expect(await client.readResponse(['user', 'ok'])).toEqual({ type: 'ok' });
});

describe('watchUnlockNow', () => {
  const START_UNLOCK = { type: 'startUnlock', sequence: 1 };
  let phone;
  let watcher;

  beforeEach(async () => {
    const daemon = await startTestDaemon();
    phone = await pairOverTcp(daemon);
    watcher = sendLocalRequest(daemon, SYSTEM, { type: 'watchUnlockNow' });
    await watcher.readResponse(['ok']);
  });

  test('Unlock now is forwarded to the watcher', async () => {
    phone.sendMessage(START_UNLOCK);
    expect((await watcher.readResponse(['unlockNow'])).user).toBe('testuser');
  });

  test('the computer is not locked once the watcher has disconnected', async () => {
    watcher.close();
    expect((await phone.requestResponse(START_UNLOCK)).error).toBe('notLocked');
  });
});

describe('pair', () => {
  async function startPairing(options?) {
    const daemon = await startTestDaemon(options);
    const client = sendLocalRequest(daemon, SYSTEM, {
      ...FIELDS,
      type: 'pair',
    });
    const { pairingCode } = await client.readResponse(['pairingStarted']);
    const phone = new TestPhone().setLink(await openTcpLink(daemon.lanPort));
    return { client, phone, pairingCode };
  }

  test('disconnecting rejects the pairing', async () => {
    const { client, phone, pairingCode } = await startPairing();
    await phone.exchangeKeys(pairingCode);
    await client.readResponse(['confirmationRequired']);
    client.close();
    expect((await phone.readMessage(phone.keys.handshakeKey)).type).toBe(
      'pairReject',
    );
  });

  test('an offline relay is reported as a warning', async () => {
    const relay = new FakeRelay();
    const { client } = await startPairing({ connectRelay: relay.connectRelay });
    relay.setOnline(false);
    expect((await client.readResponse(['warning'])).message).toBe(
      'No internet. Wi-Fi pairing still works.',
    );
  });
});
