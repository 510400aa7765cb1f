import { expect } from '@playwright/test';
import { BERLIN, DELHI, LISBON, LONDON, MADRID, MOSCOW, OSLO, TOKYO, TROMSO } from '../support/cities.ts';
import { test } from './support/fixtures.ts';
import { NEAR_TROMSO } from './support/positions.ts';

test.describe('the city list', () => {
  test.beforeEach(({ app }) => app.openWithCache({ path: '/cities' }));

  test('marks only the selected city', async ({ app }) => {
    await expect(app.getButton(/, selected$/)).toHaveAccessibleName('Lisbon, Portugal, selected');
  });

  for (const [query, expectedRow] of [
    [' TROMSO ', /^Tromsø, Troms, Norway/],
    ['Hallstatt', /^Hallstatt, .*Austria/],
    ['Zion', /^Springdale, Utah, United States, For Zion/],
    ['portland', /^Portland, Maine, United States/],
  ]) {
    test(`finds a place for "${query}"`, async ({ app }) => {
      await app.citySearch.fill(query);

      await expect(app.getButton(expectedRow)).toBeInViewport();
    });
  }

  test('says when nothing matches', async ({ app }) => {
    await app.citySearch.fill('qqqq');

    await expect(app.getText('No matching supported city')).toBeVisible();
    await expect(app.cityRows).toHaveCount(0);
  });

  test('"Match my location" selects the nearest city and returns to Today', async ({ app, device }) => {
    await device.grantPosition(NEAR_TROMSO);

    await app.getButton('Match my location').click();

    await expect(app.getButton('Tromsø, change city')).toBeVisible();
  });

  test("a new city never shows the previous city's weather", async ({ app, backend }) => {
    backend.holdResponses();

    await app.chooseCity('Oslo');

    await expect(app.getButton('Oslo, change city')).toBeVisible();
    await expect(app.focusCard).toContainText('Loading the forecast…');
    await expect(app.currentConditions).not.toContainText('23°C');
  });
});

test.describe('saved places', () => {
  const settings = { savedCities: [LISBON, TOKYO] };

  test('a star saves a city without selecting it', async ({ app }) => {
    await app.open({ path: '/cities' });
    await app.citySearch.fill('Tromsø');

    await app.getButton('Save Tromsø').click();
    await app.getButton('Clear search').click();

    await expect(app.savedCities).toHaveText([/Tromsø.*82/]);
    await expect(app.getButton('Lisbon, Portugal, selected')).toBeVisible();
  });

  test('a second tap on the star removes the city', async ({ app }) => {
    await app.open({ settings, path: '/cities' });

    await app.savedCities.getByRole('button', { name: 'Remove Tokyo' }).click();

    await expect(app.savedCities).toHaveText([/Lisbon/]);
  });

  test('a ninth city is refused with an explanation', async ({ app }) => {
    const savedCities = [BERLIN, DELHI, LONDON, MADRID, MOSCOW, OSLO, TOKYO, TROMSO];
    await app.open({ settings: { savedCities }, path: '/cities' });

    await app.getButton('Save Lisbon').click();

    await expect(app.getText(/^You can save up to 8 places/)).toBeVisible();
    await expect(app.savedCities).toHaveCount(8);
  });

  test('each city is on its own clock', async ({ app }) => {
    await app.open({ settings, path: '/cities' });

    await expect(app.getButton(/^Lisbon.*Sunset today at 19:33, 82/)).toBeVisible();
    await expect(app.getButton(/^Tokyo.*Sunset tomorrow at 19:33, 82/)).toBeVisible();
  });

  test('are fetched only once Cities is shown', async ({ app, backend }) => {
    await app.openWithCache({ settings });
    expect(backend.forecastRequests).toEqual(['Lisbon']);

    await app.openTab('Cities');

    await expect.poll(() => backend.forecastRequests).toEqual(['Lisbon', 'Tokyo']);
  });

  test('one failing city leaves the rest', async ({ app, backend }) => {
    backend.failingCityNames = ['Madrid'];

    await app.open({ settings: { savedCities: [MADRID, OSLO] }, path: '/cities' });

    await expect(app.savedCities).toHaveText([/Madrid.*Couldn't update/, /Oslo.*82/]);
  });

  test('comparing moves no alert', async ({ app }) => {
    await app.open({ settings, path: '/settings' });
    await app.getSwitch('Sunset alert').click();

    await app.openTab('Cities');

    await expect(app.savedCities).toHaveText([/Lisbon.*82/, /Tokyo.*82/]);
    const expectedAlert = { body: 'Sunset in 1 hour in Lisbon · score 82' };
    await app.expectAlerts([expectedAlert, expectedAlert]);
  });

  test('survive "Clear cached data"', async ({ app }) => {
    await app.openWithCache({ settings, path: '/settings' });

    await app.getButton('Clear cached data').click();
    await app.openTab('Cities');

    await expect(app.savedCities).toHaveText([/Lisbon/, /Tokyo/]);
  });
});
