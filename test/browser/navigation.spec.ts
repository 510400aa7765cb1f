import { expect } from '@playwright/test';
import { test } from './support/fixtures.ts';

test.describe('without a city', () => {
  test('the app offers two buttons and nothing else', async ({ app, backend, page }) => {
    await app.open({ city: null });

    await expect(page.getByRole('button')).toHaveText(['Use my location', 'Choose a city']);
    await expect(page.getByRole('tab')).toHaveCount(0);
    expect(backend.forecastRequests).toEqual([]);
  });

  test("the browser's back button returns from the city list", async ({ app, page }) => {
    await app.open({ city: null });
    await app.getButton('Choose a city').click();
    await expect(page).toHaveURL('/choose-city');

    await page.goBack();

    await expect(app.getButton('Use my location')).toBeVisible();
  });

  for (const path of ['/cities', '/history', '/settings', '/unknown']) {
    test(`${path} opens the first run`, async ({ app }) => {
      await app.open({ city: null, path });

      await expect(app.getButton('Use my location')).toBeVisible();
    });
  }
});

test.describe('with a city', () => {
  test('there are four tabs', async ({ app, page }) => {
    await app.open();

    await expect(page.getByRole('tab')).toHaveText(['Today', 'Cities', 'History', 'Settings']);
  });

  for (const path of ['/welcome', '/choose-city', '/unknown/page']) {
    test(`${path} opens Today`, async ({ app }) => {
      await app.open({ path });

      await expect(app.focusCard).toBeVisible();
    });
  }

  test("the browser's back button returns from a tab to Today", async ({ app, page }) => {
    await app.open();
    await app.openTab('Settings');
    await expect(page).toHaveURL('/settings');

    await page.goBack();

    await expect(app.focusCard).toBeVisible();
  });
});

test('a reload keeps the tab, the settings, the city and the saved places', async ({ app, device, page }) => {
  await app.open({ city: null });
  await app.getButton('Choose a city').click();
  await app.chooseCity('Lisbon');
  await app.openTab('Cities');
  await app.getButton('Save Lisbon').click();
  await app.openTab('Settings');
  await app.getSwitch('Sunset alert').click();
  await app.getRadio('°F').click();
  await expect.poll(async () => (await device.readStorage()).settings).toContain('"tempUnit":"F"');

  await page.reload();

  await expect(app.getSwitch('Sunset alert')).toBeChecked();
  await expect(app.getRadio('°F')).toBeChecked();
  await app.openTab('Cities');
  await expect(app.savedCities.getByRole('button', { name: 'Lisbon, Portugal, selected' })).toBeVisible();
});
