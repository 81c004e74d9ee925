import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Settings } from '../../types/settings';
import { allDataDeleted, deviceRemoved } from './sharedActions';

const initialState: Settings = {
  crashReports: false,
  defaultDeviceId: null,
  theme: 'system',
  language: 'system',
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (
      settings,
      { payload }: PayloadAction<Partial<Settings>>,
    ) => ({ ...settings, ...payload }),
  },
  extraReducers: builder =>
    builder
      .addCase(deviceRemoved, (settings, { payload }) => {
        if (settings.defaultDeviceId === payload.deviceId) {
          settings.defaultDeviceId = null;
        }
      })
      .addCase(allDataDeleted, () => initialState),
});

export const { settingsChanged } = settingsSlice.actions;
