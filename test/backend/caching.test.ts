import { gunzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/instant.ts';
import { listHistoryDates } from '../../src/domain/weather/history-day.ts';
import { getNoisyValue, overrideValues } from './fake-values.ts';
import { sendHtml502 } from './provider-faults.ts';
import { findCity, startTestBackend } from './test-backend.ts';

const LISBON = findCity('Lisbon');

describe('provider data', () => {
  test("one provider response serves a city's forecast and all of its history", async () => {
    const backend = await startTestBackend({ time: '2027-09-23T12:00Z' });

    await backend.getForecast(LISBON);
    for (const date of listHistoryDates('2027-09-23')) await backend.getHistory(LISBON, date);

    expect(backend.providerRequests.map((request) => request.dataset)).toEqual([
      'weather',
      'lightPath',
      'aerosol',
    ]);
  });

  test('simultaneous requests share one fetch of each dataset', async () => {
    const backend = await startTestBackend();

    await Promise.all(Array.from({ length: 50 }, (_, index) => backend.getForecast(LISBON, 1 + (index % 7))));

    expect(backend.providerRequests).toHaveLength(3);
  });

  test("points that match one city share its entry, and the provider gets the city's coordinates", async () => {
    const backend = await startTestBackend();

    await backend.getForecast({ lat: 38.7301, lon: -9.1502 });
    await backend.getForecast({ lat: 38.7203, lon: -9.1404 });

    expect(backend.listProviderRequests('weather')).toMatchObject([
      { points: [{ lat: LISBON.lat, lon: LISBON.lon }] },
    ]);
  });

  test('fetched_at stays the time of the provider response', async () => {
    const backend = await startTestBackend({ time: '2027-09-23T12:00Z' });
    await backend.getForecast(LISBON);

    backend.advanceTime(59 * MINUTE_MS);

    expect((await backend.getForecast(LISBON)).source.fetched_at).toBe(Date.parse('2027-09-23T12:00Z'));
  });

  test('the first request after an hour gets new weather', async () => {
    const backend = await startTestBackend();
    await backend.getForecast(LISBON);

    backend.provider.getValue = overrideValues({ cloud_cover: () => 80 });
    backend.advanceTime(HOUR_MS);

    expect((await backend.getForecast(LISBON)).current.cloud).toBe(80);
  });
});

describe('HTTP caching', () => {
  test('phones revalidate, and a shared cache expires at the quarter hour', async () => {
    const backend = await startTestBackend({ time: '2027-09-23T12:05Z' });
    const first = await backend.requestForecast(LISBON);
    backend.setTime('2027-09-23T12:14:30Z');
    const second = await backend.requestForecast(LISBON);

    expect(first.headers.get('Cache-Control')).toBe('public, max-age=0, s-maxage=600');
    expect(second.headers.get('Cache-Control')).toBe('public, max-age=0, s-maxage=30');
  });

  test('a shared cache keeps a response with a failed light path only to the end of the minute', async () => {
    const backend = await startTestBackend({ time: '2027-09-23T12:05:20Z' });
    backend.provider.faults.lightPath = sendHtml502;

    const response = await backend.requestForecast(LISBON);

    expect(response.headers.get('Cache-Control')).toBe('public, max-age=0, s-maxage=40');
  });

  test.each([
    ['within the quarter hour', '2027-09-23T12:14:59Z', 304],
    ['in the next quarter hour', '2027-09-23T12:15:00Z', 200],
  ])('revalidation %s', async (_name, time, expectedStatus) => {
    const backend = await startTestBackend({ time: '2027-09-23T12:00Z', getValue: getNoisyValue });
    const etag = (await backend.requestForecast(LISBON)).headers.get('ETag');

    backend.setTime(time);
    const response = await backend.requestForecast(LISBON, { 'If-None-Match': `"other", ${etag}` });

    expect(response.status).toBe(expectedStatus);
  });

  test.each(['/health', '/forecast'])('%s without parameters is not cacheable', async (path) => {
    const backend = await startTestBackend();

    expect((await backend.request(path)).headers.get('Cache-Control')).toBe('no-store');
  });

  test.each(['/forecast?lat=38.72&lon=-9.14&days=2', '/forecast'])('%s allows any origin', async (path) => {
    const backend = await startTestBackend();

    expect((await backend.request(path)).headers.get('Access-Control-Allow-Origin')).toBe('*');
  });
});

describe('compression', () => {
  test.each(['gzip', 'br, GZIP;q=0.5', 'gzip;q=0.01, identity;q=0'])(
    '"%s" gets gzip',
    async (acceptEncoding) => {
      const backend = await startTestBackend();

      const response = await backend.requestForecast(LISBON, { 'Accept-Encoding': acceptEncoding });

      expect(Object.fromEntries(response.headers)).toMatchObject({
        'content-encoding': 'gzip',
        vary: 'Accept-Encoding',
      });
      expect(JSON.parse(gunzipSync(await response.arrayBuffer())).current.cloud).toBe(36);
    },
  );

  test.each(['identity', 'br', 'gzip;q=0', 'gzip; q=0.0, br'])(
    '"%s" gets plain JSON',
    async (acceptEncoding) => {
      const backend = await startTestBackend();

      const response = await backend.requestForecast(LISBON, { 'Accept-Encoding': acceptEncoding });

      expect(response.headers.has('Content-Encoding')).toBe(false);
      expect((await response.json()).current.cloud).toBe(36);
    },
  );

  test('a 7-day response of white noise, with sky colour details, is at most 5 KB gzipped', async () => {
    const backend = await startTestBackend({ getValue: getNoisyValue });

    const bytes = await (await backend.requestForecast(LISBON, { 'Accept-Encoding': 'gzip' })).arrayBuffer();

    expect(String(gunzipSync(bytes)).match(/light_path/g)).toHaveLength(14);
    expect(bytes.byteLength).toBeLessThanOrEqual(5000);
  });
});
