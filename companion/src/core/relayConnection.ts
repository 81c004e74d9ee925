import { decodeBase64, type Envelope } from '@unlatch/protocol';
import { getErrorMessage } from '../companionError';
import type { RelayStatus, RelayTransport } from '../transport/transport';
import type { CompanionContext } from './dependencies';
import type { PairingRepository } from './pairingRepository';

/** `disabled`: the daemon has no relay. `idle`: nothing needs it. */
export type RelayConnectionStatus =
  RelayStatus | { state: 'disabled' | 'idle' };

export interface RelayConnectionListener {
  onEnvelope(
    envelope: Envelope,
    transport: RelayTransport,
    isFromFirstSnapshot: boolean,
  ): void;
  onOnline(transport: RelayTransport): void;
}

/** Keeps the relay connected only while a pairing, a Cloud phone or an unpair notice needs it. */
export class RelayConnection {
  private transport: RelayTransport | null = null;
  private status: RelayConnectionStatus;
  private pairingId: string | null = null;
  private isStopped = false;
  private readonly noticeIdsInFlight = new Set<string>();
  private readonly pendingCloses = new Set<Promise<void>>();

  constructor(
    private readonly context: CompanionContext,
    private readonly repository: PairingRepository,
    private readonly listener: RelayConnectionListener,
  ) {
    this.status = { state: context.connectRelay ? 'idle' : 'disabled' };
  }

  getStatus(): RelayConnectionStatus {
    return this.status;
  }

  getTransport(): RelayTransport | null {
    return this.transport;
  }

  setPairingOffer(pairingId: string | null): void {
    this.pairingId = pairingId;
    this.transport?.setPairingOffer(pairingId);
    this.updateConnection();
  }

  /** Connects or disconnects to match the stored state. */
  updateConnection(): void {
    if (!this.isRelayNeeded()) {
      this.closeTransport();
    } else if (this.transport === null) {
      this.openTransport();
    } else if (this.status.state === 'online') {
      this.sendUnpairNotices(this.transport);
    }
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    this.closeTransport();
    await Promise.all(this.pendingCloses);
  }

  private isRelayNeeded(): boolean {
    return (
      !this.isStopped &&
      (this.pairingId !== null ||
        this.repository.listPairings().some(({ mode }) => mode === 'cloud') ||
        this.listPendingNotices().length > 0)
    );
  }

  private listPendingNotices() {
    return this.repository
      .listUnpairNotices()
      .filter(notice => notice.isRelayWritePending);
  }

  private openTransport(): void {
    const { connectRelay, companionId, logger, store } = this.context;
    if (connectRelay === null) {
      return;
    }
    const transport = connectRelay({
      relaySecret: decodeBase64(store.getState().relaySecret),
      companionId,
      logger,
      onEnvelope: (envelope, isFromFirstSnapshot) => {
        if (this.transport === transport) {
          this.listener.onEnvelope(envelope, transport, isFromFirstSnapshot);
        }
      },
      onStatusChange: status => {
        if (this.transport === transport) {
          this.handleStatusChange(transport, status);
        }
      },
    });
    this.transport = transport;
    this.setStatus({ state: 'connecting' });
    transport.setPairingOffer(this.pairingId);
  }

  private closeTransport(): void {
    const { transport } = this;
    if (transport === null) {
      return;
    }
    this.transport = null;
    const closing = transport.close();
    this.pendingCloses.add(closing);
    void closing.then(() => this.pendingCloses.delete(closing));
    this.setStatus({ state: 'idle' });
  }

  private handleStatusChange(transport: RelayTransport, status: RelayStatus) {
    this.setStatus(status);
    if (status.state === 'online') {
      this.listener.onOnline(transport);
      this.sendUnpairNotices(transport);
    }
  }

  private setStatus(status: RelayConnectionStatus): void {
    this.status = status;
    this.context.events.emit('connectionChange');
  }

  private sendUnpairNotices(transport: RelayTransport): void {
    for (const { envelope } of this.listPendingNotices()) {
      if (!this.noticeIdsInFlight.has(envelope.reqId)) {
        void this.sendUnpairNotice(transport, envelope);
      }
    }
  }

  private async sendUnpairNotice(
    transport: RelayTransport,
    envelope: Envelope,
  ) {
    this.noticeIdsInFlight.add(envelope.reqId);
    try {
      await transport.sendUnpair(envelope);
      if (!this.isStopped) {
        this.repository.markUnpairNoticeRelayed(envelope.reqId);
      }
    } catch (error) {
      this.context.logger.logEvent('unpairNoticeDelayed', {
        error: getErrorMessage(error),
      });
    } finally {
      this.noticeIdsInFlight.delete(envelope.reqId);
    }
  }
}
