import { expect } from '@playwright/test';

import type { AppDriver } from './AppDriver';

export const PLAYBACK_PATH = /\/playback$/;

export async function openPlayback(app: AppDriver, plate: string): Promise<void> {
  await app.openTab('Vehicles');
  await app.page.getByPlaceholder('Search by plate').fill(plate);
  await app.page.getByRole('button', { name: new RegExp(`^${plate}`) }).click();
  await app.getButton('Playback').click();
}

export async function choosePeriod(app: AppDriver, choice: string): Promise<void> {
  await app.getButton(/^Change period/).click();
  await app.page.getByRole('radio', { name: choice }).click();
}

/** Returns noon on a past day of the browser's time zone. */
export function getLocalNoon(app: AppDriver, daysAgo: number): Promise<Date> {
  return app.page.evaluate((dayCount) => {
    const now = new Date();
    return new Date(now.getFullYear(), now.getMonth(), now.getDate() - dayCount, 12);
  }, daysAgo);
}

/** Completes the date picker, which must be open. */
export async function pickDate(app: AppDriver, daysAgo: number): Promise<void> {
  // Noon in Chicago has the same date in UTC.
  const date = (await getLocalNoon(app, daysAgo)).toISOString().slice(0, 10);
  await app.page.getByTestId('date-picker').fill(date);
  await app.getButton('Done').click();
}

/** Taps the scrubber `x` points from its left edge. A tap before its first layout has no effect. */
export async function tapScrubber(app: AppDriver, x: number): Promise<void> {
  const scrubber = app.page.getByRole('slider');
  const initialTime = await scrubber.getAttribute('aria-valuetext');
  await expect(async () => {
    await scrubber.click({ position: { x, y: 24 } });
    expect(await scrubber.getAttribute('aria-valuetext')).not.toBe(initialTime);
  }).toPass();
}
