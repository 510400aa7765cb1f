import { getPosition, getTimes, type SunTimes as SolarDay } from 'suncalc';
import type { Coordinates } from '../cities/city.ts';
import { HOUR_MS, roundToMinute, type Instant } from '../time/instant.ts';
import { getMidnight, type LocalDate } from '../time/local-date.ts';
import { toInstant, type UtcOffsets } from '../time/utc-offsets.ts';

export interface SunTimes {
  /** The sunrise before `transit`, or null when the sun does not cross the horizon then. */
  sunrise: Instant | null;
  transit: Instant;
  /** The sunset after `transit`, or null when the sun does not cross the horizon then. */
  sunset: Instant | null;
}

function computeSolarDay(point: Coordinates, date: LocalDate, offsets: UtcOffsets): SolarDay {
  // Noon on the city's clock selects the right solar day even where the zone is a day off its longitude.
  const localNoon = toInstant(getMidnight(date) + 12 * HOUR_MS, offsets);
  return getTimes(new Date(localNoon), point.lat, point.lon);
}

export function isPolarNight(point: Coordinates, date: LocalDate, offsets: UtcOffsets): boolean {
  return computeSolarDay(point, date, offsets).alwaysDown === true;
}

export function computeExactSunTimes(point: Coordinates, date: LocalDate, offsets: UtcOffsets): SunTimes {
  const { sunrise, solarNoon, sunset } = computeSolarDay(point, date, offsets);
  return {
    sunrise: sunrise?.getTime() ?? null,
    transit: solarNoon.getTime(),
    sunset: sunset?.getTime() ?? null,
  };
}

/** Rounds to the minute, the resolution of the HTTP API, so that device and backend agree. */
export function computeSunTimes(point: Coordinates, date: LocalDate, offsets: UtcOffsets): SunTimes {
  const { sunrise, transit, sunset } = computeExactSunTimes(point, date, offsets);
  return {
    sunrise: sunrise === null ? null : roundToMinute(sunrise),
    transit: roundToMinute(transit),
    sunset: sunset === null ? null : roundToMinute(sunset),
  };
}

/** Degrees clockwise from north. */
export function computeSunAzimuth(point: Coordinates, instant: Instant): number {
  return getPosition(new Date(instant), point.lat, point.lon).azimuth;
}
