import { expect, test } from 'vitest';
import { LISBON, NEW_YORK, REYKJAVIK } from '../../../test/support/cities.ts';
import { buildForecastResponse, buildResponseHour, SCORE_82 } from '../../../test/support/responses.ts';
import { getZoneOffsets } from '../time/zone-table.ts';
import { parseEvents } from './parse-events.ts';

/** `hours` is a list of [time, cloud cover]. Returns the cloud cover that the event takes. */
function findEventCloud(city, date, astro, hours) {
  const stub = {
    sunrise: 'No sunrise',
    sunset: 'No sunset',
    ...astro,
    hours: hours.map(([time, cloudPct]) => buildResponseHour(time, { cloudPct })),
  };
  const [event] = parseStub(city, [date], stub);
  return event.conditions && event.conditions.cloudPct;
}

function parseStub(city, dates, stub) {
  return parseEvents(
    buildForecastResponse(dates, stub).forecast.forecastday,
    city,
    getZoneOffsets(city.timeZone),
  );
}

test.each([
  ['the earlier hour when it is nearer', '08:29 PM', 20],
  ['the later hour on a tie', '08:30 PM', 21],
  ['an hour 90 minutes earlier', '10:30 PM', 21],
  ['no hour 91 minutes earlier', '10:31 PM', null],
  ['an hour 90 minutes later', '06:30 PM', 20],
  ['no hour 91 minutes later', '06:29 PM', null],
])('an event takes %s, in either row order', (_name, sunset, expected) => {
  const hours = [
    ['2026-05-03 20:00', 20],
    ['2026-05-03 21:00', 21],
  ];
  expect(findEventCloud(LISBON, '2026-05-03', { sunset }, hours)).toBe(expected);
  expect(findEventCloud(LISBON, '2026-05-03', { sunset }, hours.toReversed())).toBe(expected);
});

test('a sunset just before midnight takes the first hour of the next day', () => {
  const stub = { sunset: '11:45 PM', days: { '2026-06-11': { conditions: { cloudPct: 11 } } } };
  const [, sunset] = parseStub(REYKJAVIK, ['2026-06-10', '2026-06-11'], stub);
  expect(sunset).toMatchObject({ date: '2026-06-10', conditions: { cloudPct: 11 } });
});

test('an hour with a null is passed over for the next nearest', () => {
  const hours = [
    ['2026-05-03 20:00', null],
    ['2026-05-03 21:00', 21],
  ];
  expect(findEventCloud(LISBON, '2026-05-03', { sunset: '08:00 PM' }, hours)).toBe(21);
});

test.each(['cloudPct', 'visKm', 'rainChancePct', 'humidityPct'])('a null %s is not read as 0', (field) => {
  const [sunrise] = parseStub(LISBON, ['2026-05-03'], { conditions: { [field]: null } });
  expect(sunrise).toMatchObject({ time: Date.parse('2026-05-03T06:30+01:00'), conditions: null });
});

test.each([
  ['12:50 AM', 1],
  ['02:10 AM', 2],
])('without time_epoch, an event at %s takes occurrence %i of a repeated hour', (sunrise, expected) => {
  const hours = [
    ['2025-11-02 01:00', 1],
    ['2025-11-02 01:00', 2],
  ];
  expect(findEventCloud(NEW_YORK, '2025-11-02', { sunrise }, hours)).toBe(expected);
});

test('time_epoch takes precedence over the time text', () => {
  const hour = {
    ...buildResponseHour('2026-05-03 12:00'),
    time_epoch: Date.parse('2026-05-03T06:00+01:00') / 1000,
  };
  const [sunrise] = parseStub(LISBON, ['2026-05-03'], { hours: [hour] });
  expect(sunrise.conditions).toEqual(SCORE_82);
});
