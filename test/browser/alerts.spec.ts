import { expect } from '@playwright/test';
import { TROMSO } from '../support/cities.ts';
import { SCORE_100 } from '../support/responses.ts';
import { test } from './support/fixtures.ts';
import { LIT_CIRRUS, LOW_STRATUS, POLAR_WEATHER } from './support/weather.ts';

const THURSDAY_SUNSET_ALERT = { fireAt: new Date('2027-09-23T18:33+01:00') };
const FRIDAY_SUNSET_ALERT = { fireAt: new Date('2027-09-24T18:33+01:00') };

async function openWithAlertOn(app, switchName, scenario) {
  await app.openWithCache({ ...scenario, path: '/settings' });
  await app.getSwitch(switchName).click();
  await expect(app.getSwitch(switchName)).toBeChecked();
}

test.describe('the alert status', () => {
  test('says that alerts start off', async ({ app }) => {
    await app.open({ path: '/settings' });

    await expect(app.alertStatus).toHaveText(/^Alerts are off/);
    await expect(app.getSwitch('Sunrise alert')).not.toBeChecked();
    await expect(app.getSwitch('Sunset alert')).not.toBeChecked();
  });

  test('names the next alert', async ({ app }) => {
    await openWithAlertOn(app, 'Sunset alert', { time: '2027-09-23T22:00+01:00' });

    await expect(app.alertStatus).toContainText('Next alert: Sunset tomorrow, 18:33');
  });

  test('gives a coverage of 48 hours', async ({ app }) => {
    await openWithAlertOn(app, 'Sunset alert');

    await expect(app.alertStatus).toContainText('Alerts covered until Sat 15:40');
  });

  test('says that no score reaches the threshold', async ({ app }) => {
    await openWithAlertOn(app, 'Sunrise alert');

    await expect(app.alertStatus).toContainText(/No alert scheduled.*reaches your threshold/);
  });

  test('says that the sun does not rise in the polar night', async ({ app }) => {
    await openWithAlertOn(app, 'Sunrise alert', {
      city: TROMSO,
      time: '2026-12-21T10:00+01:00',
      weather: POLAR_WEATHER,
      settings: { sunriseThreshold: 0 },
    });

    await expect(app.alertStatus).toContainText("The sun doesn't rise or set");
    await app.expectAlerts([]);
  });
});

test.describe('pending alerts', () => {
  test.beforeEach(async ({ app }) => {
    await openWithAlertOn(app, 'Sunset alert');
    await app.expectAlerts([THURSDAY_SUNSET_ALERT, FRIDAY_SUNSET_ALERT]);
  });

  test('are canceled by their switch', async ({ app }) => {
    await app.getSwitch('Sunset alert').click();

    await app.expectAlerts([]);
  });

  test('move to a newly chosen city', async ({ app }) => {
    await app.openTab('Cities');

    await app.chooseCity('Madrid');

    await app.expectAlerts([
      { body: 'Sunset in 1 hour in Madrid · score 82', fireAt: new Date('2027-09-23T18:33+02:00') },
      { body: 'Sunset in 1 hour in Madrid · score 82', fireAt: new Date('2027-09-24T18:33+02:00') },
    ]);
  });

  test('survive "Clear cached data"', async ({ app }) => {
    await app.getButton('Clear cached data').click();

    await expect(app.getText('Cached data cleared')).toBeVisible();
    await app.expectAlerts([THURSDAY_SUNSET_ALERT, FRIDAY_SUNSET_ALERT]);
  });

  test('are rebuilt when the app is reopened', async ({ app, page }) => {
    await page.reload();

    await app.expectAlerts([THURSDAY_SUNSET_ALERT, FRIDAY_SUNSET_ALERT]);
    await expect(app.alertStatus).toContainText('Next alert: Sunset today, 18:33');
  });

  test('open Today when delivered and tapped', async ({ app, device }) => {
    await device.advanceTimeTo('2027-09-23T18:33+01:00');

    await app.deliveredAlert.click();

    await expect(app.focusCard).toBeVisible();
  });

  test('scroll Today to the top when tapped', async ({ app, device }) => {
    await app.openTab('Today');
    await app.weekCard.scrollIntoViewIfNeeded();
    await app.openTab('Settings');
    await device.advanceTimeTo('2027-09-23T18:33+01:00');

    await app.deliveredAlert.click();

    await expect(app.focusCard).toBeInViewport({ ratio: 1 });
  });
});

test('the night-before notice comes at 21:00, in addition to the dawn alert', async ({ app }) => {
  const weather = { days: { '2027-09-24': { morningConditions: SCORE_100 } } };
  await openWithAlertOn(app, 'Sunrise alert', { weather });

  await app.getSwitch('Night-before notice').click();

  await app.expectAlerts([
    { body: 'Sunrise tomorrow at 07:26 in Lisbon · score 100', fireAt: new Date('2027-09-23T21:00+01:00') },
    { body: 'Sunrise in 1 hour in Lisbon · score 100', fireAt: new Date('2027-09-24T06:26+01:00') },
  ]);
});

test.describe('a test alert', () => {
  test.beforeEach(async ({ app }) => {
    await app.open({ path: '/settings' });
    await app.getButton('Send a test alert').click();
    await app.expectAlerts([{ title: 'Test alert' }]);
  });

  test('is delivered', async ({ app, device }) => {
    await device.advanceTimeTo('2027-09-23T15:40:10+01:00');

    await expect(app.deliveredAlert).toContainText('Test alert');
  });

  test('survives a rebuild', async ({ app }) => {
    await app.getSwitch('Sunset alert').click();

    await app.expectAlerts([{ title: 'Test alert' }, THURSDAY_SUNSET_ALERT, FRIDAY_SUNSET_ALERT]);
  });
});

test.describe('"Alert me for"', () => {
  const weather = { details: LOW_STRATUS, days: { '2027-09-24': { details: LIT_CIRRUS } } };

  test('the prediction score puts the verdict in the title', async ({ app }) => {
    await openWithAlertOn(app, 'Sunset alert', { weather });

    await app.expectAlerts([
      { title: 'Little colour likely · Sunset 19:33' },
      { title: 'Best chance of colour · Sunset 19:33' },
    ]);
  });

  test('a rating compares that rating with the threshold', async ({ app }) => {
    await openWithAlertOn(app, 'Sunrise alert');

    await app.getRadio('Soft Light').click();

    const expectedAlert = { body: 'Sunrise in 1 hour in Lisbon · Soft Light 95' };
    await app.expectAlerts([expectedAlert, expectedAlert]);
  });

  test('sky colour alerts only for its top band by default', async ({ app }) => {
    await openWithAlertOn(app, 'Sunset alert', { weather });

    await app.getRadio('Sky colour').click();

    await app.expectAlerts([FRIDAY_SUNSET_ALERT]);
  });

  test('sky colour keeps thresholds of its own', async ({ app }) => {
    await app.open({ settings: { alertMetric: 'skyColor' }, path: '/settings' });

    await app.setThreshold('Sunset threshold', 20);

    await app.getRadio('Prediction score').click();
    await expect(app.getSlider('Sunset threshold')).toHaveAttribute('aria-valuenow', '70');
    await app.getRadio('Sky colour').click();
    await expect(app.getSlider('Sunset threshold')).toHaveAttribute('aria-valuenow', '20');
  });
});
