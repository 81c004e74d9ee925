import type { CancelTimer } from '@unlatch/protocol';
import { useEffect, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { useAppSelector } from './redux';

const REFRESH_INTERVAL_MS = 60_000;

/** Returns epoch milliseconds, refreshed each minute and on return to the foreground. */
export function useCurrentTime(): number {
  const { clock } = useServices();
  const isForeground = useAppSelector(state => state.app.isForeground);
  const [nowMs, setNowMs] = useState(() => clock.getEpochMs());

  useEffect(() => {
    let cancelTimer: CancelTimer | undefined;
    function refreshTime() {
      setNowMs(clock.getEpochMs());
      cancelTimer = clock.startTimer(REFRESH_INTERVAL_MS, refreshTime);
    }
    if (isForeground) {
      refreshTime();
    }
    return () => cancelTimer?.();
  }, [clock, isForeground]);

  return nowMs;
}
