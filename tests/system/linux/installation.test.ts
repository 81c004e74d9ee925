import { runGuideSection, USER } from '../support/installation';
import { addKeyboard } from '../support/keyboard';
import { startPairedComputer } from '../support/pairedComputer';
import { startSudo } from '../support/prompts';
import { expectUnlock } from '../support/promptTable';
import { releaseResources } from '../support/resources';

let computer;
let phone;

beforeEach(async () => {
  ({ computer, phone } = await startPairedComputer());
});
afterEach(releaseResources);

function runDoctor() {
  return computer.runScript(`SUDO_USER=${USER} unlatch doctor`);
}

describe('unlatch doctor', () => {
  test('finds no failure after the steps of the guide', async () => {
    await addKeyboard(computer);

    expect(await runDoctor()).toContain('[ ok ] PAM lines');
  });

  test.each([
    ['systemctl stop unlatch', 'sudo systemctl enable --now unlatch'],
    ['rm /usr/local/lib/unlatch/pam_unlatch.so', 'Repeat "Build and install"'],
    ['sed -i /finish/d /etc/pam.d/common-auth', 'Follow "Turn it on"'],
    ['chmod 755 /var/lib/unlatch', 'sudo chmod -R go= /var/lib/unlatch'],
    [
      `chown ${USER} /usr/local/lib/unlatch`,
      'sudo chown -R root /usr/local/lib/unlatch',
    ],
    [
      'chmod o+w /usr/local/lib/unlatch/unlatch.js',
      'sudo chmod -R go-w /usr/local/lib/unlatch/unlatch.js',
    ],
    [
      `chown ${USER} /usr/local/bin/node`,
      'sudo chown -R root /usr/local/bin/node',
    ],
    [`chown ${USER} /usr/local/lib`, 'sudo chown root /usr/local/lib &&'],
  ])('fails with the fix after %s', async (faultCommand, expectedFix) => {
    await computer.runScript(faultCommand);

    await expect(runDoctor()).rejects.toThrow(expectedFix);
  });
});

test('an update keeps the pairing', async () => {
  await runGuideSection(computer, 'Build and install');
  await computer.waitForScript('ls /run/unlatch/user-*.sock');

  const prompt = await startSudo(computer);
  await phone.approveNextRequest();

  await expectUnlock(prompt);
});

describe('after removal', () => {
  beforeEach(() => runGuideSection(computer, 'Remove it'));

  test('no file or PAM line remains', async () => {
    const remainingPaths = await computer.runScript(`
      find /etc /run/unlatch* /usr/local /usr/share/pam-configs /var/lib -name '*unlatch*' 2> /dev/null || true
      grep --recursive --files-with-matches unlatch /etc/pam.d || true
    `);

    expect(remainingPaths).toBe('');
  });

  test('sudo accepts the typed password', async () => {
    const prompt = await startSudo(computer);

    await prompt.typePassword();

    await expectUnlock(prompt);
  });
});
