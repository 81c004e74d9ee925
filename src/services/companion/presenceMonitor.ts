import type { ConnectionMode } from '@unlatch/protocol';
import type { Presence } from '../../types/device';
import { Poller } from '../../utils/poller';
import type { AppServices } from '../appServices';
import type { CompanionClient } from './companionClient';

export interface PresenceConfig {
  /** Keeps the local connection open and probes it. */
  isActive: boolean;
  /** `idle`: the relay could answer, but is still connecting or no screen shows the result. */
  relay: 'unavailable' | 'idle' | 'polling';
}

/** Probes one companion periodically, which also keeps its local connection open. */
export class PresenceMonitor {
  private readonly services: Pick<AppServices, 'clock' | 'timeouts'>;
  private readonly client: CompanionClient;
  private readonly onChange: (presence: Presence) => void;
  private readonly lanPoller: Poller;
  private readonly relayPoller: Poller;
  private config: PresenceConfig = { isActive: false, relay: 'unavailable' };
  private presenceByChannel: Record<ConnectionMode, Presence> = {
    wifi: 'checking',
    cloud: 'checking',
  };
  private reportedPresence: Presence = 'checking';
  private nextRelayProbeMs = 0;
  private nextImmediateReconnectMs = 0;

  constructor(
    services: Pick<AppServices, 'clock' | 'timeouts'>,
    client: CompanionClient,
    onChange: (presence: Presence) => void,
  ) {
    this.services = services;
    this.client = client;
    this.onChange = onChange;
    this.lanPoller = new Poller(services.clock, isCurrent =>
      this.pollLan(isCurrent),
    );
    this.relayPoller = new Poller(services.clock, () => this.pollRelay());
  }

  applyConfig(config: PresenceConfig): void {
    const previousConfig = this.config;
    this.config = config;
    this.lanPoller.setEnabled(config.isActive);
    if (previousConfig.isActive && !config.isActive) {
      this.client.disconnectLan();
      this.presenceByChannel.wifi = 'checking';
    }
    // A result from before a relay outage or a period in the background is outdated.
    if (!config.isActive || config.relay === 'unavailable') {
      this.presenceByChannel.cloud = 'checking';
      this.nextRelayProbeMs = 0;
    }
    this.publishPresence();
  }

  recordProbe(channel: ConnectionMode, isReachable: boolean): void {
    if (this.config.isActive) {
      this.presenceByChannel[channel] = isReachable ? 'online' : 'offline';
      this.publishPresence();
    }
  }

  handleLanConnectionChange(isConnected: boolean): void {
    this.recordProbe('wifi', isConnected);
    const nowMs = this.services.clock.getMonotonicMs();
    if (!isConnected && nowMs >= this.nextImmediateReconnectMs) {
      this.nextImmediateReconnectMs =
        nowMs + this.services.timeouts.reconnectDelayMs;
      this.restartLanPoller();
    }
  }

  /** Discards the results and the local connection, which may be silently dead, and probes again. */
  restartProbes(): void {
    this.client.disconnectLan();
    this.presenceByChannel = { wifi: 'checking', cloud: 'checking' };
    this.nextRelayProbeMs = 0;
    this.relayPoller.setEnabled(false);
    this.publishPresence();
    this.restartLanPoller();
  }

  stop(): void {
    this.config = { isActive: false, relay: 'unavailable' };
    this.lanPoller.setEnabled(false);
    this.relayPoller.setEnabled(false);
  }

  private restartLanPoller(): void {
    if (this.config.isActive) {
      this.lanPoller.restart();
    }
  }

  private async pollLan(isCurrent: () => boolean): Promise<number> {
    const isReachable = (await this.client.probeLan()).status === 'reachable';
    if (isCurrent()) {
      this.recordProbe('wifi', isReachable);
    }
    const { lanStatusIntervalMs, reconnectDelayMs } = this.services.timeouts;
    return isReachable ? lanStatusIntervalMs : reconnectDelayMs;
  }

  private async pollRelay(): Promise<number> {
    const { clock, timeouts } = this.services;
    // The poller restarts whenever a screen appears; the interval applies across restarts.
    if (clock.getMonotonicMs() >= this.nextRelayProbeMs) {
      this.nextRelayProbeMs =
        clock.getMonotonicMs() + timeouts.relayStatusIntervalMs;
      this.recordProbe(
        'cloud',
        (await this.client.probeRelay()).status === 'reachable',
      );
    }
    return Math.max(
      0,
      Math.ceil(this.nextRelayProbeMs - clock.getMonotonicMs()),
    );
  }

  private computePresence(): Presence {
    const { wifi, cloud } = this.presenceByChannel;
    const presences =
      this.config.relay === 'unavailable' ? [wifi] : [wifi, cloud];
    if (presences.includes('online')) {
      return 'online';
    }
    return presences.includes('checking') ? 'checking' : 'offline';
  }

  private publishPresence(): void {
    const { isActive, relay } = this.config;
    // Each relay probe costs two Firestore writes, so a local answer replaces it.
    this.relayPoller.setEnabled(
      isActive &&
        relay === 'polling' &&
        this.presenceByChannel.wifi !== 'online',
    );
    const presence = this.computePresence();
    if (presence !== this.reportedPresence) {
      this.reportedPresence = presence;
      this.onChange(presence);
    }
  }
}
