import { useAppSelector } from './redux';

/** True while the paywall or the request sheet is open. */
export function useIsNavigatorCovered(): boolean {
  return useAppSelector(
    state => state.app.isPaywallOpen || state.sheet.content !== null,
  );
}
