import * as v from 'valibot';
import { expect, test } from 'vitest';
import { findCityById, listLargestCities, searchCities } from '../../src/domain/cities/city-catalog.ts';
import { CitySchema } from '../../src/domain/cities/city.ts';

const cities = listLargestCities(Infinity);

test('the list has about 59,000 cities', () => {
  expect(Math.abs(cities.length - 59_000)).toBeLessThan(2_000);
});

test('every city passes CitySchema, which requires a zone in the zone table', () => {
  expect(cities.filter((city) => !v.is(CitySchema, city))).toEqual([]);
});

test('ids are unique', () => {
  expect(new Set(cities.map(({ id }) => id)).size).toBe(cities.length);
});

test('the Aysén region has its own zone', () => {
  expect(searchCities('Coyhaique', 1)[0].city.timeZone).toBe('America/Coyhaique');
});

test('listLargestCities starts with the most populous cities', () => {
  expect(listLargestCities(2).map(({ name }) => name)).toEqual(['Shanghai', 'Beijing']);
});

test('listLargestCities returns nothing for a count of 0', () => {
  expect(listLargestCities(0)).toEqual([]);
});

test('findCityById returns the GeoNames row, with coordinates to two decimals', () => {
  expect(findCityById('5746545')).toEqual({
    id: '5746545',
    name: 'Portland',
    region: 'Oregon',
    country: 'US',
    lat: 45.52,
    lon: -122.68,
    timeZone: 'America/Los_Angeles',
  });
});

test.each(['', '0', '574654', 'portland', '5746545|Portland'])('findCityById returns null for %j', (id) => {
  expect(findCityById(id)).toBeNull();
});
