import { expect } from '@playwright/test';
import { TROMSO } from '../support/cities.ts';
import { test } from './support/fixtures.ts';
import { LIT_CIRRUS, POLAR_WEATHER } from './support/weather.ts';

const path = '/history';

test('lists the seven past dates, newest first', async ({ app }) => {
  await app.open({ path });

  await expect(app.historyRows).toContainText([
    'Wed 22',
    'Tue 21',
    'Mon 20',
    'Sun 19',
    'Sat 18',
    'Fri 17',
    'Thu 16',
  ]);
});

test('a row gives the score, time and cloud of both events', async ({ app }) => {
  await app.open({ path });

  await expect(app.historyRows.first()).toContainText(/26.*07:26.*88%.*82.*19:33.*36%/);
});

test('the height of a bar is proportional to its score', async ({ app, page }) => {
  await app.open({ path });
  const bars = page.getByTestId('history-bar').locator('..');

  await expect(async () => {
    const sunriseBox = await bars.nth(0).boundingBox();
    const sunsetBox = await bars.nth(1).boundingBox();
    expect(sunriseBox.height / sunsetBox.height).toBeCloseTo(26 / 82, 1);
  }).toPass({ timeout: 10_000 });
});

test('a tap expands the three ratings of both events', async ({ app }) => {
  await app.open({ path });

  await app.getButton('Wednesday 22 September').click();

  await expect(app.historyRows.first()).toContainText(
    /Soft Light\D*95\D+58\D+Dramatic Sky\D*11\D+78\D+Moody Street\D*61\D+29/,
  );
});

test('one day is expanded at a time', async ({ app, page }) => {
  await app.open({ path });
  await app.getButton('Wednesday 22 September').click();

  await app.getButton('Monday 20 September').click();

  await expect(page.getByRole('button', { expanded: true })).toHaveText([/Mon 20/]);
});

test('an expanded day gives the verdict only where it has layer data', async ({ app }) => {
  await app.open({ path, weather: { days: { '2027-09-22': { details: LIT_CIRRUS } } } });

  await app.getButton('Wednesday 22 September').click();
  await expect(app.historyRows.first()).toContainText(/Sky colour\s*Best chance of colour/);
  await app.getButton('Tuesday 21 September').click();
  await expect(app.getText('Sky colour')).toBeHidden();
});

test('the next open requests only the date that failed', async ({ app, backend, device, page }) => {
  backend.failingHistoryDates = ['2027-09-17'];
  await app.open();
  await expect.poll(() => device.listCacheKeys()).toHaveLength(7);
  backend.failingHistoryDates = [];
  backend.historyRequests = [];

  await page.goto(path);

  await expect(app.getButton('Friday 17 September')).toBeVisible();
  expect(backend.historyRequests).toEqual(['2027-09-17']);
});

test('"Try again" loads the dates that failed', async ({ app, backend }) => {
  backend.errorResponse = { status: 403 };
  await app.open({ path });
  await expect(app.getText(/refused the request/)).toBeVisible();
  await expect(app.getButton('Try again')).toBeVisible();
  backend.errorResponse = null;

  await app.getButton('Try again').click();

  await expect(app.getButton('Friday 17 September')).toBeVisible();
});

test('offline with no cache, every day says "No data"', async ({ app, device }) => {
  await device.disconnectNetwork();

  await app.open({ path });

  await expect(app.getText('Connect to load the missing days.')).toBeVisible();
  await expect(app.getText('No data')).toHaveCount(7);
});

test('a day in the polar night has no time or score', async ({ app }) => {
  await app.open({ path, city: TROMSO, time: '2026-12-21T10:00+01:00', weather: POLAR_WEATHER });

  await expect(app.historyRows.first()).toHaveText(/^Sun 20\s*No sunrise\s*No sunset$/);
});
