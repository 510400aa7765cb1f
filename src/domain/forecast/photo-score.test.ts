import { expect, test } from 'vitest';
import { LISBON } from '../../../test/support/cities.ts';
import { buildStubForecast } from '../../../test/support/forecasts.ts';
import { MINUTE_MS } from '../time/instant.ts';
import { getPhotoScore } from './photo-score.ts';

const FORECAST_SCORE = { score: 80, usesCurrentConditions: false };
// Cloud 45% and visibility 20 km give a prediction score and a Dramatic Sky of 100.
const CURRENT_SCORE = { score: 100, usesCurrentConditions: true };

test.each([
  ['3 hours before the event', 180, 0, {}, FORECAST_SCORE],
  ['under 3 hours before the event', 179, 0, {}, CURRENT_SCORE],
  ['from a snapshot 3 hours old', 60, 180, {}, CURRENT_SCORE],
  ['from a snapshot over 3 hours old', 60, 181, {}, FORECAST_SCORE],
  ['without current cloud', 60, 0, { cloud: null }, FORECAST_SCORE],
  ['without current visibility', 60, 0, { vis_km: null }, FORECAST_SCORE],
])('the photography score %s', (_name, minutesToEvent, ageMinutes, current, expected) => {
  const { days, snapshot } = buildStubForecast(LISBON, '2026-05-03', {
    current: { cloud: 45, vis_km: 20, ...current },
  });
  const now = days[0].sunset.time - minutesToEvent * MINUTE_MS;
  const fetchedAt = now - ageMinutes * MINUTE_MS;
  expect(getPhotoScore(days[0].sunset, { ...snapshot, fetchedAt }, now)).toEqual(expected);
});
