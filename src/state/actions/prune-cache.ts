import { addDays } from '../../domain/time/local-date.ts';
import { toLocalDate } from '../../domain/time/utc-offsets.ts';
import { listRetainedCityIds } from '../../domain/weather/cache-retention.ts';
import { HISTORY_DAY_COUNT, type HistoryDay } from '../../domain/weather/history-day.ts';
import type { App } from '../app.ts';
import { cityDateAtom } from '../atoms/forecast.ts';
import { nowAtom } from '../atoms/now.ts';
import { historyDaysAtom, settingsAtom, snapshotsAtom } from '../atoms/stored.ts';

/** Bounds the cache: drops the weather of cities no longer in use, and history older than seven days. */
export function pruneCache({ store }: App): void {
  const { selectedCity, savedCities } = store.get(settingsAtom);
  const today = store.get(cityDateAtom);
  if (!selectedCity || !today) return;

  const pinnedCityIds = [selectedCity, ...savedCities].map((city) => city.id);
  const cityIds = new Set(listRetainedCityIds(store.get(snapshotsAtom), pinnedCityIds));
  const isRecent = ({ cityId, date, utcOffsets }: HistoryDay): boolean => {
    // Another city can be on a different date from the selected one.
    const cityDate =
      cityId !== selectedCity.id && utcOffsets ? toLocalDate(store.get(nowAtom), utcOffsets) : today;
    return date >= addDays(cityDate, -HISTORY_DAY_COUNT);
  };

  store.set(snapshotsAtom, (snapshots) => snapshots.filter(({ cityId }) => cityIds.has(cityId)));
  store.set(historyDaysAtom, (days) => days.filter((day) => cityIds.has(day.cityId) && isRecent(day)));
}
