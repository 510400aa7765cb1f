import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseForecastResponse, parseHistoryResponse } from '../../src/domain/api/parse-response.ts';
import { listLargestCities } from '../../src/domain/cities/city-catalog.ts';
import { getCityDate } from '../../src/domain/forecast/city-forecast.ts';
import { addDays, listDates } from '../../src/domain/time/local-date.ts';
import { startTestBackend } from './test-backend.ts';

const CITIES = listLargestCities(Infinity);
const cityArbitrary = fc.nat(CITIES.length - 1).map((index) => CITIES[index]);

test.each([
  ['/forecast?lon=-9.14&days=2', 'missing_parameter', /^lat is missing/],
  ['/forecast?lat=38.72&days=2', 'missing_parameter', /^lon is missing/],
  ['/forecast?lat=38.72&lon=-9.14', 'missing_parameter', /^days is missing/],
  ['/history?lat=38.72&lon=-9.14', 'missing_parameter', /^dt is missing/],
  ['/forecast?lat=&lon=-9.14&days=2', 'invalid_parameter', /^lat must/],
  ['/forecast?lat=0x26&lon=-9.14&days=2', 'invalid_parameter', /^lat must/],
  ['/forecast?lat=%E0%A4%A&lon=-9.14&days=2', 'invalid_parameter', /^lat must/],
  ['/forecast?lat=90.1&lon=-9.14&days=2', 'invalid_parameter', /^lat .* -90 to 90/],
  ['/forecast?lat=38.72&lon=-180.1&days=2', 'invalid_parameter', /^lon .* -180 to 180/],
  ['/forecast?lat=38.72&lon=-9.14&days=0', 'invalid_parameter', /^days .* 1 to 7/],
  ['/forecast?lat=38.72&lon=-9.14&days=8', 'invalid_parameter', /^days .* 1 to 7/],
  ['/forecast?lat=38.72&lon=-9.14&days=2.5', 'invalid_parameter', /^days .* integer/],
  ['/history?lat=38.72&lon=-9.14&dt=2027-09-23', 'invalid_parameter', /^dt .* 2027-09-16 to 2027-09-22/],
  ['/history?lat=38.72&lon=-9.14&dt=2027-09-15', 'invalid_parameter', /^dt .* 2027-09-16 to 2027-09-22/],
  ['/forecast?lat=30&lon=-40&days=2', 'no_city', /within 50 km/],
])('%s gets a 400 that names the cause, with no provider call', async (path, code, messagePattern) => {
  const backend = await startTestBackend({ time: '2027-09-23T12:00Z' });

  const response = await backend.request(path);

  expect(response.status).toBe(400);
  expect(await response.json()).toEqual({ error: { code, message: expect.stringMatching(messagePattern) } });
  expect(backend.providerRequests).toEqual([]);
});

test("a cached history date is refused once the city's midnight makes it 8 days old", async () => {
  const path = '/history?lat=38.72&lon=-9.14&dt=2027-09-16';
  const backend = await startTestBackend({ time: '2027-09-23T22:59Z' });
  expect((await backend.request(path)).status).toBe(200);

  backend.setTime('2027-09-23T23:00Z');

  expect((await backend.request(path)).status).toBe(400);
});

test('an unknown path gets a JSON 404', async () => {
  const backend = await startTestBackend();

  const response = await backend.request('/forecasts');

  expect(response.status).toBe(404);
  expect((await response.json()).error.code).toBe('not_found');
});

test('arbitrary text in one parameter gets a 400 that names it, with no provider call', async () => {
  const backend = await startTestBackend({ time: '2027-09-23T12:00Z' });
  const validParameters = { lat: '38.72', lon: '-9.14', days: '2', dt: '2027-09-20' };
  const invalidText = fc
    .oneof(fc.string({ unit: 'binary' }), fc.string(), fc.double().map(String))
    .filter((text) => !(Math.abs(Number(text)) <= 180));

  const property = fc.asyncProperty(
    fc.constantFrom(...Object.keys(validParameters)),
    invalidText,
    async (name, text) => {
      const query = new URLSearchParams({ ...validParameters, [name]: text });
      const response = await backend.request(`${name === 'dt' ? '/history' : '/forecast'}?${query}`);

      expect(response.status).toBe(400);
      expect((await response.json()).error.message).toContain(`${name} must be`);
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 500 });
  expect(backend.providerRequests).toEqual([]);
});

test('any city and days give exactly those dates in a response that the app accepts', async () => {
  const backend = await startTestBackend();

  const property = fc.asyncProperty(cityArbitrary, fc.integer({ min: 1, max: 7 }), async (city, dayCount) => {
    const body = await backend.getForecast(city, dayCount);

    const expectedDates = listDates(getCityDate(city, null, backend.now()), dayCount);
    expect(body.forecast.forecastday.map((day) => day.date)).toEqual(expectedDates);
    expect(parseForecastResponse(body, city, backend.now())).not.toBeNull();
  });

  await fc.assert(property, { seed: 1, numRuns: 40 });
});

test('any city and past date give a history day with weather for both events', async () => {
  const backend = await startTestBackend();

  const property = fc.asyncProperty(
    cityArbitrary,
    fc.integer({ min: -7, max: -1 }),
    async (city, dayOffset) => {
      const date = addDays(getCityDate(city, null, backend.now()), dayOffset);

      const day = parseHistoryResponse(await backend.getHistory(city, date), city, date, backend.now());

      expect([day.sunrise.conditions.cloudPct, day.sunset.conditions.cloudPct]).toEqual([36, 36]);
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 40 });
});
