import type { Coordinates } from '../../src/domain/cities/city.ts';
import type { Instant } from '../../src/domain/time/instant.ts';
import type { HourlySeries, Variable } from '../weather/hourly-series.ts';

/** 'weather' and 'aerosol' are fetched for a city, and 'lightPath' for the points toward the sun. */
export type Dataset = 'weather' | 'lightPath' | 'aerosol';

const CLOUD_LAYER_VARIABLES = ['lowCloudPct', 'midCloudPct', 'highCloudPct'] as const;

export const DATASET_VARIABLES: Record<Dataset, readonly Variable[]> = {
  weather: [
    'tempC',
    'humidityPct',
    'cloudPct',
    ...CLOUD_LAYER_VARIABLES,
    'visibilityM',
    'rainChancePct',
    'precipMm',
    'windKph',
  ],
  lightPath: CLOUD_LAYER_VARIABLES,
  aerosol: ['aod'],
};

/** UTC days before today in a series: 7 of history, and 1 because a city's date can differ from UTC. */
export const PAST_DAY_COUNT = 8;
/** UTC days from today: 7 of forecast, 1 for the city's date, and 1 because a series is served for 24 h. */
export const FORECAST_DAY_COUNT = 9;

export type FailureCode =
  | 'provider_timeout'
  | 'provider_unreachable'
  | 'provider_error'
  | 'provider_invalid_response'
  | 'provider_rate_limited'
  | 'budget_exhausted'
  | 'queue_full';

export interface Failure {
  ok: false;
  code: FailureCode;
  /** For the log only. It is never sent to a client. */
  detail?: string;
  /** The earliest time at which another attempt can succeed, when that is known. */
  retryAt?: Instant;
}

export type Result<Value> = { ok: true; value: Value } | Failure;

export interface WeatherSource {
  credit: string;
  /** Text that the app displays beside this source's data. */
  notice?: string;
  /** The number of calls that the provider counts for one point of `dataset`. */
  getCallWeight(dataset: Dataset): number;
  /** Resolves to one series for each of `points`, in order. It never rejects. */
  fetchSeries(
    dataset: Dataset,
    points: readonly Coordinates[],
    signal: AbortSignal,
  ): Promise<Result<HourlySeries[]>>;
}
