import type { ResultAsync } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';
import type { LatLon } from '@/core/geo/coordinates';

import type { PermissionStatus, Unsubscribe } from './common';

/** One satellite fix. A value that the receiver does not report is null. */
export interface LocationFix extends LatLon {
  readonly timeMs: number;
  readonly altitudeMslM: number | null;
  readonly accuracyM: number | null;
  readonly speedMps: number | null;
  readonly courseDeg: number | null;
}

/** The text of the notification that Android shows during background updates. */
export interface BackgroundNotice {
  readonly title: string;
  readonly body: string;
}

export interface LocationService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Delivers fixes, oldest first, from whichever update mode is running. */
  subscribe(listener: (fix: LocationFix) => void): Unsubscribe;
  /** Starts updates that pause while the app is in the background. Idempotent. */
  startForegroundUpdates(): ResultAsync<void, AppError>;
  stopForegroundUpdates(): void;
  /** Starts updates that continue with the screen locked. Idempotent. */
  startBackgroundUpdates(notice: BackgroundNotice): ResultAsync<void, AppError>;
  stopBackgroundUpdates(): ResultAsync<void, AppError>;
}
