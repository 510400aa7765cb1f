import { NAME_KIND } from '../../src/domain/cities/city-data.ts';
import { foldName, isSearchKey, toSearchKey } from '../../src/domain/cities/fold-name.ts';
import { COUNTRY_ALIASES, getCountryName } from './country-names.ts';
import { isCapital, type Place } from './place.ts';

const MIN_POPULATION_FOR_ALTERNATE_NAMES = 100_000;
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

export function listAlternateNames(place: Place): string[] {
  const isWellKnown = isCapital(place) || place.population >= MIN_POPULATION_FOR_ALTERNATE_NAMES;
  const alternateNames = isWellKnown
    ? place.alternateNames.filter((name) => CAPITALIZED_NAME.test(name))
    : [];
  return [...place.primaryNames, ...alternateNames];
}

/** The distinct keys that find a place with these names. */
export function listNameKeys(displayedName: string, alternateNames: readonly string[]): NameKey[] {
  const spellings = listSpellings(foldName(displayedName));
  const alternateSpellings = alternateNames.flatMap((name) => listSpellings(foldName(name)));
  const displayedKeys = spellings.map((words) => words.join(''));
  const alternateKeys = alternateSpellings
    .map((words) => words.join(''))
    .filter((key) => !displayedKeys.includes(key));
  const tagKeys = (keys: string[], kind: NameKey['kind']): NameKey[] =>
    [...new Set(keys)].filter(isSearchKey).map((key) => ({ key, kind }));
  return [
    ...tagKeys(displayedKeys, NAME_KIND.displayed),
    ...tagKeys(spellings.flatMap(listSuffixKeys), NAME_KIND.suffix),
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
