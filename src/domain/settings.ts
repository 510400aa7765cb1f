import * as v from 'valibot';
import { CitySchema } from './cities/city.ts';
import { METRICS, type Metric } from './forecast/metric.ts';
import { PERMISSIONS } from './ports.ts';
import { BEST_VERDICT_MIN_SCORE } from './sky-color/outlook.ts';
import type { EventKind } from './sun/sun-event.ts';
import { createValidItemsSchema } from './valid-items-schema.ts';

export const MAX_SAVED_CITIES = 8;
export const THRESHOLD_STEP = 5;
const DEFAULT_THRESHOLD = 70;

const ThresholdSchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(100));

/** Each field has its own fallback, so that one invalid stored value does not reset the others. */
export const SettingsSchema = v.object({
  selectedCityId: v.fallback(v.nullable(v.string()), null),
  /** A copy of the bundled record, so that opening the app does not load the city list. */
  selectedCity: v.fallback(v.nullable(CitySchema), null),
  savedCities: v.fallback(createValidItemsSchema(CitySchema), []),
  sunriseAlertOn: v.fallback(v.boolean(), false),
  sunsetAlertOn: v.fallback(v.boolean(), false),
  nightBeforeNoticeOn: v.fallback(v.boolean(), false),
  alertMetric: v.fallback(v.picklist(METRICS), 'predictionScore'),
  sunriseThreshold: v.fallback(ThresholdSchema, DEFAULT_THRESHOLD),
  sunsetThreshold: v.fallback(ThresholdSchema, DEFAULT_THRESHOLD),
  sunriseSkyColorThreshold: v.fallback(ThresholdSchema, BEST_VERDICT_MIN_SCORE),
  sunsetSkyColorThreshold: v.fallback(ThresholdSchema, BEST_VERDICT_MIN_SCORE),
  tempUnit: v.fallback(v.picklist(['C', 'F']), 'C'),
  distUnit: v.fallback(v.picklist(['km', 'mi']), 'km'),
  clockFormat: v.fallback(v.picklist(['24h', '12h']), '24h'),
  locationPermission: v.fallback(v.picklist(PERMISSIONS), 'unknown'),
  notifPermission: v.fallback(v.picklist(PERMISSIONS), 'unknown'),
});
export type Settings = v.InferOutput<typeof SettingsSchema>;

export type TemperatureUnit = Settings['tempUnit'];
export type DistanceUnit = Settings['distUnit'];
export type ClockFormat = Settings['clockFormat'];

export const DEFAULT_SETTINGS: Settings = v.parse(SettingsSchema, {});

type ThresholdKey = `${EventKind}Threshold` | `${EventKind}SkyColorThreshold`;

/** Sky colour has thresholds of its own, because its scores are lower than those of the other metrics. */
export function getThresholdKey(kind: EventKind, metric: Metric): ThresholdKey {
  return metric === 'skyColor' ? `${kind}SkyColorThreshold` : `${kind}Threshold`;
}
