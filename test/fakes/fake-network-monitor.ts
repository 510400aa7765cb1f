import type { NetworkMonitor } from '../../src/domain/ports.ts';
import { createEmitter } from './emitter.ts';

/** To make requests fail, set `failure` on the weather client. */
export interface FakeNetworkMonitor extends NetworkMonitor {
  reportsConnection: boolean;
  emitReconnect(): void;
}

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const reconnects = createEmitter();
  const monitor: FakeNetworkMonitor = {
    reportsConnection: true,
    isConnected: async () => monitor.reportsConnection,
    onReconnect: reconnects.subscribe,
    emitReconnect: reconnects.emit,
  };
  return monitor;
}
