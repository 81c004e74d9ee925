import { PASSWORD, USER } from '../support/installation';
import { addKeyboard, sendKeyEvents } from '../support/keyboard';
import { lockWithI3lock } from '../support/lockers';
import { startPairedComputer } from '../support/pairedComputer';
import {
  startLogin,
  startPkexec,
  startSudo,
  TerminalPrompt,
} from '../support/prompts';
import { expectUnlock } from '../support/promptTable';
import { releaseResources } from '../support/resources';
import { startSshServer } from '../support/sshServer';
import { CTRL_C, WAITING_MESSAGE } from '../support/terminalText';

let computer;
let phone;

beforeEach(async () => {
  ({ computer, phone } = await startPairedComputer());
});
afterEach(releaseResources);

async function startSudoOverSsh() {
  await startSshServer(computer);
  const prompt = new TerminalPrompt(
    computer.startInTerminal('ssh -t server.test sudo id', USER),
  );
  await prompt.typePassword();
  return prompt;
}

test.each([
  ['Enter', 'sudo', '\n', startSudo],
  ['Ctrl+C', 'sudo', CTRL_C, startSudo],
  ['Enter', 'login', '\n', startLogin],
  ['Enter', 'pkexec', '\n', startPkexec],
  ['Ctrl+C', 'sudo over SSH', CTRL_C, startSudoOverSsh],
])(
  '%s in %s cancels the request and leads to the password prompt',
  async (_key, _program, input, startPrompt) => {
    const prompt = await startPrompt(computer);
    const request = await phone.waitForRequest();

    prompt.program.writeInput(input);
    await prompt.typePassword();

    expect(await phone.waitForFinalState(request)).toBe('cancelled');
    await expectUnlock(prompt);
  },
);

test('sudo accepts a password that is typed during the wait', async () => {
  const prompt = await startSudo(computer);
  await prompt.program.waitForOutput(WAITING_MESSAGE);

  prompt.program.writeInput(`${PASSWORD}\n`);

  await expectUnlock(prompt);
});

test('sudo over SSH reports its command and the address of the client', async () => {
  await startSudoOverSsh();

  expect(await phone.waitForRequest()).toMatchObject({
    command: 'sudo id',
    remoteHost: '127.0.0.1',
  });
});

test('Ctrl+Alt cancels the request of a locker', async () => {
  await addKeyboard(computer);
  const locker = await lockWithI3lock(computer);
  await locker.typePassword('');
  const request = await phone.waitForRequest();

  await sendKeyEvents(computer, [
    ['leftCtrl', 'down'],
    ['leftAlt', 'down'],
  ]);

  expect(await phone.waitForFinalState(request)).toBe('cancelled');
});

test('the daemon stops its child processes when the request ends', async () => {
  await startSudo(computer);
  await computer.waitForScript(
    'pgrep --exact wait-for-hotkey && pgrep --exact busctl',
  );

  await phone.denyNextRequest();

  await expect(
    computer.waitForScript("! pgrep --exact 'wait-for-hotkey|busctl'"),
  ).resolves.toBeUndefined();
});
