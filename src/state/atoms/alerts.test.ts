import { expect, test } from 'vitest';
import { TROMSO } from '../../../test/support/cities.ts';
import { launchApp, openApp } from '../../../test/support/open-app.ts';
import { SCORE_50 } from '../../../test/support/responses.ts';
import { MINUTE_MS } from '../../domain/time/instant.ts';
import { changeSettings } from '../actions/change-settings.ts';
import { handleAppOpened, handleMinuteTick } from '../lifecycle.ts';
import { alertStatusAtom } from './alerts.ts';

const SETTINGS = { sunsetAlertOn: true };

test('the status names the earliest alert and covers 48 hours', async () => {
  const { store } = await openApp({
    stub: { sunset: '08:30 PM' },
    settings: { ...SETTINGS, sunriseAlertOn: true },
  });
  expect(store.get(alertStatusAtom)).toMatchObject({
    type: 'scheduled',
    nextAlert: { kind: 'sunset', fireAt: Date.parse('2026-05-03T18:30Z') },
    coveredUntil: Date.parse('2026-05-05T12:00Z'),
  });
});

test.each([
  ['switchedOff', {}],
  ['belowThreshold', { stub: { conditions: SCORE_50 }, settings: SETTINGS }],
  ['noEvent', { city: TROMSO, now: '2026-06-21T12:00Z', settings: SETTINGS }],
  ['noForecast', { stub: { hours: [] }, settings: SETTINGS }],
])('the reason for no alert is %s', async (reason, scenario) => {
  const { store } = await openApp(scenario);
  expect(store.get(alertStatusAtom).reason).toBe(reason);
});

test.each([
  ['unsupported', { isSupported: false }],
  ['notPermitted', { promptAnswer: 'denied' }],
  ['schedulingFailed', { isFailing: true }],
])('there is no coverage when the reason is %s', async (reason, schedulerState) => {
  const { ports, scheduler } = await openApp();
  Object.assign(scheduler, schedulerState);
  const app = await launchApp(ports);
  await changeSettings(app, SETTINGS);
  expect(app.store.get(alertStatusAtom)).toEqual({ type: 'inactive', reason });
});

test.each([
  [
    'ends with the stored forecast',
    '2026-05-09T12:00Z',
    { coveredUntil: Date.parse('2026-05-10T00:00+01:00') },
  ],
  ['is absent after the stored forecast', '2026-05-10T12:00Z', { type: 'inactive', reason: 'noForecast' }],
])('offline, coverage %s', async (_name, now, expected) => {
  const { app, store, clock, weather } = await openApp({ settings: SETTINGS });
  weather.failure = 'offline';
  clock.setTime(now);
  await handleAppOpened(app);
  expect(store.get(alertStatusAtom)).toMatchObject(expected);
});

test('coverage does not advance without a rebuild', async () => {
  const { app, store, clock } = await openApp({ settings: SETTINGS });
  clock.advanceTime(10 * MINUTE_MS);
  await handleMinuteTick(app);
  expect(store.get(alertStatusAtom).coveredUntil).toBe(Date.parse('2026-05-05T12:00Z'));
});

test('coverage ends at the first night-before notice that is not scheduled', async () => {
  const { store } = await openApp({ now: '2027-09-23T22:00+01:00', settings: { nightBeforeNoticeOn: true } });
  // The sunrise of 26 September is 57 hours away.
  expect(store.get(alertStatusAtom).coveredUntil).toBe(Date.parse('2027-09-25T21:00+01:00'));
});
