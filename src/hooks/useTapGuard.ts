import { useCallback, useState } from 'react';
import { useTimeout } from './useTimeout';

/** Longer than the interval of a double tap, and than the reaction time to a change on screen. */
export const TAP_GUARD_DURATION_MS = 500;

/** True for a short time after mount, in which a tap was aimed at the previous content. */
export function useTapGuard(): boolean {
  const [isActive, setIsActive] = useState(true);
  const releaseGuard = useCallback(() => setIsActive(false), []);
  useTimeout(releaseGuard, TAP_GUARD_DURATION_MS);
  return isActive;
}
