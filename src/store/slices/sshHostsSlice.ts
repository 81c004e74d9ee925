import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SshHost } from '../../types/device';
import { allDataDeleted, devicePaired, deviceRemoved } from './sharedActions';

const initialState: SshHost[] = [];

export const sshHostsSlice = createSlice({
  name: 'sshHosts',
  initialState,
  reducers: {
    sshHostSaved(sshHosts, { payload: sshHost }: PayloadAction<SshHost>) {
      const index = sshHosts.findIndex(({ id }) => id === sshHost.id);
      if (index === -1) {
        sshHosts.push(sshHost);
      } else {
        sshHosts[index] = sshHost;
      }
    },
    sshHostDeleted: (sshHosts, { payload: sshHostId }: PayloadAction<string>) =>
      sshHosts.filter(({ id }) => id !== sshHostId),
  },
  extraReducers: builder =>
    builder
      .addCase(devicePaired, (sshHosts, { payload: device }) => {
        // A new pairing restarts the sequences.
        for (const sshHost of sshHosts.filter(
          ({ deviceId }) => deviceId === device.id,
        )) {
          sshHost.configureSequence = device.sequences.configure;
        }
      })
      .addCase(deviceRemoved, (sshHosts, { payload }) =>
        sshHosts.filter(({ deviceId }) => deviceId !== payload.deviceId),
      )
      .addCase(allDataDeleted, () => initialState),
});

export const { sshHostSaved, sshHostDeleted } = sshHostsSlice.actions;
