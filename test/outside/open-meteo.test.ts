import { describe, expect, test } from 'vitest';
import { parseOpenMeteoResponse } from '../../server/sources/open-meteo-response.ts';
import { DATASET_VARIABLES } from '../../server/sources/source.ts';
import { getValue } from '../../server/weather/hourly-series.ts';
import { parseHistoryResponse } from '../../src/domain/api/parse-response.ts';
import { buildEventForecast } from '../../src/domain/forecast/event-forecast.ts';
import { listHistoryDates } from '../../src/domain/weather/history-day.ts';
import { sendJson } from '../backend/fake-open-meteo.ts';
import { findCity, startTestBackend } from '../backend/test-backend.ts';
import {
  BERLIN_RECORDING,
  createReplayGenerator,
  PARIS_RECORDING,
  readRecording,
  toUnixTime,
} from './open-meteo-replay.ts';
import { computeExpectedScores } from './replay-scores.ts';

// Paris is replayed on its own dates, which span a clock change and end before its trailing nulls.
describe.each([
  ['Berlin', BERLIN_RECORDING, '2027-07-27'],
  ['Paris', PARIS_RECORDING, '2026-10-20'],
])('the %s recording, through the real source and backend', (cityName, fileName, today) => {
  const city = findCity(cityName);
  const startBackend = () =>
    startTestBackend({ time: `${today}T10:00Z`, getValue: createReplayGenerator(fileName) });

  function assertRecordedScores(events) {
    expect(events).toHaveLength(14);
    expect(events).toMatchObject(events.map((event) => computeExpectedScores(fileName, event.time)));
  }

  test('gives the scores of the recorded hours for 7 days', async () => {
    const backend = await startBackend();

    assertRecordedScores(await backend.getEvents(city));
  });

  test('gives the scores of the recorded hours for the 7 past days', async () => {
    const backend = await startBackend();
    const events = [];

    for (const date of listHistoryDates(today)) {
      const day = parseHistoryResponse(await backend.getHistory(city, date), city, date, backend.now());
      events.push(day.sunrise, day.sunset);
    }

    assertRecordedScores(events.map((event) => buildEventForecast(city.id, event)));
  });

  test('gives a 7-day response with sky colour of at most 5 KB gzipped', async () => {
    const backend = await startBackend();

    const events = await backend.getEvents(city);
    const response = await backend.requestForecast(city, { 'Accept-Encoding': 'gzip' });

    expect(events.map((event) => event.skyColor.hasLightPath)).not.toContain(false);
    expect((await response.arrayBuffer()).byteLength).toBeLessThanOrEqual(5000);
  });
});

describe('recordings with nulls', () => {
  test.each([
    ['Konstanz', 'konstanz-2025-08-07.json'],
    ['Zurich', 'zurich-2025-08-07.json'],
  ])('%s, which lacks one input in every hour, gives no score', async (cityName, fileName) => {
    const backend = await startTestBackend({ getValue: createReplayGenerator(fileName) });

    const events = await backend.getEvents(findCity(cityName));

    expect(events.map((event) => event.predictionScore)).toEqual(Array(14).fill(null));
  });

  test('Paris gives no score on its last day, where the chance of rain ends', async () => {
    const getValue = createReplayGenerator(PARIS_RECORDING);
    const backend = await startTestBackend({ time: '2026-10-22T10:00Z', getValue });

    const events = await backend.getEvents(findCity('Paris'));

    const unscoredEvents = events.filter((event) => event.predictionScore === null);
    expect(unscoredEvents.map((event) => event.date)).toEqual(['2026-10-28', '2026-10-28']);
  });

  test('Espoo, which is all nulls, gives a 502', async () => {
    const backend = await startTestBackend({
      getValue: createReplayGenerator('espoo-all-null-2025-08-07.json'),
    });

    expect((await backend.requestForecast(findCity('Espoo'))).status).toBe(502);
  });
});

test("the recorded 400 gives a 502, and the log has the provider's reason", async () => {
  const body = readRecording('error-400-latitude.json');
  const backend = await startTestBackend();
  backend.provider.faults.weather = (response) => sendJson(response, 400, body);

  const response = await backend.requestForecast(findCity('Paris'));

  expect(response.status).toBe(502);
  expect(JSON.parse(backend.logLines[0]).detail).toBe(`HTTP 400: ${body.reason}`);
});

test.each([
  ['madrid-2-points-2026-10-20.json', 'weather', 'visibilityM', 'visibility'],
  ['madrid-2-points-2026-10-20.json', 'lightPath', 'highCloudPct', 'cloud_cover_high'],
  ['neuquen-2026-09-02.json', 'lightPath', 'midCloudPct', 'cloud_cover_mid'],
  ['paris-air-quality-2026-10-13.json', 'aerosol', 'aod', 'aerosol_optical_depth'],
  ['schweinfurt-2026-03-02.json', 'weather', 'tempC', 'temperature_2m'],
])('%s parses as %s, with every value of %s unchanged', (fileName, dataset, variable, name) => {
  const body = readRecording(fileName);
  const locations = [body].flat();
  for (const location of locations) {
    location.hourly.time = location.hourly.time.map((time) => toUnixTime(time, location));
  }

  const series = parseOpenMeteoResponse(body, DATASET_VARIABLES[dataset]);

  const parsedValues = locations.map(({ hourly }, index) =>
    hourly.time.map((time) => getValue(series[index], variable, time * 1000)),
  );
  expect(parsedValues).toEqual(locations.map(({ hourly }) => hourly[name]));
});
