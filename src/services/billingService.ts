export type PlanId = 'monthly' | 'yearly';

export interface Plan {
  id: PlanId;
  /** Formatted by the store for the owner's storefront. */
  displayPrice: string;
  /** Millionths of the currency unit. */
  priceMicros: number;
  /** 0 unless this store account is eligible for a trial. */
  trialDays: number;
}

export interface StoreEntitlement {
  active: boolean;
  plan: PlanId | 'trial' | 'none';
  /** Epoch milliseconds. Google Play does not report it. */
  expiresAt: number | null;
}

export type PurchaseOutcome = 'purchased' | 'cancelled' | 'pending' | 'refused';

export type StoreReceipt =
  | { store: 'appStore'; signedTransaction: string }
  | { store: 'playStore'; purchaseToken: string };

/** Each method rejects if the store is unreachable. */
export interface BillingService {
  getPlans(): Promise<Plan[]>;
  purchase(plan: PlanId): Promise<PurchaseOutcome>;
  restore(): Promise<StoreEntitlement>;
  getEntitlement(): Promise<StoreEntitlement>;
  /** Resolves null without an active subscription. */
  getReceipt(): Promise<StoreReceipt | null>;
  openSubscriptionManagement(): Promise<void>;
}
