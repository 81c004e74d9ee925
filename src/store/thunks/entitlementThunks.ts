import type { Clock } from '@unlatch/protocol';
import type { StoreEntitlement } from '../../services/billingService';
import type { ClockReading } from '../../types/entitlement';
import { checkSuccess, waitWithTimeout } from '../../utils/async';
import { selectIsEntitled } from '../selectors/entitlementSelectors';
import { paywallClosed, paywallOpened } from '../slices/appSlice';
import { clockRead, entitlementChecked } from '../slices/entitlementSlice';
import type { AppThunk, AsyncAppThunk } from '../thunkContext';

function readClock(clock: Clock): ClockReading {
  return { epochMs: clock.getEpochMs(), monotonicMs: clock.getMonotonicMs() };
}

export function applyEntitlement(entitlement: StoreEntitlement): AppThunk {
  return (dispatch, getState, { services }) => {
    dispatch(
      entitlementChecked({ entitlement, reading: readClock(services.clock) }),
    );
    if (entitlement.active && getState().app.isPaywallOpen) {
      dispatch(paywallClosed());
    }
  };
}

/** Ages the cached entitlement to the present, and returns whether it is still valid. */
export function checkCachedEntitlement(): AppThunk<boolean> {
  return (dispatch, getState, { services }) => {
    dispatch(clockRead(readClock(services.clock)));
    return selectIsEntitled(getState());
  };
}

/** Asks the app store. If it is unreachable or slow, the cache decides. */
export function refreshEntitlement(): AsyncAppThunk<boolean> {
  return async (
    dispatch,
    getState,
    { services: { billing, clock, timeouts } },
  ) => {
    const refresh = billing
      .getEntitlement()
      .then(entitlement => dispatch(applyEntitlement(entitlement)));
    const isRefreshed = await waitWithTimeout(
      clock,
      checkSuccess(refresh),
      timeouts.entitlementTimeoutMs,
    );
    return isRefreshed
      ? selectIsEntitled(getState())
      : dispatch(checkCachedEntitlement());
  };
}

/**
 * The gate of every unlock action: resolves whether the action may proceed, and opens the
 * paywall otherwise. A valid cache resolves at once while the store is asked in the background,
 * so `onRefused` can also run after the action has started.
 */
export function requireEntitlement(
  onRefused?: () => void,
): AsyncAppThunk<boolean> {
  return async (dispatch, getState, { services }) => {
    const isCacheValid = selectIsEntitled(
      getState(),
      readClock(services.clock),
    );
    const verification = dispatch(refreshEntitlement()).then(isEntitled => {
      if (!isEntitled) {
        onRefused?.();
        dispatch(paywallOpened());
      }
      return isEntitled;
    });
    return isCacheValid ? true : await verification;
  };
}
