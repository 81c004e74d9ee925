import type { Receipt } from '@unlatch/relay/contract';
import * as z from 'zod';
import type { ReceiptVerifier } from '../../functions/src/dependencies';

const devPurchaseSchema = z.object({
  purchaseId: z.string(),
  expiresAt: z.coerce.number(),
});

/** Returns an unsigned receipt, which only `devReceiptVerifier` accepts. */
export function createDevReceipt({
  purchaseId,
  expiresAt,
}: z.infer<typeof devPurchaseSchema>): Receipt {
  return {
    store: 'playStore',
    purchaseToken: `dev:${expiresAt}:${purchaseId}`,
  };
}

export const devReceiptVerifier: ReceiptVerifier = {
  async verifyReceipt(receipt) {
    if (receipt.store !== 'playStore') {
      return null;
    }
    const match = /^dev:([^:]+):(.+)$/.exec(receipt.purchaseToken);
    const purchase = devPurchaseSchema.safeParse({
      expiresAt: match?.[1],
      purchaseId: match?.[2],
    });
    return purchase.success ? { ...purchase.data, issuedAt: Date.now() } : null;
  },
};
