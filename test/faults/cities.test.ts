import { expect, test } from 'vitest';
import { MINUTE_MS } from '../../src/domain/time/instant.ts';
import { matchLocation } from '../../src/state/actions/match-location.ts';
import { selectCity } from '../../src/state/actions/select-city.ts';
import { locationStatusAtom } from '../../src/state/atoms/cities.ts';
import { historyRowsAtom } from '../../src/state/atoms/history.ts';
import { LISBON, MADRID, OSLO, PORTLAND_MAINE, PORTLAND_OREGON } from '../support/cities.ts';
import { flushPromises } from '../support/flush-promises.ts';
import { launchApp, openApp } from '../support/open-app.ts';
import { listAlertCityIds, listFireTimes, readToday } from '../support/read-app.ts';

// Each test is named for its row of test/cases/faults.tsv.
async function openLisbonInOslo() {
  const context = await openApp({ stub: { current: { temp_c: 18 } } });
  context.weather.stubsByCityId[OSLO.id] = { current: { temp_c: 3 } };
  context.locator.position = { lat: 59.92, lon: 10.74 };
  context.clock.advanceTime(5 * MINUTE_MS);
  return context;
}

test('city-1: a matched city is fetched at once', async () => {
  const { app } = await openLisbonInOslo();
  await matchLocation(app);
  await flushPromises();
  expect(readToday(app)).toMatchObject({ cityId: OSLO.id, tempC: 3 });
});

test("city-1: offline, a matched city never shows the previous city's weather", async () => {
  const { app, weather } = await openLisbonInOslo();
  weather.failure = 'offline';
  await matchLocation(app);
  await flushPromises();
  expect(readToday(app)).toMatchObject({ cityId: OSLO.id, tempC: null, primary: { score: null } });
});

test('city-2: a late response for the previous city changes nothing', async () => {
  const { app, store, scheduler, weather } = await openApp({
    city: MADRID,
    settings: { sunriseAlertOn: true, sunsetAlertOn: true },
  });
  weather.stubsByCityId[OSLO.id] = { current: { temp_c: 3 }, conditions: { humidityPct: 33 } };
  weather.isHoldingResponses = true;
  const lisbonSelection = selectCity(app, LISBON);
  weather.isHoldingResponses = false;
  await selectCity(app, OSLO);

  weather.releaseResponses();
  await lisbonSelection;

  expect(readToday(app)).toMatchObject({ cityId: OSLO.id, tempC: 3 });
  expect(store.get(historyRowsAtom).map(({ sunset }) => sunset.humidityPct)).toEqual(Array(7).fill(33));
  expect(listAlertCityIds(scheduler)).toEqual([OSLO.id]);
});

test('locate-1: with location services off, matching ends and a relaunch does not locate', async () => {
  const { app, store, ports, locator } = await openApp({ city: null });
  expect(await matchLocation(app)).toBe('failed');
  expect(store.get(locationStatusAtom)).toBe('unavailable');

  await selectCity(app, LISBON);
  locator.callCount = 0;
  expect(readToday(await launchApp(ports)).cityId).toBe(LISBON.id);
  expect(locator.callCount).toBe(0);
});

// test/native/adapters/locator.test.ts covers the 15 s timeout.
test('locate-2: a late position does not replace the chosen city', async () => {
  const { app, locator } = await openApp({ city: null });
  let resolvePosition;
  locator.position = new Promise((resolve) => (resolvePosition = resolve));
  const matching = matchLocation(app);
  await selectCity(app, LISBON);

  resolvePosition({ lat: OSLO.lat, lon: OSLO.lon });

  expect(await matching).toBe('superseded');
  expect(readToday(app).cityId).toBe(LISBON.id);
});

test('search-4: a city of the same name gets its own weather, times and alerts', async () => {
  const { app, scheduler, weather } = await openApp({
    city: PORTLAND_OREGON,
    now: '2026-05-03T18:00Z',
    settings: { sunsetAlertOn: true },
  });
  weather.stubsByCityId[PORTLAND_MAINE.id] = { sunset: '07:46 PM' };

  await selectCity(app, PORTLAND_MAINE);

  expect(weather.forecastRequests.at(-1).city).toMatchObject({ lat: 43.66, lon: -70.26 });
  expect(readToday(app)).toMatchObject({ cityId: PORTLAND_MAINE.id, primary: { time: '19:46' } });
  expect(listFireTimes(scheduler)).toEqual(['2026-05-03T22:46Z', '2026-05-04T22:46Z']);
});
