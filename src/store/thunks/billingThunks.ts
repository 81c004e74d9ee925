import type {
  Plan,
  PlanId,
  PurchaseOutcome,
} from '../../services/billingService';
import { noticeShown } from '../slices/appSlice';
import type { AsyncAppThunk } from '../thunkContext';
import { recordError } from './crashThunks';
import { applyEntitlement, refreshEntitlement } from './entitlementThunks';
import { syncCloudAccess } from './relayThunks';

/** Resolves null if the store is unreachable. */
export function loadPlans(): AsyncAppThunk<Plan[] | null> {
  return async (dispatch, _getState, { services }) => {
    try {
      return await services.billing.getPlans();
    } catch (error) {
      void dispatch(recordError(error));
      return null;
    }
  };
}

export function purchasePlan(
  planId: PlanId,
): AsyncAppThunk<PurchaseOutcome | 'unreachable'> {
  return async (dispatch, _getState, { services }) => {
    const outcome = await services.billing
      .purchase(planId)
      .catch(() => 'unreachable' as const);
    if (outcome !== 'purchased') {
      return outcome;
    }
    if (!(await dispatch(refreshEntitlement()))) {
      return 'pending';
    }
    void dispatch(syncCloudAccess());
    return 'purchased';
  };
}

export function restorePurchase(): AsyncAppThunk<
  'restored' | 'nothingToRestore' | 'unreachable'
> {
  return async (dispatch, _getState, { services }) => {
    const entitlement = await services.billing.restore().catch(() => null);
    if (entitlement === null) {
      return 'unreachable';
    }
    dispatch(applyEntitlement(entitlement));
    if (!entitlement.active) {
      return 'nothingToRestore';
    }
    void dispatch(syncCloudAccess());
    return 'restored';
  };
}

export function openSubscriptionManagement(): AsyncAppThunk {
  return async (dispatch, _getState, { services }) => {
    await services.billing
      .openSubscriptionManagement()
      .catch(() => dispatch(noticeShown({ code: 'storeUnreachable' })));
  };
}
