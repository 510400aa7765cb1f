import moment from 'moment-timezone';
import { expect, test } from 'vitest';
import { toWallTime } from './utc-offsets.ts';
import { getZoneOffsets } from './zone-table.ts';
import zoneTable from './zone-table.generated.json' with { type: 'json' };

test('at least five years of the table remain', () => {
  const remainingYearCount = zoneTable.lastYear - new Date().getUTCFullYear();
  expect(remainingYearCount, 'Raise LAST_YEAR and run `npm run generate:zones`').toBeGreaterThanOrEqual(5);
});

test('every zone agrees with moment-timezone on both sides of each transition', () => {
  const start = Date.UTC(2024, 0, 2);
  const end = Date.UTC(zoneTable.lastYear, 11, 31);
  for (const zone of zoneTable.rules.flatMap(({ zones }) => zones)) {
    const offsets = getZoneOffsets(zone);
    const instants = [
      start,
      end,
      ...moment.tz.zone(zone).untils,
      ...offsets.transitions.map(([instant]) => instant),
    ]
      .filter((instant) => instant >= start && instant <= end)
      .flatMap((instant) => [instant - 1, instant]);
    const expected = instants.map((instant) => moment.tz(instant, zone).utc(true).valueOf());
    expect(
      instants.map((instant) => toWallTime(instant, offsets)),
      zone,
    ).toEqual(expected);
  }
});

test('an unknown zone throws an error that names it', () => {
  expect(() => getZoneOffsets('Europe/Atlantis')).toThrow('Europe/Atlantis');
});
