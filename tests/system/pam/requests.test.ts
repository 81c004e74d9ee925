import { NEW_PASSWORD, PASSWORD, USER } from '../support/installation';
import { runPamClient } from '../support/pamClient';
import { releaseResources } from '../support/resources';
import {
  APPROVAL,
  DENIAL,
  PENDING,
  ScriptedDaemon,
  startSanitizedComputer,
} from '../support/scriptedDaemon';

const daemon = new ScriptedDaemon();
let computer;

beforeAll(async () => {
  computer = await startSanitizedComputer(daemon);
});
beforeEach(() => daemon.setResponses(PENDING, APPROVAL));
afterAll(releaseResources);

describe('request kind', () => {
  test.each([
    ['sudo', 'sudo'],
    ['sudo-i', 'sudo'],
    ['polkit-1', 'polkit'],
    ['login', 'login'],
    ['gdm-password', 'login'],
    ['lightdm', 'login'],
    ['sddm', 'login'],
    ['cinnamon-screensaver', 'lock'],
    ['hyprlock', 'lock'],
    ['i3lock', 'lock'],
    ['kde', 'lock'],
    ['swaylock', 'lock'],
    ['xscreensaver', 'lock'],
    ['screensaver', 'lock'],
  ])('of the service %s is %s', async (service, expectedKind) => {
    await runPamClient(computer, { service, responses: [''] });

    expect(daemon.requests).toMatchObject([{ kind: expectedKind, user: USER }]);
  });

  test('is lock when GDM reauthenticates a session', async () => {
    await runPamClient(computer, {
      service: 'gdm-password',
      environment: 'GDM_SESSION_FOR_REAUTH=1',
      responses: [''],
    });

    expect(daemon.requests).toMatchObject([{ kind: 'lock' }]);
  });

  test.each([
    ['login', 'root'],
    ['sysperm', USER],
  ])(
    'of the macOS service authorization is %s when %s owns the console',
    async (expectedKind, consoleOwner) => {
      await computer.runScript(
        `touch /dev/console && chown ${consoleOwner} /dev/console`,
      );

      await runPamClient(computer, {
        service: 'authorization',
        responses: [''],
      });

      expect(daemon.requests).toMatchObject([{ kind: expectedKind }]);
    },
  );
});

describe('request fields', () => {
  test('command has the arguments of sudo', async () => {
    await runPamClient(computer, {
      service: 'sudo',
      commandLine: "-u backup printf $'a=b\\nc'",
    });

    expect(daemon.requests).toMatchObject([
      { command: "sudo -u backup printf 'a=b\nc'" },
    ]);
  });

  test.each(["rm 'a b' c", "printf ''", "echo 'it'\\''s'"])(
    'command keeps the argument boundaries of %s',
    async commandLine => {
      await runPamClient(computer, { service: 'sudo', commandLine });

      expect(daemon.requests).toMatchObject([
        { command: `sudo ${commandLine}` },
      ]);
    },
  );

  test.each(['-s', '-Hs id', '--shell', '--sh', '--user root -s', 'A=b -s'])(
    'command names the shell of sudo %s',
    async commandLine => {
      await runPamClient(computer, {
        service: 'sudo',
        environment: 'SHELL=/tmp/x',
        commandLine,
      });

      expect(daemon.requests).toMatchObject([
        { command: `SHELL=/tmp/x sudo ${commandLine}` },
      ]);
    },
  );

  test('command ends with an ellipsis if a long argv[0] displaces arguments', async () => {
    await computer.runScript(
      `PAM_SERVICE=sudo PAM_USER=${USER} exec -a ${'x'.repeat(4188)} pam-client apt update --option`,
    );

    expect(daemon.requests).toMatchObject([{ command: 'sudo apt update…' }]);
  });

  test('an oversized command is truncated', async () => {
    await runPamClient(computer, {
      service: 'sudo',
      commandLine: '$(seq 20000)',
    });

    expect(daemon.requests).toMatchObject([
      { command: expect.stringMatching(/^sudo 1 2 3 [\d ]{4096,4200}…$/) },
    ]);
  });

  test.each([
    ['PAM_RHOST=client.test', 'client.test'],
    ["SSH_CONNECTION='127.0.0.2 50000 127.0.0.1 22'", '127.0.0.2'],
  ])('remoteHost comes from %s', async (environment, expectedHost) => {
    await runPamClient(computer, { service: 'sudo', environment });

    expect(daemon.requests).toMatchObject([{ remoteHost: expectedHost }]);
  });
});

describe('no request is raised', () => {
  test.each(['sshd', 'su', 'cups'])('for the service %s', async service => {
    await runPamClient(computer, { service, responses: [''] });

    expect(daemon.requests).toEqual([]);
  });

  test('until the prompt of a locker is answered', async () => {
    await runPamClient(computer, { service: 'hyprlock', responses: [] });

    expect(daemon.requests).toEqual([]);
  });

  test('until the prompt of an unprivileged login service is answered', async () => {
    await runPamClient(computer, { service: 'login', caller: USER });

    expect(daemon.requests).toEqual([]);
  });

  test.each([
    ['correct', PASSWORD, 'success'],
    ['wrong', NEW_PASSWORD, 'failure'],
  ])(
    'for a %s password typed in a locker',
    async (_description, password, expectedStatus) => {
      const { statuses } = await runPamClient(computer, {
        service: 'swaylock',
        caller: USER,
        responses: [password],
      });

      expect(daemon.requests).toEqual([]);
      expect(statuses).toEqual([expectedStatus]);
    },
  );

  test.each([
    '-S id',
    '--stdin id',
    '-A id',
    '-n id',
    '-HS id',
    '-u root -S id',
    '--user root -S id',
    '--user=root -S id',
    '-p "" -S id',
  ])('for sudo %s', async commandLine => {
    await runPamClient(computer, {
      service: 'sudo',
      commandLine,
      responses: [PASSWORD],
    });

    expect(daemon.requests).toEqual([]);
  });
});

test.each(['pacman -S vim', '-unobody id', '-p -S id', '-- -S'])(
  'sudo %s has no password option and raises a request',
  async commandLine => {
    await runPamClient(computer, { service: 'sudo', commandLine });

    expect(daemon.requests).toHaveLength(1);
  },
);

test('a retry after a mistyped password does not raise a second request', async () => {
  daemon.setResponses(PENDING, DENIAL);

  await runPamClient(computer, {
    service: 'sudo',
    environment: 'ATTEMPT_COUNT=2',
    responses: ['mistyped', PASSWORD],
  });

  expect(daemon.requests).toHaveLength(1);
});
