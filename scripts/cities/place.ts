import type { City } from '../../src/domain/cities/city.ts';

/** A GeoNames row. */
export interface Place extends City {
  regionCode: string;
  population: number;
  featureCode: string;
  /** Other primary spellings: the ASCII form, and the name before a rename. */
  primaryNames: string[];
  /** Names in any language and script, mixed with airport codes and transliterations. */
  alternateNames: string[];
}

/** A place in the generated list, with the other places that a search resolves to it. */
export interface ListedPlace extends Place {
  districts: Place[];
  destinationNames: string[];
}

export function isCapital(place: Place): boolean {
  return place.featureCode === 'PPLC';
}

/** Orders by descending population, then by id, so that the output is deterministic. */
export function compareByPopulation(first: Place, second: Place): number {
  return second.population - first.population || Number(first.id) - Number(second.id);
}

/** Changes the displayed name, and keeps the previous one searchable. */
export function renamePlace(place: Place, name: string): Place {
  return { ...place, name, primaryNames: [...place.primaryNames, place.name] };
}
