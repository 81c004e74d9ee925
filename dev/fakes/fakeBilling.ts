import { systemClock, type Clock } from '@unlatch/protocol';
import type {
  BillingService,
  Plan,
  PlanId,
  PurchaseOutcome,
  StoreEntitlement,
  StoreReceipt,
} from '../../src/services/billingService';
import { createDevReceipt } from '../functions/devReceipt';

const DAY_MS = 24 * 60 * 60 * 1000;
const PERIOD_DAYS = { trial: 7, monthly: 30, yearly: 365 };

export const NO_ENTITLEMENT: StoreEntitlement = {
  active: false,
  plan: 'none',
  expiresAt: null,
};

/** Starts without a subscription. */
export class FakeBilling implements BillingService {
  plans: Plan[] = [
    {
      id: 'monthly',
      displayPrice: '$1.99',
      priceMicros: 1_990_000,
      trialDays: PERIOD_DAYS.trial,
    },
    {
      id: 'yearly',
      displayPrice: '$14.99',
      priceMicros: 14_990_000,
      trialDays: PERIOD_DAYS.trial,
    },
  ];
  entitlement = NO_ENTITLEMENT;
  /** A purchase from another phone that `restore` activates. */
  restorablePlan: PlanId | null = null;
  purchaseOutcome: PurchaseOutcome = 'purchased';
  /** While false, every BillingService method rejects. */
  isReachable = true;
  readonly purchasedPlans: PlanId[] = [];
  managementOpenCount = 0;
  /** Unique, because the server assigns a purchase to one account at a time. */
  private readonly purchaseId = Math.random().toString(36).slice(2);
  private readonly clock: Clock;

  constructor(clock: Clock = systemClock) {
    this.clock = clock;
  }

  activateSubscription(plan: PlanId | 'trial'): void {
    const expiresAt = this.clock.getEpochMs() + PERIOD_DAYS[plan] * DAY_MS;
    this.entitlement = { active: true, plan, expiresAt };
  }

  expireSubscription(): void {
    const expiresAt = this.clock.getEpochMs() - DAY_MS;
    this.entitlement = { ...NO_ENTITLEMENT, expiresAt };
  }

  async getPlans(): Promise<Plan[]> {
    this.assertReachable();
    return this.plans.map(plan => ({ ...plan }));
  }

  async purchase(planId: PlanId): Promise<PurchaseOutcome> {
    this.assertReachable();
    if (this.purchaseOutcome === 'purchased') {
      const hasTrial = this.plans.some(
        plan => plan.id === planId && plan.trialDays > 0,
      );
      this.purchasedPlans.push(planId);
      this.activateSubscription(hasTrial ? 'trial' : planId);
    }
    return this.purchaseOutcome;
  }

  async restore(): Promise<StoreEntitlement> {
    this.assertReachable();
    if (this.restorablePlan) {
      this.activateSubscription(this.restorablePlan);
    }
    return this.entitlement;
  }

  async getEntitlement(): Promise<StoreEntitlement> {
    this.assertReachable();
    return this.entitlement;
  }

  async getReceipt(): Promise<StoreReceipt | null> {
    this.assertReachable();
    const { active, expiresAt } = this.entitlement;
    return active && expiresAt !== null
      ? createDevReceipt({ purchaseId: this.purchaseId, expiresAt })
      : null;
  }

  async openSubscriptionManagement(): Promise<void> {
    this.assertReachable();
    this.managementOpenCount += 1;
  }

  private assertReachable(): void {
    if (!this.isReachable) {
      throw new Error('The store is unreachable: isReachable is false');
    }
  }
}
