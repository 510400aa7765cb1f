import { describe, expect, test } from 'vitest';
import { parseHistoryResponse } from '../../src/domain/api/parse-response.ts';
import { HOUR_MS } from '../../src/domain/time/instant.ts';
import { getNoisyValue, overrideValues } from './fake-values.ts';
import { findCity, startTestBackend } from './test-backend.ts';

const LISBON = findCity('Lisbon');
const MADRID = findCity('Madrid');
const REYKJAVIK = findCity('Reykjavik');

const listLabels = (day) => day.hour.map((hour) => hour.time.slice(11));

describe('dates', () => {
  test('days=2 gives exactly today and tomorrow', async () => {
    const backend = await startTestBackend({ time: '2027-09-23T12:00Z' });

    const { forecast } = await backend.getForecast(LISBON, 2);

    expect(forecast.forecastday.map((day) => day.date)).toEqual(['2027-09-23', '2027-09-24']);
  });

  test("day-1: the first forecastday is the city's date from its midnight on", async () => {
    const moscow = findCity('Moscow');
    const backend = await startTestBackend();
    const firstDays = [];

    for (const time of ['20:59', '21:01', '21:41', '21:42']) {
      backend.setTime(`2026-10-08T${time}Z`);
      firstDays.push((await backend.getForecast(moscow)).forecast.forecastday[0]);
    }

    expect(firstDays.map((day) => day.date)).toEqual([
      '2026-10-08',
      '2026-10-09',
      '2026-10-09',
      '2026-10-09',
    ]);
    expect([firstDays[2].astro, firstDays[3].astro]).toEqual([firstDays[1].astro, firstDays[1].astro]);
  });

  test("previousday is sent only until the shooting window of yesterday's sunset ends", async () => {
    // The sunset of 21 June is at 00:04 on the 22nd, so its window ends at 00:34.
    const backend = await startTestBackend({ time: '2027-06-22T00:20Z' });
    const duringWindow = await backend.getForecast(REYKJAVIK);
    backend.setTime('2027-06-22T00:40Z');
    const afterWindow = await backend.getForecast(REYKJAVIK);

    expect(duringWindow.forecast.previousday.date).toBe('2027-06-21');
    expect(afterWindow.forecast).not.toHaveProperty('previousday');
  });

  test.each([
    ['8 days before today', '2026-11-02T12:00Z'],
    ['on the day after the last date', '2026-10-18T12:00Z'],
  ])('utc_offsets has a clock change %s', async (_name, time) => {
    const backend = await startTestBackend({ time });

    const body = await backend.getForecast(MADRID, 7);

    expect(body.utc_offsets).toEqual({ initial: 120, transitions: [[Date.parse('2026-10-25T01:00Z'), 60]] });
  });
});

