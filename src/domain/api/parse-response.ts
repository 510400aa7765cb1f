import * as v from 'valibot';
import type { City } from '../cities/city.ts';
import type { Instant } from '../time/instant.ts';
import type { LocalDate } from '../time/local-date.ts';
import { getZoneOffsets } from '../time/zone-table.ts';
import type { ForecastSnapshot } from '../weather/forecast-snapshot.ts';
import type { HistoryDay } from '../weather/history-day.ts';
import { parseEvents } from './parse-events.ts';
import { ForecastResponseSchema, HistoryResponseSchema } from './response-schema.ts';

/** Returns null when `body` does not match the /forecast schema. */
export function parseForecastResponse(
  body: unknown,
  city: City,
  fetchedAt: Instant,
): ForecastSnapshot | null {
  const result = v.safeParse(ForecastResponseSchema, body, { abortEarly: true });
  if (!result.success) return null;

  const { current, forecast, source, utc_offsets: utcOffsets = null } = result.output;
  const days = forecast.previousday ? [forecast.previousday, ...forecast.forecastday] : forecast.forecastday;
  return {
    cityId: city.id,
    fetchedAt,
    sourceFetchedAt: source?.fetched_at ?? null,
    sourceNotice: source?.notice ?? null,
    utcOffsets,
    currentTempC: current.temp_c,
    currentCloudPct: current.cloud,
    currentVisKm: current.vis_km,
    dates: days.map((day) => day.date),
    events: parseEvents(days, city, utcOffsets ?? getZoneOffsets(city.timeZone)),
  };
}

/** Returns null when `body` does not match the /history schema or does not contain `date`. */
export function parseHistoryResponse(
  body: unknown,
  city: City,
  date: LocalDate,
  fetchedAt: Instant,
): HistoryDay | null {
  const result = v.safeParse(HistoryResponseSchema, body, { abortEarly: true });
  if (!result.success) return null;

  const { forecast, source, utc_offsets: utcOffsets = null } = result.output;
  const day = forecast.forecastday.find((candidate) => candidate.date === date);
  if (!day) return null;

  const events = parseEvents([day], city, utcOffsets ?? getZoneOffsets(city.timeZone));
  return {
    cityId: city.id,
    date,
    fetchedAt,
    sourceNotice: source?.notice ?? null,
    utcOffsets,
    sunrise: events.find((event) => event.kind === 'sunrise') ?? null,
    sunset: events.find((event) => event.kind === 'sunset') ?? null,
  };
}
