import * as v from 'valibot';
import { DAY_MS, InstantSchema, MINUTE_MS, type Instant, type TimeRange } from './instant.ts';
import { getWallDate, type LocalDate, type WallTime } from './local-date.ts';

const OffsetMinutesSchema = v.pipe(v.number(), v.integer(), v.minValue(-12 * 60), v.maxValue(14 * 60));

/** The rules of one time zone: an initial offset in minutes, then ascending [instant, new offset] pairs. */
export const UtcOffsetsSchema = v.object({
  initial: OffsetMinutesSchema,
  transitions: v.array(v.tuple([InstantSchema, OffsetMinutesSchema])),
});
export type UtcOffsets = v.InferOutput<typeof UtcOffsetsSchema>;

export function getOffsetMinutes(instant: Instant, offsets: UtcOffsets): number {
  let offsetMinutes = offsets.initial;
  for (const transition of offsets.transitions) {
    if (transition[0] > instant) break;
    offsetMinutes = transition[1];
  }
  return offsetMinutes;
}

export function toWallTime(instant: Instant, offsets: UtcOffsets): WallTime {
  return instant + getOffsetMinutes(instant, offsets) * MINUTE_MS;
}

export function toLocalDate(instant: Instant, offsets: UtcOffsets): LocalDate {
  return getWallDate(toWallTime(instant, offsets));
}

/** A repeated wall time resolves to its first occurrence; a skipped one moves forward by the gap. */
export function toInstant(wallTime: WallTime, offsets: UtcOffsets): Instant {
  const withEarlierOffset = wallTime - getOffsetMinutes(wallTime - DAY_MS, offsets) * MINUTE_MS;
  if (toWallTime(withEarlierOffset, offsets) === wallTime) return withEarlierOffset;
  const withLaterOffset = wallTime - getOffsetMinutes(wallTime + DAY_MS, offsets) * MINUTE_MS;
  return toWallTime(withLaterOffset, offsets) === wallTime ? withLaterOffset : withEarlierOffset;
}

/** As toInstant, but a repeated wall time resolves to its second occurrence. */
export function toLastInstant(wallTime: WallTime, offsets: UtcOffsets): Instant {
  const withLaterOffset = wallTime - getOffsetMinutes(wallTime + DAY_MS, offsets) * MINUTE_MS;
  return toWallTime(withLaterOffset, offsets) === wallTime ? withLaterOffset : toInstant(wallTime, offsets);
}

export function sliceOffsets(offsets: UtcOffsets, range: TimeRange): UtcOffsets {
  return {
    initial: getOffsetMinutes(range.start, offsets),
    transitions: offsets.transitions.filter(([instant]) => instant > range.start && instant <= range.end),
  };
}

/** Follows `preferred` up to `preferredEnd`, then applies the later transitions of `fallback`. */
export function extendOffsets(
  preferred: UtcOffsets,
  preferredEnd: Instant,
  fallback: UtcOffsets,
): UtcOffsets {
  const cutoff = Math.max(preferredEnd, preferred.transitions.at(-1)?.[0] ?? 0);
  return {
    initial: preferred.initial,
    transitions: [...preferred.transitions, ...fallback.transitions.filter(([instant]) => instant > cutoff)],
  };
}
