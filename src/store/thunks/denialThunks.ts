import type { DenialReason } from '@unlatch/protocol';
import type { UnlockRequest } from '../../types/unlockRequest';
import { selectRequest } from '../selectors/requestSelectors';
import { sheetClosed } from '../slices/sheetSlice';
import type { AsyncAppThunk } from '../thunkContext';
import { applyRequestEvent } from './requestStatusThunks';

/** Lets the computer show its password prompt at once. Without delivery, the request expires there. */
export function sendDenial(
  request: UnlockRequest,
  reason: DenialReason,
): AsyncAppThunk {
  return async (_dispatch, _getState, { linksByDeviceId }) => {
    await linksByDeviceId.get(request.deviceId)?.client.sendRequest({
      createMessage: () => ({
        type: 'unlockDenial',
        reqId: request.id,
        reason,
      }),
    });
  };
}

export function denyRequest(requestId: string): AsyncAppThunk {
  return async (dispatch, getState) => {
    const request = selectRequest(getState(), requestId);
    if (request && dispatch(applyRequestEvent(requestId, { type: 'denied' }))) {
      await dispatch(sendDenial(request, 'denied'));
    }
  };
}

export function denyAllRequests(): AsyncAppThunk {
  return async (dispatch, getState) => {
    await Promise.all(
      getState().sheet.queue.map(({ requestId }) =>
        dispatch(denyRequest(requestId)),
      ),
    );
  };
}

/** Fails a request for lack of an entitlement, unless its reply has already left the phone. */
export function refuseUnentitledRequest(requestId: string): AsyncAppThunk {
  return async (dispatch, getState) => {
    const request = selectRequest(getState(), requestId);
    if (
      !request ||
      request.phase === 'sending' ||
      !dispatch(
        applyRequestEvent(requestId, {
          type: 'failed',
          failure: 'noEntitlement',
        }),
      )
    ) {
      return;
    }
    if (getState().sheet.content?.requestId === requestId) {
      dispatch(sheetClosed());
    }
    await dispatch(sendDenial(request, 'noEntitlement'));
  };
}
