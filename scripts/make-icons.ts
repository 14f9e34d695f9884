/**
 * Draws the icons and the splash image to App/assets/images.
 * Run with `npx tsx scripts/make-icons.ts`.
 */
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { findChromium } from './chromium';

const BLUE = '#0a6ee0';

/** A patch with a drop on it, centred in a square of 100. */
function mark(scale: number): string {
  return `<g transform="translate(50 50) scale(${scale})">
    <rect x="-31" y="-38" width="62" height="76" rx="25" fill="none" stroke="#fff" stroke-width="7"/>
    <path d="M0-22C5-13 15-5 15 6A15 15 0 0 1-15 6C-15-5-5-13 0-22Z" fill="#fff"/>
  </g>`;
}

const ground = (radius: number): string =>
  `<rect width="100" height="100" rx="${radius}" fill="${BLUE}"/>`;

const IMAGES = [
  { name: 'icon', sizePx: 1024, drawing: ground(0) + mark(0.78) },
  // Android may crop all but the middle 61%.
  { name: 'adaptive-icon', sizePx: 1024, drawing: mark(0.54) },
  // Android keeps only this one's outline.
  { name: 'notification-icon', sizePx: 96, drawing: mark(1.1) },
  { name: 'splash', sizePx: 512, drawing: ground(50) + mark(0.7) },
  { name: 'favicon', sizePx: 48, drawing: ground(22) + mark(0.9) },
];

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage();
for (const { name, sizePx, drawing } of IMAGES) {
  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.setContent(
    `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${drawing}</svg>`,
  );
  const path = fileURLToPath(new URL(`../App/assets/images/${name}.png`, import.meta.url));
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
