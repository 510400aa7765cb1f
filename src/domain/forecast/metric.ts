import { RATINGS, type Scores } from '../scores/scores.ts';
import type { EventForecast } from './event-forecast.ts';

/** The choices under "Alert me for". */
export const METRICS = ['predictionScore', 'skyColor', ...RATINGS] as const;
export type Metric = (typeof METRICS)[number];

export type MetricScores = Record<Metric, number | null>;

export function getMetricScores(event: EventForecast): MetricScores {
  const { predictionScore, skyColor, softLight, dramaticSky, moodyStreet } = event;
  return { predictionScore, skyColor: skyColor?.score ?? null, softLight, dramaticSky, moodyStreet };
}

/** Sky colour is displayed in words, so tables that rank by it still show the prediction score. */
export function getDisplayedMetric(metric: Metric): keyof Scores {
  return metric === 'skyColor' ? 'predictionScore' : metric;
}

/** Finds the events that share the highest score in `metric`, in their given order. */
export function findBestEvents(events: readonly EventForecast[], metric: Metric): EventForecast[] {
  const scores = events.map((event) => getMetricScores(event)[metric]);
  const topScore = Math.max(...scores.filter((score) => score !== null));
  return topScore > 0 ? events.filter((_, index) => scores[index] === topScore) : [];
}
