import {
  generateNonce,
  isHello,
  PROTOCOL_VERSION,
  type CancelTimer,
  type Envelope,
  type LanFrame,
} from '@unlatch/protocol';
import type { Transport } from '../transport/transport';
import type { CompanionContext } from './dependencies';

/** An accepted TCP connection, reduced to frames. */
export interface LanSocket {
  readonly remoteAddress?: string;
  sendFrame(frame: LanFrame): void;
  close(): void;
}

export interface LanConnectionListener {
  onEnvelope(envelope: Envelope, connection: LanConnection): void;
  onClose(): void;
}

/** The handshake state of one local connection. */
export class LanConnection implements Transport {
  readonly challenge: string;
  readonly remoteAddress: string | undefined;
  /** The phone that has repeated `challenge` under its `channelKey`. */
  phoneId: string | null = null;
  /** True once the connection has carried a valid pairing message. */
  isPairing = false;
  private isClosed = false;
  private cancelCloseTimer: CancelTimer | null = null;

  constructor(
    private readonly context: CompanionContext,
    private readonly socket: LanSocket,
    private readonly listener: LanConnectionListener,
  ) {
    this.challenge = generateNonce(context.crypto);
    this.remoteAddress = socket.remoteAddress;
  }

  startHandshake(): void {
    this.scheduleClose(this.context.timeouts.handshakeTimeoutMs);
    this.socket.sendFrame({
      v: PROTOCOL_VERSION,
      type: 'hello',
      companionId: this.context.companionId,
      challenge: this.challenge,
    });
  }

  receiveFrame(frame: LanFrame): void {
    if (!this.isClosed && !isHello(frame)) {
      this.listener.onEnvelope(frame, this);
    }
  }

  /** Keeps the connection open until the pairing and the phone's first `statusRequest` can finish. */
  markPairing(): void {
    if (this.phoneId === null && !this.isPairing) {
      const { pairingTimeoutMs, handshakeTimeoutMs } = this.context.timeouts;
      this.isPairing = true;
      this.scheduleClose(pairingTimeoutMs + handshakeTimeoutMs);
    }
  }

  markAuthenticated(phoneId: string): void {
    this.phoneId = phoneId;
    this.isPairing = false;
    this.cancelCloseTimer?.();
  }

  /** Restarts the handshake instead of closing, because the phone may pair again on this connection. */
  revokeAuthentication(): void {
    this.phoneId = null;
    this.scheduleClose(this.context.timeouts.handshakeTimeoutMs);
  }

  sendEnvelope(envelope: Envelope): void {
    if (!this.isClosed) {
      this.socket.sendFrame(envelope);
    }
  }

  sendUnlockRequest(envelope: Envelope): void {
    this.sendEnvelope(envelope);
  }

  cancelUnlockRequest(envelope: Envelope): void {
    this.sendEnvelope({ ...envelope, state: 'cancelled' });
  }

  close(): void {
    this.handleClose();
    this.socket.close();
  }

  /** The socket's owner calls this when the socket has closed. */
  handleClose(): void {
    if (!this.isClosed) {
      this.isClosed = true;
      this.cancelCloseTimer?.();
      this.listener.onClose();
    }
  }

  private scheduleClose(delayMs: number): void {
    this.cancelCloseTimer?.();
    this.cancelCloseTimer = this.context.clock.startTimer(delayMs, () =>
      this.close(),
    );
  }
}
