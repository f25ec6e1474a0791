import type { NotificationSubject } from './subjects';

const MAX_PENDING_COUNT = 50;
const MAX_SEEN_ID_COUNT = 500;

export interface InAppNotification {
  id: string;
  title: string;
  body: string;
  subject: NotificationSubject | undefined;
}

interface NotificationQueue {
  /** The first element is on screen. */
  pending: InAppNotification[];
  /** A notification can arrive twice: over the socket and as a push. */
  seenIds: string[];
}

export const EMPTY_QUEUE: NotificationQueue = { pending: [], seenIds: [] };

export function enqueueNotification(
  queue: NotificationQueue,
  notification: InAppNotification,
): NotificationQueue {
  if (queue.seenIds.includes(notification.id)) return queue;
  return {
    pending: [...queue.pending, notification].slice(0, MAX_PENDING_COUNT),
    seenIds: [...queue.seenIds, notification.id].slice(-MAX_SEEN_ID_COUNT),
  };
}
