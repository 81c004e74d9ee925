import { useEffect } from 'react';
import { useServices } from '../contexts/ServicesContext';

/** Calls `callback` after `delayMs`, unless that is null. A new `callback` or `delayMs` restarts the timer. */
export function useTimeout(callback: () => void, delayMs: number | null): void {
  const { clock } = useServices();
  useEffect(
    () => (delayMs === null ? undefined : clock.startTimer(delayMs, callback)),
    [callback, clock, delayMs],
  );
}
