import { expect } from '@playwright/test';
import { REYKJAVIK, TOKYO, TROMSO } from '../support/cities.ts';
import { test } from './support/fixtures.ts';
import { POLAR_WEATHER } from './support/weather.ts';

test.describe('the header and footer', () => {
  test("show the city's date and time when the device is still on the previous day", async ({ app }) => {
    await app.open({ city: TOKYO, time: '2027-09-23T05:00+09:00' });

    await expect(app.getText('Thursday 23 September')).toBeVisible();
    await expect(app.getText('Updated 05:00')).toBeVisible();
    await expect(app.focusCard).toContainText(/Sunrise today.*07:26.*in 2 h 26 min/);
  });

  test('the city name opens Cities', async ({ app }) => {
    await app.open();

    await app.getButton('Lisbon, change city').click();

    await expect(app.getHeading('Cities')).toBeVisible();
  });

  test('say that the forecast is guidance only', async ({ app }) => {
    await app.open();

    await expect(app.getText(/guidance only\.\sCheck local conditions/)).toBeVisible();
  });

  test("mark the fixture server's weather as a sample", async ({ app, page }) => {
    await page.unrouteAll();

    await app.open({ time: new Date().toISOString() });

    await expect(app.getText('Sample weather')).toBeVisible();
  });
});

test.describe('the event cards', () => {
  test('give both shooting windows', async ({ app }) => {
    await app.openWithCache();

    await expect(app.focusCard).toContainText('18:48–20:03');
    await expect(app.secondaryCard).toContainText('06:56–08:11');
  });

  test('give the band of each score', async ({ app }) => {
    await app.open();

    await expect(app.focusCard).toContainText(/82\s*Good/);
    await expect(app.secondaryCard).toContainText(/26\s*Poor/);
  });

  test('count down by the minute', async ({ app, device }) => {
    await app.openWithCache();
    await expect(app.focusCard).toContainText('in 3 h 53 min');

    await device.advanceTimeTo('2027-09-23T15:41+01:00');

    await expect(app.focusCard).toContainText('in 3 h 52 min');
  });

  test('have no countdown and no "Up next" for a later event over 12 hours away', async ({ app }) => {
    await app.open();

    await expect(app.secondaryScore).toHaveText('26');
    await expect(app.secondaryCard).not.toContainText(/in \d+ h|Up next/);
  });

  test('keep a past sunset in focus while its window is open', async ({ app }) => {
    await app.openWithCache({ time: '2027-09-23T20:02+01:00' });

    await expect(app.focusCard).toContainText(/Sunset today.*Window open now/);
  });

  test('move on when the window ends, with the sunrise up next', async ({ app, device }) => {
    await app.openWithCache({ time: '2027-09-23T20:02+01:00' });

    await device.advanceTimeTo('2027-09-23T20:04+01:00');

    await expect(app.focusCard).toContainText('Sunset tomorrow');
    await expect(app.secondaryCard).toContainText(/Sunrise tomorrow.*Up next/);
  });

  test('swap on a tap of the secondary card, with its dial and ratings', async ({ app }) => {
    await app.openWithCache({ time: '2027-09-23T22:00+01:00' });

    await app.secondaryCard.click();

    await expect(app.focusCard).toContainText('Sunrise tomorrow');
    await expect(app.secondaryCard).toContainText('Sunset tomorrow');
    await expect(app.photoScore).toHaveText('61');
    await expect(app.ratings).toHaveText(['95', '11', '61']);
  });

  test('swap at solar noon, midway between 07:26 and 19:33', async ({ app, device }) => {
    await app.openWithCache({ time: '2027-09-23T13:29+01:00' });
    await expect(app.focusCard).toContainText('Sunrise tomorrow');

    await device.advanceTimeTo('2027-09-23T13:30+01:00');

    await expect(app.focusCard).toContainText('Sunset today');
  });

  test("follow the date over the city's midnight", async ({ app, device }) => {
    await app.openWithCache({ time: '2027-09-23T23:59+01:00' });

    await device.advanceTimeTo('2027-09-24T00:00+01:00');

    await expect(app.getText('Friday 24 September')).toBeVisible();
    await expect(app.focusCard).toContainText(/Sunrise today.*in 7 h 26 min/);
  });

  test('follow the clock on return from the background', async ({ app, device }) => {
    await app.openWithCache();
    await device.setVisibility('hidden');
    await device.setTime('2027-09-24T06:00+01:00');

    await device.setVisibility('visible');

    await expect(app.focusCard).toContainText(/Sunrise today.*in 1 h 26 min/);
    await expect(app.getText('Updated 06:00')).toBeVisible();
  });

  test('show the time and "No score" when a value is missing', async ({ app }) => {
    await app.open({ weather: { conditions: { cloudPct: null } } });

    await expect(app.focusCard).toContainText(/19:33.*No score/);
    await expect(app.photoScore).toBeHidden();
  });

  test('keep a sunset after midnight with the day that it ends', async ({ app }) => {
    const weather = { sunrise: '02:55 AM', sunset: '12:04 AM' };

    await app.openWithCache({ city: REYKJAVIK, time: '2026-06-21T15:00Z', weather });

    await expect(app.focusCard).toContainText(/Sunset Sunday night.*00:04.*in 9 h 4 min.*23:19–00:34/);
  });
});

