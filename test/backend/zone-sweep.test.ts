import { expect, test } from 'vitest';
import { buildForecastResponse } from '../../server/api/response-body.ts';
import { DATASET_VARIABLES } from '../../server/sources/source.ts';
import { createHourlySeries } from '../../server/weather/hourly-series.ts';
import { parseForecastResponse } from '../../src/domain/api/parse-response.ts';
import { listLargestCities } from '../../src/domain/cities/city-catalog.ts';
import { EVENT_KINDS } from '../../src/domain/sun/sun-event.ts';
import { computeExactSunTimes } from '../../src/domain/sun/sun-times.ts';
import { HOUR_MS, roundToMinute } from '../../src/domain/time/instant.ts';
import { getMidnight, listDates } from '../../src/domain/time/local-date.ts';
import { toInstant } from '../../src/domain/time/utc-offsets.ts';
import { getZoneOffsets } from '../../src/domain/time/zone-table.ts';

const DATES = listDates('2027-01-01', 53 * 7);
const WEEK_START_DATES = DATES.filter((_, index) => index % 7 === 0);

// The last city of a zone stays in the Map. It is the most polar one, whose events come nearest to midnight.
const CITIES_BY_ABSOLUTE_LAT = listLargestCities(Infinity).sort((a, b) => Math.abs(a.lat) - Math.abs(b.lat));
const ZONE_CITIES = [...new Map(CITIES_BY_ABSOLUTE_LAT.map((city) => [city.timeZone, city])).values()];

// The value of each hour identifies it, so the sweep also shows that an event is scored on its nearest hour.
const SERIES_START = Date.parse('2026-12-29T00:00Z');
const getHourValue = (hourIndex) => hourIndex % 70;
const SERIES = createHourlySeries(
  SERIES_START,
  (DATES.length + 6) * 24,
  DATASET_VARIABLES.weather,
  (_variable, hourIndex) => getHourValue(hourIndex),
);
const WEATHER = { series: { ...SERIES, fetchedAt: 0 }, getLightPath: () => [] };

function listExpectedEvents(city) {
  return DATES.flatMap((date) => {
    const sunTimes = computeExactSunTimes(city, date, getZoneOffsets(city.timeZone));
    return EVENT_KINDS.filter((kind) => sunTimes[kind] !== null).map((kind) => {
      const time = roundToMinute(sunTimes[kind]);
      return `${date} ${kind} ${time} ${getHourValue(Math.round((time - SERIES_START) / HOUR_MS))}`;
    });
  });
}

function listParsedEvents(city) {
  return WEEK_START_DATES.flatMap((firstDate) => {
    const now = toInstant(getMidnight(firstDate) + 12 * HOUR_MS, getZoneOffsets(city.timeZone));
    const body = buildForecastResponse({ city, weather: WEATHER, source: { credit: '' }, now }, 7);
    const { events } = parseForecastResponse(body, city, now);
    return events.map(
      ({ date, kind, time, conditions }) => `${date} ${kind} ${time} ${conditions?.cloudPct}`,
    );
  });
}

test.each([
  ['one city in every western zone', ZONE_CITIES.filter((city) => city.lon < 0)],
  ['one city in every eastern zone', ZONE_CITIES.filter((city) => city.lon >= 0)],
  ['the 30 most polar cities', CITIES_BY_ABSOLUTE_LAT.slice(-30)],
])('every event of a year reaches the app as the same instant in %s', (_name, cities) => {
  for (const city of cities) {
    expect.soft(listParsedEvents(city), `${city.name}, ${city.timeZone}`).toEqual(listExpectedEvents(city));
  }
});
