import { MAX_FORECAST_DAYS } from '../../src/domain/api/response-schema.ts';
import type { City, Coordinates } from '../../src/domain/cities/city.ts';
import { getCityDate } from '../../src/domain/forecast/city-forecast.ts';
import { computeSunTimes } from '../../src/domain/sun/sun-times.ts';
import type { Instant } from '../../src/domain/time/instant.ts';
import { listDates } from '../../src/domain/time/local-date.ts';
import { getZoneOffsets } from '../../src/domain/time/zone-table.ts';
import { listHistoryDates } from '../../src/domain/weather/history-day.ts';
import type { BackendOptions } from '../options.ts';
import type { CityRank } from '../quota/city-demand.ts';
import type { JobKind } from '../quota/provider-queue.ts';
import { selectRefreshPolicy } from '../quota/refresh-policy.ts';
import type { Failure, Result } from '../sources/source.ts';
import type { CityWeather } from './city-weather.ts';
import { hasValuesFrom } from './hourly-series.ts';
import { listLightPathPoints } from './light-path-points.ts';
import type { SeriesCache } from './series-cache.ts';
import { isUsable } from './series-quality.ts';

const TIMEOUT: Failure = { ok: false, code: 'provider_timeout' };
const UNUSABLE_WEATHER: Failure = { ok: false, code: 'provider_invalid_response' };

export type WeatherLoader = (city: City, cityRank: CityRank) => Promise<Result<CityWeather>>;

/** `onUpdate` reports new data for a city, which can arrive after the load that asked for it has ended. */
export function createWeatherLoader(
  { source, limits, timeouts, now }: BackendOptions,
  cache: SeriesCache,
  onUpdate: (city: City) => void,
): WeatherLoader {
  async function fetchDuePoints(
    city: City,
    kind: JobKind,
    points: readonly Coordinates[],
    maxAgeMs?: number,
  ): Promise<Failure | null> {
    const duePoints = points.filter((point) => cache.isFetchDue(kind, point, maxAgeMs));
    if (duePoints.length === 0) return null;
    const failure = await cache.updateSeries(kind, duePoints);
    if (!failure) onUpdate(city);
    return failure;
  }

  async function applyRefreshPolicy(city: City, cityRank: CityRank): Promise<Failure | null> {
    const { weatherMaxAgeMs, skyColorMaxAgeMs } = selectRefreshPolicy(
      cityRank,
      limits.day,
      source.getCallWeight,
    );
    const fetches = [fetchDuePoints(city, 'refresh', [city], weatherMaxAgeMs)];
    if (skyColorMaxAgeMs !== null) {
      fetches.push(
        fetchDuePoints(city, 'lightPath', listAllLightPathPoints(city, now()), skyColorMaxAgeMs),
        fetchDuePoints(city, 'aerosol', [city], skyColorMaxAgeMs),
      );
    }
    return (await Promise.all(fetches)).find(Boolean) ?? null;
  }

  async function updateCity(city: City, cityRank: CityRank): Promise<Failure | null> {
    const failure = await fetchDuePoints(city, 'firstForecast', [city]);
    if (failure) return failure;
    const series = cache.getSeries('weather', city);
    if (series && !isUsable('weather', series, now())) return UNUSABLE_WEATHER;
    return applyTimeout(applyRefreshPolicy(city, cityRank), timeouts.refreshWaitMs);
  }

  return async (city, cityRank) => {
    const failure = await applyTimeout(updateCity(city, cityRank), timeouts.totalWaitMs);
    const series = cache.getSeries('weather', city);
    if (!series || !hasValuesFrom(series, now())) return failure ?? UNUSABLE_WEATHER;

    const getLightPath: CityWeather['getLightPath'] = (time) =>
      listLightPathPoints(city, time).map((point) => ({
        distanceKm: point.distanceKm,
        series: cache.getSeries('lightPath', point),
      }));
    const aerosol = cache.getSeries('aerosol', city);
    return { ok: true, value: { series, aerosol, getLightPath, isComplete: !failure } };
  };
}

/** Covers the events of every date that can be requested, so that one fetch serves all responses. */
function listAllLightPathPoints(city: City, now: Instant): Coordinates[] {
  const offsets = getZoneOffsets(city.timeZone);
  const today = getCityDate(city, null, now);
  return [...listHistoryDates(today), ...listDates(today, MAX_FORECAST_DAYS)]
    .map((date) => computeSunTimes(city, date, offsets))
    .flatMap(({ sunrise, sunset }) => [sunrise, sunset])
    .flatMap((time) => (time === null ? [] : listLightPathPoints(city, time)));
}

/** Only the wait ends at `timeoutMs`. The fetch continues, and its result is cached. */
function applyTimeout(pendingFetch: Promise<Failure | null>, timeoutMs: number): Promise<Failure | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(TIMEOUT), timeoutMs);
    pendingFetch.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
