import { combineSlices } from '@reduxjs/toolkit';
import { accountSlice } from './slices/accountSlice';
import { appSlice } from './slices/appSlice';
import { connectionsSlice } from './slices/connectionsSlice';
import { crashReportsSlice } from './slices/crashReportsSlice';
import { devicesSlice } from './slices/devicesSlice';
import { entitlementSlice } from './slices/entitlementSlice';
import { historySlice } from './slices/historySlice';
import { outboxSlice } from './slices/outboxSlice';
import { pairingSlice } from './slices/pairingSlice';
import { settingsSlice } from './slices/settingsSlice';
import { sheetSlice } from './slices/sheetSlice';
import { sshHostsSlice } from './slices/sshHostsSlice';

export const rootReducer = combineSlices(
  accountSlice,
  appSlice,
  connectionsSlice,
  crashReportsSlice,
  devicesSlice,
  entitlementSlice,
  historySlice,
  outboxSlice,
  pairingSlice,
  settingsSlice,
  sheetSlice,
  sshHostsSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
