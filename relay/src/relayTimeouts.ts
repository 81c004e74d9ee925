import { DEFAULT_TIMEOUTS, systemClock, type Clock } from '@unlatch/protocol';

export interface RelayTimeouts {
  /** Time for a callable to respond, including a cold start. */
  callTimeoutMs: number;
  /** Time for a Firestore read or write, including reconnects. */
  operationTimeoutMs: number;
  /** Time without a response after which an established connection is replaced. */
  stallTimeoutMs: number;
  /** Interval of the reachability probe while the relay is unreachable. */
  reconnectDelayMs: number;
  /** Time for one reachability probe to get a response. */
  probeTimeoutMs: number;
  /** Time for which a listener must be out of sync before it reports a lost connection. */
  offlineDelayMs: number;
  /** Delay before the next attempt after the relay refused one. */
  refusalRetryDelayMs: number;
  /** Interval of the read that detects a stalled connection under an idle listener. */
  keepAliveIntervalMs: number;
  /** Time after which a sender deletes its envelope. */
  envelopeLifetimeMs: number;
}

export interface RelayTiming {
  clock: Clock;
  timeouts: RelayTimeouts;
}

export const DEFAULT_RELAY_TIMING: RelayTiming = {
  clock: systemClock,
  timeouts: {
    callTimeoutMs: 20_000,
    operationTimeoutMs: 10_000,
    stallTimeoutMs: DEFAULT_TIMEOUTS.attemptTimeoutMs,
    reconnectDelayMs: 2_000,
    probeTimeoutMs: 10_000,
    offlineDelayMs: 5_000,
    refusalRetryDelayMs: 30_000,
    keepAliveIntervalMs: 60_000,
    envelopeLifetimeMs: DEFAULT_TIMEOUTS.requestLifetimeMs,
  },
};
