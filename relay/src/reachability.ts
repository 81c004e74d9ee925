import type { CancelTimer, Clock } from '@unlatch/protocol';

/**
 * Sends a HEAD request to `origin` every `intervalMs`, and calls `onReachable` for the first
 * response of any status. Each request replaces the previous one.
 */
export function pollUntilReachable(
  clock: Clock,
  origin: string,
  intervalMs: number,
  onReachable: () => void,
): CancelTimer {
  let controller: AbortController | undefined;
  let cancelTimer = clock.startTimer(intervalMs, sendProbe);

  function stopPolling(): void {
    cancelTimer();
    controller?.abort();
  }

  async function sendProbe(): Promise<void> {
    stopPolling();
    cancelTimer = clock.startTimer(intervalMs, sendProbe);
    controller = new AbortController();
    const { signal } = controller;
    const response = await fetch(origin, {
      method: 'HEAD',
      mode: 'no-cors',
      signal,
    }).catch(() => null);
    if (response !== null && !signal.aborted) {
      stopPolling();
      onReachable();
    }
  }

  return stopPolling;
}
