import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundTask } from '../domain/ports.ts';

const TASK_NAME = 'refresh-forecast';
/** A lower bound. An installed app keeps its old interval until the task is unregistered. */
const MIN_INTERVAL_MINUTES = 60;

export const backgroundTask: BackgroundTask = {
  defineHandler(handler) {
    defineTask(TASK_NAME, async () => {
      try {
        await handler();
        return BackgroundTaskResult.Success;
      } catch (error) {
        console.error(`Background task ${TASK_NAME} failed.`, error);
        return BackgroundTaskResult.Failed;
      }
    });
  },

  // Both calls are idempotent.
  setRegistered: (isRegistered) =>
    isRegistered
      ? registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES })
      : unregisterTaskAsync(TASK_NAME),
};
