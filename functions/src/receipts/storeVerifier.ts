import type { VerifiedPurchase } from '../dependencies';

/** What a purchase must be for. */
export interface ProductCatalog {
  /** The iOS bundle id and the Android package name. */
  applicationId: string;
  productIds: string[];
}

/** ReceiptVerifier.verifyReceipt for one store. */
export type StoreVerifier = (
  receiptText: string,
) => Promise<VerifiedPurchase | null>;
