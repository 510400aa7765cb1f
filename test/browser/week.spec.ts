import { expect } from '@playwright/test';
import { SCORE_100, SCORE_50 } from '../support/responses.ts';
import { test } from './support/fixtures.ts';
import { LIT_CIRRUS } from './support/weather.ts';

const weather = {
  days: {
    '2027-09-25': { morningConditions: SCORE_100, details: LIT_CIRRUS },
    '2027-09-27': { conditions: SCORE_50 },
  },
};

test.beforeEach(({ app }) => app.openWithCache({ weather }));

test('shows all 14 events with score and band', async ({ app }) => {
  const usualDay = ['26Poor', '82Good'];
  const saturday = ['100Great', '82Good'];
  const monday = ['26Poor', '50Poor'];

  await expect(app.weekCells).toHaveText(
    [usualDay, usualDay, saturday, usualDay, monday, usualDay, usualDay].flat(),
  );
});

test('marks the events with the best chance of colour', async ({ app }) => {
  await expect(app.getButton('Best chance of colour')).toHaveText(['100Great', '82Good']);
});

test('names the best event', async ({ app }) => {
  await expect(app.weekCard).toContainText('Best: Saturday sunrise');
  await expect(app.getButton('best of the week')).toHaveAccessibleName(/^Sunrise Saturday/);
});

test('chooses the best event by the rating under "Alert me for"', async ({ app }) => {
  await app.openTab('Settings');
  await app.getRadio('Soft Light').click();
  await app.openTab('Today');

  await expect(app.weekCard).toContainText('Best: Monday sunset');
});

test('marks later days as less sure, with no percentage', async ({ app }) => {
  await expect(app.weekCard).toContainText('less sure');
  await expect(app.weekCard).not.toContainText('%');
});

test('disables a past event', async ({ app }) => {
  await expect(app.getButton(/^Sunrise today.*past$/)).toBeDisabled();
});

test('a tap brings an event into focus with its dial, ratings, sky colour and light', async ({ app }) => {
  await app.getButton('Sunrise Saturday').click();

  await expect(app.focusCard).toContainText('Sunrise Saturday');
  await expect(app.focusCard).toBeInViewport({ ratio: 1 });
  await expect(app.photoScore).toHaveText('100');
  await expect(app.ratings).toHaveText(['65', '100', '15']);
  await expect(app.skyColorCard).toContainText('Best chance of colour');
  await expect(app.lightCard).toContainText('Morning light');
});

test('one tap returns to now', async ({ app }) => {
  await app.getButton('Sunrise Saturday').click();

  await app.getButton('Back to now').click();

  await expect(app.focusCard).toContainText('Sunset today');
});
