#!/usr/bin/env node
/** The SSH_ASKPASS program: ssh passes a prompt as the argument and reads the response from stdout. */
import { requestPassword } from './requestPassword';
import { parsePasswordPrompt, shouldEchoResponse } from './sshPrompt';
import { openTerminal, type Terminal } from './terminal';

async function getTextResponse(
  prompt: string,
  terminal: Terminal | null,
): Promise<string | null> {
  const host = parsePasswordPrompt(prompt);
  if (host !== null) {
    // ssh has no fallback of its own, so any failure must lead to the terminal prompt.
    const password = await requestPassword(host, terminal).catch(() => null);
    if (password !== null) {
      return password;
    }
  }
  return (
    terminal?.readLine(prompt, { isEchoed: shouldEchoResponse(prompt) }) ?? null
  );
}

/** ssh takes an empty response as consent, so anything but yes must be a failure. */
async function getConfirmation(
  prompt: string,
  terminal: Terminal | null,
): Promise<string | null> {
  const line = await terminal?.readLine(`${prompt} (yes/no) `, {
    isEchoed: true,
  });
  return /^\s*y(es)?\s*$/i.test(line ?? '') ? 'yes' : null;
}

async function getResponse(
  prompt: string,
  terminal: Terminal | null,
): Promise<string | null> {
  switch (process.env.SSH_ASKPASS_PROMPT) {
    case 'none':
      terminal?.writeLine(prompt);
      return '';
    case 'confirm':
      return getConfirmation(prompt, terminal);
    default:
      return getTextResponse(prompt, terminal);
  }
}

async function main(): Promise<void> {
  const terminal = openTerminal();
  const response = await getResponse(process.argv[2] ?? 'Password: ', terminal);
  terminal?.close();
  if (response === null) {
    process.exitCode = 1;
  } else {
    process.stdout.write(`${response}\n`);
  }
}

void main();
