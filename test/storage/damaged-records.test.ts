import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { clearCache } from '../../src/state/actions/clear-cache.ts';
import { selectCity } from '../../src/state/actions/select-city.ts';
import { alertStatusAtom } from '../../src/state/atoms/alerts.ts';
import { comparisonAtom } from '../../src/state/atoms/cities.ts';
import { cityForecastAtom } from '../../src/state/atoms/forecast.ts';
import { historyRowsAtom } from '../../src/state/atoms/history.ts';
import { isLoadedAtom, settingsAtom } from '../../src/state/atoms/stored.ts';
import { handleAppOpened } from '../../src/state/lifecycle.ts';
import { LISBON, MADRID, OSLO } from '../support/cities.ts';
import { launchApp, openApp } from '../support/open-app.ts';
import { listFireTimes } from '../support/read-app.ts';

const SETTINGS = { sunsetAlertOn: true, sunsetThreshold: 60, tempUnit: 'F', savedCities: [OSLO, MADRID] };
const RECORD_KEYS = ['settings', 'alerts', `snapshot:${LISBON.id}`, `history:${LISBON.id}:2026-05-01`];

/** Offline, so that a request cannot replace what a launch has lost. */
async function createStoredState() {
  const { ports } = await openApp({ stub: { sunset: '08:30 PM' }, settings: SETTINGS });
  ports.weather.failure = 'offline';
  return ports;
}

function editRecord(storage, key, editData) {
  const record = JSON.parse(storage.items.get(key));
  storage.items.set(key, JSON.stringify({ ...record, data: editData(record.data) }));
}

/** Each takes the storage, a key, a random JSON value and a random natural number. */
const DAMAGE_FUNCTIONS = {
  'is cut off': (storage, key, _value, index) => {
    const text = storage.items.get(key);
    storage.items.set(key, text.slice(0, index % text.length));
  },
  'is arbitrary JSON': (storage, key, value) => storage.items.set(key, JSON.stringify(value)),
  'holds arbitrary data': (storage, key, value) => editRecord(storage, key, () => value),
  'has an unknown version': (storage, key, _value, index) =>
    storage.items.set(key, storage.items.get(key).replace('"version":1', `"version":${index + 2}`)),
  'cannot be read': (storage, key) => storage.unreadableKeys.add(key),
};

test.each(Object.entries(DAMAGE_FUNCTIONS))(
  'when a record %s, the app opens and loses nothing else',
  (_name, damageRecord) => {
    const property = fc.asyncProperty(
      fc.constantFrom(...RECORD_KEYS),
      fc.jsonValue(),
      fc.nat(),
      async (key, value, index) => {
        const ports = await createStoredState();
        const otherItems = [...ports.storage.items].filter(([otherKey]) => otherKey !== key);
        damageRecord(ports.storage, key, value, index);

        const { store } = await launchApp(ports);

        expect(store.get(isLoadedAtom)).toBe(true);
        expect(Object.fromEntries(ports.storage.items)).toMatchObject(Object.fromEntries(otherItems));
        expect(listFireTimes(ports.scheduler)).toEqual(['2026-05-03T18:30Z', '2026-05-04T18:30Z']);
      },
    );
    return fc.assert(property, { seed: 1, numRuns: 25 });
  },
);

test('with any one stored value replaced, every derived atom can still be read', () => {
  const valueArbitrary = fc.oneof(
    fc.jsonValue(),
    fc.constantFrom(0, -1, 1e14, 1e300, '0000-01-01', '9999-12-31', ''),
  );
  const property = fc.asyncProperty(
    fc.constantFrom(...RECORD_KEYS),
    valueArbitrary,
    fc.nat(),
    async (key, value, index) => {
      const ports = await createStoredState();
      const text = ports.storage.items.get(key);
      const scalars = [...text.matchAll(/(?<=":\[?)("[^"]*"|[\w.-]+)/g)];
      const { 0: scalar, index: offset } = scalars[index % scalars.length];
      ports.storage.items.set(
        key,
        text.slice(0, offset) + JSON.stringify(value) + text.slice(offset + scalar.length),
      );

      const { store } = await launchApp(ports);

      for (const atom of [cityForecastAtom, historyRowsAtom, alertStatusAtom, comparisonAtom]) {
        expect(() => store.get(atom)).not.toThrow();
      }
    },
  );
  return fc.assert(property, { seed: 1, numRuns: 150 });
});

test.each([
  ['tempUnit', 'K', { tempUnit: 'C' }],
  ['sunsetThreshold', 101, { sunsetThreshold: 70 }],
  ['savedCities', [OSLO, { id: 1 }], { savedCities: [OSLO] }],
  ['selectedCity', { ...LISBON, timeZone: 'Europe/Atlantis' }, {}],
  ['selectedCityId', 7, {}],
])('an invalid %s in the settings falls back alone', async (field, value, expectedChanges) => {
  const ports = await createStoredState();
  editRecord(ports.storage, 'settings', (settings) => ({ ...settings, [field]: value }));
  const { store } = await launchApp(ports);
  expect(store.get(settingsAtom)).toMatchObject({
    ...SETTINGS,
    selectedCityId: LISBON.id,
    selectedCity: { id: LISBON.id, timeZone: 'Europe/Lisbon' },
    ...expectedChanges,
  });
});

test('a key that the app does not know is left alone', async () => {
  const ports = await createStoredState();
  ports.storage.items.set('unknown', 'value');
  await clearCache(await launchApp(ports));
  expect(ports.storage.items.get('unknown')).toBe('value');
});

test('settings that were unreadable at launch are read on the next resume', async () => {
  const ports = await createStoredState();
  ports.storage.unreadableKeys.add('settings');
  const app = await launchApp(ports);
  ports.storage.unreadableKeys.clear();
  await handleAppOpened(app);
  expect(app.store.get(settingsAtom)).toMatchObject(SETTINGS);
});

test('selecting a city after a failed read of the settings keeps them', async () => {
  const ports = await createStoredState();
  ports.storage.unreadableKeys.add('settings');
  const app = await launchApp(ports);
  ports.storage.unreadableKeys.clear();

  await selectCity(app, LISBON);

  expect((await launchApp(ports)).store.get(settingsAtom)).toMatchObject(SETTINGS);
});
