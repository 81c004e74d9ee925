import { useCallback, useEffect, useState } from 'react';
import type { Plan, PlanId } from '../services/billingService';
import {
  loadPlans,
  purchasePlan,
  restorePurchase,
} from '../store/thunks/billingThunks';
import { useAppDispatch } from './redux';

/** A result that leaves the paywall open. */
export type PaywallOutcome =
  'cancelled' | 'pending' | 'refused' | 'unreachable' | 'nothingToRestore';

/** Holds the state of the paywall. The store closes the paywall when the entitlement becomes active. */
export function usePaywall() {
  const dispatch = useAppDispatch();
  const [plans, setPlans] = useState<Plan[]>([]);
  const [selectedPlanId, selectPlan] = useState<PlanId>('yearly');
  const [operation, setOperation] = useState<
    'load' | 'purchase' | 'restore' | null
  >('load');
  const [outcome, setOutcome] = useState<PaywallOutcome | null>(null);

  const reloadPlans = useCallback(async () => {
    setOperation('load');
    const loadedPlans = (await dispatch(loadPlans())) ?? [];
    setPlans(
      [...loadedPlans].sort(
        (first, second) => second.priceMicros - first.priceMicros,
      ),
    );
    setOutcome(loadedPlans.length === 0 ? 'unreachable' : null);
    setOperation(null);
  }, [dispatch]);

  useEffect(() => {
    void reloadPlans();
  }, [reloadPlans]);

  async function startPurchase(planId: PlanId) {
    setOperation('purchase');
    const result = await dispatch(purchasePlan(planId));
    setOutcome(result === 'purchased' ? null : result);
    setOperation(null);
  }

  async function startRestore() {
    setOperation('restore');
    const result = await dispatch(restorePurchase());
    setOutcome(result === 'restored' ? null : result);
    setOperation(null);
  }

  return {
    plans,
    selectedPlan: plans.find(({ id }) => id === selectedPlanId) ?? plans[0],
    operation,
    outcome: operation === null ? outcome : null,
    selectPlan,
    reloadPlans,
    startPurchase,
    startRestore,
  };
}

export type Paywall = ReturnType<typeof usePaywall>;
