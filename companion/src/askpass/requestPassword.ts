import { userInfo } from 'node:os';
import { DaemonClient } from '../local/daemonClient';
import { DEFAULT_STATE_DIRECTORY } from '../platform/posix/posixPaths';
import { connectToDaemon } from '../platform/posix/socketClient';
import type { Terminal } from './terminal';

/** How long after a response is due the daemon counts as hung. */
const RESPONSE_GRACE_MS = 3_000;

const WAITING_PROMPT =
  'Approve on your phone, or press Enter to type your password.';

interface WaitResult {
  password?: string;
  failureMessage?: string;
}

async function waitForPhone(
  client: DaemonClient,
  timeoutMs: number,
): Promise<WaitResult> {
  const { outcome, password, message } = await client.readResponse(
    ['result'],
    timeoutMs + RESPONSE_GRACE_MS,
  );
  return outcome === 'approved' ? { password } : { failureMessage: message };
}

async function waitForTerminal(
  terminal: Terminal,
  signal: AbortSignal,
): Promise<WaitResult> {
  const line = await terminal.readLine(WAITING_PROMPT, { signal });
  return line ? { password: line } : {};
}

/**
 * Returns the password of `host` once the phone approves or the owner types it during the wait.
 * Returns null if the owner must still be prompted.
 * @throws CompanionError if the daemon is unreachable or hung.
 */
export async function requestPassword(
  host: string,
  terminal: Terminal | null,
): Promise<string | null> {
  const client = new DaemonClient(
    await connectToDaemon(DEFAULT_STATE_DIRECTORY),
  );
  const terminalWait = new AbortController();
  let result: WaitResult = {};
  try {
    const user = userInfo().username;
    client.sendRequest({
      type: 'authenticate',
      kind: 'ssh',
      user,
      host,
      sshProcessId: process.ppid,
    });
    const response = await client.readResponse(
      ['pending', 'result'],
      RESPONSE_GRACE_MS,
    );
    if (response.type === 'pending') {
      const waits = [waitForPhone(client, response.timeoutMs)];
      if (terminal !== null) {
        waits.push(waitForTerminal(terminal, terminalWait.signal));
      }
      result = await Promise.race(waits);
    }
  } finally {
    terminalWait.abort();
    client.close();
  }

  if (result.failureMessage !== undefined) {
    terminal?.writeLine(result.failureMessage);
  }
  return result.password ?? null;
}
