import { onlineManager } from '@tanstack/react-query';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';

import { createApiClient } from '../services/api/client';
import { type Connectivity, ConnectivityMonitor } from '../services/ConnectivityMonitor';
import { useIsAppActive } from './appState';
import { useServices } from './services';
import { useRequiredContext } from './useRequiredContext';

export const HEALTH_CHECK_INTERVAL_MS = 5_000;

interface ConnectivityControl {
  monitor: ConnectivityMonitor;
  /** Sends a request whose only purpose is to update the connectivity status. */
  checkHealth: () => void;
}

const ConnectivityContext = createContext<ConnectivityControl | null>(null);

export function ConnectivityProvider({ children }: PropsWithChildren): ReactElement {
  const { network, settings } = useServices();
  const isAppActive = useIsAppActive();
  const [monitor] = useState(() => new ConnectivityMonitor());
  const { isOnline } = useSyncExternalStore(monitor.subscribe, monitor.getSnapshot);

  const checkHealth = useCallback(() => {
    createApiClient({ baseUrl: settings.apiUrl, connectivity: monitor })
      .GET('/health')
      .catch(() => undefined);
  }, [monitor, settings.apiUrl]);

  useEffect(() => {
    if (!isAppActive) return;
    network.checkConnection().then(monitor.recordNetworkState, console.warn);
    return network.watchConnection(monitor.recordNetworkState);
  }, [isAppActive, monitor, network]);

  useEffect(() => {
    if (isOnline || !isAppActive) return;
    const timer = setInterval(checkHealth, HEALTH_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [checkHealth, isAppActive, isOnline]);

  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);

  const control = useMemo(() => ({ monitor, checkHealth }), [monitor, checkHealth]);
  return <ConnectivityContext value={control}>{children}</ConnectivityContext>;
}

export function useConnectivityControl(): ConnectivityControl {
  return useRequiredContext(ConnectivityContext, 'ConnectivityProvider');
}

export function useConnectivity(): Connectivity {
  const { monitor } = useConnectivityControl();
  return useSyncExternalStore(monitor.subscribe, monitor.getSnapshot);
}
