import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';

import { syncServerClock } from '../lib/serverClock';
import { type ServerMessage, SocketClient } from '../services/socket/SocketClient';
import { useIsAppActive } from './appState';
import { useAuthentication } from './authentication';
import { useConnectivity, useConnectivityControl } from './connectivity';
import { useServices } from './services';
import { useRequiredContext } from './useRequiredContext';

type MessageType = ServerMessage['type'];
export type MessageOfType<Type extends MessageType> = Extract<ServerMessage, { type: Type }>;
type MessageListener = (message: ServerMessage) => void;

const ListenersContext = createContext<Set<MessageListener> | null>(null);
const IsConnectedContext = createContext(false);

/** Keeps the socket open while a user is signed in, online and has the app in the foreground. */
export function SocketProvider({ children }: PropsWithChildren): ReactElement {
  const { settings } = useServices();
  const { token, handleRejectedToken } = useAuthentication();
  const { isOnline } = useConnectivity();
  const { monitor, checkHealth } = useConnectivityControl();
  const isAppActive = useIsAppActive();
  const [listeners] = useState(() => new Set<MessageListener>());
  const [isConnected, setIsConnected] = useState(false);

  useEffect(() => {
    if (!token || !isOnline || !isAppActive) return;
    const client = new SocketClient({
      apiUrl: settings.apiUrl,
      token,
      onMessage(message) {
        monitor.recordResponse();
        if (message.type === 'ready') setIsConnected(true);
        if ('serverTime' in message) syncServerClock(message.serverTime);
        listeners.forEach((listener) => listener(message));
      },
      onConnectionLost() {
        setIsConnected(false);
        // Some networks block only WebSockets, so a request decides whether the server is down.
        checkHealth();
      },
      onTokenRejected: handleRejectedToken,
    });
    client.connect();
    return () => {
      client.disconnect();
      setIsConnected(false);
    };
  }, [
    checkHealth,
    handleRejectedToken,
    isAppActive,
    isOnline,
    listeners,
    monitor,
    settings.apiUrl,
    token,
  ]);

  return (
    <ListenersContext value={listeners}>
      <IsConnectedContext value={isConnected}>{children}</IsConnectedContext>
    </ListenersContext>
  );
}

export function useIsSocketConnected(): boolean {
  return useContext(IsConnectedContext);
}

/** Calls `handler` for each socket message of `type`. `handler` need not be memoised. */
export function useServerMessage<Type extends MessageType>(
  type: Type,
  handler: (message: MessageOfType<Type>) => void,
): void {
  const listeners = useRequiredContext(ListenersContext, 'SocketProvider');
  const handleMessage = useEffectEvent(handler);

  useEffect(() => {
    const listener: MessageListener = (message) => {
      if (message.type === type) handleMessage(message as MessageOfType<Type>);
    };
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  }, [listeners, type]);
}
