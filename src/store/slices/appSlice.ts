import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { BiometricStatus } from '../../services/keychainService';
import type {
  PermissionName,
  PermissionStatus,
} from '../../services/permissionService';
import type { Notice } from '../../types/notice';
import { signedIn } from './accountSlice';
import { allDataDeleted, devicePaired } from './sharedActions';
import { requestShown } from './sheetSlice';

/** With `unreadableData` and `newerData` the stored state is neither loaded nor overwritten. */
export type LaunchStatus = 'loading' | 'ready' | 'unreadableData' | 'newerData';

interface AppState {
  launchStatus: LaunchStatus;
  isForeground: boolean;
  /** True from a failed storage write until the next successful one. */
  hasUnsavedState: boolean;
  isPaywallOpen: boolean;
  biometrics: BiometricStatus;
  permissions: Record<PermissionName, PermissionStatus>;
  notice: Notice | null;
}

const initialState: AppState = {
  launchStatus: 'loading',
  isForeground: true,
  hasUnsavedState: false,
  isPaywallOpen: false,
  biometrics: { sensor: 'generic', availability: 'available' },
  permissions: { camera: 'undetermined', notifications: 'undetermined' },
  notice: null,
};

export const appSlice = createSlice({
  name: 'app',
  initialState,
  reducers: {
    launchStatusChanged(app, { payload }: PayloadAction<LaunchStatus>) {
      app.launchStatus = payload;
    },
    foregroundChanged(app, { payload }: PayloadAction<boolean>) {
      app.isForeground = payload;
    },
    unsavedStateChanged(app, { payload }: PayloadAction<boolean>) {
      app.hasUnsavedState = payload;
    },
    paywallOpened(app) {
      app.isPaywallOpen = true;
    },
    paywallClosed(app) {
      app.isPaywallOpen = false;
    },
    biometricsChecked(app, { payload }: PayloadAction<BiometricStatus>) {
      app.biometrics = payload;
    },
    permissionChecked(
      app,
      {
        payload,
      }: PayloadAction<{ name: PermissionName; status: PermissionStatus }>,
    ) {
      app.permissions[payload.name] = payload.status;
    },
    noticeShown(app, { payload }: PayloadAction<Notice>) {
      app.notice = payload;
    },
    noticeDismissed(app) {
      app.notice = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(requestShown, (app, { payload: request }) => {
        if (app.notice?.deviceId === request.deviceId) {
          app.notice = null;
        }
      })
      .addMatcher(isAnyOf(devicePaired, signedIn, allDataDeleted), app => {
        app.notice = null;
      }),
});

export const {
  launchStatusChanged,
  foregroundChanged,
  unsavedStateChanged,
  paywallOpened,
  paywallClosed,
  biometricsChecked,
  permissionChecked,
  noticeShown,
  noticeDismissed,
} = appSlice.actions;
