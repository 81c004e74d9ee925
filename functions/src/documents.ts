import { COLLECTIONS } from '@unlatch/relay/contract';
import {
  getFirestore,
  type CollectionReference,
  type DocumentReference,
} from 'firebase-admin/firestore';
import { hash } from 'node:crypto';

const SERVER_COLLECTIONS = {
  ...COLLECTIONS,
  purchases: 'purchases',
  rateLimits: 'rateLimits',
  signInCodes: 'signInCodes',
} as const;

type CollectionName = keyof typeof SERVER_COLLECTIONS;

export function getCollection(name: CollectionName): CollectionReference {
  return getFirestore().collection(SERVER_COLLECTIONS[name]);
}

/** Hashing makes any `key` a valid, evenly distributed id, and keeps addresses out of the database. */
export function getHashedReference(
  name: CollectionName,
  key: string,
): DocumentReference {
  return getCollection(name).doc(hash('sha256', key));
}
