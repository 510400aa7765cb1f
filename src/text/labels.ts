import type { Metric } from '../domain/forecast/metric.ts';
import type { Band } from '../domain/scores/band.ts';
import type { CloudLayer } from '../domain/sky-color/cross-section.ts';
import type { EventKind } from '../domain/sun/sun-event.ts';

export const EVENT_LABELS: Record<EventKind, string> = { sunrise: 'Sunrise', sunset: 'Sunset' };

export const BAND_LABELS: Record<Band, string> = { poor: 'Poor', fair: 'Fair', good: 'Good', great: 'Great' };

export const METRIC_LABELS: Record<Metric, string> = {
  predictionScore: 'Prediction score',
  skyColor: 'Sky colour',
  softLight: 'Soft Light',
  dramaticSky: 'Dramatic Sky',
  moodyStreet: 'Moody Street',
};

export const CLOUD_LAYER_LABELS: Record<CloudLayer, string> = { low: 'Low', mid: 'Mid', high: 'High' };
