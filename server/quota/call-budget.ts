import { DAY_MS, HOUR_MS, MINUTE_MS, type Instant } from '../../src/domain/time/instant.ts';
import { getPeriodEnd } from '../../src/domain/time/period.ts';
import type { Failure } from '../sources/source.ts';

const PERIOD_MS = { day: DAY_MS, hour: HOUR_MS, minute: MINUTE_MS };
type Period = keyof typeof PERIOD_MS;
const PERIODS_LONGEST_FIRST: readonly Period[] = ['day', 'hour', 'minute'];

/** Weighted provider calls in each UTC period. */
export type CallLimits = Record<Period, number>;

/** 9,600 a day, not 10,000, also keeps a month of 31 days within the monthly limit of 300,000. */
export const FREE_TIER_LIMITS: CallLimits = { minute: 600, hour: 5000, day: 9600 };
export const NO_LIMITS: CallLimits = { minute: Infinity, hour: Infinity, day: Infinity };

/** The share of each limit that low-priority calls may reach. The rest is reserved for first forecasts. */
const LOW_PRIORITY_SHARE: Record<Period, number> = { minute: 0.5, hour: 0.8, day: 0.97 };

export interface CallBudget {
  /** Counts `weight` calls and returns null, or counts nothing and returns the refusal. */
  spendCalls(weight: number, isLowPriority: boolean): Failure | null;
  getRemainingCalls(): CallLimits;
}

interface Usage {
  periodEnd: Instant;
  callCount: number;
}

export function createCallBudget(limits: CallLimits, now: () => Instant): CallBudget {
  const usageByPeriod: Partial<Record<Period, Usage>> = {};

  function getUsage(period: Period): Usage {
    const periodEnd = getPeriodEnd(now(), PERIOD_MS[period]);
    if (usageByPeriod[period]?.periodEnd !== periodEnd) usageByPeriod[period] = { periodEnd, callCount: 0 };
    return usageByPeriod[period];
  }

  const countRemaining = (period: Period): number => Math.floor(limits[period] - getUsage(period).callCount);

  return {
    spendCalls(weight, isLowPriority) {
      for (const period of PERIODS_LONGEST_FIRST) {
        const { callCount, periodEnd } = getUsage(period);
        const limit = limits[period] * (isLowPriority ? LOW_PRIORITY_SHARE[period] : 1);
        if (callCount + weight > limit) return { ok: false, code: 'budget_exhausted', retryAt: periodEnd };
      }
      for (const period of PERIODS_LONGEST_FIRST) getUsage(period).callCount += weight;
      return null;
    },
    getRemainingCalls: () => ({
      minute: countRemaining('minute'),
      hour: countRemaining('hour'),
      day: countRemaining('day'),
    }),
  };
}
