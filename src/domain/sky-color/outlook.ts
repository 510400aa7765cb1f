import type { CloudLayers, EventDetails } from '../weather/event-weather.ts';
import { computeLocalCloud, computeSunwardCloud } from './light-path.ts';

export const SKY_COLOR_VERDICTS = ['best', 'some', 'little', 'cloudless'] as const;
export type SkyColorVerdict = (typeof SKY_COLOR_VERDICTS)[number];

/** The lowest score of the 'best' verdict, and the default sky colour alert threshold. */
export const BEST_VERDICT_MIN_SCORE = 45;

const FACTORS = ['rain', 'view', 'lightPath', 'canvas', 'air'] as const;
export type LimitingFactor = (typeof FACTORS)[number];
export type CanvasLayer = 'mid' | 'high';

export interface SkyColorOutlook {
  score: number;
  verdict: SkyColorVerdict;
  limitingFactor: LimitingFactor | null;
  canvasLayer: CanvasLayer | null;
  hasLightPath: boolean;
}

export type SkyColorInput = Pick<EventDetails, 'lightPath' | 'aod' | 'precipMm'> & { cloud: CloudLayers };

export function computeSkyColorOutlook({ cloud, lightPath, aod, precipMm }: SkyColorInput): SkyColorOutlook {
  const local = computeLocalCloud(cloud, lightPath);
  const sunward = computeSunwardCloud(lightPath);
  const path = sunward ?? local;
  const factors = {
    canvas: 1 - (1 - 0.009 * local.high) * (1 - 0.007 * local.mid),
    view: 1 - local.low / 100,
    lightPath: (1 - path.low / 100) * (1 - 0.008 * path.mid) * (1 - 0.003 * path.high),
    air: aod === null ? 1 : Math.exp(-Math.max(0, aod - 0.2)),
    rain: precipMm === null ? 1 : 1 / (1 + 2 * precipMm),
  };
  const score = Math.round(FACTORS.reduce((product, name) => product * factors[name], 100));
  const isCloudless = local.low + local.mid + local.high < 5;
  return {
    score,
    verdict: isCloudless
      ? 'cloudless'
      : score >= BEST_VERDICT_MIN_SCORE
        ? 'best'
        : score >= 20
          ? 'some'
          : 'little',
    limitingFactor: FACTORS.find((name) => factors[name] < 0.7) ?? null,
    canvasLayer: local.mid + local.high < 5 ? null : local.high >= local.mid ? 'high' : 'mid',
    hasLightPath: sunward !== null,
  };
}
