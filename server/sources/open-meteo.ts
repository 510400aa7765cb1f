import * as v from 'valibot';
import type { Coordinates } from '../../src/domain/cities/city.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, type Instant } from '../../src/domain/time/instant.ts';
import { getPeriodEnd } from '../../src/domain/time/period.ts';
import { OPEN_METEO_VARIABLES, parseOpenMeteoResponse } from './open-meteo-response.ts';
import { readJsonBody } from './read-json-body.ts';
import {
  DATASET_VARIABLES,
  FORECAST_DAY_COUNT,
  PAST_DAY_COUNT,
  type Dataset,
  type Failure,
  type WeatherSource,
} from './source.ts';

export interface OpenMeteoSettings {
  forecastOrigin: string;
  airQualityOrigin: string;
  apiKey?: string;
}

const CREDIT =
  'Weather data by Open-Meteo.com (CC BY 4.0). ' +
  'Aerosol data by the Copernicus Atmosphere Monitoring Service (CAMS).';

const AIR_QUALITY_MAX_FORECAST_DAYS = 7;

/** The first word of a 429's `reason`, and the UTC period of the limit that it names. */
const RATE_LIMIT_PERIODS = [
  { prefix: 'Minutely', periodMs: MINUTE_MS },
  { prefix: 'Hourly', periodMs: HOUR_MS },
  { prefix: 'Daily', periodMs: DAY_MS },
];
/** For any other 429, such as "Too many concurrent requests". */
const MIN_RATE_LIMIT_DELAY_MS = 2 * SECOND_MS;

const ErrorBodySchema = v.fallback(v.object({ reason: v.string() }), { reason: 'no reason given' });

export function createOpenMeteoSource(settings: OpenMeteoSettings, now: () => Instant): WeatherSource {
  const { apiKey } = settings;
  // A header keeps the key out of URLs, which proxies log.
  const headers = apiKey ? { 'X-Api-Key': apiKey } : undefined;

  function parseFailure(status: number, body: unknown, sentAt: Instant): Failure {
    const { reason } = v.parse(ErrorBodySchema, body);
    const detail = `HTTP ${status}: ${apiKey ? reason.replaceAll(apiKey, '[redacted]') : reason}`;
    return status === 429
      ? { ok: false, code: 'provider_rate_limited', detail, retryAt: getRateLimitEnd(reason, sentAt) }
      : { ok: false, code: 'provider_error', detail };
  }

  return {
    credit: CREDIT,
    getCallWeight,
    async fetchSeries(dataset, points, signal) {
      const sentAt = now();
      try {
        const response = await fetch(buildUrl(settings, dataset, points), { headers, signal });
        const body = await readJsonBody(response);
        if (!response.ok) return parseFailure(response.status, body.ok ? body.value : null, sentAt);
        if (!body.ok) return body;

        const series = parseOpenMeteoResponse(body.value, DATASET_VARIABLES[dataset]);
        if (series?.length !== points.length) {
          return { ok: false, code: 'provider_invalid_response', detail: 'Body does not match the schema' };
        }
        return { ok: true, value: series };
      } catch (error) {
        if (signal.aborted) return { ok: false, code: 'provider_timeout' };
        return { ok: false, code: 'provider_unreachable', detail: String((error as Error).cause ?? error) };
      }
    },
  };
}

/** Open-Meteo counts one call for each location, 10 variables and 14 days, and never less than one. */
export function getCallWeight(dataset: Dataset): number {
  const dayCount = PAST_DAY_COUNT + getForecastDayCount(dataset);
  return Math.max(1, (DATASET_VARIABLES[dataset].length / 10) * Math.max(1, dayCount / 14));
}

function getForecastDayCount(dataset: Dataset): number {
  return dataset === 'aerosol' ? AIR_QUALITY_MAX_FORECAST_DAYS : FORECAST_DAY_COUNT;
}

function buildUrl(settings: OpenMeteoSettings, dataset: Dataset, points: readonly Coordinates[]): string {
  const query = new URLSearchParams({
    latitude: points.map((point) => point.lat).join(),
    longitude: points.map((point) => point.lon).join(),
    hourly: DATASET_VARIABLES[dataset].map((variable) => OPEN_METEO_VARIABLES[variable].name).join(),
    past_days: String(PAST_DAY_COUNT),
    forecast_days: String(getForecastDayCount(dataset)),
    // With a local zone, Open-Meteo applies one offset to all hours, which is wrong after a clock change.
    timezone: 'GMT',
    timeformat: 'unixtime',
  });
  // By default, a point at sea moves to a nearby grid cell on land.
  if (dataset === 'lightPath') query.set('cell_selection', 'nearest');

  return dataset === 'aerosol'
    ? `${settings.airQualityOrigin}/v1/air-quality?${query}`
    : `${settings.forecastOrigin}/v1/forecast?${query}`;
}

function getRateLimitEnd(reason: string, sentAt: Instant): Instant {
  const limit = RATE_LIMIT_PERIODS.find(({ prefix }) => reason.startsWith(prefix));
  if (!limit) return sentAt + MIN_RATE_LIMIT_DELAY_MS;
  // Open-Meteo clears its counters during a period's first minute, so a 429 then is the previous period's.
  return getPeriodEnd(sentAt - MINUTE_MS, limit.periodMs) + MINUTE_MS;
}
