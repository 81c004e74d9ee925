import { MAX_ENTITLEMENT_CACHE_AGE_MS } from '../../constants/limits';
import type { RootState } from '../rootReducer';
import { computeCacheAgeMs } from '../slices/entitlementSlice';

/** Without `reading`, the result holds for the last time that the clock was read. */
export function selectIsEntitled(
  { entitlement }: RootState,
  reading = entitlement.lastReading,
): boolean {
  return (
    entitlement.active &&
    computeCacheAgeMs(entitlement, reading) < MAX_ENTITLEMENT_CACHE_AGE_MS
  );
}
