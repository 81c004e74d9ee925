import { PASSWORD } from '../support/installation';
import { formatPamClientCommand, waitForPamResult } from '../support/pamClient';
import { releaseResources } from '../support/resources';
import {
  APPROVAL,
  PENDING,
  ScriptedDaemon,
  startSanitizedComputer,
} from '../support/scriptedDaemon';
import { CTRL_C, CTRL_D, WAITING_MESSAGE } from '../support/terminalText';

const CLIENT_COMMAND = formatPamClientCommand({ service: 'sudo' });

const daemon = new ScriptedDaemon();
let computer;

beforeAll(async () => {
  computer = await startSanitizedComputer(daemon);
});
beforeEach(() => daemon.setResponses(PENDING));
afterAll(releaseResources);

async function startWaitingClient(script = CLIENT_COMMAND) {
  const terminal = computer.startInTerminal(script);
  await terminal.waitForOutput(WAITING_MESSAGE);
  return terminal;
}

test.each([
  ['Enter', '\n'],
  ['Ctrl+C', CTRL_C],
  ['Ctrl+D', CTRL_D],
  ['Ctrl+C after some text', `partial${CTRL_C}`],
  ['a line that is too long for a password', `${'x'.repeat(2000)}\n`],
])('%s leads to the password prompt', async (_description, input) => {
  const terminal = await startWaitingClient();

  terminal.writeInput(input);
  await terminal.waitForOutput(/Password:/);
  terminal.writeInput(`${PASSWORD}\n`);

  expect(await waitForPamResult(terminal)).toMatchObject({
    statuses: ['success'],
  });
});

test('a password typed during the wait is accepted without being echoed', async () => {
  const terminal = await startWaitingClient();

  terminal.writeInput(`${PASSWORD}\n`);

  const { output, statuses } = await waitForPamResult(terminal);
  expect(statuses).toEqual(['success']);
  expect(output).not.toContain(PASSWORD);
});

test('a password typed before the module runs raises no request', async () => {
  const terminal = computer.startInTerminal(`read && ${CLIENT_COMMAND}`);

  terminal.writeInput(`\n${PASSWORD}\n`);

  expect(await waitForPamResult(terminal)).toMatchObject({
    statuses: ['success'],
  });
  expect(daemon.requests).toEqual([]);
});

test('a partly typed password does not reach the next program after an approval', async () => {
  daemon.setResponses(PENDING, APPROVAL);
  const terminal = computer.startInTerminal(
    `read && ${CLIENT_COMMAND} && read && echo "[$REPLY]"`,
  );

  terminal.writeInput('\npartial');
  await terminal.waitForOutput(/status=success/);
  terminal.writeInput('next line\n');

  expect(await terminal.waitForOutput(/\[.*\]/)).toBe('[next line]');
});

test('the terminal settings are restored', async () => {
  const terminal = await startWaitingClient(
    `stty --save && ${CLIENT_COMMAND} && stty --save`,
  );

  terminal.writeInput(`${PASSWORD}\n`);

  const lines = (await terminal.waitForSuccess()).split('\r\n');
  expect(lines.at(-1)).toBe(lines[0]);
});

test('a background job is approved without being stopped for terminal access', async () => {
  daemon.setResponses(PENDING, APPROVAL);

  const terminal = computer.startInTerminal(`set -m; ${CLIENT_COMMAND} & wait`);

  expect(await waitForPamResult(terminal)).toMatchObject({
    statuses: ['success'],
  });
});
