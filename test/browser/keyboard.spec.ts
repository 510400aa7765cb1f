import { expect } from '@playwright/test';
import { test } from './support/fixtures.ts';

const MAX_TAB_PRESS_COUNT = 40;

test.use({ hasTouch: false, isMobile: false });

async function tabToControl(control) {
  await expect(control).toBeVisible();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESS_COUNT; pressCount += 1) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await control.page().keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
}

async function activateControl(control, key) {
  await tabToControl(control);
  await control.page().keyboard.press(key);
}

test('the first run needs only a keyboard', async ({ app, page }) => {
  await app.open({ city: null });

  await activateControl(app.getButton('Choose a city'), 'Enter');
  await tabToControl(app.citySearch);
  await page.keyboard.type('Lisbon');
  await activateControl(app.getButton(/^Lisbon, Portugal/), 'Enter');

  await expect(app.focusScore).toHaveText('82');
});

test('the focused control has a visible outline', async ({ app }) => {
  await app.openWithCache();

  await tabToControl(app.getButton('Refresh forecast'));

  await expect(app.getButton('Refresh forecast')).not.toHaveCSS('outline-style', 'none');
});

for (const key of ['Enter', 'Space']) {
  test(`${key} opens a tab`, async ({ app, page }) => {
    await app.openWithCache();

    await activateControl(page.getByRole('tab', { name: 'Settings' }), key);

    await expect(app.getHeading('Settings')).toBeVisible();
  });

  test(`${key} expands a History day`, async ({ app }) => {
    await app.openWithCache({ path: '/history' });

    await activateControl(app.getButton('Wednesday 22 September'), key);

    await expect(app.getText('Soft Light')).toBeVisible();
  });

  test(`${key} toggles a switch`, async ({ app }) => {
    await app.open({ path: '/settings' });

    await activateControl(app.getSwitch('Sunset alert'), key);

    await expect(app.getSwitch('Sunset alert')).toBeChecked();
  });
}

test('Space checks a radio button', async ({ app }) => {
  await app.open({ path: '/settings' });

  await activateControl(app.getRadio('°F'), 'Space');

  await expect(app.getRadio('°F')).toBeChecked();
});

test('a slider moves in steps of 5 between 0 and 100', async ({ app }) => {
  await app.open({ path: '/settings' });
  const slider = app.getSlider('Sunrise threshold');

  for (const [key, expectedValue] of [
    ['ArrowLeft', '65'],
    ['End', '100'],
    ['ArrowRight', '100'],
    ['Home', '0'],
    ['ArrowDown', '0'],
    ['ArrowUp', '5'],
  ]) {
    await activateControl(slider, key);
    await expect(slider).toHaveAttribute('aria-valuenow', expectedValue);
  }
});
