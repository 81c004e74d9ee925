/** Every duration that the protocol defines. Both peers receive it by injection. */
export interface Timeouts {
  /** Lifetime of an unlock request. */
  requestLifetimeMs: number;
  /** Time for one attempt to receive its response. */
  attemptTimeoutMs: number;
  /** Delay before each retry; the length is the retry count. */
  retryDelaysMs: readonly number[];
  /** Transit delay above which the companion answers `staleReply`. */
  staleReplyToleranceMs: number;
  /** Time for which the companion answers duplicate replies with the final outcome. */
  outcomeRetentionMs: number;
  /** Validity of a pairing code that no phone has used. */
  pairingCodeLifetimeMs: number;
  /** Time from `pairCommit` to the final `ack`. */
  pairingTimeoutMs: number;
  /** Time for a new TCP connection to send its first valid message. */
  handshakeTimeoutMs: number;
  lanStatusIntervalMs: number;
  relayStatusIntervalMs: number;
}

export const DEFAULT_TIMEOUTS: Timeouts = {
  requestLifetimeMs: 60_000,
  attemptTimeoutMs: 3_000,
  retryDelaysMs: [1_000, 2_000, 4_000],
  staleReplyToleranceMs: 3_000,
  outcomeRetentionMs: 120_000,
  pairingCodeLifetimeMs: 300_000,
  pairingTimeoutMs: 60_000,
  handshakeTimeoutMs: 5_000,
  lanStatusIntervalMs: 10_000,
  relayStatusIntervalMs: 30_000,
};
