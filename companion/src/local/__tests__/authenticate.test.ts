import {
  ADMINISTRATOR,
  pairOverTcp,
  sendLocalRequest,
  startTestDaemon,
  SYSTEM,
  UNPRIVILEGED,
} from '../../__tests__/support/daemonFixture';
import { SSH_HOST } from '../../__tests__/support/memoryComputer';

const AUTHENTICATE = { type: 'authenticate', kind: 'sudo', user: 'testuser' };

let daemon;
let phone;

beforeEach(async () => {
  daemon = await startTestDaemon({ denialCooldownMs: 2_000 });
  phone = await pairOverTcp(daemon);
});

async function readApprovedResult(caller, overrides = {}) {
  const client = sendLocalRequest(daemon, caller, {
    ...AUTHENTICATE,
    ...overrides,
  });
  await client.readResponse(['pending']);
  await phone.approveNextRequest();
  return client.readResponse(['result']);
}

describe('responses', () => {
  test('pending comes first and states the timeout', async () => {
    const client = sendLocalRequest(daemon, SYSTEM, AUTHENTICATE);
    expect((await client.readResponse(['pending'])).timeoutMs).toBe(60_000);
  });

  test('an account without a phone gets its result at once', async () => {
    const client = sendLocalRequest(daemon, SYSTEM, {
      ...AUTHENTICATE,
      user: 'otheruser',
    });
    expect((await client.readResponse(['result'])).outcome).toBe(
      'noCredential',
    );
  });

  test('a denial has no password', async () => {
    const client = sendLocalRequest(daemon, SYSTEM, AUTHENTICATE);
    await client.readResponse(['pending']);
    await phone.denyRequest(await phone.readMessage());
    expect(await client.readResponse(['result'])).toEqual({
      type: 'result',
      outcome: 'denied',
      message: 'Denied on your phone.',
    });
  });

  test('disconnecting cancels the request on the phone', async () => {
    const client = sendLocalRequest(daemon, SYSTEM, AUTHENTICATE);
    await phone.readMessage();
    client.close();
    expect((await phone.readMessage()).envelope.state).toBe('cancelled');
  });
});

describe('login password', () => {
  test('the system caller receives it, and the daemon does not verify it', async () => {
    daemon.changeAccountPassword('changed');
    expect((await readApprovedResult(SYSTEM)).password).toBe(daemon.password);
  });

  test.each([
    ['an administrator', ADMINISTRATOR, {}],
    ['an unprivileged caller', UNPRIVILEGED, {}],
    ['test', SYSTEM, { type: 'test' }],
  ])('%s gets only a verdict', async (_description, caller, overrides) => {
    const result = await readApprovedResult(caller, overrides);
    expect(result.outcome).toBe('approved');
    expect(result).not.toHaveProperty('password');
  });

  test('a verdict fails, and disables the password, if the OS refuses it', async () => {
    daemon.changeAccountPassword('changed');
    expect((await readApprovedResult(UNPRIVILEGED)).outcome).toBe(
      'stalePassword',
    );
    expect(daemon.getState().phones[0].isPasswordStale).toBe(true);
  });

  test('uac receives a password that the OS accepts', async () => {
    const result = await readApprovedResult(SYSTEM, { kind: 'uac' });
    expect(result.password).toBe(daemon.password);
  });

  test('uac does not receive a password that the OS refuses', async () => {
    daemon.changeAccountPassword('changed');
    const result = await readApprovedResult(SYSTEM, { kind: 'uac' });
    expect(result.outcome).toBe('stalePassword');
    expect(result).not.toHaveProperty('password');
  });

  test('after passwordRejected, the password is not tried again', async () => {
    const report = { type: 'passwordRejected', user: 'testuser' };
    await sendLocalRequest(daemon, SYSTEM, report).readResponse(['ok']);
    const client = sendLocalRequest(daemon, SYSTEM, AUTHENTICATE);
    expect((await client.readResponse(['result'])).outcome).toBe(
      'stalePassword',
    );
  });

  test.each([
    ['keeps a correct', 'current', false],
    ['disables a wrong', 'outdated', true],
  ])(
    'passwordRejected %s password',
    async (_description, password, expectedIsStale) => {
      daemon.changeAccountPassword('current');
      const report = {
        type: 'passwordRejected',
        user: 'testuser',
        password,
      };
      await Promise.allSettled([
        sendLocalRequest(daemon, SYSTEM, report).readResponse(['ok']),
      ]);
      expect(daemon.getState().phones[0].isPasswordStale).toBe(expectedIsStale);
    },
  );

  test("an unprivileged caller's request is always a plain lock screen request", async () => {
    sendLocalRequest(daemon, UNPRIVILEGED, {
      ...AUTHENTICATE,
      command: 'ls',
      remoteHost: 'laptop',
    });
    const { kind, command, remoteHost } = await phone.readMessage();
    expect({ kind, command, remoteHost }).toEqual({ kind: 'lock' });
  });
});

describe('SSH password', () => {
  const SSH = { kind: 'ssh', host: 'deploy@server.example.com' };

  beforeEach(async () => {
    await phone.requestResponse({
      type: 'configure',
      sequence: 1,
      mode: 'wifi',
      sshHosts: [SSH_HOST],
    });
    daemon.setSshPassword(SSH.host, 'ssh-password');
  });

  test('an unprivileged caller receives its own', async () => {
    expect((await readApprovedResult(UNPRIVILEGED, SSH)).password).toBe(
      'ssh-password',
    );
  });

  test('authenticate without a host raises no request', async () => {
    const client = sendLocalRequest(daemon, UNPRIVILEGED, {
      ...AUTHENTICATE,
      kind: 'ssh',
    });
    expect((await client.readResponse(['result'])).outcome).toBe(
      'noCredential',
    );
  });

  test('test without a host uses the first host that has a password', async () => {
    sendLocalRequest(daemon, SYSTEM, {
      type: 'test',
      kind: 'ssh',
      user: 'testuser',
    });
    expect((await phone.readMessage()).host).toBe(SSH.host);
  });
});

test.each([
  ['an administrator is raised', ADMINISTRATOR, 'pending'],
  ['an unprivileged caller is refused', UNPRIVILEGED, 'result'],
])(
  'during the cooldown, a test by %s',
  async (_description, caller, expectedType) => {
    daemon.raiseRequest({ kind: 'sudo' });
    await phone.denyRequest(await phone.readMessage());
    const client = sendLocalRequest(daemon, caller, {
      ...AUTHENTICATE,
      type: 'test',
    });
    expect((await client.readResponse(['pending', 'result'])).type).toBe(
      expectedType,
    );
  },
);
