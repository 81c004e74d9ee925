import type { AckError } from '@unlatch/protocol';
import type { CompanionContext } from '../dependencies';
import type { UnlockOutcome } from '../unlockOutcome';

/** Bounds memory under a flood. A reply to an evicted request gets `unknownRequest`. */
export const MAX_CACHED_OUTCOME_COUNT = 256;

/** The `error` with which a phone's answer is acknowledged once its request has this outcome. */
export const ACK_ERROR_BY_OUTCOME: Record<UnlockOutcome, AckError | undefined> =
  {
    approved: undefined,
    denied: 'cancelled',
    biometricsFailed: 'cancelled',
    noEntitlement: 'cancelled',
    cancelled: 'cancelled',
    rateLimited: 'cancelled',
    expired: 'expired',
    invalidKey: 'invalidKey',
    noCredential: 'noCredential',
    stalePassword: 'noCredential',
  };

export interface CachedOutcome {
  phoneId: string;
  nonce: string;
  outcome: UnlockOutcome;
}

/** Remembers how requests ended, for answering duplicates. It needs no timer. */
export class OutcomeCache {
  private readonly entries = new Map<
    string,
    CachedOutcome & { expiresAtMs: number }
  >();

  constructor(private readonly context: CompanionContext) {}

  addOutcome(reqId: string, cachedOutcome: CachedOutcome): void {
    const { clock, timeouts } = this.context;
    const expiresAtMs = clock.getMonotonicMs() + timeouts.outcomeRetentionMs;
    this.entries.set(reqId, { ...cachedOutcome, expiresAtMs });
    const [oldestReqId] = this.entries.keys();
    if (oldestReqId && this.entries.size > MAX_CACHED_OUTCOME_COUNT) {
      this.entries.delete(oldestReqId);
    }
  }

  findOutcome(reqId: string): CachedOutcome | undefined {
    const entry = this.entries.get(reqId);
    const nowMs = this.context.clock.getMonotonicMs();
    return entry && nowMs <= entry.expiresAtMs ? entry : undefined;
  }
}
