import { expect, test } from 'vitest';
import { findAltitudeCrossing } from '../../src/domain/sun/sun-altitude.ts';
import { computeExactSunTimes } from '../../src/domain/sun/sun-times.ts';
import { DAY_MS, SECOND_MS } from '../../src/domain/time/instant.ts';
import { addDays, listDates } from '../../src/domain/time/local-date.ts';
import { toLocalDate } from '../../src/domain/time/utc-offsets.ts';
import { readCsv } from '../support/read-csv.ts';

const ROWS = readCsv('../shared/outside/usno.csv').filter(({ lat }) => Math.abs(lat) <= 80);
const UTC_OFFSETS = { initial: 0, transitions: [] };
const TIMED_KINDS = ['sunrise', 'sunset', 'civil_dawn', 'civil_dusk'];
const ALL_DAY_KINDS = ['up_all_day', 'down_all_day'];

/** The solar days that can have an event on the row's UTC date. */
function listSolarDays(row) {
  return listDates(addDays(row.utc.slice(0, 10), -1), 3).map((date) =>
    computeExactSunTimes(row, date, UTC_OFFSETS),
  );
}

function findEventTime(row, sunTimes) {
  const { transit } = sunTimes;
  if (row.kind === 'civil_dawn')
    return findAltitudeCrossing(row, -6, { start: transit - DAY_MS / 2, end: transit });
  if (row.kind === 'civil_dusk')
    return findAltitudeCrossing(row, -6, { start: transit, end: transit + DAY_MS / 2 });
  return sunTimes[row.kind];
}

/** Infinity when the event is not found. */
function measureErrorSeconds(row) {
  const times = listSolarDays(row).flatMap((sunTimes) => findEventTime(row, sunTimes) ?? []);
  return Math.min(...times.map((time) => Math.abs(time - Date.parse(row.utc)))) / SECOND_MS;
}

test('every kind of row is present and tested', () => {
  expect(new Set(ROWS.map(({ kind }) => kind))).toEqual(new Set([...TIMED_KINDS, ...ALL_DAY_KINDS]));
});

test.each(TIMED_KINDS)('every %s up to 80° is within 60 s of the US Naval Observatory', (kind) => {
  const results = ROWS.filter((row) => row.kind === kind).map((row) => ({
    ...row,
    errorSeconds: measureErrorSeconds(row),
  }));
  expect(results.filter(({ errorSeconds }) => !(errorSeconds <= 60))).toEqual([]);
});

test.each(ALL_DAY_KINDS)('no event is computed on a date marked %s', (kind) => {
  for (const row of ROWS.filter((candidate) => candidate.kind === kind)) {
    const eventDates = listSolarDays(row)
      .flatMap(({ sunrise, sunset }) => [sunrise, sunset])
      .filter((time) => time !== null)
      .map((time) => toLocalDate(time, UTC_OFFSETS));
    expect(eventDates, row.place).not.toContain(row.utc.slice(0, 10));
  }
});
