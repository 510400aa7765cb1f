import type { ForecastSnapshot } from './forecast-snapshot.ts';

/** Lets a user who is offline return to a city that was selected recently. */
const RECENT_CITY_COUNT = 4;

/** Lists the cities whose weather stays cached: `pinnedCityIds` and the most recently fetched others. */
export function listRetainedCityIds(
  snapshots: readonly ForecastSnapshot[],
  pinnedCityIds: readonly string[],
): string[] {
  const recentCityIds = snapshots
    .filter((snapshot) => !pinnedCityIds.includes(snapshot.cityId))
    .sort((a, b) => b.fetchedAt - a.fetchedAt)
    .slice(0, RECENT_CITY_COUNT)
    .map((snapshot) => snapshot.cityId);
  return [...pinnedCityIds, ...recentCityIds];
}
