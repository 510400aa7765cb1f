import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createScheduler } from '../../../src/adapters/scheduler.ts';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getExactAlarmPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));
const notifications = jest.mocked(Notifications);

const NOW = Date.parse('2026-05-03T12:00Z');
const ALERT = {
  id: '2267057:2026-05-03:sunset',
  fireAt: Date.parse('2026-05-03T18:30Z'),
  title: 'Best chance of colour',
  body: 'Sunset in 1 hour in Lisbon · score 82',
  channel: 'event',
};
const EXPECTED_CHANNEL_IDS = Platform.select({ android: ['event', 'nightBefore'], ios: [] });

/** Returns an array that receives the ids of the channels that exist when `mockFunction` is called. */
function recordChannelIdsAtCall(mockFunction) {
  const channelIds = [];
  mockFunction.mockImplementation(async () => {
    channelIds.push(...notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id));
  });
  return channelIds;
}

async function scheduleAndGetRequest(alert) {
  await createScheduler().scheduleNotification(alert);
  return notifications.scheduleNotificationAsync.mock.lastCall[0];
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: NOW });
  notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted', canAskAgain: true });
  notifications.getExactAlarmPermissionsAsync.mockResolvedValue({ granted: true });
});

describe('scheduling', () => {
  test('sends the id, the text and a date trigger on the channel', async () => {
    expect(await scheduleAndGetRequest(ALERT)).toMatchObject({
      identifier: ALERT.id,
      content: { title: ALERT.title, body: ALERT.body, sound: true },
      trigger: { type: 'date', date: ALERT.fireAt, channelId: 'event' },
    });
  });

  test.each([
    ['event', 'timeSensitive'],
    ['nightBefore', 'active'],
  ])('the %s channel has the interruption level %s', async (channel, interruptionLevel) => {
    const { content } = await scheduleAndGetRequest({ ...ALERT, channel });

    expect(content.interruptionLevel).toBe(interruptionLevel);
  });

  test('moves a fire time that has just passed into the future', async () => {
    const { trigger } = await scheduleAndGetRequest({ ...ALERT, fireAt: NOW - 1 });

    expect(trigger.date).toBeGreaterThan(NOW + 1000);
  });

  test('rejects a fire time that passed a minute ago', async () => {
    await expect(createScheduler().scheduleNotification({ ...ALERT, fireAt: NOW - 60_000 })).rejects.toThrow(
      'has passed',
    );
  });

  test('creates the Android channels before scheduling', async () => {
    const channelIds = recordChannelIdsAtCall(notifications.scheduleNotificationAsync);

    await createScheduler().scheduleNotification(ALERT);

    expect(channelIds).toEqual(EXPECTED_CHANNEL_IDS);
  });

  test('lists pending notifications by id', async () => {
    notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: ALERT.id }]);

    expect(await createScheduler().getPendingIds()).toEqual([ALERT.id]);
  });

  test('cancels one notification by id', async () => {
    await createScheduler().cancelNotification(ALERT.id);

    expect(notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(ALERT.id);
  });
});

describe('access', () => {
  test.each([
    ['a granted permission', { status: 'granted', canAskAgain: true }, 'granted'],
    ['a fresh install on iOS', { status: 'undetermined', canAskAgain: true }, 'unknown'],
    ['a fresh install on Android 13', { status: 'denied', canAskAgain: true }, 'unknown'],
    ['a final refusal', { status: 'denied', canAskAgain: false }, 'denied'],
  ])('maps %s, %j, to %s', async (_, response, permission) => {
    notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await createScheduler().getAccess()).toMatchObject({ permission });
  });

  test('reports a refused prompt as denied, although Android would prompt again', async () => {
    notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
    const scheduler = createScheduler();

    await scheduler.requestPermission();

    expect(await scheduler.getAccess()).toMatchObject({ permission: 'denied' });
  });

  test('reports a blocked event channel as denied, on Android only', async () => {
    notifications.getNotificationChannelAsync.mockResolvedValue({
      importance: notifications.AndroidImportance.NONE,
    });

    const { permission } = await createScheduler().getAccess();

    expect(permission).toBe(Platform.select({ android: 'denied', ios: 'granted' }));
  });

  test('reports a blocked night-before channel, on Android only', async () => {
    const { NONE, HIGH } = notifications.AndroidImportance;
    notifications.getNotificationChannelAsync.mockImplementation(async (channelId) => ({
      importance: channelId === 'nightBefore' ? NONE : HIGH,
    }));

    expect(await createScheduler().getAccess()).toMatchObject({
      permission: 'granted',
      isNightBeforeBlocked: Platform.OS === 'android',
    });
  });

  test('reports that exact alarms are not allowed', async () => {
    notifications.getExactAlarmPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await createScheduler().getAccess()).toMatchObject({
      permission: 'granted',
      hasExactAlarms: false,
    });
  });

  test('creates the Android channels before prompting', async () => {
    notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
    const channelIds = recordChannelIdsAtCall(notifications.requestPermissionsAsync);

    await createScheduler().requestPermission();

    expect(notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
    expect(channelIds).toEqual(EXPECTED_CHANNEL_IDS);
  });

  test.each([
    { status: 'granted', canAskAgain: true },
    { status: 'denied', canAskAgain: false },
  ])('does not prompt when the permission is %j', async (response) => {
    notifications.getPermissionsAsync.mockResolvedValue(response);

    await createScheduler().requestPermission();

    expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('taps', () => {
  test('reports a tap while the app runs', () => {
    const listener = jest.fn();
    createScheduler().onTap(listener);
    const [emitResponse] = notifications.addNotificationResponseReceivedListener.mock.lastCall;

    emitResponse({});

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports the tap that launched the app once', () => {
    notifications.getLastNotificationResponse.mockReturnValue({});
    notifications.clearLastNotificationResponse.mockImplementation(() => {
      notifications.getLastNotificationResponse.mockReturnValue(null);
    });
    const scheduler = createScheduler();
    const listener = jest.fn();

    scheduler.onTap(listener);
    scheduler.onTap(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
