import { formatAstroTime } from '../../src/domain/api/astro-time.ts';
import type { ResponseDay, ResponseHour } from '../../src/domain/api/response-schema.ts';
import type { City } from '../../src/domain/cities/city.ts';
import { computeSunTimes } from '../../src/domain/sun/sun-times.ts';
import { HOUR_MS, SECOND_MS, type Instant } from '../../src/domain/time/instant.ts';
import { addDays, getMidnight, type LocalDate } from '../../src/domain/time/local-date.ts';
import { toInstant, toWallTime, type UtcOffsets } from '../../src/domain/time/utc-offsets.ts';
import { getZoneOffsets } from '../../src/domain/time/zone-table.ts';
import { MAX_HOUR_DISTANCE_MS } from '../../src/domain/weather/nearest-hour.ts';
import type { CityWeather } from '../weather/city-weather.ts';
import { getValue, type HourlySeries } from '../weather/hourly-series.ts';
import { buildEventDetails } from './event-details.ts';

export function buildResponseDay(city: City, date: LocalDate, weather: CityWeather): ResponseDay {
  const offsets = getZoneOffsets(city.timeZone);
  const { sunrise, sunset } = computeSunTimes(city, date, offsets);
  const eventTimes = [sunrise, sunset].filter((time) => time !== null);
  return {
    date,
    astro: {
      sunrise: formatAstroTime('sunrise', sunrise, offsets),
      sunset: formatAstroTime('sunset', sunset, offsets),
    },
    hour: listHourTimes(date, eventTimes, offsets).map((time) => buildHour(weather.series, time, offsets)),
    details: {
      sunrise: sunrise === null ? undefined : buildEventDetails(weather, sunrise),
      sunset: sunset === null ? undefined : buildEventDetails(weather, sunset),
    },
  };
}

export function toKilometers(meters: number | null): number | null {
  return meters === null ? null : Math.round(meters) / 1000;
}

/** The whole UTC hours of `date`, and those of an adjacent date that one of its events may be scored on. */
function listHourTimes(date: LocalDate, eventTimes: readonly Instant[], offsets: UtcOffsets): Instant[] {
  const dateStart = toInstant(getMidnight(date), offsets);
  const nextDateStart = toInstant(getMidnight(addDays(date, 1)), offsets);
  const first = Math.min(dateStart, ...eventTimes.map((time) => time - MAX_HOUR_DISTANCE_MS));
  const last = Math.max(nextDateStart - 1, ...eventTimes.map((time) => time + MAX_HOUR_DISTANCE_MS));

  const times: Instant[] = [];
  for (let time = Math.ceil(first / HOUR_MS) * HOUR_MS; time <= last; time += HOUR_MS) times.push(time);
  return times;
}

function buildHour(series: HourlySeries, time: Instant, offsets: UtcOffsets): ResponseHour {
  return {
    time: new Date(toWallTime(time, offsets)).toISOString().slice(0, 16).replace('T', ' '),
    time_epoch: time / SECOND_MS,
    cloud: getValue(series, 'cloudPct', time),
    vis_km: toKilometers(getValue(series, 'visibilityM', time)),
    humidity: getValue(series, 'humidityPct', time),
    chance_of_rain: getValue(series, 'rainChancePct', time),
  };
}
