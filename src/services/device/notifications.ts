import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { createQueue } from '../../lib/queue';
import type { LocalNotification, Notifications } from '../notifications';
import type { Clock } from '../system';

const CHANNEL_ID = 'reminders';
/** iOS rounds a time down to the second, and throws if that has passed. */
const MIN_LEAD_MILLISECONDS = 2000;

async function requestPermission(channelName: string): Promise<boolean> {
  if (Platform.OS === 'android') {
    await setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: AndroidImportance.DEFAULT,
    });
  }
  const { status } = await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  // Unlike `granted`, the status also covers notifications switched off in Android's settings.
  return status === 'granted';
}

/** Without a handler, a notification that falls due while the app is open is dropped. */
function showWhileOpen(): void {
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
}

async function replacePending(notifications: LocalNotification[], clock: Clock): Promise<void> {
  showWhileOpen();
  await cancelAllScheduledNotificationsAsync();
  for (const { at, title, body } of notifications) {
    if (at.getTime() - clock.now().getTime() < MIN_LEAD_MILLISECONDS) continue;
    await scheduleNotificationAsync({
      content: { title, body },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL_ID },
    });
  }
}

export function createNotifications(clock: Clock): Notifications {
  const enqueue = createQueue();
  return {
    requestPermission,
    replaceAll(notifications) {
      // One at a time, or two overlapping calls would leave both of their lists pending.
      return enqueue(() => replacePending(notifications, clock));
    },
  };
}
