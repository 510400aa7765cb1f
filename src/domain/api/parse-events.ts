import type { Coordinates } from '../cities/city.ts';
import { EVENT_KINDS } from '../sun/sun-event.ts';
import { computeSunTimes } from '../sun/sun-times.ts';
import { SECOND_MS, type Instant } from '../time/instant.ts';
import { toInstant, toLastInstant, type UtcOffsets } from '../time/utc-offsets.ts';
import type { Conditions, EventDetails, EventWeather } from '../weather/event-weather.ts';
import { findNearestHour } from '../weather/nearest-hour.ts';
import { parseAstroTime } from './astro-time.ts';
import type { ResponseDay, ResponseDetails, ResponseHour } from './response-schema.ts';

interface UsableHour {
  time: Instant;
  conditions: Conditions;
}

/** Reduces response days to their events. An event can take its hour from an adjacent day. */
export function parseEvents(
  days: readonly ResponseDay[],
  point: Coordinates,
  offsets: UtcOffsets,
): EventWeather[] {
  const hours = days.flatMap((day) => parseHours(day.hour, offsets));

  return days.flatMap(({ date, astro, details }) => {
    const { transit } = computeSunTimes(point, date, offsets);
    return EVENT_KINDS.flatMap((kind) => {
      const time = parseAstroTime(kind, astro[kind], transit, offsets);
      if (time === null) return [];
      const conditions = findNearestHour(hours, time)?.conditions ?? null;
      return { date, kind, time, conditions, details: parseDetails(details?.[kind]) };
    });
  });
}

/** Skips each row that lacks a score input, because a missing value must not count as 0. */
function parseHours(hours: readonly ResponseHour[], offsets: UtcOffsets): UsableHour[] {
  return hours.flatMap((hour, index) => {
    const { cloud: cloudPct, vis_km: visKm, chance_of_rain: rainChancePct, humidity: humidityPct } = hour;
    if (cloudPct === null || visKm === null || rainChancePct === null || humidityPct === null) return [];
    const time = parseHourTime(hour, hours[index - 1], offsets);
    return { time, conditions: { cloudPct, visKm, rainChancePct, humidityPct } };
  });
}

function parseHourTime(
  hour: ResponseHour,
  previousHour: ResponseHour | undefined,
  offsets: UtcOffsets,
): Instant {
  if (hour.time_epoch !== undefined) return hour.time_epoch * SECOND_MS;
  const wallTime = Date.parse(`${hour.time.replace(' ', 'T')}:00Z`);
  // Two consecutive rows have the same `time` when the clocks go back.
  return hour.time === previousHour?.time ? toLastInstant(wallTime, offsets) : toInstant(wallTime, offsets);
}

function parseDetails(details: ResponseDetails | undefined): EventDetails | null {
  if (!details) return null;
  return {
    tempC: details.temp_c ?? null,
    windKph: details.wind_kph ?? null,
    precipMm: details.precip_mm ?? null,
    priorCloudPct: details.prior_cloud ?? null,
    aod: details.aod ?? null,
    cloud: details.cloud ?? null,
    lightPath:
      details.light_path?.map((point) => ({ distanceKm: point.distance_km, cloud: point.cloud })) ?? [],
  };
}
