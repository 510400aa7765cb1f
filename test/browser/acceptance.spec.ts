import { expect } from '@playwright/test';
import { SCORE_100, SCORE_50 } from '../support/responses.ts';
import { test } from './support/fixtures.ts';
import { MID_ATLANTIC, NEAR_TROMSO } from './support/positions.ts';

/** Of the two sunsets in the next 48 hours, only today's scores 82. */
const ONE_GOOD_SUNSET = { days: { '2027-09-24': { conditions: SCORE_50 } } };

test('1. Empty app, choose manually', async ({ app }) => {
  await app.open({ city: null });

  await app.getButton('Choose a city').click();
  await app.chooseCity('Lisbon');

  await expect(app.focusCard).toContainText('19:33');
  await expect(app.secondaryCard).toContainText('07:26');
  await expect(app.focusScore).toHaveText('82');
  await expect(app.secondaryScore).toHaveText('26');
  await expect(app.photoScore).toHaveText('80');
  await expect(app.ratings).toHaveText(['58', '78', '29']);
  await expect(app.currentConditions).toContainText(/23°C.*31%.*16 km/);
});

test('2. Location near a supported city', async ({ app, device }) => {
  await device.grantPosition(NEAR_TROMSO);
  await app.open({ city: null });

  await app.getButton('Use my location').click();

  await expect(app.getButton('Tromsø, change city')).toBeVisible();
});

test('3. Location far from every city', async ({ app, device }) => {
  await device.grantPosition(MID_ATLANTIC);
  await app.open({ city: null });

  await app.getButton('Use my location').click();

  await expect(app.getText('No supported city near you')).toBeVisible();
  await expect(app.getHeading('Cities')).toBeVisible();
});

test('4. Location permission denied', async ({ app }) => {
  await app.open({ city: null });

  await app.getButton('Use my location').click();

  await expect(app.getText(/only used to find your nearest city/)).toBeVisible();
  await expect(app.getHeading('Cities')).toBeVisible();
});

test('5. Focus before noon', async ({ app, device }) => {
  await app.openWithCache({ time: '2027-09-23T08:00+01:00', weather: { sunrise: '06:41 AM' } });
  await expect(app.focusCard).toContainText(/Sunrise tomorrow.*06:41/);

  await device.advanceTimeTo('2027-09-23T15:00+01:00');

  await expect(app.focusCard).toContainText(/Sunset today.*19:33/);
});

test('6. Score formula', async ({ app, page }) => {
  await app.open({ weather: { conditions: SCORE_100 } });

  await expect(app.focusScore).toHaveText('100');
  await expect(page.getByTestId('rating-dramatic-sky')).toHaveText('100');
});

test('7. Alert scheduled', async ({ app, backend }) => {
  await app.openWithCache({ weather: { conditions: SCORE_50 }, path: '/settings' });
  await app.getSwitch('Sunset alert').click();
  await expect(app.alertStatus).toContainText('No alert scheduled');
  backend.weather = ONE_GOOD_SUNSET;

  await app.openTab('Today');
  await app.refreshForecast();

  await app.expectAlerts([
    { body: 'Sunset in 1 hour in Lisbon · score 82', fireAt: new Date('2027-09-23T18:33+01:00') },
  ]);
});

test('8. Alert not scheduled', async ({ app }) => {
  await app.open({ weather: ONE_GOOD_SUNSET, path: '/settings' });
  await app.getSwitch('Sunset alert').click();
  await app.expectAlerts([{ body: 'Sunset in 1 hour in Lisbon · score 82' }]);

  await app.setThreshold('Sunset threshold', 85);

  await app.expectAlerts([]);
  await expect(app.alertStatus).toContainText('No alert scheduled');
});

test('9. History chart', async ({ app, backend, page }) => {
  backend.failingHistoryDates = ['2027-09-17'];
  await app.open();

  await app.openTab('History');

  await expect(page.getByTestId('history-bar')).toHaveCount(14);
  await expect(app.historyRows).toHaveCount(7);
  await expect(app.historyRows.filter({ hasText: 'No data' })).toHaveText([/Fri 17/]);
});

test('10. Offline with cache', async ({ app, device, page }) => {
  await app.openWithCache({ time: '2027-09-23T14:05+01:00' });
  await device.disconnectNetwork();
  await device.setTime('2027-09-23T15:40+01:00');

  await page.reload();

  await expect(app.getText('Offline · updated 14:05')).toBeVisible();
  await expect(app.focusScore).toHaveText('82');
});

test('11. Offline without cache', async ({ app, device }) => {
  await device.disconnectNetwork();

  await app.open();

  await expect(app.getText('No forecast yet. Connect to load.')).toBeVisible();
});

test('12. Clear cached data', async ({ app, device, page }) => {
  await app.openWithCache({ path: '/settings' });
  await app.setThreshold('Sunrise threshold', 60);
  await app.setThreshold('Sunset threshold', 85);

  await app.getButton('Clear cached data').click();

  await expect.poll(() => device.listCacheKeys()).toEqual([]);
  await page.reload();
  await expect(app.getSlider('Sunrise threshold')).toHaveAttribute('aria-valuenow', '60');
  await expect(app.getSlider('Sunset threshold')).toHaveAttribute('aria-valuenow', '85');
  await app.openTab('Today');
  await expect(app.getButton('Lisbon, change city')).toBeVisible();
});
