import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { MAX_ENTITLEMENT_CACHE_AGE_MS } from '../../constants/limits';
import type { StoreEntitlement } from '../../services/billingService';
import type { ClockReading, Entitlement } from '../../types/entitlement';

/** A backward step up to this size is treated as time synchronization. */
const CLOCK_ROLLBACK_TOLERANCE_MS = 5 * 60 * 1000;

const initialState: Entitlement = {
  active: false,
  plan: 'none',
  expiresAt: null,
  checkedAt: 0,
  cacheAgeMs: 0,
  lastReading: { epochMs: 0, monotonicMs: 0 },
};

export function computeCacheAgeMs(
  { cacheAgeMs, lastReading }: Entitlement,
  reading: ClockReading,
): number {
  const epochDeltaMs = reading.epochMs - lastReading.epochMs;
  if (epochDeltaMs < -CLOCK_ROLLBACK_TOLERANCE_MS) {
    // After a rollback the elapsed time is unknown, so the cache expires.
    return MAX_ENTITLEMENT_CACHE_AGE_MS;
  }
  // After a restart the monotonic origin differs, and this delta is still a lower bound.
  const monotonicDeltaMs = reading.monotonicMs - lastReading.monotonicMs;
  return cacheAgeMs + Math.max(epochDeltaMs, monotonicDeltaMs, 0);
}

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    entitlementChecked: (
      _entitlement,
      {
        payload,
      }: PayloadAction<{
        entitlement: StoreEntitlement;
        reading: ClockReading;
      }>,
    ) => ({
      ...payload.entitlement,
      checkedAt: payload.reading.epochMs,
      cacheAgeMs: 0,
      lastReading: payload.reading,
    }),
    clockRead(entitlement, { payload: reading }: PayloadAction<ClockReading>) {
      entitlement.cacheAgeMs = computeCacheAgeMs(entitlement, reading);
      entitlement.lastReading = reading;
    },
  },
});

export const { entitlementChecked, clockRead } = entitlementSlice.actions;
