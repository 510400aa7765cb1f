import type { App } from '../app.ts';
import { hasSelectedCityAtom } from '../atoms/settings.ts';
import { alertRecordsAtom, historyDaysAtom, settingsAtom, snapshotsAtom } from '../atoms/stored.ts';
import { ALERTS_KEY, encodeRecord, getHistoryKey, getSnapshotKey, SETTINGS_KEY } from './record-format.ts';

/**
 * Makes storage equal to the stored atoms, writing only the records that changed.
 * A failed write stays a change, so the next call retries it. Resolves to the keys that failed.
 */
export function saveState(app: App): Promise<string[]> {
  return app.storageQueue(async () => {
    // Without a city the atoms may hold defaults after a failed read, which must not replace stored data.
    if (!app.store.get(hasSelectedCityAtom)) return [];

    const records = collectRecords(app);
    // Removals come first, because they may free the space that a write needs.
    const removedKeys = [...app.savedRecords.keys()].filter((key) => !records.has(key));
    const changedKeys = [...records.keys()].filter((key) => records.get(key) !== app.savedRecords.get(key));

    const failedKeys: string[] = [];
    for (const key of removedKeys) await removeRecord(app, key).catch(() => failedKeys.push(key));
    for (const key of changedKeys)
      await writeRecord(app, key, records.get(key)).catch(() => failedKeys.push(key));
    return failedKeys;
  });
}

function collectRecords({ store }: App): Map<string, unknown> {
  const records = new Map<string, unknown>();
  records.set(SETTINGS_KEY, store.get(settingsAtom));
  records.set(ALERTS_KEY, store.get(alertRecordsAtom));
  for (const snapshot of store.get(snapshotsAtom)) records.set(getSnapshotKey(snapshot), snapshot);
  for (const day of store.get(historyDaysAtom)) records.set(getHistoryKey(day), day);
  return records;
}

async function writeRecord({ ports, savedRecords }: App, key: string, record: unknown): Promise<void> {
  await ports.storage.setItem(key, encodeRecord(record));
  savedRecords.set(key, record);
}

async function removeRecord({ ports, savedRecords }: App, key: string): Promise<void> {
  await ports.storage.removeItem(key);
  savedRecords.delete(key);
}
