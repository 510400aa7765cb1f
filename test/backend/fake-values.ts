import type { Coordinates } from '../../src/domain/cities/city.ts';
import { HOUR_MS, type Instant } from '../../src/domain/time/instant.ts';

/** Gives the value of the Open-Meteo variable `name` that is stamped `time`. */
export type ValueGenerator = (name: string, time: Instant, point: Coordinates) => number | null;

/** `step` is the resolution at which Open-Meteo reports the variable. */
const VARIABLES: Record<string, { constant: number; max: number; step: number }> = {
  temperature_2m: { constant: 18.4, max: 30, step: 0.1 },
  relative_humidity_2m: { constant: 62, max: 100, step: 1 },
  cloud_cover: { constant: 36, max: 100, step: 1 },
  cloud_cover_low: { constant: 5, max: 100, step: 1 },
  cloud_cover_mid: { constant: 10, max: 100, step: 1 },
  cloud_cover_high: { constant: 25, max: 100, step: 1 },
  visibility: { constant: 14_000, max: 75_000, step: 20 },
  precipitation_probability: { constant: 0, max: 100, step: 1 },
  precipitation: { constant: 0.1, max: 5, step: 0.1 },
  wind_speed_10m: { constant: 12.6, max: 60, step: 0.1 },
  aerosol_optical_depth: { constant: 0.14, max: 1, step: 0.01 },
};

export function getConstantValue(name: string): number | null {
  return VARIABLES[name]?.constant ?? null;
}

/** Constant values, except for the variables in `overrides`. */
export function overrideValues(
  overrides: Record<string, (time: Instant, point: Coordinates) => number | null>,
): ValueGenerator {
  return (name, time, point) => (overrides[name] ? overrides[name](time, point) : getConstantValue(name));
}

/** Repeatable white noise over the variable's range, which compresses worse than real weather. */
export function getNoisyValue(name: string, time: Instant, { lat, lon }: Coordinates): number | null {
  const variable = VARIABLES[name];
  if (!variable) return null;
  const fraction = hashToFraction(time / HOUR_MS + 1e5 * (7 * lat + 13 * lon + 17 * variable.constant));
  return Math.round((fraction * variable.max) / variable.step) / (1 / variable.step);
}

/** Maps the integer part of `seed` to the range from 0 to 1. */
function hashToFraction(seed: number): number {
  const mixBits = (bits: number): number => Math.imul(bits ^ (bits >>> 15), 0x9e3779b1);
  return (mixBits(mixBits(mixBits(seed))) >>> 0) / 2 ** 32;
}
