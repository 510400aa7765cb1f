import { describe, expect, test } from 'vitest';
import { DEFAULT_TIMEOUTS } from '../../server/options.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/domain/time/instant.ts';
import { getConstantValue, overrideValues } from './fake-values.ts';
import * as faults from './provider-faults.ts';
import { findCity, startTestBackend } from './test-backend.ts';

const LISBON = findCity('Lisbon');
const PORTO = findCity('Porto');
const MADRID = findCity('Madrid');

const MINUTELY_REASON = 'Minutely API request limit exceeded. Please try again in one minute.';

describe.each([
  ['a connection reset', faults.resetConnection, 502, 'provider_unreachable'],
  ['an HTML 502', faults.sendHtml502, 502, 'provider_error'],
  ['a 503', faults.createErrorFault(503, 'The service is overloaded'), 502, 'provider_error'],
  ['a 429', faults.createErrorFault(429, MINUTELY_REASON), 503, 'provider_rate_limited'],
  ['a truncated 200', faults.sendTruncated200, 502, 'provider_invalid_response'],
  ['all nulls', faults.sendAllNulls, 502, 'provider_invalid_response'],
  ['an oversized body', faults.sendOversizedBody, 502, 'provider_invalid_response'],
  ['only past hours', faults.createTimeShiftFault(-30 * DAY_MS), 502, 'provider_invalid_response'],
  ['times off the hour', faults.createTimeShiftFault(30 * MINUTE_MS), 502, 'provider_invalid_response'],
])('when the provider responds with %s', (_name, fault, expectedStatus, expectedCode) => {
  test(`an uncached city gets a ${expectedStatus} that names the cause`, async () => {
    const backend = await startTestBackend();
    backend.provider.faults.weather = fault;

    const response = await backend.requestForecast(LISBON);

    expect(response.status).toBe(expectedStatus);
    expect(await response.json()).toEqual({ error: { code: expectedCode, message: expect.any(String) } });
  });

  test('a cached city keeps its weather, with its true age', async () => {
    const backend = await startTestBackend({ time: '2027-09-23T12:00Z' });
    await backend.getForecast(LISBON);
    backend.provider.faults.weather = fault;
    backend.advanceTime(5 * HOUR_MS);

    const body = await backend.getForecast(LISBON);

    expect(backend.listProviderRequests('weather')).toHaveLength(2);
    expect(body).toMatchObject({
      current: { cloud: 36 },
      source: { fetched_at: Date.parse('2027-09-23T12:00Z') },
    });
  });
});

describe('when the provider hangs', () => {
  test.each([
    ['before the headers', faults.hang],
    ['during the body', faults.hangAfterHeaders],
  ])('%s, an uncached city gets a 504 and the request is aborted', async (_name, fault) => {
    const backend = await startTestBackend({ timeouts: { providerRequestMs: 50 } });
    backend.provider.faults.weather = fault;

    const response = await backend.requestForecast(LISBON);

    expect(response.status).toBe(504);
    await expect.poll(() => backend.logLines.join()).toContain('"code":"provider_timeout"');
  });

  test('a cached city keeps its weather', async () => {
    const backend = await startTestBackend({ time: '2027-09-23T12:00Z', timeouts: { refreshWaitMs: 1 } });
    await backend.getForecast(LISBON);
    backend.provider.faults.weather = faults.hang;
    backend.advanceTime(5 * HOUR_MS);

    expect((await backend.getForecast(LISBON)).source.fetched_at).toBe(Date.parse('2027-09-23T12:00Z'));
  });

  test('a city that waits behind the request gets a 504 at the total timeout', async () => {
    const backend = await startTestBackend({ timeouts: { totalWaitMs: 50 } });
    backend.provider.faults.weather = faults.hang;
    await backend.requestForecast(LISBON);

    expect((await backend.requestForecast(PORTO)).status).toBe(504);
  });

  test("the default total timeout is less than the app's 10 s", () => {
    expect(DEFAULT_TIMEOUTS.totalWaitMs).toBeLessThan(10 * SECOND_MS);
  });
});

test.each([
  ['truncated', faults.sendTruncated200, 'is truncated'],
  ['oversized', faults.sendOversizedBody, 'is over 5000000 bytes'],
])('the log says that a body is %s', async (_name, fault, expectedDetail) => {
  const backend = await startTestBackend();
  backend.provider.faults.weather = fault;

  await backend.requestForecast(LISBON);

  expect(JSON.parse(backend.logLines[0]).detail).toContain(expectedDetail);
});

