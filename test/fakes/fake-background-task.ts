import type { BackgroundTask } from '../../src/domain/ports.ts';

export interface FakeBackgroundTask extends BackgroundTask {
  isRegistered: boolean;
  handler: (() => Promise<void>) | null;
}

export function createFakeBackgroundTask(): FakeBackgroundTask {
  const task: FakeBackgroundTask = {
    isRegistered: false,
    handler: null,
    defineHandler(handler) {
      task.handler = handler;
    },
    async setRegistered(isRegistered) {
      task.isRegistered = isRegistered;
    },
  };
  return task;
}
