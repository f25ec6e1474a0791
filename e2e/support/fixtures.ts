import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { Backend } from './Backend';

interface Fixtures {
  app: AppDriver;
  /** Another phone, with its own storage. */
  secondApp: AppDriver;
  backend: Backend;
}

export const test = baseTest.extend<Fixtures>({
  app: async ({ page }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide(await AppDriver.create(page));
    expect(uncaughtErrors).toEqual([]);
  },

  secondApp: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(await AppDriver.create(await context.newPage()));
    await context.close();
  },

  backend: new Backend(),
});

export { expect };
