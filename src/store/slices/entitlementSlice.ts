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
      const epochDeltaMs = reading.epochMs - entitlement.lastReading.epochMs;
      // After a restart the monotonic origin differs, and this delta is still a lower bound.
      const monotonicDeltaMs =
        reading.monotonicMs - entitlement.lastReading.monotonicMs;
      // After a rollback the elapsed time is unknown, so the cache expires.
      const isRollback = epochDeltaMs < -CLOCK_ROLLBACK_TOLERANCE_MS;
      entitlement.cacheAgeMs += isRollback
        ? MAX_ENTITLEMENT_CACHE_AGE_MS
        : Math.max(epochDeltaMs, monotonicDeltaMs, 0);
      entitlement.lastReading = reading;
    },
  },
});

export const { entitlementChecked, clockRead } = entitlementSlice.actions;
