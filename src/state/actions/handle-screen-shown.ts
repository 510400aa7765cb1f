import type { App } from '../app.ts';
import { visibleScreenAtom, type ScreenName } from '../atoms/visible-screen.ts';
import { dismissLocationFailure } from './match-location.ts';
import { refreshHistory } from './refresh-history.ts';
import { refreshWeather } from './refresh-weather.ts';

/** Records that `screen` became visible, and fetches what it lacks. */
export async function handleScreenShown(app: App, screen: ScreenName): Promise<void> {
  app.store.set(visibleScreenAtom, screen);
  if (screen !== 'cities') dismissLocationFailure(app);
  if (screen === 'today' || screen === 'history') app.isAutoRefreshPaused = false;
  await Promise.all([refreshWeather(app, 'poll'), screen === 'history' ? refreshHistory(app) : undefined]);
}
