import { DEFAULT_TIMEOUTS, type Timeouts } from '@unlatch/protocol';

export interface AppTimeouts extends Timeouts {
  /** Time for one address to accept a TCP connection and send `hello`. */
  connectTimeoutMs: number;
  /** Time for mDNS to report a computer. */
  discoveryTimeoutMs: number;
  /** Delay between connection attempts to a computer that is offline. */
  reconnectDelayMs: number;
  /** Time for a computer to come online after a magic packet. */
  wakeTimeoutMs: number;
  /** Time for the app store to report the entitlement. */
  entitlementTimeoutMs: number;
  /** Time for the relay listener to deliver its first snapshot. */
  relayConnectTimeoutMs: number;
  /** Time by which a push may precede its envelope on a connected listener. */
  pushLeadTimeMs: number;
  /** Time for `pairOffer` to answer `pairCommit`. */
  pairOfferTimeoutMs: number;
}

export const DEFAULT_APP_TIMEOUTS: AppTimeouts = {
  ...DEFAULT_TIMEOUTS,
  connectTimeoutMs: 2_000,
  discoveryTimeoutMs: 3_000,
  reconnectDelayMs: 2_000,
  wakeTimeoutMs: 90_000,
  entitlementTimeoutMs: 5_000,
  relayConnectTimeoutMs: 15_000,
  pushLeadTimeMs: 1_000,
  pairOfferTimeoutMs: 15_000,
};
