import type { Unsubscribe } from '../domain/ports.ts';
import { syncNotificationAccess } from './actions/notification-access.ts';
import { pruneCache } from './actions/prune-cache.ts';
import { rebuildAlerts } from './actions/rebuild-alerts.ts';
import { isRefreshDue, refreshForecast } from './actions/refresh-forecast.ts';
import { refreshWeather } from './actions/refresh-weather.ts';
import { updateNow } from './actions/update-now.ts';
import type { App } from './app.ts';
import { lastRebuildAtom } from './atoms/alerts.ts';
import { selectedCityAtom } from './atoms/settings.ts';
import { loadState } from './storage/load-state.ts';
import { saveState } from './storage/save-state.ts';

/** Opens the app and keeps it current. Call it when the UI mounts, never from a background launch. */
export function startForegroundUpdates(app: App): Unsubscribe {
  void handleAppOpened(app);
  const subscriptions = [
    app.ports.clock.onTick(
      (cause) => void (cause === 'foreground' ? handleAppOpened(app) : handleMinuteTick(app)),
    ),
    app.ports.network.onReconnect(() => void handleReconnect(app)),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

export async function handleAppOpened(app: App): Promise<void> {
  updateNow(app);
  await loadState(app);
  pruneCache(app);
  await Promise.all([
    syncNotificationAccess(app),
    rebuildAlerts(app),
    refreshWeather(app, 'open'),
    saveState(app),
  ]);
}

/** Besides advancing the clock, it retries a failed write or rebuild. */
export async function handleMinuteTick(app: App): Promise<void> {
  updateNow(app);
  if (app.store.get(lastRebuildAtom)?.succeeded === false) await rebuildAlerts(app);
  await Promise.all([refreshWeather(app, 'poll'), saveState(app)]);
}

async function handleReconnect(app: App): Promise<void> {
  if (!app.isAutoRefreshPaused) await refreshWeather(app, 'open');
}

export async function runBackgroundRefresh(app: App): Promise<void> {
  await loadState(app);
  // The system can end the run during the request, so alerts are first extended from the cache.
  await rebuildAlerts(app);
  const city = app.store.get(selectedCityAtom);
  if (city && isRefreshDue(app, city, 'background')) await refreshForecast(app, city, 'background');
}
