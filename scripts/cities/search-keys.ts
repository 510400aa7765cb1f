import { NAME_KIND } from '../../src/domain/cities/city-data.ts';
import { foldName, isSearchKey, toSearchKey } from '../../src/domain/cities/fold-name.ts';
import { COUNTRY_ALIASES, getCountryName } from './country-names.ts';
import type { Place } from './place.ts';

/** Excludes airport codes (LIS) and machine transliterations (li si ben). */
const CAPITALIZED_NAME = /^\p{Lu}.*\p{Ll}/u;
const EQUIVALENT_WORDS = [
  ['saint', 'st'],
  ['sankt', 'saint', 'st'],
  ['sainte', 'ste'],
  ['mount', 'mt'],
  ['fort', 'ft'],
];

export interface NameKey {
  key: string;
  kind: (typeof NAME_KIND)[keyof typeof NAME_KIND];
}

/** "new york city" gives yorkcity and city. */
function listSuffixKeys(words: readonly string[]): string[] {
  return words.slice(1).map((_, index) => words.slice(index + 1).join(''));
}

/** Every spelling of `words`, abbreviated and in full. A query cannot be expanded: "st" also starts Stockholm. */
function listSpellings([word, ...remainingWords]: readonly string[]): string[][] {
  if (word === undefined) return [[]];
  const equivalents = EQUIVALENT_WORDS.find((group) => group.includes(word)) ?? [word];
  return listSpellings(remainingWords).flatMap((ending) => equivalents.map((start) => [start, ...ending]));
}

function listWholeNameKeys(names: readonly string[]): string[] {
  return names.flatMap((name) => listSpellings(foldName(name))).map((words) => words.join(''));
}

function tagKeys(keys: readonly string[], kind: NameKey['kind']): NameKey[] {
  return [...new Set(keys)].filter(isSearchKey).map((key) => ({ key, kind }));
}

/** The distinct keys that find a place with these names. */
export function listNameKeys({
  name,
  primaryNames,
  alternateNames,
}: Pick<Place, 'name' | 'primaryNames' | 'alternateNames'>): NameKey[] {
  const primaryKeys = listWholeNameKeys([name, ...primaryNames]);
  const suffixKeys = listSpellings(foldName(name)).flatMap(listSuffixKeys);
  const capitalizedNames = alternateNames.filter((alternateName) => CAPITALIZED_NAME.test(alternateName));
  const alternateKeys = listWholeNameKeys(capitalizedNames).filter((key) => !primaryKeys.includes(key));
  return [
    ...tagKeys(primaryKeys, NAME_KIND.primary),
    ...tagKeys(suffixKeys, NAME_KIND.suffix),
    ...tagKeys(alternateKeys, NAME_KIND.alternate),
  ];
}

/** "British Columbia" gives bc. */
function getInitials(name: string): string {
  return foldName(name)
    .map((word) => word.charAt(0))
    .join('');
}

/** The keys of which any prefix, typed after a name, narrows the search to the area of `place`. */
export function listAreaKeys({ region, regionCode, country }: Place): string[] {
  const countryName = getCountryName(country);
  const countryNames = [countryName, getInitials(countryName), country, ...(COUNTRY_ALIASES[country] ?? [])];
  // Only in the United States is the GeoNames region code the postal abbreviation.
  const regionAbbreviation = country === 'US' ? toSearchKey(regionCode) : getInitials(region);
  const keys = countryNames
    .map((name) => foldName(`${region} ${name}`))
    .flatMap((words) => [words.join(''), ...listSuffixKeys(words)]);
  const distinctKeys = [...new Set([...keys, regionAbbreviation])];
  return distinctKeys.filter((key) => !distinctKeys.some((other) => other !== key && other.startsWith(key)));
}
