import { DAY_MS, type Instant } from '../../src/domain/time/instant.ts';
import { getPeriodEnd } from '../period.ts';

export interface CityRank {
  /** 1 is the most requested city. */
  rank: number;
  activeCityCount: number;
}

export interface CityDemand {
  recordRequest(cityId: string): void;
  getRank(cityId: string): CityRank;
}

/** Counts requests by city. Counts halve each UTC day, and a city is active until its count is under 1. */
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
      if (now() >= nextDecayAt) decayCounts();
      requestCounts.set(cityId, (requestCounts.get(cityId) ?? 0) + 1);
    },
    getRank(cityId) {
      const cityCount = requestCounts.get(cityId) ?? 0;
      let rank = 1;
      // A shared cache gives many busy cities the same count. The one that was requested first wins.
      let isEarlierCity = true;
      requestCounts.forEach((count, otherId) => {
        if (otherId === cityId) isEarlierCity = false;
        if (count > cityCount || (count === cityCount && isEarlierCity)) rank += 1;
      });
      return { rank, activeCityCount: requestCounts.size };
    },
  };
}
