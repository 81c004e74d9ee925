import { useEffect, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';

/** Re-renders its caller once a second until `deadlineMs`, a time on the monotonic clock. */
export function useRemainingSeconds(deadlineMs: number): number {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.getMonotonicMs());
  const remainingMs = Math.max(0, deadlineMs - nowMs);

  useEffect(() => {
    if (remainingMs === 0) {
      return undefined;
    }
    const partialSecondMs = Math.ceil(remainingMs % 1000);
    const nextTickDelayMs = partialSecondMs > 0 ? partialSecondMs : 1000;
    return clock.startTimer(nextTickDelayMs, () =>
      setNowMs(clock.getMonotonicMs()),
    );
  }, [clock, remainingMs]);

  return Math.ceil(remainingMs / 1000);
}
