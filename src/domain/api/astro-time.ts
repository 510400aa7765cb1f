import type { EventKind } from '../sun/sun-event.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS, type Instant } from '../time/instant.ts';
import { toInstant, toWallTime, type UtcOffsets } from '../time/utc-offsets.ts';

export const ASTRO_TIME_PATTERN = /^(0[1-9]|1[0-2]):([0-5]\d) ([AP]M)$/;

/** Formats an event as "hh:mm AM", or as "No sunrise" or "No sunset" when `time` is null. */
export function formatAstroTime(kind: EventKind, time: Instant | null, offsets: UtcOffsets): string {
  if (time === null) return `No ${kind}`;
  const wallClock = new Date(toWallTime(time, offsets));
  const hour = String(wallClock.getUTCHours() % 12 || 12).padStart(2, '0');
  const minute = String(wallClock.getUTCMinutes()).padStart(2, '0');
  return `${hour}:${minute} ${wallClock.getUTCHours() < 12 ? 'AM' : 'PM'}`;
}

/**
 * The inverse of formatAstroTime. The text has no date, so the date comes from `transit`:
 * a sunrise lies in the 12 hours before it and a sunset in the 12 hours after it.
 */
export function parseAstroTime(
  kind: EventKind,
  text: string,
  transit: Instant,
  offsets: UtcOffsets,
): Instant | null {
  const match = ASTRO_TIME_PATTERN.exec(text);
  if (!match) return null;
  const hour = (Number(match[1]) % 12) + (match[3] === 'PM' ? 12 : 0);
  const timeOfDayMs = hour * HOUR_MS + Number(match[2]) * MINUTE_MS;

  const rangeCenter = toWallTime(transit + (kind === 'sunrise' ? -6 : 6) * HOUR_MS, offsets);
  const midnight = Math.round((rangeCenter - timeOfDayMs) / DAY_MS) * DAY_MS;
  return toInstant(midnight + timeOfDayMs, offsets);
}
