import { expect, test } from 'vitest';
import { HOUR_MS } from '../../src/domain/time/instant.ts';
import { getCallWeight } from '../sources/open-meteo.ts';
import { selectRefreshPolicy } from './refresh-policy.ts';

// 90% of 9,600 calls is 8,640, and one weather fetch costs 17 / 14.
// 2,000 cities twice a day cost 4,857. The other 3,783 make 48 cities busy, at 22 * 17 / 14 + 4 * 13 each.
// 5,000 cities once a day cost 6,071. Half of the other 2,569 makes 16 cities busy,
// and half gives 1,057 cities a second fetch.
test.each([
  { rank: 100, activeCityCount: 100, weatherHours: 1, skyColorMaxAgeMs: 6 * HOUR_MS },
  { rank: 48, activeCityCount: 2000, weatherHours: 1, skyColorMaxAgeMs: 6 * HOUR_MS },
  { rank: 49, activeCityCount: 2000, weatherHours: 12, skyColorMaxAgeMs: null },
  { rank: 16, activeCityCount: 5000, weatherHours: 1, skyColorMaxAgeMs: 6 * HOUR_MS },
  { rank: 17, activeCityCount: 5000, weatherHours: 12, skyColorMaxAgeMs: null },
  { rank: 1057, activeCityCount: 5000, weatherHours: 12, skyColorMaxAgeMs: null },
  { rank: 1058, activeCityCount: 5000, weatherHours: 24, skyColorMaxAgeMs: null },
])(
  'on the free tier, rank $rank of $activeCityCount refreshes after $weatherHours h',
  ({ rank, activeCityCount, weatherHours, skyColorMaxAgeMs }) => {
    const policy = selectRefreshPolicy({ rank, activeCityCount }, 9600, getCallWeight);

    expect(policy).toEqual({ weatherMaxAgeMs: weatherHours * HOUR_MS, skyColorMaxAgeMs });
  },
);

test('with no limit, the least requested city refreshes hourly and has a light path', () => {
  const policy = selectRefreshPolicy({ rank: 50_000, activeCityCount: 50_000 }, Infinity, getCallWeight);

  expect(policy).toEqual({ weatherMaxAgeMs: HOUR_MS, skyColorMaxAgeMs: 6 * HOUR_MS });
});
