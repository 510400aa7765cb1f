import { expect } from 'vitest';
import { snapshotAtom } from '../../src/state/atoms/forecast.ts';
import { historyRowsAtom } from '../../src/state/atoms/history.ts';
import { settingsAtom } from '../../src/state/atoms/stored.ts';
import { getCityTemperature } from './model-weather.ts';

const BODY_PATTERN = /^.* in (?<cityName>.+) · \D+ (?<score>\d+)$/;

export function assertInvariants(simulation) {
  assertPendingAlerts(simulation);
  assertNoRepeatedNotification(simulation);
  assertSelectedCityWeather(simulation);
  expect(simulation.app.store.get(settingsAtom), 'settings').toMatchObject(simulation.model.memory.settings);
}

function formatAlert({ id, fireAt }, { cityName, score }) {
  return `${id} ${new Date(fireAt).toISOString()} ${cityName} ${score}`;
}

function assertPendingAlerts({ ports, model }) {
  const actual = ports.scheduler
    .listPending()
    .map((alert) => formatAlert(alert, BODY_PATTERN.exec(alert.body).groups));
  const expected = model.pending.map((alert) =>
    formatAlert(alert, { cityName: alert.event.city.name, score: alert.score }),
  );
  expect(actual.sort(), 'pending alerts').toEqual(expected.sort());
}

function assertNoRepeatedNotification({ deliveredIds, model }) {
  const repeatedIds = deliveredIds.filter(
    (id, index) => deliveredIds.indexOf(id) < index && !model.lostRecordIds.has(id),
  );
  expect(repeatedIds, 'ids delivered twice').toEqual([]);
}

function assertSelectedCityWeather({ app, model }) {
  const forecastEvents = app.store.get(snapshotAtom)?.events ?? [];
  const expectedTimes = model.getSelectedForecast().events.map(({ time }) => time);
  expect(
    forecastEvents.map(({ time }) => time),
    'event times',
  ).toEqual(expectedTimes);

  const historyEvents = app.store.get(historyRowsAtom).flatMap(({ sunset }) => sunset ?? []);
  const expectedTempC = getCityTemperature(model.memory.settings.selectedCity);
  const otherCityEvents = [...forecastEvents, ...historyEvents].filter(
    ({ details }) => details.tempC !== expectedTempC,
  );
  expect(otherCityEvents, 'events of another city').toEqual([]);
}
