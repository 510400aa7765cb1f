import { expect, test } from 'vitest';
import { LISBON } from '../../../test/support/cities.ts';
import { buildStubForecast, CIRRUS_DETAILS } from '../../../test/support/forecasts.ts';
import { SCORE_100, SCORE_50, SCORE_82 } from '../../../test/support/responses.ts';
import { buildCityForecast } from './city-forecast.ts';
import { buildWeekOutlook } from './week-outlook.ts';

const NOW = Date.parse('2026-05-03T12:00Z');
const FORECAST = buildStubForecast(LISBON, '2026-05-03', {
  days: {
    '2026-05-03': { morningConditions: SCORE_100 },
    '2026-05-05': { morningConditions: SCORE_100 },
    '2026-05-06': { conditions: SCORE_50, morningConditions: SCORE_82 },
    '2026-05-08': { details: CIRRUS_DETAILS },
  },
});

test('lists the scores of all 14 events', () => {
  const { days } = buildWeekOutlook(FORECAST, 'predictionScore', NOW);
  expect(days.map(({ sunrise }) => sunrise.score)).toEqual([100, 82, 100, 82, 82, 82, 82]);
  expect(days.map(({ sunset }) => sunset.score)).toEqual([82, 82, 82, 50, 82, 82, 82]);
});

test.each([
  ['predictionScore', '2026-05-05', 'sunrise'],
  ['softLight', '2026-05-06', 'sunset'],
  ['skyColor', '2026-05-08', 'sunrise'],
])('the best upcoming event by %s is the %s %s', (metric, date, kind) => {
  const { best, days } = buildWeekOutlook(FORECAST, metric, NOW);
  const bestCells = days.flatMap(({ sunrise, sunset }) => [sunrise, sunset]).filter((cell) => cell.isBest);
  expect(best).toMatchObject({ date, kind });
  expect(bestCells).toMatchObject([{ date, kind }]);
});

test('a tie for the best of the other kind takes the earliest', () => {
  expect(buildWeekOutlook(FORECAST, 'predictionScore', NOW).bestOfOtherKind).toMatchObject({
    date: '2026-05-03',
    kind: 'sunset',
  });
});

test('marks the events with the best chance of colour', () => {
  const { days } = buildWeekOutlook(FORECAST, 'predictionScore', NOW);
  expect(days.filter(({ sunset }) => sunset.hasBestColorChance)).toMatchObject([{ date: '2026-05-08' }]);
});

test('names no best event without weather', () => {
  expect(
    buildWeekOutlook(buildCityForecast(LISBON, null, '2026-05-03'), 'predictionScore', NOW).best,
  ).toBeNull();
});
