/**
 * The format of cities.generated.json. Its tables are strings of delimited rows, so loading it allocates
 * nothing per city and a lookup decodes only the rows that it needs. A row is referenced by its offset
 * in the string.
 */
export interface CityData {
  /** Rows of `id|name|lat|lon|area offset`, grouped by grid cell. */
  cities: string;
  /** Rows of `region|country|time zone|search keys`, with a space before each key. */
  areas: string;
  /** Rows of `name|area offset`. */
  destinations: string;
  /** City offsets as the fields of one row, largest population first. */
  populationIndex: string;
  /** By grid cell, the start and end offsets of its rows in `cities`. */
  gridIndex: Record<string, number[]>;
  /** By first character, rows of `search key|name kind|city offset[|destination offset]` in rank order. */
  nameIndex: Record<string, string>;
}

export const NAME_KIND = {
  /** The displayed name, or another main name in GeoNames: Cologne, Köln, Koeln. */
  primary: 'p',
  /** The displayed name from its second or a later word. */
  suffix: 's',
  /** A local, foreign or former name. */
  alternate: 'a',
  /** The country or region, for its largest places only. */
  area: 'r',
} as const;
