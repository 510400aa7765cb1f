import type { BackgroundTask } from '../domain/ports.ts';

/** A browser schedules no alerts, so it has none to rebuild in the background. */
export const backgroundTask: BackgroundTask = {
  defineHandler: () => {},
  setRegistered: async () => {},
};
