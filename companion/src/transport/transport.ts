import type { Envelope } from '@unlatch/protocol';
import type { Logger } from '../log/logger';

/**
 * A route to phones: one local connection, or the relay. Delivery is best effort, so the methods
 * return immediately and never throw.
 */
export interface Transport {
  /** Sends a response or a pairing message. */
  sendEnvelope(envelope: Envelope): void;
  /**
   * Sends an `unlockRequest`. The relay calls `sendUnlockPush` after the write, and ignores a
   * `reqId` that it has already stored.
   */
  sendUnlockRequest(envelope: Envelope): void;
  /** Sets `state: "cancelled"` on `envelope`: an update on the relay, a resend on a connection. */
  cancelUnlockRequest(envelope: Envelope): void;
}

export type RelayStatus =
  | { state: 'connecting' }
  | { state: 'online' }
  /** `reason` is a sentence for `unlatch doctor` and `unlatch pair`. */
  | { state: 'offline'; reason: string };

export interface RelayOptions {
  relaySecret: Uint8Array;
  companionId: string;
  logger: Logger;
  /** Reports each valid envelope for `companionId`. The first snapshot of each connection may be old. */
  onEnvelope(envelope: Envelope, isFromFirstSnapshot: boolean): void;
  /** On each `online`, the daemon sends its pending requests and unpair envelopes again. */
  onStatusChange(status: RelayStatus): void;
}

/** Signs in and reconnects until `close`. It may drop envelopes while it is not online. */
export interface RelayTransport extends Transport {
  /** Publishes the offer, also after a later reconnect, and deletes the previous one. */
  setPairingOffer(pairingId: string | null): void;
  /**
   * Writes an envelope that the sender never deletes. Resolves once the relay has stored it or
   * refused it permanently; rejects if a retry after the next `online` can succeed.
   */
  sendUnpair(envelope: Envelope): Promise<void>;
  /** Waits a bounded time for started writes, such as a final `ack`, then disconnects. Never rejects. */
  close(): Promise<void>;
}

/**
 * Called only while pairing or while a phone uses Cloud. Returns in the state `connecting`, before
 * it invokes any callback, and loads Firebase with `import()`, so that a Wi-Fi daemon never does.
 */
export type ConnectRelay = (options: RelayOptions) => RelayTransport;
