import type { IncomingLinks, Unsubscribe } from '../../src/services/device/types';
import { Emitter } from './Emitter';

export class FakeIncomingLinks implements IncomingLinks {
  /** The link that launched the app. */
  initialUrl: string | null = null;
  private readonly urls = new Emitter<string>();

  async getInitialUrl(): Promise<string | null> {
    return this.initialUrl;
  }

  watchUrls(listener: (url: string) => void): Unsubscribe {
    return this.urls.subscribe(listener);
  }

  /** Simulates a link that arrives while the app is running. */
  receiveUrl(url: string): void {
    this.urls.emit(url);
  }
}
