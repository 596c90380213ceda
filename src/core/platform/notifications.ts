import type { ResultAsync } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';

import type { PermissionStatus } from './common';

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  readonly id: string;
  readonly title: string;
  readonly body: string;
  /** An `alarm` has the highest importance; a `notice` has the system's default. */
  readonly channel: 'alarm' | 'notice';
}

/** Notifications appear only while the app is in the background. */
export interface NotificationService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  post(notification: LocalNotification): ResultAsync<void, AppError>;
  /** Posts at the Unix time `timeMs`, even if the app has been terminated by then. */
  schedule(notification: LocalNotification, timeMs: number): ResultAsync<void, AppError>;
  /** Removes the notification `id`, whether it is scheduled or already posted. */
  cancel(id: string): ResultAsync<void, AppError>;
  /** Removes every scheduled and posted notification. */
  cancelAll(): ResultAsync<void, AppError>;
}
