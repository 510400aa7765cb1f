import type { City } from '../../domain/cities/city.ts';
import type { App } from '../app.ts';
import { locationStatusAtom } from '../atoms/cities.ts';
import { focusSelectionAtom } from '../atoms/forecast.ts';
import { changeSettings } from './change-settings.ts';
import { refreshWeather } from './refresh-weather.ts';

export async function selectCity(app: App, city: City): Promise<void> {
  app.store.set(locationStatusAtom, 'idle');
  app.store.set(focusSelectionAtom, null);
  // The rebuild in changeSettings cancels the previous city's alerts without waiting for the network.
  await Promise.all([
    changeSettings(app, { selectedCityId: city.id, selectedCity: city }),
    refreshWeather(app, 'open'),
  ]);
}