describe('a refresh with nulls', () => {
  const FIRST_FETCH_TIME = Date.parse('2027-09-23T12:00Z');
  const REFRESH_TIME = FIRST_FETCH_TIME + HOUR_MS;

  async function refreshWithNulls(isNull) {
    const backend = await startTestBackend({ time: '2027-09-23T12:00Z' });
    await backend.getForecast(LISBON);
    backend.provider.getValue = (name, time) => (isNull(name, time) ? null : getConstantValue(name));
    backend.advanceTime(HOUR_MS);
    return { backend, body: await backend.getForecast(LISBON) };
  }

  test.each([
    ['in one score input', (name) => name === 'precipitation_probability'],
    ['from 2 hours ahead', (_name, time) => time > REFRESH_TIME + 2 * HOUR_MS],
    ['on the past days', (_name, time) => time < REFRESH_TIME - DAY_MS],
  ])('%s does not replace the cached weather', async (_name, isNull) => {
    const { body } = await refreshWithNulls(isNull);

    expect(body.source.fetched_at).toBe(FIRST_FETCH_TIME);
  });

  test.each([
    ['in the wind only', (name) => name === 'wind_speed_10m'],
    ['in one hour only', (_name, time) => time === REFRESH_TIME],
  ])('%s replaces the cached weather', async (_name, isNull) => {
    const { body } = await refreshWithNulls(isNull);

    expect(body.source.fetched_at).toBe(REFRESH_TIME);
  });

  test('is logged when it is discarded', async () => {
    const { backend } = await refreshWithNulls((name) => name === 'visibility');

    expect(backend.logLines.join()).toContain('Series discarded');
  });

  test('is repeated no sooner than usual', async () => {
    const { backend } = await refreshWithNulls((name) => name === 'visibility');

    backend.advanceTime(59 * MINUTE_MS);
    await backend.getForecast(LISBON);

    expect(backend.listProviderRequests('weather')).toHaveLength(2);
  });
});

describe('weather with no complete forecast hour', () => {
  const getValue = overrideValues({ visibility: () => null });

  test('is replaced in the next minute when the provider has recovered', async () => {
    const backend = await startTestBackend({ getValue });
    await backend.getForecast(LISBON);

    backend.provider.getValue = getConstantValue;
    backend.advanceTime(MINUTE_MS);

    expect((await backend.getForecast(LISBON)).current.vis_km).toBe(14);
  });

  test('is replaced when its last complete hour has passed', async () => {
    const cutoff = Date.parse('2027-09-23T12:00Z');
    const backend = await startTestBackend({
      time: '2027-09-23T12:00Z',
      getValue: overrideValues({ visibility: (time) => (time > cutoff ? null : 9000) }),
    });
    await backend.getForecast(LISBON);

    backend.provider.getValue = getConstantValue;
    backend.advanceTime(45 * MINUTE_MS);

    expect((await backend.getForecast(LISBON)).current.vis_km).toBe(14);
  });

  test('costs one retry every 5 minutes for all cities together', async () => {
    const backend = await startTestBackend({ getValue });

    for (let minute = 0; minute < 20; minute += 1) {
      for (const city of [LISBON, PORTO, MADRID]) await backend.getForecast(city, 1);
      backend.advanceTime(MINUTE_MS);
    }

    // Three first fetches, and retries at 1, 6, 11 and 16 minutes.
    expect(backend.providerRequests).toHaveLength(7);
  });
});

describe('stale weather', () => {
  test.each([
    ['Apia', '2027-09-23T23:50Z'],
    ['Madrid', '2027-09-23T23:50Z'],
    ['Pago Pago', '2027-09-23T11:10Z'],
  ])('still scores all 14 events in %s after 23 h 59 min', async (name, time) => {
    const backend = await startTestBackend({ time });
    await backend.getForecast(findCity(name));
    backend.provider.faults.weather = faults.sendHtml502;
    backend.advanceTime(DAY_MS - MINUTE_MS);

    const events = await backend.getEvents(findCity(name));

    expect(events.map((event) => event.cloudPct)).toEqual(Array(14).fill(36));
  });

  test('is not served after 24 hours', async () => {
    const backend = await startTestBackend();
    await backend.getForecast(LISBON);
    backend.provider.faults.weather = faults.sendHtml502;
    backend.advanceTime(DAY_MS);

    expect((await backend.requestForecast(LISBON)).status).toBe(502);
  });
});

