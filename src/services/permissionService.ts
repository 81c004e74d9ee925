/** `blocked`: only the system settings can grant it. */
export type PermissionStatus = 'granted' | 'undetermined' | 'blocked';
export type PermissionName = 'camera' | 'notifications';

export interface PermissionService {
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
}
