import type { Envelope } from '@unlatch/protocol';
import {
  createFunctionCaller,
  DEFAULT_RELAY_TIMING,
  deletePairingOffer,
  EnvelopeWriter,
  FirestoreConnection,
  getRelayErrorCode,
  publishPairingOffer,
  subscribeToEnvelopes,
  type CallFunction,
  type EnvelopeSubscription,
  type FirebaseClient,
  type RelayTiming,
} from '@unlatch/relay';
import { getErrorMessage } from '../companionError';
import type {
  RelayOptions,
  RelayStatus,
  RelayTransport,
} from '../transport/transport';
import { maintainSession } from './companionSession';

const ONLINE: RelayStatus = { state: 'online' };
const UNREACHABLE: RelayStatus = {
  state: 'offline',
  reason: 'The Cloud relay is not reachable. Check the internet connection.',
};
const REFUSED: RelayStatus = {
  state: 'offline',
  reason:
    'The Cloud relay refused to sign in this computer. "unlatch logs" shows the cause.',
};

export class FirebaseRelayTransport implements RelayTransport {
  private readonly client: FirebaseClient;
  private readonly options: RelayOptions;
  private readonly timing: RelayTiming;
  private readonly connection: FirestoreConnection;
  private readonly writer: EnvelopeWriter;
  private readonly callFunction: CallFunction;
  private readonly stopSession: () => void;
  private readonly pendingWrites = new Set<Promise<void>>();
  private subscription: EnvelopeSubscription | null = null;
  private status: RelayStatus = { state: 'connecting' };
  private pairingId: string | null = null;

  constructor(
    client: FirebaseClient,
    options: RelayOptions,
    timing: RelayTiming = DEFAULT_RELAY_TIMING,
  ) {
    this.client = client;
    this.options = options;
    this.timing = timing;
    this.connection = new FirestoreConnection(client, timing);
    this.writer = new EnvelopeWriter(this.connection, timing);
    this.callFunction = createFunctionCaller(
      client.functions,
      timing.timeouts.callTimeoutMs,
    );
    this.stopSession = maintainSession({
      auth: client.auth,
      callFunction: this.callFunction,
      timing,
      relaySecret: options.relaySecret,
      onSignIn: () => this.startSubscription(),
      onError: error => this.handleSignInError(error),
    });
  }

  sendEnvelope(envelope: Envelope): void {
    this.startWrite('sendEnvelope', () => this.writer.sendEnvelope(envelope));
  }

  sendUnlockRequest(envelope: Envelope): void {
    if (!this.writer.isSent(envelope.reqId)) {
      this.startWrite('sendUnlockRequest', async () => {
        await this.writer.sendEnvelope(envelope);
        this.sendPush(envelope.reqId);
      });
    }
  }

  cancelUnlockRequest({ reqId }: Envelope): void {
    this.startWrite('cancelUnlockRequest', () =>
      this.writer.cancelEnvelope(reqId),
    );
  }

  setPairingOffer(pairingId: string | null): void {
    const previousId = this.pairingId;
    this.pairingId = pairingId;
    if (previousId !== null) {
      this.startWrite('deletePairingOffer', () =>
        deletePairingOffer(this.connection, previousId),
      );
    }
    this.publishCurrentOffer();
  }

  async sendUnpair(envelope: Envelope): Promise<void> {
    if (!this.hasSession()) {
      throw new Error('sendUnpair was called without a relay session');
    }
    try {
      await this.trackWrite(this.writer.sendEnvelope(envelope));
    } catch (error) {
      // A refusal is final: the phone no longer lists this companion, or the envelope is stored.
      if (getRelayErrorCode(error) !== 'refused') {
        throw error;
      }
    }
  }

  async close(): Promise<void> {
    this.setPairingOffer(null);
    this.stopSession();
    this.subscription?.unsubscribe();
    this.subscription = null;
    const { clock, timeouts } = this.timing;
    const cancelTimeout = clock.startTimer(timeouts.stallTimeoutMs, () =>
      this.connection.abortOperations(),
    );
    await Promise.allSettled(this.pendingWrites);
    cancelTimeout();
    this.writer.cancelDeletions();
    this.connection.abortOperations();
    await this.client.close().catch(error => this.logError('close', error));
  }

  /** True from the first sign-in until `close`. */
  private hasSession(): boolean {
    return this.subscription !== null;
  }

  private startSubscription(): void {
    this.subscription?.unsubscribe();
    this.subscription = subscribeToEnvelopes(
      this.connection,
      this.timing,
      this.options.companionId,
      {
        onEnvelope: (envelope, isFromFirstSnapshot) =>
          this.options.onEnvelope(envelope, isFromFirstSnapshot),
        onConnectionChange: isConnected =>
          isConnected ? this.handleConnect() : this.setStatus(UNREACHABLE),
      },
    );
  }

  private handleConnect(): void {
    this.publishCurrentOffer();
    this.setStatus(ONLINE);
    this.startWrite('deleteOrphanedEnvelopes', () =>
      this.writer.deleteOrphanedEnvelopes(this.options.companionId),
    );
  }

  private handleSignInError(error: unknown): void {
    const status =
      getRelayErrorCode(error) === 'unreachable' ? UNREACHABLE : REFUSED;
    if (status !== this.status) {
      this.logError('signIn', error);
      this.setStatus(status);
    }
  }

  private setStatus(status: RelayStatus): void {
    this.status = status;
    this.options.onStatusChange(status);
  }

  private publishCurrentOffer(): void {
    const { pairingId } = this;
    if (pairingId !== null) {
      this.startWrite('publishPairingOffer', () =>
        publishPairingOffer(
          this.connection,
          pairingId,
          this.options.companionId,
        ),
      );
    }
  }

  /** Retries a network error once. The phone collapses notifications with the same `reqId`. */
  private sendPush(reqId: string, isRetry = false): void {
    this.callFunction('sendUnlockPush', { reqId }).catch(error => {
      if (!isRetry && getRelayErrorCode(error) === 'unreachable') {
        this.sendPush(reqId, true);
      } else {
        this.logError('sendUnlockPush', error);
      }
    });
  }

  /** Drops the write without a session; the daemon repeats what matters on `online`. */
  private startWrite(operation: string, write: () => Promise<void>): void {
    if (this.hasSession()) {
      this.trackWrite(write()).catch(error => this.logError(operation, error));
    }
  }

  private trackWrite(write: Promise<void>): Promise<void> {
    this.pendingWrites.add(write);
    return write.finally(() => this.pendingWrites.delete(write));
  }

  private logError(operation: string, error: unknown): void {
    this.options.logger.logEvent('relayOperationFailed', {
      operation,
      error: getErrorMessage(error),
    });
  }
}
