import { expect, test } from 'vitest';
import { matchLocation } from '../../src/state/actions/match-location.ts';
import { handleAppOpened, handleMinuteTick } from '../../src/state/lifecycle.ts';
import { BERLIN, DELHI, LONDON, MADRID, NEW_YORK, TOKYO, WELLINGTON } from '../support/cities.ts';
import { setDeviceZone } from '../support/device-zone.ts';
import { flushPromises } from '../support/flush-promises.ts';
import { openApp } from '../support/open-app.ts';
import { listAlertCityIds, listFireTimes, readToday } from '../support/read-app.ts';
import { buildResponseHour } from '../support/responses.ts';

// Each test is named for its row of test/cases/faults.tsv.
test('dst-1: each sunrise around a clock change has its own offset', async () => {
  setDeviceZone('UTC');
  const { app, clock, scheduler } = await openApp({
    city: WELLINGTON,
    now: '2026-09-25T12:10Z',
    stub: { days: { '2026-09-26': { sunrise: '06:04 AM' }, '2026-09-27': { sunrise: '07:02 AM' } } },
    settings: { sunriseAlertOn: true },
  });
  expect(listFireTimes(scheduler)).toEqual(['2026-09-25T17:04Z', '2026-09-26T17:02Z']);
  expect(readToday(app).primary).toMatchObject({ name: 'Sunrise today', time: '06:04' });

  clock.setTime('2026-09-26T08:00+12:00');
  await handleMinuteTick(app);
  expect(readToday(app).primary).toMatchObject({ name: 'Sunrise tomorrow', time: '07:02' });
});

test('dst-2: a running app follows the autumn clock change', async () => {
  setDeviceZone('Europe/London');
  const { app, clock, scheduler } = await openApp({
    city: LONDON,
    now: '2026-10-24T14:00Z',
    stub: { days: { '2026-10-24': { sunset: '05:49 PM' }, '2026-10-25': { sunset: '04:47 PM' } } },
    settings: { sunsetAlertOn: true },
  });
  clock.setTime('2026-10-25T14:00Z');
  await handleAppOpened(app);

  expect(readToday(app)).toMatchObject({ date: '2026-10-25', primary: { time: '16:47' } });
  expect(listFireTimes(scheduler)[0]).toBe('2026-10-25T15:47Z');
});

test('dst-3: on a 25-hour day the row is found by time and not by index', async () => {
  setDeviceZone('Europe/Madrid');
  const hours = Array.from({ length: 25 }, (_, index) => {
    const hour = index <= 2 ? index : index - 1;
    return buildResponseHour(`2026-10-25 ${String(hour).padStart(2, '0')}:00`, {
      cloudPct: hour === 8 ? 45 : 100,
    });
  });
  const { app } = await openApp({
    city: MADRID,
    now: '2026-10-24T20:00Z',
    stub: { days: { '2026-10-25': { sunrise: '07:37 AM', hours } } },
  });
  expect(readToday(app).secondary).toMatchObject({ time: '07:37', cloudPct: 45 });
});

test("zone-1: times are on the city's clock", async () => {
  setDeviceZone('Europe/Rome');
  const { app } = await openApp({
    city: NEW_YORK,
    now: '2026-12-28T11:00Z',
    stub: { sunrise: '07:19 AM', sunset: '04:36 PM' },
  });
  expect(readToday(app)).toMatchObject({
    primary: { time: '07:19', window: '06:49–08:04' },
    secondary: { time: '16:36' },
  });
});

test('zone-3: a city matched after a journey has its own zone', async () => {
  setDeviceZone('Europe/Berlin');
  const { app, locator, scheduler, weather } = await openApp({
    city: BERLIN,
    now: '2026-03-31T18:00Z',
    settings: { sunriseAlertOn: true },
  });
  setDeviceZone('Asia/Tokyo');
  locator.position = { lat: 35.68, lon: 139.69 };
  weather.stub = { sunrise: '05:28 AM' };
  await matchLocation(app);
  await flushPromises();

  expect(readToday(app)).toMatchObject({ cityId: TOKYO.id, date: '2026-04-01', primary: { time: '05:28' } });
  expect(listFireTimes(scheduler)[0]).toBe('2026-03-31T19:28Z');
  expect(listAlertCityIds(scheduler)).toEqual([TOKYO.id]);
});

test('zone-4: a half-hour offset is applied', async () => {
  setDeviceZone('UTC');
  const { app, scheduler } = await openApp({
    city: DELHI,
    now: '2026-02-14T09:00Z',
    stub: { sunset: '06:10 PM' },
    settings: { sunsetAlertOn: true },
  });
  expect(readToday(app).primary).toMatchObject({ time: '18:10', window: '17:25–18:40' });
  expect(listFireTimes(scheduler)[0]).toBe('2026-02-14T11:40Z');
});
