import type { Conditions } from '../weather/event-weather.ts';

export const RATINGS = ['softLight', 'dramaticSky', 'moodyStreet'] as const;
export type Rating = (typeof RATINGS)[number];

export type Scores = Record<'predictionScore' | Rating, number>;

const FULL_VISIBILITY_M = 20_000;

// Inputs are scaled to integers, because floating point rounds about 1 result in 90 the wrong way.
// The scale is a multiple of 200 (metres per visScore point) and of 9 (Soft Light divides by 0.9).
const SCALE = 1800;
const SCALED_MAX = 100 * SCALE;

export function computeScores({ cloudPct, visKm, rainChancePct, humidityPct }: Conditions): Scores {
  const visibilityM = Math.min(Math.round(visKm * 1000), FULL_VISIBILITY_M);
  const visScore = (visibilityM * SCALED_MAX) / FULL_VISIBILITY_M;
  const cloudFit = Math.max(100 - 2 * Math.abs(cloudPct - 45), 0) * SCALE;
  const diffusion = (Math.min(cloudPct, 90) * SCALED_MAX) / 90;
  const rain = rainChancePct * SCALE;
  const humidity = humidityPct * SCALE;

  return {
    predictionScore: roundWeightedSum(5 * cloudFit + 3 * visScore + 2 * (SCALED_MAX - rain)),
    softLight: roundWeightedSum(7 * diffusion + 3 * (SCALED_MAX - rain)),
    dramaticSky: roundWeightedSum(7 * cloudFit + 3 * visScore),
    moodyStreet: roundWeightedSum(4 * rain + 3 * humidity + 3 * (SCALED_MAX - visScore)),
  };
}

/** `sum` adds scaled inputs with weights in tenths. Halves round up. */
function roundWeightedSum(sum: number): number {
  return Math.round(sum / (10 * SCALE));
}

export function computePhotoScore({ predictionScore, softLight, dramaticSky, moodyStreet }: Scores): number {
  return Math.round((predictionScore + Math.max(softLight, dramaticSky, moodyStreet)) / 2);
}
