import { toSearchKey } from '../../src/domain/cities/fold-name.ts';
import { MultiMap } from './multi-map.ts';
import type { Place } from './place.ts';

/** Names a GeoNames row. The region is needed only where the name repeats within the country. */
export type PlaceReference = readonly [name: string, country: string, region?: string];

/** Returns a function that resolves a reference, and throws unless exactly one of `places` matches it. */
export function createPlaceFinder(places: readonly Place[]): (reference: PlaceReference) => Place {
  const placesByKey = new MultiMap<string, Place>();
  for (const place of places) placesByKey.add(toSearchKey(place.name), place);

  return (reference) => {
    const [name, country, region] = reference;
    const matches = placesByKey
      .get(toSearchKey(name))
      .filter((place) => place.country === country && (region === undefined || place.region === region));
    const [match] = matches;
    if (!match || matches.length > 1) {
      throw new Error(
        `Reference "${reference.join(', ')}" matches ${matches.length} GeoNames rows, expected 1`,
      );
    }
    return match;
  };
}
