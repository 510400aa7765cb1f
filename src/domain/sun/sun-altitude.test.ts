import { getTimes } from 'suncalc';
import { describe, expect, test } from 'vitest';
import { HOUR_MS, SECOND_MS } from '../time/instant.ts';
import { computeSunAltitude, findAltitudeCrossing } from './sun-altitude.ts';

const TROMSO = { lat: 69.65, lon: 18.96 };

function computeSolarDay(point, date) {
  const times = getTimes(new Date(`${date}T12:00Z`), point.lat, point.lon);
  const transit = times.solarNoon.getTime();
  return {
    times,
    morning: { start: transit - 12 * HOUR_MS, end: transit },
    evening: { start: transit, end: transit + 12 * HOUR_MS },
  };
}

describe.each([
  ['Lisbon', { lat: 38.72, lon: -9.13 }, '2027-09-23'],
  ['Quito', { lat: -0.23, lon: -78.52 }, '2027-03-20'],
  ['Suva', { lat: -18.14, lon: 178.44 }, '2027-12-21'],
  ['Tromsø', TROMSO, '2027-04-20'],
])('%s', (_name, point, date) => {
  const day = computeSolarDay(point, date);

  test('the altitude at sunrise is −0.833°, without refraction', () => {
    expect(computeSunAltitude(point, day.times.sunrise.getTime())).toBeCloseTo(-0.833, 3);
  });

  test.each([
    ['dawn', -6, 'morning'],
    ['goldenHourEnd', 6, 'morning'],
    ['goldenHour', 6, 'evening'],
    ['dusk', -6, 'evening'],
  ])('the crossing is within a second of suncalc %s', (timeName, altitudeDeg, halfDay) => {
    const crossing = findAltitudeCrossing(point, altitudeDeg, day[halfDay]);
    expect(Math.abs(crossing - day.times[timeName].getTime())).toBeLessThan(SECOND_MS);
  });
});

test('the altitude at the North Pole at the June solstice equals the axial tilt', () => {
  expect(computeSunAltitude({ lat: 90, lon: 0 }, Date.parse('2027-06-21T14:11Z'))).toBeCloseTo(23.44, 2);
});

test('there is no crossing when the sun stays below the altitude', () => {
  expect(findAltitudeCrossing(TROMSO, 6, computeSolarDay(TROMSO, '2027-12-21').morning)).toBeNull();
});

test('there is no crossing when the sun stays above the altitude', () => {
  expect(findAltitudeCrossing(TROMSO, -4, computeSolarDay(TROMSO, '2027-06-21').evening)).toBeNull();
});
