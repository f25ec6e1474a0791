import { useCallback, useEffect, useState } from 'react';

import type { PermissionGate, PermissionState } from '../services/device/permission';
import { useIsAppActive } from './appState';

interface PermissionControl {
  /** Undefined until the first check completes. */
  permission: PermissionState | undefined;
  requestPermission: () => Promise<PermissionState>;
}

/** Checks again on each return to the foreground, since the user may have been in Settings. */
export function usePermission(gate: PermissionGate): PermissionControl {
  const isAppActive = useIsAppActive();
  const [permission, setPermission] = useState<PermissionState>();

  useEffect(() => {
    if (isAppActive) gate.getPermission().then(setPermission, console.warn);
  }, [gate, isAppActive]);

  const requestPermission = useCallback(async () => {
    const response = await gate.requestPermission();
    setPermission(response);
    return response;
  }, [gate]);

  return { permission, requestPermission };
}
