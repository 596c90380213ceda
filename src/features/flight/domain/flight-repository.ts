import type { Result, ResultAsync } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';
import type { RecordRepository } from '@/features/sync/domain/record-repository';

import type { Flight, FlightDetails } from './flight';
import type { TrackPoint } from './track-point';

/** The sort key is `takeoffAtMs`. Every list of points is in time order. */
export interface FlightRepository extends RecordRepository<Flight> {
  /**
   * Creates a flight, or replaces its details and its whole track. `points` may be empty. All of
   * them are stored, and the summary covers those from takeoff to landing.
   */
  saveWithTrack(
    id: string,
    details: FlightDetails,
    points: readonly TrackPoint[]
  ): Result<void, AppError>;
  /** Like `saveWithTrack`, but keeps the stored segments and adds only the points after them. */
  extendTrack(
    id: string,
    details: FlightDetails,
    points: readonly TrackPoint[]
  ): Result<void, AppError>;
  /** Downloads the segments that are not on the phone yet. */
  loadTrack(id: string): ResultAsync<TrackPoint[], AppError>;
}
