import type { PermissionResponse } from 'expo';

import type { PermissionState } from '../permission';

export function convertPermission({ status, canAskAgain }: PermissionResponse): PermissionState {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}
