import { expect, test } from 'vitest';
import { findCity, startTestBackend } from './test-backend.ts';

const CLOUD_LAYERS = 'cloud_cover_low,cloud_cover_mid,cloud_cover_high';
const WEATHER_VARIABLES =
  `temperature_2m,relative_humidity_2m,cloud_cover,${CLOUD_LAYERS},` +
  'visibility,precipitation_probability,precipitation,wind_speed_10m';

test.each([
  ['weather', '/v1/forecast', { hourly: WEATHER_VARIABLES, forecast_days: '9' }],
  ['lightPath', '/v1/forecast', { hourly: CLOUD_LAYERS, forecast_days: '9', cell_selection: 'nearest' }],
  ['aerosol', '/v1/air-quality', { hourly: 'aerosol_optical_depth', forecast_days: '7' }],
])(
  'the %s request asks %s for UTC hours, with default units and models',
  async (dataset, path, parameters) => {
    const backend = await startTestBackend();

    await backend.getForecast(findCity('Lisbon'));

    const [{ url }] = backend.listProviderRequests(dataset);
    expect(url.pathname).toBe(path);
    expect(Object.fromEntries(url.searchParams)).toEqual({
      latitude: expect.any(String),
      longitude: expect.any(String),
      past_days: '8',
      timezone: 'GMT',
      timeformat: 'unixtime',
      ...parameters,
    });
  },
);
