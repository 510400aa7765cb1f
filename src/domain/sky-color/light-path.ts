import type { CloudLayers, LightPathPoint } from '../weather/event-weather.ts';

/** Where cloud is sampled, measured from the city along the sun's azimuth. */
export const LIGHT_PATH_DISTANCES_KM = [50, 150, 250, 400] as const;

type WeightsByDistanceKm = Readonly<Partial<Record<number, number>>>;

// Cirrus 50 km away stands 10° above the horizon, so that point is part of the visible sky.
const LOCAL_WEIGHTS: WeightsByDistanceKm = { 0: 1, 50: 1 };
const SUNWARD_WEIGHTS: WeightsByDistanceKm = { 150: 5, 250: 3, 400: 2 };

const TYPICAL_COVER_PCT = 30;
const LOCAL_COVER_PERSISTENCE = 0.75;

export function isSunwardDistance(distanceKm: number): boolean {
  return distanceKm in SUNWARD_WEIGHTS;
}

/** The mean cover of the sky that the observer sees. */
export function computeLocalCloud(overhead: CloudLayers, lightPath: readonly LightPathPoint[]): CloudLayers {
  return computeMeanCloud([{ distanceKm: 0, cloud: overhead }, ...lightPath], LOCAL_WEIGHTS) ?? overhead;
}

/** The mean cover that sunlight crosses to reach that sky, or null when no such point is present. */
export function computeSunwardCloud(lightPath: readonly LightPathPoint[]): CloudLayers | null {
  return computeMeanCloud(lightPath, SUNWARD_WEIGHTS);
}

/** The fallback for a missing light path. Assuming a clear path instead would overrate every cloud deck. */
export function estimateSunwardCloud({ low, mid, high }: CloudLayers): CloudLayers {
  return { low: estimateSunwardCover(low), mid: estimateSunwardCover(mid), high: estimateSunwardCover(high) };
}

function estimateSunwardCover(localCoverPct: number): number {
  return TYPICAL_COVER_PCT + LOCAL_COVER_PERSISTENCE * (localCoverPct - TYPICAL_COVER_PCT);
}

function computeMeanCloud(
  points: readonly LightPathPoint[],
  weights: WeightsByDistanceKm,
): CloudLayers | null {
  const sum = { weight: 0, low: 0, mid: 0, high: 0 };
  for (const { distanceKm, cloud } of points) {
    const weight = weights[distanceKm] ?? 0;
    sum.weight += weight;
    sum.low += weight * cloud.low;
    sum.mid += weight * cloud.mid;
    sum.high += weight * cloud.high;
  }
  if (sum.weight === 0) return null;
  return { low: sum.low / sum.weight, mid: sum.mid / sum.weight, high: sum.high / sum.weight };
}
