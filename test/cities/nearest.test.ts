import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';
import { computeDestinationPoint, earthRadius, getDistance } from 'geolib';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { findNearestCity, listLargestCities, searchCities } from '../../src/domain/cities/city-catalog.ts';

const cities = listLargestCities(Infinity);
// Easter Island's only town: no other city is within 2,000 km.
const isolatedCity = searchCities('Hanga Roa', 1)[0].city;

/** Measures the distance to every city within a degree (111 km) of latitude, at any longitude. */
function findExpectedDistanceM(point) {
  const candidates = cities.filter(({ lat }) => Math.abs(lat - point.lat) < 1);
  const distanceM = Math.min(...candidates.map((city) => getDistance(point, city)));
  return distanceM <= 50_000 ? distanceM : null;
}

function movePoint(point, distanceM, bearing) {
  const { latitude, longitude } = computeDestinationPoint(point, distanceM, bearing, earthRadius);
  return { lat: latitude, lon: longitude };
}

test.each([0, 90, 180, 270])('a point exactly 50 km from a city on bearing %i matches it', (bearing) => {
  const point = movePoint(isolatedCity, 50_000, bearing);
  expect(getDistance(point, isolatedCity)).toBe(50_000);
  expect(findNearestCity(point)).toEqual(isolatedCity);
});

test.each([0, 45, 90])('a point 50.001 km from a city on bearing %i has no match', (bearing) => {
  expect(findNearestCity(movePoint(isolatedCity, 50_001, bearing))).toBeNull();
});

test.each([
  ['anywhere', cities],
  ['at the antimeridian', cities.filter(({ lon }) => Math.abs(lon) > 179)],
  ['at polar latitudes', cities.filter(({ lat }) => Math.abs(lat) > 72)],
])('the match near cities %s equals an exhaustive search', (_, origins) => {
  fc.assert(
    fc.property(fc.nat(origins.length - 1), fc.nat(60_000), fc.nat(359), (index, distanceM, bearing) => {
      const point = movePoint(origins[index], distanceM, bearing);
      const city = findNearestCity(point);
      expect(city && getDistance(point, city)).toBe(findExpectedDistanceM(point));
    }),
    { seed: 1, numRuns: 150 },
  );
});

test('a point matches a city across the antimeridian', () => {
  // Egvekinot is at 179.12° W, about 44 km east of this point.
  expect(findNearestCity({ lat: 66.32, lon: 179.9 })?.name).toBe('Egvekinot');
});

test.each([90, 89.9, -89.9, -90])('latitude %d has no match', (lat) => {
  expect(findNearestCity({ lat, lon: 0 })).toBeNull();
});

test('every city is the match for its own coordinates', () => {
  expect(cities.filter((city) => findNearestCity(city)?.id !== city.id)).toEqual([]);
});

test.each([
  ['the Eiffel Tower', 'Paris', 48.858, 2.294],
  ['Sacré-Cœur', 'Paris', 48.887, 2.343],
  ['Big Ben', 'London', 51.501, -0.125],
  ['Tower Bridge', 'London', 51.505, -0.075],
  ['Times Square', 'New York City', 40.758, -73.985],
  ['Brooklyn Bridge', 'New York City', 40.706, -73.997],
  ['Shinjuku', 'Tokyo', 35.68, 139.69],
  ['Tokyo Station', 'Tokyo', 35.681, 139.767],
])('%s matches %s and not a district', (_, name, lat, lon) => {
  expect(findNearestCity({ lat, lon })?.name).toBe(name);
});

test('at least 43 of the 50 photo spots match a city', () => {
  const spots = parse(readFileSync(new URL('../cases/photo-spots.csv', import.meta.url)), {
    columns: true,
    cast: true,
  });
  expect(spots).toHaveLength(50);
  expect(spots.filter(findNearestCity).length).toBeGreaterThanOrEqual(43);
});
