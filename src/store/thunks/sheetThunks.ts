import type { RootState } from '../rootReducer';
import { selectDevice } from '../selectors/deviceSelectors';
import { selectIsEntitled } from '../selectors/entitlementSelectors';
import {
  selectRequest,
  selectShownRequest,
} from '../selectors/requestSelectors';
import {
  requestsDequeued,
  requestShown,
  sheetClosed,
} from '../slices/sheetSlice';
import type { AppThunk, AsyncAppThunk } from '../thunkContext';
import { approveRequest } from './approvalThunks';
import { refuseUnentitledRequest } from './denialThunks';
import { requireEntitlement } from './entitlementThunks';

/** `arrival`: the request is new. `resend`: the owner has seen it before. `owner`: the owner asked for it. */
type OpenTrigger = 'arrival' | 'resend' | 'owner';

/** Nothing replaces a pending request, and only the owner replaces a result or a lookup in progress. */
function canReplaceContent(state: RootState, trigger: OpenTrigger): boolean {
  const { content } = state.sheet;
  if (content?.type === 'lookup') {
    return trigger === 'owner' || content.status !== 'loading';
  }
  const shownRequest = selectShownRequest(state);
  return (
    !shownRequest || (trigger === 'owner' && shownRequest.state !== 'pending')
  );
}

function shouldPromptAtOnce(
  deviceId: string,
  trigger: OpenTrigger,
): AppThunk<boolean> {
  return (_dispatch, getState, { services, directUnlockScope }) => {
    if (
      !getState().app.isForeground ||
      !selectDevice(getState(), deviceId)?.directUnlock
    ) {
      return false;
    }
    if (
      directUnlockScope &&
      services.clock.getMonotonicMs() < directUnlockScope.untilMs
    ) {
      return directUnlockScope.deviceId === deviceId;
    }
    return trigger !== 'resend';
  };
}

/** The one entry to the sheet for the listener, notifications, system surfaces and Unlock now. */
export function openRequest(
  requestId: string,
  trigger: OpenTrigger,
): AsyncAppThunk {
  return async (dispatch, getState) => {
    const isEntitled = await dispatch(
      requireEntitlement(() => dispatch(refuseUnentitledRequest(requestId))),
    );
    const request = selectRequest(getState(), requestId);
    if (
      !isEntitled ||
      !request ||
      request.failure === 'noEntitlement' ||
      !canReplaceContent(getState(), trigger)
    ) {
      return;
    }
    dispatch(requestShown({ id: requestId, deviceId: request.deviceId }));
    if (dispatch(shouldPromptAtOnce(request.deviceId, trigger))) {
      await dispatch(approveRequest(requestId));
    }
  };
}

/** Moves from a result to the next pending request, which never prompts by itself, or closes the sheet. */
export function dismissSheet(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const nextEntry = state.sheet.queue[0];
    if (
      nextEntry &&
      selectIsEntitled(state) &&
      selectShownRequest(state)?.state !== 'pending'
    ) {
      dispatch(
        requestShown({ id: nextEntry.requestId, deviceId: nextEntry.deviceId }),
      );
    } else {
      dispatch(sheetClosed());
    }
  };
}

/** Removes the result on screen, behind which the next request would wait. */
export function dismissOutdatedResult(): AppThunk {
  return (dispatch, getState) => {
    const shownRequest = selectShownRequest(getState());
    if (shownRequest && shownRequest.state !== 'pending') {
      dispatch(dismissSheet());
    }
  };
}

/**
 * Empties the sheet when the connections close, because a cancellation would be missed. Both
 * transports deliver the requests that are still pending again in the foreground.
 */
export function suspendSheet(): AppThunk {
  return (dispatch, getState) => {
    const idleRequestIds = getState()
      .sheet.queue.map(entry => entry.requestId)
      .filter(
        requestId => selectRequest(getState(), requestId)?.phase === 'waiting',
      );
    dispatch(requestsDequeued(idleRequestIds));
    dispatch(dismissOutdatedResult());
  };
}
