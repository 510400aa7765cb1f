import type { FetchFailure } from '../domain/ports.ts';
import { HOUR_MS, type Instant } from '../domain/time/instant.ts';
import { toLocalDate } from '../domain/time/utc-offsets.ts';
import { formatShortDate } from './date.ts';
import { formatTime, type TimeFormat } from './time.ts';

export const UPDATING = 'Updating…';

/** "14:05", or "22 Sep, 14:05" when that is not today. */
function formatPastTime(instant: Instant, now: Instant, format: TimeFormat): string {
  const date = toLocalDate(instant, format.utcOffsets);
  const time = formatTime(instant, format);
  return date === toLocalDate(now, format.utcOffsets) ? time : `${formatShortDate(date)}, ${time}`;
}

export function formatUpdatedAt(fetchedAt: Instant, now: Instant, format: TimeFormat): string {
  return `Updated ${formatPastTime(fetchedAt, now, format)}`;
}

/** "Offline · updated 14:05" or "Couldn't update · updated 14:05". `fetchedAt` is absent without a cache. */
export function formatRefreshFailure(
  reason: FetchFailure,
  fetchedAt: Instant | undefined,
  now: Instant,
  format: TimeFormat,
): string {
  const problem = reason === 'offline' ? 'Offline' : "Couldn't update";
  return fetchedAt === undefined ? problem : `${problem} · updated ${formatPastTime(fetchedAt, now, format)}`;
}

export function formatSourceAge(sourceFetchedAt: Instant, now: Instant, format: TimeFormat): string {
  const ageHours = Math.floor((now - sourceFetchedAt) / HOUR_MS);
  return `Weather data is ${ageHours} h old · from ${formatPastTime(sourceFetchedAt, now, format)}`;
}

export function formatObservedAt(fetchedAt: Instant, now: Instant, format: TimeFormat): string {
  return `As of ${formatPastTime(fetchedAt, now, format)}`;
}
