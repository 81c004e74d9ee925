import type { MessageOf } from '@unlatch/protocol';
import { shallowEqual } from 'react-redux';
import type { TcpEndpoint } from '../../services/tcpService';
import type { Device } from '../../types/device';
import { selectDevice, selectSshHosts } from '../selectors/deviceSelectors';
import { deviceUpdated } from '../slices/devicesSlice';
import type { AppThunk, AsyncAppThunk } from '../thunkContext';

/** Limits the storage writes that periodic status responses cause. */
const LAST_SEEN_RESOLUTION_MS = 60_000;

/** Sends the mode and SSH hosts if the companion lacks them. The next `status` repeats a failed send. */
export function syncConfiguration(deviceId: string): AsyncAppThunk {
  return async (dispatch, getState, { linksByDeviceId }) => {
    const device = selectDevice(getState(), deviceId);
    if (!device || device.synced.sequence >= device.sequences.configure) {
      return;
    }
    const synced = { sequence: device.sequences.configure, mode: device.mode };
    const sshHosts = selectSshHosts(getState(), deviceId).map(
      ({ id, hostname, user }) => ({ id, hostname, user }),
    );
    const response = await linksByDeviceId.get(deviceId)?.client.sendRequest({
      createMessage: () => ({ type: 'configure', ...synced, sshHosts }),
      retryCount: 0,
    });
    const currentDevice = selectDevice(getState(), deviceId);
    const isNewest =
      currentDevice !== undefined &&
      synced.sequence > currentDevice.synced.sequence;
    if (response?.type === 'ack' && response.error === undefined && isNewest) {
      dispatch(deviceUpdated({ deviceId, changes: { synced } }));
    }
  };
}

/** Keeps the reference of an unchanged array, so that the device is neither saved nor rendered again. */
function reuseIfEqual(previous: string[], next: string[]): string[] {
  return shallowEqual(previous, next) ? previous : next;
}

function getSequenceChanges(
  { sequences, synced, mode }: Device,
  reportedSequence: number,
): Partial<Device> {
  if (reportedSequence === synced.sequence) {
    return {};
  }
  if (reportedSequence === sequences.configure) {
    return { synced: { sequence: reportedSequence, mode } };
  }
  // A companion that is ahead holds a configuration that the phone failed to save.
  const configure = Math.max(sequences.configure, reportedSequence + 1);
  return {
    sequences: { ...sequences, configure },
    synced: { ...synced, sequence: reportedSequence },
  };
}

export function applyStatus(
  deviceId: string,
  status: MessageOf<'status'>,
  lanEndpoint?: TcpEndpoint,
): AppThunk {
  return (dispatch, getState, { services }) => {
    const device = selectDevice(getState(), deviceId);
    if (!device) {
      return;
    }
    const nowMs = services.clock.getEpochMs();
    const changes: Partial<Device> = {
      ...getSequenceChanges(device, status.configureSequence),
      addresses: reuseIfEqual(device.addresses, status.addresses),
      lanHost: lanEndpoint?.host ?? device.lanHost,
      lanPort: status.lanPort,
      isPasswordStale: status.isPasswordStale,
      sshHostIdsWithPassword: reuseIfEqual(
        device.sshHostIdsWithPassword,
        status.sshHostIdsWithPassword,
      ),
      lastSeenAt: nowMs - (nowMs % LAST_SEEN_RESOLUTION_MS),
    };
    if (!device.isWakeAddressCustom) {
      changes.macAddress =
        status.macAddress?.toUpperCase() ?? device.macAddress;
      changes.broadcastAddr = status.broadcastAddr ?? device.broadcastAddr;
    }
    dispatch(deviceUpdated({ deviceId, changes }));
    void dispatch(syncConfiguration(deviceId));
  };
}
