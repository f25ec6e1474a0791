import { expect, type Locator, type Page } from '@playwright/test';

import type { FakeServiceOverrides } from '../../dev/browser/fakeServices';
import { storageKeys } from '../../src/services/storageKeys';
import type { Session } from './Backend';
import { PHONE_INSETS } from './environment';
import { NetworkControl } from './NetworkControl';
import { captureScreen, captureVariants, preserveMediaQueryEvents } from './screenshots';

const LAUNCH_TIMEOUT_MS = 120_000;

/** Operates the app's browser preview as one phone. */
export class AppDriver {
  private constructor(
    readonly page: Page,
    readonly network: NetworkControl,
  ) {}

  static async create(page: Page): Promise<AppDriver> {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONE_INSETS });
    await preserveMediaQueryEvents(page);
    const network = new NetworkControl(page);
    await network.installRoutes();
    return new AppDriver(page, network);
  }

  /** Starts the app: signed in if `session` is given. A second call is a cold start. */
  async launch(session?: Session): Promise<void> {
    if (session) await this.storeSession(session);
    await this.page.goto('/');
    await this.page.getByRole('button').first().waitFor({ timeout: LAUNCH_TIMEOUT_MS });
  }

  /** Matches visible text only, because screens below the current one stay in the document. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  async openTab(label: string): Promise<void> {
    await this.page.getByRole('tab', { name: label }).click();
  }

  async openVehicleFile(plate: string): Promise<void> {
    await this.openTab('Vehicles');
    await this.page.getByRole('searchbox').fill(plate);
    await this.getText(plate).click();
  }

  /** Sets fields of the fake device services, from the next `launch` on. */
  async configureFakes(overrides: FakeServiceOverrides): Promise<void> {
    await this.page.addInitScript((values) => {
      window.fakeServiceOverrides = { ...window.fakeServiceOverrides, ...values };
    }, overrides);
  }

  /** Switches the phone's network on or off. The setting survives a cold start. */
  async setOnline(isConnected: boolean): Promise<void> {
    await this.configureFakes({ network: { isConnected } });
    await this.network.setServerReachable(isConnected);
    await this.page.evaluate(
      (value) => window.fakeServices?.network.setConnected(value),
      isConnected,
    );
  }

  async scanQrCode(text: string): Promise<void> {
    await this.page.getByLabel('Camera preview').waitFor();
    await this.page.evaluate((value) => window.fakeServices.qrScanner.scanText(value), text);
  }

  getOpenedUrls(): Promise<string[]> {
    return this.page.evaluate(() => window.fakeServices.urlOpener.openedUrls);
  }

  readPersistedCache(): Promise<string> {
    return this.page.evaluate((key) => localStorage.getItem(key) ?? '', storageKeys.queryCache);
  }

  /** Cache writes are throttled, so an offline cold start must wait for them. */
  async waitForPersistedText(text: string): Promise<void> {
    await expect.poll(() => this.readPersistedCache()).toContain(text);
  }

  /** Writes `screenshots/NAME.png`. */
  captureScreen(name: string): Promise<void> {
    return captureScreen(this.page, name);
  }

  /** Also captures the screen with large text, in dark, in Chinese and at 320 points wide. */
  captureVariants(name: string): Promise<void> {
    return captureVariants(this.page, name);
  }

  private async storeSession({ token, user }: Session): Promise<void> {
    const items = { [storageKeys.token]: token, [storageKeys.user]: JSON.stringify(user) };
    await this.page.addInitScript(
      (session) => {
        // The script runs on every load, and must not undo a sign-out.
        if (sessionStorage.getItem(session.token)) return;
        sessionStorage.setItem(session.token, 'stored');
        for (const [key, value] of Object.entries(session.items)) localStorage.setItem(key, value);
      },
      { token, items },
    );
  }
}
