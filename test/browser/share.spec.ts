import { expect } from '@playwright/test';
import { test } from './support/fixtures.ts';

const EXPECTED_TEXT = 'Sunset in Lisbon, Thu 23 Sep at 19:33 · score 82 Good · shooting window 18:48–20:03';

test('shares the focus event as one line through the share sheet', async ({ app, page }) => {
  await page.addInitScript(() => (navigator.share = async ({ text }) => (window.sharedText = text)));
  await app.openWithCache();

  await app.getButton('Share this sunset').click();

  await expect.poll(() => page.evaluate(() => window.sharedText)).toBe(EXPECTED_TEXT);
});

test('copies the line in a browser with no share sheet', async ({ app, context, page }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.addInitScript(() => delete Navigator.prototype.share);
  await app.openWithCache();

  await app.getButton('Share this sunset').click();

  await expect(app.getText('Copied to the clipboard')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(EXPECTED_TEXT);
});
