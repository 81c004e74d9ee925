import type { CancelTimer } from '@unlatch/protocol';
import type { RelayTiming } from './relayTimeouts';

/**
 * Sends a HEAD request to `origin` every `intervalMs`, and calls `onReachable` for the first
 * response of any status. Requests overlap, because a response can take longer than `intervalMs`.
 */
export function pollUntilReachable(
  { clock, timeouts }: RelayTiming,
  origin: string,
  intervalMs: number,
  onReachable: () => void,
): CancelTimer {
  const abortCallbacks = new Set<() => void>();
  let cancelNextProbe = clock.startTimer(intervalMs, sendProbe);

  function stopPolling(): void {
    cancelNextProbe();
    abortCallbacks.forEach(abortProbe => abortProbe());
  }

  async function sendProbe(): Promise<void> {
    cancelNextProbe = clock.startTimer(intervalMs, sendProbe);
    const controller = new AbortController();
    const abortProbe = () => {
      cancelTimeout();
      controller.abort();
      abortCallbacks.delete(abortProbe);
    };
    const cancelTimeout = clock.startTimer(timeouts.probeTimeoutMs, abortProbe);
    abortCallbacks.add(abortProbe);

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
