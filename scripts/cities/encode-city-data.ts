import type { CityData } from '../../src/domain/cities/city-data.ts';
import { getCellId } from '../../src/domain/cities/grid.ts';
import { encodeOffset, FIELD_DELIMITER } from '../../src/domain/cities/string-table.ts';
import { buildAreaEntries } from './area-entries.ts';
import { listNameEntries, type NameEntry } from './name-entries.ts';
import { compareByPopulation, type ListedPlace, type Place } from './place.ts';
import { listAreaKeys } from './search-keys.ts';
import { StringTableBuilder } from './string-table-builder.ts';

type Tables = Record<'cities' | 'areas' | 'destinations', StringTableBuilder>;

interface StoredPlace extends ListedPlace {
  startOffset: number;
  endOffset: number;
}

function addAreaRow(tables: Tables, place: Place): number {
  const searchKeys = listAreaKeys(place).map((key) => ` ${key}`);
  return tables.areas.addRow([place.region, place.country, place.timeZone, searchKeys.join('')]);
}

function addDestinationRow(tables: Tables, destination: Place): number {
  return tables.destinations.addRow([destination.name, encodeOffset(addAreaRow(tables, destination))]);
}

function addCityRow(tables: Tables, place: ListedPlace): StoredPlace {
  const { id, name, lat, lon } = place;
  const areaOffset = encodeOffset(addAreaRow(tables, place));
  const startOffset = tables.cities.addRow([id, name, String(lat), String(lon), areaOffset]);
  return { ...place, startOffset, endOffset: tables.cities.text.length };
}

function buildPopulationIndex(places: readonly StoredPlace[]): CityData['populationIndex'] {
  return [...places]
    .sort(compareByPopulation)
    .map(({ startOffset }) => encodeOffset(startOffset))
    .join(FIELD_DELIMITER);
}

function buildGridIndex(placesInCellOrder: readonly StoredPlace[]): CityData['gridIndex'] {
  const gridIndex: CityData['gridIndex'] = {};
  for (const place of placesInCellOrder) {
    const cellId = getCellId(place);
    gridIndex[cellId] = [gridIndex[cellId]?.[0] ?? place.startOffset, place.endOffset];
  }
  return gridIndex;
}

function buildNameIndex(tables: Tables, places: readonly StoredPlace[]): CityData['nameIndex'] {
  const areaEntries = buildAreaEntries(places);
  const listEntries = (place: StoredPlace): NameEntry[] => [
    ...listNameEntries(place),
    ...(areaEntries.get(place.id) ?? []),
  ];
  const entries = places
    .flatMap((place) => listEntries(place).map((entry) => ({ ...entry, cityOffset: place.startOffset })))
    .sort((first, second) => second.weight - first.weight);

  const tablesByInitial: Record<string, StringTableBuilder> = {};
  for (const { key, kind, cityOffset, destination } of entries) {
    const offsets = destination ? [cityOffset, addDestinationRow(tables, destination)] : [cityOffset];
    const nameTable = (tablesByInitial[key.charAt(0)] ??= new StringTableBuilder());
    nameTable.addRow([key, kind, ...offsets.map(encodeOffset)]);
  }
  return Object.fromEntries(Object.entries(tablesByInitial).map(([initial, { text }]) => [initial, text]));
}

export function encodeCityData(places: readonly ListedPlace[]): CityData {
  const tables: Tables = {
    cities: new StringTableBuilder(),
    areas: new StringTableBuilder(),
    destinations: new StringTableBuilder(),
  };
  const storedPlaces = [...places]
    .sort((first, second) => getCellId(first) - getCellId(second) || Number(first.id) - Number(second.id))
    .map((place) => addCityRow(tables, place));
  const nameIndex = buildNameIndex(tables, storedPlaces);
  return {
    cities: tables.cities.text,
    areas: tables.areas.text,
    destinations: tables.destinations.text,
    populationIndex: buildPopulationIndex(storedPlaces),
    gridIndex: buildGridIndex(storedPlaces),
    nameIndex,
  };
}
