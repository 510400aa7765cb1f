import { getPosition } from 'suncalc';
import type { Coordinates } from '../cities/city.ts';
import { SECOND_MS, type Instant, type TimeRange } from '../time/instant.ts';

const RADIANS_PER_DEGREE = Math.PI / 180;

// Each iteration divides the error by at least 5, so 6 leave under 0.0001°.
const REFRACTION_ITERATION_COUNT = 6;

/** The true (geometric) altitude of the sun's centre, in degrees. */
export function computeSunAltitude(point: Coordinates, instant: Instant): number {
  const apparentDeg = getPosition(new Date(instant), point.lat, point.lon).altitude;
  // suncalc adds a refraction that depends on the true altitude, so removing it takes a fixed-point iteration.
  let trueDeg = apparentDeg;
  for (let iteration = 0; iteration < REFRACTION_ITERATION_COUNT; iteration++) {
    trueDeg = apparentDeg - computeRefraction(trueDeg);
  }
  return trueDeg;
}

/** Sæmundsson's formula, in degrees. As in suncalc, it is constant below the horizon. */
function computeRefraction(trueAltitudeDeg: number): number {
  const altitudeDeg = Math.max(trueAltitudeDeg, 0);
  const arcminutes = 1.02 / Math.tan((altitudeDeg + 10.26 / (altitudeDeg + 5.1)) * RADIANS_PER_DEGREE);
  return arcminutes / 60;
}

/**
 * When the sun's true altitude crosses `altitudeDeg`, to the second, or null when it does not in `range`.
 * `range` is a half day between transit and nadir, rising or setting, so it holds at most one crossing.
 */
export function findAltitudeCrossing(
  point: Coordinates,
  altitudeDeg: number,
  range: TimeRange,
): Instant | null {
  const isAbove = (instant: Instant): boolean => computeSunAltitude(point, instant) > altitudeDeg;
  let { start, end } = range;
  const isAboveAtStart = isAbove(start);
  if (isAbove(end) === isAboveAtStart) return null;

  while (end - start > SECOND_MS) {
    const midpoint = (start + end) / 2;
    if (isAbove(midpoint) === isAboveAtStart) start = midpoint;
    else end = midpoint;
  }
  return Math.round((start + end) / 2);
}
