import type { MessageOf } from '@unlatch/protocol';
import type { Pairing } from '../../state/companionState';
import { findUsableCredential } from '../credentials';
import type { CompanionContext } from '../dependencies';
import type { UnlockResult } from '../unlockOutcome';
import { ACK_ERROR_BY_OUTCOME, type OutcomeCache } from './outcomeCache';
import type { PhoneRequest } from './phoneRequest';
import type { UnlockCoordinator } from './unlockCoordinator';

type UnlockResponse = MessageOf<'unlockReply' | 'unlockDenial'>;
export type AckFields = Pick<MessageOf<'ack'>, 'error' | 'remainingMs'>;

function isResponseTo(
  request: { phoneId: string; nonce: string },
  sender: Pairing,
  response: UnlockResponse,
): boolean {
  const hasExpectedNonce =
    response.type === 'unlockDenial' || response.nonce === request.nonce;
  return request.phoneId === sender.phoneId && hasExpectedNonce;
}

/** Checks a phone's reply or denial in the protocol's order: identity, outcome, staleness, key. */
export class UnlockResponseHandler {
  constructor(
    private readonly context: CompanionContext,
    private readonly unlocks: UnlockCoordinator,
    private readonly outcomeCache: OutcomeCache,
  ) {}

  handleResponse(sender: Pairing, response: UnlockResponse): AckFields {
    const cached = this.outcomeCache.findOutcome(response.reqId);
    if (cached && isResponseTo(cached, sender, response)) {
      return { error: ACK_ERROR_BY_OUTCOME[cached.outcome] };
    }
    const request = this.unlocks.findRequest(response.reqId);
    if (!request || !isResponseTo(request, sender, response)) {
      return { error: 'unknownRequest' };
    }
    const remainingMs = request.unlock.getRemainingMs();
    // On a busy event loop, a response can be handled before an overdue expiry timer.
    if (remainingMs === 0) {
      this.unlocks.endUnlock(request.unlock, { outcome: 'expired' });
      return { error: 'expired' };
    }
    if (response.type === 'unlockDenial') {
      this.unlocks.endRequest(request, { outcome: response.reason });
      return {};
    }
    const transitDelayMs = response.remainingMs - remainingMs;
    if (transitDelayMs > this.context.timeouts.staleReplyToleranceMs) {
      return { error: 'staleReply', remainingMs };
    }
    const result = decryptReply(request, sender, response);
    this.unlocks.endRequest(request, result);
    return { error: ACK_ERROR_BY_OUTCOME[result.outcome] };
  }
}

/** Reads the credential from `sender`, because it may have changed since the request was raised. */
function decryptReply(
  request: PhoneRequest,
  sender: Pairing,
  reply: MessageOf<'unlockReply'>,
): UnlockResult {
  const credential = findUsableCredential(sender, request.unlock.parameters);
  if (credential === null) {
    return { outcome: 'noCredential' };
  }
  const password = request.decryptCredential(credential, reply.unlockKey);
  return password === null
    ? { outcome: 'invalidKey' }
    : { outcome: 'approved', password };
}
