import { start } from './start.tsx';
import { getBackendUrl } from './adapters/backend-url.ts';
import { createPorts } from './adapters/create-ports.ts';
import { registerServiceWorker } from './adapters/service-worker';

start(createPorts(getBackendUrl()));
registerServiceWorker();
