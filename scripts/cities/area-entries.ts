import { NAME_KIND } from '../../src/domain/cities/city-data.ts';
import { isSearchKey, toSearchKey } from '../../src/domain/cities/fold-name.ts';
import { COUNTRY_ALIASES, getCountryName } from './country-names.ts';
import type { NameEntry } from './name-entries.ts';
import { compareByPopulation, type Place } from './place.ts';

const PLACES_PER_COUNTRY = 20;
const PLACES_PER_REGION = 3;
/** A region named after a city of this size gets no entries, so that "Lisbon" does not list its suburbs. */
const MIN_NAMESAKE_POPULATION = 50_000;

/** By place id, the entries through which a country's or a region's name finds its largest places. */
export function buildAreaEntries(places: readonly Place[]): Map<string, NameEntry[]> {
  const largePlaces = places.filter(({ population }) => population >= MIN_NAMESAKE_POPULATION);
  const namesakeKeys = new Set(largePlaces.map(({ name }) => toSearchKey(name)));
  const entryCounts = new Map<string, number>();

  function createEntry(areaName: string, maxCount: number): NameEntry[] {
    const key = toSearchKey(areaName);
    const entryCount = entryCounts.get(key) ?? 0;
    if (!isSearchKey(key) || entryCount >= maxCount) return [];
    entryCounts.set(key, entryCount + 1);
    // A negative weight ranks it after every place that has this name itself.
    return [{ key, kind: NAME_KIND.area, weight: -1 - entryCount, destination: null }];
  }

  function listEntries({ region, country }: Place): NameEntry[] {
    const countryNames = [getCountryName(country), ...(COUNTRY_ALIASES[country] ?? [])];
    return [
      ...countryNames.flatMap((name) => createEntry(name, PLACES_PER_COUNTRY)),
      ...(namesakeKeys.has(toSearchKey(region)) ? [] : createEntry(region, PLACES_PER_REGION)),
    ];
  }

  return new Map(places.toSorted(compareByPopulation).map((place) => [place.id, listEntries(place)]));
}
