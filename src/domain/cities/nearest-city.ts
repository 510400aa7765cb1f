import { getDistance } from 'geolib';
import type { CityData } from './city-data.ts';
import { readCity, readCityRow } from './city-rows.ts';
import type { City, Coordinates } from './city.ts';
import { getBoundingBox, isInBoundingBox, listCellIds } from './grid.ts';
import { MAX_MATCH_DISTANCE_KM } from './match-distance.ts';
import { listRowOffsets } from './string-table.ts';

const MAX_MATCH_DISTANCE_M = MAX_MATCH_DISTANCE_KM * 1000;

function listCityOffsets(data: CityData, cellId: number): number[] {
  const [startOffset = 0, endOffset = 0] = data.gridIndex[cellId] ?? [];
  return listRowOffsets(data.cities, startOffset, endOffset);
}

export function queryGridIndex(data: CityData, point: Coordinates): City | null {
  const box = getBoundingBox(point, MAX_MATCH_DISTANCE_M);
  let nearestOffset: number | null = null;
  let nearestDistanceM = Infinity;
  for (const offset of listCellIds(box).flatMap((cellId) => listCityOffsets(data, cellId))) {
    const row = readCityRow(data, offset);
    if (!isInBoundingBox(row, box)) continue;
    const distanceM = getDistance(point, row);
    if (distanceM <= MAX_MATCH_DISTANCE_M && distanceM < nearestDistanceM) {
      nearestOffset = offset;
      nearestDistanceM = distanceM;
    }
  }
  return nearestOffset === null ? null : readCity(data, nearestOffset);
}
