import type { Result } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';
import type { TrackPoint } from '@/features/flight/domain/track-point';

import type { RecorderCheckpoint } from './recording-session';

export interface RecordedPoint extends TrackPoint {
  readonly flightId: string;
}

/** The recorder's durable state: the points of unfinished flights, and one checkpoint. */
export interface RecordingRepository {
  getCheckpoint(): RecorderCheckpoint | null;
  /** Stores both in one transaction. */
  commit(points: readonly RecordedPoint[], checkpoint: RecorderCheckpoint): Result<void, AppError>;
  /** In time order. */
  listPoints(flightId: string): Result<TrackPoint[], AppError>;
  listFlightIds(): Result<string[], AppError>;
  deletePoints(flightId: string): Result<void, AppError>;
}
