import { HOUR_MS, type Instant } from '../../src/domain/time/instant.ts';

/** The typed array that stores each variable. Percentages are integers that fit in one byte. */
const ARRAY_TYPES = {
  tempC: Float32Array,
  humidityPct: Int8Array,
  cloudPct: Int8Array,
  lowCloudPct: Int8Array,
  midCloudPct: Int8Array,
  highCloudPct: Int8Array,
  visibilityM: Float32Array,
  rainChancePct: Int8Array,
  precipMm: Float32Array,
  windKph: Float32Array,
  aod: Float32Array,
};

export type Variable = keyof typeof ARRAY_TYPES;

/** One row of `variables` for each hour. Typed arrays, because cached series dominate the memory. */
interface Table {
  variables: readonly Variable[];
  values: Int8Array | Float32Array;
}

/** The values at one point, for consecutive whole UTC hours from `start`. Read it with getValue. */
export interface HourlySeries {
  start: Instant;
  tables: readonly Table[];
}

/** Encodes null in a typed array. It is below the range of every variable. */
const MISSING = -128;

export function createHourlySeries(
  start: Instant,
  hourCount: number,
  allVariables: readonly Variable[],
  readValue: (variable: Variable, hourIndex: number) => number | null,
): HourlySeries {
  const tables = [Int8Array, Float32Array].flatMap((ArrayType): Table[] => {
    const variables = allVariables.filter((variable) => ARRAY_TYPES[variable] === ArrayType);
    return variables.length > 0 ? [{ variables, values: new ArrayType(hourCount * variables.length) }] : [];
  });

  for (const { variables, values } of tables) {
    variables.forEach((variable, columnIndex) => {
      for (let hourIndex = 0; hourIndex < hourCount; hourIndex += 1) {
        values[hourIndex * variables.length + columnIndex] = readValue(variable, hourIndex) ?? MISSING;
      }
    });
  }
  return { start, tables };
}

/** The value stamped with the whole hour nearest to `time`. A tie takes the later hour. */
export function getValue(series: HourlySeries | undefined, variable: Variable, time: Instant): number | null {
  const table = series?.tables.find(({ variables }) => variables.includes(variable));
  if (!series || !table) return null;
  const value =
    table.values[getRowOffset(series, table, time) + table.variables.indexOf(variable)] ?? MISSING;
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
  return series.tables.some((table) => {
    const offset = Math.max(getRowOffset(series, table, time), 0);
    return table.values.subarray(offset).some((value) => value !== MISSING);
  });
}

function getRowOffset({ start }: HourlySeries, { variables }: Table, time: Instant): number {
  return Math.round((time - start) / HOUR_MS) * variables.length;
}
