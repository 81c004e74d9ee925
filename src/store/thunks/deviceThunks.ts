import type { Device } from '../../types/device';
import type { DeviceFormValues } from '../../validation/deviceForm';
import type { SshHostFormValues } from '../../validation/sshHostForm';
import {
  selectCanAddSshHost,
  selectDefaultDeviceId,
  selectDevice,
} from '../selectors/deviceSelectors';
import { deviceUpdated, sequenceIncremented } from '../slices/devicesSlice';
import { settingsChanged } from '../slices/settingsSlice';
import { sshHostDeleted, sshHostSaved } from '../slices/sshHostsSlice';
import type { AppThunk, AsyncAppThunk } from '../thunkContext';
import { syncConfiguration } from './configurationThunks';
import { saveState } from './saveThunks';

/** Resolves whether the edit is stored on the phone. The companion receives it in the background. */
function commitEdit(deviceId: string): AsyncAppThunk<boolean> {
  return async dispatch => {
    const isSaved = await dispatch(saveState());
    void dispatch(syncConfiguration(deviceId));
    return isSaved;
  };
}

/** Turning the default off passes it to the first other device. */
function setDefaultDevice(deviceId: string, isDefault: boolean): AppThunk {
  return (dispatch, getState) => {
    if (isDefault) {
      dispatch(settingsChanged({ defaultDeviceId: deviceId }));
    } else if (selectDefaultDeviceId(getState()) === deviceId) {
      dispatch(
        settingsChanged({
          defaultDeviceId:
            getState().devices.find(({ id }) => id !== deviceId)?.id ?? null,
        }),
      );
    }
  };
}

/** Clearing both fields returns them to the values that the companion reports. */
function isWakeAddressCustom(device: Device, editedDevice: Device): boolean {
  const { macAddress, broadcastAddr } = editedDevice;
  if (macAddress === undefined && broadcastAddr === undefined) {
    return false;
  }
  return (
    device.isWakeAddressCustom ||
    macAddress !== device.macAddress ||
    broadcastAddr !== device.broadcastAddr
  );
}

export function saveDevice(
  deviceId: string,
  { isDefault, ...values }: Partial<DeviceFormValues>,
): AsyncAppThunk<boolean> {
  return async (dispatch, getState) => {
    const device = selectDevice(getState(), deviceId);
    const isSwitchToCloud = device?.mode === 'wifi' && values.mode === 'cloud';
    if (!device || (isSwitchToCloud && !getState().account)) {
      return false;
    }
    const editedDevice = { ...device, ...values };
    dispatch(
      deviceUpdated({
        deviceId,
        changes: {
          ...values,
          isWakeAddressCustom: isWakeAddressCustom(device, editedDevice),
        },
      }),
    );
    if (editedDevice.mode !== device.mode) {
      dispatch(sequenceIncremented({ deviceId, messageType: 'configure' }));
    }
    if (isDefault !== undefined) {
      dispatch(setDefaultDevice(deviceId, isDefault));
    }
    return dispatch(commitEdit(deviceId));
  };
}

/** Adds an SSH host, or edits the one with `sshHostId`. */
export function saveSshHost(
  deviceId: string,
  values: SshHostFormValues,
  sshHostId?: string,
): AsyncAppThunk<boolean> {
  return async (dispatch, getState, { services }) => {
    const device = selectDevice(getState(), deviceId);
    const existingHost = getState().sshHosts.find(({ id }) => id === sshHostId);
    if (
      !device ||
      (!existingHost && !selectCanAddSshHost(getState(), deviceId))
    ) {
      return false;
    }
    if (
      existingHost?.hostname === values.hostname &&
      existingHost.user === values.user
    ) {
      // The label exists only on the phone.
      dispatch(sshHostSaved({ ...existingHost, label: values.label }));
      return dispatch(saveState());
    }
    const id = existingHost?.id ?? services.crypto.generateUuid();
    const createdAt = existingHost?.createdAt ?? services.clock.getEpochMs();
    dispatch(
      sshHostSaved({
        ...values,
        id,
        deviceId,
        createdAt,
        configureSequence: device.sequences.configure + 1,
      }),
    );
    dispatch(sequenceIncremented({ deviceId, messageType: 'configure' }));
    // The stored password belongs to the previous user and hostname.
    dispatch(
      deviceUpdated({
        deviceId,
        changes: {
          sshHostIdsWithPassword: device.sshHostIdsWithPassword.filter(
            otherId => otherId !== id,
          ),
        },
      }),
    );
    return dispatch(commitEdit(deviceId));
  };
}

export function deleteSshHost(sshHostId: string): AsyncAppThunk<boolean> {
  return async (dispatch, getState) => {
    const deviceId = getState().sshHosts.find(
      ({ id }) => id === sshHostId,
    )?.deviceId;
    if (deviceId === undefined) {
      return dispatch(saveState());
    }
    dispatch(sshHostDeleted(sshHostId));
    dispatch(sequenceIncremented({ deviceId, messageType: 'configure' }));
    return dispatch(commitEdit(deviceId));
  };
}
