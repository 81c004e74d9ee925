import type { CancelTimer } from '@unlatch/protocol';
import type { CredentialQuery } from '../credentials';
import type { CompanionContext } from '../dependencies';
import type { UnlockResult } from '../unlockOutcome';

export interface UnlockParameters extends CredentialQuery {
  user: string;
  command?: string;
  remoteHost?: string;
  /** True for a request that the owner started explicitly; the cooldown after Deny does not apply. */
  isCooldownExempt?: boolean;
}

interface PendingUnlockListener {
  onExpiry(): void;
  onResult(result: UnlockResult): void;
}

/** The deadline and the result of one unlock, which all of its phone requests share. */
export class PendingUnlock {
  /** Wall-clock time, for the wire only. The deadline itself is monotonic. */
  readonly expiresAt: number;
  private readonly startedAtMs: number;
  private readonly cancelExpiryTimer: CancelTimer;

  constructor(
    private readonly context: CompanionContext,
    readonly parameters: UnlockParameters,
    private readonly listener: PendingUnlockListener,
  ) {
    const { clock, timeouts } = context;
    this.expiresAt = clock.getEpochMs() + timeouts.requestLifetimeMs;
    this.startedAtMs = clock.getMonotonicMs();
    this.cancelExpiryTimer = clock.startTimer(
      timeouts.requestLifetimeMs,
      listener.onExpiry,
    );
  }

  getRemainingMs(): number {
    const { clock, timeouts } = this.context;
    const elapsedMs = Math.floor(clock.getMonotonicMs() - this.startedAtMs);
    return Math.max(0, timeouts.requestLifetimeMs - elapsedMs);
  }

  reportResult(result: UnlockResult): void {
    this.cancelExpiryTimer();
    this.listener.onResult(result);
  }
}
