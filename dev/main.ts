import { Platform } from 'react-native';
import { start } from '../src/start.tsx';
import { getDevelopmentBackendUrl } from '../src/adapters/backend-url.ts';
import { createPorts } from '../src/adapters/create-ports.ts';
import { registerServiceWorker } from '../src/adapters/service-worker';
import { createInMemoryScheduler } from '../test/fakes/in-memory-scheduler.ts';
import { mountAlertPanel } from './alert-panel.ts';

if (Platform.OS === 'web') {
  // The fixture server serves an exported build itself.
  const ports = createPorts(__DEV__ ? getDevelopmentBackendUrl() : location.origin);
  const scheduler = createInMemoryScheduler(ports.clock.now);
  // A phone remembers the permission over a restart, but this scheduler does not.
  scheduler.access.permission = 'granted';
  mountAlertPanel(scheduler);
  start({ ...ports, scheduler });
  registerServiceWorker();
} else {
  start(createPorts(getDevelopmentBackendUrl()));
}
