import { DAY_MS, HOUR_MS } from '../../src/domain/time/instant.ts';
import type { WeatherSource } from '../sources/source.ts';
import type { CityRank } from './city-demand.ts';

/** The ages at which a city's data is fetched again. */
export interface RefreshPolicy {
  weatherMaxAgeMs: number;
  /** Applies to the light path and the aerosol. Null means that they are not fetched. */
  skyColorMaxAgeMs: number | null;
}

const MINIMAL: RefreshPolicy = { weatherMaxAgeMs: DAY_MS, skyColorMaxAgeMs: null };
const QUIET: RefreshPolicy = { weatherMaxAgeMs: 12 * HOUR_MS, skyColorMaxAgeMs: null };
const BUSY: RefreshPolicy = { weatherMaxAgeMs: HOUR_MS, skyColorMaxAgeMs: 6 * HOUR_MS };

/** Two paths of four points, and the cells that the sun's azimuth drifts into over 14 days. */
const TYPICAL_LIGHT_PATH_POINT_COUNT = 12;
/** The rest pays for new cities and for changes of rank. */
const PLANNED_BUDGET_SHARE = 0.9;

/**
 * Every city gets MINIMAL first. The spare calls then raise cities in order of rank: to BUSY with half of
 * them, or with all that QUIET does not need if that is more, and to QUIET with the rest.
 */
export function selectRefreshPolicy(
  { rank, activeCityCount }: CityRank,
  callsPerDay: number,
  getCallWeight: WeatherSource['getCallWeight'],
): RefreshPolicy {
  const skyColorWeight =
    TYPICAL_LIGHT_PATH_POINT_COUNT * getCallWeight('lightPath') + getCallWeight('aerosol');
  const getDailyCost = ({ weatherMaxAgeMs, skyColorMaxAgeMs }: RefreshPolicy): number =>
    (DAY_MS / weatherMaxAgeMs) * getCallWeight('weather') +
    (skyColorMaxAgeMs === null ? 0 : (DAY_MS / skyColorMaxAgeMs) * skyColorWeight);

  const spareCalls = callsPerDay * PLANNED_BUDGET_SHARE - activeCityCount * getDailyCost(MINIMAL);
  const quietUpgradeCost = getDailyCost(QUIET) - getDailyCost(MINIMAL);
  const busyUpgradeCost = getDailyCost(BUSY) - getDailyCost(QUIET);
  const quietBudget = Math.min(activeCityCount * quietUpgradeCost, spareCalls / 2);

  if (rank * busyUpgradeCost <= spareCalls - quietBudget) return BUSY;
  return rank * quietUpgradeCost <= quietBudget ? QUIET : MINIMAL;
}
