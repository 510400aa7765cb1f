import { expect, test } from 'vitest';
import { LISBON } from '../../../test/support/cities.ts';
import { flushPromises } from '../../../test/support/flush-promises.ts';
import { openApp } from '../../../test/support/open-app.ts';
import { locationStatusAtom } from '../atoms/cities.ts';
import { selectedCityAtom } from '../atoms/settings.ts';
import { settingsAtom } from '../atoms/stored.ts';
import { handleAppOpened } from '../lifecycle.ts';
import { handleScreenShown } from './handle-screen-shown.ts';
import { matchLocation } from './match-location.ts';

test('the device position is neither sent nor stored', async () => {
  const { app, locator, storage, weather } = await openApp({ city: null });
  locator.position = { lat: 38.712345, lon: -9.145678 };
  expect(await matchLocation(app)).toBe('matched');
  await flushPromises();

  expect(weather.forecastRequests).toMatchObject([{ city: { id: LISBON.id } }]);
  const output = JSON.stringify([weather.forecastRequests, weather.historyRequests, [...storage.items]]);
  expect(output).not.toMatch(/38\.712|9\.145/);
});

test.each([
  ['denied', { promptAnswer: 'denied' }],
  ['noCityNearby', { position: { lat: 30, lon: -45 } }],
  ['unavailable', { getPosition: () => Promise.reject(new Error('getPosition failed')) }],
])('the failure "%s" keeps the selected city', async (failure, locatorState) => {
  const { app, store, locator } = await openApp();
  Object.assign(locator, locatorState);
  await matchLocation(app);
  expect(store.get(locationStatusAtom)).toBe(failure);
  expect(store.get(selectedCityAtom)).toEqual(LISBON);
});

test('a refusal on the first run survives the resume that follows the prompt', async () => {
  const { app, store, locator } = await openApp({ city: null });
  locator.promptAnswer = 'denied';
  await matchLocation(app);
  await handleAppOpened(app);
  expect(store.get(settingsAtom).locationPermission).toBe('denied');
});

test('a failure is dismissed when the user leaves Cities', async () => {
  const { app, store, locator } = await openApp();
  locator.position = null;
  expect(await matchLocation(app)).toBe('failed');
  await handleScreenShown(app, 'today');
  expect(store.get(locationStatusAtom)).toBe('idle');
});
