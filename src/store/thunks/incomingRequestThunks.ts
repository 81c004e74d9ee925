import { formatSshTarget, type MessageOf } from '@unlatch/protocol';
import type { IncomingMessage } from '../../services/companion/secureChannel';
import type { RootState } from '../rootReducer';
import { selectSshHosts } from '../selectors/deviceSelectors';
import { selectQueueEntry, selectRequest } from '../selectors/requestSelectors';
import { INITIAL_REQUEST_STATUS } from '../slices/requestStateMachine';
import { requestReceived } from '../slices/sharedActions';
import type { AppThunk } from '../thunkContext';
import { applyRequestEvent, scheduleExpiry } from './requestStatusThunks';
import { openRequest } from './sheetThunks';

type IncomingRequest = IncomingMessage<MessageOf<'unlockRequest'>>;

/** False for a duplicate id and for a reused nonce. A request that was pending at the last exit is accepted again. */
function shouldEnqueueRequest(
  state: RootState,
  deviceId: string,
  { envelope, message }: IncomingRequest,
): boolean {
  const knownRequest = state.history.find(
    ({ id, nonce }) => id === envelope.reqId || nonce === message.nonce,
  );
  if (!knownRequest) {
    return true;
  }
  const isSameRequest =
    knownRequest.id === envelope.reqId && knownRequest.deviceId === deviceId;
  return (
    isSameRequest &&
    knownRequest.state === 'pending' &&
    !selectQueueEntry(state, knownRequest.id)
  );
}

function findSshHostId(
  state: RootState,
  deviceId: string,
  host: string | undefined,
): string | undefined {
  return host === undefined
    ? undefined
    : selectSshHosts(state, deviceId).find(
        sshHost => formatSshTarget(sshHost) === host,
      )?.id;
}

function enqueueRequest(
  deviceId: string,
  { envelope, message, channel }: IncomingRequest,
): AppThunk {
  return (dispatch, getState, { services: { clock, timeouts } }) => {
    const nowMs = clock.getEpochMs();
    const serverNowMs = nowMs + (getState().account?.serverTimeOffsetMs ?? 0);
    const ageMs =
      channel === 'cloud' ? Math.max(0, serverNowMs - envelope.ts) : 0;
    // Only the difference of the two timestamps is used, because the computer's clock may be wrong.
    const remainingMs =
      Math.min(message.expiresAt - message.sentAt, timeouts.requestLifetimeMs) -
      ageMs;
    const expiresAt = nowMs + remainingMs;
    const { kind, nonce, user, host, command, remoteHost, publicKey } = message;
    dispatch(
      requestReceived({
        request: {
          ...INITIAL_REQUEST_STATUS,
          id: envelope.reqId,
          deviceId,
          kind,
          sshHostId: findSshHostId(getState(), deviceId, host),
          nonce,
          channel,
          createdAt: expiresAt - timeouts.requestLifetimeMs,
          expiresAt,
        },
        details: {
          user,
          host,
          command,
          remoteHost,
          publicKey,
          deadlineMs: clock.getMonotonicMs() + remainingMs,
        },
      }),
    );
    if (envelope.state !== 'cancelled') {
      dispatch(scheduleExpiry(envelope.reqId, remainingMs));
    }
  };
}

/** Handles an `unlockRequest` from either transport: a new one, a resend, or its cancellation. */
export function receiveUnlockRequest(
  deviceId: string,
  incoming: IncomingRequest,
): AppThunk {
  return (dispatch, getState) => {
    const requestId = incoming.envelope.reqId;
    const trigger = selectRequest(getState(), requestId) ? 'resend' : 'arrival';
    const shouldEnqueue = shouldEnqueueRequest(getState(), deviceId, incoming);
    if (shouldEnqueue) {
      dispatch(enqueueRequest(deviceId, incoming));
    }
    if (
      incoming.envelope.state === 'cancelled' &&
      selectRequest(getState(), requestId)?.deviceId === deviceId
    ) {
      dispatch(applyRequestEvent(requestId, { type: 'cancelled' }));
    }
    if (shouldEnqueue && selectQueueEntry(getState(), requestId)) {
      void dispatch(openRequest(requestId, trigger));
    }
  };
}
