import { expect } from '@playwright/test';
import { TROMSO } from '../support/cities.ts';
import { test } from './support/fixtures.ts';
import { NEAR_TROMSO } from './support/positions.ts';

/** Matches either coordinate of NEAR_TROMSO at two or more decimals. */
const DEVICE_POSITION_PATTERN = /69\.74|18\.94/;

async function matchLocation(app, device) {
  await device.grantPosition(NEAR_TROMSO);
  await app.open({ city: null });
  await app.getButton('Use my location').click();
  await expect.poll(() => device.listCacheKeys()).toHaveLength(8);
}

test("requests carry the city's coordinates and never the device's", async ({ app, device, page }) => {
  const requests = [];
  page.on('request', (request) => requests.push([request.url(), request.headers(), request.postData()]));

  await matchLocation(app, device);

  expect(JSON.stringify(requests)).toContain(`lat=${TROMSO.lat}&lon=${TROMSO.lon}`);
  expect(JSON.stringify(requests)).not.toMatch(DEVICE_POSITION_PATTERN);
});

test("storage holds the matched city and never the device's position", async ({ app, context, device }) => {
  await matchLocation(app, device);

  const storedText = JSON.stringify(await context.storageState({ indexedDB: true }));

  expect(storedText).toContain(TROMSO.id);
  expect(storedText).not.toMatch(DEVICE_POSITION_PATTERN);
});
