import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NetworkState } from '../../services/networkService';
import type { RelayStatus } from '../../services/transport/relayTransport';
import type { Presence } from '../../types/device';
import { allDataDeleted, devicePaired, deviceRemoved } from './sharedActions';

export interface DeviceConnection {
  presence: Presence;
  isChannelKeyLost: boolean;
  isStartingUnlock: boolean;
  isWaking: boolean;
}

interface ConnectionsState {
  network: NetworkState;
  relayStatus: RelayStatus;
  /** The number of visible screens that show presence. */
  presenceViewerCount: number;
  byDeviceId: Record<string, DeviceConnection>;
}

export const INITIAL_DEVICE_CONNECTION: DeviceConnection = {
  presence: 'checking',
  isChannelKeyLost: false,
  isStartingUnlock: false,
  isWaking: false,
};

const initialState: ConnectionsState = {
  network: { type: 'other' },
  relayStatus: 'off',
  presenceViewerCount: 0,
  byDeviceId: {},
};

export const connectionsSlice = createSlice({
  name: 'connections',
  initialState,
  reducers: {
    networkChanged(connections, { payload }: PayloadAction<NetworkState>) {
      connections.network = payload;
    },
    relayStatusChanged(connections, { payload }: PayloadAction<RelayStatus>) {
      connections.relayStatus = payload;
    },
    presenceViewerAdded(connections) {
      connections.presenceViewerCount += 1;
    },
    presenceViewerRemoved(connections) {
      connections.presenceViewerCount -= 1;
    },
    connectionUpdated(
      { byDeviceId },
      {
        payload,
      }: PayloadAction<{
        deviceId: string;
        changes: Partial<DeviceConnection>;
      }>,
    ) {
      byDeviceId[payload.deviceId] = {
        ...INITIAL_DEVICE_CONNECTION,
        ...byDeviceId[payload.deviceId],
        ...payload.changes,
      };
    },
  },
  extraReducers: builder =>
    builder
      .addCase(devicePaired, ({ byDeviceId }, { payload: device }) => {
        delete byDeviceId[device.id];
      })
      .addCase(deviceRemoved, ({ byDeviceId }, { payload }) => {
        delete byDeviceId[payload.deviceId];
      })
      .addCase(allDataDeleted, connections => {
        connections.byDeviceId = {};
      }),
});

export const {
  networkChanged,
  relayStatusChanged,
  presenceViewerAdded,
  presenceViewerRemoved,
  connectionUpdated,
} = connectionsSlice.actions;
