import {
  pairOverTcp,
  startTestDaemon,
} from '../../__tests__/support/daemonFixture';
import { SSH_HOST } from '../../__tests__/support/memoryComputer';
import { TestPhone } from '../../__tests__/support/testPhone';
import { expectExit, runCli, startCli } from './cliFixture';

let daemon;
let phone;

beforeEach(async () => {
  daemon = await startTestDaemon();
  phone = await pairOverTcp(daemon);
});

function runCommand(cliArguments, input?) {
  return runCli(daemon.stateDirectory, cliArguments, input);
}

describe('test', () => {
  test.each([
    [[], 'login'],
    [['--kind', 'SUDO'], 'sudo'],
  ])('the arguments %j raise a %s request', async (extraArguments, kind) => {
    startCli(daemon.stateDirectory, ['test', ...extraArguments]);
    expect((await phone.readMessage()).kind).toBe(kind);
  });

  test('an approval exits with 0', async () => {
    const exit = runCommand(['test']);
    await phone.approveNextRequest();
    await expectExit(exit, 0, 'Approved');
  });

  test('a denial exits with 1', async () => {
    const exit = runCommand(['test']);
    await phone.denyRequest(await phone.readMessage());
    await expectExit(exit, 1, 'Denied');
  });

  test('a reply that does not decrypt the password exits with 1', async () => {
    const exit = runCommand(['test']);
    phone.unlockKey = phone.keys.channelKey;
    await phone.approveNextRequest();
    await expectExit(exit, 1, 'wrong key');
  });

  test('ending the process cancels the request', async () => {
    const cli = startCli(daemon.stateDirectory, ['test']);
    await phone.readMessage();
    await cli.sendSignal('SIGINT');
    expect((await phone.readMessage()).envelope.state).toBe('cancelled');
  });

  test('an account without a phone exits with 5', () =>
    expectExit(
      runCommand(['test', '--user', 'otheruser']),
      5,
      'No phone is paired for otheruser',
    ));

  test('an unknown kind exits with 2', () =>
    expectExit(
      runCommand(['test', '--kind', 'door']),
      2,
      'Use one of login, lock',
    ));
});

describe('unpair', () => {
  function listPhoneNames() {
    return daemon.getState().phones.map(({ phoneName }) => phoneName);
  }

  test('the only phone needs no argument', async () => {
    await expectExit(runCommand(['unpair']), 0, 'Unpaired Test phone');
    expect(listPhoneNames()).toEqual([]);
  });

  describe('with two phones', () => {
    beforeEach(() => pairOverTcp(daemon, new TestPhone('Owner’s phone')));

    test('no argument removes nothing and lists the phones', async () => {
      await expectExit(runCommand(['unpair']), 2, 'Owner’s phone');
      expect(listPhoneNames()).toHaveLength(2);
    });

    test('a name matches as people type it', async () => {
      await runCommand(['unpair', "owner's PHONE"]);
      expect(listPhoneNames()).toEqual(['Test phone']);
    });

    test('a name of several words needs no quotes', async () => {
      await runCommand(['unpair', 'Test', 'phone']);
      expect(listPhoneNames()).toEqual(['Owner’s phone']);
    });

    test('an id prefix matches', async () => {
      await runCommand(['unpair', phone.phoneId.slice(0, 8)]);
      expect(listPhoneNames()).toEqual(['Owner’s phone']);
    });

    test('--all removes both', async () => {
      await runCommand(['unpair', '--all']);
      expect(listPhoneNames()).toEqual([]);
    });
  });
});

describe('passwords', () => {
  const SET_SSH_PASSWORD = ['ssh', 'set-password', 'deploy@Server.example.com'];

  async function readApprovedPassword(kind) {
    const { result } = daemon.raiseRequest({ kind });
    await phone.approveNextRequest();
    return (await result).password;
  }

  test('set-password replaces the login password', async () => {
    await runCommand(['set-password'], 'changed\n');
    expect(await readApprovedPassword('login')).toBe('changed');
  });

  test('ssh set-password stores the password of a host', async () => {
    await phone.requestResponse({
      type: 'configure',
      sequence: 1,
      mode: 'wifi',
      sshHosts: [SSH_HOST],
    });
    await runCommand(SET_SSH_PASSWORD, 'ssh-password\n');
    expect(await readApprovedPassword('ssh')).toBe('ssh-password');
  });

  test('ssh set-password says when no phone lists the host', () =>
    expectExit(
      runCommand(SET_SSH_PASSWORD, 'ssh-password\n'),
      0,
      'No phone lists',
    ));
});

test('phones lists the id, the mode, the connection and the name', async () => {
  const { output } = await runCommand(['phones']);
  const shortId = phone.phoneId.slice(0, 8);
  expect(output).toMatch(
    new RegExp(`${shortId} +Wi-Fi +[\\d-]{10} +yes +stored +Test phone`),
  );
});

test('logs prints the latest lines while the daemon is stopped', async () => {
  await daemon.stop();
  const { output } = await runCommand(['logs', '--lines', '1']);
  expect(output).toMatch(/^\S+ daemonStopped\n$/);
});

describe('doctor', () => {
  test('a healthy daemon exits with 0', () =>
    expectExit(
      runCommand(['doctor']),
      0,
      `answers on TCP port ${daemon.lanPort}`,
    ));

  test('a stale password fails with its fix', async () => {
    daemon.markPasswordStale();
    await expectExit(
      runCommand(['doctor']),
      1,
      'Fix: Run "sudo unlatch set-password".',
    );
  });

  test('a stopped daemon fails with its fix', async () => {
    await daemon.stop();
    await expectExit(
      runCommand(['doctor']),
      1,
      'Fix: Start the Unlatch service.',
    );
  });
});

test('a command exits with 3 while the daemon is stopped', async () => {
  await daemon.stop();
  await expectExit(runCommand(['phones']), 3, 'not running');
});
