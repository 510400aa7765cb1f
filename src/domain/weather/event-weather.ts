import * as v from 'valibot';
import { SunEventSchema } from '../sun/sun-event.ts';

export const PercentSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(100));
export const NonNegativeSchema = v.pipe(v.number(), v.minValue(0), v.finite());
export const CelsiusSchema = v.pipe(v.number(), v.minValue(-100), v.maxValue(70));

/** The four inputs of the prediction score and the ratings. */
const ConditionsSchema = v.object({
  cloudPct: PercentSchema,
  visKm: NonNegativeSchema,
  rainChancePct: PercentSchema,
  humidityPct: PercentSchema,
});
export type Conditions = v.InferOutput<typeof ConditionsSchema>;

/** Cover in percent. Low is under 3 km and includes fog; high is over 8 km. */
export const CloudLayersSchema = v.object({ low: PercentSchema, mid: PercentSchema, high: PercentSchema });
export type CloudLayers = v.InferOutput<typeof CloudLayersSchema>;

const LightPathPointSchema = v.object({ distanceKm: NonNegativeSchema, cloud: CloudLayersSchema });
export type LightPathPoint = v.InferOutput<typeof LightPathPointSchema>;

/** The inputs of the sky colour outlook and the weather notes. Null means unknown, never zero. */
const EventDetailsSchema = v.object({
  tempC: v.nullable(CelsiusSchema),
  windKph: v.nullable(NonNegativeSchema),
  precipMm: v.nullable(NonNegativeSchema),
  /** Mean total cloud cover from 6 to 3 hours before the event: radiation fog needs a clear night. */
  priorCloudPct: v.nullable(PercentSchema),
  /** Aerosol optical depth at 550 nm. */
  aod: v.nullable(NonNegativeSchema),
  cloud: v.nullable(CloudLayersSchema),
  /** Cloud along the sun's azimuth, nearest point first. Empty when the backend had none. */
  lightPath: v.array(LightPathPointSchema),
});
export type EventDetails = v.InferOutput<typeof EventDetailsSchema>;

/** What is stored for one sunrise or sunset. Scores are derived from it on read. */
export const EventWeatherSchema = v.object({
  ...SunEventSchema.entries,
  conditions: v.nullable(ConditionsSchema),
  details: v.nullable(EventDetailsSchema),
});
export type EventWeather = v.InferOutput<typeof EventWeatherSchema>;
