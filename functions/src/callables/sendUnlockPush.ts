import { DEFAULT_TIMEOUTS } from '@unlatch/protocol';
import {
  phoneDocumentSchema,
  type RequestOf,
  type ResponseOf,
} from '@unlatch/relay/contract';
import {
  getFirestore,
  type DocumentReference,
  type DocumentSnapshot,
} from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { requireRole, type Caller } from '../caller';
import type { PushSender } from '../dependencies';
import { getCollection } from '../documents';
import { enforceRateLimit } from '../rateLimits';

function isPending(envelope: DocumentSnapshot): boolean {
  const ageMs = Date.now() - envelope.get('ts').toMillis();
  return (
    envelope.get('state') !== 'cancelled' &&
    ageMs < DEFAULT_TIMEOUTS.requestLifetimeMs
  );
}

/** Keeps a token that the phone registered while the push was in transit. */
function removePushToken(
  phoneReference: DocumentReference,
  invalidToken: string,
): Promise<void> {
  return getFirestore().runTransaction(async transaction => {
    const phone = await transaction.get(phoneReference);
    if (phone.get('pushToken') === invalidToken) {
      transaction.update(phoneReference, {
        pushToken: null,
        pushPlatform: null,
      });
    }
  });
}

export async function sendUnlockPush(
  { reqId }: RequestOf<'sendUnlockPush'>,
  caller: Caller,
  pushSender: PushSender,
): Promise<ResponseOf<'sendUnlockPush'>> {
  const companionId = requireRole(caller, 'companion').endpointId;
  const [envelope] = await Promise.all([
    getCollection('envelopes').doc(reqId).get(),
    enforceRateLimit('pushesPerCompanion', companionId),
  ]);
  if (envelope.get('from') !== companionId) {
    throw new HttpsError(
      'permission-denied',
      `the caller has sent no envelope with reqId ${reqId}`,
    );
  }
  const phoneReference = getCollection('phones').doc(envelope.get('to'));
  const phoneSnapshot = await phoneReference.get();
  const phone = phoneDocumentSchema.safeParse(phoneSnapshot.data()).data;
  if (
    !isPending(envelope) ||
    !phone?.companionIds.includes(companionId) ||
    phone.pushToken === null ||
    phone.pushPlatform === null
  ) {
    return { isSent: false };
  }
  const result = await pushSender.sendPush({
    platform: phone.pushPlatform,
    token: phone.pushToken,
    reqId,
  });
  if (result === 'invalidToken') {
    await removePushToken(phoneReference, phone.pushToken);
  }
  return { isSent: result === 'sent' };
}
