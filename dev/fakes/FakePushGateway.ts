import type { PermissionState } from '../../src/services/device/permission';
import type {
  DeviceToken,
  PushChannel,
  PushGateway,
  PushMessage,
} from '../../src/services/device/pushGateway';
import type { Unsubscribe } from '../../src/services/device/types';

type MessageHandler = (message: PushMessage) => void;

/** An in-memory `PushGateway` for development and tests. */
export class FakePushGateway implements PushGateway {
  permission: PermissionState = 'granted';
  /** The state that `requestPermission` sets. */
  permissionResponse: PermissionState = 'granted';
  /** Null simulates a build without push credentials. */
  deviceToken: DeviceToken | null = null;
  channelNames: Record<PushChannel, string> | null = null;
  isRegistered = false;

  private messageHandler: MessageHandler | null = null;
  private tapHandler: MessageHandler | null = null;
  private launchMessage: PushMessage | null = null;

  async getPermission(): Promise<PermissionState> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionState> {
    this.permission = this.permissionResponse;
    return this.permission;
  }

  async configureChannels(names: Record<PushChannel, string>): Promise<void> {
    this.channelNames = names;
  }

  register(onToken: (token: DeviceToken) => void): Unsubscribe {
    this.isRegistered = true;
    if (this.deviceToken) onToken(this.deviceToken);
    return () => undefined;
  }

  async unregister(): Promise<void> {
    this.isRegistered = false;
  }

  onMessage(handler: MessageHandler): Unsubscribe {
    this.messageHandler = handler;
    return () => {
      this.messageHandler = null;
    };
  }

  onTap(handler: MessageHandler): Unsubscribe {
    this.tapHandler = handler;
    if (this.launchMessage) handler(this.launchMessage);
    this.launchMessage = null;
    return () => {
      this.tapHandler = null;
    };
  }

  /** Simulates a push that arrives in the foreground. */
  receiveMessage(message: PushMessage): void {
    this.messageHandler?.(message);
  }

  /** Simulates a tap on a system notification. Before the app mounts, this is a cold start. */
  tapMessage(message: PushMessage): void {
    if (this.tapHandler) this.tapHandler(message);
    else this.launchMessage = message;
  }
}
