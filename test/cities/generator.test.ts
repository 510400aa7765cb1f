import { describe, expect, test } from 'vitest';
import { encodeCityData } from '../../scripts/cities/encode-city-data.ts';
import { createPlaceFinder } from '../../scripts/cities/place-finder.ts';
import { selectPlaces } from '../../scripts/cities/select-places.ts';

const KM_PER_DEGREE = 111.3;
let nextId = 1;

/** A place `northKm` north of the equator on the prime meridian. */
function createPlace(name, population, northKm, overrides = {}) {
  return {
    id: String(nextId++),
    name,
    region: 'Volta',
    regionCode: '08',
    country: 'GH',
    lat: northKm / KM_PER_DEGREE,
    lon: 0,
    timeZone: 'Africa/Accra',
    population,
    featureCode: 'PPL',
    primaryNames: [],
    alternateNames: [],
    ...overrides,
  };
}

function selectNames(places, destinationNamesById = new Map()) {
  return selectPlaces(places, destinationNamesById).map(({ name }) => name);
}

const town = createPlace('Town', 15_000, 0);
// Its radius is 5 km × √4 = 10 km.
const metropolis = createPlace('Metropolis', 4_000_000, 0);

describe('selectPlaces', () => {
  test('keeps a village only when no larger kept place is within 15 km', () => {
    const villages = [
      createPlace('Near', 900, 14),
      createPlace('Far', 800, 16),
      createPlace('Next', 700, 20),
    ];
    expect(selectNames([town, ...villages])).toEqual(['Town', 'Far']);
  });

  test('keeps a village that a destination references', () => {
    const village = createPlace('Village', 900, 5);
    expect(selectNames([town, village], new Map([[village.id, ['Lake']]]))).toEqual(['Town', 'Village']);
  });

  test('folds a place within the radius of a metropolis into it', () => {
    expect(selectPlaces([metropolis, createPlace('District', 50_000, 9)], new Map())).toMatchObject([
      { name: 'Metropolis', districts: [{ name: 'District' }] },
    ]);
  });

  test.each([
    ['beyond the radius', createPlace('Neighbor', 50_000, 11)],
    ['over a third of the size', createPlace('Neighbor', 1_400_000, 9)],
    ['in another country', createPlace('Neighbor', 50_000, 9, { country: 'TG' })],
    ['in another zone', createPlace('Neighbor', 50_000, 9, { timeZone: 'Africa/Lagos' })],
    ['that is a capital', createPlace('Neighbor', 50_000, 9, { featureCode: 'PPLC' })],
  ])('does not fold a place %s', (_, neighbor) => {
    expect(selectNames([metropolis, neighbor])).toEqual(['Metropolis', 'Neighbor']);
  });

  test('merges places whose rounded coordinates are equal', () => {
    expect(selectNames([town, createPlace('Larger', 20_000, 0.1)])).toEqual(['Larger']);
  });
});

describe('createPlaceFinder', () => {
  const namesake = createPlace('Town', 500, 100, { region: 'Oti' });
  const findPlace = createPlaceFinder([town, namesake]);

  test('tells namesakes apart by region', () => {
    expect(findPlace(['Town', 'GH', 'Oti'])).toBe(namesake);
  });

  test('throws for an ambiguous reference', () => {
    expect(() => findPlace(['Town', 'GH'])).toThrow('"Town, GH" matches 2 GeoNames rows');
  });

  test('throws for a missing place', () => {
    expect(() => findPlace(['Town', 'TG'])).toThrow('"Town, TG" matches 0 GeoNames rows');
  });
});

test('the generated data does not depend on the order of the source rows', () => {
  const places = [town, createPlace('First', 900, 30), createPlace('Second', 900, 35)];
  const generateData = (rows) => JSON.stringify(encodeCityData(selectPlaces(rows, new Map())));
  expect(generateData([...places].reverse())).toBe(generateData(places));
});
