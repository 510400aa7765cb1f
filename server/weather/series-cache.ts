import { LRUCache } from 'lru-cache';
import type { Coordinates } from '../../src/domain/cities/city.ts';
import { DAY_MS, type Instant } from '../../src/domain/time/instant.ts';
import { getDataset, type JobKind, type ProviderQueue } from '../quota/provider-queue.ts';
import type { Dataset, Failure } from '../sources/source.ts';
import type { HourlySeries } from './hourly-series.ts';

/** While the provider fails, a series is served up to this age. */
const MAX_SERIES_AGE_MS = DAY_MS;

export interface CachedSeries extends HourlySeries {
  fetchedAt: Instant;
}

export interface SeriesCache {
  getSeries(dataset: Dataset, point: Coordinates, maxAgeMs?: number): CachedSeries | undefined;
  /** Fetches `points`, sharing any fetch that is in flight. A failure leaves the cache as it was. */
  updateSeries(kind: JobKind, points: readonly Coordinates[]): Promise<Failure | null>;
  countSeries(dataset: Dataset): number;
}

export function createSeriesCache(queue: ProviderQueue, now: () => Instant): SeriesCache {
  // Weather (10 KB each) for every city that the free tier can pay for, and the rest (2 KB each) for 2,000.
  const caches: Record<Dataset, LRUCache<string, CachedSeries>> = {
    weather: new LRUCache({ max: 8000 }),
    lightPath: new LRUCache({ max: 24_000 }),
    aerosol: new LRUCache({ max: 2000 }),
  };
  const pendingFetches = new Map<string, Promise<Failure | null>>();

  async function fetchPoints(kind: JobKind, points: Map<string, Coordinates>): Promise<Failure | null> {
    const result = await queue.enqueueJob(kind, [...points.values()]);
    [...points.keys()].forEach((key, index) => {
      pendingFetches.delete(key);
      const series = result.ok && result.value[index];
      if (series) caches[getDataset(kind)].set(key, { ...series, fetchedAt: now() });
    });
    return result.ok ? null : result;
  }

  return {
    getSeries(dataset, point, maxAgeMs = MAX_SERIES_AGE_MS) {
      const series = caches[dataset].get(getKey(dataset, point));
      if (!series) return undefined;
      // The age is negative after the clock is set back, and the series may then lack the past dates.
      const ageMs = now() - series.fetchedAt;
      return ageMs >= 0 && ageMs < maxAgeMs ? series : undefined;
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
