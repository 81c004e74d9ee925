import type {
  PermissionName,
  PermissionStatus,
} from '../../services/permissionService';
import { biometricsChecked, permissionChecked } from '../slices/appSlice';
import type { AsyncAppThunk } from '../thunkContext';

export function refreshBiometricStatus(): AsyncAppThunk {
  return async (dispatch, _getState, { services }) => {
    dispatch(biometricsChecked(await services.keychain.getBiometricStatus()));
  };
}

function refreshPermission(name: PermissionName): AsyncAppThunk {
  return async (dispatch, _getState, { services }) => {
    dispatch(
      permissionChecked({
        name,
        status: await services.permissions.checkPermission(name),
      }),
    );
  };
}

/** Reads what the owner can change in the system settings. A failed check keeps the previous value. */
export function refreshPhoneStatus(): AsyncAppThunk {
  return async dispatch => {
    await Promise.allSettled([
      dispatch(refreshBiometricStatus()),
      dispatch(refreshPermission('camera')),
      dispatch(refreshPermission('notifications')),
    ]);
  };
}

export function requestPermission(
  name: PermissionName,
): AsyncAppThunk<PermissionStatus> {
  return async (dispatch, _getState, { services }) => {
    const status = await services.permissions.requestPermission(name);
    dispatch(permissionChecked({ name, status }));
    return status;
  };
}
