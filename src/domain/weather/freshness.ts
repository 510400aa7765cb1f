import { HOUR_MS, MINUTE_MS, type Instant } from '../time/instant.ts';
import type { ForecastSnapshot } from './forecast-snapshot.ts';

const REFRESH_AGE_MS = 30 * MINUTE_MS;
const STALE_AGE_MS = 3 * HOUR_MS;

export function needsRefresh(snapshot: ForecastSnapshot | null, now: Instant): boolean {
  // The age is negative after the device clock is set back.
  return snapshot === null || Math.abs(now - snapshot.fetchedAt) >= REFRESH_AGE_MS;
}

export function areCurrentConditionsStale({ fetchedAt }: ForecastSnapshot, now: Instant): boolean {
  return now - fetchedAt > STALE_AGE_MS;
}

/** Whether the provider's data is old enough for its age to be displayed. */
export function isSourceDataStale({ sourceFetchedAt }: ForecastSnapshot, now: Instant): boolean {
  return sourceFetchedAt !== null && now - sourceFetchedAt > STALE_AGE_MS;
}
