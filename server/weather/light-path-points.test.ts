import * as fc from 'fast-check';
import { getDistance, getGreatCircleBearing } from 'geolib';
import { expect, test } from 'vitest';
import { computeSunAzimuth } from '../../src/domain/sun/sun-times.ts';
import { listLightPathPoints } from './light-path-points.ts';

const createDegreesArbitrary = (max) =>
  fc.integer({ min: -max * 100, max: max * 100 }).map((value) => value / 100);
const originArbitrary = fc.record({ lat: createDegreesArbitrary(89), lon: createDegreesArbitrary(180) });
const timeArbitrary = fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2028, 0) });

function assertForAnyPoint(assertPoint) {
  const property = fc.property(originArbitrary, timeArbitrary, (origin, time) => {
    for (const point of listLightPathPoints(origin, time)) assertPoint(point, origin, time);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
}

test('coordinates stay in range across the date line and the poles', () => {
  assertForAnyPoint((point) => {
    expect(Math.abs(point.lat)).toBeLessThanOrEqual(90);
    expect(Math.abs(point.lon)).toBeLessThanOrEqual(180);
  });
});

// Half the diagonal of a cell is 0.2 * sqrt(2) / 2 = 14% of the distance, which subtends 8.1°.
test('a point is within 15% of its distance', () => {
  assertForAnyPoint((point, origin) => {
    expect(Math.abs(getDistance(origin, point) / 1000 / point.distanceKm - 1)).toBeLessThan(0.15);
  });
});

test("a point is within 9° of the sun's azimuth", () => {
  assertForAnyPoint((point, origin, time) => {
    const difference = Math.abs(getGreatCircleBearing(origin, point) - computeSunAzimuth(origin, time));
    expect(Math.min(difference, 360 - difference)).toBeLessThan(9);
  });
});
