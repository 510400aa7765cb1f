import { DAY_MS, SECOND_MS, type Instant } from '../../src/domain/time/instant.ts';
import { getPeriodEnd, getPeriodStart, QUARTER_HOUR_MS } from '../../src/domain/time/period.ts';

const EARLY_REQUEST_WINDOW_MS = 30 * SECOND_MS;

export interface CityRank {
  /** 1 is the most requested city. Tied cities share the last of their ranks. */
  rank: number;
  activeCityCount: number;
}

export interface CityDemand {
  recordRequest(cityId: string): void;
  getRank(cityId: string): CityRank;
}

/** Counts requests by city. Counts halve each UTC day. A city is dropped below 1, or after 24 idle hours. */
export function createCityDemand(now: () => Instant): CityDemand {
  const entries = new Map<string, { requestCount: number; lastRequestAt: Instant }>();
  let nextDecayAt = getPeriodEnd(now(), DAY_MS);

  function decayCounts(): void {
    nextDecayAt = getPeriodEnd(now(), DAY_MS);
    for (const entry of entries.values()) entry.requestCount /= 2;
  }

  function deleteInactiveCities(): void {
    const cutoff = now() - DAY_MS;
    entries.forEach(({ requestCount, lastRequestAt }, cityId) => {
      if (requestCount < 1 || lastRequestAt < cutoff) entries.delete(cityId);
    });
  }

  return {
    recordRequest(cityId) {
      const time = now();
      if (time >= nextDecayAt) decayCounts();
      const requestCount = (entries.get(cityId)?.requestCount ?? 0) + (isEarlyRequest(time) ? 2 : 1);
      entries.set(cityId, { requestCount, lastRequestAt: time });
    },
    getRank(cityId) {
      deleteInactiveCities();
      const ownCount = entries.get(cityId)?.requestCount ?? 0;
      let rank = 0;
      for (const { requestCount } of entries.values()) if (requestCount >= ownCount) rank += 1;
      return { rank, activeCityCount: entries.size };
    },
  };
}

/**
 * A shared cache forwards only the first request of each quarter hour, which would tie all busy cities.
 * That request comes sooner for a busier city, so an early one counts twice.
 */
function isEarlyRequest(time: Instant): boolean {
  return time - getPeriodStart(time, QUARTER_HOUR_MS) < EARLY_REQUEST_WINDOW_MS;
}
