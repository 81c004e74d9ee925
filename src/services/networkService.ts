import type { Unsubscribe } from '../types/subscription';

/** The default route. `other` includes a VPN, behind which the local network may still be reachable. */
export type NetworkType = 'wifi' | 'cellular' | 'other' | 'none';

export interface NetworkState {
  type: NetworkType;
  ipAddress?: string;
}

export interface NetworkService {
  /** Reports the current state, then each change. */
  onChange(listener: (state: NetworkState) => void): Unsubscribe;
}
