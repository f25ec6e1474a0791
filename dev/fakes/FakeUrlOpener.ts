import type { UrlOpener } from '../../src/services/device/types';

export class FakeUrlOpener implements UrlOpener {
  /** False simulates a phone that has no app for the URL. */
  canOpenUrls = true;
  readonly openedUrls: string[] = [];
  hasOpenedSettings = false;

  constructor(private readonly onOpen?: (target: string) => void) {}

  async openUrl(url: string): Promise<boolean> {
    if (!this.canOpenUrls) return false;
    this.openedUrls.push(url);
    this.onOpen?.(url);
    return true;
  }

  async openSettings(): Promise<void> {
    this.hasOpenedSettings = true;
    this.onOpen?.('Settings');
  }
}
