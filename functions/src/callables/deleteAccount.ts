import type { ResponseOf } from '@unlatch/relay/contract';
import { getAuth, type FirebaseAuthError } from 'firebase-admin/auth';
import { FieldValue, type Query } from 'firebase-admin/firestore';
import { requireRole, type Caller } from '../caller';
import { getCollection } from '../documents';

async function deleteMatchingDocuments(query: Query): Promise<void> {
  const { docs } = await query.select().get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
}

async function deletePhone(phoneId: string): Promise<void> {
  const envelopes = getCollection('envelopes');
  await deleteMatchingDocuments(envelopes.where('to', '==', phoneId));
  await deleteMatchingDocuments(envelopes.where('from', '==', phoneId));
  await getCollection('phones').doc(phoneId).delete();
}

/** The records remain, because their `issuedAt` stops the replay of a receipt from before a refund. */
async function anonymizePurchases(userId: string): Promise<void> {
  const { docs } = await getCollection('purchases')
    .where('ownerId', '==', userId)
    .get();
  await Promise.all(
    docs.map(({ ref }) => ref.update({ ownerId: FieldValue.delete() })),
  );
}

async function deleteUserIfPresent(userId: string): Promise<void> {
  try {
    await getAuth().deleteUser(userId);
  } catch (error) {
    if ((error as FirebaseAuthError).code !== 'auth/user-not-found') {
      throw error;
    }
  }
}

/** Idempotent. The user is deleted last, so that a call that fails midway can be repeated. */
export async function deleteAccount(
  caller: Caller,
): Promise<ResponseOf<'deleteAccount'>> {
  const { userId } = requireRole(caller, 'phone');
  const phones = await getCollection('phones')
    .where('ownerId', '==', userId)
    .get();
  await Promise.all([
    ...phones.docs.map(({ id }) => deletePhone(id)),
    anonymizePurchases(userId),
    getCollection('entitlements').doc(userId).delete(),
  ]);
  await deleteUserIfPresent(userId);
  return {};
}
