import { expect } from '@playwright/test';
import { listLargestCities } from '../../src/domain/cities/city-catalog.ts';
import { test } from './support/fixtures.ts';
import { FULL_SCREENS, OTHER_STATES } from './support/screen-states.ts';
import { listTextFaults } from './support/text-faults.ts';
import { DESKTOP, SMALL_PHONE } from './support/viewports.ts';

const TWELVE_HOUR_CLOCK = { settings: { clockFormat: '12h' } };

function findCityWithLongestName() {
  return listLargestCities(Infinity).reduce((longest, city) =>
    city.name.length > longest.name.length ? city : longest,
  );
}

async function doubleTextSize(page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
}

async function expectReadableText(page) {
  await page.evaluate(() => document.fonts.ready);
  await expect.poll(() => page.evaluate(listTextFaults)).toEqual([]);
}

test.describe('at 320 px', () => {
  test.use({ viewport: SMALL_PHONE });

  for (const [name, openScreen] of Object.entries(FULL_SCREENS)) {
    test(`${name} is readable`, async ({ app, page }) => {
      await openScreen(app);

      await expectReadableText(page);
    });

    test(`${name} is readable with the 12-hour clock`, async ({ app, page }) => {
      await openScreen(app, TWELVE_HOUR_CLOCK);

      await expectReadableText(page);
    });
  }

  for (const name of ['Today', 'Cities', 'History']) {
    test(`${name} is readable with the longest city name`, async ({ app, page }) => {
      await FULL_SCREENS[name](app, { city: findCityWithLongestName() });

      await expectReadableText(page);
    });
  }
});

test.describe('at 320 px with double text size', () => {
  test.use({ viewport: SMALL_PHONE });
  test.beforeEach(({ page }) => doubleTextSize(page));

  test('font-1: body text grows from 15 px to 30 px', async ({ app }) => {
    await app.open();

    await expect(app.getText('Shooting window')).toHaveCSS('font-size', '30px');
  });

  test('font-1: Today scrolls to its last line', async ({ app, page }) => {
    await FULL_SCREENS.Today(app);

    await app.focusCard.hover();
    await page.mouse.wheel(0, 10_000);

    await expect(page.getByRole('link', { name: 'Open-Meteo' })).toBeInViewport({ ratio: 1 });
  });

  for (const [name, openState] of Object.entries({ ...FULL_SCREENS, ...OTHER_STATES })) {
    test(`font-1: ${name} is readable`, async ({ app, page }) => {
      await openState(app, TWELVE_HOUR_CLOCK);

      await expectReadableText(page);
    });
  }
});

test.describe('on a desktop', () => {
  test.use({ viewport: DESKTOP, isMobile: false, hasTouch: false });

  test('Today has a navigation rail and two columns', async ({ app, page }) => {
    await FULL_SCREENS.Today(app);

    const rail = await page.getByRole('tablist').boundingBox();
    const leftCard = await app.focusCard.boundingBox();
    const rightCard = await app.skyColorCard.boundingBox();

    expect(leftCard.x).toBeGreaterThan(rail.x + rail.width);
    expect(rightCard.x).toBeGreaterThan(leftCard.x + leftCard.width);
    expect(rightCard.y).toBe(leftCard.y);
  });

  for (const [name, openScreen] of Object.entries(FULL_SCREENS)) {
    test(`${name} is readable`, async ({ app, page }) => {
      await openScreen(app);

      await expectReadableText(page);
    });
  }
});
