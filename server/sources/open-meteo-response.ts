import * as v from 'valibot';
import { HOUR_MS, SECOND_MS } from '../../src/domain/time/instant.ts';
import { CelsiusSchema, NonNegativeSchema, PercentSchema } from '../../src/domain/weather/event-weather.ts';
import { createHourlySeries, type HourlySeries, type Variable } from '../weather/hourly-series.ts';

/** Open-Meteo's name for each variable, and the values that the app accepts for it. */
export const OPEN_METEO_VARIABLES: Record<Variable, { name: string; schema: v.GenericSchema<number> }> = {
  tempC: { name: 'temperature_2m', schema: CelsiusSchema },
  humidityPct: { name: 'relative_humidity_2m', schema: PercentSchema },
  cloudPct: { name: 'cloud_cover', schema: PercentSchema },
  lowCloudPct: { name: 'cloud_cover_low', schema: PercentSchema },
  midCloudPct: { name: 'cloud_cover_mid', schema: PercentSchema },
  highCloudPct: { name: 'cloud_cover_high', schema: PercentSchema },
  visibilityM: { name: 'visibility', schema: NonNegativeSchema },
  rainChancePct: { name: 'precipitation_probability', schema: PercentSchema },
  precipMm: { name: 'precipitation', schema: NonNegativeSchema },
  windKph: { name: 'wind_speed_10m', schema: NonNegativeSchema },
  aod: { name: 'aerosol_optical_depth', schema: NonNegativeSchema },
};

const HOUR_SECONDS = HOUR_MS / SECOND_MS;

const ConsecutiveHoursSchema = v.pipe(
  v.tupleWithRest([v.pipe(v.number(), v.multipleOf(HOUR_SECONDS))], v.number()),
  v.check((times) => times.every((time, index) => time === times[0] + index * HOUR_SECONDS)),
);

const LocationsSchema = v.array(
  v.object({ hourly: v.objectWithRest({ time: ConsecutiveHoursSchema }, v.instance(Array)) }),
);

/** Returns null when `body` is not an hourly response with Unix timestamps. */
export function parseOpenMeteoResponse(body: unknown, variables: readonly Variable[]): HourlySeries[] | null {
  // The body is an object for one location and an array for several.
  const result = v.safeParse(LocationsSchema, [body].flat(), { abortEarly: true });
  if (!result.success) return null;

  return result.output.map(({ hourly }) =>
    createHourlySeries(hourly.time[0] * SECOND_MS, hourly.time.length, variables, (variable, hourIndex) => {
      const { name, schema } = OPEN_METEO_VARIABLES[variable];
      const value = hourly[name]?.[hourIndex];
      // One value out of range would make the app reject the whole forecast, so it counts as missing.
      return v.is(schema, value) ? value : null;
    }),
  );
}
