import { expect, type Page } from '@playwright/test';

import { PHONE_VIEWPORT } from './environment';

const OUTPUT_DIRECTORY = 'screenshots';
const NARROW_VIEWPORT = { width: 320, height: 693 };
const LARGE_FONT_SCALE = 1.5;

/**
 * Chromium skips a media query's `change` event if `matches` is read first, as any render can do.
 * Reading from a separate query object keeps the event, so the app follows each colour scheme.
 */
export async function preserveMediaQueryEvents(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const matchMedia = window.matchMedia.bind(window);
    window.matchMedia = (query) =>
      Object.defineProperty(matchMedia(query), 'matches', { get: () => matchMedia(query).matches });
  });
}

async function waitForFrames(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    // A change needs one frame to render, one for `onLayout` and one for the resulting render.
    for (let frame = 0; frame < 4; frame += 1) await new Promise(requestAnimationFrame);
  });
}

export async function captureScreen(page: Page, name: string): Promise<void> {
  await waitForFrames(page);
  await expect(page.locator('[data-testid=map][aria-busy=true]:visible')).toHaveCount(0);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
}

async function setSystemLanguage(page: Page, languageTag: string): Promise<void> {
  await page.evaluate((tag) => {
    Object.defineProperty(navigator, 'languages', { value: [tag], configurable: true });
    window.dispatchEvent(new Event('languagechange'));
  }, languageTag);
}

/** Approximates the system text size, which a browser lacks. Icons and tab labels do not scale. */
async function captureLargeText(page: Page, name: string): Promise<void> {
  const animations = await page.evaluateHandle((scale) => {
    const elements = [...document.querySelectorAll(':is([dir=auto], input, textarea)')]
      .filter((element) => !element.closest('[role=tablist], [aria-hidden=true]'))
      .map((element) => ({ element, style: getComputedStyle(element) }));
    const scaleLength = (length: string) => `${parseFloat(length) * scale}px`;
    return elements.map(({ element, style }) =>
      element.animate(
        { fontSize: scaleLength(style.fontSize), lineHeight: scaleLength(style.lineHeight) },
        { fill: 'forwards' },
      ),
    );
  }, LARGE_FONT_SCALE);
  await captureScreen(page, name);
  await animations.evaluate((list) => list.forEach((animation) => animation.cancel()));
}

export async function captureVariants(page: Page, name: string): Promise<void> {
  await captureScreen(page, name);
  await captureLargeText(page, `${name}-large-text`);

  await page.emulateMedia({ colorScheme: 'dark' });
  await captureScreen(page, `${name}-dark`);
  await page.emulateMedia({ colorScheme: 'light' });

  await setSystemLanguage(page, 'zh-CN');
  await captureScreen(page, `${name}-zh`);
  await setSystemLanguage(page, 'en-GB');

  await page.setViewportSize(NARROW_VIEWPORT);
  await captureScreen(page, `${name}-320`);
  await page.setViewportSize(PHONE_VIEWPORT);
}
