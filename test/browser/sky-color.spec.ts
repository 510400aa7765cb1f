import { expect } from '@playwright/test';
import { SCORE_100 } from '../support/responses.ts';
import { test } from './support/fixtures.ts';
import { PHONE_SAFE_AREA } from './support/viewports.ts';
import { CLOUDLESS, LIT_CIRRUS, LOW_STRATUS, SHADED_CIRRUS } from './support/weather.ts';

test.use({ viewport: PHONE_SAFE_AREA });

test.describe('the verdict', () => {
  for (const [sky, details, expectedVerdict] of [
    ['lit cirrus', LIT_CIRRUS, 'Best chance of colour: high cloud may glow.'],
    ['shaded cirrus', SHADED_CIRRUS, 'Little colour likely: cloud blocks the sunlight.'],
    ['a cloudless sky', CLOUDLESS, 'Clear sky: no cloud to catch the colour.'],
  ]) {
    test(`gives its cause for ${sky}`, async ({ app }) => {
      await app.open({ weather: { details } });

      await expect(app.focusVerdict).toHaveText(expectedVerdict);
    });
  }

  test('contradicts a prediction score of 100 under low stratus', async ({ app }) => {
    await app.open({ weather: { conditions: SCORE_100, details: LOW_STRATUS } });

    await expect(app.focusScore).toHaveText('100');
    await expect(app.focusVerdict).toHaveText('Little colour likely: the cloud is low and grey.');
  });

  test('of the secondary card is its own', async ({ app }) => {
    await app.open({ weather: { details: LOW_STRATUS, days: { '2027-09-24': { details: LIT_CIRRUS } } } });

    await expect(app.secondaryVerdict).toContainText('Best chance of colour');
  });

  test('is on both cards without scrolling', async ({ app }) => {
    await app.open({ weather: { details: LOW_STRATUS } });

    await expect(app.focusVerdict).toBeInViewport({ ratio: 1 });
    await expect(app.secondaryVerdict).toBeInViewport({ ratio: 1 });
  });
});

test.describe('the Sky colour card', () => {
  test('describes the cloud layers and the light path', async ({ app }) => {
    await app.open({ weather: { details: LIT_CIRRUS } });

    await expect(app.skyColorCard.getByRole('img', { name: 'low 0%, mid 0%, high 60%' })).toBeVisible();
    await expect(app.skyColorCard).toContainText('A clear path lights the high cloud above you.');
  });

  test('puts the peak for high cloud just after the 19:33 sunset', async ({ app }) => {
    await app.open({ weather: { details: LIT_CIRRUS } });

    await expect(app.skyColorCard).toContainText(/should peak 19:(3[3-9]|4\d)–19:[45]\d/);
  });

  test('says so when the light path is missing', async ({ app }) => {
    await app.open({ weather: { details: { ...LIT_CIRRUS, light_path: undefined } } });

    await expect(app.skyColorCard).toContainText('No data on cloud towards the sun');
  });

  test('is absent without layer data', async ({ app }) => {
    await app.open();

    await expect(app.focusCard).toContainText('Enough cloud to catch colour, and no rain.');
    await expect(app.lightCard).toBeVisible();
    await expect(app.skyColorCard).toBeHidden();
  });
});

test.describe('a weather note', () => {
  for (const [note, friday] of [
    ['Fog likely', { morningConditions: { visKm: 0.8 } }],
    ['Mist possible', { morningConditions: { humidityPct: 90 }, details: { temp_c: 10, wind_kph: 5 } }],
    ['Rain likely', { morningConditions: { rainChancePct: 80 } }],
    ['Strong wind', { details: { wind_kph: 50 } }],
    ['Frost likely', { details: { temp_c: -3 } }],
  ]) {
    test(`"${note}" is only on the card that it concerns`, async ({ app }) => {
      await app.open({ weather: { days: { '2027-09-24': friday } } });

      await expect(app.secondaryCard).toContainText(note);
      await expect(app.focusCard).not.toContainText(note);
    });
  }
});
