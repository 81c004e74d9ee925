import { execFileSync } from 'node:child_process';
import {
  HOTKEY_HELPER_PATH,
  INSTALL_DIRECTORY,
  PAM_MODULE_PATH,
  PASSWORD_HELPER_PATH,
} from '../../../companion/src/platform/posix/posixPaths';
import {
  bootComputer,
  buildPamDirectory,
  PASSWORD,
  SOURCE_DIRECTORY,
  USER,
} from '../support/installation';
import { addKeyboard, sendKeyEvents } from '../support/keyboard';
import { releaseResources } from '../support/resources';

let computer;

beforeAll(async () => {
  computer = await bootComputer();
  buildPamDirectory(computer.getHostPath(INSTALL_DIRECTORY));
  await addKeyboard(computer);
});
afterAll(releaseResources);

test('the module exports only its PAM entry points', () => {
  const symbols = execFileSync(
    'nm',
    [
      '--dynamic',
      '--defined-only',
      '--format=just-symbols',
      computer.getHostPath(PAM_MODULE_PATH),
    ],
    { encoding: 'utf8' },
  );

  expect(symbols.trim().split('\n')).toEqual([
    'pam_sm_authenticate',
    'pam_sm_chauthtok',
    'pam_sm_setcred',
  ]);
});

describe('verify-password', () => {
  beforeEach(() =>
    computer.runScript(
      `cp ${SOURCE_DIRECTORY}/companion/config/linux/unlatch.pam /etc/pam.d/unlatch`,
    ),
  );

  function verifyPassword(user, password) {
    return computer.runScript(
      `printf '${password}' | ${PASSWORD_HELPER_PATH} ${user}`,
    );
  }

  test.each([
    [PASSWORD, 'valid'],
    ['mistyped', 'invalid'],
    ['', 'invalid'],
  ])('reports %j as %s', async (password, expectedVerdict) => {
    expect(await verifyPassword(USER, password)).toBe(expectedVerdict);
  });

  test('gives no verdict for an unknown account', async () => {
    await expect(verifyPassword('nosuchuser', PASSWORD)).rejects.toThrow(
      'User not known',
    );
  });

  test('gives no verdict without its PAM service file', async () => {
    await computer.runScript('rm /etc/pam.d/unlatch');

    await expect(verifyPassword(USER, PASSWORD)).rejects.toThrow(
      '/etc/pam.d/unlatch: No such file',
    );
  });
});

describe('wait-for-hotkey', () => {
  /** The helper closes the keyboard after the last event, or exits before it. */
  async function getOutputForEvents(events) {
    const helper = computer.startScript(HOTKEY_HELPER_PATH);
    await sendKeyEvents(computer, events);
    await computer.waitForScript('! ls -l /proc/*/fd | grep /dev/input/');
    helper.endInput();
    return helper.waitForSuccess();
  }

  test.each([
    ['leftCtrl', 'leftAlt'],
    ['leftAlt', 'leftCtrl'],
    ['rightCtrl', 'rightAlt'],
  ])('reports %s held with %s', async (firstKey, secondKey) => {
    const output = await getOutputForEvents([
      [firstKey, 'down'],
      [secondKey, 'down'],
    ]);

    expect(output).toBe('pressed');
  });

  test('ignores Alt after Ctrl was released', async () => {
    const output = await getOutputForEvents([
      ['leftCtrl', 'down'],
      ['leftCtrl', 'up'],
      ['leftAlt', 'down'],
    ]);

    expect(output).toBe('');
  });

  test('prints nothing for other keys', async () => {
    const output = await getOutputForEvents([
      ['leftCtrl', 'down'],
      ['a', 'down'],
    ]);

    expect(output).toBe('');
  });
});
