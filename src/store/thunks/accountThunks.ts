import type { ConnectionMode } from '@unlatch/protocol';
import { CloudError, type CloudErrorCode } from '../../services/cloudService';
import { checkSuccess } from '../../utils/async';
import { selectCloudDeviceIds } from '../selectors/cloudSelectors';
import { signedIn, signedOut } from '../slices/accountSlice';
import { deviceUpdated, sequenceIncremented } from '../slices/devicesSlice';
import type { AppThunk, AsyncAppThunk } from '../thunkContext';
import { syncConfiguration } from './configurationThunks';
import { recordError } from './crashThunks';
import { requestPermission } from './phoneStatusThunks';
import { saveState } from './saveThunks';

/** Returns the code of a CloudError. Any other `error` is recorded and reported as `refused`. */
function classifyError(error: unknown): AppThunk<CloudErrorCode> {
  return dispatch => {
    if (error instanceof CloudError) {
      return error.code;
    }
    void dispatch(recordError(error));
    return 'refused';
  };
}

function endFirebaseSession(): AsyncAppThunk {
  return async (_dispatch, _getState, { relay, vault }) => {
    const [cloud, { phoneId }] = await Promise.all([
      relay.getCloud(),
      vault.getIdentity(),
    ]);
    await cloud.signOut(phoneId);
  };
}

export function requestSignInCode(
  email: string,
): AsyncAppThunk<'sent' | CloudErrorCode> {
  return async (dispatch, _getState, { localizer, relay }) => {
    try {
      const cloud = await relay.getCloud();
      await cloud.requestSignInCode(email, localizer.getLanguage());
      return 'sent';
    } catch (error) {
      return dispatch(classifyError(error));
    }
  };
}

/** A session that the server grants after `signal` was aborted is ended again. */
export function signIn(
  email: string,
  code: string,
  signal?: AbortSignal,
): AsyncAppThunk<'signedIn' | 'cancelled' | CloudErrorCode> {
  return async (dispatch, getState, { services, relay, vault }) => {
    let userId: string;
    try {
      const [cloud, { relaySecret }] = await Promise.all([
        relay.getCloud(),
        vault.getIdentity(),
      ]);
      userId = await cloud.signIn(email, code, relaySecret);
    } catch (error) {
      return signal?.aborted ? 'cancelled' : dispatch(classifyError(error));
    }
    if (signal?.aborted) {
      if (!getState().account) {
        await checkSuccess(dispatch(endFirebaseSession()));
      }
      return 'cancelled';
    }
    dispatch(
      signedIn({
        userId,
        email,
        serverTimeOffsetMs: 0,
        signedInAt: services.clock.getEpochMs(),
      }),
    );
    await dispatch(saveState());
    void checkSuccess(dispatch(requestPermission('notifications')));
    return 'signedIn';
  };
}

/** Changes the mode of the devices, and waits briefly until their companions have confirmed it. */
function switchDevices(
  deviceIds: string[],
  mode: ConnectionMode,
): AsyncAppThunk {
  return async dispatch => {
    for (const deviceId of deviceIds) {
      dispatch(deviceUpdated({ deviceId, changes: { mode } }));
      dispatch(sequenceIncremented({ deviceId, messageType: 'configure' }));
    }
    await dispatch(saveState());
    await Promise.all(
      deviceIds.map(deviceId => dispatch(syncConfiguration(deviceId))),
    );
  };
}

/** Switches every Cloud device to Wi-Fi, and removes the account from the phone. */
export function turnOffCloud(): AsyncAppThunk {
  return async (dispatch, getState) => {
    await dispatch(switchDevices(selectCloudDeviceIds(getState()), 'wifi'));
    dispatch(signedOut());
    await dispatch(saveState());
  };
}

export function signOut(): AsyncAppThunk {
  return async (dispatch, getState) => {
    if (getState().account) {
      await dispatch(turnOffCloud());
      await dispatch(endFirebaseSession()).catch(error =>
        dispatch(recordError(error)),
      );
    }
  };
}

export function deleteAccount(): AsyncAppThunk<'deleted' | CloudErrorCode> {
  return async (dispatch, getState, context) => {
    const cloudDeviceIds = selectCloudDeviceIds(getState());
    // The relay refuses the account's envelopes once it is deleted.
    await dispatch(switchDevices(cloudDeviceIds, 'wifi'));
    context.isDeletingAccount = true;
    try {
      const cloud = await context.relay.getCloud();
      await cloud.deleteAccount();
      await dispatch(turnOffCloud());
      return 'deleted';
    } catch (error) {
      void dispatch(switchDevices(cloudDeviceIds, 'cloud'));
      return dispatch(classifyError(error));
    } finally {
      context.isDeletingAccount = false;
    }
  };
}
