import type {
  DeviceToken,
  PushChannel,
  PushGateway,
  PushMessage,
} from '../../src/services/device/pushGateway';
import type { Unsubscribe } from '../../src/services/device/types';
import { Emitter } from './Emitter';
import { FakePermissionGate } from './FakePermissionGate';

type MessageHandler = (message: PushMessage) => void;

export class FakePushGateway extends FakePermissionGate implements PushGateway {
  /** Null simulates a build without push credentials. */
  deviceToken: DeviceToken | null = null;
  /** The notification whose tap started the app. */
  launchMessage: PushMessage | null = null;
  channelNames: Record<PushChannel, string> | null = null;
  isRegistered = false;

  private readonly messages = new Emitter<PushMessage>();
  private readonly taps = new Emitter<PushMessage>();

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
    return this.messages.subscribe(handler);
  }

  onTap(handler: MessageHandler): Unsubscribe {
    if (this.launchMessage) handler(this.launchMessage);
    this.launchMessage = null;
    return this.taps.subscribe(handler);
  }

  /** Simulates a push that arrives in the foreground. */
  receiveMessage(message: PushMessage): void {
    this.messages.emit(message);
  }

  /** Simulates a tap on a system notification while the app is running. */
  tapMessage(message: PushMessage): void {
    this.taps.emit(message);
  }
}
