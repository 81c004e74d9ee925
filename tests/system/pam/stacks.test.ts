/** Inserts each shipped set of PAM lines into a model of its distribution's stack. */
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { INSTALL_DIRECTORY } from '../../../companion/src/platform/posix/posixPaths';
import { PASSWORD, REPOSITORY_DIRECTORY, USER } from '../support/installation';
import { runPamClient } from '../support/pamClient';
import { releaseResources } from '../support/resources';
import {
  APPROVAL,
  DENIAL,
  PENDING,
  ScriptedDaemon,
  startSanitizedComputer,
  VERDICT,
} from '../support/scriptedDaemon';

/** pam_exec stands in for a keyring: it prints PAM_AUTHTOK after the shared stack has run. */
const KEYRING_RULE =
  'auth optional pam_exec.so expose_authtok stdout /usr/bin/sed s/^/keyring=/';

const STALE_RESULT = { ...DENIAL, outcome: 'stalePassword' };

const daemon = new ScriptedDaemon();
let computer;

beforeAll(async () => {
  computer = await startSanitizedComputer(daemon);
  writePamFile('unix-only', 'auth required pam_unix.so');
  writePamFile('sudo', 'auth include shared-auth');
  writePamFile('swaylock', 'auth include shared-auth');
  writePamFile('sddm', 'auth include shared-auth');
  writePamFile('gdm-password', `auth substack shared-auth\n${KEYRING_RULE}`);
});
afterAll(releaseResources);

function writePamFile(name, rules) {
  writeFileSync(computer.getHostPath(`/etc/pam.d/${name}`), `${rules}\n`);
}

function readShippedLines(relativePath) {
  return readFileSync(
    join(REPOSITORY_DIRECTORY, 'companion/config', relativePath),
    'utf8',
  );
}

async function createDebianStack() {
  return computer.runScript(`
    add_profile() {
      printf 'Name: %s\\nDefault: yes\\nPriority: %s\\nAuth-Type: Primary\\nAuth:\\n  %s pam_faillock.so %s\\n' $1 $2 "$3" $1 > /usr/share/pam-configs/$1
    }
    add_profile preauth 1024 required
    add_profile authfail 0 '[default=die]'
    DEBIAN_FRONTEND=noninteractive pam-auth-update --enable preauth authfail
    cat /etc/pam.d/common-auth
  `);
}

function createFedoraStack() {
  return `
    auth required pam_faillock.so preauth silent
    ${readShippedLines('linux/fedora.pam')}
    auth sufficient pam_unix.so nullok
    auth required pam_faillock.so authfail
    auth required pam_deny.so`;
}

function createArchStack() {
  return `
    auth required pam_faillock.so preauth
    ${readShippedLines('linux/arch.pam')}
    -auth [success=2 default=ignore] pam_systemd_home.so
    auth [success=1 default=bad] pam_unix.so try_first_pass nullok
    auth [default=die] pam_faillock.so authfail
    auth optional pam_permit.so
    auth required pam_faillock.so authsucc`;
}

/** Linux-PAM runs the macOS lines, with pam_unix instead of pam_opendirectory. */
function createMacosStack() {
  return `
    ${readShippedLines('macos/sudo_local.pam')}
    auth required pam_opendirectory.so`
    .replaceAll('pam_opendirectory', 'pam_unix')
    .replaceAll('/Library/Unlatch', INSTALL_DIRECTORY);
}

const LINUX_STACKS = [
  ['Debian', createDebianStack],
  ['Fedora', createFedoraStack],
  ['Arch', createArchStack],
];

async function countFailures() {
  const records = await computer.runScript(`faillock --user ${USER}`);
  return records.match(/ V$/gm)?.length ?? 0;
}

function installStack(createStack) {
  beforeAll(async () => writePamFile('shared-auth', await createStack()));
  beforeEach(() =>
    computer.runScript('rm -rf /run/faillock && mkdir /run/faillock'),
  );
}

