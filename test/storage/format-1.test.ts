import { expect, test } from 'vitest';
import { createApp } from '../../src/state/app.ts';
import {
  alertRecordsAtom,
  historyDaysAtom,
  settingsAtom,
  snapshotsAtom,
} from '../../src/state/atoms/stored.ts';
import { loadState } from '../../src/state/storage/load-state.ts';
import { createFakePorts } from '../fakes/fake-ports.ts';
import { launchApp } from '../support/open-app.ts';
import { listFireTimes, readToday } from '../support/read-app.ts';
import sample from './format-1.json' with { type: 'json' };

// The sample stands for data on users' phones. If a test here fails, write a migration: see docs/storage.md.
function createSamplePorts() {
  const ports = createFakePorts({ now: '2026-05-03T12:10Z' });
  ports.weather.failure = 'offline';
  for (const [key, record] of Object.entries(sample)) ports.storage.items.set(key, JSON.stringify(record));
  return ports;
}

test('every field of every record is read', async () => {
  const app = createApp(createSamplePorts());
  await loadState(app);
  expect(app.store.get(settingsAtom)).toMatchObject(sample.settings.data);
  expect(app.store.get(alertRecordsAtom)).toMatchObject(sample.alerts.data);
  expect(app.store.get(snapshotsAtom)).toMatchObject([sample['snapshot:2267057'].data]);
  expect(app.store.get(historyDaysAtom)).toMatchObject([sample['history:2267057:2026-05-02'].data]);
});

test('the app opens offline with the stored forecast and alerts', async () => {
  const ports = createSamplePorts();
  const app = await launchApp(ports);
  expect(readToday(app).secondary).toMatchObject({ name: 'Sunset today', time: '20:30', score: 82 });
  expect(listFireTimes(ports.scheduler)).toEqual([
    '2026-05-03T18:30Z',
    '2026-05-03T20:00Z',
    '2026-05-04T04:30Z',
  ]);
});
