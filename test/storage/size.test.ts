import { expect, test } from 'vitest';
import { listLargestCities } from '../../src/domain/cities/city-catalog.ts';
import { DAY_MS } from '../../src/domain/time/instant.ts';
import { handleScreenShown } from '../../src/state/actions/handle-screen-shown.ts';
import { selectCity } from '../../src/state/actions/select-city.ts';
import { handleAppOpened } from '../../src/state/lifecycle.ts';
import { CIRRUS_DETAILS } from '../support/forecasts.ts';
import { openApp } from '../support/open-app.ts';

function measureBytes(storage) {
  return Buffer.byteLength([...storage.items].flat().join(''));
}

test('storage stays under 500 KB on every day of a year over 200 cities', async () => {
  const cities = listLargestCities(200);
  const { app, clock, scheduler, storage, weather } = await openApp({
    stub: { details: { ...CIRRUS_DETAILS, temp_c: -12.5, wind_kph: 22.5, prior_cloud: 100 } },
    settings: {
      sunriseAlertOn: true,
      sunsetAlertOn: true,
      nightBeforeNoticeOn: true,
      savedCities: cities.slice(0, 8),
    },
  });
  await handleScreenShown(app, 'cities');

  let peakBytes = 0;
  for (let dayIndex = 0; dayIndex < 365; dayIndex++) {
    clock.advanceTime(DAY_MS);
    scheduler.deliverDue();
    await handleAppOpened(app);
    // Visiting 20 cities on one day gives every cached city a full history, which is the largest state.
    const visitedCities = dayIndex % 100 === 0 ? cities.slice(0, 20) : [];
    for (const city of [...visitedCities, cities[dayIndex % cities.length]]) await selectCity(app, city);
    peakBytes = Math.max(peakBytes, measureBytes(storage));
  }

  expect(new Set(weather.historyRequests.map(({ city }) => city.id)).size).toBeGreaterThanOrEqual(200);
  expect(peakBytes).toBeLessThan(500_000);
});
