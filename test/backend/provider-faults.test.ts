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
    const backend = await startTestBackend({ timeouts: { requiredMs: 50 } });
    backend.provider.faults.weather = fault;

    const response = await backend.requestForecast(LISBON);

    expect(response.status).toBe(504);
    await expect.poll(() => backend.logLines.join()).toContain('"code":"provider_timeout"');
  });

  test('a cached city keeps its weather', async () => {
    const backend = await startTestBackend({ time: '2027-09-23T12:00Z', timeouts: { optionalMs: 1 } });
    await backend.getForecast(LISBON);
    backend.provider.faults.weather = faults.hang;
    backend.advanceTime(5 * HOUR_MS);

    expect((await backend.getForecast(LISBON)).source.fetched_at).toBe(Date.parse('2027-09-23T12:00Z'));
  });

  test("the default timeouts add up to less than the app's 10 s", () => {
    expect(DEFAULT_TIMEOUTS.requiredMs + DEFAULT_TIMEOUTS.optionalMs).toBeLessThan(10 * SECOND_MS);
  });
});

describe('when a refresh has lost a variable', () => {
  async function startDegradedBackend() {
    const backend = await startTestBackend({ time: '2027-09-23T12:00Z' });
    await backend.getForecast(LISBON);
    backend.provider.getValue = overrideValues({ precipitation_probability: () => null });
    backend.advanceTime(HOUR_MS);
    return backend;
  }

  test('the city keeps its complete weather, with its true age', async () => {
    const backend = await startDegradedBackend();

    const { forecast, source } = await backend.getForecast(LISBON);

    expect(forecast.forecastday[0].hour[0].chance_of_rain).toBe(0);
    expect(source.fetched_at).toBe(Date.parse('2027-09-23T12:00Z'));
  });

  test('the next refresh comes no sooner than usual', async () => {
    const backend = await startDegradedBackend();

    await backend.getForecast(LISBON);
    backend.advanceTime(59 * MINUTE_MS);
    await backend.getForecast(LISBON);

    expect(backend.listProviderRequests('weather')).toHaveLength(2);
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
    [MINUTELY_REASON, '2027-09-23T12:22:00Z'],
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

  test("the app's immediate retry reaches the provider after a single failure", async () => {
    const backend = await startTestBackend();
    backend.provider.faults.weather = faults.resetConnection;
    await backend.requestForecast(LISBON);

    backend.provider.faults = {};

    expect((await backend.requestForecast(LISBON)).status).toBe(200);
  });

  test('the delay doubles while the provider keeps failing', async () => {
    const backend = await startTestBackend();
    backend.provider.faults.weather = faults.sendHtml502;

    for (let second = 0; second < 60; second += 1) {
      await backend.requestForecast(LISBON);
      backend.advanceTime(SECOND_MS);
    }

    // Delays of 0, 1, 3, 7, 15 and 31 s let requests through at 0, 1, 2, 5, 12, 27 and 58 s.
    expect(backend.providerRequests).toHaveLength(7);
  });
});

test('an all-null city does not fail the other cities of its batch', async () => {
  const getValue = (name, _time, point) => (point.lat === PORTO.lat ? null : getConstantValue(name));
  const backend = await startTestBackend({ getValue });

  const responses = await Promise.all([LISBON, PORTO, MADRID].map((city) => backend.requestForecast(city)));

  expect(responses.map((response) => response.status)).toEqual([200, 502, 200]);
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
