import { expect, test } from 'vitest';
import {
  BERLIN,
  DELHI,
  LISBON,
  LONDON,
  MADRID,
  MOSCOW,
  OSLO,
  TOKYO,
  TROMSO,
} from '../../../test/support/cities.ts';
import { openApp } from '../../../test/support/open-app.ts';
import { listAlertCityIds, recordToasts } from '../../../test/support/read-app.ts';
import { MINUTE_MS } from '../../domain/time/instant.ts';
import { FETCH_FAILURE_TOASTS, TOASTS } from '../../text/toasts.ts';
import { comparisonAtom } from '../atoms/cities.ts';
import { savedCitiesAtom } from '../atoms/settings.ts';
import { handleMinuteTick } from '../lifecycle.ts';
import { handleScreenShown } from './handle-screen-shown.ts';
import { refreshWeather } from './refresh-weather.ts';
import { selectCity } from './select-city.ts';
import { toggleSavedCity } from './toggle-saved-city.ts';

async function openWithSavedCities() {
  const context = await openApp({ settings: { sunsetAlertOn: true } });
  context.weather.forecastRequests = [];
  await toggleSavedCity(context.app, OSLO);
  await toggleSavedCity(context.app, MADRID);
  return context;
}

test('a second toggle removes the city', async () => {
  const { app, store } = await openWithSavedCities();
  await toggleSavedCity(app, OSLO);
  expect(store.get(savedCitiesAtom)).toEqual([MADRID]);
});

test('a ninth city is refused with a toast', async () => {
  const { app, store } = await openApp();
  const toasts = recordToasts(app);
  const cities = [LISBON, OSLO, MADRID, MOSCOW, LONDON, BERLIN, TOKYO, DELHI, TROMSO];
  for (const city of cities) await toggleSavedCity(app, city);
  expect(store.get(savedCitiesAtom)).toEqual(cities.slice(0, 8));
  expect(toasts).toEqual([TOASTS.savedCityLimit]);
});

test('saved cities are not fetched while another screen is shown', async () => {
  const { app, weather } = await openWithSavedCities();
  await handleScreenShown(app, 'today');
  await refreshWeather(app, 'manual');
  expect(weather.forecastRequests).toMatchObject([{ city: LISBON }]);
});

test.each([
  [29, 1],
  [30, 2],
])('after %i minutes on Cities, a saved city has had %i requests', async (minutes, requestCount) => {
  const { app, clock, weather } = await openWithSavedCities();
  await handleScreenShown(app, 'cities');
  clock.advanceTime(minutes * MINUTE_MS);
  await handleMinuteTick(app);
  expect(weather.forecastRequests.filter(({ city }) => city === OSLO)).toHaveLength(requestCount);
});

test('one failing city leaves the rest', async () => {
  const { app, store, weather } = await openWithSavedCities();
  weather.failingCityIds.add(OSLO.id);
  await handleScreenShown(app, 'cities');
  expect(store.get(comparisonAtom).rows.map(({ cells }) => cells.sunset.event.predictionScore)).toEqual([
    null,
    82,
  ]);
});

test('a failing saved city shows a toast only once it is selected', async () => {
  const { app, weather } = await openWithSavedCities();
  const toasts = recordToasts(app);
  weather.failingCityIds.add(OSLO.id);
  await handleScreenShown(app, 'cities');
  expect(toasts).toEqual([]);
  await selectCity(app, OSLO);
  expect(toasts).toEqual([FETCH_FAILURE_TOASTS.failed]);
});

test('comparing moves no alert', async () => {
  const { app, scheduler } = await openWithSavedCities();
  await handleScreenShown(app, 'cities');
  expect(listAlertCityIds(scheduler)).toEqual([LISBON.id]);
});
