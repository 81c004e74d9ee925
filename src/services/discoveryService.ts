import type { Unsubscribe } from '../types/subscription';

/** An mDNS record. It is unauthenticated and supplies candidate addresses only. */
export interface DiscoveredCompanion {
  companionId: string;
  pairingId?: string;
  addresses: string[];
  lanPort: number;
}

export type LocalNetworkAccess = 'granted' | 'denied' | 'unknown';

export interface DiscoveryService {
  /** Reports current and new records until unsubscribed. Browses may overlap. */
  browseCompanions(
    listener: (companion: DiscoveredCompanion) => void,
  ): Unsubscribe;
  checkLocalNetworkAccess(): Promise<LocalNetworkAccess>;
}
