import type { CancelTimer, Envelope } from '@unlatch/protocol';
import {
  getDocFromServer,
  type DocumentSnapshot,
  type QuerySnapshot,
} from 'firebase/firestore';
import {
  buildEnvelopeQuery,
  getEnvelopeReference,
  parseEnvelopeDocument,
} from './envelopeDocuments';
import type { FirestoreConnection } from './firestoreConnection';
import type { RelayTiming } from './relayTimeouts';

export interface EnvelopeObserver {
  /**
   * Called once for each envelope, oldest first, and again when its `state` changes.
   * An envelope from the first snapshot of a connection may be old.
   */
  onEnvelope(envelope: Envelope, isFromFirstSnapshot: boolean): void;
  /** Reports the result of the first connection attempt, then each change. */
  onConnectionChange(isConnected: boolean): void;
}

export interface EnvelopeSubscription {
  /** Sends the keep-alive read early, unless a snapshot arrives within `stallTimeoutMs`. */
  expectResponse(): void;
  unsubscribe(): void;
}

function getRevisionKey(snapshot: DocumentSnapshot): string {
  return `${snapshot.id}/${snapshot.get('state')}`;
}

/** Reports the envelopes addressed to `endpointId`. */
export function subscribeToEnvelopes(
  connection: FirestoreConnection,
  { clock, timeouts }: RelayTiming,
  endpointId: string,
  observer: EnvelopeObserver,
): EnvelopeSubscription {
  // Each reconnect delivers all stored documents again.
  let reportedKeys = new Set<string>();
  let wasConnected: boolean | undefined;
  let cancelKeepAlive: CancelTimer | undefined;
  let cancelOfflineReport: CancelTimer | undefined;

  function reportConnection(isConnected: boolean): void {
    if (isConnected !== wasConnected) {
      wasConnected = isConnected;
      observer.onConnectionChange(isConnected);
    }
  }

  function handleOutOfSync(): void {
    cancelKeepAlive?.();
    cancelOfflineReport ??= clock.startTimer(timeouts.offlineDelayMs, () =>
      reportConnection(false),
    );
  }

  function scheduleKeepAlive(delayMs: number): void {
    cancelKeepAlive?.();
    cancelKeepAlive = clock.startTimer(delayMs, sendKeepAlive);
  }

  /** Reads a nonexistent document over the listener's stream. If that stalls, `connection` reconnects. */
  function sendKeepAlive(): void {
    scheduleKeepAlive(timeouts.keepAliveIntervalMs);
    connection
      .runOperation(firestore =>
        getDocFromServer(getEnvelopeReference(firestore, endpointId)),
      )
      // The listener reports the lost connection.
      .catch(() => {});
  }

  function handleSnapshot(
    { docs }: QuerySnapshot,
    isFirstSnapshot: boolean,
  ): void {
    const envelopes = docs
      .filter(snapshot => !reportedKeys.has(getRevisionKey(snapshot)))
      .flatMap(snapshot => parseEnvelopeDocument(snapshot) ?? [])
      .sort((left, right) => left.ts - right.ts);
    reportedKeys = new Set(docs.map(getRevisionKey));
    cancelOfflineReport?.();
    cancelOfflineReport = undefined;
    scheduleKeepAlive(timeouts.keepAliveIntervalMs);
    reportConnection(true);
    envelopes.forEach(envelope =>
      observer.onEnvelope(envelope, isFirstSnapshot),
    );
  }

  const unsubscribeFromQuery = connection.subscribeToQuery(
    firestore => buildEnvelopeQuery(firestore, 'to', endpointId),
    { onSnapshot: handleSnapshot, onOutOfSync: handleOutOfSync },
  );
  return {
    expectResponse: () => scheduleKeepAlive(timeouts.stallTimeoutMs),
    unsubscribe() {
      cancelKeepAlive?.();
      cancelOfflineReport?.();
      unsubscribeFromQuery();
    },
  };
}
