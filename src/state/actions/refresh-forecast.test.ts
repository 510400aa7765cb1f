import { expect, test } from 'vitest';
import { LISBON, OSLO } from '../../../test/support/cities.ts';
import { openApp } from '../../../test/support/open-app.ts';
import { readToday, recordToasts } from '../../../test/support/read-app.ts';
import { MINUTE_MS } from '../../domain/time/instant.ts';
import { FETCH_FAILURE_TOASTS } from '../../text/toasts.ts';
import { isAwaitingForecastAtom, refreshStatusAtom } from '../atoms/forecast.ts';
import { handleAppOpened, handleMinuteTick, runBackgroundRefresh } from '../lifecycle.ts';
import { refreshWeather } from './refresh-weather.ts';
import { selectCity } from './select-city.ts';

test('a request asks for seven days of the selected city', async () => {
  const { weather } = await openApp();
  expect(weather.forecastRequests).toEqual([{ city: LISBON, dayCount: 7 }]);
});

test('a manual refresh replaces fresh data', async () => {
  const { app, weather } = await openApp();
  weather.stub = { current: { temp_c: 25 } };
  await refreshWeather(app, 'manual');
  expect(readToday(app).tempC).toBe(25);
});

test.each(['offline', 'timeout', 'refused', 'failed', 'invalid'])(
  'the failure "%s" shows one toast and keeps the cache',
  async (reason) => {
    const { app, store, weather } = await openApp();
    const toasts = recordToasts(app);
    weather.failure = reason;
    await refreshWeather(app, 'manual');

    expect(toasts).toEqual([FETCH_FAILURE_TOASTS[reason]]);
    expect(store.get(refreshStatusAtom)).toMatchObject({ isRefreshing: false, failure: { reason } });
    expect(readToday(app).primary.score).toBe(82);
  },
);

/** The cached forecast is 30 minutes old, and every further request fails. */
async function openOffline() {
  const context = await openApp();
  context.weather.failure = 'offline';
  context.weather.forecastRequests = [];
  context.clock.advanceTime(30 * MINUTE_MS);
  return { ...context, toasts: recordToasts(context.app) };
}

test('overlapping refreshes share one request and one toast', async () => {
  const { app, weather, toasts } = await openOffline();
  await Promise.all([refreshWeather(app, 'poll'), refreshWeather(app, 'manual')]);
  expect(weather.forecastRequests).toHaveLength(1);
  expect(toasts).toHaveLength(1);
});

test('a failed automatic refresh is retried every 5 minutes without another toast', async () => {
  const { app, clock, weather, toasts } = await openOffline();
  for (let minute = 0; minute <= 10; minute++) {
    await handleMinuteTick(app);
    clock.advanceTime(MINUTE_MS);
  }
  expect(weather.forecastRequests).toHaveLength(3);
  expect(toasts).toHaveLength(1);
});

test('each failed manual refresh shows a toast', async () => {
  const { app, toasts } = await openOffline();
  await refreshWeather(app, 'manual');
  await refreshWeather(app, 'manual');
  expect(toasts).toHaveLength(2);
});

test('a failed background run leaves the toast to the next failure in the foreground', async () => {
  const { app, toasts } = await openOffline();
  await runBackgroundRefresh(app);
  expect(toasts).toEqual([]);
  await handleAppOpened(app);
  expect(toasts).toHaveLength(1);
});

test('a success clears the failure', async () => {
  const { app, store, weather } = await openOffline();
  await refreshWeather(app, 'manual');
  weather.failure = null;
  await refreshWeather(app, 'manual');
  expect(store.get(refreshStatusAtom).failure).toBeNull();
});

test('a city without a cache is loading until its request fails', async () => {
  const { app, store } = await openOffline();
  const selection = selectCity(app, OSLO);
  expect(store.get(isAwaitingForecastAtom)).toBe(true);
  await selection;
  expect(store.get(isAwaitingForecastAtom)).toBe(false);
});
