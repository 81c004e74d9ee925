import { setTimeout as sleep } from 'node:timers/promises';

/** Long enough for a loaded machine, and shorter than Jest's timeout so that the last error is reported. */
export const WAIT_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 10;

/** Retries `check` until it neither throws nor returns false. */
export async function waitUntil(
  check: () => boolean | void | Promise<boolean | void>,
): Promise<void> {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
  let lastError: unknown = new Error(
    `check still returns false after ${WAIT_TIMEOUT_MS} ms`,
  );
  let isLastAttempt = false;
  while (!isLastAttempt) {
    isLastAttempt = Date.now() >= deadlineMs;
    try {
      if ((await check()) !== false) {
        return;
      }
    } catch (error) {
      lastError = error;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw lastError;
}
