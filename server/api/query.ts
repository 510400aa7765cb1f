import * as v from 'valibot';
import { MAX_FORECAST_DAYS, type HistoryResponse } from '../../src/domain/api/response-schema.ts';
import { findNearestCity } from '../../src/domain/cities/city-catalog.ts';
import { CitySchema, type City } from '../../src/domain/cities/city.ts';
import { MAX_MATCH_DISTANCE_KM } from '../../src/domain/cities/match-distance.ts';
import { getCityDate } from '../../src/domain/forecast/city-forecast.ts';
import type { Instant } from '../../src/domain/time/instant.ts';
import { listHistoryDates } from '../../src/domain/weather/history-day.ts';
import { ApiError } from './api-error.ts';
import { buildForecastResponse, buildHistoryResponse, type ResponseInput } from './response-body.ts';

type QueryParameters = Record<string, string | undefined>;

export interface Query {
  city: City;
  /** Identifies the response among those of `city`. */
  variant: string;
  buildBody(input: ResponseInput): HistoryResponse;
}

/** Throws an ApiError that names the first invalid parameter. */
export type QueryParser = (parameters: QueryParameters, now: Instant) => Query;

const DecimalSchema = v.pipe(v.string(), v.decimal(), v.transform(Number));
const LatitudeSchema = v.pipe(DecimalSchema, CitySchema.entries.lat);
const LongitudeSchema = v.pipe(DecimalSchema, CitySchema.entries.lon);
const DayCountSchema = v.pipe(DecimalSchema, v.integer(), v.minValue(1), v.maxValue(MAX_FORECAST_DAYS));

export function parseForecastQuery(parameters: QueryParameters): Query {
  const city = matchCity(parameters);
  const dayCount = parseParameter(
    parameters,
    'days',
    DayCountSchema,
    `an integer from 1 to ${MAX_FORECAST_DAYS}`,
  );
  return { city, variant: `days=${dayCount}`, buildBody: (input) => buildForecastResponse(input, dayCount) };
}

export function parseHistoryQuery(parameters: QueryParameters, now: Instant): Query {
  const city = matchCity(parameters);
  const dates = listHistoryDates(getCityDate(city, null, now));
  const date = parseParameter(
    parameters,
    'dt',
    v.picklist(dates),
    `a date from ${dates[0]} to ${dates.at(-1)}`,
  );
  return { city, variant: `dt=${date}`, buildBody: (input) => buildHistoryResponse(input, date) };
}

function matchCity(parameters: QueryParameters): City {
  const city = findNearestCity({
    lat: parseParameter(parameters, 'lat', LatitudeSchema, 'a decimal number from -90 to 90'),
    lon: parseParameter(parameters, 'lon', LongitudeSchema, 'a decimal number from -180 to 180'),
  });
  if (!city) {
    const message = `No supported city is within ${MAX_MATCH_DISTANCE_KM} km of lat and lon.`;
    throw new ApiError(400, 'no_city', message);
  }
  return city;
}

function parseParameter<Value>(
  parameters: QueryParameters,
  name: string,
  schema: v.GenericSchema<string, Value>,
  expected: string,
): Value {
  const text = parameters[name];
  if (text === undefined) {
    throw new ApiError(400, 'missing_parameter', `${name} is missing. It must be ${expected}.`);
  }
  const result = v.safeParse(schema, text);
  if (!result.success) throw new ApiError(400, 'invalid_parameter', `${name} must be ${expected}.`);
  return result.output;
}
