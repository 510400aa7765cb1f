import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { LISBON, REYKJAVIK } from '../../../test/support/cities.ts';
import { buildForecastResponse, buildHistoryResponse, SCORE_82 } from '../../../test/support/responses.ts';
import { parseForecastResponse, parseHistoryResponse } from './parse-response.ts';

const MINIMAL_RESPONSE =
  '{"current":{"temp_c":18.4,"cloud":40,"vis_km":10.0},"forecast":{"forecastday":[{"date":"2025-05-03","astro":{"sunrise":"06:41 AM","sunset":"08:27 PM"},"hour":[{"time":"2025-05-03 20:00","cloud":48,"vis_km":10.0,"humidity":62,"chance_of_rain":0}]}]}}';

test('a response with one day and one hour gives a scored sunset and an unscored sunrise', () => {
  expect(parseForecastResponse(JSON.parse(MINIMAL_RESPONSE), LISBON, 1000)).toMatchObject({
    cityId: LISBON.id,
    fetchedAt: 1000,
    currentTempC: 18.4,
    currentCloudPct: 40,
    currentVisKm: 10,
    events: [
      { kind: 'sunrise', time: Date.parse('2025-05-03T06:41+01:00'), conditions: null },
      {
        kind: 'sunset',
        time: Date.parse('2025-05-03T20:27+01:00'),
        conditions: { cloudPct: 48, visKm: 10, humidityPct: 62, rainChancePct: 0 },
      },
    ],
  });
});

test.each([
  ['no current conditions', '"current"', '"other"'],
  ['cloud over 100', '"cloud":48', '"cloud":101'],
  ['a number as text', '"cloud":48', '"cloud":"48"'],
  ['negative visibility', '"vis_km":10.0', '"vis_km":-1'],
  ['a missing hour field', '"humidity":62,', ''],
  ['a 24-hour astro time', '08:27 PM', '20:27'],
  ['a placeholder astro time', '08:27 PM', '00:00 AM'],
  ['a date that does not exist', '"2025-05-03"', '"2025-02-30"'],
  ['an hour that does not exist', '20:00', '24:00'],
])('a response with %s is invalid', (_name, validText, invalidText) => {
  const body = JSON.parse(MINIMAL_RESPONSE.replace(validText, invalidText));
  expect(parseForecastResponse(body, LISBON, 0)).toBeNull();
});

test('a response with no days is invalid', () => {
  expect(parseForecastResponse(buildForecastResponse([]), LISBON, 0)).toBeNull();
});

test('arbitrary JSON is invalid and does not throw', () => {
  fc.assert(
    fc.property(fc.jsonValue(), (body) => parseForecastResponse(body, LISBON, 0) === null),
    { seed: 1 },
  );
});

test("the backend's fetch time is kept apart from the app's", () => {
  const body = buildForecastResponse(['2026-05-03'], { source: { credit: '', fetched_at: 1000 } });
  expect(parseForecastResponse(body, LISBON, 2000)).toMatchObject({ sourceFetchedAt: 1000, fetchedAt: 2000 });
});

test("previousday supplies yesterday's sunset after midnight", () => {
  const body = buildForecastResponse(['2026-06-21', '2026-06-22'], { sunset: '12:04 AM' });
  body.forecast.previousday = body.forecast.forecastday.shift();
  const [, sunset] = parseForecastResponse(body, REYKJAVIK, 0).events;
  expect(sunset).toMatchObject({ date: '2026-06-21', time: Date.parse('2026-06-22T00:04Z') });
});

test('a history response gives both events of its date', () => {
  expect(parseHistoryResponse(buildHistoryResponse('2026-05-02'), LISBON, '2026-05-02', 0)).toMatchObject({
    sunrise: { time: Date.parse('2026-05-02T06:30+01:00'), conditions: SCORE_82 },
    sunset: { time: Date.parse('2026-05-02T20:30+01:00'), conditions: SCORE_82 },
  });
});

test('a history response for another date is invalid', () => {
  expect(parseHistoryResponse(buildHistoryResponse('2026-05-01'), LISBON, '2026-05-02', 0)).toBeNull();
});
