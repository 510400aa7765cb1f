import { pino } from 'pino';
import { expect, onTestFinished } from 'vitest';
import { createApp } from '../../server/app.ts';
import { NO_LIMITS } from '../../server/quota/call-budget.ts';
import { createOpenMeteoSource } from '../../server/sources/open-meteo.ts';
import { parseForecastResponse } from '../../src/domain/api/parse-response.ts';
import { searchCities } from '../../src/domain/cities/city-catalog.ts';
import { buildEventForecast } from '../../src/domain/forecast/event-forecast.ts';
import { getForecastPath, getHistoryPath } from './api-paths.ts';
import { startFakeOpenMeteo } from './fake-open-meteo.ts';

/** Longer than a test may run, so that only a timeout that the test shortens can end a wait. */
const LONG_TIMEOUTS = { providerRequestMs: 120_000, refreshWaitMs: 120_000, totalWaitMs: 120_000 };

export function findCity(name) {
  return searchCities(name, 1)[0].city;
}

/** The real app and Open-Meteo source on a manual clock, with a fake provider that ends with the test. */
export async function startTestBackend(options = {}) {
  const { time = '2027-09-23T12:00Z', getValue, limits, timeouts, apiKey } = options;
  let currentTime = Date.parse(time);
  const now = () => currentTime;

  const provider = await startFakeOpenMeteo(now, getValue);
  onTestFinished(provider.close);
  const providerRequests = [];
  provider.onRequest((request) => providerRequests.push(request));

  const logLines = [];
  const origins = { forecastOrigin: provider.origin, airQualityOrigin: provider.origin };
  const { request } = createApp({
    source: createOpenMeteoSource({ ...origins, apiKey }, now),
    limits: { ...NO_LIMITS, ...limits },
    timeouts: { ...LONG_TIMEOUTS, ...timeouts },
    logger: pino({}, { write: (line) => logLines.push(line) }),
    now,
  });

  async function getJson(path) {
    const response = await request(path);
    expect(response.status).toBe(200);
    return response.json();
  }
  const getForecast = (city, dayCount) => getJson(getForecastPath(city, dayCount));

  return {
    provider,
    providerRequests,
    listProviderRequests: (dataset) => providerRequests.filter((sent) => sent.dataset === dataset),
    logLines,
    now,
    setTime: (isoTime) => (currentTime = Date.parse(isoTime)),
    advanceTime: (durationMs) => (currentTime += durationMs),
    request,
    requestForecast: async (city, headers) => request(getForecastPath(city), { headers }),
    getForecast,
    getHistory: (city, date) => getJson(getHistoryPath(city, date)),
    getHealth: () => getJson('/health'),
    /** The events of a 7-day forecast, as the app parses and scores them. */
    async getEvents(city) {
      const snapshot = parseForecastResponse(await getForecast(city), city, now());
      return snapshot.events.map((event) => buildEventForecast(city.id, event));
    },
  };
}
