import { expect } from '@playwright/test';
import { SCORE_100 } from '../support/responses.ts';
import { test } from './support/fixtures.ts';
import { swipeFinger } from './support/swipe.ts';

const UNAVAILABLE_TOAST = /^The forecast service is unavailable/;

function pullDown(page) {
  return swipeFinger(page, { x: 195, y: 150 }, { x: 0, y: 200 });
}

test('the first load shows no score until the response arrives', async ({ app, backend }) => {
  const releaseResponses = backend.holdResponses();
  await app.open();
  await expect(app.focusCard).toContainText('Loading the forecast…');
  await expect(app.focusScore).toBeHidden();

  releaseResponses();

  await expect(app.focusScore).toHaveText('82');
});

test.describe('a changed forecast', () => {
  test.beforeEach(async ({ app, backend }) => {
    await app.openWithCache();
    await expect(app.focusScore).toHaveText('82');
    backend.weather = { conditions: SCORE_100 };
  });

  test('loads on pull to refresh', async ({ app, page }) => {
    await pullDown(page);

    await expect(app.focusScore).toHaveText('100');
  });

  test('loads on a tap of the refresh button', async ({ app }) => {
    await app.refreshForecast();

    await expect(app.focusScore).toHaveText('100');
  });

  test('loads by itself once the cache is over 30 minutes old', async ({ app, device }) => {
    await device.advanceTimeTo('2027-09-23T16:11+01:00');

    await expect(app.focusScore).toHaveText('100');
  });

  test('is not requested on a second open within 30 minutes', async ({ app, backend, device, page }) => {
    await device.setTime('2027-09-23T16:09+01:00');

    await page.reload();

    await expect(app.getText('Updated 15:40')).toBeVisible();
    expect(backend.forecastRequests).toHaveLength(1);
  });
});

test.describe('a failing backend', () => {
  test.beforeEach(async ({ app, backend }) => {
    await app.openWithCache();
    backend.forecastRequests = [];
  });

  for (const [name, response, toast, requestCount] of [
    ['a 503 is retried once', { status: 503 }, UNAVAILABLE_TOAST, 2],
    ['a 403 is not retried', { status: 403 }, /refused the request/, 1],
    ['a 429 is not retried', { status: 429 }, /refused the request/, 1],
    ['an invalid response is rejected', { json: { forecast: {} } }, /unreadable reply/, 1],
  ]) {
    test(`${name}, shows one toast and keeps the cache`, async ({ app, backend }) => {
      backend.errorResponse = response;

      await app.refreshForecast();

      await expect(app.getText(toast)).toHaveCount(1);
      await expect(app.getText("Couldn't update · updated 15:40")).toBeVisible();
      await expect(app.focusScore).toHaveText('82');
      expect(backend.forecastRequests).toHaveLength(requestCount);
    });
  }

  test('a request that times out is retried once', async ({ app, backend, page }) => {
    backend.holdResponses();

    await app.refreshForecast();
    for (const requestCount of [1, 2]) {
      await expect.poll(() => backend.forecastRequests).toHaveLength(requestCount);
      await page.clock.fastForward('00:10');
    }

    await expect(app.getText(/took too long/)).toBeVisible();
    await expect(app.focusScore).toHaveText('82');
    expect(backend.forecastRequests).toHaveLength(2);
  });

  test('a second failed automatic refresh shows no toast', async ({ app, backend, device }) => {
    backend.errorResponse = { status: 503 };
    await device.advanceTimeTo('2027-09-23T16:11+01:00');
    await expect(app.getText(UNAVAILABLE_TOAST)).toBeVisible();
    const releaseResponses = backend.holdResponses();
    await device.advanceTimeTo('2027-09-23T16:41+01:00');
    await expect(app.getText(UNAVAILABLE_TOAST)).toBeHidden();
    await expect(app.getText('Updating…')).toBeVisible();

    releaseResponses();

    await expect(app.getText('Updating…')).toBeHidden();
    // A retrying assertion would also pass once a wrongly shown toast had expired.
    expect(await app.getText(UNAVAILABLE_TOAST).count()).toBe(0);
  });

  test('an unreachable backend is not reported as offline', async ({ app, backend }) => {
    backend.isReachable = false;

    await app.refreshForecast();

    await expect(app.getText("Couldn't update · updated 15:40")).toBeVisible();
  });
});

test.describe('offline with a cache', () => {
  test.beforeEach(async ({ app, device }) => {
    await app.openWithCache();
    await device.disconnectNetwork();
  });

  test('a refresh shows one toast and the banner', async ({ app }) => {
    await app.refreshForecast();

    await expect(app.getText(/^No connection/)).toHaveCount(1);
    await expect(app.getText('Offline · updated 15:40')).toBeVisible();
  });

  test('opening the app shows the banner although no refresh is due', async ({ app, page }) => {
    await page.reload();

    await expect(app.getText('Offline · updated 15:40')).toBeVisible();
  });

  test('the banner carries the date on the next day', async ({ app, device }) => {
    await device.advanceTimeTo('2027-09-24T09:00+01:00');

    await expect(app.getText('Offline · updated 23 Sep, 15:40')).toBeVisible();
  });

  test('reconnecting refreshes and removes the banner', async ({ app, device }) => {
    await device.advanceTimeTo('2027-09-23T16:20+01:00');
    await expect(app.getText(/^Offline/)).toBeVisible();

    await device.reconnectNetwork();

    await expect(app.getText('Updated 16:20')).toBeVisible();
    await expect(app.getText(/^Offline/)).toBeHidden();
  });
});

test.describe("the device computes Lisbon's sunset of 23 September", () => {
  const EXPECTED_CARD = /19:33.*No score.*18:48–20:03.*No forecast yet\. Connect to load\./;

  test('with no forecast', async ({ app, device }) => {
    await device.disconnectNetwork();

    await app.open();

    await expect(app.focusCard).toContainText(EXPECTED_CARD);
  });

  test('when the forecast has run out', async ({ app, device }) => {
    await app.openWithCache({ time: '2027-09-10T15:40+01:00' });
    await device.disconnectNetwork();

    await device.advanceTimeTo('2027-09-23T15:40+01:00');

    await expect(app.focusCard).toContainText(EXPECTED_CARD);
    await expect(app.currentConditions).toBeHidden();
  });
});

test.describe("the age of the backend's weather", () => {
  const source = { credit: 'Open-Meteo', fetched_at: Date.parse('2027-09-23T10:00+01:00') };

  test('is not shown at 3 hours', async ({ app }) => {
    await app.open({ weather: { source }, time: '2027-09-23T13:00+01:00' });

    await expect(app.getText('Updated 13:00')).toBeVisible();
    await expect(app.getText(/^Weather data is/)).toBeHidden();
  });

  test('is shown over 3 hours', async ({ app }) => {
    await app.open({ weather: { source }, time: '2027-09-23T15:00+01:00' });

    await expect(app.getText('Weather data is 5 h old · from 10:00')).toBeVisible();
  });
});
