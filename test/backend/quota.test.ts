import { describe, expect, test } from 'vitest';
import { MAX_WAITING_JOBS_PER_KIND } from '../../server/quota/provider-queue.ts';
import { listLargestCities } from '../../src/domain/cities/city-catalog.ts';
import { HOUR_MS, SECOND_MS } from '../../src/domain/time/instant.ts';
import { overrideValues } from './fake-values.ts';
import { hang } from './provider-faults.ts';
import { startTestBackend } from './test-backend.ts';

const CITIES = listLargestCities(300);

const sumWeights = (requests) => requests.reduce((sum, request) => sum + request.weight, 0);
const hasLightPath = (body) => 'light_path' in body.forecast.forecastday[0].details.sunset;

describe('budget', () => {
  test.each([
    ['minute', 30],
    ['hour', 39 * 60 + 30],
    ['day', 11 * 3600 + 39 * 60 + 30],
  ])('past the limit per %s, a new city gets a 503 until the period ends', async (period, retrySeconds) => {
    // A city costs 17 / 14 calls, so 2.5 calls pay for two.
    const backend = await startTestBackend({ time: '2027-09-23T12:20:30Z', limits: { [period]: 2.5 } });
    await backend.getForecast(CITIES[0]);
    await backend.getForecast(CITIES[1]);

    const refusal = await backend.requestForecast(CITIES[2]);
    backend.advanceTime(retrySeconds * SECOND_MS);
    const retry = await backend.requestForecast(CITIES[2]);

    expect([refusal.status, retry.status]).toEqual([503, 200]);
    expect(refusal.headers.get('Retry-After')).toBe(String(retrySeconds));
  });

  test("light paths leave half of a minute's limit for first forecasts", async () => {
    const backend = await startTestBackend({ limits: { minute: 60 } });

    const statuses = [];
    for (const city of CITIES.slice(0, 24)) statuses.push((await backend.requestForecast(city)).status);

    expect(statuses).toEqual(Array(24).fill(200));
    expect(sumWeights(backend.providerRequests)).toBeLessThanOrEqual(60);
  });

  test('under pressure, only the most requested city gets hourly weather and a light path', async () => {
    // 90% of 150 calls pays for 20 cities twice a day (49), and for one busy city (79 more).
    const backend = await startTestBackend({ time: '2027-09-23T01:00Z', limits: { day: 150 } });
    const [busyCity, quietCity] = [CITIES[19], CITIES[18]];
    for (const city of [...CITIES.slice(0, 20), busyCity]) await backend.getForecast(city);

    backend.advanceTime(2 * HOUR_MS);
    const busyBody = await backend.getForecast(busyCity);
    const quietBody = await backend.getForecast(quietCity);

    expect([busyBody.source.fetched_at, hasLightPath(busyBody)]).toEqual([
      Date.parse('2027-09-23T03:00Z'),
      true,
    ]);
    expect([quietBody.source.fetched_at, hasLightPath(quietBody)]).toEqual([
      Date.parse('2027-09-23T01:00Z'),
      false,
    ]);
  });
});

describe('queue', () => {
  test('cities that wait share one request, ahead of any light path', async () => {
    const backend = await startTestBackend();

    await Promise.all(CITIES.slice(0, 10).map((city) => backend.getForecast(city)));

    const summaries = backend.providerRequests.map(({ dataset, points }) => `${dataset} ${points.length}`);
    expect(summaries.slice(0, 2)).toEqual(['weather 1', 'weather 9']);
  });

  test('each city of a shared request gets its own weather', async () => {
    const cities = CITIES.slice(0, 5);
    const getCityIndex = (_time, point) => cities.findIndex((city) => city.lat === point.lat);
    const backend = await startTestBackend({ getValue: overrideValues({ cloud_cover: getCityIndex }) });

    const bodies = await Promise.all(cities.map((city) => backend.getForecast(city)));

    expect(bodies.map((body) => body.current.cloud)).toEqual([0, 1, 2, 3, 4]);
  });

  test('a full queue refuses a new city at once, while one request is in flight', async () => {
    const backend = await startTestBackend();
    backend.provider.faults.weather = hang;
    for (const city of CITIES.slice(0, 1 + MAX_WAITING_JOBS_PER_KIND)) void backend.requestForecast(city);
    await backend.provider.waitForRequest('weather');

    const response = await backend.requestForecast(CITIES.at(-1));

    expect([response.status, response.headers.get('Retry-After')]).toEqual([503, '5']);
    expect((await response.json()).error.code).toBe('queue_full');
    expect(backend.providerRequests).toHaveLength(1);
  });
});

describe('/health', () => {
  test('reports null for no limit and for no provider success, and calls no provider', async () => {
    const backend = await startTestBackend();

    expect(await backend.getHealth()).toEqual({
      status: 'ok',
      cache: { cities: 0, light_path_points: 0 },
      quota_left: { minute: null, hour: null, day: null },
      provider_last_success_at: null,
    });
    expect(backend.providerRequests).toEqual([]);
  });

  test('reports the cache size, the last success and the quota as the provider counts it', async () => {
    const backend = await startTestBackend({ limits: { minute: 600, hour: 5000, day: 9600 } });
    for (const city of CITIES.slice(0, 10)) await backend.getForecast(city);

    const callCount = Math.ceil(sumWeights(backend.providerRequests));
    expect(await backend.getHealth()).toEqual({
      status: 'ok',
      cache: { cities: 10, light_path_points: sumWeights(backend.listProviderRequests('lightPath')) },
      quota_left: { minute: 600 - callCount, hour: 5000 - callCount, day: 9600 - callCount },
      provider_last_success_at: backend.now(),
    });
  });
});
