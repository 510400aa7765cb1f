import { atom } from 'jotai/vanilla';
import { buildCityForecast, getCityDate, hasWeatherFor } from '../../domain/forecast/city-forecast.ts';
import type { EventKey } from '../../domain/forecast/focus.ts';
import type { FetchFailure } from '../../domain/ports.ts';
import type { Instant } from '../../domain/time/instant.ts';
import { findSnapshot } from '../../domain/weather/forecast-snapshot.ts';
import { needsRefresh } from '../../domain/weather/freshness.ts';
import { nowAtom } from './now.ts';
import { selectedCityAtom } from './settings.ts';
import { historyDaysAtom, snapshotsAtom } from './stored.ts';

export interface RefreshStatus {
  isRefreshing: boolean;
  /** The outcome of the last completed refresh, or null if it succeeded. */
  failure: { reason: FetchFailure; failedAt: Instant; hasShownToast: boolean } | null;
}

export const IDLE_REFRESH_STATUS: RefreshStatus = { isRefreshing: false, failure: null };

export const refreshStatusByCityAtom = atom<Readonly<Record<string, RefreshStatus>>>({});

export const refreshStatusAtom = atom((get) => {
  const city = get(selectedCityAtom);
  return (city && get(refreshStatusByCityAtom)[city.id]) ?? IDLE_REFRESH_STATUS;
});

export const snapshotAtom = atom((get) => {
  const city = get(selectedCityAtom);
  return city && findSnapshot(get(snapshotsAtom), city.id);
});

/** The selected city's date. Atoms that depend on it are recomputed once a day, not on every tick. */
export const cityDateAtom = atom((get) => {
  const city = get(selectedCityAtom);
  return city && getCityDate(city, get(snapshotAtom), get(nowAtom));
});

export const cityForecastAtom = atom((get) => {
  const city = get(selectedCityAtom);
  const date = get(cityDateAtom);
  return city && date ? buildCityForecast(city, get(snapshotAtom), date) : null;
});

/** Whether there is no weather for today and a refresh that has not yet failed is due or running. */
export const isAwaitingForecastAtom = atom((get) => {
  const forecast = get(cityForecastAtom);
  if (!forecast || hasWeatherFor(forecast, forecast.days[0].date)) return false;
  return needsRefresh(forecast.snapshot, get(nowAtom)) && get(refreshStatusAtom).failure === null;
});

/** The event that the user has brought into the focus position. */
export const focusSelectionAtom = atom<EventKey | null>(null);

export const sourceNoticeAtom = atom(
  (get) =>
    (get(snapshotAtom) ?? get(snapshotsAtom).at(-1) ?? get(historyDaysAtom).at(-1))?.sourceNotice ?? null,
);
