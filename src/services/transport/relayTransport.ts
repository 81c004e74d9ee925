import type { Envelope } from '@unlatch/protocol';
import type { Unsubscribe } from '../../types/subscription';
import type { AppServices } from '../appServices';
import { CloudError, type CloudService } from '../cloudService';
import { Transport } from './transport';

export type RelayStatus = 'off' | 'connecting' | 'connected' | 'offline';

interface RelayTransportListener {
  onStatusChange(status: RelayStatus): void;
  /** The rules refused a write, so the server's entitlement or link may be outdated. */
  onWriteRefused(): void;
}

/** The one relay connection that all devices share. It loads Firebase on first use. */
export class RelayTransport extends Transport {
  private readonly services: Pick<AppServices, 'loadCloud'>;
  private readonly listener: RelayTransportListener;
  private cloud: Promise<CloudService> | null = null;
  private subscription: { unsubscribe?: Unsubscribe } | null = null;

  constructor(
    services: Pick<AppServices, 'loadCloud'>,
    listener: RelayTransportListener,
  ) {
    super('cloud');
    this.services = services;
    this.listener = listener;
  }

  getCloud(): Promise<CloudService> {
    this.cloud ??= this.services.loadCloud().catch(error => {
      this.cloud = null;
      throw error;
    });
    return this.cloud;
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
    const subscription: { unsubscribe?: Unsubscribe } = {};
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
    if (this.subscription) {
      const cloud = await this.getCloud();
      await cloud.reconnect();
    }
  }
}
