import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { getHashedReference } from './documents';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

/** The limits per network are high because a carrier or an office shares one address. */
export const RATE_LIMITS = {
  codesPerEmail: { maxCount: 5, windowMs: 15 * MINUTE_MS },
  dailyCodesPerEmail: { maxCount: 15, windowMs: DAY_MS },
  codesPerNetwork: { maxCount: 60, windowMs: HOUR_MS },
  verificationsPerNetwork: { maxCount: 300, windowMs: HOUR_MS },
  tokensPerCompanion: { maxCount: 20, windowMs: 10 * MINUTE_MS },
  tokensPerNetwork: { maxCount: 600, windowMs: HOUR_MS },
  pushesPerCompanion: { maxCount: 30, windowMs: MINUTE_MS },
  receiptsPerUser: { maxCount: 30, windowMs: 10 * MINUTE_MS },
};

interface RateLimitWindow {
  callCount: number;
  expiresAt: Timestamp;
}

/**
 * Counts one call of `subject` in a fixed window. A null `subject` is not counted.
 * @throws HttpsError `resource-exhausted` once the window holds `maxCount` calls.
 */
export async function enforceRateLimit(
  name: keyof typeof RATE_LIMITS,
  subject: string | null,
): Promise<void> {
  if (subject === null) {
    return;
  }
  const { maxCount, windowMs } = RATE_LIMITS[name];
  const reference = getHashedReference('rateLimits', `${name}:${subject}`);
  await getFirestore().runTransaction(async transaction => {
    const snapshot = await transaction.get(reference);
    const current = snapshot.data() as RateLimitWindow | undefined;
    const now = Date.now();
    if (current === undefined || current.expiresAt.toMillis() <= now) {
      const expiresAt = Timestamp.fromMillis(now + windowMs);
      transaction.set(reference, { callCount: 1, expiresAt });
    } else if (current.callCount < maxCount) {
      transaction.update(reference, { callCount: current.callCount + 1 });
    } else {
      throw new HttpsError(
        'resource-exhausted',
        `${name} allows ${maxCount} calls in ${windowMs} ms`,
      );
    }
  });
}
