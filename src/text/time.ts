import type { ClockFormat } from '../domain/settings.ts';
import { MINUTE_MS, type Instant, type TimeRange } from '../domain/time/instant.ts';
import type { WallTime } from '../domain/time/local-date.ts';
import { toWallTime, type UtcOffsets } from '../domain/time/utc-offsets.ts';

/** What is needed to display an instant on a city's clock. */
export interface TimeFormat {
  utcOffsets: UtcOffsets;
  clockFormat: ClockFormat;
}

/** "19:33" or "7:33 PM". */
export function formatTime(instant: Instant, { utcOffsets, clockFormat }: TimeFormat): string {
  return formatWallTime(toWallTime(instant, utcOffsets), clockFormat);
}

export function formatWallTime(wallTime: WallTime, clockFormat: ClockFormat): string {
  const wallClock = new Date(wallTime);
  const hour = wallClock.getUTCHours();
  const minute = String(wallClock.getUTCMinutes()).padStart(2, '0');
  if (clockFormat === '24h') return `${String(hour).padStart(2, '0')}:${minute}`;
  return `${hour % 12 || 12}:${minute} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** "18:48–20:03", "6:48–8:03 PM" or "11:19 PM–12:34 AM". */
export function formatTimeRange({ start, end }: TimeRange, format: TimeFormat): string {
  const startText = formatTime(start, format);
  const endText = formatTime(end, format);
  const [startDigits, startPeriod] = startText.split(' ');
  const [, endPeriod] = endText.split(' ');
  return `${startPeriod === endPeriod ? startDigits : startText}–${endText}`;
}

/** "3 h 53 min", "2 h" or "12 min". It rounds up, so that a countdown agrees with the displayed clock. */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.ceil(durationMs / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
