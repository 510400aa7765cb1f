import { MAX_FORECAST_DAYS } from '../api/response-schema.ts';
import type { City } from '../cities/city.ts';
import type { EventKind } from '../sun/sun-event.ts';
import { computeSunTimes } from '../sun/sun-times.ts';
import type { Instant } from '../time/instant.ts';
import { addDays, listDates, type LocalDate } from '../time/local-date.ts';
import { extendOffsets, toLocalDate, type UtcOffsets } from '../time/utc-offsets.ts';
import { getZoneOffsets } from '../time/zone-table.ts';
import { getSnapshotEnd, type ForecastSnapshot } from '../weather/forecast-snapshot.ts';
import { buildEventForecast, isUpcoming, type EventForecast } from './event-forecast.ts';

/** A null event does not occur on that date (polar day or night). */
export interface ForecastDay {
  date: LocalDate;
  sunrise: EventForecast | null;
  sunset: EventForecast | null;
}

/** Everything that is known about a city on one of its dates, with or without a snapshot. */
export interface CityForecast {
  city: City;
  snapshot: ForecastSnapshot | null;
  utcOffsets: UtcOffsets;
  solarNoon: Instant;
  /** Its sunset, or that sunset's shooting window, can extend into today. */
  yesterday: ForecastDay;
  /** Seven days, today first. */
  days: readonly [today: ForecastDay, tomorrow: ForecastDay, ...laterDays: ForecastDay[]];
}

/** Prefers the backend's offsets, so that an outdated app stays right after a change of zone rules. */
export function resolveUtcOffsets(city: City, snapshot: ForecastSnapshot | null): UtcOffsets {
  const bundledOffsets = getZoneOffsets(city.timeZone);
  if (!snapshot?.utcOffsets) return bundledOffsets;
  return extendOffsets(snapshot.utcOffsets, getSnapshotEnd(snapshot, snapshot.utcOffsets), bundledOffsets);
}

export function getCityDate(city: City, snapshot: ForecastSnapshot | null, now: Instant): LocalDate {
  return toLocalDate(now, resolveUtcOffsets(city, snapshot));
}

export function buildCityForecast(
  city: City,
  snapshot: ForecastSnapshot | null,
  date: LocalDate,
): CityForecast {
  const utcOffsets = resolveUtcOffsets(city, snapshot);
  const buildDay = (dayDate: LocalDate): ForecastDay =>
    snapshot?.dates.includes(dayDate)
      ? readSnapshotDay(snapshot, dayDate)
      : computeUnscoredDay(city, dayDate, utcOffsets);

  const today = buildDay(date);
  const laterDays = listDates(addDays(date, 2), MAX_FORECAST_DAYS - 2).map(buildDay);
  return {
    city,
    snapshot,
    utcOffsets,
    solarNoon: computeSolarNoon(city, today, utcOffsets),
    yesterday: buildDay(addDays(date, -1)),
    days: [today, buildDay(addDays(date, 1)), ...laterDays],
  };
}

export function hasWeatherFor({ snapshot }: CityForecast, date: LocalDate): boolean {
  return snapshot?.dates.includes(date) ?? false;
}

/** Lists the events whose shooting window has not ended, in chronological order. */
export function listUpcomingEvents({ yesterday, days }: CityForecast, now: Instant): EventForecast[] {
  return [yesterday, ...days]
    .flatMap((day) => [day.sunrise, day.sunset])
    .filter((event) => event !== null)
    .filter((event) => isUpcoming(event, now));
}

function readSnapshotDay({ cityId, events }: ForecastSnapshot, date: LocalDate): ForecastDay {
  const readEvent = (kind: EventKind): EventForecast | null => {
    const weather = events.find((event) => event.date === date && event.kind === kind);
    return weather ? buildEventForecast(cityId, weather) : null;
  };
  return { date, sunrise: readEvent('sunrise'), sunset: readEvent('sunset') };
}

function computeUnscoredDay(city: City, date: LocalDate, offsets: UtcOffsets): ForecastDay {
  const sunTimes = computeSunTimes(city, date, offsets);
  const buildEvent = (kind: EventKind): EventForecast | null => {
    const time = sunTimes[kind];
    if (time === null) return null;
    return buildEventForecast(city.id, { date, kind, time, conditions: null, details: null });
  };
  return { date, sunrise: buildEvent('sunrise'), sunset: buildEvent('sunset') };
}

function computeSolarNoon(city: City, { date, sunrise, sunset }: ForecastDay, offsets: UtcOffsets): Instant {
  return sunrise && sunset ? (sunrise.time + sunset.time) / 2 : computeSunTimes(city, date, offsets).transit;
}
