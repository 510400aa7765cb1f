import type { ResponseDetails } from '../../src/domain/api/response-schema.ts';
import { HOUR_MS, type Instant } from '../../src/domain/time/instant.ts';
import type { CloudLayers } from '../../src/domain/weather/event-weather.ts';
import type { CityWeather } from '../weather/city-weather.ts';
import { getValue, type HourlySeries } from '../weather/hourly-series.ts';

const PRIOR_CLOUD_HOURS_BEFORE = [6, 5, 4, 3];

/** Reads the hour nearest to the event at `time`, as the scores do. */
export function buildEventDetails(weather: CityWeather, time: Instant): ResponseDetails {
  const { series, aerosol } = weather;
  return {
    temp_c: getValue(series, 'tempC', time),
    wind_kph: getValue(series, 'windKph', time),
    precip_mm: getValue(series, 'precipMm', time),
    prior_cloud: computePriorCloud(series, time),
    aod: getValue(aerosol, 'aod', time),
    cloud: readCloudLayers(series, time),
    light_path: readLightPath(weather, time),
  };
}

function computePriorCloud(series: HourlySeries, time: Instant): number | null {
  const values = PRIOR_CLOUD_HOURS_BEFORE.map((hours) =>
    getValue(series, 'cloudPct', time - hours * HOUR_MS),
  );
  if (!values.every((value) => value !== null)) return null;
  return Math.round(values.reduce((sum, value) => sum + value) / values.length);
}

/** A path with a gap is left out whole, because the missing point may be the one that blocks the light. */
function readLightPath(weather: CityWeather, time: Instant): ResponseDetails['light_path'] {
  const points = weather.getLightPath(time).map(({ distanceKm, series }) => {
    const cloud = readCloudLayers(series, time);
    return cloud && { distance_km: distanceKm, cloud };
  });
  return points.every((point) => point !== null) ? points : undefined;
}

function readCloudLayers(series: HourlySeries | undefined, time: Instant): CloudLayers | null {
  const low = getValue(series, 'lowCloudPct', time);
  const mid = getValue(series, 'midCloudPct', time);
  const high = getValue(series, 'highCloudPct', time);
  return low === null || mid === null || high === null ? null : { low, mid, high };
}
