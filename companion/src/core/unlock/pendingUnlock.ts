import type { CancelTimer } from '@unlatch/protocol';
import type { CredentialQuery } from '../credentials';
import type { CompanionContext } from '../dependencies';
import type { UnlockResult } from '../unlockOutcome';

export interface UnlockParameters extends CredentialQuery {
  user: string;
  command?: string;
  remoteHost?: string;
  /** The ssh process that shows the prompt. It raises one unlock for each host. */
  sshProcessId?: number;
  /** True for a request that the owner started explicitly; the cooldown after Deny does not apply. */
  isCooldownExempt?: boolean;
}

/** The deadline and the result of one unlock, which all of its phone requests share. */
export class PendingUnlock {
  /** Wall-clock time, for the wire only. The deadline itself is monotonic. */
  readonly expiresAt: number;
  private readonly startedAtMs: number;
  private cancelExpiryTimer: CancelTimer | null = null;

  constructor(
    private readonly context: CompanionContext,
    readonly parameters: UnlockParameters,
    private readonly onResult: (result: UnlockResult) => void,
  ) {
    const { clock, timeouts } = context;
    this.expiresAt = clock.getEpochMs() + timeouts.requestLifetimeMs;
    this.startedAtMs = clock.getMonotonicMs();
  }

  startExpiryTimer(onExpiry: () => void): void {
    const { clock } = this.context;
    this.cancelExpiryTimer = clock.startTimer(this.getRemainingMs(), onExpiry);
  }

  getRemainingMs(): number {
    const { clock, timeouts } = this.context;
    const elapsedMs = Math.floor(clock.getMonotonicMs() - this.startedAtMs);
    return Math.max(0, timeouts.requestLifetimeMs - elapsedMs);
  }

  reportResult(result: UnlockResult): void {
    this.onResult(result);
    this.cancelExpiryTimer?.();
  }
}
