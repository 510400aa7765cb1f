import type { CloudLayers, EventDetails } from '../weather/event-weather.ts';
import {
  computeFactors,
  FACTOR_NAMES,
  findCanvasLayer,
  MIN_VISIBLE_COVER_PCT,
  type CanvasLayer,
  type FactorName,
  type Factors,
} from './factors.ts';
import { computeLocalCloud, computeSunwardCloud, estimateSunwardCloud } from './light-path.ts';

export const SKY_COLOR_VERDICTS = ['best', 'some', 'little', 'cloudless'] as const;
export type SkyColorVerdict = (typeof SKY_COLOR_VERDICTS)[number];

export type PathState = 'open' | 'partial' | 'blocked';

/** The lowest score of the 'best' verdict, and the default sky colour alert threshold. */
export const BEST_VERDICT_MIN_SCORE = 35;
const SOME_VERDICT_MIN_SCORE = 10;

// These thresholds select the explanation. They do not affect the score.
const FAVORABLE_FACTOR_MIN = 0.7;
const BLOCKED_PATH_MAX_FACTOR = 0.25;
const RAIN_MIN_PRECIP_MM = 0.1;
const LOW_OVERCAST_MIN_PCT = 70;
const LOW_DOMINANT_MIN_PCT = 30;

export interface SkyColorOutlook {
  /** An integer from 0 to 100. It ranks skies and is not a probability. */
  score: number;
  verdict: SkyColorVerdict;
  /** Null when the verdict is 'best' and every factor is favourable. */
  limitingFactor: FactorName | null;
  /** The layer that carries the colour, or null without mid or high cloud. */
  canvasLayer: CanvasLayer | null;
  /** Only the 'little' verdict can have a 'blocked' path. */
  pathState: PathState;
  /** False when the cloud toward the sun was estimated from the local cloud. */
  hasLightPath: boolean;
}

export type SkyColorInput = Pick<EventDetails, 'lightPath' | 'aod' | 'precipMm'> & { cloud: CloudLayers };

export function computeSkyColorOutlook(input: SkyColorInput): SkyColorOutlook {
  const local = computeLocalCloud(input.cloud, input.lightPath);
  const sunward = computeSunwardCloud(input.lightPath);
  const factors = computeFactors(local, sunward ?? estimateSunwardCloud(local), input);
  const score = Math.round(FACTOR_NAMES.reduce((product, name) => product * factors[name], 100));

  const isRaining = input.precipMm !== null && input.precipMm >= RAIN_MIN_PRECIP_MM;
  const verdict = isCloudless(local) && !isRaining ? 'cloudless' : classifyScore(score);
  const limitingFactor = isRaining ? 'rain' : findLimitingFactor(factors, local, verdict);
  return {
    score,
    verdict,
    limitingFactor,
    canvasLayer: findCanvasLayer(local),
    pathState: classifyPath(factors, verdict, limitingFactor),
    hasLightPath: sunward !== null,
  };
}

function isCloudless({ low, mid, high }: CloudLayers): boolean {
  return Math.max(low, mid, high) < MIN_VISIBLE_COVER_PCT;
}

export function classifyScore(score: number): SkyColorVerdict {
  if (score >= BEST_VERDICT_MIN_SCORE) return 'best';
  return score >= SOME_VERDICT_MIN_SCORE ? 'some' : 'little';
}

function findLimitingFactor(
  factors: Factors,
  local: CloudLayers,
  verdict: SkyColorVerdict,
): FactorName | null {
  // Under stratus the smallest factor is often the canvas or the path, but the observer sees low cloud.
  if (isMostlyLowCloud(local)) return 'view';
  const smallest = FACTOR_NAMES.reduce((left, right) => (factors[right] < factors[left] ? right : left));
  return verdict === 'best' && factors[smallest] >= FAVORABLE_FACTOR_MIN ? null : smallest;
}

function isMostlyLowCloud({ low, mid, high }: CloudLayers): boolean {
  return low >= LOW_OVERCAST_MIN_PCT || low >= Math.max(LOW_DOMINANT_MIN_PCT, mid, high);
}

function classifyPath(
  { lightPath }: Factors,
  verdict: SkyColorVerdict,
  limitingFactor: FactorName | null,
): PathState {
  const isObstructed = limitingFactor === 'lightPath' || lightPath <= BLOCKED_PATH_MAX_FACTOR;
  if (verdict === 'little' && isObstructed) return 'blocked';
  return lightPath >= FAVORABLE_FACTOR_MIN && !isObstructed ? 'open' : 'partial';
}
