import type { Result } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';
import type { Flight, FlightType, PilotRole } from '@/features/flight/domain/flight';

import type { Totals } from './totals';

/** The part of a flight that search, statistics and recency read. */
export interface LogbookEntry extends Pick<
  Flight,
  | 'takeoffAtMs'
  | 'distanceM'
  | 'landingCount'
  | 'isPossibleGroundMovement'
  | 'balloonId'
  | 'role'
  | 'flightType'
  | 'launchSite'
  | 'landingSite'
  | 'notes'
  | 'maxAltitudeMslM'
  | 'maxSpeedMps'
> {
  readonly id: string;
  readonly durationMs: number;
}

export interface EntryQuery {
  /** Inclusive. */
  readonly maxTakeoffAtMs?: number;
  readonly excludesGroundMovement?: boolean;
  readonly flightType?: FlightType;
  readonly roles?: readonly PilotRole[];
  readonly limit?: number;
  readonly offset?: number;
}

/** Reads across all flights without parsing their records. */
export interface LogbookIndex {
  /** Newest first. */
  listEntries(query?: EntryQuery): Result<LogbookEntry[], AppError>;
  /** Takes constant time. Leaves out possible ground movement and the opening balance. */
  getTotals(): Result<Totals, AppError>;
}
