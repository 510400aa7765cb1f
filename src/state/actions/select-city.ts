import type { City } from '../../domain/cities/city.ts';
import type { App } from '../app.ts';
import { locationStatusAtom } from '../atoms/cities.ts';
import { focusSelectionAtom } from '../atoms/forecast.ts';
import { loadState } from '../storage/load-state.ts';
import { SETTINGS_KEY } from '../storage/record-format.ts';
import { changeSettings } from './change-settings.ts';
import { refreshWeather } from './refresh-weather.ts';

export async function selectCity(app: App, city: City): Promise<void> {
  // After a failed read the app shows its first run, and saving the defaults would erase the stored settings.
  if (app.unreadableKeys.has(SETTINGS_KEY)) await loadState(app);

  app.store.set(locationStatusAtom, 'idle');
  app.store.set(focusSelectionAtom, null);
  // The rebuild in changeSettings cancels the previous city's alerts without waiting for the network.
  await Promise.all([
    changeSettings(app, { selectedCityId: city.id, selectedCity: city }),
    refreshWeather(app, 'open'),
  ]);
}
