import * as Notifications from 'expo-notifications';

import { expoPushGateway } from '../expoPushGateway';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6, MAX: 7 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => undefined),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const DATA = { type: 'alarm', id: 'alarm-1' };
const MESSAGE = { title: 'Speeding', body: 'CP-1094', data: DATA };

function buildNotification(content: object = MESSAGE, trigger: object = { type: 'push' }) {
  return { request: { content, trigger } } as Notifications.Notification;
}

function buildResponse(notification = buildNotification()) {
  return { notification, actionIdentifier: 'default' };
}

describe('getPermission', () => {
  it.each([
    ['iOS before the prompt', 'undetermined', false, true, 'undetermined'],
    ['a granted permission', 'granted', true, true, 'granted'],
    ['Android 13 before the prompt', 'denied', false, true, 'denied'],
    ['a final refusal', 'denied', false, false, 'blocked'],
    ['Android 13 with notifications switched off', 'denied', true, true, 'blocked'],
  ])('converts the status of %s', async (_name, status, granted, canAskAgain, expectedState) => {
    const response = { status, granted, canAskAgain };
    notifications.getPermissionsAsync.mockResolvedValueOnce(
      response as Notifications.NotificationPermissionsStatus,
    );

    expect(await expoPushGateway.getPermission()).toBe(expectedState);
  });
});

it('creates the Android channels with SOS as the most important', async () => {
  await expoPushGateway.configureChannels({ sos: 'SOS', alarms: 'Alarms', notices: 'Notices' });

  const { MAX, HIGH, DEFAULT } = Notifications.AndroidImportance;
  expect(notifications.setNotificationChannelAsync.mock.calls).toMatchObject([
    ['sos', { name: 'SOS', importance: MAX }],
    ['alarms', { name: 'Alarms', importance: HIGH }],
    ['notices', { name: 'Notices', importance: DEFAULT }],
  ]);
});

describe('register', () => {
  it('reports the device token that it requested', () => {
    const onToken = jest.fn();
    notifications.getDevicePushTokenAsync.mockImplementationOnce(async () => {
      const token = { type: 'ios', data: 'apns-token' } as const;
      notifications.addPushTokenListener.mock.lastCall![0](token);
      return token;
    });

    expoPushGateway.register(onToken);

    expect(onToken.mock.calls).toEqual([[{ platform: 'ios', token: 'apns-token' }]]);
  });

  it('reports no token in a build without push credentials', async () => {
    const onToken = jest.fn();
    notifications.getDevicePushTokenAsync.mockRejectedValueOnce(new Error('E_REGISTRATION_FAILED'));

    expoPushGateway.register(onToken);
    await jest.runOnlyPendingTimersAsync();

    expect(onToken).not.toHaveBeenCalled();
  });
});

it('clears the system tray even if unregistering fails', async () => {
  notifications.unregisterForNotificationsAsync.mockRejectedValueOnce(new Error('No Firebase'));

  await expoPushGateway.unregister();

  expect(notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

describe('onMessage', () => {
  it.each([
    ['the notification content', buildNotification()],
    [
      'the top level of an APNs payload',
      buildNotification({ ...MESSAGE, data: null }, { type: 'push', payload: DATA }),
    ],
  ])('reads data from %s', (_name, notification) => {
    const handler = jest.fn();
    expoPushGateway.onMessage(handler);

    notifications.addNotificationReceivedListener.mock.lastCall![0](notification);

    expect(handler).toHaveBeenCalledWith(MESSAGE);
  });

  it('suppresses the system banner in the foreground', async () => {
    expoPushGateway.onMessage(jest.fn());
    const systemHandler = notifications.setNotificationHandler.mock.lastCall![0]!;

    const behavior = await systemHandler.handleNotification(buildNotification());

    expect(behavior).toMatchObject({ shouldShowBanner: false, shouldShowList: false });
  });
});

describe('onTap', () => {
  it('reports a tap while the app is running', () => {
    const handler = jest.fn();
    expoPushGateway.onTap(handler);

    notifications.addNotificationResponseReceivedListener.mock.lastCall![0](buildResponse());

    expect(handler.mock.calls).toEqual([[MESSAGE]]);
  });

  it('consumes the tap that launched the app', () => {
    const handler = jest.fn();
    notifications.getLastNotificationResponse.mockReturnValueOnce(buildResponse());

    expoPushGateway.onTap(handler);

    expect(handler.mock.calls).toEqual([[MESSAGE]]);
    expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });
});
