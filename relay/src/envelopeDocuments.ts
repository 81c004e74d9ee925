import { envelopeSchema, type Envelope } from '@unlatch/protocol';
import {
  collection,
  doc,
  query,
  Timestamp,
  where,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import { COLLECTIONS } from '../contract';

export function getEnvelopeReference(
  firestore: Firestore,
  reqId: string,
): DocumentReference {
  return doc(firestore, COLLECTIONS.envelopes, reqId);
}

export function buildEnvelopeQuery(
  firestore: Firestore,
  field: 'to' | 'from',
  endpointId: string,
): Query {
  return query(
    collection(firestore, COLLECTIONS.envelopes),
    where(field, '==', endpointId),
  );
}

/** Returns null unless `snapshot` holds an envelope of this protocol version. */
export function parseEnvelopeDocument(
  snapshot: DocumentSnapshot,
): Envelope | null {
  const fields = snapshot.data();
  if (!(fields?.ts instanceof Timestamp)) {
    return null;
  }
  const ts = Math.floor(fields.ts.toMillis());
  return envelopeSchema.safeParse({ ...fields, ts }).data ?? null;
}
