import type { ForecastResponse, HistoryResponse } from '../../src/domain/api/response-schema.ts';
import type { City } from '../../src/domain/cities/city.ts';
import { getCityDate } from '../../src/domain/forecast/city-forecast.ts';
import { getShootingWindow } from '../../src/domain/sun/sun-event.ts';
import { computeSunTimes } from '../../src/domain/sun/sun-times.ts';
import type { Instant } from '../../src/domain/time/instant.ts';
import { addDays, getMidnight, listDates, type LocalDate } from '../../src/domain/time/local-date.ts';
import { getPeriodStart, QUARTER_HOUR_MS } from '../../src/domain/time/period.ts';
import { sliceOffsets, toInstant, type UtcOffsets } from '../../src/domain/time/utc-offsets.ts';
import { getZoneOffsets } from '../../src/domain/time/zone-table.ts';
import { PAST_DAY_COUNT, type WeatherSource } from '../sources/source.ts';
import type { CityWeather } from '../weather/city-weather.ts';
import { interpolateValue, type HourlySeries } from '../weather/hourly-series.ts';
import { buildResponseDay, toKilometers } from './response-day.ts';

export interface ResponseInput {
  city: City;
  weather: CityWeather;
  source: Pick<WeatherSource, 'credit' | 'notice'>;
  now: Instant;
}

export function buildForecastResponse(input: ResponseInput, dayCount: number): ForecastResponse {
  const { city, weather, now } = input;
  const today = getCityDate(city, null, now);
  const yesterday = addDays(today, -1);
  const { forecast, ...metadata } = buildDays(input, today, dayCount);
  const previousday = hasUpcomingSunset(city, yesterday, now)
    ? buildResponseDay(city, yesterday, weather)
    : undefined;
  return { current: buildCurrent(weather.series, now), forecast: { ...forecast, previousday }, ...metadata };
}

export function buildHistoryResponse(input: ResponseInput, date: LocalDate): HistoryResponse {
  return buildDays(input, date, 1);
}

function buildDays(input: ResponseInput, firstDate: LocalDate, dayCount: number): HistoryResponse {
  const { city, weather, source, now } = input;
  const firstOffsetsDate = addDays(getCityDate(city, null, now), -PAST_DAY_COUNT);
  return {
    forecast: {
      forecastday: listDates(firstDate, dayCount).map((date) => buildResponseDay(city, date, weather)),
    },
    utc_offsets: getOffsetsOfDates(city, firstOffsetsDate, addDays(firstDate, dayCount)),
    source: { credit: source.credit, fetched_at: weather.series.fetchedAt, notice: source.notice },
  };
}

function getOffsetsOfDates(city: City, firstDate: LocalDate, lastDate: LocalDate): UtcOffsets {
  const offsets = getZoneOffsets(city.timeZone);
  return sliceOffsets(offsets, {
    start: toInstant(getMidnight(firstDate), offsets),
    end: toInstant(getMidnight(addDays(lastDate, 1)), offsets),
  });
}

function hasUpcomingSunset(city: City, date: LocalDate, now: Instant): boolean {
  const { sunset } = computeSunTimes(city, date, getZoneOffsets(city.timeZone));
  return sunset !== null && now < getShootingWindow({ kind: 'sunset', time: sunset }).end;
}

function buildCurrent(series: HourlySeries, now: Instant): ForecastResponse['current'] {
  const time = getPeriodStart(now, QUARTER_HOUR_MS);
  const tempC = interpolateValue(series, 'tempC', time);
  const cloudPct = interpolateValue(series, 'cloudPct', time);
  return {
    temp_c: tempC === null ? null : Math.round(tempC * 10) / 10,
    cloud: cloudPct === null ? null : Math.round(cloudPct),
    vis_km: toKilometers(interpolateValue(series, 'visibilityM', time)),
  };
}
