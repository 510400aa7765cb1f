import { MAX_FORECAST_DAYS } from '../../src/domain/api/response-schema.ts';
import type { City, Coordinates } from '../../src/domain/cities/city.ts';
import { computeSunTimes } from '../../src/domain/sun/sun-times.ts';
import type { Instant } from '../../src/domain/time/instant.ts';
import { listDates } from '../../src/domain/time/local-date.ts';
import { toLocalDate } from '../../src/domain/time/utc-offsets.ts';
import { getZoneOffsets } from '../../src/domain/time/zone-table.ts';
import { listHistoryDates } from '../../src/domain/weather/history-day.ts';
import type { BackendOptions } from '../options.ts';
import type { CityRank } from '../quota/city-demand.ts';
import { getDataset, type JobKind } from '../quota/provider-queue.ts';
import { selectRefreshPolicy } from '../quota/refresh-policy.ts';
import type { Failure, Result } from '../sources/source.ts';
import type { CityWeather } from './city-weather.ts';
import { listLightPathPoints } from './light-path-points.ts';
import type { SeriesCache } from './series-cache.ts';

const TIMEOUT: Failure = { ok: false, code: 'provider_timeout' };

export type WeatherLoader = (city: City, cityRank: CityRank) => Promise<Result<CityWeather>>;

/** `onUpdate` reports new data for a city, which can arrive after the load that asked for it has ended. */
export function createWeatherLoader(
  { source, limits, timeouts, now }: BackendOptions,
  cache: SeriesCache,
  onUpdate: (city: City) => void,
): WeatherLoader {
  async function fetchExpired(
    city: City,
    kind: JobKind,
    points: readonly Coordinates[],
    maxAgeMs?: number,
  ): Promise<Failure | null> {
    const expiredPoints = points.filter((point) => cache.isExpired(getDataset(kind), point, maxAgeMs));
    if (expiredPoints.length === 0) return null;
    const failure = await cache.updateSeries(kind, expiredPoints);
    if (!failure) onUpdate(city);
    return failure;
  }

  async function applyRefreshPolicy(city: City, cityRank: CityRank): Promise<Failure | null> {
    const { weatherMaxAgeMs, extrasMaxAgeMs } = selectRefreshPolicy(
      cityRank,
      limits.day,
      source.getCallWeight,
    );
    const fetches = [fetchExpired(city, 'refresh', [city], weatherMaxAgeMs)];
    if (extrasMaxAgeMs !== null) {
      fetches.push(
        fetchExpired(city, 'lightPath', listAllLightPathPoints(city, now()), extrasMaxAgeMs),
        fetchExpired(city, 'aerosol', [city], extrasMaxAgeMs),
      );
    }
    return (await Promise.all(fetches)).find(Boolean) ?? null;
  }

  return async (city, cityRank) => {
    const failure = await applyTimeout(fetchExpired(city, 'firstForecast', [city]), timeouts.requiredMs);
    if (failure) return failure;
    const optionalFailure = await applyTimeout(applyRefreshPolicy(city, cityRank), timeouts.optionalMs);

    const series = cache.getSeries('weather', city);
    // The series can reach its maximum age while its refresh is failing.
    if (!series) return optionalFailure ?? TIMEOUT;

    const getLightPath: CityWeather['getLightPath'] = (time) =>
      listLightPathPoints(city, time).map((point) => ({
        distanceKm: point.distanceKm,
        series: cache.getSeries('lightPath', point),
      }));
    const aerosol = cache.getSeries('aerosol', city);
    return { ok: true, value: { series, aerosol, getLightPath, isComplete: !optionalFailure } };
  };
}

/** Covers the events of every date that can be requested, so that one fetch serves all responses. */
function listAllLightPathPoints(city: City, now: Instant): Coordinates[] {
  const offsets = getZoneOffsets(city.timeZone);
  const today = toLocalDate(now, offsets);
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
