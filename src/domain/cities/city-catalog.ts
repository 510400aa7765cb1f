// The only module that imports the city list. The app loads it with `import()`, off the startup path.
import generatedData from './cities.generated.json' with { type: 'json' };
import type { CityData } from './city-data.ts';
import type { CityMatch } from './city-match.ts';
import { readCity } from './city-rows.ts';
import { queryNameIndex } from './city-search.ts';
import type { City, Coordinates } from './city.ts';
import { queryGridIndex } from './nearest-city.ts';
import { decodeOffset, FIELD_DELIMITER, findRowOffsets } from './string-table.ts';

const data: CityData = generatedData;

/** At most `limit` matches, one per city: exact names first, then larger places. A blank query has none. */
export function searchCities(query: string, limit: number): CityMatch[] {
  return queryNameIndex(data, query, limit);
}

/** The city nearest to `point`, or null when none is within MAX_MATCH_DISTANCE_KM. */
export function findNearestCity(point: Coordinates): City | null {
  return queryGridIndex(data, point);
}

/** The first `count` cities in descending population order. `Infinity` lists all of them. */
export function listLargestCities(count: number): City[] {
  // split converts a limit of Infinity to 0.
  const offsets = data.populationIndex.split(FIELD_DELIMITER, count === Infinity ? undefined : count);
  return offsets.map((offset) => readCity(data, decodeOffset(offset)));
}

export function findCityById(id: string): City | null {
  const [offset] = findRowOffsets(data.cities, id + FIELD_DELIMITER);
  const city = offset === undefined ? null : readCity(data, offset);
  return city?.id === id ? city : null;
}
