import { expect, type Page } from '@playwright/test';

import type { AppDriver } from './AppDriver';

export async function choosePhoto(app: AppDriver, path: string): Promise<void> {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.getButton(/^(Add a|Change) photo/).click();
  await app.getButton('Choose from library').click();
  await (await fileChooser).setFiles(path);
}

export async function tapMap(page: Page, points: [x: number, y: number][]): Promise<void> {
  const map = page.getByTestId('map').filter({ visible: true });
  await expect(map).toHaveAttribute('aria-busy', 'false');
  for (const [x, y] of points) await map.click({ position: { x, y } });
}
