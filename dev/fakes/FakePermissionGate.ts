import type { PermissionGate, PermissionState } from '../../src/services/device/permission';

export class FakePermissionGate implements PermissionGate {
  permission: PermissionState = 'granted';
  /** The state that `requestPermission` sets. */
  permissionResponse: PermissionState = 'granted';

  async getPermission(): Promise<PermissionState> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionState> {
    this.permission = this.permissionResponse;
    return this.permission;
  }
}
