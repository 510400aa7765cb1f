import { describe, expect, test } from 'vitest';
import { buildEventForecast } from '../forecast/event-forecast.ts';
import { listWeatherNotes } from './weather-notes.ts';

const SUN_EVENT = { date: '2027-09-23', kind: 'sunrise', time: Date.parse('2027-09-23T06:25Z') };

function listNotes({ kind = 'sunrise', visKm = 20, rainChancePct = 0, humidityPct = 60, ...details }) {
  return listWeatherNotes(
    buildEventForecast('lisbon', {
      ...SUN_EVENT,
      kind,
      conditions: { cloudPct: 20, visKm, rainChancePct, humidityPct },
      details: {
        tempC: 10,
        windKph: 5,
        precipMm: 0,
        priorCloudPct: 10,
        aod: null,
        cloud: null,
        lightPath: [],
        ...details,
      },
    }),
  );
}

test('mild, dry weather has no notes', () => {
  expect(listNotes({})).toEqual([]);
});

// Saturation pressure is 12.28 hPa at 10 °C, 11.48 at 9 °C and 10.37 at 7.5 °C,
// so at 10 °C a spread of 1 °C is 93.5% humidity and a spread of 2.5 °C is 84.4%.
describe('fog and mist', () => {
  test.each([
    [{ visKm: 0.9 }, ['fog']],
    [{ visKm: 1 }, []],
    [{ humidityPct: 100 }, ['fog']],
    [{ humidityPct: 94 }, ['fog']],
    [{ humidityPct: 93 }, ['mist']],
    [{ humidityPct: 85 }, ['mist']],
    [{ humidityPct: 84 }, []],
    [{ humidityPct: 0 }, []],
    [{ humidityPct: 98, windKph: 7.2 }, ['fog']],
    [{ humidityPct: 98, windKph: 7.3 }, ['mist']],
    [{ humidityPct: 98, windKph: 14.5 }, []],
    [{ humidityPct: 98, priorCloudPct: 31 }, ['mist']],
  ])('%j gives %j', (weather, expected) => {
    expect(listNotes(weather)).toEqual(expected);
  });

  test('at sunset only visibility indicates fog', () => {
    expect(listNotes({ kind: 'sunset', humidityPct: 98 })).toEqual([]);
    expect(listNotes({ kind: 'sunset', visKm: 0.5 })).toEqual(['fog']);
  });

  test('rain suppresses both', () => {
    expect(listNotes({ humidityPct: 98, visKm: 0.5, precipMm: 3 })).toEqual(['rain']);
  });
});

test.each([
  [{ rainChancePct: 60 }, ['rain']],
  [{ rainChancePct: 59 }, []],
  [{ precipMm: 0.5 }, ['rain']],
  [{ precipMm: 0.4 }, []],
  [{ windKph: 39 }, ['wind']],
  [{ windKph: 38 }, []],
  [{ tempC: 0 }, ['frost']],
  [{ tempC: 0.1 }, []],
])('%j gives %j', (weather, expected) => {
  expect(listNotes(weather)).toEqual(expected);
});

test('the most important note comes first', () => {
  expect(listNotes({ tempC: -1, windKph: 50, rainChancePct: 90 })).toEqual(['rain', 'wind', 'frost']);
  expect(listNotes({ tempC: -1, windKph: 50, visKm: 0.2 })).toEqual(['fog', 'wind', 'frost']);
  expect(listNotes({ tempC: -1, humidityPct: 90 })).toEqual(['frost', 'mist']);
});

describe('missing values', () => {
  test.each([
    ['tempC', []],
    ['windKph', []],
    ['priorCloudPct', ['mist']],
  ])('a null %s is not read as 0', (field, expected) => {
    expect(listNotes({ humidityPct: 98, [field]: null })).toEqual(expected);
  });

  test('conditions alone are enough for a note', () => {
    const conditions = { cloudPct: 88, visKm: 0.8, rainChancePct: 10, humidityPct: 98 };
    const event = buildEventForecast('lisbon', { ...SUN_EVENT, conditions, details: null });
    expect(listWeatherNotes(event)).toEqual(['fog']);
  });

  test('an event without weather has no notes', () => {
    const event = buildEventForecast('lisbon', { ...SUN_EVENT, conditions: null, details: null });
    expect(listWeatherNotes(event)).toEqual([]);
  });
});
