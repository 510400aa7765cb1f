import type {
  NotificationAccess,
  NotificationRequest,
  Permission,
  Scheduler,
  Unsubscribe,
} from '../../src/domain/ports.ts';
import type { Instant } from '../../src/domain/time/instant.ts';
import { createEmitter } from './emitter.ts';

export interface InMemoryScheduler extends Scheduler {
  /** What system settings currently allow. */
  access: NotificationAccess;
  /** The user's answer to the permission prompt. */
  promptAnswer: Permission;
  /** Lists the pending notifications, earliest first. */
  listPending(): NotificationRequest[];
  /** Removes and returns the notifications whose fire time has come. */
  deliverDue(): NotificationRequest[];
  tapNotification(): void;
  onChange(listener: () => void): Unsubscribe;
}

export function createInMemoryScheduler(now: () => Instant): InMemoryScheduler {
  const pending = new Map<string, NotificationRequest>();
  const changes = createEmitter();
  const taps = createEmitter();

  const scheduler: InMemoryScheduler = {
    isSupported: true,
    access: { permission: 'unknown', hasExactAlarms: true, isNightBeforeBlocked: false },
    promptAnswer: 'granted',
    getAccess: async () => scheduler.access,
    async requestPermission() {
      if (scheduler.access.permission === 'unknown') scheduler.access.permission = scheduler.promptAnswer;
    },
    async requestExactAlarms() {
      scheduler.access.hasExactAlarms = true;
    },
    openSystemSettings: async () => undefined,
    getPendingIds: async () => [...pending.keys()],
    async scheduleNotification(request) {
      if (request.fireAt <= now())
        throw new Error(`fireAt ${request.fireAt} of "${request.id}" is in the past`);
      pending.set(request.id, request);
      changes.emit();
    },
    async cancelNotification(id) {
      if (pending.delete(id)) changes.emit();
    },
    onTap: taps.subscribe,
    listPending: () => [...pending.values()].sort((a, b) => a.fireAt - b.fireAt),
    deliverDue() {
      const due = scheduler.listPending().filter(({ fireAt }) => fireAt <= now());
      for (const { id } of due) pending.delete(id);
      if (due.length > 0) changes.emit();
      return due;
    },
    tapNotification: taps.emit,
    onChange: changes.subscribe,
  };
  return scheduler;
}
