import { describe, expect, test, vi } from 'vitest';
import { flushPromises } from '../../test/support/flush-promises.ts';
import { launchApp, openApp } from '../../test/support/open-app.ts';
import { listFireTimes } from '../../test/support/read-app.ts';
import { SCORE_50 } from '../../test/support/responses.ts';
import { DAY_MS, MINUTE_MS } from '../domain/time/instant.ts';
import { changeSettings } from './actions/change-settings.ts';
import { createApp } from './app.ts';
import { focusSelectionAtom } from './atoms/forecast.ts';
import { isLoadedAtom, settingsAtom } from './atoms/stored.ts';
import {
  handleAppOpened,
  handleMinuteTick,
  runBackgroundRefresh,
  startForegroundUpdates,
} from './lifecycle.ts';

const SCENARIO = { stub: { sunset: '08:30 PM' }, settings: { sunsetAlertOn: true } };

describe('opening', () => {
  test('a first run sends no request and stores nothing', async () => {
    const { store, storage, weather } = await openApp({ city: null });
    expect(store.get(isLoadedAtom)).toBe(true);
    expect([...weather.forecastRequests, ...storage.writtenKeys]).toEqual([]);
  });

  test('a second launch within 30 minutes sends no request and writes nothing', async () => {
    const { ports, clock, storage, weather } = await openApp(SCENARIO);
    Object.assign(weather, { forecastRequests: [], historyRequests: [] });
    storage.writtenKeys = [];
    clock.advanceTime(29 * MINUTE_MS);
    await launchApp(ports);
    expect([...weather.forecastRequests, ...weather.historyRequests, ...storage.writtenKeys]).toEqual([]);
  });

  test.each([
    ['keeps', 15, { date: '2026-05-08', kind: 'sunset' }],
    ['resets', 16, null],
  ])(
    'a resume %s the focus selection after %i minutes, whatever ran in the background',
    async (_name, minutes, expected) => {
      const { app, store, clock } = await openApp(SCENARIO);
      clock.advanceTime(20 * MINUTE_MS);
      await handleAppOpened(app);
      store.set(focusSelectionAtom, { date: '2026-05-08', kind: 'sunset' });
      clock.advanceTime(minutes * MINUTE_MS);
      await runBackgroundRefresh(app);
      await handleAppOpened(app);
      expect(store.get(focusSelectionAtom)).toEqual(expected);
    },
  );
});

describe('a minute tick', () => {
  test('causes no write and no rebuild', async () => {
    const { app, clock, scheduler, storage } = await openApp(SCENARIO);
    const rebuildSpy = vi.spyOn(scheduler, 'getPendingIds');
    storage.writtenKeys = [];
    clock.advanceTime(MINUTE_MS);
    await handleMinuteTick(app);
    expect(storage.writtenKeys).toEqual([]);
    expect(rebuildSpy).not.toHaveBeenCalled();
  });

  test('retries a failed write', async () => {
    const { app, ports, storage } = await openApp();
    storage.isWritable = false;
    await changeSettings(app, { tempUnit: 'F' });
    storage.isWritable = true;
    await handleMinuteTick(app);
    const { store } = await launchApp(ports);
    expect(store.get(settingsAtom).tempUnit).toBe('F');
  });

  test('retries a failed rebuild', async () => {
    const { app, scheduler } = await openApp();
    scheduler.isFailing = true;
    await changeSettings(app, { sunsetAlertOn: true });
    scheduler.isFailing = false;
    await handleMinuteTick(app);
    expect(scheduler.listPending()).toHaveLength(2);
  });
});

describe('startForegroundUpdates', () => {
  test.each([
    ['a minute tick', ({ clock }) => clock.emitTick('minute')],
    ['a return to the foreground', ({ clock }) => clock.emitTick('foreground')],
    ['a reconnection', ({ network }) => network.emitReconnect()],
  ])('%s refreshes stale data until it is unsubscribed', async (_name, emitEvent) => {
    const { app, ports, clock, weather } = await openApp();
    const emitAfterHalfHour = () => {
      clock.advanceTime(30 * MINUTE_MS);
      emitEvent(ports);
      return flushPromises();
    };
    const unsubscribe = startForegroundUpdates(app);
    await flushPromises();

    await emitAfterHalfHour();
    expect(weather.forecastRequests).toHaveLength(2);
    unsubscribe();
    await emitAfterHalfHour();
    expect(weather.forecastRequests).toHaveLength(2);
  });
});

describe('a background run in a new process', () => {
  test('rebuilds the alerts from a fresh forecast', async () => {
    const { ports, clock, scheduler, weather } = await openApp(SCENARIO);
    weather.stub = { sunset: '08:32 PM', days: { '2026-05-04': { conditions: SCORE_50 } } };
    clock.advanceTime(DAY_MS);
    await runBackgroundRefresh(createApp(ports));
    expect(listFireTimes(scheduler)).toEqual(['2026-05-05T18:32Z']);
  });

  test('extends the alerts from the cache before its request completes', async () => {
    const { ports, clock, scheduler, weather } = await openApp(SCENARIO);
    weather.isHoldingResponses = true;
    clock.advanceTime(DAY_MS);
    void runBackgroundRefresh(createApp(ports));
    await flushPromises();
    expect(listFireTimes(scheduler)).toEqual(['2026-05-04T18:30Z', '2026-05-05T18:30Z']);
  });

  test('changes nothing while storage is unreadable', async () => {
    const { ports, backgroundTask, scheduler, storage } = await openApp(SCENARIO);
    storage.unreadableKeys = new Set(storage.items.keys());
    storage.writtenKeys = [];
    await runBackgroundRefresh(createApp(ports));
    expect(storage.writtenKeys).toEqual([]);
    expect(scheduler.listPending()).toHaveLength(2);
    expect(backgroundTask.isRegistered).toBe(true);
  });
});
