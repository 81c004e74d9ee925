import type { RequestOf, ResponseOf } from '@unlatch/relay/contract';
import { getAuth } from 'firebase-admin/auth';
import { computeEndpointId, issueCustomToken, type Caller } from '../caller';
import { createInputError } from '../defineCallable';
import { enforceRateLimit } from '../rateLimits';
import { redeemSignInCode } from '../signInCodes';

/**
 * A client can claim any address through the Auth API, so only a verified user is the account of
 * `email`. An unverified user is deleted, because Auth allows one user per address.
 */
async function findOrCreateUserId(email: string): Promise<string> {
  const auth = getAuth();
  const { users } = await auth.getUsers([{ email }]);
  const [existingUser] = users;
  if (existingUser?.emailVerified) {
    return existingUser.uid;
  }
  if (existingUser !== undefined) {
    await auth.deleteUser(existingUser.uid);
  }
  const newUser = await auth.createUser({ email, emailVerified: true });
  return newUser.uid;
}

export async function verifySignInCode(
  { email, code, relaySecret }: RequestOf<'verifySignInCode'>,
  caller: Caller,
): Promise<ResponseOf<'verifySignInCode'>> {
  await enforceRateLimit('verificationsPerNetwork', caller.network);
  const result = await redeemSignInCode(email, code);
  if (result !== 'redeemed') {
    throw createInputError(`code was rejected: ${result}`, { reason: result });
  }
  return issueCustomToken('phone', {
    userId: await findOrCreateUserId(email),
    endpointId: computeEndpointId(relaySecret),
  });
}
