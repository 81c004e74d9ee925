import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '../../src/services/permissionService';

export class FakePermissions implements PermissionService {
  readonly statuses: Record<PermissionName, PermissionStatus> = {
    camera: 'undetermined',
    notifications: 'undetermined',
  };
  /** The status that the system dialog sets for an `undetermined` permission. */
  readonly dialogResults: Record<PermissionName, PermissionStatus> = {
    camera: 'granted',
    notifications: 'granted',
  };

  async checkPermission(name: PermissionName): Promise<PermissionStatus> {
    return this.statuses[name];
  }

  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    if (this.statuses[name] === 'undetermined') {
      this.statuses[name] = this.dialogResults[name];
    }
    return this.statuses[name];
  }
}
