import { getTimes } from 'suncalc';
import { describe, expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS, roundToMinute } from '../time/instant.ts';
import { computeColorPeak } from './peak.ts';

const EQUINOX = '2027-03-20';
const SOLSTICE = '2027-06-21';

function computePeak({ canvasLayer, kind, lat, date }) {
  const times = getTimes(new Date(`${date}T12:00Z`), lat, 0);
  const time = times[kind].getTime();
  const peak = computeColorPeak({ canvasLayer }, { date, kind, time: roundToMinute(time) }, { lat, lon: 0 });
  return { peak, time, transit: times.solarNoon.getTime() };
}

// The expected minutes, the depressions (to 0.1°) and the result are each rounded by up to 30 seconds.
const TOLERANCE_MS = 1.5 * MINUTE_MS;

function expectWithinTolerance(actual, expected) {
  expect(Math.abs(actual - expected)).toBeLessThanOrEqual(TOLERANCE_MS);
}

describe.each([
  { canvasLayer: 'mid', lat: 0, date: EQUINOX, nearMinutes: 3, farMinutes: 8 },
  { canvasLayer: 'mid', lat: 40, date: EQUINOX, nearMinutes: 3, farMinutes: 10 },
  { canvasLayer: 'mid', lat: 55, date: SOLSTICE, nearMinutes: 7, farMinutes: 21 },
  { canvasLayer: 'high', lat: 0, date: EQUINOX, nearMinutes: 6, farMinutes: 12 },
  { canvasLayer: 'high', lat: 40, date: EQUINOX, nearMinutes: 7, farMinutes: 15 },
  { canvasLayer: 'high', lat: 55, date: SOLSTICE, nearMinutes: 14, farMinutes: 31 },
])('$canvasLayer cloud at latitude $lat on $date', ({ nearMinutes, farMinutes, ...sky }) => {
  test(`peaks ${nearMinutes} to ${farMinutes} minutes after sunset`, () => {
    const { peak, time } = computePeak({ ...sky, kind: 'sunset' });
    expectWithinTolerance(peak.start, time + nearMinutes * MINUTE_MS);
    expectWithinTolerance(peak.end, time + farMinutes * MINUTE_MS);
  });

  test(`peaks ${farMinutes} to ${nearMinutes} minutes before sunrise`, () => {
    const { peak, time } = computePeak({ ...sky, kind: 'sunrise' });
    expectWithinTolerance(peak.start, time - farMinutes * MINUTE_MS);
    expectWithinTolerance(peak.end, time - nearMinutes * MINUTE_MS);
  });
});

test('the range is in whole minutes', () => {
  const { peak } = computePeak({ canvasLayer: 'high', kind: 'sunset', lat: 40, date: EQUINOX });
  expect([peak.start % MINUTE_MS, peak.end % MINUTE_MS]).toEqual([0, 0]);
});

test('there is no peak without a canvas', () => {
  expect(computePeak({ canvasLayer: null, kind: 'sunset', lat: 40, date: EQUINOX }).peak).toBeNull();
});

// At the solstice the sun's greatest depression is 90° − 23.44° − latitude.
describe('near the polar circle', () => {
  const sky = { canvasLayer: 'high', date: SOLSTICE };

  test('a sunset peak ends at the nadir when the depression reaches only 3.06°', () => {
    const { peak, transit } = computePeak({ ...sky, kind: 'sunset', lat: 63.5 });
    expectWithinTolerance(peak.end, transit + 12 * HOUR_MS);
  });

  test('a sunrise peak starts at the nadir when the depression reaches only 3.06°', () => {
    const { peak, transit } = computePeak({ ...sky, kind: 'sunrise', lat: 63.5 });
    expectWithinTolerance(peak.start, transit - 12 * HOUR_MS);
  });

  test('there is no peak when the depression reaches only 1.06°', () => {
    expect(computePeak({ ...sky, kind: 'sunset', lat: 65.5 }).peak).toBeNull();
  });
});
