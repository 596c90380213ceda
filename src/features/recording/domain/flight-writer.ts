import { ok, type Result } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';
import type { FlightRepository } from '@/features/flight/domain/flight-repository';

import type { RecordedPoint, RecordingRepository } from './recording-repository';
import type { EndedFlight, RecorderCheckpoint } from './recording-session';

const RETRY_INTERVAL_MS = 5_000;

/** Writes what the recorder produces, and keeps in memory whatever storage refuses. */
export interface FlightWriter {
  /**
   * Commits `points` with the checkpoint, then moves the checkpoint's unsaved flights into the
   * logbook. Returns whether all of that succeeded. After a failure, it tries again only every
   * 5 s, unless `isUrgent`.
   */
  write(
    points: readonly RecordedPoint[],
    checkpoint: RecorderCheckpoint,
    isUrgent: boolean
  ): boolean;
  isFailing(): boolean;
}

export function createFlightWriter(
  recordings: RecordingRepository,
  flights: FlightRepository
): FlightWriter {
  let bufferedPoints: RecordedPoint[] = [];
  let failedAtMs: number | null = null;
  const restoredSession = recordings.getCheckpoint()?.session;
  /** Flights whose points are deleted once they are saved and can no longer continue. */
  const openFlightIds = new Set(restoredSession?.flight ? [restoredSession.flight.id] : []);

  /** Repeating it after a crash adds no point twice. */
  function saveFlight({ id, ...recorded }: EndedFlight): Result<void, AppError> {
    return flights.get(id).andThen((stored) =>
      recordings.listPoints(id).andThen((points) => {
        const balloonId = stored ? stored.body.balloonId : recorded.balloonId;
        const details = { notes: '', ...stored?.body, ...recorded, balloonId };
        return flights.extendTrack(id, details, points);
      })
    );
  }

  function saveFlights(checkpoint: RecorderCheckpoint): Result<void, AppError> {
    const { session } = checkpoint;
    if (session.unsavedFlights.length === 0) return ok();
    for (const flight of session.unsavedFlights) {
      openFlightIds.add(flight.id);
      const saved = saveFlight(flight);
      if (saved.isErr()) return saved;
    }
    return recordings.commit([], { ...checkpoint, session: { ...session, unsavedFlights: [] } });
  }

  function deleteClosedFlights({ session }: RecorderCheckpoint): void {
    for (const id of openFlightIds) {
      if (id !== session.flight?.id && recordings.deletePoints(id).isOk()) openFlightIds.delete(id);
    }
  }

  return {
    write(points, checkpoint, isUrgent) {
      bufferedPoints.push(...points);
      const { savedAtMs } = checkpoint;
      const isWaiting = failedAtMs !== null && Math.abs(savedAtMs - failedAtMs) < RETRY_INTERVAL_MS;
      if (isWaiting && !isUrgent) return false;
      const result = recordings
        .commit(bufferedPoints, checkpoint)
        .andTee(() => (bufferedPoints = []))
        .andThen(() => saveFlights(checkpoint))
        .andTee(() => deleteClosedFlights(checkpoint));
      failedAtMs = result.isOk() ? null : savedAtMs;
      return result.isOk();
    },
    isFailing: () => failedAtMs !== null,
  };
}