test.describe('the dial', () => {
  // These conditions give prediction 50 and Soft Light 100, so the dial reads 75.
  const weather = { current: { temp_c: 23, cloud: 100, vis_km: 20 } };

  test('uses the forecast at exactly 3 hours before the event', async ({ app }) => {
    await app.open({ weather, time: '2027-09-23T16:33+01:00' });

    await expect(app.photoScore).toHaveText('80');
    await expect(app.getText('with current conditions')).toBeHidden();
  });

  test('alone uses current conditions under 3 hours before the event', async ({ app }) => {
    await app.open({ weather, time: '2027-09-23T16:34+01:00' });

    await expect(app.photoScore).toHaveText('75');
    await expect(app.getText('with current conditions')).toBeVisible();
    await expect(app.focusScore).toHaveText('82');
    await expect(app.ratings).toHaveText(['58', '78', '29']);
  });

  test('leaves out conditions over 3 hours old, which carry their time', async ({ app, device }) => {
    await app.openWithCache({ weather, time: '2027-09-23T14:05+01:00' });
    await device.disconnectNetwork();

    await device.advanceTimeTo('2027-09-23T17:06+01:00');

    await expect(app.currentConditions).toContainText('As of 14:05');
    await expect(app.photoScore).toHaveText('80');
  });
});

test.describe('in Tromsø', () => {
  test('the polar night has no event, time or score', async ({ app }) => {
    await app.openWithCache({ city: TROMSO, time: '2026-12-21T10:00+01:00', weather: POLAR_WEATHER });

    await expect(app.focusCard).toHaveText(/^No sunrise today\s*Polar night\D+$/);
    await expect(app.secondaryCard).toHaveText('No sunset today');
    await expect(app.photoScore).toBeHidden();
  });

  test('the midnight sun has no event, time or score', async ({ app }) => {
    await app.openWithCache({ city: TROMSO, time: '2026-06-21T15:00+02:00', weather: POLAR_WEATHER });

    await expect(app.focusCard).toHaveText(/^No sunset today\s*Midnight sun\D+$/);
    await expect(app.secondaryCard).toHaveText('No sunrise today');
    await expect(app.photoScore).toBeHidden();
  });
});

test('a polar city with no forecast says so beside "No sunrise today"', async ({ app, device }) => {
  await device.disconnectNetwork();

  await app.open({ city: TROMSO, time: '2026-12-21T10:00+01:00' });

  await expect(app.focusCard).toContainText(/No sunrise today.*No forecast yet\. Connect to load\./);
});
