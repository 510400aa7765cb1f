import type { City } from '../../domain/cities/city.ts';
import type { LocationFailure } from '../../domain/location-failure.ts';
import type { App } from '../app.ts';
import { locationStatusAtom } from '../atoms/cities.ts';
import { loadCityCatalog } from './load-city-catalog.ts';
import { saveSettings } from './save-settings.ts';
import { selectCity } from './select-city.ts';

/** Selects the city nearest to the device. It resolves without waiting for that city's forecast. */
export async function matchLocation(app: App): Promise<'matched' | 'failed' | 'superseded'> {
  const { store } = app;
  store.set(locationStatusAtom, 'locating');
  const match = await findDeviceCity(app).catch((): LocationFailure => 'unavailable');

  // Selecting a city resets the status, and a late position must not replace that choice.
  if (store.get(locationStatusAtom) !== 'locating') return 'superseded';

  if (typeof match === 'string') {
    store.set(locationStatusAtom, match);
    return 'failed';
  }
  void selectCity(app, match);
  return 'matched';
}

export function dismissLocationFailure({ store }: App): void {
  if (store.get(locationStatusAtom) !== 'locating') store.set(locationStatusAtom, 'idle');
}

/** The device position exists only inside this function. */
async function findDeviceCity(app: App): Promise<City | LocationFailure> {
  const { locator } = app.ports;
  const locationPermission = await locator.requestPermission();
  await saveSettings(app, { locationPermission });
  if (locationPermission === 'denied') return 'denied';

  const [position, catalog] = await Promise.all([locator.getPosition(), loadCityCatalog(app)]);
  if (!position || !catalog) return 'unavailable';
  return catalog.findNearestCity(position) ?? 'noCityNearby';
}
