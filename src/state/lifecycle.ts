import { syncNotificationAccess } from './actions/notification-access.ts';
import { pruneCache } from './actions/prune-cache.ts';
import { rebuildAlerts } from './actions/rebuild-alerts.ts';
import { isRefreshDue, refreshForecast } from './actions/refresh-forecast.ts';
import { refreshWeather } from './actions/refresh-weather.ts';
import type { App } from './app.ts';
import { lastRebuildAtom } from './atoms/alerts.ts';
import { focusSelectionAtom } from './atoms/forecast.ts';
import { nowAtom } from './atoms/now.ts';
import { selectedCityAtom } from './atoms/settings.ts';
import { toastAtom } from './atoms/toast.ts';
import { loadState } from './storage/load-state.ts';
import { saveState } from './storage/save-state.ts';
import type { Unsubscribe } from '../domain/ports.ts';
import { MINUTE_MS } from '../domain/time/instant.ts';

/** After this long in the background, Today returns to the default event for the time of day. */
const FOCUS_SELECTION_TIMEOUT_MS = 15 * MINUTE_MS;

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
  const { store } = app;
  const now = app.ports.clock.now();
  if (now - store.get(nowAtom) > FOCUS_SELECTION_TIMEOUT_MS) store.set(focusSelectionAtom, null);
  store.set(nowAtom, now);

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
  app.store.set(nowAtom, app.ports.clock.now());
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
  if (city && isRefreshDue(app, city, 'open')) await refreshForecast(app, city, 'open');
  // A failure in the background must not be announced at the next launch.
  app.store.set(toastAtom, null);
}
