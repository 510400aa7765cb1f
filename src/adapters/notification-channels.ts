import {
  AndroidImportance,
  getNotificationChannelAsync,
  setNotificationChannelAsync,
  type NotificationChannelInput,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type { NotificationRequest } from '../domain/ports.ts';

/** The keys are Android channel ids. Once a channel exists, only its name and description can change. */
const CHANNELS: Record<NotificationRequest['channel'], NotificationChannelInput> = {
  event: {
    name: 'Sunrise and sunset alerts',
    description: 'One hour before a sunrise or sunset that reaches your threshold.',
    importance: AndroidImportance.HIGH,
    enableVibrate: true,
  },
  nightBefore: {
    name: 'Night-before notices',
    description: 'In the evening, when the coming sunrise reaches your threshold.',
    importance: AndroidImportance.HIGH,
    enableVibrate: true,
  },
};

/** Idempotent. */
export async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Promise.all(
    Object.entries(CHANNELS).map(([id, channel]) => setNotificationChannelAsync(id, channel)),
  );
}

/** An Android user can turn off one channel while the app's permission stays granted. */
export async function isChannelBlocked(channelId: NotificationRequest['channel']): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await getNotificationChannelAsync(channelId);
  return channel?.importance === AndroidImportance.NONE;
}
