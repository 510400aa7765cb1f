import { expect, test } from 'vitest';
import { LISBON, OSLO, TOKYO } from '../../../test/support/cities.ts';
import { buildStubForecast } from '../../../test/support/forecasts.ts';
import { SCORE_50 } from '../../../test/support/responses.ts';
import { buildCityForecast } from './city-forecast.ts';
import { compareCities } from './comparison.ts';

const NOW = Date.parse('2026-05-03T13:00Z');
const LISBON_FORECAST = buildStubForecast(LISBON, '2026-05-03');
const TOKYO_FORECAST = buildStubForecast(TOKYO, '2026-05-03', { conditions: SCORE_50 });

function listBestSunsetFlags(forecasts, metric) {
  return compareCities(forecasts, metric, NOW).rows.map(({ cells }) => cells.sunset.isBest);
}

test('each city shows the next event on its own clock', () => {
  const { rows } = compareCities([LISBON_FORECAST, TOKYO_FORECAST], 'predictionScore', NOW);
  expect(rows.map(({ cells }) => cells.sunset.event.time)).toEqual([
    Date.parse('2026-05-03T20:30+01:00'),
    Date.parse('2026-05-04T20:30+09:00'),
  ]);
});

test("the first column is the first city's next event", () => {
  expect(compareCities([LISBON_FORECAST], 'predictionScore', NOW).kinds).toEqual(['sunset', 'sunrise']);
  expect(compareCities([TOKYO_FORECAST], 'predictionScore', NOW).kinds).toEqual(['sunrise', 'sunset']);
});

test('the best follows the metric', () => {
  expect(listBestSunsetFlags([LISBON_FORECAST, TOKYO_FORECAST], 'predictionScore')).toEqual([true, false]);
  expect(listBestSunsetFlags([LISBON_FORECAST, TOKYO_FORECAST], 'softLight')).toEqual([false, true]);
});

test('the only city with a score is not marked best', () => {
  const unscoredForecast = buildCityForecast(OSLO, null, '2026-05-03');
  expect(listBestSunsetFlags([LISBON_FORECAST, unscoredForecast], 'predictionScore')).toEqual([false, false]);
});

test('no city is marked best when all tie', () => {
  const forecasts = [LISBON_FORECAST, buildStubForecast(OSLO, '2026-05-03')];
  expect(listBestSunsetFlags(forecasts, 'predictionScore')).toEqual([false, false]);
});
