import { getTimes } from 'suncalc';
import type { Coordinates } from '../cities/city.ts';
import { findAltitudeCrossing } from '../sun/sun-altitude.ts';
import type { SunEvent } from '../sun/sun-event.ts';
import { HALF_DAY_MS, roundToMinute, type TimeRange } from '../time/instant.ts';
import type { CanvasLayer } from './factors.ts';
import type { SkyColorOutlook } from './outlook.ts';

/** The true sun altitudes between which a layer is lit by rays that skim the lower atmosphere. */
const PEAK_ALTITUDES_DEG: Record<CanvasLayer, { upper: number; lower: number }> = {
  mid: { upper: -1.5, lower: -2.8 },
  high: { upper: -2.2, lower: -3.8 },
};

/** Null when no cloud carries colour, or when the sun never sinks far enough to redden it. */
export function computeColorPeak(
  { canvasLayer }: Pick<SkyColorOutlook, 'canvasLayer'>,
  event: SunEvent,
  point: Coordinates,
): TimeRange | null {
  if (canvasLayer === null) return null;
  const { upper, lower } = PEAK_ALTITUDES_DEG[canvasLayer];
  const halfDay = computeHalfDay(event, point);
  const upperCrossing = findAltitudeCrossing(point, upper, halfDay);
  if (upperCrossing === null) return null;

  // Where the sun turns before it reaches the lower altitude, the peak extends to the nadir.
  const lowerCrossing = findAltitudeCrossing(point, lower, halfDay);
  return event.kind === 'sunrise'
    ? { start: roundToMinute(lowerCrossing ?? halfDay.start), end: roundToMinute(upperCrossing) }
    : { start: roundToMinute(upperCrossing), end: roundToMinute(lowerCrossing ?? halfDay.end) };
}

/** Nadir to transit for a sunrise, and transit to nadir for a sunset. */
function computeHalfDay({ kind, time }: SunEvent, point: Coordinates): TimeRange {
  // A step toward noon selects the event's own solar day even when it is within a minute of the nadir.
  const anchor = kind === 'sunrise' ? time + HALF_DAY_MS / 2 : time - HALF_DAY_MS / 2;
  const transit = getTimes(new Date(anchor), point.lat, point.lon).solarNoon.getTime();
  const start = kind === 'sunrise' ? transit - HALF_DAY_MS : transit;
  return { start, end: start + HALF_DAY_MS };
}
