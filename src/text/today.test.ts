import { expect, test } from 'vitest';
import { LISBON } from '../../test/support/cities.ts';
import { buildStubForecast } from '../../test/support/forecasts.ts';
import { formatCountdown, formatShareText } from './today.ts';

const FORECAST = buildStubForecast(LISBON, '2027-09-23', { sunset: '07:33 PM' });
const { sunset } = FORECAST.days[0];

test.each([
  ['07:32', null],
  ['07:33', 'in 12 h'],
  ['15:40', 'in 3 h 53 min'],
  ['18:48', 'Window open now'],
])('at %s the countdown to a 19:33 sunset is %j', (time, expected) => {
  expect(formatCountdown(sunset, Date.parse(`2027-09-23T${time}+01:00`))).toBe(expected);
});

test('a shared event is one line with its date, time, score and window', () => {
  expect(formatShareText(sunset, FORECAST, { utcOffsets: FORECAST.utcOffsets, clockFormat: '24h' })).toBe(
    'Sunset in Lisbon, Thu 23 Sep at 19:33 · score 82 Good · shooting window 18:48–20:03',
  );
});
