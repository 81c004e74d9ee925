import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@unlatch/relay/contract';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { getHashedReference } from './documents';

const MAX_ATTEMPT_COUNT = 5;
const CODE_LIFETIME_MS = SIGN_IN_CODE_LIFETIME_MINUTES * 60_000;
const SALT_BYTES = 16;
const HASH_BYTES = 32;

interface StoredCode {
  salt: Buffer;
  codeHash: Buffer;
  attemptCount: number;
  expiresAt: Timestamp;
}

/** `expiredCode` also covers a code that was used, was never issued, or has no attempts left. */
export type RedemptionResult = 'redeemed' | 'wrongCode' | 'expiredCode';

// A fast hash of a 6-digit code could be reversed within the code's lifetime.
const computeScrypt = promisify<string, Buffer, number, Buffer>(scrypt);

export function generateSignInCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
}

/** Replaces any earlier code of `email`. */
export async function storeSignInCode(
  email: string,
  code: string,
): Promise<void> {
  const salt = randomBytes(SALT_BYTES);
  const storedCode: StoredCode = {
    salt,
    codeHash: await computeScrypt(code, salt, HASH_BYTES),
    attemptCount: 0,
    expiresAt: Timestamp.fromMillis(Date.now() + CODE_LIFETIME_MS),
  };
  await getHashedReference('signInCodes', email).set(storedCode);
}

/** The transaction enforces single use and the attempt limit under concurrent calls. */
export function redeemSignInCode(
  email: string,
  code: string,
): Promise<RedemptionResult> {
  const reference = getHashedReference('signInCodes', email);
  return getFirestore().runTransaction(async transaction => {
    const snapshot = await transaction.get(reference);
    const storedCode = snapshot.data() as StoredCode | undefined;
    if (
      storedCode === undefined ||
      storedCode.expiresAt.toMillis() <= Date.now() ||
      storedCode.attemptCount >= MAX_ATTEMPT_COUNT
    ) {
      return 'expiredCode';
    }
    const codeHash = await computeScrypt(code, storedCode.salt, HASH_BYTES);
    if (!timingSafeEqual(codeHash, storedCode.codeHash)) {
      const attemptCount = storedCode.attemptCount + 1;
      transaction.update(reference, { attemptCount });
      return 'wrongCode';
    }
    transaction.delete(reference);
    return 'redeemed';
  });
}
