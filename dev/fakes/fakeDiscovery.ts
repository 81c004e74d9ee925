import type {
  DiscoveredCompanion,
  DiscoveryService,
  LocalNetworkAccess,
} from '../../src/services/discoveryService';
import type { Unsubscribe } from '../../src/types/subscription';
import { Emitter } from './emitter';
import type { FakeNetwork } from './fakeNetwork';

/** In-memory mDNS. It reports nothing without a local network or while access is denied. */
export class FakeDiscovery implements DiscoveryService {
  localNetworkAccess: LocalNetworkAccess = 'granted';
  private readonly records = new Map<string, DiscoveredCompanion>();
  private readonly announcements = new Emitter<DiscoveredCompanion>();
  private readonly network: FakeNetwork;

  constructor(network: FakeNetwork) {
    this.network = network;
  }

  /** Adds or replaces the record of `companion.companionId`. */
  publishRecord(companion: DiscoveredCompanion): void {
    this.records.set(companion.companionId, companion);
    this.announcements.emit(companion);
  }

  removeRecord(companionId: string): void {
    this.records.delete(companionId);
  }

  browseCompanions(
    listener: (companion: DiscoveredCompanion) => void,
  ): Unsubscribe {
    let isBrowsing = true;
    const reportRecord = (companion: DiscoveredCompanion) => {
      if (isBrowsing && this.canReceiveRecords()) {
        listener(companion);
      }
    };
    const unsubscribe = this.announcements.subscribe(reportRecord);
    queueMicrotask(() => this.records.forEach(reportRecord));
    return () => {
      isBrowsing = false;
      unsubscribe();
    };
  }

  async checkLocalNetworkAccess(): Promise<LocalNetworkAccess> {
    return this.localNetworkAccess;
  }

  private canReceiveRecords(): boolean {
    return this.network.hasLocalNetwork && this.localNetworkAccess !== 'denied';
  }
}
