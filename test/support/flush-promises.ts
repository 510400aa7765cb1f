import { setImmediate } from 'node:timers/promises';

/** The fakes use no timers, so every action has finished or awaits a held response after one macrotask. */
export function flushPromises(): Promise<void> {
  return setImmediate();
}
