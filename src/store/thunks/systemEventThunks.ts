import { createSelector } from '@reduxjs/toolkit';
import type { NetworkState } from '../../services/networkService';
import type { SurfaceSnapshot } from '../../services/surfaceService';
import { checkSuccess } from '../../utils/async';
import type { RootState } from '../rootReducer';
import { selectDefaultDeviceId } from '../selectors/deviceSelectors';
import { selectNeedsConnections } from '../selectors/presenceSelectors';
import { foregroundChanged } from '../slices/appSlice';
import { networkChanged } from '../slices/connectionsSlice';
import type { AppThunk } from '../thunkContext';
import { recordError } from './crashThunks';
import {
  checkCachedEntitlement,
  refreshEntitlement,
} from './entitlementThunks';
import { handleSurfaceAction, openNotification } from './handOffThunks';
import { observeState } from './observerThunks';
import { refreshPhoneStatus } from './phoneStatusThunks';
import { rescheduleExpiries } from './requestStatusThunks';
import { saveState } from './saveThunks';
import { suspendSheet } from './sheetThunks';

const selectSurfaceSnapshot = createSelector(
  [(state: RootState) => state.devices, selectDefaultDeviceId],
  (devices, defaultDeviceId): SurfaceSnapshot => ({
    devices: devices.map(({ id, name, os }) => ({ id, name, os })),
    defaultDeviceId,
  }),
);

/** Compares snapshots by value: the OS limits how often widgets reload. */
const selectSerializedSnapshot = createSelector(
  [selectSurfaceSnapshot],
  snapshot => JSON.stringify(snapshot),
);

function handleForegroundChange(isForeground: boolean): AppThunk {
  return dispatch => {
    if (isForeground) {
      dispatch(rescheduleExpiries());
      dispatch(foregroundChanged(true));
      void dispatch(refreshPhoneStatus());
      void dispatch(refreshEntitlement());
    } else {
      dispatch(foregroundChanged(false));

      dispatch(checkCachedEntitlement());
      void dispatch(saveState());
    }
  };
}

function handleNetworkChange(
  network: NetworkState,
  isInitialState: boolean,
): AppThunk {
  return (dispatch, getState, { linksByDeviceId, relay }) => {
    const previousNetwork = getState().connections.network;
    dispatch(networkChanged(network));
    if (
      !isInitialState &&
      (network.type !== previousNetwork.type ||
        network.ipAddress !== previousNetwork.ipAddress)
    ) {
      linksByDeviceId.forEach(({ monitor }) => monitor.restartProbes());
      void checkSuccess(relay.reconnect());
    }
  };
}

/** Follows the phone's lifecycle, network and uncaught errors. */
export function subscribeToSystemEvents(): AppThunk {
  return (dispatch, _getState, { services, subscriptions }) => {
    let isInitialNetworkState = true;
    dispatch(foregroundChanged(services.phone.isForeground()));
    dispatch(
      observeState(selectNeedsConnections, needsConnections => {
        if (!needsConnections) {
          dispatch(suspendSheet());
        }
      }),
    );
    subscriptions.add(
      services.phone.onForegroundChange(isForeground =>
        dispatch(handleForegroundChange(isForeground)),
      ),
    );
    subscriptions.add(
      services.onUncaughtError(error => dispatch(recordError(error))),
    );
    subscriptions.add(
      services.network.onChange(network => {
        dispatch(handleNetworkChange(network, isInitialNetworkState));
        isInitialNetworkState = false;
      }),
    );
  };
}

/** Receives notification taps and surface actions, and keeps the surfaces' device list current. */
export function connectSurfaces(): AppThunk {
  return (
    dispatch,
    getState,
    { services: { push, surfaces }, subscriptions },
  ) => {
    subscriptions.add(
      push.onOpen(requestId => dispatch(openNotification(requestId))),
    );
    subscriptions.add(
      surfaces.onAction(action => dispatch(handleSurfaceAction(action))),
    );
    dispatch(
      observeState(selectSerializedSnapshot, () =>
        surfaces
          .publishSnapshot(selectSurfaceSnapshot(getState()))
          .catch(error => dispatch(recordError(error))),
      ),
    );
  };
}
