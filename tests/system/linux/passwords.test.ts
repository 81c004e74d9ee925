import { testConnection } from '../../../src/store/thunks/connectionThunks';
import {
  changePasswordWithoutPam,
  NEW_PASSWORD,
  PASSWORD,
  SOURCE_DIRECTORY,
  USER,
} from '../support/installation';
import { startPairedComputer } from '../support/pairedComputer';
import { startSudo, TerminalPrompt } from '../support/prompts';
import { expectUnlock } from '../support/promptTable';
import { releaseResources } from '../support/resources';
import { PASSWORD_PROMPT } from '../support/terminalText';

let computer;
let phone;

beforeEach(async () => {
  ({ computer, phone } = await startPairedComputer());
});
afterEach(releaseResources);

async function expectApprovalToUnlockSudo() {
  const prompt = await startSudo(computer);
  await phone.approveNextRequest();
  await expectUnlock(prompt);
}

function runSetPassword(password) {
  return computer.runScript(
    `echo '${password}' | SUDO_USER=${USER} unlatch set-password`,
  );
}

test('passwd updates the stored password', async () => {
  const passwd = new TerminalPrompt(computer.startInTerminal('passwd', USER));
  for (const password of [PASSWORD, NEW_PASSWORD, NEW_PASSWORD]) {
    await passwd.typePassword(password);
  }
  await passwd.program.waitForSuccess();

  await expectApprovalToUnlockSudo();
});

test('a password with non-ASCII and reserved characters is stored unchanged', async () => {
  await computer.runScript(`echo '${USER}: pä=ß %s "\\ 🔑 ' | chpasswd`);

  await expectApprovalToUnlockSudo();
});

test('a password change succeeds and names the fix while the daemon is hung', async () => {
  await computer.runScript('systemctl kill --signal=STOP unlatch');

  const output = await computer.runScript(
    `echo '${USER}:${NEW_PASSWORD}' | chpasswd`,
  );

  expect(output).toContain('sudo unlatch set-password');
});

test('set-password refuses a password that the OS rejects', async () => {
  await expect(runSetPassword('mistyped')).rejects.toThrow(
    `That is not the password of ${USER}.`,
  );
});

test('sudo -S uses the piped password without a request', async () => {
  const output = await computer.runScript(
    `echo '${PASSWORD}' | sudo -S id`,
    USER,
  );

  expect(output).toContain('uid=0');
  expect(phone.requestStates).toEqual([]);
});

test('no file or journal entry contains the password after an unlock', async () => {
  await expectApprovalToUnlockSudo();

  const storedText = await computer.runScript(
    'cat /var/lib/unlatch/* && journalctl --unit=unlatch',
  );

  expect(storedText).toContain('approved');
  expect(storedText).not.toContain(PASSWORD);
});

test('an approval during a pam_faillock lockout does not disable the stored password', async () => {
  // pam_deny fails as `pam_faillock.so preauth` does for a locked account.
  await computer.runScript(`
    cp /etc/pam.d/common-auth /tmp/common-auth
    echo 'auth required pam_deny.so' > /etc/pam.d/common-auth
    cat ${SOURCE_DIRECTORY}/companion/config/linux/fedora.pam >> /etc/pam.d/common-auth
  `);
  const lockedSudo = computer.startScript('sudo id', USER);
  await phone.approveNextRequest();
  await lockedSudo.waitForExit();

  await computer.runScript('cp /tmp/common-auth /etc/pam.d/common-auth');

  await expectApprovalToUnlockSudo();
});

describe('after the OS has rejected the stored password', () => {
  beforeEach(async () => {
    await changePasswordWithoutPam(computer);
    const { program: terminal } = await startSudo(computer);
    await phone.approveNextRequest();
    await terminal.waitForOutput(PASSWORD_PROMPT);
  });

  test('the next prompt raises no request', async () => {
    const { program: terminal } = await startSudo(computer);
    await terminal.waitForOutput(PASSWORD_PROMPT);

    expect(phone.requestStates).toEqual(['approved']);
  });

  test('the phone learns that it is stale', async () => {
    await phone.store.dispatch(testConnection(phone.device.id));

    expect(phone.device.isPasswordStale).toBe(true);
  });

  test('set-password enables unlocking again', async () => {
    await runSetPassword(NEW_PASSWORD);

    await expectApprovalToUnlockSudo();
  });
});
