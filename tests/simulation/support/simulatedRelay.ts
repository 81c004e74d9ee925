import type { Clock, Envelope } from '@unlatch/protocol';
import type { ConnectRelay } from '../../../companion/src/transport/transport';
import type { CloudService } from '../../../src/services/cloudService';
import {
  LATENCY_MS,
  type Direction,
  type SimulatedNetwork,
} from './simulatedNetwork';

/** An in-memory relay without rules or expiry. The real relay clients are tested on the emulators. */
export class SimulatedRelay {
  readonly envelopes = new Map<string, Envelope>();
  readonly registrationsByPhoneId = new Map();
  readonly pushedRequestIds: string[] = [];
  private readonly listenersByEndpointId = new Map();

  constructor(
    private readonly clock: Clock,
    private readonly network: SimulatedNetwork,
  ) {}

  connectCompanion: ConnectRelay = ({
    companionId,
    onEnvelope,
    onStatusChange,
  }) => {
    const unsubscribe = this.subscribe(companionId, onEnvelope, () =>
      onStatusChange({ state: 'online' }),
    );
    return {
      sendEnvelope: envelope => this.createEnvelope('toPhone', envelope),
      sendUnpair: async envelope => this.createEnvelope('toPhone', envelope),
      sendUnlockRequest: envelope => {
        this.createEnvelope('toPhone', envelope);
        this.pushedRequestIds.push(envelope.reqId);
      },
      cancelUnlockRequest: ({ reqId }) =>
        this.storeEnvelope('toPhone', {
          ...this.envelopes.get(reqId),
          state: 'cancelled',
        }),
      setPairingOffer: () => {},
      close: async () => unsubscribe(),
    };
  };

  createCloudService(): Partial<CloudService> {
    return {
      signIn: async email => email,
      signOut: async phoneId => {
        this.registrationsByPhoneId.delete(phoneId);
      },
      onUserChange: () => () => {},
      syncEntitlement: async () => ({
        isActive: true,
        serverTime: this.clock.getEpochMs(),
      }),
      registerPhone: async (phoneId, registration) => {
        this.registrationsByPhoneId.set(phoneId, registration);
      },
      sendEnvelope: async envelope =>
        this.createEnvelope('toComputer', envelope),
      subscribeToEnvelopes: (phoneId, listener) =>
        this.subscribe(phoneId, listener.onEnvelope, () =>
          listener.onConnectionChange(true),
        ),
      reconnect: async () => {},
    };
  }

  private subscribe(endpointId, onEnvelope, onConnect) {
    const cancelTimer = this.clock.startTimer(LATENCY_MS, () => {
      this.listenersByEndpointId.set(endpointId, onEnvelope);
      [...this.envelopes.values()]
        .filter(({ to }) => to === endpointId)
        .forEach(envelope => onEnvelope(envelope, true));
      onConnect();
    });
    return () => {
      cancelTimer();
      this.listenersByEndpointId.delete(endpointId);
    };
  }

  private createEnvelope(direction: Direction, envelope: Envelope): void {
    if (!this.envelopes.has(envelope.reqId)) {
      this.storeEnvelope(direction, {
        ...envelope,
        ts: this.clock.getEpochMs(),
      });
    }
  }

  private storeEnvelope(direction: Direction, envelope: Envelope): void {
    this.envelopes.set(envelope.reqId, envelope);
    this.network.transmitMessage(direction, 'cloud', () =>
      this.listenersByEndpointId.get(envelope.to)?.(envelope, false),
    );
  }
}
