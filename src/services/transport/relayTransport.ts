import type { Envelope } from '@unlatch/protocol';
import type { Unsubscribe } from '../../types/subscription';
import { memoizeSuccess } from '../../utils/async';
import type { AppServices } from '../appServices';
import { CloudError, type CloudService } from '../cloudService';
import { Transport } from './transport';

export type RelayStatus = 'off' | 'connecting' | 'connected' | 'offline';

interface RelayTransportListener {
  onStatusChange(status: RelayStatus): void;
  /** The rules refused a write, so the server's entitlement or link may be outdated. */
  onWriteRefused(): void;
}

interface Subscription {
  phoneId: string;
  /** Absent while Firebase is loading, and if it failed to load. */
  unsubscribe?: Unsubscribe;
}

/** The one relay connection that all devices share. It loads Firebase on first use. */
export class RelayTransport extends Transport {
  readonly getCloud: () => Promise<CloudService>;
  private readonly listener: RelayTransportListener;
  private subscription: Subscription | null = null;

  constructor(
    services: Pick<AppServices, 'loadCloud'>,
    listener: RelayTransportListener,
  ) {
    super('cloud');
    this.getCloud = memoizeSuccess(() => services.loadCloud());
    this.listener = listener;
  }

  async sendEnvelope(envelope: Envelope): Promise<void> {
    const cloud = await this.getCloud();
    try {
      await cloud.sendEnvelope(envelope);
    } catch (error) {
      if (error instanceof CloudError && error.code === 'refused') {
        this.listener.onWriteRefused();
      }
      throw error;
    }
  }

  /** Does nothing while a subscription exists. */
  async startListening(phoneId: string): Promise<void> {
    if (this.subscription) {
      return;
    }
    const subscription: Subscription = { phoneId };
    this.subscription = subscription;
    this.listener.onStatusChange('connecting');
    const cloud = await this.getCloud().catch(() => null);
    if (this.subscription !== subscription) {
      return;
    }
    if (!cloud) {
      this.listener.onStatusChange('offline');
      return;
    }
    subscription.unsubscribe = cloud.subscribeToEnvelopes(phoneId, {
      onEnvelope: envelope => this.emitEnvelope(envelope),
      onConnectionChange: isConnected =>
        this.listener.onStatusChange(isConnected ? 'connected' : 'offline'),
    });
  }

  stopListening(): void {
    const { subscription } = this;
    if (subscription) {
      this.subscription = null;
      subscription.unsubscribe?.();
      this.listener.onStatusChange('off');
    }
  }

  async reconnect(): Promise<void> {
    const { subscription } = this;
    if (subscription?.unsubscribe) {
      const cloud = await this.getCloud();
      await cloud.reconnect();
    } else if (subscription) {
      this.stopListening();
      await this.startListening(subscription.phoneId);
    }
  }
}
