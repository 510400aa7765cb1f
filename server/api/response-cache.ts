import { LRUCache } from 'lru-cache';
import type { City } from '../../src/domain/cities/city.ts';
import type { Instant } from '../../src/domain/time/instant.ts';
import { getPeriodStart, QUARTER_HOUR_MS } from '../../src/domain/time/period.ts';
import type { EncodedBody } from './http-response.ts';
import type { Query } from './query.ts';

/** Holds the 7-day forecasts of about 3,000 cities. */
const MAX_TOTAL_BODY_BYTES = 16_000_000;
/** An estimate of the objects that hold one body. */
const BODY_OVERHEAD_BYTES = 1000;
const MAX_TOTAL_URL_LENGTH = 500_000;

export interface ResponseCache {
  /** Calls `parseQuery` only for a new `url`, because matching a city costs more than sending a body. */
  getQuery(url: string, parseQuery: () => Query): Query;
  getBody(query: Query): EncodedBody | undefined;
  setBody(query: Query, body: EncodedBody): void;
  deleteBodies(city: City): void;
}

/** It empties at each quarter hour, when `current` changes and a city's date can change. */
export function createResponseCache(now: () => Instant): ResponseCache {
  const queriesByUrl = new LRUCache<string, Query>({
    maxSize: MAX_TOTAL_URL_LENGTH,
    sizeCalculation: (_query, url) => url.length,
  });
  const bodiesByCityId = new LRUCache<string, Map<string, EncodedBody>>({
    maxSize: MAX_TOTAL_BODY_BYTES,
    sizeCalculation: countBodyBytes,
  });
  let cachedPeriodStart = 0;

  function clearOnNewPeriod(): void {
    const periodStart = getPeriodStart(now(), QUARTER_HOUR_MS);
    if (periodStart === cachedPeriodStart) return;
    cachedPeriodStart = periodStart;
    queriesByUrl.clear();
    bodiesByCityId.clear();
  }

  return {
    getQuery(url, parseQuery) {
      clearOnNewPeriod();
      const cachedQuery = queriesByUrl.get(url);
      if (cachedQuery) return cachedQuery;
      const query = parseQuery();
      queriesByUrl.set(url, query);
      return query;
    },
    getBody({ city, variant }) {
      const body = bodiesByCityId.get(city.id)?.get(variant);
      return body && now() < body.expiresAt ? body : undefined;
    },
    setBody({ city, variant }, body) {
      bodiesByCityId.set(city.id, new Map(bodiesByCityId.get(city.id)).set(variant, body));
    },
    deleteBodies(city) {
      bodiesByCityId.delete(city.id);
    },
  };
}

function countBodyBytes(bodies: Map<string, EncodedBody>): number {
  return [...bodies.values()].reduce((sum, body) => sum + body.gzipBytes.length + BODY_OVERHEAD_BYTES, 0);
}
