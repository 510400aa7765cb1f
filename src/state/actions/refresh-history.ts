import type { City } from '../../domain/cities/city.ts';
import type { FetchFailure } from '../../domain/ports.ts';
import type { LocalDate } from '../../domain/time/local-date.ts';
import type { App } from '../app.ts';
import {
  historyRowsAtom,
  historyStatusAtom,
  historyStatusByCityAtom,
  type HistoryStatus,
} from '../atoms/history.ts';
import { selectedCityAtom } from '../atoms/settings.ts';
import { historyDaysAtom } from '../atoms/stored.ts';
import { saveState } from '../storage/save-state.ts';
import { pruneCache } from './prune-cache.ts';

/** Fetches those of the selected city's seven past dates that are not stored. */
export async function refreshHistory(app: App): Promise<void> {
  const { store, cacheVersion } = app;
  const city = store.get(selectedCityAtom);
  const missingRows = store.get(historyRowsAtom).filter((row) => !row.hasData);
  if (!city || missingRows.length === 0 || store.get(historyStatusAtom) === 'loading') return;

  setHistoryStatus(app, city, 'loading');
  const failures = await Promise.all(missingRows.map(({ date }) => fetchHistoryDay(app, city, date)));
  if (app.cacheVersion !== cacheVersion) return;

  setHistoryStatus(app, city, failures.find((failure) => failure !== null) ?? 'idle');
  pruneCache(app);
  await saveState(app);
}

async function fetchHistoryDay(app: App, city: City, date: LocalDate): Promise<FetchFailure | null> {
  const { cacheVersion } = app;
  const result = await app.ports.weather.fetchHistory(city, date);
  if (!result.ok) return result.reason;
  if (app.cacheVersion === cacheVersion) app.store.set(historyDaysAtom, (days) => [...days, result.value]);
  return null;
}

function setHistoryStatus({ store }: App, city: City, status: HistoryStatus): void {
  store.set(historyStatusByCityAtom, (statuses) => ({ ...statuses, [city.id]: status }));
}
