import type { App } from '../app.ts';
import { refreshStatusAtom } from '../atoms/forecast.ts';
import { historyStatusAtom } from '../atoms/history.ts';
import { savedCitiesAtom, selectedCityAtom } from '../atoms/settings.ts';
import { visibleScreenAtom } from '../atoms/visible-screen.ts';
import {
  isRefreshDue,
  recordOfflineState,
  refreshForecast,
  type RefreshTrigger,
} from './refresh-forecast.ts';
import { refreshHistory } from './refresh-history.ts';

/** Refreshes whatever is due: the selected city, and the saved cities while Cities is visible. */
export async function refreshWeather(app: App, trigger: RefreshTrigger): Promise<void> {
  if (trigger !== 'poll') app.isAutoRefreshPaused = false;
  await Promise.all([refreshSelectedCity(app, trigger), refreshSavedCities(app, trigger)]);
}

async function refreshSelectedCity(app: App, trigger: RefreshTrigger): Promise<void> {
  const { store, cacheVersion } = app;
  const city = store.get(selectedCityAtom);
  if (!city || app.isAutoRefreshPaused) return;

  const isDue = isRefreshDue(app, city, trigger);
  if (isDue) await refreshForecast(app, city, trigger);
  else if (trigger === 'open') await recordOfflineState(app, city);

  // History follows the forecast, so that a failing backend does not get seven more requests.
  if (app.cacheVersion !== cacheVersion || store.get(refreshStatusAtom).failure) return;
  const shouldRetryFailedDates = isDue || trigger === 'open';
  if (shouldRetryFailedDates || store.get(historyStatusAtom) === 'idle') await refreshHistory(app);
}

async function refreshSavedCities(app: App, trigger: RefreshTrigger): Promise<void> {
  if (app.store.get(visibleScreenAtom) !== 'cities') return;
  const dueCities = app.store.get(savedCitiesAtom).filter((city) => isRefreshDue(app, city, trigger));
  await Promise.all(dueCities.map((city) => refreshForecast(app, city, trigger)));
}
