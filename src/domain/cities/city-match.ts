import type { City } from './city.ts';

export interface CityMatch {
  city: City;
  /** The park, lake or district that matched the query, or null when a name of the city itself did. */
  destination: string | null;
}
