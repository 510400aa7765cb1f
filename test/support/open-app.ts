import type { City } from '../../src/domain/cities/city.ts';
import type { Ports } from '../../src/domain/ports.ts';
import type { Settings } from '../../src/domain/settings.ts';
import { changeSettings } from '../../src/state/actions/change-settings.ts';
import { selectCity } from '../../src/state/actions/select-city.ts';
import { createApp, type App } from '../../src/state/app.ts';
import { handleAppOpened } from '../../src/state/lifecycle.ts';
import { createFakePorts } from '../fakes/fake-ports.ts';
import { LISBON } from './cities.ts';
import type { WeatherStub } from './responses.ts';

interface Scenario {
  /** Null leaves the app on its first run. */
  city?: City | null;
  now?: string;
  stub?: WeatherStub;
  settings?: Partial<Settings>;
}

/** Starts a new process on `ports`: nothing in memory carries over. */
export async function launchApp(ports: Ports): Promise<App> {
  const app = createApp(ports);
  await handleAppOpened(app);
  return app;
}

/** Installs the app, selects `city` and applies `settings`, all through the real actions. */
export async function openApp({
  city = LISBON,
  now = '2026-05-03T12:00Z',
  stub = {},
  settings,
}: Scenario = {}) {
  const ports = createFakePorts({ now });
  ports.weather.stub = stub;
  const app = await launchApp(ports);
  if (city) await selectCity(app, city);
  if (settings) await changeSettings(app, settings);
  return { app, store: app.store, ports, ...ports };
}
