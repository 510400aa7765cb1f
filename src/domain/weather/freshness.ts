import { HOUR_MS, MINUTE_MS, type Instant } from '../time/instant.ts';
import type { ForecastSnapshot } from './forecast-snapshot.ts';

const REFRESH_AGE_MS = 30 * MINUTE_MS;
const STALE_AGE_MS = 3 * HOUR_MS;

export function needsRefresh(snapshot: ForecastSnapshot | null, now: Instant): boolean {
  // The age is negative after the device clock is set back.
  return snapshot === null || Math.abs(now - snapshot.fetchedAt) >= REFRESH_AGE_MS;
}

/** Whether data is too old to be displayed as current, or without its age. */
export function isStale(fetchedAt: Instant, now: Instant): boolean {
  return now - fetchedAt > STALE_AGE_MS;
}
