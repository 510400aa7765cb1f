import { NAME_KIND } from '../../src/domain/cities/city-data.ts';
import { toSearchKey } from '../../src/domain/cities/fold-name.ts';
import type { ListedPlace, Place } from './place.ts';
import { listAlternateNames, listNameKeys, type NameKey } from './search-keys.ts';

/** A destination is better known than its population suggests, so it ranks like a city of this size. */
const DESTINATION_WEIGHT = 100_000;
/** Ranks Rome above Roma, Texas for "Roma", but Salisbury above Harare, which once had that name. */
const ALTERNATE_NAME_WEIGHT_FACTOR = 0.01;

export interface NameEntry extends NameKey {
  /** Entries with a higher weight rank first. For a place's displayed name it is the population. */
  weight: number;
  /** The district or destination that has this name, or null for a name of the listed place. */
  destination: Place | null;
}

function createEntries(keys: readonly NameKey[], weight: number, destination: Place | null): NameEntry[] {
  return keys.map(({ key, kind }) => ({
    key,
    kind,
    weight: kind === NAME_KIND.alternate ? weight * ALTERNATE_NAME_WEIGHT_FACTOR : weight,
    destination,
  }));
}

/** The index entries that resolve to `place`: its own names, its destinations' and its districts'. */
export function listNameEntries(place: ListedPlace): NameEntry[] {
  const isOwnName = (name: string): boolean => toSearchKey(name) === toSearchKey(place.name);
  const isDestination = place.destinationNames.some(isOwnName);
  const weight = isDestination ? Math.max(place.population, DESTINATION_WEIGHT) : place.population;

  const ownEntries = createEntries(listNameKeys(place.name, listAlternateNames(place)), weight, null);
  const destinationEntries = place.destinationNames
    .filter((name) => !isOwnName(name))
    .flatMap((name) => createEntries(listNameKeys(name, []), DESTINATION_WEIGHT, { ...place, name }));
  const districtEntries = place.districts.flatMap((district) =>
    createEntries(listNameKeys(district.name, district.primaryNames), district.population, district),
  );
  return [...ownEntries, ...destinationEntries, ...districtEntries];
}
