import type { Ports } from '../../src/domain/ports.ts';
import { createFakeBackgroundTask } from './fake-background-task.ts';
import { createFakeClock } from './fake-clock.ts';
import { createFakeLocator } from './fake-locator.ts';
import { createFakeNetworkMonitor } from './fake-network-monitor.ts';
import { createFakeScheduler } from './fake-scheduler.ts';
import { createFakeSharer } from './fake-sharer.ts';
import { createFakeWeatherClient } from './fake-weather-client.ts';
import { createInMemoryStorage } from './in-memory-storage.ts';

export type FakePorts = ReturnType<typeof createFakePorts>;

/** A fresh install with a working backend. `now` is an ISO 8601 time with an offset. */
export function createFakePorts({ now }: { now: string }) {
  const clock = createFakeClock(now);
  return {
    weather: createFakeWeatherClient(clock.now),
    scheduler: createFakeScheduler(clock.now),
    backgroundTask: createFakeBackgroundTask(),
    locator: createFakeLocator(),
    storage: createInMemoryStorage(),
    clock,
    network: createFakeNetworkMonitor(),
    sharer: createFakeSharer(),
  } satisfies Ports;
}
