import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { test } from './support/fixtures.ts';
import { FULL_SCREENS, OTHER_STATES } from './support/screen-states.ts';

const MIN_TARGET_SIZE_PX = 48;
const CONTROL_ROLES = ['button', 'link', 'radio', 'slider', 'switch', 'tab', 'textbox'];

function getControls(page) {
  return CONTROL_ROLES.map((role) => page.locator('#root').getByRole(role, { disabled: false })).reduce(
    (controls, locator) => controls.or(locator),
  );
}

async function listAxeViolations(page) {
  // The app has no frames, and legacy mode saves opening a second page for each analysis.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().exclude('#alert-panel').analyze();
  return violations.map(({ id, nodes }) => `${id} on ${nodes.length} elements, first ${nodes[0].html}`);
}

async function listSmallTargets(page) {
  const targets = await getControls(page).evaluateAll((controls) =>
    controls.map((control) => ({
      name: control.ariaLabel ?? control.textContent,
      width: control.offsetWidth,
      height: control.offsetHeight,
      isWeekCell: control.dataset.testid === 'outlook-event',
    })),
  );
  return targets.filter(
    ({ width, height, isWeekCell }) =>
      height < MIN_TARGET_SIZE_PX || (width < MIN_TARGET_SIZE_PX && !isWeekCell),
  );
}

// axe would otherwise measure the contrast of a toast while it fades.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [name, openState] of Object.entries({ ...FULL_SCREENS, ...OTHER_STATES })) {
  test(`${name} has no axe violation and no target under 48 px`, async ({ app, page }) => {
    await openState(app);

    await expect.poll(() => listSmallTargets(page)).toEqual([]);
    expect(await listAxeViolations(page)).toEqual([]);
  });
}

test('Today has no axe violation with a toast and the offline banner', async ({ app, device, page }) => {
  await app.openWithCache();
  await device.disconnectNetwork();
  await app.refreshForecast();
  await expect(app.getText(/^No connection/)).toBeVisible();
  // A toast does not expire while the app is in the background.
  await device.setVisibility('hidden');
  await page.clock.fastForward('00:01');

  expect(await listAxeViolations(page)).toEqual([]);
  await expect(app.getText(/^No connection/)).toBeVisible();
});

test('Today has no axe violation when scrolled under its compact header', async ({ app, page }) => {
  await FULL_SCREENS.Today(app);
  await app.weekCard.scrollIntoViewIfNeeded();
  await expect(app.getText('Sunset today 19:33')).toBeVisible();

  expect(await listAxeViolations(page)).toEqual([]);
});

test('reader-1: the dial and the bars each speak a name and a value', async ({ app, page }) => {
  await app.open();

  for (const name of [
    'Photography score, 80 of 100, Good',
    'Soft Light, 58 of 100, Fair',
    'Dramatic Sky, 78 of 100, Good',
    'Moody Street, 29 of 100, Poor',
  ]) {
    await expect(page.getByRole('img', { name })).toBeVisible();
  }
});

test('reader-1: a History day speaks its values and its true expanded state', async ({ app }) => {
  await app.open({ path: '/history' });
  const day = app.getButton(/^Wednesday 22 September.*Sunrise 07:26, 26 of 100.*Sunset 19:33, 82 of 100/);
  await expect(day).toHaveAttribute('aria-expanded', 'false');

  await day.click();

  await expect(day).toHaveAttribute('aria-expanded', 'true');
});

for (const [name, openScreen] of Object.entries(FULL_SCREENS)) {
  test(`reader-2: every control on ${name} has a role and a name`, async ({ app, page }) => {
    await openScreen(app);

    const focusableWithoutRole = page.locator('#root div[tabindex="0"]:not([role], [inert] *)');
    const unnamedControlPattern = new RegExp(`- '?(${CONTROL_ROLES.join('|')})\\b(?! ")`);
    await expect(focusableWithoutRole).toHaveCount(0);
    expect(await page.locator('#root').ariaSnapshot()).not.toMatch(unnamedControlPattern);
  });

  test(`every control on ${name} is in the tab order`, async ({ app, page }) => {
    await openScreen(app);

    const tabIndexes = await getControls(page).evaluateAll((controls) =>
      controls.map(({ tabIndex }) => tabIndex),
    );

    expect(new Set(tabIndexes)).toEqual(new Set([0]));
  });
}

test('reader-2: the sunrise and sunset controls have different names', async ({ app }) => {
  await app.open({ path: '/settings' });

  for (const kind of ['Sunrise', 'Sunset']) {
    await expect(app.getSwitch(`${kind} alert`)).toHaveCount(1);
    await expect(app.getSlider(`${kind} threshold`)).toHaveCount(1);
  }
});
