import type { CancelTimer } from '@unlatch/protocol';
import {
  onSnapshot,
  terminate,
  type Firestore,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';
import type { FirebaseClient } from './firebaseClient';
import { pollUntilReachable } from './reachability';
import { getRelayErrorCode } from './relayError';
import type { RelayTiming } from './relayTimeouts';

interface Instance {
  firestore: Firestore;
  /** True once the server has responded. Until then, silence may be a slow handshake. */
  isEstablished: boolean;
  cancelReconnect?: CancelTimer;
}

/** A pending operation or a listener. It starts again on each new instance. */
type Task = (instance: Instance) => void;

export interface QueryObserver {
  /** Receives only snapshots that are in sync with the server. */
  onSnapshot(snapshot: QuerySnapshot, isFirstSnapshot: boolean): void;
  /** Also called while connecting, and briefly while the SDK confirms a deletion. */
  onOutOfSync(): void;
}

/**
 * Runs Firestore operations with a timeout, and restores a lost connection promptly.
 *
 * By itself the SDK queues offline writes indefinitely, does not detect a stalled connection, and
 * backs off for up to a minute. Terminating the instance discards the queue, the connection and the
 * backoff, so every recovery here replaces the instance.
 */
export class FirestoreConnection {
  private readonly client: FirebaseClient;
  private readonly timing: RelayTiming;
  private readonly tasks = new Set<Task>();
  private readonly abortCallbacks = new Set<() => void>();
  private instance: Instance | null = null;

  constructor(client: FirebaseClient, timing: RelayTiming) {
    this.client = client;
    this.timing = timing;
  }

  /** `operation` runs again after each reconnect, so it must be idempotent. */
  runOperation<Result>(
    operation: (firestore: Firestore) => Promise<Result>,
  ): Promise<Result> {
    const { clock, timeouts } = this.timing;
    const { operationTimeoutMs: timeoutMs, stallTimeoutMs } = timeouts;
    return new Promise((resolve, reject) => {
      const firstInstance = this.getInstance();
      const wasEstablished = firstInstance.isEstablished;

      const runAttempt: Task = async instance => {
        try {
          const result = await operation(instance.firestore);
          instance.isEstablished = true;
          removeOperation();
          resolve(result);
        } catch (error) {
          if (getRelayErrorCode(error) === 'unreachable') {
            this.scheduleReconnect(instance, timeouts.reconnectDelayMs);
          } else {
            removeOperation();
            reject(error);
          }
        }
      };
      const abortOperation = () => {
        removeOperation();
        reject(new Error('Firestore operation was aborted'));
      };
      const handleStall = () => {
        if (wasEstablished && firstInstance === this.instance) {
          this.reconnect();
        }
      };
      const handleTimeout = () => {
        removeOperation();
        // Discards the queued write, which the SDK would otherwise deliver late.
        this.reconnect();
        reject(
          new Error(`Firestore operation timed out after ${timeoutMs} ms`),
        );
      };
      const cancelStallTimer = clock.startTimer(stallTimeoutMs, handleStall);
      const cancelTimeout = clock.startTimer(timeoutMs, handleTimeout);
      const removeOperation = () => {
        cancelStallTimer();
        cancelTimeout();
        this.tasks.delete(runAttempt);
        this.abortCallbacks.delete(abortOperation);
      };

      this.tasks.add(runAttempt);
      this.abortCallbacks.add(abortOperation);
      runAttempt(firstInstance);
    });
  }

  /** Starts a write that may arrive late or never. It has no timeout, so it causes no reconnect. */
  startBestEffortWrite(write: (firestore: Firestore) => Promise<void>): void {
    write(this.getInstance().firestore).catch(() => {});
  }

  /** Returns the function that ends the subscription. */
  subscribeToQuery(
    buildQuery: (firestore: Firestore) => Query,
    observer: QueryObserver,
  ): () => void {
    const { reconnectDelayMs, refusalRetryDelayMs } = this.timing.timeouts;
    let stopListener: (() => void) | undefined;

    const startListener: Task = instance => {
      let snapshotCount = 0;
      const handleDisconnect = (retryDelayMs: number) => {
        this.scheduleReconnect(instance, retryDelayMs);
        observer.onOutOfSync();
      };
      const handleSnapshot = (snapshot: QuerySnapshot) => {
        // A lost connection does not call the error callback; it only sets `fromCache`.
        if (snapshot.metadata.fromCache) {
          handleDisconnect(reconnectDelayMs);
          return;
        }
        snapshotCount += 1;
        instance.isEstablished = true;
        instance.cancelReconnect?.();
        instance.cancelReconnect = undefined;
        observer.onSnapshot(snapshot, snapshotCount === 1);
      };
      stopListener?.();
      observer.onOutOfSync();
      stopListener = onSnapshot(
        buildQuery(instance.firestore),
        { includeMetadataChanges: true },
        handleSnapshot,
        () => handleDisconnect(refusalRetryDelayMs),
      );
    };

    this.tasks.add(startListener);
    startListener(this.getInstance());
    return () => {
      this.tasks.delete(startListener);
      stopListener?.();
      // An idle connection can die while the app is suspended, which would delay the next subscription.
      if (this.tasks.size === 0) {
        this.terminateInstance();
      }
    };
  }

  /** Moves the listeners and pending operations to a new instance. */
  reconnect(): void {
    this.terminateInstance();
    this.tasks.forEach(startTask => startTask(this.getInstance()));
  }

  /** Rejects the pending operations and discards their writes. Without listeners, no connection remains. */
  abortOperations(): void {
    this.abortCallbacks.forEach(abortOperation => abortOperation());
    this.reconnect();
  }

  private getInstance(): Instance {
    this.instance ??= {
      firestore: this.client.createFirestore(),
      isEstablished: false,
    };
    return this.instance;
  }

  /** Creating an instance costs far more CPU time than a probe, so it waits for the network. */
  private scheduleReconnect(instance: Instance, delayMs: number): void {
    if (instance === this.instance) {
      instance.cancelReconnect ??= pollUntilReachable(
        this.timing,
        this.client.firestoreOrigin,
        delayMs,
        () => this.reconnect(),
      );
    }
  }

  private terminateInstance(): void {
    if (this.instance !== null) {
      this.instance.cancelReconnect?.();
      // A failed shutdown affects only the discarded instance.
      terminate(this.instance.firestore).catch(() => {});
      this.instance = null;
    }
  }
}
