import { expect } from '@playwright/test';
import { LISBON, LONDON, MADRID } from '../support/cities.ts';
import { SCORE_100, SCORE_50, SCORE_82 } from '../support/responses.ts';
import { test } from './support/fixtures.ts';
import { PHONE_SAFE_AREA } from './support/viewports.ts';
import { LIT_CIRRUS } from './support/weather.ts';

test.use({ viewport: PHONE_SAFE_AREA });

test('at 22:00, deciding on an alarm takes no tap and no scroll', async ({ app }) => {
  await app.open({ time: '2027-09-23T22:00+01:00', weather: { details: LIT_CIRRUS } });

  await expect(app.secondaryScore).toHaveText('26');
  for (const text of [
    'Sunrise tomorrow',
    '07:26',
    'in 9 h 26 min',
    '06:56–08:11',
    'Fog likely',
    'Best chance of colour',
  ]) {
    await expect(app.secondaryCard.getByText(text)).toBeInViewport({ ratio: 1 });
  }
});

test('at 22:00, the sunrise needs no scroll on a short phone either', async ({ app, page }) => {
  await page.setViewportSize({ width: 375, height: 647 });

  await app.open({ time: '2027-09-23T22:00+01:00', weather: { details: LIT_CIRRUS } });

  await expect(app.secondaryVerdict).toBeInViewport({ ratio: 1 });
});

test('finding the best morning takes no tap, even when a sunset scores higher', async ({ app }) => {
  await app.open({
    weather: { conditions: SCORE_100, days: { '2027-09-26': { morningConditions: SCORE_82 } } },
  });

  await expect(app.getText('Best sunrise: Sunday')).toBeVisible();
});

test('choosing between three saved places for tonight takes one tap', async ({ app, backend }) => {
  backend.weatherByCityName = { London: { conditions: SCORE_50 }, Madrid: { conditions: SCORE_100 } };
  await app.open({ settings: { savedCities: [LISBON, LONDON, MADRID] } });

  await app.openTab('Cities');

  await expect(app.savedCities).toHaveText([/Lisbon.*82/, /London.*50/, /Madrid.*100/]);
  await expect(app.savedCities.filter({ hasText: '19:33 · Best' })).toHaveText([/Madrid/]);
  await expect(app.savedCities.last()).toBeInViewport({ ratio: 1 });
});
