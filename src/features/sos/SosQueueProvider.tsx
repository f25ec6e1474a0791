import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useMemo,
  useSyncExternalStore,
} from 'react';

import { useIsAppActive } from '../../context/appState';
import { useCurrentUser } from '../../context/authentication';
import { useConnectivity } from '../../context/connectivity';
import { useServices } from '../../context/services';
import { useLatestCall, useSendRequest } from './queries';
import { RefusalSheet } from './RefusalSheet';
import { SosQueue } from './SosQueue';
import { SosQueueContext } from './SosQueueContext';

/** Runs the signed-in user's SOS queue, whichever screen is open. */
export function SosQueueProvider({ children }: PropsWithChildren): ReactNode {
  const { id: userId } = useCurrentUser();
  const { keepAwake, location } = useServices();
  const { isOnline } = useConnectivity();
  const isAppActive = useIsAppActive();
  const sendRequest = useSendRequest();
  const confirmedClientRef = useLatestCall().data?.clientRef;

  const queue = useMemo(
    () => new SosQueue(userId, location, sendRequest),
    [location, sendRequest, userId],
  );
  const queuedCall = useSyncExternalStore(queue.subscribe, queue.getSnapshot);
  const isRetrying = queuedCall?.state === 'sending' || queuedCall?.state === 'waiting';

  useEffect(() => {
    void queue.startSending();
    return () => queue.stopSending();
  }, [queue]);

  useEffect(() => {
    if (isOnline) void queue.sendCall();
  }, [isOnline, queue]);

  useEffect(() => {
    if (isAppActive) void queue.sendCall();
  }, [isAppActive, queue]);

  // The server can list a call whose response was lost.
  useEffect(() => {
    if (queuedCall && confirmedClientRef) queue.removeCall(confirmedClientRef);
  }, [confirmedClientRef, queue, queuedCall]);

  // A locked screen suspends the retry timer.
  useEffect(() => {
    if (isRetrying) return keepAwake.acquireLock();
  }, [isRetrying, keepAwake]);

  const value = useMemo(() => ({ queue, queuedCall }), [queue, queuedCall]);
  return (
    <SosQueueContext value={value}>
      {children}
      <RefusalSheet />
    </SosQueueContext>
  );
}