describe('hour rows', () => {
  test("the row at a time carries the provider's values stamped with that time", async () => {
    const backend = await startTestBackend({ time: '2027-09-23T12:00Z', getValue: getNoisyValue });
    const time = Date.parse('2027-09-23T19:00Z');

    const { forecast } = await backend.getForecast(LISBON);

    expect(forecast.forecastday[0].hour).toContainEqual({
      time: '2027-09-23 20:00',
      time_epoch: time / 1000,
      cloud: getNoisyValue('cloud_cover', time, LISBON),
      vis_km: getNoisyValue('visibility', time, LISBON) / 1000,
      humidity: getNoisyValue('relative_humidity_2m', time, LISBON),
      chance_of_rain: getNoisyValue('precipitation_probability', time, LISBON),
    });
  });

  test('visibility is not capped', async () => {
    const backend = await startTestBackend({ getValue: overrideValues({ visibility: () => 75_340 }) });

    const { current, forecast } = await backend.getForecast(LISBON);

    expect([current.vis_km, forecast.forecastday[0].hour[0].vis_km]).toEqual([75.34, 75.34]);
  });

  test('dst-3: rows after the clocks go back have the new offset', async () => {
    const cloudTime = Date.parse('2026-10-25T07:00Z');
    const getValue = overrideValues({ cloud_cover: (time) => (time === cloudTime ? 45 : 100) });
    const backend = await startTestBackend({ time: '2026-10-24T20:00Z', getValue });

    const day = (await backend.getForecast(MADRID)).forecast.forecastday[1];
    const sunrise = (await backend.getEvents(MADRID)).find((event) => event.date === '2026-10-25');

    expect(day.hour).toHaveLength(25);
    expect(listLabels(day).slice(0, 5)).toEqual(['00:00', '01:00', '02:00', '02:00', '03:00']);
    expect(day.hour.find((hour) => hour.cloud === 45).time).toBe('2026-10-25 08:00');
    expect(sunrise).toMatchObject({ kind: 'sunrise', cloudPct: 45 });
  });

  test('the hour that the clocks skip has no row', async () => {
    const backend = await startTestBackend({ time: '2027-03-28T10:00Z' });

    const [day] = (await backend.getForecast(MADRID)).forecast.forecastday;

    expect(day.hour).toHaveLength(23);
    expect(listLabels(day).slice(0, 3)).toEqual(['00:00', '01:00', '03:00']);
  });

  test.each([
    ['Mumbai', '2027-09-23 00:30'],
    ['Kathmandu', '2027-09-23 00:45'],
  ])('%s labels whole UTC hours with its own clock', async (name, expectedLabel) => {
    const backend = await startTestBackend({ time: '2027-09-23T12:00Z' });

    const [day] = (await backend.getForecast(findCity(name))).forecast.forecastday;

    expect(day.hour[0]).toMatchObject({
      time: expectedLabel,
      time_epoch: Date.parse('2027-09-22T19:00Z') / 1000,
    });
  });

  test("a history day carries the next date's hour when its sunset is after midnight", async () => {
    const cloudTime = Date.parse('2027-06-22T00:00Z');
    const getValue = overrideValues({ cloud_cover: (time) => (time === cloudTime ? 45 : 100) });
    const backend = await startTestBackend({ time: '2027-06-24T12:00Z', getValue });

    const body = await backend.getHistory(REYKJAVIK, '2027-06-21');

    const day = parseHistoryResponse(body, REYKJAVIK, '2027-06-21', backend.now());
    expect(day.sunset.conditions.cloudPct).toBe(45);
  });
});

describe('missing values', () => {
  test.each([
    ['null', null],
    ['out of range', -20],
  ])('a value that is %s is sent as null', async (_name, value) => {
    const backend = await startTestBackend({ getValue: overrideValues({ visibility: () => value }) });

    const { current, forecast } = await backend.getForecast(LISBON);

    expect(current.vis_km).toBeNull();
    expect(forecast.forecastday[0].hour[0]).toMatchObject({ vis_km: null, cloud: 36 });
  });

  test('only the events whose hours are null have no score', async () => {
    const horizon = Date.parse('2027-09-24T00:00Z');
    const getValue = overrideValues({ precipitation_probability: (time) => (time < horizon ? 0 : null) });
    const backend = await startTestBackend({ time: '2027-09-23T12:00Z', getValue });

    const events = await backend.getEvents(LISBON);

    // Cloud 36, visibility 14 km and no rain give 41 + 21 + 20.
    expect(events.map((event) => event.predictionScore)).toEqual([82, 82, ...Array(12).fill(null)]);
  });
});

test('current is interpolated to the start of the quarter hour', async () => {
  const noon = Date.parse('2027-09-23T12:00Z');
  const getValue = overrideValues({
    temperature_2m: (time) => (time === noon + HOUR_MS ? 14.2 : 10.2),
    cloud_cover: (time) => (time === noon + HOUR_MS ? 60 : 20),
    visibility: (time) => (time === noon + HOUR_MS ? 10_000 : 20_000),
  });
  const backend = await startTestBackend({ time: '2027-09-23T12:29Z', getValue });

  const { current } = await backend.getForecast(LISBON);

  expect(current).toEqual({ temp_c: 11.2, cloud: 30, vis_km: 17.5 });
});

test('the response credits Open-Meteo and CAMS', async () => {
  const backend = await startTestBackend();

  const { source } = await backend.getForecast(LISBON);

  expect(source.credit).toMatch(/Open-Meteo\.com.*CAMS/);
});
