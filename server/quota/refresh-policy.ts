import { DAY_MS, HOUR_MS } from '../../src/domain/time/instant.ts';
import type { WeatherSource } from '../sources/source.ts';
import type { CityRank } from './city-demand.ts';

/** The ages at which a city's data is fetched again. */
export interface RefreshPolicy {
  weatherMaxAgeMs: number;
  /** Applies to the light path and the aerosol. Null means that they are not fetched. */
  extrasMaxAgeMs: number | null;
}

const MINIMAL: RefreshPolicy = { weatherMaxAgeMs: DAY_MS, extrasMaxAgeMs: null };
const QUIET: RefreshPolicy = { weatherMaxAgeMs: 12 * HOUR_MS, extrasMaxAgeMs: null };
const BUSY: RefreshPolicy = { weatherMaxAgeMs: HOUR_MS, extrasMaxAgeMs: 6 * HOUR_MS };

/** Two paths of four points, and the cells that the sun's azimuth drifts into over 14 days. */
const TYPICAL_LIGHT_PATH_POINT_COUNT = 12;
/** The rest pays for new cities and for changes of rank. */
const PLANNED_BUDGET_SHARE = 0.9;

/** In order of rank, the budget first raises every city from MINIMAL to QUIET, then from QUIET to BUSY. */
export function selectRefreshPolicy(
  { rank, activeCityCount }: CityRank,
  callsPerDay: number,
  getCallWeight: WeatherSource['getCallWeight'],
): RefreshPolicy {
  const extrasWeight = TYPICAL_LIGHT_PATH_POINT_COUNT * getCallWeight('lightPath') + getCallWeight('aerosol');
  const getDailyCost = ({ weatherMaxAgeMs, extrasMaxAgeMs }: RefreshPolicy): number =>
    (DAY_MS / weatherMaxAgeMs) * getCallWeight('weather') +
    (extrasMaxAgeMs === null ? 0 : (DAY_MS / extrasMaxAgeMs) * extrasWeight);

  /** Whether the budget pays for `upper` down to this rank and for `lower` below it. */
  const isAffordable = (upper: RefreshPolicy, lower: RefreshPolicy): boolean =>
    rank * getDailyCost(upper) + (activeCityCount - rank) * getDailyCost(lower) <=
    callsPerDay * PLANNED_BUDGET_SHARE;

  if (isAffordable(BUSY, QUIET)) return BUSY;
  return isAffordable(QUIET, MINIMAL) ? QUIET : MINIMAL;
}
