import { execFile, spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import type { StopWatching } from './platform';

const PROGRAM_TIMEOUT_MS = 10_000;

/** `spawn` blocks the event loop for milliseconds, so it waits until the request has been sent. */
const SPAWN_DELAY_MS = 100;

/**
 * Returns the trimmed standard output of `program`.
 * Rejects with an error whose `code` is the exit status, or the errno name if the spawn failed.
 */
export async function runProgram(
  program: string,
  programArguments: readonly string[],
  input = '',
): Promise<string> {
  const completion = promisify(execFile)(program, programArguments, {
    timeout: PROGRAM_TIMEOUT_MS,
  });
  // EPIPE means that the program exited without reading `input`; `completion` reports its status.
  completion.child.stdin?.on('error', () => {}).end(input);
  const { stdout } = await completion;
  return stdout.trim();
}

/** Runs `program` until the watch is stopped, and reports each line of its standard output. */
export function watchProgramOutput(
  program: string,
  programArguments: readonly string[],
  onLine: (line: string) => void,
): StopWatching {
  const controller = new AbortController();
  const { signal } = controller;
  const spawnTimer = setTimeout(() => {
    const child = spawn(program, programArguments, {
      signal,
      stdio: ['pipe', 'pipe', 'ignore'],
    });
    // A request works without the watch. `unlatch doctor` reports a missing program.
    child.on('error', () => {});
    child.on('spawn', () =>
      createInterface({ input: child.stdout, signal }).on('line', onLine),
    );
  }, SPAWN_DELAY_MS);

  return () => {
    clearTimeout(spawnTimer);
    controller.abort();
  };
}
