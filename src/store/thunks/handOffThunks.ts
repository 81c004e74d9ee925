import type { SurfaceAction } from '../../services/surfaceService';
import type { RootState } from '../rootReducer';
import {
  selectDefaultDeviceId,
  selectDevice,
} from '../selectors/deviceSelectors';
import {
  selectQueueEntry,
  selectRequest,
  selectShownRequest,
} from '../selectors/requestSelectors';
import { noticeShown } from '../slices/appSlice';
import { lookupFailed, lookupStarted } from '../slices/sheetSlice';
import type { AsyncAppThunk } from '../thunkContext';
import { waitForState } from './observerThunks';
import { openRequest } from './sheetThunks';
import { unlockNow } from './unlockNowThunks';
import { wakeDevice } from './wakeThunks';

/** Runs the action of a widget, control, tile, shortcut or link. */
export function handleSurfaceAction({
  action,
  deviceId,
  isTrusted,
}: SurfaceAction): AsyncAppThunk {
  return async (dispatch, getState, context) => {
    const { clock, timeouts } = context.services;
    const targetId = deviceId ?? selectDefaultDeviceId(getState());
    context.directUnlockScope = {
      deviceId: isTrusted && action === 'unlock' ? targetId : null,
      untilMs: clock.getMonotonicMs() + timeouts.requestLifetimeMs,
    };

    if (action === 'open') {
      return;
    }
    // On a warm start the action arrives before the foreground event.
    await dispatch(
      waitForState(state => state.app.isForeground, timeouts.attemptTimeoutMs),
    );

    if (targetId === null) {
      dispatch(noticeShown({ code: 'noDevice' }));
    } else if (!selectDevice(getState(), targetId)) {
      dispatch(noticeShown({ code: 'deviceRemoved' }));
    } else {
      await dispatch(
        action === 'unlock' ? unlockNow(targetId) : wakeDevice(targetId),
      );
    }
  };
}

/** A stored pending request is not available until its envelope arrives again. */
function selectIsRequestAvailable(
  state: RootState,
  requestId: string,
): boolean {
  const request = selectRequest(state, requestId);
  return (
    request !== undefined &&
    (request.state !== 'pending' ||
      selectQueueEntry(state, requestId) !== undefined)
  );
}

/** Resolves whether the request is available after the relay's first snapshot. */
function waitForRequest(requestId: string): AsyncAppThunk<boolean> {
  return async (dispatch, _getState, { services: { timeouts } }) => {
    const isAvailable = (state: RootState) =>
      selectIsRequestAvailable(state, requestId);
    const isSettled = (state: RootState) =>
      isAvailable(state) ||
      state.account === null ||
      state.connections.relayStatus === 'connected';
    await dispatch(waitForState(isSettled, timeouts.relayConnectTimeoutMs));
    return dispatch(waitForState(isAvailable, timeouts.pushLeadTimeMs));
  };
}

/** Opens the request of a tapped notification. Its sender deletes the envelope when it expires. */
export function openNotification(requestId: string): AsyncAppThunk {
  return async (dispatch, getState, context) => {
    context.directUnlockScope = null;
    if (
      !selectIsRequestAvailable(getState(), requestId) &&
      selectShownRequest(getState())?.state !== 'pending'
    ) {
      dispatch(lookupStarted(requestId));
    }
    if (await dispatch(waitForRequest(requestId))) {
      await dispatch(openRequest(requestId, 'owner'));
    }
    // Has no effect if the request has replaced the lookup.
    const { relayStatus } = getState().connections;
    const isRelayUnreachable =
      relayStatus === 'offline' || relayStatus === 'connecting';
    dispatch(
      lookupFailed({
        requestId,
        status: isRelayUnreachable ? 'unreachable' : 'expired',
      }),
    );
  };
}
