import type { CityData } from './city-data.ts';
import type { City, Coordinates } from './city.ts';
import { decodeOffset, decodeText, readRow } from './string-table.ts';

interface CityRow extends Coordinates {
  id: string;
  name: string;
  areaOffset: number;
}

interface AreaRow {
  region: string;
  country: string;
  timeZone: string;
  searchKeys: string;
}

interface DestinationRow {
  name: string;
  areaOffset: number;
}

export interface NameRow {
  kind: string;
  cityOffset: number;
  destinationOffset: number | null;
}

export function readCityRow(data: CityData, offset: number): CityRow {
  const [id = '', name = '', lat, lon, areaOffset = ''] = readRow(data.cities, offset);
  return {
    id,
    name: decodeText(name),
    lat: Number(lat),
    lon: Number(lon),
    areaOffset: decodeOffset(areaOffset),
  };
}

export function readAreaRow(data: CityData, offset: number): AreaRow {
  const [region = '', country = '', timeZone = '', searchKeys = ''] = readRow(data.areas, offset);
  return { region: decodeText(region), country, timeZone, searchKeys };
}

export function readDestinationRow(data: CityData, offset: number): DestinationRow {
  const [name = '', areaOffset = ''] = readRow(data.destinations, offset);
  return { name: decodeText(name), areaOffset: decodeOffset(areaOffset) };
}

export function readNameRow(nameTable: string, offset: number): NameRow {
  const [, kind = '', cityOffset = '', destinationOffset] = readRow(nameTable, offset);
  return {
    kind,
    cityOffset: decodeOffset(cityOffset),
    destinationOffset: destinationOffset === undefined ? null : decodeOffset(destinationOffset),
  };
}

/** Joins the city row at `offset` with its area row. */
export function readCity(data: CityData, offset: number): City {
  const { id, name, lat, lon, areaOffset } = readCityRow(data, offset);
  const { region, country, timeZone } = readAreaRow(data, areaOffset);
  return { id, name, region, country, lat, lon, timeZone };
}
