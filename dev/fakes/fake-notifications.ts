import { okAsync } from 'neverthrow';

import type { NotificationService } from '@/core/platform/notifications';

import type { DeviceOutputs } from './device-outputs';
import { createFakePermission, type FakePermission } from './fake-device-state';

export type FakeNotifications = NotificationService & FakePermission;

/** Scheduled notifications stay in `outputs.scheduledNotifications`; they never fire. */
export function createFakeNotifications(outputs: DeviceOutputs): FakeNotifications {
  const fakePermission = createFakePermission();

  function removeScheduled(id: string): void {
    outputs.scheduledNotifications = outputs.scheduledNotifications.filter(
      (notification) => notification.id !== id
    );
  }

  return {
    ...fakePermission,
    post: (notification) => {
      removeScheduled(notification.id);
      if (fakePermission.permission.get() === 'granted') {
        outputs.postedNotifications.push(notification);
      }
      return okAsync();
    },
    schedule: (notification, timeMs) => {
      removeScheduled(notification.id);
      outputs.scheduledNotifications.push({ ...notification, timeMs });
      return okAsync();
    },
    cancel: (id) => okAsync(removeScheduled(id)),
    cancelAll: () => {
      outputs.scheduledNotifications = [];
      outputs.postedNotifications = [];
      return okAsync();
    },
  };
}
