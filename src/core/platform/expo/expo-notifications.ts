import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { LocalNotification, NotificationService } from '../notifications';
import { VIBRATION_PATTERNS_MS } from './expo-haptics';
import { callNative } from './native-call';
import { createSerialQueue } from './serial-queue';

/** iOS rejects a date that has passed, so a notification due this soon is posted at once. */
const MIN_DELAY_MS = 1000;

/** Android lists the channel names in the system settings. */
export type ChannelNames = Readonly<Record<LocalNotification['channel'], string>>;

/** Android 13 shows no permission prompt until a channel exists. Repeating this is harmless. */
async function createChannels(names: ChannelNames): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync('alarm', {
    name: names.alarm,
    importance: Notifications.AndroidImportance.MAX,
    vibrationPattern: VIBRATION_PATTERNS_MS.warning,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
  });
  await Notifications.setNotificationChannelAsync('notice', {
    name: names.notice,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** No notification handler is set, so the library shows nothing while the app is in front. */
export function createExpoNotifications(channelNames: ChannelNames): NotificationService {
  const enqueue = createSerialQueue();

  function callInOrder(operation: string, call: () => Promise<void>) {
    return enqueue(() => callNative('unexpected', operation, call));
  }

  function submitNotification(
    { id, title, body, channel }: LocalNotification,
    trigger: Notifications.NotificationTriggerInput
  ) {
    return callInOrder(`submitting notification ${id}`, async () => {
      await createChannels(channelNames);
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          sound: true,
          interruptionLevel: channel === 'alarm' ? 'timeSensitive' : 'active',
        },
        trigger,
      });
    });
  }

  function post(notification: LocalNotification) {
    return submitNotification(notification, { channelId: notification.channel });
  }

  return {
    getPermission: async () => (await Notifications.getPermissionsAsync()).status,
    requestPermission: async () => {
      await createChannels(channelNames);
      return (await Notifications.requestPermissionsAsync()).status;
    },
    post,
    schedule: (notification, timeMs) =>
      timeMs <= Date.now() + MIN_DELAY_MS
        ? post(notification)
        : submitNotification(notification, {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: timeMs,
            channelId: notification.channel,
          }),
    cancel: (id) =>
      callInOrder(`cancelling notification ${id}`, async () => {
        await Notifications.cancelScheduledNotificationAsync(id);
        await Notifications.dismissNotificationAsync(id);
      }),
    cancelAll: () =>
      callInOrder('cancelling all notifications', async () => {
        await Notifications.cancelAllScheduledNotificationsAsync();
        await Notifications.dismissAllNotificationsAsync();
      }),
  };
}
