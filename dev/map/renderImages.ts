/** Draws the images in assets/map. Run with `npx tsx dev/map/renderImages.ts`. */
import { chromium } from '@playwright/test';

import { darkColors, lightColors as colors } from '../../src/theme/colors';

const WHITE = colors.onFill;
const SHADOW = 'filter: drop-shadow(0 0 1.5px rgba(11, 18, 34, 0.35))';
const ARROW = '<path d="M24 15.5 30.5 31 24 27.8 17.5 31z"/>';

/** A 48-point image of a 40-point disc. `glyph` is white unless it sets a colour of its own. */
function drawPin(color: string, glyph: string): string {
  return `<svg width="48" height="48" color="${color}">
    <circle cx="24" cy="24" r="20" fill="${WHITE}" style="${SHADOW}"/>
    <circle cx="24" cy="24" r="17" fill="currentColor"/>
    <g fill="${WHITE}" stroke="${WHITE}" stroke-linecap="round" stroke-linejoin="round">${glyph}</g>
  </svg>`;
}

function drawLabelBackground(fill: string, stroke: string): string {
  return `<svg width="32" height="32">
    <rect x="4" y="4" width="24" height="24" rx="6" fill="${fill}" stroke="${stroke}" style="${SHADOW}"/>
  </svg>`;
}

const images = {
  moving: drawPin(colors.success, ARROW),
  movingAlarm: drawPin(colors.error, ARROW),
  stale: drawPin(colors.offline, ARROW),
  parked: drawPin(colors.brand, '<path d="M20.5 18.5v11M27.5 18.5v11" stroke-width="3.5"/>'),
  offline: drawPin(
    colors.offline,
    `<path d="M18.5 30a4.2 4.2 0 0 1-.4-8.4 6.2 6.2 0 0 1 11.9.8 3.8 3.8 0 0 1-.2 7.6z"/>
     <path d="m16.5 16 16 16" stroke="currentColor" stroke-width="5"/>
     <path d="m16.5 16 16 16" stroke-width="2"/>`,
  ),
  alarm: drawPin(
    colors.error,
    `<path d="m24 15.5 8 14.5H16z" stroke-width="2"/>
     <path d="M24 20.5V25m0 3v.1" stroke="currentColor" stroke-width="2"/>`,
  ),
  sos: drawPin(colors.error, '<path d="M24 16v9.5m0 6.4v.1" stroke-width="4"/>'),
  start: drawPin(colors.inverseSurface, '<path d="m20.5 18 10 6-10 6z" stroke-width="2"/>'),
  end: drawPin(
    colors.inverseSurface,
    '<path d="M18.5 32.5V16.5H31l-3 4.5 3 4.5H18.5" stroke-width="2"/>',
  ),
  depot: drawPin(colors.inverseSurface, '<path d="m24 15.5 9 8h-2.5v8h-4V26h-5v5.5h-4v-8H15z"/>'),
  labelLight: drawLabelBackground(colors.surfaceRaised, colors.surfaceRaised),
  labelDark: drawLabelBackground(darkColors.surfaceRaised, darkColors.primaryMuted),
};

async function renderImages(): Promise<void> {
  const executablePath = process.env.CHROMIUM_PATH ?? '/usr/bin/chromium';
  const browser = await chromium.launch({ executablePath });
  const page = await browser.newPage({ deviceScaleFactor: 3 });
  for (const [name, svg] of Object.entries(images)) {
    await page.setContent(svg);
    await page
      .locator('svg')
      .screenshot({ path: `assets/map/${name}@3x.png`, omitBackground: true });
  }
  await browser.close();
}

void renderImages();
