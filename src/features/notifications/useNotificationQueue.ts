import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../../context/services';
import { useServerMessage } from '../../context/socket';
import type { PushMessage } from '../../services/device/pushGateway';
import { EMPTY_QUEUE, enqueueNotification, type InAppNotification } from './notificationQueue';
import { parseNotificationId, parseSubject } from './subjects';

interface NotificationQueueControl {
  pending: InAppNotification[];
  dismissFirst: () => void;
  dismissAll: () => void;
}

/** Collects the notifications that arrive in the foreground, over the socket or as pushes. */
export function useNotificationQueue(): NotificationQueueControl {
  const { pushGateway } = useServices();
  const [queue, setQueue] = useState(EMPTY_QUEUE);

  const addMessage = useCallback((id: string, { title, body, data }: PushMessage) => {
    const notification = { id, title, body, subject: parseSubject(data) };
    // An open SOS call has its own banner, which stays until the call is acknowledged.
    if (notification.subject?.type === 'sos') return;
    setQueue((current) => enqueueNotification(current, notification));
  }, []);

  useServerMessage('notification', (message) => addMessage(message.id, message));
  useEffect(
    () =>
      pushGateway.onMessage((message) => {
        const id = parseNotificationId(message.data) ?? `${message.title}\n${message.body}`;
        addMessage(id, message);
      }),
    [addMessage, pushGateway],
  );

  return {
    pending: queue.pending,
    dismissFirst: () => setQueue((current) => ({ ...current, pending: current.pending.slice(1) })),
    dismissAll: () => setQueue((current) => ({ ...current, pending: [] })),
  };
}
