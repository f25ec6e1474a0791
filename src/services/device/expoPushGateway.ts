import * as Notifications from 'expo-notifications';

import type { PermissionState } from './permission';
import type { DeviceToken, PushGateway, PushMessage } from './pushGateway';

const SOS_VIBRATION_PATTERN_MS = [0, 600, 200, 600, 200, 600];

/**
 * Android 13 and later report `status: 'denied'` before the first prompt, and `granted: true` with
 * that status if the runtime permission is held but notifications are switched off.
 */
function convertPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PermissionState {
  if (status !== 'denied') return status;
  return canAskAgain && !granted ? 'denied' : 'blocked';
}

function convertToken({ type, data }: Notifications.DevicePushToken): DeviceToken {
  return { platform: type === 'ios' ? 'ios' : 'android', token: data };
}

function convertNotification({ request }: Notifications.Notification): PushMessage {
  const { content, trigger } = request;
  // On iOS, `content.data` holds only the `body` key of the APNs payload.
  const apnsPayload = trigger && 'payload' in trigger ? trigger.payload : undefined;
  return {
    title: content.title ?? '',
    body: content.body ?? '',
    data: { ...apnsPayload, ...content.data },
  };
}

export const expoPushGateway: PushGateway = {
  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

  requestPermission: async () => convertPermission(await Notifications.requestPermissionsAsync()),

  async configureChannels(names) {
    await Promise.all([
      Notifications.setNotificationChannelAsync('sos', {
        name: names.sos,
        importance: Notifications.AndroidImportance.MAX,
        vibrationPattern: SOS_VIBRATION_PATTERN_MS,
      }),
      Notifications.setNotificationChannelAsync('alarms', {
        name: names.alarms,
        importance: Notifications.AndroidImportance.HIGH,
      }),
      Notifications.setNotificationChannelAsync('notices', {
        name: names.notices,
        importance: Notifications.AndroidImportance.DEFAULT,
      }),
    ]);
  },

  register(onToken) {
    const subscription = Notifications.addPushTokenListener((token) =>
      onToken(convertToken(token)),
    );
    // Both platforms also emit the requested token to the listener. The request is rejected in a
    // build without APNs or Firebase credentials; messages then arrive over the socket only.
    Notifications.getDevicePushTokenAsync().catch(() => undefined);
    return () => subscription.remove();
  },

  async unregister() {
    // Unregistering is rejected without Firebase credentials or without a connection.
    await Promise.allSettled([
      Notifications.unregisterForNotificationsAsync(),
      Notifications.dismissAllNotificationsAsync(),
    ]);
  },

  onMessage(handler) {
    // `handler` displays the message, so the system only plays its sound.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: false,
        shouldShowList: false,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    const subscription = Notifications.addNotificationReceivedListener((notification) =>
      handler(convertNotification(notification)),
    );
    return () => subscription.remove();
  },

  onTap(handler) {
    function consumeResponse({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      handler(convertNotification(notification));
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(consumeResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) consumeResponse(launchResponse);
    return () => subscription.remove();
  },
};
