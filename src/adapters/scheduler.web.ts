import type { Scheduler } from '../domain/ports.ts';

/** A browser cannot show a notification at a set time after its page has closed. */
export function createScheduler(): Scheduler {
  return {
    isSupported: false,
    getAccess: async () => ({ permission: 'unknown', hasExactAlarms: true, isNightBeforeBlocked: false }),
    requestPermission: async () => {},
    requestExactAlarms: async () => {},
    openSystemSettings: async () => {},
    getPendingIds: async () => [],
    scheduleNotification: async () => {},
    cancelNotification: async () => {},
    onTap: () => () => {},
  };
}
