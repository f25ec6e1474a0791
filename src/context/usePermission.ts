import { useCallback, useEffect, useState } from 'react';

import type { PermissionGate, PermissionState } from '../services/device/permission';
import { useIsAppActive } from './appState';
import { useServices } from './services';

interface PermissionControl {
  /** Undefined until the first check completes. */
  permission: PermissionState | undefined;
  /** Shows the system prompt, or opens the system settings if the prompt is blocked. */
  requestPermission: () => Promise<PermissionState>;
}

const promptListeners = new Set<() => void>();

/** Checks again after a prompt on any screen, and on each return to the foreground. */
export function usePermission(gate: PermissionGate): PermissionControl {
  const { urlOpener } = useServices();
  const isAppActive = useIsAppActive();
  const [permission, setPermission] = useState<PermissionState>();

  useEffect(() => {
    if (!isAppActive) return;
    const checkPermission = () => void gate.getPermission().then(setPermission, console.warn);
    checkPermission();
    promptListeners.add(checkPermission);
    return () => void promptListeners.delete(checkPermission);
  }, [gate, isAppActive]);

  const requestPermission = useCallback(async () => {
    if (permission === 'blocked') {
      await urlOpener.openSettings();
      return permission;
    }
    const response = await gate.requestPermission();
    setPermission(response);
    promptListeners.forEach((listener) => listener());
    return response;
  }, [gate, permission, urlOpener]);

  return { permission, requestPermission };
}
