import { expect, test } from 'vitest';
import { clearCache } from '../../src/state/actions/clear-cache.ts';
import { rebuildAlerts } from '../../src/state/actions/rebuild-alerts.ts';
import { historyRowsAtom } from '../../src/state/atoms/history.ts';
import { openApp } from '../support/open-app.ts';
import { listFireTimes, readToday } from '../support/read-app.ts';

// The bundled table moves Lisbon from UTC+1 to UTC+0 on 25 October 2026. These responses stay on UTC+1.
const STUB = { sunrise: '08:00 AM', sunset: '06:40 PM', utcOffsets: { initial: 60, transitions: [] } };
const SETTINGS = { sunriseAlertOn: true, nightBeforeNoticeOn: true };
const EXPECTED_FIRE_TIMES = [
  '2026-10-24T20:00Z',
  '2026-10-25T06:00Z',
  '2026-10-25T20:00Z',
  '2026-10-26T06:00Z',
];

test("the date and times follow the response's offsets", async () => {
  const { app } = await openApp({ now: '2026-10-27T23:30Z', stub: STUB });
  expect(readToday(app)).toMatchObject({
    date: '2026-10-28',
    primary: { name: 'Sunrise today', time: '08:00', window: '07:30–08:45' },
  });
});

test("history dates and times follow the response's offsets", async () => {
  const { store } = await openApp({ now: '2026-10-27T23:30Z', stub: STUB });
  expect(store.get(historyRowsAtom).at(-1)).toMatchObject({
    date: '2026-10-27',
    utcOffsets: STUB.utcOffsets,
    sunrise: { time: Date.parse('2026-10-27T08:00+01:00') },
  });
});

test("alerts and night-before notices follow the response's offsets", async () => {
  const { scheduler } = await openApp({ now: '2026-10-24T12:00Z', stub: STUB, settings: SETTINGS });
  expect(listFireTimes(scheduler)).toEqual(EXPECTED_FIRE_TIMES);
});

test("a rebuild without a cache keeps the response's offsets", async () => {
  const { app, scheduler } = await openApp({ now: '2026-10-24T12:00Z', stub: STUB, settings: SETTINGS });
  await clearCache(app);
  await rebuildAlerts(app);
  expect(listFireTimes(scheduler)).toEqual(EXPECTED_FIRE_TIMES);
  expect(scheduler.listPending().at(-1).title).toContain('08:00');
});
