import { getTimes } from 'suncalc';
import { expect, test } from 'vitest';
import { LISBON, LONGYEARBYEN, OSLO, REYKJAVIK, TROMSO } from '../../../test/support/cities.ts';
import { MINUTE_MS } from '../time/instant.ts';
import { listDates } from '../time/local-date.ts';
import { getZoneOffsets } from '../time/zone-table.ts';
import { computeLightTimeline } from './light-timeline.ts';
import { computeSunAltitude } from './sun-altitude.ts';
import { EVENT_KINDS } from './sun-event.ts';
import { computeSunTimes } from './sun-times.ts';

function getTimeline(city, date, kind) {
  const offsets = getZoneOffsets(city.timeZone);
  return computeLightTimeline(
    city,
    { date, kind, time: computeSunTimes(city, date, offsets)[kind] },
    offsets,
  );
}

/** suncalc solves for +6° and -6° directly, so it is independent of the timeline's bisection. */
function expectPhase(instant, city, date, phase) {
  const expected = getTimes(new Date(`${date}T12:00Z`), city.lat, city.lon)[phase];
  expect(Math.abs(instant - expected.getTime()), phase).toBeLessThanOrEqual(MINUTE_MS);
}

test('a Lisbon evening runs from golden hour into blue hour', () => {
  const { golden, blue } = getTimeline(LISBON, '2027-09-23', 'sunset');
  expectPhase(golden.start, LISBON, '2027-09-23', 'goldenHour');
  expect(golden.end).toBe(blue.start);
  expectPhase(blue.end, LISBON, '2027-09-23', 'dusk');
});

test('a Lisbon morning runs from blue hour into golden hour', () => {
  const { golden, blue } = getTimeline(LISBON, '2027-09-23', 'sunrise');
  expectPhase(blue.start, LISBON, '2027-09-23', 'dawn');
  expect(blue.end).toBe(golden.start);
  expectPhase(golden.end, LISBON, '2027-09-23', 'goldenHourEnd');
});

test('blue hour spans 2° of altitude', () => {
  const { blue } = getTimeline(LISBON, '2027-09-23', 'sunset');
  const degreesPerMinute = 0.25 * Math.cos((LISBON.lat * Math.PI) / 180);
  expect(Math.abs((blue.end - blue.start) / MINUTE_MS - 2 / degreesPerMinute)).toBeLessThan(1);
});

test('the span includes the shooting window of a 19:33 sunset', () => {
  const expected = { start: Date.parse('2027-09-23T18:48+01:00'), end: Date.parse('2027-09-23T20:03+01:00') };
  expect(getTimeline(LISBON, '2027-09-23', 'sunset')).toMatchObject({ window: expected, span: expected });
});

test('Tromsø in December has a blue hour but no shooting window', () => {
  const { window, blue } = getTimeline(TROMSO, '2026-12-21', 'sunrise');
  expect(window).toBeNull();
  expectPhase(blue.start, TROMSO, '2026-12-21', 'dawn');
});

test('golden hour in Tromsø in December continues across noon', () => {
  const morning = getTimeline(TROMSO, '2026-12-21', 'sunrise');
  const evening = getTimeline(TROMSO, '2026-12-21', 'sunset');
  const expected = { start: morning.blue.end, end: evening.blue.start };
  expect([morning.golden, evening.golden]).toEqual([expected, expected]);
});

test.each([TROMSO, REYKJAVIK])('golden hour in $name in June lasts all night, with no blue hour', (city) => {
  const { golden, blue } = getTimeline(city, '2026-06-21', 'sunset');
  expectPhase(golden.start, city, '2026-06-21', 'goldenHour');
  expectPhase(golden.end, city, '2026-06-22', 'goldenHourEnd');
  expect(blue).toBeNull();
});

test('blue hour continues across midnight where the sun turns at -5°', () => {
  const city = { ...OSLO, lat: 61.56 };
  const evening = getTimeline(city, '2026-06-21', 'sunset');
  const morning = getTimeline(city, '2026-06-22', 'sunrise');
  expect(evening.blue).toEqual({ start: evening.golden.end, end: morning.golden.start });
});

test.each(['2026-06-21', '2026-12-21'])('Longyearbyen has no timeline on %s', (date) => {
  expect(EVENT_KINDS.map((kind) => getTimeline(LONGYEARBYEN, date, kind))).toEqual([null, null]);
});

test.each([
  ['golden', -4, 6],
  ['blue', -6, -4],
])('the sun stays in range during every %s hour of a year in Longyearbyen', (period, lowerDeg, upperDeg) => {
  const altitudesDeg = listDates('2026-01-01', 365)
    .flatMap((date) => EVENT_KINDS.flatMap((kind) => getTimeline(LONGYEARBYEN, date, kind)?.[period] ?? []))
    .flatMap(({ start, end }) => [start, (start + end) / 2, end])
    .map((instant) => computeSunAltitude(LONGYEARBYEN, instant));
  expect(Math.min(...altitudesDeg)).toBeCloseTo(lowerDeg, 1);
  expect(Math.max(...altitudesDeg)).toBeCloseTo(upperDeg, 1);
});
