import { TOASTS } from '../../text/toasts.ts';
import type { App } from '../app.ts';
import { refreshStatusByCityAtom } from '../atoms/forecast.ts';
import { historyStatusByCityAtom } from '../atoms/history.ts';
import { historyDaysAtom, snapshotsAtom } from '../atoms/stored.ts';
import { saveState } from '../storage/save-state.ts';
import { showToast } from './show-toast.ts';

/** Removes all weather. Settings and alerts remain. */
export async function clearCache(app: App): Promise<void> {
  app.cacheVersion += 1;
  app.isAutoRefreshPaused = true;
  app.forecastRequests.clear();

  app.store.set(snapshotsAtom, []);
  app.store.set(historyDaysAtom, []);
  app.store.set(refreshStatusByCityAtom, {});
  app.store.set(historyStatusByCityAtom, {});

  const failedKeys = await saveState(app);
  showToast(app, failedKeys.length === 0 ? TOASTS.cacheCleared : TOASTS.clearFailed);
}
