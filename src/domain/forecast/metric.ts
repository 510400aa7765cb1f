import { RATINGS } from '../scores/scores.ts';
import type { EventForecast } from './event-forecast.ts';

/** The choices under "Alert me for". */
export const METRICS = ['predictionScore', 'skyColor', ...RATINGS] as const;
export type Metric = (typeof METRICS)[number];

export type MetricScores = Record<Metric, number | null>;

export function getMetricScores(event: EventForecast): MetricScores {
  const { predictionScore, skyColor, softLight, dramaticSky, moodyStreet } = event;
  return { predictionScore, skyColor: skyColor?.score ?? null, softLight, dramaticSky, moodyStreet };
}
