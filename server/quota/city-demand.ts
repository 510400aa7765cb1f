import { DAY_MS, SECOND_MS, type Instant } from '../../src/domain/time/instant.ts';
import { getPeriodEnd, getPeriodStart, QUARTER_HOUR_MS } from '../period.ts';

export interface CityRank {
  /** 1 is the most requested city. Tied cities share the last of their ranks. */
  rank: number;
  activeCityCount: number;
}

export interface CityDemand {
  recordRequest(cityId: string): void;
  getRank(cityId: string): CityRank;
}

/** Counts requests by city. Counts halve each UTC day, and a city that then falls below 1 is dropped. */
export function createCityDemand(now: () => Instant): CityDemand {
  const requestCounts = new Map<string, number>();
  let nextDecayAt = getPeriodEnd(now(), DAY_MS);

  function decayCounts(): void {
    nextDecayAt = getPeriodEnd(now(), DAY_MS);
    for (const [cityId, count] of requestCounts) {
      if (count < 2) requestCounts.delete(cityId);
      else requestCounts.set(cityId, count / 2);
    }
  }

  return {
    recordRequest(cityId) {
      const time = now();
      if (time >= nextDecayAt) decayCounts();
      requestCounts.set(cityId, (requestCounts.get(cityId) ?? 0) + getRequestWeight(time));
    },
    getRank(cityId) {
      const cityCount = requestCounts.get(cityId) ?? 0;
      let rank = 0;
      for (const count of requestCounts.values()) if (count >= cityCount) rank += 1;
      return { rank, activeCityCount: requestCounts.size };
    },
  };
}

/**
 * A shared cache forwards only the first request of each quarter hour, so plain counts would tie all busy
 * cities. That request comes sooner for a busier city, so an early request counts more. The mean is 1.
 */
function getRequestWeight(time: Instant): number {
  const elapsedMs = time - getPeriodStart(time, QUARTER_HOUR_MS);
  return Math.log(QUARTER_HOUR_MS / Math.max(elapsedMs, SECOND_MS));
}
