import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** An offer for which the store account is eligible. */
export type StoreOffer = {
  productId: string;
  /** Empty on the App Store, which has one offer for each product. */
  offerToken: string;
  /** The recurring price. */
  displayPrice: string;
  priceMicros: number;
  /** 0 without a free trial. A month counts as 30 days. */
  trialDays: number;
};

/** A subscription that the store considers active, including during a grace period. */
export type StorePurchase = {
  productId: string;
  /** The App Store's signed transaction, or Google Play's purchase token. */
  receipt: string;
  /** Epoch milliseconds. App Store only. */
  expiresAt?: number;
  /** App Store only. */
  isTrial?: boolean;
};

export interface Spec extends TurboModule {
  getOffers(productIds: string[]): Promise<StoreOffer[]>;
  /** Resolves a PurchaseOutcome. */
  purchaseOffer(productId: string, offerToken: string): Promise<string>;
  /** Reads the store's cache on the phone. */
  getPurchases(): Promise<StorePurchase[]>;
  /** Refreshes the store's cache. The App Store asks the owner to sign in. */
  syncPurchases(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('UnlatchBilling');
