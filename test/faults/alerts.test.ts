import { expect, test, vi } from 'vitest';
import { clearCache } from '../../src/state/actions/clear-cache.ts';
import { refreshWeather } from '../../src/state/actions/refresh-weather.ts';
import { selectCity } from '../../src/state/actions/select-city.ts';
import { needsExactAlarmsAtom } from '../../src/state/atoms/alerts.ts';
import { LISBON, MADRID } from '../support/cities.ts';
import { setDeviceZone } from '../support/device-zone.ts';
import { flushPromises } from '../support/flush-promises.ts';
import { launchApp, openApp } from '../support/open-app.ts';
import { listAlertCityIds, listFireTimes } from '../support/read-app.ts';

// Each test is named for its row of test/cases/faults.tsv.
const ALERT_ID = `${LISBON.id}:2026-05-03:sunset`;
const ALERT_TIME = '2026-05-03T18:30Z';

function openLisbon(now = '2026-05-03T12:00Z') {
  setDeviceZone('Europe/Lisbon');
  return openApp({ now, stub: { sunset: '08:30 PM' }, settings: { sunsetAlertOn: true } });
}

test.each([
  ['in the same process', async (app) => app],
  ['after a restart', (app) => launchApp(app.ports)],
  ['after clearing the cache', (app) => clearCache(app).then(() => app)],
  ['after clearing the cache and a restart', (app) => clearCache(app).then(() => launchApp(app.ports))],
])('alert-1: a sunset that moves later does not notify again %s', async (_name, prepareApp) => {
  const { app, clock, scheduler, weather } = await openLisbon();
  clock.setTime('2026-05-03T18:31Z');
  expect(scheduler.deliverDue()).toMatchObject([{ id: ALERT_ID }]);

  weather.stub = { sunset: '08:33 PM' };
  await refreshWeather(await prepareApp(app), 'manual');

  expect(listFireTimes(scheduler)).toEqual(['2026-05-04T18:33Z']);
});

test('alert-2: five refreshes leave one alert with the latest score', async () => {
  const { app, scheduler, weather } = await openLisbon();
  for (let count = 0; count < 3; count++) await refreshWeather(app, 'manual');
  weather.stub.conditions = { cloudPct: 38 }; // 43 + 21 + 20 = 84
  await Promise.all([refreshWeather(app, 'manual'), refreshWeather(app, 'manual')]);

  expect(listFireTimes(scheduler)).toEqual([ALERT_TIME, '2026-05-04T18:30Z']);
  expect(scheduler.listPending()[0].body).toBe('Sunset in 1 hour in Lisbon · score 84');
});

test('alert-3: an overdue alert is neither cancelled nor sent again', async () => {
  const { ports, clock, scheduler } = await openLisbon();
  scheduler.access.hasExactAlarms = false;
  const [overdueAlert] = scheduler.listPending();
  clock.setTime('2026-05-03T18:40Z');

  const app = await launchApp(ports);

  expect(scheduler.listPending()[0]).toBe(overdueAlert);
  expect(app.store.get(needsExactAlarmsAtom)).toBe(true);
});

test("alert-4: choosing a city offline cancels the previous city's alerts", async () => {
  const { app, scheduler, weather } = await openLisbon();
  weather.failure = 'offline';
  weather.isHoldingResponses = true;
  const selection = selectCity(app, MADRID);
  await flushPromises();
  expect(scheduler.listPending()).toEqual([]);

  weather.releaseResponses();
  await selection;
  weather.failure = null;
  await refreshWeather(app, 'manual');
  expect(listAlertCityIds(scheduler)).toEqual([MADRID.id]);
});

test('alert-5: opening the app schedules a listed alert again without a request', async () => {
  const { ports, clock, scheduler, weather } = await openLisbon('2026-05-03T16:50Z');
  const scheduleSpy = vi.spyOn(scheduler, 'scheduleNotification');
  weather.failure = 'offline';
  clock.setTime('2026-05-03T17:00Z');

  await launchApp(ports);

  expect(weather.forecastRequests).toHaveLength(1);
  expect(scheduleSpy).toHaveBeenCalledWith(expect.objectContaining({ id: ALERT_ID }));
  clock.setTime(ALERT_TIME);
  expect(scheduler.deliverDue()).toMatchObject([{ id: ALERT_ID }]);
});
