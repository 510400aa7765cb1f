import { MINUTE_MS, type Instant } from './instant.ts';

export const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/** Periods are aligned to UTC: a `periodMs` of one day starts at 00:00Z. */
export function getPeriodStart(instant: Instant, periodMs: number): Instant {
  return Math.floor(instant / periodMs) * periodMs;
}

export function getPeriodEnd(instant: Instant, periodMs: number): Instant {
  return getPeriodStart(instant, periodMs) + periodMs;
}
