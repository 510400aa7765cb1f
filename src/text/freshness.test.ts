import { expect, test } from 'vitest';
import { getZoneOffsets } from '../domain/time/zone-table.ts';
import { formatRefreshFailure } from './freshness.ts';

const FORMAT = { utcOffsets: getZoneOffsets('Asia/Tokyo'), clockFormat: '24h' };
const FETCHED_AT = Date.parse('2026-05-03T14:05+09:00');

test.each([
  ['offline', '2026-05-03T23:59+09:00', 'Offline · updated 14:05'],
  ['offline', '2026-05-04T00:00+09:00', 'Offline · updated 3 May, 14:05'],
  ['timeout', '2026-05-03T15:00+09:00', "Couldn't update · updated 14:05"],
  ['failed', '2026-05-03T15:00+09:00', "Couldn't update · updated 14:05"],
])('the banner for "%s" at %s is "%s"', (reason, now, expected) => {
  expect(formatRefreshFailure(reason, FETCHED_AT, Date.parse(now), FORMAT)).toBe(expected);
});