describe('backoff', () => {
  test.each([
    [MINUTELY_REASON, '2027-09-23T12:21:00Z'],
    ['Hourly API request limit exceeded. Please try again in the next hour.', '2027-09-23T13:01:00Z'],
    ['Daily API request limit exceeded. Please try again tomorrow.', '2027-09-24T00:01:00Z'],
    ['Too many concurrent requests', '2027-09-23T12:20:32Z'],
  ])('the 429 "%s" suspends requests until %s', async (reason, retryTime) => {
    const backend = await startTestBackend({ time: '2027-09-23T12:20:30Z' });
    backend.provider.faults.weather = faults.createErrorFault(429, reason);
    const refusal = await backend.requestForecast(LISBON);
    backend.provider.faults = {};

    backend.advanceTime(Number(refusal.headers.get('Retry-After')) * SECOND_MS - 1);
    const earlyResponse = await backend.requestForecast(PORTO);
    backend.advanceTime(1);
    const timelyResponse = await backend.requestForecast(PORTO);

    expect(backend.now()).toBe(Date.parse(retryTime));
    expect([earlyResponse.status, timelyResponse.status]).toEqual([503, 200]);
  });

  test.each(['Minutely', 'Hourly', 'Daily'])(
    'a %s 429 in the first minute of its period suspends requests only for that minute',
    async (period) => {
      const backend = await startTestBackend({ time: '2027-09-23T00:00:10Z' });
      backend.provider.faults.weather = faults.createErrorFault(429, `${period} API request limit exceeded.`);

      expect((await backend.requestForecast(LISBON)).headers.get('Retry-After')).toBe('50');
    },
  );

  test("the app's immediate retry reaches the provider after a single failure", async () => {
    const backend = await startTestBackend();
    backend.provider.faults.weather = faults.resetConnection;
    await backend.requestForecast(LISBON);

    backend.provider.faults = {};

    expect((await backend.requestForecast(LISBON)).status).toBe(200);
  });

  test.each([
    // Delays of 0, 1, 3, 7, 15 and 31 s let requests through at 0, 1, 2, 5, 12, 27 and 58 s.
    ['a 502', faults.sendHtml502, 7],
    // Delays of 2, 2, 3, 7, 15 and 31 s let requests through at 0, 2, 4, 7, 14 and 29 s.
    ['an unrecognised 429', faults.createErrorFault(429, 'Slow down'), 6],
  ])('the delay doubles while the provider keeps sending %s', async (_name, fault, expectedCount) => {
    const backend = await startTestBackend();
    backend.provider.faults.weather = fault;

    for (let second = 0; second < 60; second += 1) {
      await backend.requestForecast(LISBON);
      backend.advanceTime(SECOND_MS);
    }

    expect(backend.providerRequests).toHaveLength(expectedCount);
  });
});

const getValueWithNullPorto = (name, _time, point) =>
  point.lat === PORTO.lat ? null : getConstantValue(name);

test('an all-null city does not fail the other cities of its batch', async () => {
  const backend = await startTestBackend({ getValue: getValueWithNullPorto });

  const responses = await Promise.all([LISBON, PORTO, MADRID].map((city) => backend.requestForecast(city)));

  expect(responses.map((response) => response.status)).toEqual([200, 502, 200]);
});

test('repeated requests for an all-null city do not suspend other cities', async () => {
  const backend = await startTestBackend({ getValue: getValueWithNullPorto });
  for (let requestIndex = 0; requestIndex < 5; requestIndex += 1) await backend.requestForecast(PORTO);

  expect((await backend.requestForecast(MADRID)).status).toBe(200);
});

test('the API key reaches the provider, but no log or response even when the provider echoes it', async () => {
  const apiKey = 'test-key-123';
  const backend = await startTestBackend({ apiKey });
  backend.provider.faults.weather = faults.createErrorFault(400, `The API key ${apiKey} is invalid.`);

  const response = await backend.requestForecast(LISBON);

  expect(backend.providerRequests[0].headers['x-api-key']).toBe(apiKey);
  expect(JSON.parse(backend.logLines[0]).detail).toBe('HTTP 400: The API key [redacted] is invalid.');
  expect([await response.text(), ...backend.logLines].join()).not.toContain(apiKey);
});
