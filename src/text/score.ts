import type { Metric } from '../domain/forecast/metric.ts';
import { getBand } from '../domain/scores/band.ts';
import { BAND_LABELS, METRIC_LABELS } from './labels.ts';

export const MISSING_VALUE = '–';
export const NO_SCORE = 'No score';

export function formatBand(score: number): string {
  return BAND_LABELS[getBand(score)];
}

/** For screen readers: "Soft Light, 58 of 100, Fair". */
export function describeScore(name: string, score: number | null): string {
  return score === null ? `${name}, no score` : `${name}, ${score} of 100, ${formatBand(score)}`;
}

/** Says what a table's scores and its "Best" mean, or returns null for the default metric. */
export function formatMetricNote(metric: Metric): string | null {
  if (metric === 'predictionScore') return null;
  if (metric === 'skyColor') return 'Prediction scores. The best is chosen by sky colour.';
  return `${METRIC_LABELS[metric]} ratings, as chosen in Settings.`;
}
