import type { CloudLayers, EventDetails } from '../weather/event-weather.ts';

export const SKY_COLOR_VERDICTS = ['best', 'some', 'little', 'cloudless'] as const;
export type SkyColorVerdict = (typeof SKY_COLOR_VERDICTS)[number];

/** The lowest score of the 'best' verdict, and the default sky colour alert threshold. */
export const BEST_VERDICT_MIN_SCORE = 45;

export interface SkyColorOutlook {
  score: number;
  verdict: SkyColorVerdict;
}

export type SkyColorInput = Pick<EventDetails, 'lightPath' | 'aod' | 'precipMm'> & { cloud: CloudLayers };

export function computeSkyColorOutlook({ cloud, aod, precipMm }: SkyColorInput): SkyColorOutlook {
  const canvas = 1 - (1 - 0.009 * cloud.high) * (1 - 0.007 * cloud.mid);
  const view = 1 - cloud.low / 100;
  const air = aod === null ? 1 : Math.exp(-Math.max(0, aod - 0.2));
  const rain = precipMm === null ? 1 : 1 / (1 + 2 * precipMm);
  const score = Math.round(100 * canvas * view * air * rain);
  if (cloud.low + cloud.mid + cloud.high < 5) return { score, verdict: 'cloudless' };
  if (score >= BEST_VERDICT_MIN_SCORE) return { score, verdict: 'best' };
  return { score, verdict: score >= 20 ? 'some' : 'little' };
}
