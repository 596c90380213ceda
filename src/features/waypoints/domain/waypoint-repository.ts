import type { Result } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';
import type { Unsubscribe } from '@/core/platform/common';

import type { Waypoint } from './waypoint';

export interface WaypointRepository {
  /** Newest first. */
  list(): Result<Waypoint[], AppError>;
  /** Stores a new or previously removed waypoint. An active one deactivates the others. */
  readonly insert: (waypoint: Waypoint) => Result<void, AppError>;
  readonly rename: (id: string, name: string) => Result<void, AppError>;
  readonly remove: (id: string) => Result<void, AppError>;
  /** Makes `id` the only active waypoint; null leaves none active. */
  readonly setActive: (id: string | null) => Result<void, AppError>;
  subscribe(listener: () => void): Unsubscribe;
}
