import type { RequestOf, ResponseOf } from '@unlatch/relay/contract';
import { computeEndpointId, issueCustomToken, type Caller } from '../caller';
import { enforceRateLimit } from '../rateLimits';

/** Needs no account: the token reaches only phones that list the companion's id. */
export async function createCompanionToken(
  { relaySecret }: RequestOf<'createCompanionToken'>,
  caller: Caller,
): Promise<ResponseOf<'createCompanionToken'>> {
  const endpointId = computeEndpointId(relaySecret);
  await enforceRateLimit('tokensPerCompanion', endpointId);
  await enforceRateLimit('tokensPerNetwork', caller.network);
  return issueCustomToken('companion', {
    userId: `companion-${endpointId}`,
    endpointId,
  });
}
