import type { PermissionGate } from './permission';
import type { Unsubscribe } from './types';

/** Android notification channel IDs. The push webhook selects one for each message. */
export type PushChannel = 'sos' | 'alarms' | 'notices';

/** An APNs or FCM token. */
export interface DeviceToken {
  platform: 'ios' | 'android';
  token: string;
}

export interface PushMessage {
  title: string;
  body: string;
  /** Unvalidated, because it passes through the operator's push webhook. */
  data: unknown;
}

export interface PushGateway extends PermissionGate {
  /** Creates or renames the Android channels. `names` appear in the system settings. */
  configureChannels(names: Record<PushChannel, string>): Promise<void>;
  /**
   * Registers the device with the platform's push service. `onToken` receives the device token and
   * each replacement. It is never called in a build without push credentials.
   */
  register(onToken: (token: DeviceToken) => void): Unsubscribe;
  /** Invalidates the device token and removes delivered notifications from the system tray. */
  unregister(): Promise<void>;
  /** Reports each push that arrives while the app is in the foreground. */
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
  /** Reports each tapped notification once, including one that launched the app. */
  onTap(handler: (message: PushMessage) => void): Unsubscribe;
}
