import * as v from 'valibot';
import { isKnownZone } from '../time/zone-table.ts';

export interface Coordinates {
  lat: number;
  lon: number;
}

export const CitySchema = v.object({
  /** The GeoNames id, which is stable across versions of the city list. */
  id: v.pipe(v.string(), v.nonEmpty()),
  name: v.pipe(v.string(), v.nonEmpty()),
  /** The first-level administrative division, or an empty string. */
  region: v.string(),
  /** ISO 3166-1 alpha-2. */
  country: v.pipe(v.string(), v.length(2)),
  lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  lon: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
  timeZone: v.pipe(v.string(), v.check(isKnownZone)),
});
export type City = v.InferOutput<typeof CitySchema>;
