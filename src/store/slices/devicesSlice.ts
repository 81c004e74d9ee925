import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Device, SequencedMessageType } from '../../types/device';
import {
  allDataDeleted,
  devicePaired,
  deviceRemoved,
  requestStatusChanged,
} from './sharedActions';

/** In order of first pairing. */
const initialState: Device[] = [];

export const devicesSlice = createSlice({
  name: 'devices',
  initialState,
  reducers: {
    deviceUpdated(
      devices,
      {
        payload,
      }: PayloadAction<{ deviceId: string; changes: Partial<Device> }>,
    ) {
      const device = devices.find(({ id }) => id === payload.deviceId);
      if (device) {
        Object.assign(device, payload.changes);
      }
    },
    sequenceIncremented(
      devices,
      {
        payload,
      }: PayloadAction<{ deviceId: string; messageType: SequencedMessageType }>,
    ) {
      const device = devices.find(({ id }) => id === payload.deviceId);
      if (device) {
        device.sequences[payload.messageType] += 1;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(devicePaired, (devices, { payload: device }) => {
        const index = devices.findIndex(({ id }) => id === device.id);
        if (index === -1) {
          devices.push(device);
        } else {
          devices[index] = device;
        }
      })
      .addCase(requestStatusChanged, (devices, { payload }) => {
        if (payload.status.state !== 'approved') {
          return;
        }
        const device = devices.find(({ id }) => id === payload.deviceId);
        if (device) {
          device.lastUnlockAt = payload.changedAt;
          device.isUnlockKeyLost = false;
        }
      })
      .addCase(deviceRemoved, (devices, { payload }) =>
        devices.filter(({ id }) => id !== payload.deviceId),
      )
      .addCase(allDataDeleted, () => initialState),
});

export const { deviceUpdated, sequenceIncremented } = devicesSlice.actions;
