import { parseForecastResponse } from '../../src/domain/api/parse-response.ts';
import type { City } from '../../src/domain/cities/city.ts';
import { buildCityForecast } from '../../src/domain/forecast/city-forecast.ts';
import { LIGHT_PATH_DISTANCES_KM } from '../../src/domain/sky-color/light-path.ts';
import { listDates, type LocalDate } from '../../src/domain/time/local-date.ts';
import { buildForecastResponse, type WeatherStub } from './responses.ts';

/** High cloud over a clear horizon, which has the best sky colour verdict. */
export const CIRRUS_DETAILS = {
  cloud: { low: 0, mid: 0, high: 70 },
  aod: 0.05,
  precip_mm: 0,
  light_path: LIGHT_PATH_DISTANCES_KM.map((distanceKm) => ({
    distance_km: distanceKm,
    cloud: { low: 0, mid: 0, high: distanceKm <= 50 ? 70 : 0 },
  })),
};

/** Seven days from `date`, fetched at 12:00 UTC on it. By default the sun rises at 06:30 and sets at 20:30. */
export function buildStubForecast(city: City, date: LocalDate, stub: WeatherStub = {}) {
  const body = buildForecastResponse(listDates(date, 7), stub);
  return buildCityForecast(city, parseForecastResponse(body, city, Date.parse(`${date}T12:00Z`)), date);
}
