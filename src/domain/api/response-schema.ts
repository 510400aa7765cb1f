import * as v from 'valibot';
import { InstantSchema } from '../time/instant.ts';
import { LocalDateSchema } from '../time/local-date.ts';
import { UtcOffsetsSchema } from '../time/utc-offsets.ts';
import {
  CelsiusSchema,
  CloudLayersSchema,
  NonNegativeSchema,
  PercentSchema,
} from '../weather/event-weather.ts';
import { ASTRO_TIME_PATTERN } from './astro-time.ts';

export const MAX_FORECAST_DAYS = 7;

const AstroTimeSchema = v.pipe(v.string(), v.regex(ASTRO_TIME_PATTERN));

const ResponseHourSchema = v.object({
  time: v.pipe(v.string(), v.regex(/^\d{4}-\d\d-\d\d ([01]\d|2[0-3]):[0-5]\d$/)),
  /** Unix seconds. It disambiguates the `time` that repeats when the clocks go back. */
  time_epoch: v.optional(v.number()),
  cloud: v.nullable(PercentSchema),
  vis_km: v.nullable(NonNegativeSchema),
  humidity: v.nullable(PercentSchema),
  chance_of_rain: v.nullable(PercentSchema),
});
export type ResponseHour = v.InferOutput<typeof ResponseHourSchema>;

const ResponseDetailsSchema = v.object({
  temp_c: v.nullish(CelsiusSchema),
  wind_kph: v.nullish(NonNegativeSchema),
  precip_mm: v.nullish(NonNegativeSchema),
  prior_cloud: v.nullish(PercentSchema),
  aod: v.nullish(NonNegativeSchema),
  cloud: v.nullish(CloudLayersSchema),
  light_path: v.optional(v.array(v.object({ distance_km: NonNegativeSchema, cloud: CloudLayersSchema }))),
});
export type ResponseDetails = v.InferOutput<typeof ResponseDetailsSchema>;

const ResponseDaySchema = v.object({
  date: LocalDateSchema,
  astro: v.object({
    sunrise: v.union([AstroTimeSchema, v.literal('No sunrise')]),
    sunset: v.union([AstroTimeSchema, v.literal('No sunset')]),
  }),
  hour: v.array(ResponseHourSchema),
  details: v.optional(
    v.object({ sunrise: v.optional(ResponseDetailsSchema), sunset: v.optional(ResponseDetailsSchema) }),
  ),
});
export type ResponseDay = v.InferOutput<typeof ResponseDaySchema>;

export const HistoryResponseSchema = v.object({
  forecast: v.object({
    forecastday: v.pipe(v.array(ResponseDaySchema), v.nonEmpty()),
    /** Yesterday, sent by /forecast while the shooting window of its sunset has not ended. */
    previousday: v.optional(ResponseDaySchema),
  }),
  utc_offsets: v.optional(UtcOffsetsSchema),
  source: v.optional(
    v.object({
      credit: v.string(),
      /** When the backend received the weather, in epoch milliseconds. */
      fetched_at: InstantSchema,
      notice: v.optional(v.pipe(v.string(), v.maxLength(80))),
    }),
  ),
});
export type HistoryResponse = v.InferOutput<typeof HistoryResponseSchema>;

export const ForecastResponseSchema = v.object({
  ...HistoryResponseSchema.entries,
  current: v.object({
    temp_c: v.nullable(CelsiusSchema),
    cloud: v.nullable(PercentSchema),
    vis_km: v.nullable(NonNegativeSchema),
  }),
});
export type ForecastResponse = v.InferOutput<typeof ForecastResponseSchema>;
