import { type ReactNode, useEffect } from 'react';

import { useServices } from '../../context/services';
import { useWaitingCalls } from '../sosDesk/queries';
import { FirstPermissionPrompt } from './FirstPermissionPrompt';
import { NotificationBanner } from './NotificationBanner';
import { parseSubject } from './subjects';
import { useNotificationQueue } from './useNotificationQueue';
import { useOpenSubject } from './useOpenSubject';
import { usePushRegistration } from './usePushRegistration';

/**
 * Registers for pushes, opens tapped notifications and shows the in-app banner. It must follow the
 * navigator, which then is ready when the notification of a cold start is opened.
 */
export function NotificationListener(): ReactNode {
  const { pushGateway } = useServices();
  const openSubject = useOpenSubject();
  const { pending, dismissFirst, dismissAll } = useNotificationQueue();
  const [notification] = pending;
  // The banner would cover that of an unacknowledged SOS call, so notifications stay queued.
  const isSosWaiting = useWaitingCalls().length > 0;

  usePushRegistration();
  useEffect(
    () => pushGateway.onTap(({ data }) => openSubject(parseSubject(data))),
    [openSubject, pushGateway],
  );

  return (
    <>
      {notification && !isSosWaiting && (
        <NotificationBanner
          key={notification.id}
          notification={notification}
          queuedCount={pending.length - 1}
          onPress={() => {
            dismissFirst();
            openSubject(notification.subject);
          }}
          onTimeout={dismissFirst}
          onDismiss={dismissAll}
        />
      )}
      <FirstPermissionPrompt />
    </>
  );
}
