import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { listLargestCities, searchCities } from '../../src/domain/cities/city-catalog.ts';
import { formatCityArea } from '../../src/text/country.ts';

const LIMIT = 50;
const findCities = (query, limit = LIMIT) => searchCities(query, limit).map(({ city }) => city);
const findNames = (query, limit = LIMIT) => findCities(query, limit).map(({ name }) => name);

describe('spelling', () => {
  test.each([
    ['tromso', 'Tromsø'],
    ['TROMSØ', 'Tromsø'],
    ['bodo', 'Bodø'],
  ])('search-1: "%s" finds %s', (query, name) => {
    expect(findCities(query)[0]).toMatchObject({ name, country: 'NO' });
  });

  test.each([
    ['sao paulo', 'São Paulo'],
    ['Sa\u0303o Paulo', 'São Paulo'],
    ['  buenos   aires ', 'Buenos Aires'],
    ['winston salem', 'Winston-Salem'],
    ['los-angeles', 'Los Angeles'],
    ['halong', 'Hạ Long'],
    ["xi'an", 'Xi’an'],
    ['ndjamena', "N'Djamena"],
    ['lodz', 'Łódź'],
    ['Đà Nẵng', 'Da Nang'],
    ['diyarbakir', 'Diyarbakır'],
    ['İSTANBUL', 'Istanbul'],
    ['naestved', 'Næstved'],
    ['giessen', 'Gießen'],
    ['hafnarfjordur', 'Hafnarfjörður'],
    ['saint louis', 'St. Louis'],
    ['St. Petersburg', 'Saint Petersburg'],
    ['ft worth', 'Fort Worth'],
  ])('"%s" is a spelling of %s', (query, name) => {
    expect(findNames(query)[0]).toBe(name);
  });

  test.each([
    ['Lisboa', 'Lisbon', 'PT'],
    ['Lisbon', 'Lisbon', 'PT'],
    ['München', 'Munich', 'DE'],
    ['Munich', 'Munich', 'DE'],
    ['Köln', 'Cologne', 'DE'],
    ['Cologne', 'Cologne', 'DE'],
    ['Roma', 'Rome', 'IT'],
    ['Bombay', 'Mumbai', 'IN'],
    ['Delhi', 'Delhi', 'IN'],
    ['New York', 'New York City', 'US'],
    ['Kiev', 'Kyiv', 'UA'],
    ['Kyiv', 'Kyiv', 'UA'],
    ['Makkah', 'Mecca', 'SA'],
    ['Mecca', 'Mecca', 'SA'],
  ])('"%s" finds the city displayed as %s', (query, name, country) => {
    expect(searchCities(query, LIMIT)[0]).toMatchObject({ city: { name, country }, destination: null });
  });

  test('the start of a later word matches', () => {
    expect(findNames('janei')).toContain('Rio de Janeiro');
  });

  test('the middle of a word does not match', () => {
    expect(findNames('lis')).not.toContain('Tbilisi');
  });

  test('the start of an alternate name matches when nothing else does', () => {
    expect(findNames('warsza')).toContain('Warsaw');
  });
});

describe('ranking', () => {
  test('an exact name precedes larger places that start with it', () => {
    const names = findNames('porto');
    expect(names[0]).toBe('Porto');
    expect(names).toContain('Porto Alegre');
  });

  test('partial matches are in population order', () => {
    const ids = findCities('shan', 5).map(({ id }) => id);
    const expectedIds = listLargestCities(Infinity)
      .map(({ id }) => id)
      .filter((id) => ids.includes(id));
    expect(ids).toHaveLength(5);
    expect(ids).toEqual(expectedIds);
  });

  test('a current name precedes the former name of a larger city', () => {
    const names = findNames('salisbury');
    expect(names[0]).toBe('Salisbury');
    expect(names).toContain('Harare');
  });

  test('search-3: namesakes each have their own region, id and zone', () => {
    const [oregon, maine] = findCities('portland');
    expect(oregon).toMatchObject({ name: 'Portland', region: 'Oregon', timeZone: 'America/Los_Angeles' });
    expect(maine).toMatchObject({ name: 'Portland', region: 'Maine', timeZone: 'America/New_York' });
    expect(oregon.id).not.toBe(maine.id);
  });
});

describe('narrowing by area', () => {
  test.each([
    ['portland maine', 'Portland', 'Maine'],
    ['portland ma', 'Portland', 'Maine'],
    ['Portland, ME', 'Portland', 'Maine'],
    ['Portland, Oregon', 'Portland', 'Oregon'],
    ['paris france', 'Paris', 'Île-de-France'],
    ['paris usa', 'Paris', 'Texas'],
    ['london ontario canada', 'London', 'Ontario'],
    ['newcastle nsw', 'Newcastle', 'New South Wales'],
  ])('"%s" finds %s in %s', (query, name, region) => {
    expect(findCities(query)[0]).toMatchObject({ name, region });
  });

  test('namesakes in other areas are excluded', () => {
    expect(new Set(findCities('paris france').map(({ country }) => country))).toEqual(new Set(['FR']));
  });

  test('a district is narrowed by its own region', () => {
    expect(searchCities('hoboken new jersey', LIMIT)).toMatchObject([
      { city: { name: 'New York City' }, destination: 'Hoboken' },
    ]);
  });

  test('the displayed name and area of a city find it', () => {
    fc.assert(
      fc.property(fc.constantFrom(...listLargestCities(Infinity)), (city) => {
        expect(findCities(`${city.name}, ${formatCityArea(city)}`)).toContainEqual(city);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('arbitrary input', () => {
  test.each([
    '',
    '   ',
    '-',
    'qzxqzx',
    '🌅',
    '.*',
    '[a-z]+',
    '^lisbon$',
    '\\',
    'lisbon|p',
    '__proto__',
    '\ud83c',
  ])('%j has no match', (query) => {
    expect(searchCities(query, LIMIT)).toEqual([]);
  });

  test.each(['a', 'a ', 'é'])('%j repeated 10,000 times has no match', (text) => {
    expect(searchCities(text.repeat(10_000), LIMIT)).toEqual([]);
  });

  test('a one-letter query returns exactly `limit` distinct cities', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[a-z]$/), fc.nat(LIMIT), (query, limit) => {
        const ids = findCities(query, limit).map(({ id }) => id);
        expect(ids).toHaveLength(limit);
        expect(new Set(ids).size).toBe(limit);
      }),
      { seed: 1 },
    );
  });
});

test.each([
  ['iceland', 'Reykjavík'],
  ['japan', 'Tokyo'],
  ['portugal', 'Lisbon'],
  ['tuscany', 'Florence'],
])('the area name %j lists %s first', (query, expectedName) => {
  expect(findNames(query)[0]).toBe(expectedName);
});

test.each([
  ['nyc', 'New York City'],
  ['LA', 'Los Angeles'],
])('the abbreviation %j finds %s', (query, expectedName) => {
  expect(findNames(query)[0]).toBe(expectedName);
});