describe.each([...LINUX_STACKS, ['macOS', createMacosStack]])(
  'the %s stack',
  (_name, createStack) => {
    installStack(createStack);

    test('hashes no more often for an approval than pam_unix alone does', async () => {
      daemon.setResponses(PENDING, APPROVAL);
      const { hashCount } = await runPamClient(computer, {
        service: 'unix-only',
        responses: [PASSWORD],
      });

      const result = await runPamClient(computer, { service: 'sudo' });

      expect(hashCount).toBeGreaterThan(0);
      expect(result).toMatchObject({ statuses: ['success'], hashCount });
    });

    test('passes an approved password to a module after the substack', async () => {
      daemon.setResponses(PENDING, APPROVAL);

      const { output } = await runPamClient(computer, {
        service: 'gdm-password',
        responses: [''],
      });

      expect(output).toContain(`keyring=${PASSWORD}`);
    });

    test('accepts a verdict for an unprivileged locker', async () => {
      daemon.setResponses(PENDING, VERDICT);

      const { statuses } = await runPamClient(computer, {
        service: 'swaylock',
        caller: USER,
        responses: [''],
      });

      expect(statuses).toEqual(['success']);
    });

    test('rejects a denied locker', async () => {
      daemon.setResponses(PENDING, DENIAL);

      const { statuses } = await runPamClient(computer, {
        service: 'swaylock',
        caller: USER,
        responses: [''],
      });

      expect(statuses).toEqual(['failure']);
    });

    test.each([
      ['accepts the correct', PASSWORD, 'success'],
      ['rejects a wrong', 'mistyped', 'failure'],
    ])(
      '%s typed password after a denial',
      async (_description, password, expectedStatus) => {
        daemon.setResponses(PENDING, DENIAL);

        const { statuses } = await runPamClient(computer, {
          service: 'sudo',
          responses: [password],
        });

        expect(statuses).toEqual([expectedStatus]);
      },
    );

    test('reports a stale password and accepts the typed one in the same attempt', async () => {
      daemon.setResponses(PENDING, { ...APPROVAL, password: 'stale' });

      const { statuses } = await runPamClient(computer, {
        service: 'sudo',
        responses: [PASSWORD],
      });

      expect(daemon.requests).toContainEqual({
        type: 'passwordRejected',
        user: USER,
        password: 'stale',
      });
      expect(statuses).toEqual(['success']);
    });
  },
);

describe.each(LINUX_STACKS)(
  'pam_faillock in the %s stack',
  (_name, createStack) => {
    installStack(createStack);

    async function typePasswordAfterTenAttempts(response) {
      const { statuses } = await runPamClient(computer, {
        service: 'sddm',
        environment: 'ATTEMPT_COUNT=11',
        responses: [...Array(10).fill(response), PASSWORD],
      });
      return statuses.at(-1);
    }

    test('does not count ten denials', async () => {
      daemon.setResponses(PENDING, DENIAL);

      expect(await typePasswordAfterTenAttempts('')).toBe('success');
    });

    test('does not count ten rate-limited requests', async () => {
      daemon.setResponses({ ...DENIAL, outcome: 'rateLimited' });

      expect(await typePasswordAfterTenAttempts('')).toBe('success');
    });

    test('does not count ten empty passwords while the stored one is stale', async () => {
      daemon.setResponses(STALE_RESULT);

      expect(await typePasswordAfterTenAttempts('')).toBe('success');
    });

    test('does not count an empty password while the daemon is hung', async () => {
      daemon.setResponses();

      await runPamClient(computer, { service: 'sddm', responses: [''] });

      expect(await countFailures()).toBe(0);
    });

    test('counts only the first empty password of an unprivileged locker while the stored one is stale', async () => {
      daemon.setResponses(STALE_RESULT);
      await computer.runScript(
        `install --owner=${USER} --mode=660 /dev/null /run/faillock/${USER}`,
      );

      await runPamClient(computer, {
        service: 'swaylock',
        caller: USER,
        environment: 'ATTEMPT_COUNT=3',
        responses: ['', '', ''],
      });

      expect(await countFailures()).toBe(1);
    });

    test('still counts wrong passwords', async () => {
      expect(await typePasswordAfterTenAttempts('mistyped')).toBe('failure');
    });
  },
);

describe('an account whose password was deleted', () => {
  installStack(createFedoraStack);
  beforeAll(() => computer.runScript(`passwd --delete ${USER}`));
  afterAll(() =>
    computer.runScript(
      `echo '${USER}:${PASSWORD}' | chpasswd --crypt-method SHA512`,
    ),
  );

  test.each([
    ['sddm', 'root'],
    ['swaylock', USER],
  ])('opens %s with the empty password', async (service, caller) => {
    daemon.setResponses(STALE_RESULT);

    const { statuses } = await runPamClient(computer, {
      service,
      caller,
      responses: [''],
    });

    expect(statuses).toEqual(['success']);
  });
});
