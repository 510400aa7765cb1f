import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import type { Permission, Scheduler } from '../domain/ports.ts';
import { SECOND_MS } from '../domain/time/instant.ts';
import { createChannels, isChannelBlocked } from './notification-channels.ts';

/** For a date that is not in the future, Android deletes the pending notification and iOS rejects. */
const MIN_TRIGGER_DELAY_MS = 2 * SECOND_MS;

export function createScheduler(): Scheduler {
  let hasPrompted = false;

  async function getPermission(): Promise<Permission> {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === 'granted') return (await isChannelBlocked('event')) ? 'denied' : 'granted';
    // Android 13+ reports 'denied' with canAskAgain both on a fresh install and after one refusal.
    return canAskAgain && !hasPrompted ? 'unknown' : 'denied';
  }

  return {
    isSupported: true,

    async getAccess() {
      const [permission, exactAlarms, isNightBeforeBlocked] = await Promise.all([
        getPermission(),
        Notifications.getExactAlarmPermissionsAsync(),
        isChannelBlocked('nightBefore'),
      ]);
      return { permission, hasExactAlarms: exactAlarms.granted, isNightBeforeBlocked };
    },

    async requestPermission() {
      // Android 13+ shows no prompt until a channel exists.
      await createChannels();
      const { status, canAskAgain } = await Notifications.getPermissionsAsync();
      if (status === 'granted' || !canAskAgain) return;
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      hasPrompted = true;
    },

    async requestExactAlarms() {
      await Notifications.requestExactAlarmPermissionsAsync();
    },

    openSystemSettings: () => Linking.openSettings(),

    async getPendingIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },

    async scheduleNotification({ id, fireAt, title, body, channel }) {
      await createChannels();
      // The process can be suspended between planning a notification and this call.
      const now = Date.now();
      if (fireAt < now - MIN_TRIGGER_DELAY_MS) throw new RangeError(`fireAt ${fireAt} of "${id}" has passed`);

      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          sound: true,
          interruptionLevel: channel === 'event' ? 'timeSensitive' : 'active',
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: Math.max(fireAt, now + MIN_TRIGGER_DELAY_MS),
          channelId: channel,
        },
      });
    },

    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),

    onTap(listener) {
      function handleTap(): void {
        Notifications.clearLastNotificationResponse();
        listener();
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
      // The tap that launched the app precedes any subscription.
      if (Notifications.getLastNotificationResponse()) handleTap();
      return () => subscription.remove();
    },
  };
}
