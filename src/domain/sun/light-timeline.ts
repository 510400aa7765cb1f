import type { Coordinates } from '../cities/city.ts';
import { HALF_DAY_MS, roundToMinute, type Instant, type TimeRange } from '../time/instant.ts';
import type { LocalDate } from '../time/local-date.ts';
import type { UtcOffsets } from '../time/utc-offsets.ts';
import { findAltitudeCrossing } from './sun-altitude.ts';
import { getShootingWindow, type EventKind } from './sun-event.ts';
import { computeExactSunTimes } from './sun-times.ts';

export const LIGHT_PERIODS = ['window', 'golden', 'blue'] as const;
export type LightPeriod = (typeof LIGHT_PERIODS)[number];

/** A null period does not occur. `span` covers all the others. */
export type LightTimeline = Record<LightPeriod, TimeRange | null> & { span: TimeRange };

interface AltitudeRange {
  lowerDeg: number;
  upperDeg: number;
}

const GOLDEN_HOUR: AltitudeRange = { lowerDeg: -4, upperDeg: 6 };
const BLUE_HOUR: AltitudeRange = { lowerDeg: -6, upperDeg: -4 };

interface MorningOrEvening {
  date: LocalDate;
  kind: EventKind;
  /** The time of the sunrise or sunset, or null when it does not occur. */
  time: Instant | null;
}

/** Returns null when the sun stays above golden hour or below blue hour throughout. */
export function computeLightTimeline(
  point: Coordinates,
  { date, kind, time }: MorningOrEvening,
  offsets: UtcOffsets,
): LightTimeline | null {
  const { transit } = computeExactSunTimes(point, date, offsets);
  const periods = {
    window: time === null ? null : getShootingWindow({ kind, time }),
    golden: findPeriod(point, kind, transit, GOLDEN_HOUR),
    blue: findPeriod(point, kind, transit, BLUE_HOUR),
  };

  const instants = Object.values(periods).flatMap((range) => (range ? [range.start, range.end] : []));
  if (instants.length === 0) return null;
  return { ...periods, span: { start: Math.min(...instants), end: Math.max(...instants) } };
}

/**
 * Finds when the sun is within an altitude range during a morning or an evening. Near the poles the
 * sun can turn inside that range, and the period then continues across noon or midnight.
 */
function findPeriod(
  point: Coordinates,
  kind: EventKind,
  transit: Instant,
  { lowerDeg, upperDeg }: AltitudeRange,
): TimeRange | null {
  const [entryDeg, exitDeg] = kind === 'sunrise' ? [lowerDeg, upperDeg] : [upperDeg, lowerDeg];
  const halfDayStart = kind === 'sunrise' ? transit - HALF_DAY_MS : transit;
  const halfDayEnd = halfDayStart + HALF_DAY_MS;
  const findCrossing = (altitudeDeg: number, from: Instant): Instant | null =>
    findAltitudeCrossing(point, altitudeDeg, { start: from, end: from + HALF_DAY_MS });

  const entry = findCrossing(entryDeg, halfDayStart);
  const exit = findCrossing(exitDeg, halfDayStart);
  if (entry === null && exit === null) return null;

  const start = roundToMinute(entry ?? findCrossing(exitDeg, halfDayStart - HALF_DAY_MS) ?? halfDayStart);
  const end = roundToMinute(exit ?? findCrossing(entryDeg, halfDayEnd) ?? halfDayEnd);
  return start < end ? { start, end } : null;
}
