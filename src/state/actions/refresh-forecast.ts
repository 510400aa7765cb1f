import { MAX_FORECAST_DAYS } from '../../domain/api/response-schema.ts';
import type { City } from '../../domain/cities/city.ts';
import { MINUTE_MS } from '../../domain/time/instant.ts';
import { findSnapshot, type ForecastSnapshot } from '../../domain/weather/forecast-snapshot.ts';
import { needsRefresh } from '../../domain/weather/freshness.ts';
import { FETCH_FAILURE_TOASTS } from '../../text/toasts.ts';
import type { App } from '../app.ts';
import { IDLE_REFRESH_STATUS, refreshStatusByCityAtom, type RefreshStatus } from '../atoms/forecast.ts';
import { selectedCityAtom } from '../atoms/settings.ts';
import { snapshotsAtom } from '../atoms/stored.ts';
import { saveState } from '../storage/save-state.ts';
import { pruneCache } from './prune-cache.ts';
import { rebuildAlerts } from './rebuild-alerts.ts';
import { showToast } from './show-toast.ts';
import { updateNow } from './update-now.ts';

const RETRY_BACKOFF_MS = 5 * MINUTE_MS;

/**
 * - 'manual': the user asked. It always sends a request.
 * - 'open': the app, a city or the connection became available. It refreshes stale or failed data.
 * - 'poll': time passed or a screen appeared. As 'open', but it backs off after a failure.
 * - 'background': a background run. As 'open', but a failure shows no toast.
 */
export type RefreshTrigger = 'manual' | 'open' | 'poll' | 'background';

export function isRefreshDue(app: App, city: City, trigger: RefreshTrigger): boolean {
  if (trigger === 'manual') return true;
  const now = app.ports.clock.now();
  const { failure } = getRefreshStatus(app, city);
  if (failure) return trigger !== 'poll' || Math.abs(now - failure.failedAt) >= RETRY_BACKOFF_MS;
  return needsRefresh(findSnapshot(app.store.get(snapshotsAtom), city.id), now);
}

/** Fetches and stores the forecast of `city`. Concurrent calls for one city share a request. */
export function refreshForecast(app: App, city: City, trigger: RefreshTrigger): Promise<void> {
  const request = app.forecastRequests.get(city.id) ?? {
    completion: runRefresh(app, city),
    isManual: false,
    isForeground: false,
  };
  request.isManual ||= trigger === 'manual';
  request.isForeground ||= trigger !== 'background';
  app.forecastRequests.set(city.id, request);
  return request.completion;
}

/** A fresh cache causes no request that could fail, so only the network state can show the offline banner. */
export async function recordOfflineState(app: App, city: City): Promise<void> {
  if ((await app.ports.network.isConnected()) || getRefreshStatus(app, city).isRefreshing) return;
  const failure = { reason: 'offline', failedAt: app.ports.clock.now(), hasShownToast: false } as const;
  setRefreshStatus(app, city, { isRefreshing: false, failure });
}

async function runRefresh(app: App, city: City): Promise<void> {
  const { store, ports, cacheVersion } = app;
  const previousFailure = getRefreshStatus(app, city).failure;
  setRefreshStatus(app, city, { isRefreshing: true, failure: previousFailure });

  const result = await ports.weather.fetchForecast(city, MAX_FORECAST_DAYS);
  if (app.cacheVersion !== cacheVersion) return;

  const request = app.forecastRequests.get(city.id);
  app.forecastRequests.delete(city.id);
  const isSelected = store.get(selectedCityAtom)?.id === city.id;
  updateNow(app);

  if (result.ok) {
    cacheSnapshot(app, result.value);
    setRefreshStatus(app, city, IDLE_REFRESH_STATUS);
  } else {
    let hasShownToast = previousFailure?.hasShownToast ?? false;
    if (isSelected && request?.isForeground && (request.isManual || !hasShownToast)) {
      showToast(app, FETCH_FAILURE_TOASTS[result.reason]);
      hasShownToast = true;
    }
    const failure = { reason: result.reason, failedAt: ports.clock.now(), hasShownToast };
    setRefreshStatus(app, city, { isRefreshing: false, failure });
  }

  if (isSelected) await rebuildAlerts(app);
  await saveState(app);
}

function cacheSnapshot(app: App, snapshot: ForecastSnapshot): void {
  app.store.set(snapshotsAtom, (snapshots) => [
    ...snapshots.filter(({ cityId }) => cityId !== snapshot.cityId),
    snapshot,
  ]);
  pruneCache(app);
}

function getRefreshStatus({ store }: App, city: City): RefreshStatus {
  return store.get(refreshStatusByCityAtom)[city.id] ?? IDLE_REFRESH_STATUS;
}

function setRefreshStatus({ store }: App, city: City, status: RefreshStatus): void {
  store.set(refreshStatusByCityAtom, (statuses) => ({ ...statuses, [city.id]: status }));
}
