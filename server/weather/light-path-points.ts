import { computeDestinationPoint, toRad } from 'geolib';
import type { Coordinates } from '../../src/domain/cities/city.ts';
import { LIGHT_PATH_DISTANCES_KM } from '../../src/domain/sky-color/light-path.ts';
import { computeSunAzimuth } from '../../src/domain/sun/sun-times.ts';
import type { Instant } from '../../src/domain/time/instant.ts';

const KM_PER_DEGREE = 111.2;
/** A cell is a fifth of its distance wide, so snapping turns a point at most 9° off the azimuth. */
const CELL_WIDTH_RATIO = 0.2;

export interface SamplePoint extends Coordinates {
  distanceKm: number;
}

/** The points toward the sun at `time`. They snap to a grid, so that nearby cities and dates share them. */
export function listLightPathPoints({ lat, lon }: Coordinates, time: Instant): SamplePoint[] {
  const azimuth = computeSunAzimuth({ lat, lon }, time);
  return LIGHT_PATH_DISTANCES_KM.map((distanceKm) => {
    const { latitude, longitude } = computeDestinationPoint({ lat, lon }, distanceKm * 1000, azimuth);
    return { distanceKm, ...snapToGrid({ lat: latitude, lon: longitude }, distanceKm * CELL_WIDTH_RATIO) };
  });
}

/** Each row of the grid holds a whole number of cells, fewer toward the poles. */
function snapToGrid(point: Coordinates, cellWidthKm: number): Coordinates {
  const cellsPerDegree = KM_PER_DEGREE / cellWidthKm;
  const lat = getCellCenter(point.lat, 180, cellsPerDegree);
  return { lat, lon: getCellCenter(point.lon, 360, cellsPerDegree * Math.cos(toRad(lat))) };
}

/** `degrees` lies on an axis from -`spanDegrees` / 2 to `spanDegrees` / 2, and so does the result. */
function getCellCenter(degrees: number, spanDegrees: number, cellsPerDegree: number): number {
  const cellCount = Math.ceil(spanDegrees * cellsPerDegree);
  const cellIndex = Math.min(Math.floor((degrees / spanDegrees + 0.5) * cellCount), cellCount - 1);
  const center = ((cellIndex + 0.5) / cellCount - 0.5) * spanDegrees;
  return Math.round(center * 1000) / 1000;
}
