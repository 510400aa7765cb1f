import { describe, expect, test } from 'vitest';
import { LISBON } from '../../../test/support/cities.ts';
import { CIRRUS_DETAILS } from '../../../test/support/forecasts.ts';
import { launchApp, openApp } from '../../../test/support/open-app.ts';
import { listFireTimes } from '../../../test/support/read-app.ts';
import { SCORE_50 } from '../../../test/support/responses.ts';
import { handleAppOpened } from '../lifecycle.ts';
import { changeSettings } from './change-settings.ts';
import { clearCache } from './clear-cache.ts';
import { rebuildAlerts } from './rebuild-alerts.ts';
import { refreshWeather } from './refresh-weather.ts';

const STUB = { sunrise: '06:30 AM', sunset: '08:30 PM' };
const SUNSET_ALERT_TIMES = ['2026-05-03T18:30Z', '2026-05-04T18:30Z'];

function openWithSunsetAlerts(now) {
  return openApp({ now, stub: STUB, settings: { sunsetAlertOn: true } });
}

describe('which alerts are scheduled', () => {
  test('none by default', async () => {
    const { scheduler } = await openApp();
    expect(scheduler.listPending()).toEqual([]);
  });

  test.each([
    [82, SUNSET_ALERT_TIMES],
    [83, []],
  ])('a score of 82 against a threshold of %i', async (sunsetThreshold, expected) => {
    const { app, scheduler } = await openWithSunsetAlerts();
    await changeSettings(app, { sunsetThreshold });
    expect(listFireTimes(scheduler)).toEqual(expected);
  });

  test.each([
    ['a fire time that has passed is skipped', '2026-05-03T18:31Z', ['2026-05-04T18:30Z']],
    ['an event 48 h 1 min away is skipped', '2026-05-03T19:29Z', ['2026-05-04T18:30Z']],
    ['an event 48 h away is included', '2026-05-03T19:30Z', ['2026-05-04T18:30Z', '2026-05-05T18:30Z']],
  ])('%s', async (_name, now, expected) => {
    const { scheduler } = await openWithSunsetAlerts(now);
    expect(listFireTimes(scheduler)).toEqual(expected);
  });

  test('an event without a score gets none at a threshold of 0', async () => {
    const { scheduler } = await openApp({
      stub: { hours: [] },
      settings: { sunsetAlertOn: true, sunsetThreshold: 0 },
    });
    expect(scheduler.listPending()).toEqual([]);
  });

  test('overlapping changes end with the alerts of the last one', async () => {
    const { app, scheduler } = await openWithSunsetAlerts();
    await Promise.all([90, 50, 95, 70].map((sunsetThreshold) => changeSettings(app, { sunsetThreshold })));
    expect(listFireTimes(scheduler)).toEqual(SUNSET_ALERT_TIMES);
  });
});

describe('"Alert me for"', () => {
  test.each([
    ['softLight', 58],
    ['dramaticSky', 78],
    ['moodyStreet', 29],
  ])('%s compares its rating of %i with the threshold', async (alertMetric, rating) => {
    const { app, scheduler } = await openWithSunsetAlerts();
    await changeSettings(app, { alertMetric, sunsetThreshold: rating + 1 });
    expect(scheduler.listPending()).toEqual([]);
    await changeSettings(app, { sunsetThreshold: rating });
    expect(listFireTimes(scheduler)).toEqual(SUNSET_ALERT_TIMES);
  });

  test('sky colour has its own threshold, which defaults to the best verdict', async () => {
    const { scheduler } = await openApp({
      stub: {
        ...STUB,
        details: { cloud: { low: 90, mid: 0, high: 0 } },
        days: { '2026-05-04': { details: CIRRUS_DETAILS } },
      },
      settings: { sunsetAlertOn: true, sunsetThreshold: 0, alertMetric: 'skyColor' },
    });
    expect(listFireTimes(scheduler)).toEqual(['2026-05-04T18:30Z']);
  });
});

