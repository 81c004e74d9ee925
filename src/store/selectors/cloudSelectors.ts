import type { Device } from '../../types/device';
import type { RootState } from '../rootReducer';
import { selectDevicesWithKeys } from './deviceSelectors';

/** A device that left Cloud keeps the relay until its companion has received that change. */
export function selectUsesRelay(state: RootState, device: Device): boolean {
  return (
    state.account !== null &&
    (device.mode === 'cloud' || device.synced.mode === 'cloud')
  );
}

/** The companions with which this phone exchanges relay envelopes. */
export function selectRelayCompanionIds(state: RootState): string[] {
  return [
    ...selectDevicesWithKeys(state)
      .filter(device => selectUsesRelay(state, device))
      .map(device => device.companionId),
    ...state.outbox.pendingUnpairs
      .filter(({ usesRelay }) => usesRelay)
      .map(({ envelope }) => envelope.to),
  ];
}

export function selectCloudDeviceIds(state: RootState): string[] {
  return state.devices
    .filter(({ mode }) => mode === 'cloud')
    .map(({ id }) => id);
}

function selectHasCloudDevice(state: RootState): boolean {
  return selectCloudDeviceIds(state).length > 0;
}

export function selectIsCloudOffline(state: RootState): boolean {
  const { network, relayStatus } = state.connections;
  return (
    selectHasCloudDevice(state) &&
    (network.type === 'none' || relayStatus === 'offline')
  );
}

export function selectNeedsNotificationPermission(state: RootState): boolean {
  return (
    selectHasCloudDevice(state) &&
    state.app.permissions.notifications !== 'granted'
  );
}

/** True after the server has ended the session of a phone that has Cloud devices. */
export function selectNeedsSignIn(state: RootState): boolean {
  return selectHasCloudDevice(state) && state.account === null;
}
