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

/** Switches the Cloud devices to Wi-Fi, and waits one attempt for their companions to confirm it. */
function switchDevicesToWifi(): AsyncAppThunk {
  return async (dispatch, getState) => {
    const deviceIds = selectCloudDeviceIds(getState());
    for (const deviceId of deviceIds) {
      dispatch(deviceUpdated({ deviceId, changes: { mode: 'wifi' } }));
      dispatch(sequenceIncremented({ deviceId, messageType: 'configure' }));
    }
    await dispatch(saveState());
    await Promise.all(
      deviceIds.map(deviceId => dispatch(syncConfiguration(deviceId))),
    );
  };
}

export function removeAccount(): AsyncAppThunk {
  return async dispatch => {
    dispatch(signedOut());
    await dispatch(saveState());
  };
}

export function signOut(): AsyncAppThunk {
  return async (dispatch, getState) => {
    if (getState().account) {
      await dispatch(switchDevicesToWifi());
      await dispatch(removeAccount());
      await dispatch(endFirebaseSession()).catch(error =>
        dispatch(recordError(error)),
      );
    }
  };
}

export function deleteAccount(): AsyncAppThunk<'deleted' | CloudErrorCode> {
  return async (dispatch, _getState, context) => {
    try {
      // The devices must switch while the account can still send envelopes, and only a local
      // connection can switch them back. This call first proves that the server is reachable.
      const cloud = await context.relay.getCloud();
      await cloud.syncEntitlement(null);
      await dispatch(switchDevicesToWifi());
      context.isDeletingAccount = true;
      await cloud.deleteAccount();
      await dispatch(removeAccount());
      return 'deleted';
    } catch (error) {
      return dispatch(classifyError(error));
    } finally {
      context.isDeletingAccount = false;
    }
  };
}
