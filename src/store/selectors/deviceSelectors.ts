import { createSelector } from '@reduxjs/toolkit';
import { MAX_DEVICE_COUNT, MAX_SSH_HOST_COUNT } from '@unlatch/protocol';
import type { Device, SshHost } from '../../types/device';
import type { RootState } from '../rootReducer';
import {
  INITIAL_DEVICE_CONNECTION,
  type DeviceConnection,
} from '../slices/connectionsSlice';

export type SshHostStatus = 'syncPending' | 'passwordMissing' | 'ready';

export function selectDevice(
  state: RootState,
  deviceId: string,
): Device | undefined {
  return state.devices.find(({ id }) => id === deviceId);
}

/** The paired devices and the one whose pairing is not confirmed yet. */
export function selectDevicesWithKeys({
  devices,
  outbox,
}: RootState): Device[] {
  return outbox.unconfirmedDevice
    ? [...devices, outbox.unconfirmedDevice]
    : devices;
}

/** Until the owner chooses one, the first paired device is the default. */
export function selectDefaultDeviceId(state: RootState): string | null {
  return state.settings.defaultDeviceId ?? state.devices[0]?.id ?? null;
}

export function selectConnection(
  state: RootState,
  deviceId: string,
): DeviceConnection {
  return state.connections.byDeviceId[deviceId] ?? INITIAL_DEVICE_CONNECTION;
}

export function selectIsOnline(state: RootState, deviceId: string): boolean {
  return selectConnection(state, deviceId).presence === 'online';
}

export function selectOnlineCount(state: RootState): number {
  return state.devices.filter(({ id }) => selectIsOnline(state, id)).length;
}

export function selectIsKeyLost(state: RootState, deviceId: string): boolean {
  return (
    selectConnection(state, deviceId).isChannelKeyLost ||
    selectDevice(state, deviceId)?.isUnlockKeyLost === true
  );
}

export function selectCanAddDevice(state: RootState): boolean {
  return state.devices.length < MAX_DEVICE_COUNT;
}

export const selectSshHosts = createSelector(
  [
    (state: RootState) => state.sshHosts,
    (_state: RootState, deviceId: string) => deviceId,
  ],
  (sshHosts, deviceId) =>
    sshHosts.filter(sshHost => sshHost.deviceId === deviceId),
);

export function selectCanAddSshHost(
  state: RootState,
  deviceId: string,
): boolean {
  return selectSshHosts(state, deviceId).length < MAX_SSH_HOST_COUNT;
}

export function getSshHostStatus(
  device: Device,
  sshHost: SshHost,
): SshHostStatus {
  if (sshHost.configureSequence > device.synced.sequence) {
    return 'syncPending';
  }
  return device.sshHostIdsWithPassword.includes(sshHost.id)
    ? 'ready'
    : 'passwordMissing';
}

/** A hint only: a VPN hides the type of the network below it. */
export function selectIsOnLocalNetwork({
  connections: { network },
}: RootState): boolean {
  return network.type === 'wifi' || network.type === 'other';
}

/** The addresses at which the device's companion may be listening. */
export function getLanTarget({
  companionId,
  lanHost,
  addresses,
  lanPort,
}: Device) {
  return {
    companionId,
    hosts: lanHost === undefined ? addresses : [lanHost, ...addresses],
    lanPort,
  };
}
