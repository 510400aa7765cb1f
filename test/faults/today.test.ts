import { expect, test } from 'vitest';
import { cityForecastAtom } from '../../src/state/atoms/forecast.ts';
import { historyRowsAtom } from '../../src/state/atoms/history.ts';
import { handleAppOpened } from '../../src/state/lifecycle.ts';
import { formatDistance } from '../../src/text/units.ts';
import { MOSCOW, REYKJAVIK, TROMSO } from '../support/cities.ts';
import { setDeviceZone } from '../support/device-zone.ts';
import { launchApp, openApp } from '../support/open-app.ts';
import { listFireTimes, readToday } from '../support/read-app.ts';
import { buildResponseHour, SCORE_50, SCORE_82 } from '../support/responses.ts';

// Each test is named for its row of test/cases/faults.tsv.
const ALL_ALERTS_ON = {
  sunriseAlertOn: true,
  sunsetAlertOn: true,
  nightBeforeNoticeOn: true,
  sunriseThreshold: 0,
  sunsetThreshold: 0,
};
const ABSENT_EVENT = { time: null, window: null, score: null };

test.each(['21:01', '21:41', '21:42'])(
  'day-1: at %sZ Moscow shows the new date and its events',
  async (time) => {
    setDeviceZone('UTC');
    const { app } = await openApp({
      city: MOSCOW,
      now: `2026-10-08T${time}Z`,
      stub: { days: { '2026-10-09': { sunrise: '06:47 AM', sunset: '05:45 PM' } } },
    });
    expect(readToday(app)).toMatchObject({
      date: '2026-10-09',
      primary: { name: 'Sunrise today', time: '06:47' },
      secondary: { name: 'Sunset today', time: '17:45' },
    });
  },
);

test('day-2: a sunset after midnight falls on the next calendar date', async () => {
  setDeviceZone('UTC');
  const { app, scheduler } = await openApp({
    city: REYKJAVIK,
    now: '2026-06-21T15:00Z',
    stub: {
      sunrise: '02:55 AM',
      sunset: '12:04 AM',
      conditions: SCORE_50,
      days: { '2026-06-22': { hours: [buildResponseHour('2026-06-22 00:00', SCORE_82)] } },
    },
    settings: { sunsetAlertOn: true },
  });
  expect(readToday(app).primary).toMatchObject({ time: '00:04', window: '23:19–00:34', score: 82 });
  expect(listFireTimes(scheduler)).toEqual(['2026-06-21T23:04Z']);
});

test("focus-1: after sunset both cards show tomorrow's events", async () => {
  setDeviceZone('Europe/Lisbon');
  const { app } = await openApp({
    now: '2026-05-03T21:00Z',
    stub: { sunset: '08:30 PM', days: { '2026-05-04': { sunrise: '06:35 AM', sunset: '08:31 PM' } } },
  });
  expect(readToday(app)).toMatchObject({
    primary: { name: 'Sunset tomorrow', time: '20:31' },
    secondary: { name: 'Sunrise tomorrow', time: '06:35', score: 82 },
  });
});

test.each([
  [24.1, ['24 km', '15 mi'], 50 + 30 + 20],
  [10, ['10 km', '6.2 mi'], 50 + 15 + 20],
])(
  'format-2: a visibility of %d km is capped only in the score',
  async (visKm, expectedTexts, predictionScore) => {
    const { store } = await openApp({
      stub: { current: { vis_km: visKm }, conditions: { cloudPct: 45, visKm } },
    });
    const { snapshot, days } = store.get(cityForecastAtom);
    expect(['km', 'mi'].map((unit) => formatDistance(snapshot.currentVisKm, unit))).toEqual(expectedTexts);
    expect(days[0].sunset).toMatchObject({ visKm, predictionScore });
  },
);

test('polar-1: polar night has no event and no alert', async () => {
  setDeviceZone('UTC');
  const { app, store, scheduler } = await openApp({
    city: TROMSO,
    now: '2026-12-21T09:00Z',
    settings: ALL_ALERTS_ON,
  });
  expect(readToday(app).primary).toMatchObject({ name: 'No sunrise today', ...ABSENT_EVENT });
  expect(store.get(historyRowsAtom)).toMatchObject(
    Array(7).fill({ hasData: true, sunrise: null, sunset: null }),
  );
  expect(scheduler.listPending()).toEqual([]);
});

test('polar-2: the app relaunches under the midnight sun with no event and no alert', async () => {
  setDeviceZone('UTC');
  const { ports, scheduler } = await openApp({
    city: TROMSO,
    now: '2026-06-21T13:00Z',
    settings: ALL_ALERTS_ON,
  });
  expect(readToday(await launchApp(ports))).toMatchObject({
    primary: { name: 'No sunset today', ...ABSENT_EVENT },
    secondary: { name: 'No sunrise today', ...ABSENT_EVENT },
  });
  expect(scheduler.listPending()).toEqual([]);
});

async function resumeLisbon(resumeTime) {
  setDeviceZone('Europe/Lisbon');
  const context = await openApp({
    now: '2026-05-03T09:00Z',
    stub: { sunset: '08:30 PM', days: { '2026-05-05': { sunrise: '06:34 AM' } } },
    settings: { sunsetAlertOn: true },
  });
  context.weather.forecastRequests = [];
  context.clock.setTime(resumeTime);
  await handleAppOpened(context.app);
  return context;
}

test.each([
  ['09:29', 0],
  ['09:31', 1],
])('resume-1: after a fetch at 09:00Z, resuming at %sZ sends %i requests', async (time, requestCount) => {
  const { weather } = await resumeLisbon(`2026-05-03T${time}Z`);
  expect(weather.forecastRequests).toHaveLength(requestCount);
});

test('resume-1: resuming a day later renews the date, the focus and the alerts', async () => {
  const { app, scheduler } = await resumeLisbon('2026-05-04T09:00Z');
  expect(readToday(app)).toMatchObject({
    date: '2026-05-04',
    primary: { name: 'Sunrise tomorrow', time: '06:34' },
  });
  expect(listFireTimes(scheduler)).toEqual(['2026-05-04T18:30Z', '2026-05-05T18:30Z']);
});
