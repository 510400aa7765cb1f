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
const MAX_AREA_CANDIDATE_COUNT = 200;

/** Lazily yields the rows that match `key` in rank order, so that a short key does not scan its whole table. */
function* rankNameRows(data: CityData, key: string): Generator<NameRow> {
  const nameTable = data.nameIndex[key.charAt(0)] ?? '';
  const tiers: { prefix: string; kinds: string[] }[] = [
    { prefix: key + FIELD_DELIMITER, kinds: [NAME_KIND.displayed, NAME_KIND.alternate] },
    { prefix: key, kinds: [NAME_KIND.displayed, NAME_KIND.suffix] },
    { prefix: key, kinds: [NAME_KIND.alternate] },
  ];
  for (const { prefix, kinds } of tiers) {
    for (const offset of findRowOffsets(nameTable, prefix)) {
      const row = readNameRow(nameTable, offset);
      if (kinds.includes(row.kind)) yield row;
    }
  }
}

/** The highest-ranked row of each of the first `limit` cities that match `key`. */
function findRowsByName(data: CityData, key: string, limit: number): NameRow[] {
  const rowsByCityOffset = new Map<number, NameRow>();
  for (const row of rankNameRows(data, key)) {
    if (rowsByCityOffset.size >= limit) break;
    if (!rowsByCityOffset.has(row.cityOffset)) rowsByCityOffset.set(row.cityOffset, row);
  }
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
