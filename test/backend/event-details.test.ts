import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/instant.ts';
import { getConstantValue, overrideValues } from './fake-values.ts';
import { createErrorFault, hang, sendHtml502 } from './provider-faults.ts';
import { findCity, startTestBackend } from './test-backend.ts';

const LISBON = findCity('Lisbon');
const PORTO = findCity('Porto');
const CLOUD = { low: 5, mid: 10, high: 25 };
const EXPECTED_DETAILS = {
  temp_c: 18.4,
  wind_kph: 12.6,
  precip_mm: 0.1,
  prior_cloud: 36,
  aod: 0.14,
  cloud: CLOUD,
  light_path: [50, 150, 250, 400].map((distanceKm) => ({ distance_km: distanceKm, cloud: CLOUD })),
};

async function getDetails(backend, city = LISBON) {
  return (await backend.getForecast(city)).forecast.forecastday[0].details;
}

test("a city's first forecast has every detail for both events", async () => {
  const backend = await startTestBackend();

  expect(await getDetails(backend)).toEqual({ sunrise: EXPECTED_DETAILS, sunset: EXPECTED_DETAILS });
});

test('the oldest history day has every detail', async () => {
  const backend = await startTestBackend({ time: '2027-09-23T12:00Z' });

  const { forecast } = await backend.getHistory(LISBON, '2027-09-16');

  expect(forecast.forecastday[0].details.sunrise).toEqual(EXPECTED_DETAILS);
});

test('prior_cloud is the mean cover from 6 to 3 hours before the event', async () => {
  const getValue = overrideValues({ cloud_cover: (time) => 2 * new Date(time).getUTCHours() });
  const backend = await startTestBackend({ time: '2027-09-23T12:00Z', getValue });

  // Sunrise is near 06:25Z, so the hours are 00Z to 03Z, with cover 0, 2, 4 and 6.
  expect((await getDetails(backend)).sunrise.prior_cloud).toBe(3);
});

test('the light path runs east at sunrise and west at sunset', async () => {
  const getValue = overrideValues({ cloud_cover_low: (_time, point) => (point.lon > LISBON.lon ? 90 : 10) });
  const backend = await startTestBackend({ getValue });

  const { sunrise, sunset } = await getDetails(backend);

  expect(sunrise.light_path.map((point) => point.cloud.low)).toEqual([90, 90, 90, 90]);
  expect(sunset.light_path.map((point) => point.cloud.low)).toEqual([10, 10, 10, 10]);
});

test('the light path continues across the date line', async () => {
  const getValue = overrideValues({ cloud_cover_low: (_time, point) => (point.lon < 0 ? 90 : 10) });
  const backend = await startTestBackend({ getValue });

  // Labasa is 65 km west of the 180th meridian.
  const { sunrise } = await getDetails(backend, findCity('Labasa'));

  expect(sunrise.light_path.map((point) => point.cloud.low)).toEqual([10, 90, 90, 90]);
});

test('every event has a light path in the last days before the polar day', async () => {
  const backend = await startTestBackend({ time: '2027-04-14T12:00Z' });

  const events = await backend.getEvents(findCity('Longyearbyen'));

  expect(new Set(events.map((event) => event.details.lightPath.length))).toEqual(new Set([4]));
});

test('the polar night has no details and costs no light path request', async () => {
  const backend = await startTestBackend({ time: '2027-12-21T12:00Z' });

  const [day] = (await backend.getForecast(findCity('Tromso'))).forecast.forecastday;

  expect(day.astro).toEqual({ sunrise: 'No sunrise', sunset: 'No sunset' });
  expect(day.details).toEqual({});
  expect(backend.listProviderRequests('lightPath')).toEqual([]);
});

test('the light path and the aerosol are cached for 6 hours, and the weather for 1', async () => {
  const backend = await startTestBackend({ time: '2027-09-23T08:00Z' });

  for (let hour = 0; hour <= 6; hour += 1) {
    await backend.getForecast(LISBON);
    backend.advanceTime(HOUR_MS);
  }

  expect(backend.listProviderRequests('weather')).toHaveLength(7);
  expect(backend.listProviderRequests('lightPath')).toHaveLength(2);
  expect(backend.listProviderRequests('aerosol')).toHaveLength(2);
});

