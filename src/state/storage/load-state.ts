import * as v from 'valibot';
import { ScheduledAlertSchema } from '../../domain/alerts/scheduled-alert.ts';
import { SettingsSchema, type Settings } from '../../domain/settings.ts';
import { createValidItemsSchema } from '../../domain/valid-items-schema.ts';
import { ForecastSnapshotSchema } from '../../domain/weather/forecast-snapshot.ts';
import { HistoryDaySchema } from '../../domain/weather/history-day.ts';
import type { App } from '../app.ts';
import { hasSelectedCityAtom } from '../atoms/settings.ts';
import {
  alertRecordsAtom,
  historyDaysAtom,
  isLoadedAtom,
  settingsAtom,
  snapshotsAtom,
} from '../atoms/stored.ts';
import { importCityCatalog } from '../city-catalog.ts';
import {
  ALERTS_KEY,
  decodeRecord,
  HISTORY_KEY_PREFIX,
  SETTINGS_KEY,
  SNAPSHOT_KEY_PREFIX,
} from './record-format.ts';

/**
 * Reads the stored records into their atoms, and drops each unreadable record alone.
 * It does nothing once a city is selected. Until then every call reads again, because storage
 * can be unavailable to a background launch on a locked phone.
 */
export function loadState(app: App): Promise<void> {
  const { store } = app;
  return app.storageQueue(async () => {
    if (store.get(hasSelectedCityAtom)) return;
    const [settings, alertRecords, snapshots, historyDays] = await Promise.all([
      readSettings(app),
      readRecord(app, ALERTS_KEY, createValidItemsSchema(ScheduledAlertSchema)),
      readRecordsByPrefix(app, SNAPSHOT_KEY_PREFIX, ForecastSnapshotSchema),
      readRecordsByPrefix(app, HISTORY_KEY_PREFIX, HistoryDaySchema),
    ]);
    // The user may have selected a city during the read.
    if (store.get(hasSelectedCityAtom)) return;

    store.set(alertRecordsAtom, alertRecords ?? []);
    store.set(snapshotsAtom, snapshots);
    store.set(historyDaysAtom, historyDays);
    if (settings) store.set(settingsAtom, settings);
    store.set(isLoadedAtom, true);
  });
}

/** When only one of `selectedCity` and `selectedCityId` is invalid, it is restored from the other. */
async function readSettings(app: App): Promise<Settings | null> {
  const settings = await readRecord(app, SETTINGS_KEY, SettingsSchema);
  if (settings?.selectedCity) {
    const selectedCityId = settings.selectedCity.id;
    return settings.selectedCityId === selectedCityId ? settings : { ...settings, selectedCityId };
  }
  if (!settings?.selectedCityId) return settings;
  const catalog = await importCityCatalog();
  return { ...settings, selectedCity: catalog?.findCityById(settings.selectedCityId) ?? null };
}

async function readRecordsByPrefix<Data>(
  app: App,
  prefix: string,
  schema: v.GenericSchema<unknown, Data>,
): Promise<Data[]> {
  const allKeys = await app.ports.storage.getAllKeys().catch(() => []);
  const keys = allKeys.filter((key) => key.startsWith(prefix));
  const records = await Promise.all(keys.map((key) => readRecord(app, key, schema)));
  return records.filter((record) => record !== null);
}

async function readRecord<Data>(
  app: App,
  key: string,
  schema: v.GenericSchema<unknown, Data>,
): Promise<Data | null> {
  app.unreadableKeys.delete(key);
  const text = await app.ports.storage.getItem(key).catch(() => {
    app.unreadableKeys.add(key);
    return null;
  });
  const record = decodeRecord(text, schema);
  // An invalid record is registered too, so that the next save removes or replaces it.
  app.savedRecords.set(key, record);
  return record;
}
