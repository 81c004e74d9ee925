import {
  decodeBase64,
  encryptUnlockKey,
  type AckError,
  type MessageOf,
} from '@unlatch/protocol';
import type { UnlockKeysResult } from '../../services/keyVault';
import type { Device } from '../../types/device';
import type { UnlockRequest } from '../../types/unlockRequest';
import { selectDevice } from '../selectors/deviceSelectors';
import { selectQueueEntry, selectRequest } from '../selectors/requestSelectors';
import { deviceUpdated } from '../slices/devicesSlice';
import type { RequestEvent } from '../slices/requestStateMachine';
import { deadlineCorrected } from '../slices/sheetSlice';
import type { AppThunk, AsyncAppThunk } from '../thunkContext';
import { recordError } from './crashThunks';
import { sendDenial } from './denialThunks';
import { applyRequestEvent, scheduleExpiry } from './requestStatusThunks';

const KEY_LOST: RequestEvent = { type: 'failed', failure: 'keyLost' };
const UNCONFIRMED: RequestEvent = { type: 'failed', failure: 'unconfirmed' };

const EVENT_BY_KEYCHAIN_STATUS: Record<
  Exclude<UnlockKeysResult['status'], 'granted'>,
  RequestEvent
> = {
  dismissed: { type: 'approvalInterrupted' },
  lockedOut: { type: 'failed', failure: 'biometricsLockedOut' },
  unavailable: { type: 'failed', failure: 'biometricsUnavailable' },
  keyLost: KEY_LOST,
};

const EVENT_BY_ACK_ERROR: Record<
  Exclude<AckError, 'staleReply'>,
  RequestEvent
> = {
  cancelled: { type: 'cancelled' },
  expired: { type: 'expired' },
  // A restarted companion has lost its requests, which ended their prompts.
  unknownRequest: { type: 'cancelled' },
  notLocked: { type: 'cancelled' },
  invalidKey: KEY_LOST,
  noCredential: { type: 'failed', failure: 'noCredential' },
  sendFailed: UNCONFIRMED,
};

function endApproval(request: UnlockRequest, event: RequestEvent): AppThunk {
  return dispatch => {
    if (event.type === 'failed' && event.failure === 'keyLost') {
      dispatch(
        deviceUpdated({
          deviceId: request.deviceId,
          changes: { isUnlockKeyLost: true },
        }),
      );
    }
    dispatch(applyRequestEvent(request.id, event));
  };
}

/** Returns null if the request has ended, or if its deadline has passed before its timer fired. */
function getRemainingMs(requestId: string): AppThunk<number | null> {
  return (_dispatch, getState, { services }) => {
    const entry = selectQueueEntry(getState(), requestId);
    const remainingMs = entry
      ? entry.details.deadlineMs - services.clock.getMonotonicMs()
      : 0;
    // Rounded strictly upward: the companion's staleness check needs a countdown above its own.
    return remainingMs > 0 ? Math.floor(remainingMs) + 1 : null;
  };
}

function handleReplyAck(
  request: UnlockRequest,
  { error, remainingMs }: MessageOf<'ack'>,
): AppThunk {
  return (dispatch, _getState, { services }) => {
    if (error !== 'staleReply') {
      dispatch(
        endApproval(
          request,
          error ? EVENT_BY_ACK_ERROR[error] : { type: 'replyAcknowledged' },
        ),
      );
      return;
    }
    const ownRemainingMs = dispatch(getRemainingMs(request.id));
    if (
      remainingMs !== undefined &&
      ownRemainingMs !== null &&
      remainingMs < ownRemainingMs
    ) {
      dispatch(
        deadlineCorrected({
          requestId: request.id,
          deadlineMs: services.clock.getMonotonicMs() + remainingMs,
        }),
      );
      dispatch(scheduleExpiry(request.id, remainingMs));
    }
  };
}

function sendReply(
  request: UnlockRequest,
  encryptedUnlockKey: string,
): AsyncAppThunk {
  return async (dispatch, _getState, { linksByDeviceId }) => {
    const finalResponse = await linksByDeviceId
      .get(request.deviceId)
      ?.client.sendRequest({
        createMessage() {
          const remainingMs = dispatch(getRemainingMs(request.id));
          return remainingMs === null
            ? null
            : {
                type: 'unlockReply',
                reqId: request.id,
                nonce: request.nonce,
                unlockKey: encryptedUnlockKey,
                remainingMs,
              };
        },
        onResponse(response) {
          if (response.type === 'ack') {
            dispatch(handleReplyAck(request, response));
          }
        },
      });
    if (!finalResponse) {
      dispatch(endApproval(request, UNCONFIRMED));
    }
  };
}

function promptForUnlockKeys(device: Device): AsyncAppThunk<UnlockKeysResult> {
  return async (dispatch, _getState, { localizer, vault }) => {
    try {
      return await vault.readUnlockKeys(
        device,
        localizer.getBiometricPrompt('approve', device.name),
      );
    } catch (error) {
      void dispatch(recordError(error));
      return { status: 'unavailable' };
    }
  };
}

/** Shows the biometric prompt and, if it passes, sends the unlock key encrypted for this request. */
export function approveRequest(requestId: string): AsyncAppThunk {
  return async (dispatch, getState, { services }) => {
    const request = selectRequest(getState(), requestId);
    const entry = selectQueueEntry(getState(), requestId);
    const device = request && selectDevice(getState(), request.deviceId);
    const applyBeforeDeadline = (event: RequestEvent) =>
      dispatch(getRemainingMs(requestId)) !== null &&
      dispatch(applyRequestEvent(requestId, event));
    if (
      !request ||
      !entry ||
      !device ||
      !applyBeforeDeadline({ type: 'approvalStarted' })
    ) {
      return;
    }

    const keys = await dispatch(promptForUnlockKeys(device));
    if (keys.status !== 'granted') {
      dispatch(endApproval(request, EVENT_BY_KEYCHAIN_STATUS[keys.status]));
      if (keys.status !== 'dismissed') {
        await dispatch(sendDenial(request, 'biometricsFailed'));
      }
      return;
    }
    const binding = {
      pairingKey: keys.pairingKey,
      reqId: requestId,
      nonce: request.nonce,
    };
    const encryptedUnlockKey = encryptUnlockKey(
      services.crypto,
      decodeBase64(entry.details.publicKey),
      binding,
      keys.unlockKey,
    );
    keys.pairingKey.fill(0);
    keys.unlockKey.fill(0);

    // No API dismisses the prompt, so the request may have ended while it was open.
    if (applyBeforeDeadline({ type: 'biometricsPassed' })) {
      await dispatch(sendReply(request, encryptedUnlockKey));
    }
  };
}
