import { PASSWORD, USER } from '../support/installation';
import { startPairedComputer } from '../support/pairedComputer';
import { expectUnlock } from '../support/promptTable';
import { releaseResources } from '../support/resources';
import {
  ASKPASS_ENVIRONMENT,
  ASKPASS_PATH,
  setUpSshHost,
  SSH_TARGET,
  startSsh,
} from '../support/sshServer';
import { CTRL_C, WAITING_MESSAGE } from '../support/terminalText';

let computer;
let phone;

beforeEach(async () => {
  ({ computer, phone } = await startPairedComputer());
  await setUpSshHost({ computer, phone });
});
afterEach(releaseResources);

async function startWaitingSsh() {
  const prompt = await startSsh(computer);
  await prompt.program.waitForOutput(WAITING_MESSAGE);
  return { prompt, request: await phone.waitForRequest() };
}

test.each(['password', 'keyboard-interactive'])(
  'the phone approves the %s method without a terminal',
  async method => {
    const output = computer.runScript(
      `${ASKPASS_ENVIRONMENT} ssh -o PreferredAuthentications=${method} ${SSH_TARGET} whoami`,
      USER,
    );

    const request = await phone.approveNextRequest();

    expect(request.host).toBe(SSH_TARGET);
    expect(await output).toBe('deploy');
  },
);

test.each(['deploy@other.test', `${USER}@server.test`])(
  '%s, which is not set up, prompts in the terminal',
  async target => {
    const prompt = await startSsh(computer, target);

    await prompt.typePassword();

    await expectUnlock(prompt);
    expect(phone.requestStates).toEqual([]);
  },
);

test('a host key question is answered in the terminal', async () => {
  const { program: terminal } = await startSsh(
    computer,
    `-o GlobalKnownHostsFile=/dev/null ${SSH_TARGET}`,
  );
  await terminal.waitForOutput(/continue connecting/);

  terminal.writeInput('yes\n');

  expect(await terminal.waitForOutput(/Permanently added '.*?'/)).toContain(
    'server.test',
  );
});

test('a password typed during the wait is accepted without being echoed', async () => {
  const { prompt } = await startWaitingSsh();

  prompt.program.writeInput(`${PASSWORD}\n`);

  await expectUnlock(prompt);
  expect(prompt.program.output).not.toContain(PASSWORD);
});

test('Enter cancels the request and leads to the password prompt', async () => {
  const { prompt, request } = await startWaitingSsh();

  prompt.program.writeInput('\n');
  await prompt.typePassword();

  expect(await phone.waitForFinalState(request)).toBe('cancelled');
  await expectUnlock(prompt);
});

test('the retry after a wrong stored password prompts in the terminal', async () => {
  await computer.runScript(
    `echo outdated | unlatch ssh set-password ${SSH_TARGET}`,
    USER,
  );
  const prompt = await startSsh(computer);
  await phone.approveNextRequest();

  await prompt.typePassword();

  await expectUnlock(prompt);
  expect(phone.requestStates).toEqual(['approved']);
});

test('Ctrl+C cancels the request and ends ssh', async () => {
  const { prompt, request } = await startWaitingSsh();

  prompt.program.writeInput(CTRL_C);

  expect(await phone.waitForFinalState(request)).toBe('cancelled');
  expect(await prompt.program.waitForExit()).toBe(130);
});

test.each([
  ['yes', 0],
  ['no', 1],
  ['', 1],
])(
  'a confirmation answered with %j exits with %i',
  async (response, expectedStatus) => {
    const terminal = computer.startInTerminal(
      `SSH_ASKPASS_PROMPT=confirm ${ASKPASS_PATH} 'Allow use of key?'`,
      USER,
    );
    await terminal.waitForOutput(/Allow use of key/);

    terminal.writeInput(`${response}\n`);

    expect(await terminal.waitForExit()).toBe(expectedStatus);
  },
);
