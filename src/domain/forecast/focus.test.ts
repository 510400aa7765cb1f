import { expect, test } from 'vitest';
import { LISBON, LONGYEARBYEN, REYKJAVIK, TROMSO, VORKUTA } from '../../../test/support/cities.ts';
import { buildStubForecast } from '../../../test/support/forecasts.ts';
import { listDates } from '../time/local-date.ts';
import { toInstant } from '../time/utc-offsets.ts';
import { buildCityForecast } from './city-forecast.ts';
import { getFocus } from './focus.ts';

// Sunrise is at 06:30 and sunset at 20:30, so solar noon is at 13:30.
const LISBON_FORECAST = buildStubForecast(LISBON, '2026-05-03');

function formatSlot({ date, kind, event }) {
  return `${date.slice(5)} ${event ? kind : `no ${kind}`}`;
}

function getLisbonFocus(time, selection) {
  return getFocus(LISBON_FORECAST, Date.parse(`2026-05-03T${time}+01:00`), selection);
}

test.each([
  ['00:00', '05-03 sunrise', '05-03 sunset', false],
  ['07:14', '05-03 sunrise', '05-03 sunset', false],
  ['07:15', '05-04 sunrise', '05-03 sunset', true],
  ['13:29', '05-04 sunrise', '05-03 sunset', true],
  ['13:30', '05-03 sunset', '05-04 sunrise', false],
  ['20:59', '05-03 sunset', '05-04 sunrise', false],
  ['21:00', '05-04 sunset', '05-04 sunrise', true],
])('at %s the focus is the %s and the secondary card the %s', (time, ...expected) => {
  const { primary, secondary, isSecondaryNext } = getLisbonFocus(time);
  expect([formatSlot(primary), formatSlot(secondary), isSecondaryNext]).toEqual(expected);
});

test('a selected event takes the focus position', () => {
  const selection = { date: '2026-05-06', kind: 'sunrise' };
  expect(getLisbonFocus('15:00', selection)).toMatchObject({
    primary: selection,
    secondary: { date: '2026-05-03', kind: 'sunset' },
    isSelected: true,
  });
});

test('a selection whose shooting window has ended is ignored', () => {
  expect(getLisbonFocus('15:00', { date: '2026-05-03', kind: 'sunrise' })).toMatchObject({
    primary: { date: '2026-05-03', kind: 'sunset' },
    isSelected: false,
  });
});

test.each([
  ['polar night before the transit', TROMSO, '2026-12-21T11:30+01:00', '12-21 no sunrise', '12-21 no sunset'],
  ['polar night after the transit', TROMSO, '2026-12-21T11:50+01:00', '12-21 no sunset', '12-21 no sunrise'],
  ['the eve of the first sunrise', TROMSO, '2026-01-14T22:00+01:00', '01-14 no sunset', '01-15 sunrise'],
  ['a sunrise without a sunset', TROMSO, '2026-05-18T01:30+02:00', '05-18 sunrise', '05-18 no sunset'],
  ['a sunset without a sunrise', TROMSO, '2026-07-25T09:00+02:00', '07-25 no sunrise', '07-25 sunset'],
  ['after the last sunset', TROMSO, '2026-11-27T15:00+01:00', '11-28 no sunset', '11-28 no sunrise'],
  ['a sunset after midnight', REYKJAVIK, '2026-06-22T00:01Z', '06-22 sunrise', '06-21 sunset'],
  ['a sunrise before midnight', VORKUTA, '2026-05-25T23:00+03:00', '05-26 sunset', '05-26 sunrise'],
])('polar edge: %s', (_name, city, time, ...expected) => {
  const { primary, secondary } = getFocus(buildCityForecast(city, null, time.slice(0, 10)), Date.parse(time));
  expect([formatSlot(primary), formatSlot(secondary)]).toEqual(expected);
});

test.each([LISBON, REYKJAVIK, TROMSO, VORKUTA, LONGYEARBYEN])(
  'no card in $name shows a finished event during a year',
  (city) => {
    const finishedSlots = listDates('2026-01-01', 365).flatMap((date) => {
      const forecast = buildCityForecast(city, null, date);
      return ['00:00', '06:00', '12:00', '18:00', '23:59'].flatMap((time) => {
        const now = toInstant(Date.parse(`${date}T${time}Z`), forecast.utcOffsets);
        const { primary, secondary } = getFocus(forecast, now);
        return [primary, secondary].filter(({ event }) => event && event.windowEnd <= now);
      });
    });
    expect(finishedSlots.map(formatSlot)).toEqual([]);
  },
);
