import { describe, expect, test } from 'vitest';
import { LISBON } from '../../../test/support/cities.ts';
import { readCsv } from '../../../test/support/read-csv.ts';
import { formatAstroTime, parseAstroTime } from '../api/astro-time.ts';
import { MINUTE_MS, SECOND_MS } from '../time/instant.ts';
import { getOffsetMinutes } from '../time/utc-offsets.ts';
import { getZoneOffsets } from '../time/zone-table.ts';
import { EVENT_KINDS } from './sun-event.ts';
import { computeExactSunTimes, computeSunAzimuth, computeSunTimes, isPolarNight } from './sun-times.ts';

describe.each(readCsv('test/cases/hard-days.csv'))('$city $date: $why', (row) => {
  const offsets = getZoneOffsets(row.zone);

  test.each(EVENT_KINDS)('%s is within the tolerance and has the exact offset', (kind) => {
    const time = computeExactSunTimes(row, row.date, offsets)[kind];
    if (row[kind] === 'none') {
      expect(time).toBeNull();
      return;
    }
    const expectedTime = Date.parse(row[kind]);
    const expectedOffsetMs = Date.parse(`${row[kind].slice(0, 19)}Z`) - expectedTime;
    expect(Math.abs(time - expectedTime)).toBeLessThanOrEqual(row.tolerance_s * SECOND_MS);
    expect(getOffsetMinutes(time, offsets) * MINUTE_MS).toBe(expectedOffsetMs);
  });

  test.each(EVENT_KINDS)('%s survives the round trip through astro text', (kind) => {
    const sunTimes = computeSunTimes(row, row.date, offsets);
    const text = formatAstroTime(kind, sunTimes[kind], offsets);
    expect(parseAstroTime(kind, text, sunTimes.transit, offsets)).toBe(sunTimes[kind]);
  });

  test('polar night is detected', () => {
    expect(isPolarNight(row, row.date, offsets)).toBe(row.polar === 'night');
  });
});

test.each([
  ['sunrise', 90],
  ['sunset', 270],
])('the %s azimuth at the equinox is within 1.5° of %i°', (kind, expectedDeg) => {
  const time = computeSunTimes(LISBON, '2027-09-23', getZoneOffsets(LISBON.timeZone))[kind];
  expect(Math.abs(computeSunAzimuth(LISBON, time) - expectedDeg)).toBeLessThan(1.5);
});
