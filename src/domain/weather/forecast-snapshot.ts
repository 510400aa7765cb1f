import * as v from 'valibot';
import { DAY_MS, InstantSchema, type Instant } from '../time/instant.ts';
import { getMidnight, LocalDateSchema } from '../time/local-date.ts';
import { toInstant, UtcOffsetsSchema, type UtcOffsets } from '../time/utc-offsets.ts';
import { CelsiusSchema, EventWeatherSchema, NonNegativeSchema, PercentSchema } from './event-weather.ts';

export const ForecastSnapshotSchema = v.object({
  cityId: v.string(),
  /** When the app received the response. Every freshness rule uses it. */
  fetchedAt: InstantSchema,
  /** When the backend received the weather from its provider. It is only displayed. */
  sourceFetchedAt: v.nullable(InstantSchema),
  /** Text that the backend asks the app to display beside its data. */
  sourceNotice: v.nullable(v.string()),
  /** The backend's offsets over `dates`, which take precedence over the bundled zone table. */
  utcOffsets: v.nullable(UtcOffsetsSchema),
  currentTempC: v.nullable(CelsiusSchema),
  currentCloudPct: v.nullable(PercentSchema),
  currentVisKm: v.nullable(NonNegativeSchema),
  /** The dates that the response covers. An event missing on one of them does not occur. */
  dates: v.pipe(v.array(LocalDateSchema), v.nonEmpty()),
  events: v.array(EventWeatherSchema),
});
export type ForecastSnapshot = v.InferOutput<typeof ForecastSnapshotSchema>;

/** The midnight that ends the last date of the snapshot. */
export function getSnapshotEnd({ dates }: ForecastSnapshot, offsets: UtcOffsets): Instant {
  return toInstant(Math.max(...dates.map(getMidnight)) + DAY_MS, offsets);
}

export function findSnapshot(
  snapshots: readonly ForecastSnapshot[],
  cityId: string,
): ForecastSnapshot | null {
  return snapshots.find((snapshot) => snapshot.cityId === cityId) ?? null;
}
