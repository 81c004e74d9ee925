import { MAX_ENTITLEMENT_CACHE_AGE_MS } from '../../constants/limits';
import type { RootState } from '../rootReducer';

export function selectIsEntitled({ entitlement }: RootState): boolean {
  return (
    entitlement.active && entitlement.cacheAgeMs < MAX_ENTITLEMENT_CACHE_AGE_MS
  );
}
