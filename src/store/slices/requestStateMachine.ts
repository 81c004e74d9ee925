import type { RequestFailure, RequestStatus } from '../../types/unlockRequest';

export type RequestEvent =
  | { type: 'approvalStarted' }
  /** The prompt was dismissed, or the app restarted during the approval. */
  | { type: 'approvalInterrupted' }
  | { type: 'biometricsPassed' }
  | { type: 'replyAcknowledged' }
  | { type: 'denied' }
  | { type: 'cancelled' }
  /** The companion reports the expiry. */
  | { type: 'expired' }
  | { type: 'deadlinePassed' }
  | { type: 'failed'; failure: RequestFailure };

export const INITIAL_REQUEST_STATUS: RequestStatus = {
  state: 'pending',
  phase: 'waiting',
};

/** Returns the status after `event`, or null if the current status does not allow it. */
export function getNextStatus(
  { state, phase }: RequestStatus,
  event: RequestEvent,
): RequestStatus | null {
  // An `ack` proves that the computer unlocked, so a late one overrides any other result.
  if (event.type === 'replyAcknowledged') {
    return phase === 'sending' && state !== 'approved'
      ? { state: 'approved', phase }
      : null;
  }
  if (state !== 'pending') {
    return null;
  }
  switch (event.type) {
    case 'approvalStarted':
      return phase === 'waiting' ? { state, phase: 'authenticating' } : null;
    case 'approvalInterrupted':
      return { state, phase: 'waiting' };
    case 'biometricsPassed':
      return phase === 'authenticating' ? { state, phase: 'sending' } : null;
    case 'denied':
      return phase === 'sending' ? null : { state: 'denied', phase };
    case 'cancelled':
    case 'expired':
      return { state: event.type, phase };
    case 'deadlinePassed':
      // A reply without an `ack` may have unlocked the computer.
      return phase === 'sending'
        ? { state: 'failed', phase, failure: 'unconfirmed' }
        : { state: 'expired', phase };
    case 'failed':
      return { state: 'failed', phase, failure: event.failure };
  }
}
