import { expect, test } from 'vitest';
import { parseSettings } from './settings.ts';

const UNLIMITED = { minute: Infinity, hour: Infinity, day: Infinity };

test('the default is the free tier at 9,600 calls a day, on port 8787', () => {
  expect(parseSettings({})).toEqual({
    port: 8787,
    openMeteo: {
      forecastOrigin: 'https://api.open-meteo.com',
      airQualityOrigin: 'https://air-quality-api.open-meteo.com',
    },
    limits: { minute: 600, hour: 5000, day: 9600 },
  });
});

test('an empty variable counts as unset', () => {
  expect(parseSettings({ PORT: '', OPEN_METEO_API_KEY: '' })).toMatchObject({
    port: 8787,
    limits: { day: 9600 },
  });
});

test('a key selects the customer origins and lifts the budget', () => {
  expect(parseSettings({ OPEN_METEO_API_KEY: 'key' })).toMatchObject({
    openMeteo: {
      forecastOrigin: 'https://customer-api.open-meteo.com',
      airQualityOrigin: 'https://customer-air-quality-api.open-meteo.com',
      apiKey: 'key',
    },
    limits: UNLIMITED,
  });
});

test('a self-hosted origin serves both APIs and lifts the budget', () => {
  expect(parseSettings({ OPEN_METEO_URL: 'http://localhost:8080/' })).toMatchObject({
    openMeteo: { forecastOrigin: 'http://localhost:8080', airQualityOrigin: 'http://localhost:8080' },
    limits: UNLIMITED,
  });
});

test('naming the free origin keeps the free budget', () => {
  expect(parseSettings({ OPEN_METEO_URL: 'https://api.open-meteo.com/' }).limits.day).toBe(9600);
});

test('PROVIDER_CALLS_PER_DAY limits a paid plan', () => {
  const { limits } = parseSettings({ OPEN_METEO_API_KEY: 'key', PROVIDER_CALLS_PER_DAY: '32000' });

  expect(limits).toEqual({ ...UNLIMITED, day: 32_000 });
});

test('each replica gets an equal share of every limit', () => {
  expect(parseSettings({ REPLICA_COUNT: '2' }).limits).toEqual({ minute: 300, hour: 2500, day: 4800 });
});

test.each([
  ['PORT', '65536'],
  ['PORT', '80.5'],
  ['HOST', 'http://localhost'],
  ['OPEN_METEO_URL', 'localhost:8080'],
  ['OPEN_METEO_URL', 'http://localhost/v1/forecast'],
  ['OPEN_METEO_URL', 'http://localhost?apikey=secret'],
  ['OPEN_METEO_AIR_URL', 'ftp://localhost'],
  ['OPEN_METEO_API_KEY', 'secret key'],
  ['PROVIDER_CALLS_PER_DAY', '-5'],
  ['REPLICA_COUNT', 'two'],
])('%s=%s is refused by name, without quoting the value', (name, value) => {
  const parseVariable = () => parseSettings({ [name]: value });

  expect(parseVariable).toThrow(`${name} must be`);
  expect(parseVariable).not.toThrow(value);
});

test('a budget that cannot pay for one forecast on each replica is refused', () => {
  // Two forecasts cost 2 * 17 / 14 calls.
  expect(() => parseSettings({ PROVIDER_CALLS_PER_DAY: '2', REPLICA_COUNT: '2' })).toThrow(
    'PROVIDER_CALLS_PER_DAY must be at least 3',
  );
});
