import { decodeBase64, deriveEndpointId } from '@unlatch/protocol';
import { EventEmitter } from 'node:events';
import type { Pairing } from '../state/companionState';
import type { Transport } from '../transport/transport';
import type {
  CompanionContext,
  CompanionDependencies,
  CompanionEvents,
} from './dependencies';
import { LanConnectionPool } from './lanConnectionPool';
import { MessageRouter } from './messageRouter';
import { PairingService } from './pairing/pairingService';
import { PairingRepository } from './pairingRepository';
import { PasswordService } from './passwordService';
import { PhoneCommandHandler } from './phoneCommandHandler';
import { RelayConnection } from './relayConnection';
import { OutcomeCache } from './unlock/outcomeCache';
import { UnlockCoordinator } from './unlock/unlockCoordinator';
import { UnlockResponseHandler } from './unlock/unlockResponseHandler';

/** The computer's side of the protocol. It has no sockets, files or timers of its own. */
export class Companion {
  readonly companionId: string;
  readonly events: CompanionEvents = new EventEmitter();
  readonly repository: PairingRepository;
  readonly passwords: PasswordService;
  readonly unlocks: UnlockCoordinator;
  readonly pairing: PairingService;
  readonly lan: LanConnectionPool;
  readonly relay: RelayConnection;
  private readonly router: MessageRouter;

  constructor(readonly dependencies: CompanionDependencies) {
    const { crypto, store } = dependencies;
    const relaySecret = decodeBase64(store.getState().relaySecret);
    this.companionId = deriveEndpointId(crypto, relaySecret);
    const { companionId, events } = this;
    const context: CompanionContext = { ...dependencies, companionId, events };
    const outcomeCache = new OutcomeCache(context);

    this.repository = new PairingRepository(context);
    this.passwords = new PasswordService(context, this.repository);
    this.lan = new LanConnectionPool(context, (envelope, connection) =>
      this.router.routeLanEnvelope(envelope, connection),
    );
    this.relay = new RelayConnection(context, this.repository, {
      onEnvelope: (envelope, transport, isFromFirstSnapshot) =>
        this.router.routeRelayEnvelope(
          envelope,
          transport,
          isFromFirstSnapshot,
        ),
      onOnline: transport => this.resendCloudRequests(transport),
    });
    this.unlocks = new UnlockCoordinator(
      context,
      this.repository,
      outcomeCache,
      pairing => this.listTransports(pairing),
    );
    const { repository, passwords, unlocks, lan } = this;
    const services = { repository, passwords, unlocks, lan };
    this.pairing = new PairingService(context, services);
    this.router = new MessageRouter(context, {
      ...services,
      pairing: this.pairing,
      unlockResponses: new UnlockResponseHandler(
        context,
        unlocks,
        outcomeCache,
      ),
      commands: new PhoneCommandHandler(context, services),
    });
    this.connectRelayOnDemand();
  }

  /** Cancels everything that is pending, and tells the phones before it disconnects. */
  async stop(): Promise<void> {
    this.pairing.getSession()?.abortSession('rejectedOnComputer');
    this.unlocks.cancelAllUnlocks();
    this.lan.closeConnections();
    await this.relay.stop();
  }

  private connectRelayOnDemand(): void {
    // Deferred, so that the `ack` of a `configure` that leaves Cloud is sent before the disconnect.
    this.events.on('stateChange', () =>
      queueMicrotask(() => this.relay.updateConnection()),
    );
    this.events.on('pairingSessionChange', () => {
      const session = this.pairing.getSession();
      const isOffered = session !== null && !session.isLocalOnly;
      this.relay.setPairingOffer(isOffered ? session.pairingId : null);
    });
    this.relay.updateConnection();
  }

  private listTransports({ phoneId, mode }: Pairing): Transport[] {
    const connections = this.lan.listPhoneConnections(phoneId);
    const relay = mode === 'cloud' ? this.relay.getTransport() : null;
    return relay === null ? connections : [...connections, relay];
  }

  private resendCloudRequests(relay: Transport): void {
    for (const { phoneId, mode } of this.repository.listPairings()) {
      if (mode === 'cloud') {
        this.unlocks.resendRequests(phoneId, relay);
      }
    }
  }
}
