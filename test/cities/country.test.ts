import { expect, test } from 'vitest';
import { listLargestCities } from '../../src/domain/cities/city-catalog.ts';
import { formatCityArea, formatCountry } from '../../src/text/country.ts';

test('the country of every city has a name', () => {
  expect(listLargestCities(Infinity).filter(({ country }) => formatCountry(country) === country)).toEqual([]);
});

test('formatCountry returns an unknown code unchanged', () => {
  expect(formatCountry('ZZ')).toBe('ZZ');
});

test.each([
  ['Portland', 'Oregon', 'US', 'Oregon, United States'],
  ['Gibraltar', '', 'GI', 'Gibraltar'],
  ['Lisbon', 'Lisbon', 'PT', 'Portugal'],
  ['São Paulo', 'Sao Paulo', 'BR', 'Brazil'],
  ['Saint-Denis', 'Reunion', 'RE', 'Réunion'],
])('the area of %s in region "%s" of %s is "%s"', (name, region, country, expected) => {
  expect(formatCityArea({ name, region, country })).toBe(expected);
});
