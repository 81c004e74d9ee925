import { hexIdSchema } from '@unlatch/protocol';
import {
  deleteDoc,
  doc,
  getDocFromServer,
  serverTimestamp,
  setDoc,
  type DocumentReference,
  type Firestore,
} from 'firebase/firestore';
import { COLLECTIONS } from '../contract';
import type { FirestoreConnection } from './firestoreConnection';

function getOfferReference(
  firestore: Firestore,
  pairingId: string,
): DocumentReference {
  return doc(firestore, COLLECTIONS.pairingOffers, pairingId);
}

export function publishPairingOffer(
  connection: FirestoreConnection,
  pairingId: string,
  companionId: string,
): Promise<void> {
  return connection.runOperation(firestore =>
    setDoc(getOfferReference(firestore, pairingId), {
      companionId,
      ts: serverTimestamp(),
    }),
  );
}

export function deletePairingOffer(
  connection: FirestoreConnection,
  pairingId: string,
): Promise<void> {
  return connection.runOperation(firestore =>
    deleteDoc(getOfferReference(firestore, pairingId)),
  );
}

/** Resolves the `companionId` that published `pairingId`, or null. */
export async function findPairingOffer(
  connection: FirestoreConnection,
  pairingId: string,
): Promise<string | null> {
  const offer = await connection.runOperation(firestore =>
    getDocFromServer(getOfferReference(firestore, pairingId)),
  );
  return hexIdSchema.safeParse(offer.get('companionId')).data ?? null;
}
