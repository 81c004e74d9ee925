import {
  decodeBase64,
  GCM_TAG_BYTES,
  type CancelTimer,
  type Envelope,
  type Message,
} from '@unlatch/protocol';
import {
  deleteDoc,
  getDocFromServer,
  getDocsFromServer,
  serverTimestamp,
  setDoc,
  updateDoc,
  type Firestore,
} from 'firebase/firestore';
import {
  buildEnvelopeQuery,
  getEnvelopeReference,
  parseEnvelopeDocument,
} from './envelopeDocuments';
import type { FirestoreConnection } from './firestoreConnection';
import type { RelayTiming } from './relayTimeouts';

const UNPAIR_MESSAGE: Message = { type: 'unpair' };
const UNPAIR_CIPHERTEXT_BYTES =
  JSON.stringify(UNPAIR_MESSAGE).length + GCM_TAG_BYTES;

/** The sender has deleted the key of its `unpair`, but no other message is as short. */
function isUnpairEnvelope({ ct }: Envelope): boolean {
  return decodeBase64(ct).length === UNPAIR_CIPHERTEXT_BYTES;
}

async function createEnvelopeDocument(
  firestore: Firestore,
  { v, to, from, reqId, ct, iv }: Envelope,
): Promise<void> {
  const reference = getEnvelopeReference(firestore, reqId);
  const ts = serverTimestamp();
  try {
    await setDoc(reference, { v, to, from, reqId, ct, iv, ts });
  } catch (error) {
    // The rules also refuse the retry of a write that committed without a response.
    const storedDocument = await getDocFromServer(reference);
    if (!storedDocument.exists()) {
      throw error;
    }
  }
}

/**
 * Writes an endpoint's envelopes and deletes them after `envelopeLifetimeMs`. An `unpair` envelope
 * stays until the TTL policy removes it, because its recipient may be offline for days.
 */
export class EnvelopeWriter {
  private readonly connection: FirestoreConnection;
  private readonly timing: RelayTiming;
  /** Maps the `reqId` of each envelope sent by this writer to its deletion timer. */
  private readonly deletionTimers = new Map<string, CancelTimer>();

  constructor(connection: FirestoreConnection, timing: RelayTiming) {
    this.connection = connection;
    this.timing = timing;
  }

  /** Resolves once the relay holds an envelope with this `reqId`. The server sets `ts`. */
  async sendEnvelope(envelope: Envelope): Promise<void> {
    if (!isUnpairEnvelope(envelope)) {
      this.scheduleDeletion(envelope.reqId);
    }
    try {
      await this.connection.runOperation(firestore =>
        createEnvelopeDocument(firestore, envelope),
      );
    } catch (error) {
      this.cancelDeletion(envelope.reqId);
      throw error;
    }
  }

  /** True from `sendEnvelope` until the write fails or the envelope's lifetime ends. */
  isSent(reqId: string): boolean {
    return this.deletionTimers.has(reqId);
  }

  cancelEnvelope(reqId: string): Promise<void> {
    return this.connection.runOperation(firestore =>
      updateDoc(getEnvelopeReference(firestore, reqId), { state: 'cancelled' }),
    );
  }

  /** Deletes the envelopes of `endpointId` that an earlier process or a failed deletion left in the relay. */
  async deleteOrphanedEnvelopes(endpointId: string): Promise<void> {
    const { docs } = await this.connection.runOperation(firestore =>
      getDocsFromServer(buildEnvelopeQuery(firestore, 'from', endpointId)),
    );
    const orphanedEnvelopes = docs
      .flatMap(snapshot => parseEnvelopeDocument(snapshot) ?? [])
      .filter(envelope => !isUnpairEnvelope(envelope))
      .filter(envelope => !this.isSent(envelope.reqId));
    orphanedEnvelopes.forEach(envelope => this.deleteEnvelope(envelope.reqId));
  }

  /** Leaves the envelopes to the next `deleteOrphanedEnvelopes` or to the TTL policy. */
  cancelDeletions(): void {
    this.deletionTimers.forEach(cancelTimer => cancelTimer());
    this.deletionTimers.clear();
  }

  /** After a failure, the envelope is left to `deleteOrphanedEnvelopes`. */
  private deleteEnvelope(reqId: string): void {
    this.connection.startBestEffortWrite(firestore =>
      deleteDoc(getEnvelopeReference(firestore, reqId)),
    );
  }

  private cancelDeletion(reqId: string): void {
    this.deletionTimers.get(reqId)?.();
    this.deletionTimers.delete(reqId);
  }

  private scheduleDeletion(reqId: string): void {
    const { clock, timeouts } = this.timing;
    this.cancelDeletion(reqId);
    this.deletionTimers.set(
      reqId,
      clock.startTimer(timeouts.envelopeLifetimeMs, () => {
        this.deletionTimers.delete(reqId);
        this.deleteEnvelope(reqId);
      }),
    );
  }
}
