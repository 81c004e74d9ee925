import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  PERMISSIONS,
  request,
  requestNotifications,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';
import type { PermissionService, PermissionStatus } from '../permissionService';

const CAMERA_PERMISSION =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

/** The library's `denied` means requestable. Android reports `blocked` only from a request. */
const STATUS_BY_LIBRARY_STATUS: Record<LibraryStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'undetermined',
  blocked: 'blocked',
  unavailable: 'blocked',
};

export const nativePermissionService: PermissionService = {
  async checkPermission(name) {
    const status =
      name === 'camera'
        ? await check(CAMERA_PERMISSION)
        : (await checkNotifications()).status;
    return STATUS_BY_LIBRARY_STATUS[status];
  },

  async requestPermission(name) {
    const status =
      name === 'camera'
        ? await request(CAMERA_PERMISSION)
        : (await requestNotifications(['alert', 'sound'])).status;
    return STATUS_BY_LIBRARY_STATUS[status];
  },
};
