import path from 'node:path';
import { chromium } from '@playwright/test';
import { getChromiumLaunchOptions } from './chromium.ts';
import { drawHorizon, drawRoundedHorizon, drawSunGlyph } from './icon-artwork.ts';

// Android shows the central two thirds of an adaptive icon, and browsers 80% of a maskable icon.
const ICONS = [
  { file: 'assets/icon.png', sizePx: 1024, svg: drawHorizon(100) },
  { file: 'assets/adaptive-icon.png', sizePx: 1024, svg: drawHorizon(150) },
  { file: 'assets/adaptive-icon-monochrome.png', sizePx: 1024, svg: drawSunGlyph(200) },
  { file: 'assets/notification-icon.png', sizePx: 96, svg: drawSunGlyph(100) },
  { file: 'assets/splash-icon.png', sizePx: 1024, svg: drawRoundedHorizon(50) },
  { file: 'public/icons/favicon.png', sizePx: 48, svg: drawRoundedHorizon(22) },
  { file: 'public/icons/apple-touch-icon.png', sizePx: 180, svg: drawHorizon(100) },
  { file: 'public/icons/icon-192.png', sizePx: 192, svg: drawRoundedHorizon(22) },
  { file: 'public/icons/icon-512.png', sizePx: 512, svg: drawRoundedHorizon(22) },
  { file: 'public/icons/maskable-512.png', sizePx: 512, svg: drawHorizon(125) },
];

const browser = await chromium.launch(getChromiumLaunchOptions());
const page = await browser.newPage();
for (const { file, sizePx, svg } of ICONS) {
  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.setContent(`<body style="margin: 0">${svg}</body>`);
  await page.screenshot({ path: path.join(import.meta.dirname, '..', file), omitBackground: true });
}
await browser.close();
console.log(`Wrote ${ICONS.length} icons.`);
