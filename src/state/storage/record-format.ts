import * as v from 'valibot';
import type { ForecastSnapshot } from '../../domain/weather/forecast-snapshot.ts';
import type { HistoryDay } from '../../domain/weather/history-day.ts';

// docs/storage.md describes this format and how to change it.
const FORMAT_VERSION = 1;

export const SETTINGS_KEY = 'settings';
export const ALERTS_KEY = 'alerts';
export const SNAPSHOT_KEY_PREFIX = 'snapshot:';
export const HISTORY_KEY_PREFIX = 'history:';

export function getSnapshotKey({ cityId }: ForecastSnapshot): string {
  return `${SNAPSHOT_KEY_PREFIX}${cityId}`;
}

export function getHistoryKey({ cityId, date }: HistoryDay): string {
  return `${HISTORY_KEY_PREFIX}${cityId}:${date}`;
}

export function encodeRecord(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Returns null when `text` is not JSON, has an unknown version or does not match `schema`. */
export function decodeRecord<Data>(text: string | null, schema: v.GenericSchema<unknown, Data>): Data | null {
  const envelope = v.pipe(
    v.string(),
    v.parseJson(),
    v.object({ version: v.literal(FORMAT_VERSION), data: schema }),
  );
  const result = v.safeParse(envelope, text);
  return result.success ? result.output.data : null;
}
