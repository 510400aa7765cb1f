import type { Instant } from '../../src/domain/time/instant.ts';
import type { HourlySeries } from './hourly-series.ts';
import type { CachedSeries } from './series-cache.ts';

/** The provider data from which every response for one city is built. */
export interface CityWeather {
  series: CachedSeries;
  aerosol: HourlySeries | undefined;
  /** The cloud toward the sun at `time`, nearest point first. */
  getLightPath(time: Instant): { distanceKm: number; series: HourlySeries | undefined }[];
  /** False when a fetch that the refresh policy asks for has failed or is still in flight. */
  isComplete: boolean;
}
