import { expect, test } from 'vitest';
import { DESTINATIONS } from '../../scripts/cities/destinations.ts';
import { searchCities } from '../../src/domain/cities/city-catalog.ts';
import { isSameName } from '../../src/domain/cities/fold-name.ts';

test('there are at least 200 destinations', () => {
  expect(DESTINATIONS.length).toBeGreaterThanOrEqual(200);
});

test.each(DESTINATIONS)('$name is among the first three results for its name', ({ name, reference }) => {
  const [placeName, country] = reference;
  const match = searchCities(name, 3).find(
    ({ city }) => isSameName(city.name, placeName) && city.country === country,
  );
  expect(match).toMatchObject({ destination: isSameName(name, placeName) ? null : name });
});

test('"Zion" finds Springdale as the place for the national park', () => {
  expect(searchCities('Zion', 1)).toMatchObject([
    {
      city: { name: 'Springdale', region: 'Utah', timeZone: 'America/Denver' },
      destination: 'Zion National Park',
    },
  ]);
});

test.each(['Hallstatt', 'Göreme', 'Reine'])('the village of %s is listed under its own name', (name) => {
  expect(searchCities(name, 1)).toMatchObject([{ city: { name }, destination: null }]);
});

test('a place found by its own name is not labelled with its destination', () => {
  expect(searchCities('Jasper Alberta', 1)).toMatchObject([{ city: { name: 'Jasper' }, destination: null }]);
});

test.each([
  ['Manhattan', 'New York City'],
  ['Neuilly-sur-Seine', 'Paris'],
  ['Islington', 'London'],
])('the district %s finds %s', (destination, name) => {
  expect(searchCities(destination, 1)).toMatchObject([{ city: { name }, destination }]);
});
