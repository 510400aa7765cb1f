import { expect } from '@playwright/test';
import { LISBON } from '../support/cities.ts';
import { test } from './support/fixtures.ts';
import { swipeFinger } from './support/swipe.ts';

const path = '/settings';

/** Returns a handle to an array that receives the key of each later storage write. */
function recordStorageWrites(page) {
  return page.evaluateHandle(() => {
    const writtenKeys = [];
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      writtenKeys.push(key);
      setItem.call(this, key, value);
    };
    return writtenKeys;
  });
}

async function dragSlider(slider, fromValue, toValue) {
  const { mouse } = slider.page();
  const { x, y, width, height } = await slider.boundingBox();
  await mouse.move(x + (width * fromValue) / 100, y + height / 2);
  await mouse.down();
  await mouse.move(x + (width * toValue) / 100, y + height / 2, { steps: 14 });
  await mouse.up();
}

test('°F converts temperatures', async ({ app }) => {
  await app.open({ path, weather: { details: { temp_c: 20 } } });

  await app.getRadio('°F').click();
  await app.openTab('Today');

  await expect(app.currentConditions).toContainText(/73°F.*16 km/);
  await expect(app.lightCard).toContainText('68°F');
});

test('mi converts visibility and wind', async ({ app }) => {
  await app.open({ path, weather: { details: { wind_kph: 16 } } });

  await app.getRadio('mi').click();
  await app.openTab('Today');

  await expect(app.currentConditions).toContainText(/23°C.*9\.9 mi/);
  await expect(app.lightCard).toContainText('wind 10 mph');
});

test('the 12-hour clock applies to every tab', async ({ app }) => {
  await app.open({ path, settings: { savedCities: [LISBON] } });
  await app.getSwitch('Sunset alert').click();

  await app.getRadio('12-hour').click();

  for (const tab of ['Today', 'Cities', 'History', 'Settings']) {
    await app.openTab(tab);
    await expect(app.getText(/7:33\sPM/).first()).toBeVisible();
    await expect(app.getText(/\b(0\d|1[3-9]|2[0-3]):\d\d/)).toHaveCount(0);
  }
});

test('scrolling from a slider leaves its threshold', async ({ app, page }) => {
  await app.open({ path });
  const slider = app.getSlider('Sunset threshold');
  const { x, y } = await slider.boundingBox();

  await swipeFinger(page, { x: x + 15, y: y + 24 }, { x: 0, y: -200 });

  await expect.poll(async () => (await slider.boundingBox()).y).toBeLessThan(y);
  await expect(slider).toHaveAttribute('aria-valuenow', '70');
});

test('a finger drags a slider', async ({ app, page }) => {
  await app.open({ path, settings: { sunsetAlertOn: true } });
  await expect(app.alertStatus).toContainText('Next alert');
  const { x, y, width } = await app.getSlider('Sunset threshold').boundingBox();

  await swipeFinger(page, { x: x + 0.7 * width, y: y + 24 }, { x: 0.3 * width, y: 0 });

  await app.expectAlerts([]);
});

test('a slider drag writes the settings once', async ({ app, page }) => {
  await app.openWithCache({ path });
  const writtenKeys = await recordStorageWrites(page);

  await dragSlider(app.getSlider('Sunset threshold'), 70, 0);

  await expect(app.getSlider('Sunset threshold')).toHaveAttribute('aria-valuenow', '0');
  await expect
    .poll(() => writtenKeys.evaluate((keys) => keys.filter((key) => key === 'settings')))
    .toHaveLength(1);
});

test("a minute's tick writes nothing", async ({ app, device, page }) => {
  await app.openWithCache();
  const writtenKeys = await recordStorageWrites(page);

  await device.advanceTimeTo('2027-09-23T15:41+01:00');

  await expect(app.focusCard).toContainText('in 3 h 52 min');
  expect(await writtenKeys.jsonValue()).toEqual([]);
});
