import { MINUTE_MS, type Instant } from '../time/instant.ts';

export const MAX_HOUR_DISTANCE_MS = 90 * MINUTE_MS;

/** Finds the row nearest to `instant`, at most 90 minutes away. A tie takes the later row. */
export function findNearestHour<Hour extends { time: Instant }>(
  hours: readonly Hour[],
  instant: Instant,
): Hour | null {
  let nearest: Hour | null = null;
  let nearestDistanceMs = MAX_HOUR_DISTANCE_MS;
  for (const hour of hours) {
    const distanceMs = Math.abs(hour.time - instant);
    const winsTie = distanceMs === nearestDistanceMs && (nearest === null || hour.time > nearest.time);
    if (distanceMs < nearestDistanceMs || winsTie) {
      nearest = hour;
      nearestDistanceMs = distanceMs;
    }
  }
  return nearest;
}
