import { HOUR_MS, type Instant } from '../../src/domain/time/instant.ts';

export type Variable =
  | 'tempC'
  | 'humidityPct'
  | 'cloudPct'
  | 'lowCloudPct'
  | 'midCloudPct'
  | 'highCloudPct'
  | 'visibilityM'
  | 'rainChancePct'
  | 'precipMm'
  | 'windKph'
  | 'aod';

type Column = Int8Array | Float32Array;

/** The values at one point, for consecutive whole UTC hours from `start`. Read it with getValue. */
export interface HourlySeries {
  start: Instant;
  columns: Partial<Record<Variable, Column>>;
}

/** Encodes null in a typed array. It is below the range of every variable. */
const MISSING = -128;
const INT8_MAX = 127;

export function createHourlySeries(
  start: Instant,
  variables: readonly Variable[],
  listValues: (variable: Variable) => readonly (number | null)[],
): HourlySeries {
  const columns = variables.map((variable) => [variable, packColumn(listValues(variable))]);
  return { start, columns: Object.fromEntries(columns) };
}

// Cached series dominate the memory of the process, and most of their values are whole percentages.
function packColumn(values: readonly (number | null)[]): Column {
  const numbers = values.map((value) => value ?? MISSING);
  const fitsInt8 = numbers.every((value) => Number.isInteger(value) && value <= INT8_MAX);
  return fitsInt8 ? new Int8Array(numbers) : new Float32Array(numbers);
}

/** The value stamped with the whole hour nearest to `time`. A tie takes the later hour. */
export function getValue(series: HourlySeries | undefined, variable: Variable, time: Instant): number | null {
  const value = series?.columns[variable]?.[getHourIndex(series, time)] ?? MISSING;
  // Rounding removes the float32 error: 18.4 is stored as 18.399999618.
  return value === MISSING ? null : Math.round(value * 1000) / 1000;
}

/** Interpolates linearly between the whole hours on either side of `time`. */
export function interpolateValue(series: HourlySeries, variable: Variable, time: Instant): number | null {
  const hours = time / HOUR_MS;
  const earlier = getValue(series, variable, Math.floor(hours) * HOUR_MS);
  const later = getValue(series, variable, Math.ceil(hours) * HOUR_MS);
  return earlier === null || later === null ? null : earlier + (later - earlier) * (hours % 1);
}

export function hasValuesFrom(series: HourlySeries, time: Instant): boolean {
  const firstIndex = Math.max(getHourIndex(series, time), 0);
  return Object.values(series.columns).some((column) =>
    column.subarray(firstIndex).some((value) => value !== MISSING),
  );
}

function getHourIndex({ start }: HourlySeries, time: Instant): number {
  return Math.round((time - start) / HOUR_MS);
}
