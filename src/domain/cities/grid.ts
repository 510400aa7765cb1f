import { getBoundsOfDistance } from 'geolib';
import type { Coordinates } from './city.ts';

const CELL_DEGREES = 2;
const COLUMN_COUNT = 360 / CELL_DEGREES;
// getDistance rounds to the metre, so a point just outside the exact radius can still be in range.
const ROUNDING_MARGIN_M = 1;

/** In degrees. `east` exceeds 180 when the box crosses the antimeridian. */
export interface BoundingBox {
  south: number;
  north: number;
  west: number;
  east: number;
}

/** The box around a circle. It spans every longitude when the circle contains a pole. */
export function getBoundingBox(center: Coordinates, radiusM: number): BoundingBox {
  const [southWest, northEast] = getBoundsOfDistance(center, radiusM + ROUNDING_MARGIN_M);
  if (!southWest || !northEast) throw new Error('getBoundsOfDistance did not return two corners');
  const { latitude: south, longitude: west } = southWest;
  const { latitude: north, longitude: east } = northEast;
  return { south, north, west, east: east < west ? east + 360 : east };
}

export function isInBoundingBox({ lat, lon }: Coordinates, box: BoundingBox): boolean {
  return lat >= box.south && lat <= box.north && (lon < box.west ? lon + 360 : lon) <= box.east;
}

function getRowIndex(lat: number): number {
  return Math.floor((lat + 90) / CELL_DEGREES);
}

function getColumnIndex(lon: number): number {
  return Math.floor((lon + 180) / CELL_DEGREES);
}

function toCellId(rowIndex: number, columnIndex: number): number {
  return rowIndex * COLUMN_COUNT + (columnIndex % COLUMN_COUNT);
}

export function getCellId({ lat, lon }: Coordinates): number {
  return toCellId(getRowIndex(lat), getColumnIndex(lon));
}

/** The grid cells that overlap `box`. */
export function listCellIds(box: BoundingBox): number[] {
  const cellIds = new Set<number>();
  for (let rowIndex = getRowIndex(box.south); rowIndex <= getRowIndex(box.north); rowIndex++) {
    for (let columnIndex = getColumnIndex(box.west); columnIndex <= getColumnIndex(box.east); columnIndex++) {
      cellIds.add(toCellId(rowIndex, columnIndex));
    }
  }
  return [...cellIds];
}
