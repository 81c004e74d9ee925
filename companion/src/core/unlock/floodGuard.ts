import type { CompanionContext } from '../dependencies';
import type { PendingUnlock, UnlockParameters } from './pendingUnlock';

const REFUSAL_LOG_INTERVAL_MS = 10_000;

/** Limits how often local processes can make the phone show a request, or add a log line. */
export class FloodGuard {
  private readonly cooldownEndMsByUser = new Map<string, number>();
  private nextLogSlotMs = -Infinity;

  constructor(private readonly context: CompanionContext) {}

  startCooldown(user: string): void {
    const { clock, floodLimits, platform } = this.context;
    this.cooldownEndMsByUser.set(
      platform.normalizeUser(user),
      clock.getMonotonicMs() + floodLimits.denialCooldownMs,
    );
  }

  isRateLimited(
    parameters: UnlockParameters,
    pendingUnlocks: Iterable<PendingUnlock>,
  ): boolean {
    const { clock, floodLimits, platform } = this.context;
    const user = platform.normalizeUser(parameters.user);
    const pendingCount = [...pendingUnlocks].filter(
      unlock => platform.normalizeUser(unlock.parameters.user) === user,
    ).length;
    const cooldownEndMs = this.cooldownEndMsByUser.get(user) ?? -Infinity;
    const isInCooldown =
      !parameters.isCooldownExempt && clock.getMonotonicMs() < cooldownEndMs;
    return isInCooldown || pendingCount >= floodLimits.maxPendingUnlockCount;
  }

  /** Returns true at most once in each interval, so that refusals cannot displace the log's history. */
  acquireLogSlot(): boolean {
    const nowMs = this.context.clock.getMonotonicMs();
    if (nowMs < this.nextLogSlotMs) {
      return false;
    }
    this.nextLogSlotMs = nowMs + REFUSAL_LOG_INTERVAL_MS;
    return true;
  }
}
