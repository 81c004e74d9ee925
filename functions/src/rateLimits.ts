import {
  GrpcStatus,
  Timestamp,
  type DocumentSnapshot,
} from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { getHashedReference } from './documents';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

/** The limits per network are high because a carrier or an office shares one address. */
const RATE_LIMITS = {
  codesPerEmailAndNetwork: { maxCount: 3, windowMs: 15 * MINUTE_MS },
  dailyCodesPerEmailAndNetwork: { maxCount: 7, windowMs: DAY_MS },
  codesPerEmail: { maxCount: 5, windowMs: 15 * MINUTE_MS },
  dailyCodesPerEmail: { maxCount: 15, windowMs: DAY_MS },
  codesPerNetwork: { maxCount: 60, windowMs: HOUR_MS },
  verificationsPerNetwork: { maxCount: 300, windowMs: HOUR_MS },
  tokensPerCompanion: { maxCount: 20, windowMs: 10 * MINUTE_MS },
  tokensPerNetwork: { maxCount: 600, windowMs: HOUR_MS },
  pushesPerCompanion: { maxCount: 30, windowMs: MINUTE_MS },
  receiptsPerUser: { maxCount: 30, windowMs: 10 * MINUTE_MS },
};

const CONFLICT_STATUSES = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
];

type RateLimitWindow = { callCount: number; expiresAt: Timestamp };

function getCurrentWindow(
  snapshot: DocumentSnapshot,
  windowMs: number,
): RateLimitWindow {
  const storedWindow = snapshot.data() as RateLimitWindow | undefined;
  const now = Date.now();
  return storedWindow && storedWindow.expiresAt.toMillis() > now
    ? storedWindow
    : { callCount: 0, expiresAt: Timestamp.fromMillis(now + windowMs) };
}

/** Resolves false if the document has changed since `snapshot`. */
async function writeIfUnchanged(
  { exists, ref, updateTime }: DocumentSnapshot,
  fields: RateLimitWindow,
): Promise<boolean> {
  try {
    await (exists
      ? ref.update(fields, { lastUpdateTime: updateTime })
      : ref.create(fields));
    return true;
  } catch (error) {
    if (CONFLICT_STATUSES.includes((error as { code: GrpcStatus }).code)) {
      return false;
    }
    throw error;
  }
}

/**
 * Counts one call of `subject` in a fixed window. A null `subject` is not counted.
 * It uses no transaction, because a burst of calls would time out on the counter's lock.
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
  let isCounted = false;
  while (!isCounted) {
    const snapshot = await reference.get();
    const { callCount, expiresAt } = getCurrentWindow(snapshot, windowMs);
    if (callCount >= maxCount) {
      throw new HttpsError(
        'resource-exhausted',
        `${name} allows ${maxCount} calls in ${windowMs} ms`,
      );
    }
    isCounted = await writeIfUnchanged(snapshot, {
      callCount: callCount + 1,
      expiresAt,
    });
  }
}
