import type { NotificationRequest } from '../../src/domain/ports.ts';
import type { Instant } from '../../src/domain/time/instant.ts';
import { createInMemoryScheduler, type InMemoryScheduler } from './in-memory-scheduler.ts';

export interface FakeScheduler extends InMemoryScheduler {
  /** When true, scheduleNotification and cancelNotification reject and change nothing. */
  isFailing: boolean;
}

export function createFakeScheduler(now: () => Instant): FakeScheduler {
  const inMemoryScheduler = createInMemoryScheduler(now);
  const { scheduleNotification, cancelNotification } = inMemoryScheduler;
  const scheduler: FakeScheduler = Object.assign(inMemoryScheduler, {
    isFailing: false,
    async scheduleNotification(request: NotificationRequest) {
      if (scheduler.isFailing) throw new Error(`Cannot schedule id "${request.id}": isFailing is true`);
      await scheduleNotification(request);
    },
    async cancelNotification(id: string) {
      if (scheduler.isFailing) throw new Error(`Cannot cancel id "${id}": isFailing is true`);
      await cancelNotification(id);
    },
  });
  return scheduler;
}
