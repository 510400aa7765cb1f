import {
  DATASET_VARIABLES,
  FORECAST_DAY_COUNT,
  PAST_DAY_COUNT,
  type Dataset,
  type WeatherSource,
} from '../server/sources/source.ts';
import { createHourlySeries, type HourlySeries, type Variable } from '../server/weather/hourly-series.ts';
import type { Coordinates } from '../src/domain/cities/city.ts';
import { DAY_MS, HOUR_MS, type Instant } from '../src/domain/time/instant.ts';
import { getPeriodStart } from '../src/domain/time/period.ts';
import { getScene, type Scene } from './sample-source-scenes.ts';

const HOUR_COUNT = (PAST_DAY_COUNT + FORECAST_DAY_COUNT) * 24;
const YEAR_MS = 365.25 * DAY_MS;
/** One scene fades into the next over this time, around solar noon and midnight. */
const TRANSITION_HOURS = 2;
/** Each band of longitude is one day further along the scenes, so that distant cities differ. */
const BAND_WIDTH_DEGREES = 20;

/** Invented weather that depends only on the point and the hour. */
export function createSampleSource(now: () => Instant): WeatherSource {
  return {
    credit: 'Generated for development',
    notice: 'Sample weather',
    getCallWeight: () => 1,
    async fetchSeries(dataset, points) {
      const start = getPeriodStart(now(), DAY_MS) - PAST_DAY_COUNT * DAY_MS;
      return { ok: true, value: points.map((point) => generateSeries(dataset, point, start)) };
    },
  };
}

function generateSeries(dataset: Dataset, point: Coordinates, start: Instant): HourlySeries {
  const view = dataset === 'lightPath' ? 'sunward' : 'overhead';
  const hours = Array.from({ length: HOUR_COUNT }, (_, index) =>
    generateHour(point, start + index * HOUR_MS, view),
  );
  return createHourlySeries(
    start,
    HOUR_COUNT,
    DATASET_VARIABLES[dataset],
    (variable, index) => hours[index]?.[variable] ?? null,
  );
}

function generateHour(
  point: Coordinates,
  time: Instant,
  view: 'overhead' | 'sunward',
): Record<Variable, number> {
  const solarHours = time / HOUR_MS + point.lon / 15;
  const sceneHours = solarHours + 24 * Math.floor(point.lon / BAND_WIDTH_DEGREES) + TRANSITION_HOURS / 2;
  const halfDayIndex = Math.floor(sceneHours / 12);
  const [previousScene, scene] = [getScene(halfDayIndex - 1), getScene(halfDayIndex)];
  const progress = Math.min((sceneHours % 12) / TRANSITION_HOURS, 1);
  const variation = 1 + 0.08 * Math.sin(solarHours / 2.3 + 2 * point.lat + 3 * point.lon);

  const readValue = (select: (scene: Scene) => number): number =>
    (select(previousScene) * (1 - progress) + select(scene) * progress) * variation;
  const readPercent = (select: (scene: Scene) => number): number =>
    Math.min(Math.round(readValue(select)), 100);

  const lowCloudPct = readPercent((values) => values[view][0]);
  const midCloudPct = readPercent((values) => values[view][1]);
  const highCloudPct = readPercent((values) => values[view][2]);
  const clearFraction = (1 - lowCloudPct / 100) * (1 - midCloudPct / 100) * (1 - highCloudPct / 100);
  return {
    lowCloudPct,
    midCloudPct,
    highCloudPct,
    cloudPct: Math.round(100 * (1 - clearFraction)),
    humidityPct: readPercent((values) => values.humidityPct),
    rainChancePct: readPercent((values) => values.rainChancePct),
    visibilityM: 20 * Math.round(readValue((values) => values.visibilityM) / 20),
    precipMm: Math.round(10 * readValue((values) => values.precipMm)) / 10,
    windKph: Math.round(10 * readValue((values) => values.windKph)) / 10,
    aod: Math.round(100 * readValue((values) => values.aod)) / 100,
    tempC: Math.round(10 * computeTemperature(point.lat, solarHours, clearFraction)) / 10,
  };
}

/** Warmest at the equator, in late July north of it, and at 15:00. Cloud damps the daily range. */
function computeTemperature(lat: number, solarHours: number, clearFraction: number): number {
  const annualMean = 27 - lat ** 2 / 150;
  const seasonalTerm = (lat / 5) * Math.cos(2 * Math.PI * ((solarHours * HOUR_MS) / YEAR_MS - 0.57));
  const dailyTerm = (2 + 3 * clearFraction) * Math.cos((2 * Math.PI * (solarHours - 15)) / 24);
  return annualMean + seasonalTerm + dailyTerm;
}
