import { beforeEach, expect, jest, test } from '@jest/globals';
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { backgroundTask } from '../../../src/adapters/background-task.ts';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

function defineHandler(handler = async () => {}) {
  backgroundTask.defineHandler(handler);
  const [taskName, runTask] = defineTask.mock.lastCall;
  return { taskName, runTask };
}

beforeEach(() => {
  jest.clearAllMocks();
});

test('a run reports success after the handler has finished', async () => {
  const handler = jest.fn(async () => {});

  expect(await defineHandler(handler).runTask()).toBe(BackgroundTaskResult.Success);
  expect(handler).toHaveBeenCalledTimes(1);
});

test('a run reports failure when the handler rejects', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const { runTask } = defineHandler(() => Promise.reject(new Error('Storage is full')));

  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
});

test('registers the defined task with an interval in minutes', async () => {
  const { taskName } = defineHandler();

  await backgroundTask.setRegistered(true);

  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 60 });
});

test('unregisters the defined task', async () => {
  const { taskName } = defineHandler();

  await backgroundTask.setRegistered(false);

  expect(unregisterTaskAsync).toHaveBeenCalledWith(taskName);
});
