import { NAME_KIND } from '../../src/domain/cities/city-data.ts';
import { isSameName } from '../../src/domain/cities/fold-name.ts';
import { isCapital, type ListedPlace, type Place } from './place.ts';
import { listNameKeys, type NameKey } from './search-keys.ts';

/** A destination is better known than its population suggests, so it ranks like a city of this size. */
const DESTINATION_WEIGHT = 100_000;
/** Alternate names are bulky, and smaller places are seldom known by one. */
const MIN_WEIGHT_FOR_ALTERNATE_NAMES = 100_000;
/** Ranks Rome above Roma, Queensland for "Roma", but Salisbury above Harare, which once had that name. */
const ALTERNATE_NAME_WEIGHT_FACTOR = 0.01;
/** A district is less known than a separate place of its size. */
const DISTRICT_WEIGHT_FACTOR = 0.25;
const GENERIC_NAME_PARTS = /^Mount | National Park$/g;

export interface NameEntry extends NameKey {
  /** Entries with a higher weight rank first. For a place's displayed name it is the population. */
  weight: number;
  /** The district or destination that has this name, or null for a name of the listed place. */
  destination: Place | null;
}

function createEntries(place: Place, weight: number, destination: Place | null): NameEntry[] {
  const isWellKnown = isCapital(place) || weight >= MIN_WEIGHT_FOR_ALTERNATE_NAMES;
  return listNameKeys(isWellKnown ? place : { ...place, alternateNames: [] }).map(({ key, kind }) => ({
    key,
    kind,
    weight: kind === NAME_KIND.alternate ? weight * ALTERNATE_NAME_WEIGHT_FACTOR : weight,
    destination,
  }));
}

/** Gives "Zion National Park" the further primary name "Zion", so that it is an exact match. */
function createDestination(name: string, place: Place): Place {
  const shortName = name.replace(GENERIC_NAME_PARTS, '');
  const primaryNames = isSameName(shortName, place.name) ? [] : [shortName];
  return { ...place, name, primaryNames, alternateNames: [] };
}

/** The index entries that resolve to `place`: its own names, its destinations' and its districts'. */
export function listNameEntries(place: ListedPlace): NameEntry[] {
  const isDestination = place.destinationNames.some((name) => isSameName(name, place.name));
  const ownWeight = isDestination ? Math.max(place.population, DESTINATION_WEIGHT) : place.population;
  const destinations = place.destinationNames
    .filter((name) => !isSameName(name, place.name))
    .map((name) => createDestination(name, place));

  return [
    ...createEntries(place, ownWeight, null),
    ...destinations.flatMap((destination) => createEntries(destination, DESTINATION_WEIGHT, destination)),
    ...place.districts.flatMap((district) =>
      createEntries(district, district.population * DISTRICT_WEIGHT_FACTOR, district),
    ),
  ];
}
