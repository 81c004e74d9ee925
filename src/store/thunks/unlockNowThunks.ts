import type { NoticeCode } from '../../types/notice';
import type { RootState } from '../rootReducer';
import { selectConnection, selectDevice } from '../selectors/deviceSelectors';
import { selectPendingRequestId } from '../selectors/requestSelectors';
import { connectionUpdated } from '../slices/connectionsSlice';
import type { AsyncAppThunk } from '../thunkContext';
import { sendCommand } from './commandThunks';
import { requireEntitlement } from './entitlementThunks';
import { showDeviceNotice } from './noticeThunks';
import { waitForState } from './observerThunks';
import { dismissOutdatedResult, openRequest } from './sheetThunks';

function selectLatestRequestId(
  state: RootState,
  deviceId: string,
): string | undefined {
  return state.history.find(request => request.deviceId === deviceId)?.id;
}

/** Sends `startUnlock`. Resolves null once a request has arrived, or the reason why none did. */
function requestUnlock(deviceId: string): AsyncAppThunk<NoticeCode | null> {
  return async (dispatch, getState, { services }) => {
    const previousRequestId = selectLatestRequestId(getState(), deviceId);
    const hasRequestArrived = (state: RootState) =>
      selectPendingRequestId(state, deviceId) !== undefined ||
      selectLatestRequestId(state, deviceId) !== previousRequestId;

    const ack = await dispatch(sendCommand(deviceId, { type: 'startUnlock' }));
    if (ack && ack.error === undefined) {
      await dispatch(
        waitForState(hasRequestArrived, services.timeouts.attemptTimeoutMs),
      );
    }
    if (hasRequestArrived(getState())) {
      return null;
    }
    if (ack?.error === 'sendFailed') {
      return 'promptRequired';
    }
    if (ack?.error === 'notLocked' || ack?.error === 'noCredential') {
      return ack.error;
    }
    return selectDevice(getState(), deviceId)?.mode === 'cloud'
      ? 'notReachable'
      : 'notReachableOnNetwork';
  };
}

/** Opens the device's pending request, or asks its companion to raise one. */
export function unlockNow(deviceId: string): AsyncAppThunk {
  return async (dispatch, getState) => {
    const pendingRequestId = selectPendingRequestId(getState(), deviceId);
    if (pendingRequestId !== undefined) {
      await dispatch(openRequest(pendingRequestId, 'owner'));
      return;
    }
    if (!(await dispatch(requireEntitlement()))) {
      return;
    }
    const { isChannelKeyLost, isStartingUnlock } = selectConnection(
      getState(),
      deviceId,
    );
    if (isStartingUnlock) {
      return;
    }
    dispatch(dismissOutdatedResult());
    dispatch(
      connectionUpdated({ deviceId, changes: { isStartingUnlock: true } }),
    );
    const noticeCode = isChannelKeyLost
      ? 'keyLost'
      : await dispatch(requestUnlock(deviceId));
    dispatch(
      connectionUpdated({ deviceId, changes: { isStartingUnlock: false } }),
    );
    if (noticeCode) {
      dispatch(showDeviceNotice(deviceId, noticeCode));
    }
  };
}
