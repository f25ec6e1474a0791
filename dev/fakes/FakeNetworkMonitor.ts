import type { NetworkMonitor, Unsubscribe } from '../../src/services/device/types';
import { Emitter } from './Emitter';

export class FakeNetworkMonitor implements NetworkMonitor {
  isConnected = true;
  private readonly changes = new Emitter<boolean>();

  async checkConnection(): Promise<boolean> {
    return this.isConnected;
  }

  watchConnection(listener: (isConnected: boolean) => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.changes.emit(isConnected);
  }
}
