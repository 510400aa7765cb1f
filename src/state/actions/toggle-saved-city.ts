import type { City } from '../../domain/cities/city.ts';
import { MAX_SAVED_CITIES } from '../../domain/settings.ts';
import { TOASTS } from '../../text/toasts.ts';
import type { App } from '../app.ts';
import { savedCitiesAtom } from '../atoms/settings.ts';
import { refreshWeather } from './refresh-weather.ts';
import { saveSettings } from './save-settings.ts';
import { showToast } from './show-toast.ts';

export async function toggleSavedCity(app: App, city: City): Promise<void> {
  const current = app.store.get(savedCitiesAtom);
  const isSaved = current.some(({ id }) => id === city.id);
  if (!isSaved && current.length >= MAX_SAVED_CITIES) {
    showToast(app, TOASTS.savedCityLimit);
    return;
  }

  const savedCities = isSaved ? current.filter(({ id }) => id !== city.id) : [...current, city];
  await Promise.all([saveSettings(app, { savedCities }), refreshWeather(app, 'poll')]);
}
