import { LRUCache } from 'lru-cache';
import type { Coordinates } from '../../src/domain/cities/city.ts';
import { DAY_MS, MINUTE_MS, type Instant } from '../../src/domain/time/instant.ts';
import type { BackendOptions } from '../options.ts';
import { getDataset, type JobKind, type ProviderQueue } from '../quota/provider-queue.ts';
import type { Dataset, Failure } from '../sources/source.ts';
import type { HourlySeries } from './hourly-series.ts';
import { isDegraded, isUsable } from './series-quality.ts';

/** While the provider fails, a series is served up to this age. */
const MAX_SERIES_AGE_MS = DAY_MS;

/** A city with unusable weather is retried at once, and then after this delay each time. */
const CITY_RETRY_DELAY_MS = 10 * MINUTE_MS;
/** A failed retry also delays those of other cities, so that nulls everywhere cannot drain the quota. */
const SHARED_RETRY_DELAY_MS = 5 * MINUTE_MS;

export interface CachedSeries extends HourlySeries {
  fetchedAt: Instant;
}

interface Entry {
  series: CachedSeries;
  /** When the provider last responded. It is after `series.fetchedAt` when that response was discarded. */
  checkedAt: Instant;
  /** Set for weather that was unusable when it arrived. */
  retryAt?: Instant;
}

export interface SeriesCache {
  getSeries(dataset: Dataset, point: Coordinates): CachedSeries | undefined;
  isFetchDue(kind: JobKind, point: Coordinates, maxAgeMs?: number): boolean;
  /** Fetches `points`, sharing any fetch that is in flight. A failure leaves the cache as it was. */
  updateSeries(kind: JobKind, points: readonly Coordinates[]): Promise<Failure | null>;
  countSeries(dataset: Dataset): number;
}

export function createSeriesCache({ logger, now }: BackendOptions, queue: ProviderQueue): SeriesCache {
  // Weather takes 10 KB an entry, for as many cities as the free tier can fetch in a day.
  // The other datasets take 2 KB an entry, for 2,000 cities.
  const caches: Record<Dataset, LRUCache<string, Entry>> = {
    weather: new LRUCache({ max: 8000 }),
    lightPath: new LRUCache({ max: 24_000 }),
    aerosol: new LRUCache({ max: 2000 }),
  };
  const pendingFetches = new Map<string, Promise<Failure | null>>();
  let sharedRetryAt: Instant = 0;

  function getEntry(dataset: Dataset, key: string): Entry | undefined {
    const entry = caches[dataset].get(key);
    if (!entry) return undefined;
    // The age is negative after the clock is set back, and the series may then lack the past dates.
    const ageMs = now() - entry.series.fetchedAt;
    return ageMs >= 0 && ageMs < MAX_SERIES_AGE_MS ? entry : undefined;
  }

  /** An unusable series is stored too, unless a better one exists, so that a miss does not refetch it. */
  function storeSeries(dataset: Dataset, key: string, series: HourlySeries): void {
    const time = now();
    const previous = getEntry(dataset, key);
    if (previous && isDegraded(dataset, series, previous.series, time)) {
      logger.warn({ key }, 'Series discarded: it has fewer complete hours than the cached one');
      previous.checkedAt = time;
      return;
    }

    let retryAt: Instant | undefined;
    if (!isUsable(dataset, series, time)) {
      logger.warn({ key }, 'Series has no complete forecast hour');
      if (dataset === 'weather') retryAt = scheduleRetry(previous);
    }
    caches[dataset].set(key, { series: { ...series, fetchedAt: time }, checkedAt: time, retryAt });
  }

  function scheduleRetry(previous: Entry | undefined): Instant {
    if (previous?.retryAt === undefined) return now();
    sharedRetryAt = now() + SHARED_RETRY_DELAY_MS;
    return now() + CITY_RETRY_DELAY_MS;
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
    isFetchDue(kind, point, maxAgeMs = MAX_SERIES_AGE_MS) {
      const dataset = getDataset(kind);
      const entry = getEntry(dataset, getKey(dataset, point));
      if (!entry || now() - entry.checkedAt >= maxAgeMs) return true;
      const needsRetry = kind === 'firstForecast' && !isUsable(dataset, entry.series, now());
      return needsRetry && now() >= Math.max(entry.retryAt ?? 0, sharedRetryAt);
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
