import { getDistance } from 'geolib';
import type { Coordinates } from '../../src/domain/cities/city.ts';
import { getBoundingBox, getCellId, isInBoundingBox, listCellIds } from '../../src/domain/cities/grid.ts';
import { MultiMap } from './multi-map.ts';

export class SpatialIndex<Point extends Coordinates> {
  private readonly pointsByCellId = new MultiMap<number, Point>();

  constructor(points: readonly Point[] = []) {
    for (const point of points) this.add(point);
  }

  add(point: Point): void {
    this.pointsByCellId.add(getCellId(point), point);
  }

  /** The points at most `radiusM` from `center`, nearest first. */
  findWithin(center: Coordinates, radiusM: number): Point[] {
    const box = getBoundingBox(center, radiusM);
    return listCellIds(box)
      .flatMap((cellId) => this.pointsByCellId.get(cellId).filter((point) => isInBoundingBox(point, box)))
      .map((point) => ({ point, distanceM: getDistance(center, point) }))
      .filter(({ distanceM }) => distanceM <= radiusM)
      .sort((first, second) => first.distanceM - second.distanceM)
      .map(({ point }) => point);
  }
}
