import * as v from 'valibot';

/** Milliseconds since the Unix epoch. */
export type Instant = number;

export interface TimeRange {
  start: Instant;
  end: Instant;
}

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const HALF_DAY_MS = 12 * HOUR_MS;
export const DAY_MS = 24 * HOUR_MS;

// The upper bound keeps a corrupt value from making Date throw a RangeError.
export const InstantSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(Date.UTC(9000, 0)));

export function roundToMinute(instant: Instant): Instant {
  return Math.round(instant / MINUTE_MS) * MINUTE_MS;
}
