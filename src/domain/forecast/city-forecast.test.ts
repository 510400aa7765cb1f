import { expect, test } from 'vitest';
import { LISBON } from '../../../test/support/cities.ts';
import { buildStubForecast } from '../../../test/support/forecasts.ts';
import { buildCityForecast, getCityDate } from './city-forecast.ts';

test('the shooting windows are -30 to +45 minutes at sunrise and -45 to +30 minutes at sunset', () => {
  expect(buildStubForecast(LISBON, '2026-05-03').days[0]).toMatchObject({
    sunrise: {
      windowStart: Date.parse('2026-05-03T06:00+01:00'),
      windowEnd: Date.parse('2026-05-03T07:15+01:00'),
    },
    sunset: {
      windowStart: Date.parse('2026-05-03T19:45+01:00'),
      windowEnd: Date.parse('2026-05-03T21:00+01:00'),
    },
  });
});

test.each([
  ['no snapshot', null],
  [
    'an expired snapshot',
    buildStubForecast(LISBON, '2026-03-10', { utcOffsets: { initial: 0, transitions: [] } }).snapshot,
  ],
])('with %s, the device computes sun times and gives no score', (_name, snapshot) => {
  expect(buildCityForecast(LISBON, snapshot, '2026-03-29').days[0]).toMatchObject({
    sunrise: { time: Date.parse('2026-03-29T07:26+01:00'), predictionScore: null },
    sunset: { time: Date.parse('2026-03-29T19:57+01:00'), predictionScore: null },
  });
});

test("a clock change after the snapshot's last date comes from the bundled table", () => {
  const { snapshot } = buildStubForecast(LISBON, '2026-03-10', {
    utcOffsets: { initial: 0, transitions: [] },
  });
  expect(getCityDate(LISBON, snapshot, Date.parse('2026-03-29T23:30Z'))).toBe('2026-03-30');
});
