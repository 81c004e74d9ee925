import { checkSuccess } from '../../utils/async';
import { selectDevicesWithKeys } from '../selectors/deviceSelectors';
import { launchStatusChanged } from '../slices/appSlice';
import type { AsyncAppThunk } from '../thunkContext';
import { startCloudSession } from './cloudSessionThunks';
import { startCompanionLinks } from './connectionThunks';
import { requireEntitlement } from './entitlementThunks';
import { startPairingRecovery } from './pairingCompletionThunks';
import { cancelPairing } from './pairingThunks';
import { refreshPhoneStatus } from './phoneStatusThunks';
import { resumeStoredRequests } from './requestStatusThunks';
import { saveState } from './saveThunks';
import { connectSurfaces, subscribeToSystemEvents } from './systemEventThunks';
import { closeCompanionLink, startUnpairDelivery } from './unpairThunks';

/** Closes every connection, timer and subscription, and saves the state. */
export function stopApp(): AsyncAppThunk {
  return async (
    dispatch,
    _getState,
    { subscriptions, linksByDeviceId, expiryTimersByRequestId },
  ) => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    subscriptions.clear();
    expiryTimersByRequestId.forEach(cancelTimer => cancelTimer());
    expiryTimersByRequestId.clear();
    [...linksByDeviceId.keys()].forEach(deviceId =>
      dispatch(closeCompanionLink(deviceId)),
    );
    dispatch(cancelPairing());
    await dispatch(saveState());
  };
}

/** Loads the stored state and connects. After a failure in `app.launchStatus`, it can be dispatched again. */
export function startApp(): AsyncAppThunk {
  return async (
    dispatch,
    getState,
    { persistence, vault, subscriptions, getStore },
  ) => {
    let isStopped = false;
    subscriptions.add(() => {
      isStopped = true;
    });
    dispatch(launchStatusChanged('loading'));
    const storedStateStatus = await persistence.loadState(getStore());
    if (isStopped) {
      return;
    }
    if (storedStateStatus !== 'ready') {
      dispatch(launchStatusChanged(storedStateStatus));
      return;
    }

    dispatch(subscribeToSystemEvents());
    dispatch(resumeStoredRequests());
    const [isKeychainReadable] = await Promise.all([
      checkSuccess(dispatch(startCompanionLinks())),
      dispatch(refreshPhoneStatus()),
      dispatch(requireEntitlement()),
    ]);
    if (isStopped) {
      return;
    }
    if (!isKeychainReadable) {
      await dispatch(stopApp());
      dispatch(launchStatusChanged('unreadableData'));
      return;
    }

    // An untrusted link must block direct unlock before the first request can arrive.
    dispatch(connectSurfaces());
    dispatch(launchStatusChanged('ready'));
    dispatch(startCloudSession());
    dispatch(startUnpairDelivery());
    void checkSuccess(
      vault.deleteKeysExcept(selectDevicesWithKeys(getState())),
    );
    dispatch(startPairingRecovery());
  };
}