test('a neighbouring city fetches only the light path points that are not cached', async () => {
  const utrecht = findCity('Utrecht');
  const [emptyBackend, warmBackend] = await Promise.all([startTestBackend(), startTestBackend()]);
  await warmBackend.getForecast(findCity('Zeist'));

  await Promise.all([emptyBackend.getForecast(utrecht), warmBackend.getForecast(utrecht)]);

  const countPoints = (requests) => requests.flatMap((request) => request.points).length;
  expect(countPoints(warmBackend.listProviderRequests('lightPath').slice(1))).toBeLessThan(
    countPoints(emptyBackend.listProviderRequests('lightPath')),
  );
});

test.each([
  ['lightPath', { light_path: undefined }],
  ['aerosol', { aod: null }],
])('a failed %s request leaves the other details', async (dataset, missingDetail) => {
  const backend = await startTestBackend();
  backend.provider.faults[dataset] = sendHtml502;

  expect((await getDetails(backend)).sunset).toEqual({ ...EXPECTED_DETAILS, ...missingDetail });
});

test('a failed light path request is retried in the next minute', async () => {
  const backend = await startTestBackend();
  backend.provider.faults.lightPath = sendHtml502;
  await backend.getForecast(LISBON);

  backend.provider.faults = {};
  backend.advanceTime(MINUTE_MS);

  expect((await getDetails(backend)).sunset).toEqual(EXPECTED_DETAILS);
});

test("the air quality API's daily limit does not suspend weather requests", async () => {
  const backend = await startTestBackend();
  backend.provider.faults.aerosol = createErrorFault(429, 'Daily API request limit exceeded.');
  await backend.getForecast(LISBON);

  expect((await backend.requestForecast(PORTO)).status).toBe(200);
});

test('a late light path replaces the cached response that was sent without it', async () => {
  const backend = await startTestBackend({ timeouts: { refreshWaitMs: 1 } });
  backend.provider.faults.lightPath = hang;
  const lightPathRequest = backend.provider.waitForRequest('lightPath');
  expect((await getDetails(backend)).sunset).not.toHaveProperty('light_path');

  (await lightPathRequest).sendValues();
  // Requests are serial, so the light path is stored by the time the next one arrives.
  await backend.provider.waitForRequest('aerosol');

  expect((await getDetails(backend)).sunset.light_path).toEqual(EXPECTED_DETAILS.light_path);
});

test("a hanging light path request does not fail another city's forecast", async () => {
  const backend = await startTestBackend({ timeouts: { providerRequestMs: 2000, refreshWaitMs: 1 } });
  backend.provider.faults.lightPath = hang;
  await backend.getForecast(LISBON);

  expect((await backend.requestForecast(PORTO)).status).toBe(200);
});

test('a slow light path is cached although another city waits behind it', async () => {
  const backend = await startTestBackend({ timeouts: { refreshWaitMs: 1 } });
  backend.provider.faults.lightPath = (_response, request) => sleep(200).then(request.sendValues);
  await backend.getForecast(LISBON);

  await backend.getForecast(PORTO);

  expect((await getDetails(backend)).sunset.light_path).toEqual(EXPECTED_DETAILS.light_path);
});

describe('when every point west of the city is all null', () => {
  const getValue = (name, _time, point) => (point.lon < LISBON.lon ? null : getConstantValue(name));

  test('the sunrise keeps its light path', async () => {
    const backend = await startTestBackend({ getValue });

    const { sunrise, sunset } = await getDetails(backend);

    expect([sunrise.light_path, sunset.light_path]).toEqual([EXPECTED_DETAILS.light_path, undefined]);
  });

  test('the light path is not refetched within 6 hours', async () => {
    const backend = await startTestBackend({ getValue });
    await backend.getForecast(LISBON);

    backend.advanceTime(5 * HOUR_MS);
    await backend.getForecast(LISBON);

    expect(backend.listProviderRequests('lightPath')).toHaveLength(1);
  });
});

test('all-null aerosol is not refetched within 6 hours', async () => {
  const backend = await startTestBackend({ getValue: overrideValues({ aerosol_optical_depth: () => null }) });
  await backend.getForecast(LISBON);

  backend.advanceTime(5 * HOUR_MS);
  await backend.getForecast(LISBON);

  expect(backend.listProviderRequests('aerosol')).toHaveLength(1);
});
