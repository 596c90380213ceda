import { HOUR_MS } from '@/core/units/time-format';
import type { FlightRepository } from '@/features/flight/domain/flight-repository';
import { rebuildMeasuredWind } from '@/features/prediction/domain/rebuild-measured-wind';

import type { RecordingProgress } from './apply-flight-events';
import { createFlightComputerState, restoreCheckpoint } from './computer/flight-computer-state';
import type { FlightComputerState } from './computer/flight-computer-types';
import { appendToLiveTrack, EMPTY_LIVE_TRACK } from './live-track';
import type { RecordingRepository } from './recording-repository';
import { EMPTY_SESSION, type EndedFlight, type RecordingSession } from './recording-session';

/**
 * After a longer interruption the recording is over. Resuming would join the flight to wherever
 * the phone is now, or record the next drive.
 */
const MAX_INTERRUPTION_MS = {
  idle: Infinity,
  armed: 12 * HOUR_MS,
  airborne: HOUR_MS,
  landed: HOUR_MS,
};

export interface RestoredRecording extends RecordingProgress {
  readonly computer: FlightComputerState;
  /** Whether the recording must be stopped, which saves a flight up to its last point. */
  readonly isExpired: boolean;
}

/** Finds points that no readable checkpoint accounts for, and describes them as landed flights. */
function findOrphanedFlights(
  recordings: RecordingRepository,
  flights: FlightRepository,
  session: RecordingSession
): EndedFlight[] {
  const knownIds = [session.flight?.id, ...session.unsavedFlights.map(({ id }) => id)];
  const flightIds = recordings.listFlightIds().unwrapOr([]);
  return flightIds
    .filter((id) => !knownIds.includes(id))
    .flatMap((id) => {
      const points = recordings.listPoints(id).unwrapOr([]);
      const [first, last] = [points[0], points.at(-1)];
      if (!first || !last) return [];
      const saved = flights.get(id).unwrapOr(null)?.body;
      if (saved && (saved.trackEndsAtMs ?? 0) >= last.timeMs) return { ...saved, id };
      return {
        id,
        balloonId: session.balloonId,
        takeoffAtMs: first.timeMs,
        landingAtMs: last.timeMs,
        landingCount: (saved?.landingCount ?? 0) + 1,
        isPossibleGroundMovement: false,
      };
    });
}

/** Reads what the previous process left behind. */
export function restoreRecording(
  recordings: RecordingRepository,
  flights: FlightRepository,
  nowMs: number
): RestoredRecording {
  const checkpoint = recordings.getCheckpoint();
  const stored = checkpoint?.session ?? EMPTY_SESSION;
  const session = checkpoint?.computer ? stored : { ...stored, flight: null };
  const computer = checkpoint?.computer
    ? restoreCheckpoint(checkpoint.computer)
    : createFlightComputerState();
  const points = session.flight ? recordings.listPoints(session.flight.id).unwrapOr([]) : [];
  const orphanedFlights = findOrphanedFlights(recordings, flights, session);
  return {
    computer: { ...computer, measuredWind: rebuildMeasuredWind(points) },
    session: { ...session, unsavedFlights: [...session.unsavedFlights, ...orphanedFlights] },
    liveTrack: points.reduce(appendToLiveTrack, EMPTY_LIVE_TRACK),
    isExpired: nowMs - (checkpoint?.savedAtMs ?? nowMs) > MAX_INTERRUPTION_MS[computer.phase],
  };
}
