import { LRUCache } from 'lru-cache';
import type { Coordinates } from '../../src/domain/cities/city.ts';
import { DAY_MS, type Instant } from '../../src/domain/time/instant.ts';
import { getDataset, type JobKind, type ProviderQueue } from '../quota/provider-queue.ts';
import { DATASET_VARIABLES, type Dataset, type Failure } from '../sources/source.ts';
import { getValue, type HourlySeries } from './hourly-series.ts';

/** While the provider fails, a series is served up to this age. */
const MAX_SERIES_AGE_MS = DAY_MS;

export interface CachedSeries extends HourlySeries {
  fetchedAt: Instant;
}

interface Entry {
  series: CachedSeries;
  /** When the provider last responded. It is after `series.fetchedAt` when that response was discarded. */
  checkedAt: Instant;
}

export interface SeriesCache {
  getSeries(dataset: Dataset, point: Coordinates): CachedSeries | undefined;
  isExpired(dataset: Dataset, point: Coordinates, maxAgeMs?: number): boolean;
  /** Fetches `points`, sharing any fetch that is in flight. A failure leaves the cache as it was. */
  updateSeries(kind: JobKind, points: readonly Coordinates[]): Promise<Failure | null>;
  countSeries(dataset: Dataset): number;
}

export function createSeriesCache(queue: ProviderQueue, now: () => Instant): SeriesCache {
  // Weather takes 10 KB an entry, for as many cities as the free tier can fetch in a day.
  // The other datasets take 2 KB an entry, for 2,000 cities.
  const caches: Record<Dataset, LRUCache<string, Entry>> = {
    weather: new LRUCache({ max: 8000 }),
    lightPath: new LRUCache({ max: 24_000 }),
    aerosol: new LRUCache({ max: 2000 }),
  };
  const pendingFetches = new Map<string, Promise<Failure | null>>();

  function getEntry(dataset: Dataset, key: string): Entry | undefined {
    const entry = caches[dataset].get(key);
    if (!entry) return undefined;
    // The age is negative after the clock is set back, and the series may then lack the past dates.
    const ageMs = now() - entry.series.fetchedAt;
    return ageMs >= 0 && ageMs < MAX_SERIES_AGE_MS ? entry : undefined;
  }

  /** Keeps the previous series when `series` has lost a variable, which would remove scores and alerts. */
  function storeSeries(dataset: Dataset, key: string, series: HourlySeries): void {
    const time = now();
    const countVariables = (candidate: HourlySeries): number =>
      DATASET_VARIABLES[dataset].filter((variable) => getValue(candidate, variable, time) !== null).length;
    const previous = getEntry(dataset, key)?.series;
    const isDegraded = previous && countVariables(series) < countVariables(previous);
    caches[dataset].set(key, {
      series: isDegraded ? previous : { ...series, fetchedAt: time },
      checkedAt: time,
    });
  }

  async function fetchPoints(kind: JobKind, points: Map<string, Coordinates>): Promise<Failure | null> {
    const result = await queue.enqueueJob(kind, [...points.values()]);
    [...points.keys()].forEach((key, index) => {
      pendingFetches.delete(key);
      const series = result.ok && result.value[index];
      if (series) storeSeries(getDataset(kind), key, series);
    });
    return result.ok ? null : result;
  }

  return {
    getSeries: (dataset, point) => getEntry(dataset, getKey(dataset, point))?.series,
    isExpired(dataset, point, maxAgeMs = MAX_SERIES_AGE_MS) {
      const entry = getEntry(dataset, getKey(dataset, point));
      return !entry || now() - entry.checkedAt >= maxAgeMs;
    },
    async updateSeries(kind, points) {
      const keyedPoints = points.map((point) => [getKey(getDataset(kind), point), point] as const);
      const newPoints = new Map(keyedPoints.filter(([key]) => !pendingFetches.has(key)));
      if (newPoints.size > 0) {
        const pendingFetch = fetchPoints(kind, newPoints);
        for (const key of newPoints.keys()) pendingFetches.set(key, pendingFetch);
      }
      const failures = await Promise.all(keyedPoints.map(([key]) => pendingFetches.get(key)));
      return failures.find(Boolean) ?? null;
    },
    countSeries: (dataset) => caches[dataset].size,
  };
}

function getKey(dataset: Dataset, { lat, lon }: Coordinates): string {
  return `${dataset} ${lat} ${lon}`;
}
