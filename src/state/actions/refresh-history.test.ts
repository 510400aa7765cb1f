import { expect, test } from 'vitest';
import { LISBON, WELLINGTON } from '../../../test/support/cities.ts';
import { launchApp, openApp } from '../../../test/support/open-app.ts';
import { MINUTE_MS } from '../../domain/time/instant.ts';
import { historyRowsAtom } from '../atoms/history.ts';
import { handleAppOpened, handleMinuteTick } from '../lifecycle.ts';
import { handleScreenShown } from './handle-screen-shown.ts';
import { refreshWeather } from './refresh-weather.ts';
import { selectCity } from './select-city.ts';

function listRequestedDates(weather) {
  return weather.historyRequests.map(({ date }) => date);
}

test("requests the seven dates before the city's date", async () => {
  const { weather } = await openApp({ city: WELLINGTON, now: '2026-05-07T13:00Z' });
  expect(listRequestedDates(weather)).toEqual([1, 2, 3, 4, 5, 6, 7].map((day) => `2026-05-0${day}`));
});

test('stored dates are not requested again', async () => {
  const { ports, weather } = await openApp();
  const app = await launchApp(ports);
  await handleScreenShown(app, 'history');
  await refreshWeather(app, 'manual');
  expect(weather.historyRequests).toHaveLength(7);
});

test('after midnight it requests one date and deletes the oldest', async () => {
  const { app, clock, storage, weather } = await openApp({ now: '2026-05-08T23:59+01:00' });
  weather.historyRequests = [];
  clock.advanceTime(MINUTE_MS);
  await handleMinuteTick(app);

  expect(listRequestedDates(weather)).toEqual(['2026-05-08']);
  const storedKeys = [...storage.items.keys()].filter((key) => key.startsWith('history:'));
  expect(storedKeys).toEqual([2, 3, 4, 5, 6, 7, 8].map((day) => `history:${LISBON.id}:2026-05-0${day}`));
});

async function openWithFailedDate() {
  const context = await openApp({ city: null });
  context.weather.failingHistoryDates.add('2026-05-01');
  await selectCity(context.app, LISBON);
  context.weather.historyRequests = [];
  return context;
}

test('one failed date keeps its row and the other six', async () => {
  const { store } = await openWithFailedDate();
  expect(store.get(historyRowsAtom).map(({ hasData }) => hasData)).toEqual([
    true,
    true,
    true,
    true,
    true,
    false,
    true,
  ]);
});

test.each([
  ['an open retries', handleAppOpened, ['2026-05-01']],
  ['a manual refresh retries', (app) => refreshWeather(app, 'manual'), ['2026-05-01']],
  ['showing History retries', (app) => handleScreenShown(app, 'history'), ['2026-05-01']],
  ['a minute tick does not retry', handleMinuteTick, []],
])('%s a failed date', async (_name, runAction, expected) => {
  const { app, weather } = await openWithFailedDate();
  await runAction(app);
  expect(listRequestedDates(weather)).toEqual(expected);
});

test('selecting a city on a later date does not delete the history of the previous one', async () => {
  const { app, weather } = await openApp({
    now: '2026-05-07T13:00Z',
    stub: { utcOffsets: { initial: 60, transitions: [] } },
  });
  weather.stubsByCityId[WELLINGTON.id] = {};
  await selectCity(app, WELLINGTON);
  weather.historyRequests = [];
  await selectCity(app, LISBON);
  expect(weather.historyRequests).toEqual([]);
});
