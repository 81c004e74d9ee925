import type { RequestOf, ResponseOf } from '@unlatch/relay/contract';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { requireRole, type Caller } from '../caller';
import type { ReceiptVerifier, VerifiedPurchase } from '../dependencies';
import { getCollection, getHashedReference } from '../documents';
import { enforceRateLimit } from '../rateLimits';

interface StoredPurchase {
  /** Absent after the owner's account is deleted. */
  ownerId?: string;
  expiresAt: number;
  issuedAt: number;
}

/**
 * Assigns `purchase` to `userId`, and recomputes the entitlements of its new and previous owners.
 * An entitlement ends with the last of its owner's purchases.
 */
function recordPurchase(
  userId: string,
  purchase: VerifiedPurchase,
): Promise<void> {
  const reference = getHashedReference('purchases', purchase.purchaseId);
  return getFirestore().runTransaction(async transaction => {
    const snapshot = await transaction.get(reference);
    const previous = snapshot.data() as StoredPurchase | undefined;
    // A replayed older receipt must not undo a renewal or a refund.
    const { expiresAt, issuedAt } =
      previous && previous.issuedAt > purchase.issuedAt ? previous : purchase;
    const updated: StoredPurchase = { ownerId: userId, expiresAt, issuedAt };

    const ownerIds = [...new Set([userId, previous?.ownerId ?? userId])];
    const { docs } = await transaction.get(
      getCollection('purchases').where('ownerId', 'in', ownerIds),
    );
    const purchases = docs
      .filter(({ id }) => id !== reference.id)
      .map(other => other.data() as StoredPurchase)
      .concat(updated);

    transaction.set(reference, updated);
    for (const ownerId of ownerIds) {
      const expiryTimes = purchases
        .filter(candidate => candidate.ownerId === ownerId)
        .map(owned => owned.expiresAt);
      transaction.set(getCollection('entitlements').doc(ownerId), {
        expiresAt: Timestamp.fromMillis(Math.max(0, ...expiryTimes)),
      });
    }
  });
}

/** A missing or invalid receipt changes nothing: another phone of the account may hold the purchase. */
export async function syncEntitlement(
  { receipt }: RequestOf<'syncEntitlement'>,
  caller: Caller,
  receiptVerifier: ReceiptVerifier,
): Promise<ResponseOf<'syncEntitlement'>> {
  const { userId } = requireRole(caller, 'phone');
  if (receipt !== null) {
    await enforceRateLimit('receiptsPerUser', userId);
    const purchase = await receiptVerifier.verifyReceipt(receipt);
    if (purchase !== null) {
      await recordPurchase(userId, purchase);
    }
  }
  const entitlement = await getCollection('entitlements').doc(userId).get();
  const expiresAt: number = entitlement.get('expiresAt')?.toMillis() ?? 0;
  const serverTime = Date.now();
  return { isActive: expiresAt > serverTime, serverTime };
}
