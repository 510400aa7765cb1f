import { MAX_FORECAST_DAYS } from '../../src/domain/api/response-schema.ts';
import { DAY_MS, HOUR_MS, type Instant } from '../../src/domain/time/instant.ts';
import { DATASET_VARIABLES, PAST_DAY_COUNT, type Dataset } from '../sources/source.ts';
import { getValue, type HourlySeries, type Variable } from './hourly-series.ts';

/** An hour is complete when it has all of these. For weather, they are the four inputs of the scores. */
const REQUIRED_VARIABLES: Record<Dataset, readonly Variable[]> = {
  ...DATASET_VARIABLES,
  weather: ['cloudPct', 'visibilityM', 'humidityPct', 'rainChancePct'],
};

/** A gap this long still leaves a complete hour within 90 minutes of every event. */
const MAX_LOST_HOUR_COUNT = 2;

/** Whether `series` has a complete hour from `now` on. */
export function isUsable(dataset: Dataset, series: HourlySeries, now: Instant): boolean {
  return listHours(now, MAX_FORECAST_DAYS).some((time) => isCompleteHour(dataset, series, time));
}

/** Whether replacing `previous` with `series` would remove data from a forecast or from the history. */
export function isDegraded(
  dataset: Dataset,
  series: HourlySeries,
  previous: HourlySeries,
  now: Instant,
): boolean {
  if (!isUsable(dataset, previous, now)) return false;
  if (!isUsable(dataset, series, now)) return true;
  const times = listHours(now - PAST_DAY_COUNT * DAY_MS, PAST_DAY_COUNT + MAX_FORECAST_DAYS);
  const countCompleteHours = (candidate: HourlySeries): number =>
    times.filter((time) => isCompleteHour(dataset, candidate, time)).length;
  return countCompleteHours(previous) - countCompleteHours(series) > MAX_LOST_HOUR_COUNT;
}

function isCompleteHour(dataset: Dataset, series: HourlySeries, time: Instant): boolean {
  return REQUIRED_VARIABLES[dataset].every((variable) => getValue(series, variable, time) !== null);
}

function listHours(start: Instant, dayCount: number): Instant[] {
  return Array.from({ length: dayCount * 24 }, (_, hourIndex) => start + hourIndex * HOUR_MS);
}
