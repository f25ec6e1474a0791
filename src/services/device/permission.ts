/**
 * - `undetermined`: the system prompt has not been shown.
 * - `denied`: the user declined, and the system prompt can be shown again.
 * - `blocked`: only the system settings can grant the permission.
 */
export type PermissionState = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface PermissionGate {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
}