describe('the night-before notice', () => {
  const SETTINGS = { sunriseAlertOn: true, nightBeforeNoticeOn: true };

  test('fires at 21:00 city time under its own id, beside the sunrise alert', async () => {
    const { scheduler } = await openApp({ stub: STUB, settings: SETTINGS });
    expect(scheduler.listPending().slice(0, 2)).toMatchObject([
      {
        id: `${LISBON.id}:2026-05-04:sunrise:eve`,
        channel: 'nightBefore',
        fireAt: Date.parse('2026-05-03T21:00+01:00'),
      },
      {
        id: `${LISBON.id}:2026-05-04:sunrise`,
        channel: 'event',
        fireAt: Date.parse('2026-05-04T05:30+01:00'),
      },
    ]);
  });

  test.each([
    [80, ['2026-05-03T20:00Z', '2026-05-04T20:00Z']],
    [85, []],
  ])('on its own switch, follows a sunrise threshold of %i', async (sunriseThreshold, expected) => {
    const { scheduler } = await openApp({ settings: { nightBeforeNoticeOn: true, sunriseThreshold } });
    expect(listFireTimes(scheduler)).toEqual(expected);
  });

  test('once delivered, does not restore a cancelled sunrise alert after the cache is cleared', async () => {
    const { app, clock, scheduler, weather } = await openApp({ stub: STUB, settings: SETTINGS });
    clock.setTime('2026-05-03T22:00+01:00');
    scheduler.deliverDue();
    weather.stub = { conditions: SCORE_50 };
    await refreshWeather(app, 'manual');

    await clearCache(app);
    await rebuildAlerts(app);

    expect(scheduler.listPending()).toEqual([]);
  });
});

describe('around the fire time', () => {
  test('a new alert due in 1 s is still scheduled', async () => {
    const { scheduler } = await openWithSunsetAlerts('2026-05-03T18:29:59Z');
    expect(scheduler.listPending()[0].fireAt).toBe(Date.parse('2026-05-03T18:30Z'));
  });

  test('a pending alert due in 1 s is not replaced', async () => {
    const { app, clock, scheduler } = await openWithSunsetAlerts();
    clock.setTime('2026-05-03T18:29:59Z');
    await rebuildAlerts(app);
    expect(listFireTimes(scheduler)).toEqual(SUNSET_ALERT_TIMES);
  });

  test('a pending alert stays when its new fire time has already passed', async () => {
    const { app, scheduler, weather } = await openWithSunsetAlerts('2026-05-03T18:29Z');
    weather.stub = { sunset: '08:28 PM' };
    await refreshWeather(app, 'manual');
    expect(listFireTimes(scheduler)[0]).toBe('2026-05-03T18:30Z');
  });

  test('an overdue alert is cancelled once its event has passed', async () => {
    const { app, clock, scheduler } = await openWithSunsetAlerts();
    clock.setTime('2026-05-03T19:31Z');
    await rebuildAlerts(app);
    expect(listFireTimes(scheduler)[0]).toBe('2026-05-04T18:30Z');
  });
});

describe('after a failure', () => {
  test('a failed refresh cancels nothing', async () => {
    const { app, scheduler, weather } = await openWithSunsetAlerts();
    weather.failure = 'invalid';
    await refreshWeather(app, 'manual');
    expect(listFireTimes(scheduler)).toEqual(SUNSET_ALERT_TIMES);
  });

  test('an alert that could not be moved does not notify twice', async () => {
    const { app, clock, scheduler, weather } = await openWithSunsetAlerts();
    scheduler.isFailing = true;
    weather.stub = { sunset: '08:33 PM' };
    await refreshWeather(app, 'manual');
    scheduler.isFailing = false;
    clock.setTime('2026-05-03T18:31Z');
    expect(scheduler.deliverDue()).toHaveLength(1);

    await rebuildAlerts(app);

    expect(listFireTimes(scheduler)).toEqual(['2026-05-04T18:33Z']);
  });

  test('alerts survive a restart when the stored snapshot is older than their records', async () => {
    const { app, ports, clock, scheduler, storage, weather } =
      await openWithSunsetAlerts('2026-04-20T12:00Z');
    const expiredSnapshot = storage.items.get(`snapshot:${LISBON.id}`);
    clock.setTime('2026-05-03T12:00Z');
    await handleAppOpened(app);
    storage.items.set(`snapshot:${LISBON.id}`, expiredSnapshot);
    weather.failure = 'offline';

    await launchApp(ports);

    expect(listFireTimes(scheduler)).toEqual(SUNSET_ALERT_TIMES);
  });

  test('alerts are cancelled even when the pending list cannot be read', async () => {
    const { app, scheduler } = await openWithSunsetAlerts();
    scheduler.getPendingIds = () => Promise.reject(new Error('getPendingIds failed'));
    await changeSettings(app, { sunsetAlertOn: false });
    expect(scheduler.listPending()).toEqual([]);
  });
});
