import { NAME_KIND, type CityData } from './city-data.ts';
import type { CityMatch } from './city-match.ts';
import {
  readAreaRow,
  readCity,
  readCityRow,
  readDestinationRow,
  readNameRow,
  type NameRow,
} from './city-rows.ts';
import { foldName, isSearchKey, toSearchKey } from './fold-name.ts';
import { FIELD_DELIMITER, findRowOffsets } from './string-table.ts';

/** Longer than any name with its region and country. */
const MAX_KEY_LENGTH = 150;
/** Bounds the work for a query such as "s france". It exceeds the number of namesakes of any city. */
const MAX_AREA_CANDIDATE_COUNT = 100;

/** The highest-ranked row of each of the first `limit` cities that match `key`. */
function findRowsByName(data: CityData, key: string, limit: number): NameRow[] {
  const nameTable = data.nameIndex[key.charAt(0)] ?? '';
  const rowsByCityOffset = new Map<number, NameRow>();

  // The table is in rank order, so a scan stops at the limit and nothing is sorted.
  function collectRows(prefix: string, kinds: readonly string[]): void {
    for (const offset of findRowOffsets(nameTable, prefix)) {
      if (rowsByCityOffset.size >= limit) return;
      const row = readNameRow(nameTable, offset);
      if (kinds.includes(row.kind) && !rowsByCityOffset.has(row.cityOffset)) {
        rowsByCityOffset.set(row.cityOffset, row);
      }
    }
  }

  const exactKey = key + FIELD_DELIMITER;
  collectRows(exactKey, [NAME_KIND.primary, NAME_KIND.alternate, NAME_KIND.area]);
  collectRows(key, [NAME_KIND.primary, NAME_KIND.suffix]);
  // Partial alternate names are a fallback, as they look unrelated: "petra" would list Saint Petersburg.
  if (rowsByCityOffset.size === 0) collectRows(key, [NAME_KIND.alternate, NAME_KIND.area]);
  return [...rowsByCityOffset.values()];
}

function isInArea(data: CityData, { cityOffset, destinationOffset }: NameRow, areaKey: string): boolean {
  // A district can lie in another region than its city, as Hoboken does.
  const { areaOffset } =
    destinationOffset === null ? readCityRow(data, cityOffset) : readDestinationRow(data, destinationOffset);
  return readAreaRow(data, areaOffset).searchKeys.includes(` ${areaKey}`);
}

/** Reads `words` as a name followed by a region or country. The longest name with a match wins. */
function findRowsByNameAndArea(data: CityData, words: readonly string[], limit: number): NameRow[] {
  for (let nameWordCount = words.length - 1; nameWordCount > 0; nameWordCount--) {
    const nameKey = words.slice(0, nameWordCount).join('');
    const areaKey = words.slice(nameWordCount).join('');
    const candidates = findRowsByName(data, nameKey, MAX_AREA_CANDIDATE_COUNT);
    const rows = candidates.filter((row) => isInArea(data, row, areaKey));
    if (rows.length > 0) return rows.slice(0, limit);
  }
  return [];
}

function readMatch(data: CityData, { cityOffset, destinationOffset }: NameRow): CityMatch {
  return {
    city: readCity(data, cityOffset),
    destination: destinationOffset === null ? null : readDestinationRow(data, destinationOffset).name,
  };
}

export function queryNameIndex(data: CityData, query: string, limit: number): CityMatch[] {
  const key = toSearchKey(query);
  if (key.length > MAX_KEY_LENGTH || !isSearchKey(key)) return [];

  const nameRows = findRowsByName(data, key, limit);
  const rows = nameRows.length > 0 ? nameRows : findRowsByNameAndArea(data, foldName(query), limit);
  return rows.map((row) => readMatch(data, row));
}
