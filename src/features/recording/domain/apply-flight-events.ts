import type { TrackPoint } from '@/features/flight/domain/track-point';

import type { FlightComputerStep, FlightEvent } from './computer/flight-computer-types';
import { appendToLiveTrack, EMPTY_LIVE_TRACK, type LiveTrack } from './live-track';
import type { RecordedPoint } from './recording-repository';
import type { RecordingSession } from './recording-session';

export interface RecordingProgress {
  readonly session: RecordingSession;
  readonly liveTrack: LiveTrack;
}

export interface AppliedEvents extends RecordingProgress {
  /** The points to commit. */
  readonly points: readonly RecordedPoint[];
}

/** Storage would refuse a non-finite value, and with it every later commit of the flight. */
function hasFiniteValues(point: TrackPoint): boolean {
  return [
    point.timeMs,
    point.lat,
    point.lon,
    point.altitudeMslM,
    point.altitudeAglM,
    point.speedMps,
    point.verticalSpeedMps,
  ].every((value) => Number.isFinite(value ?? 0));
}

function appendPoints(applied: AppliedEvents, reported: readonly TrackPoint[]): AppliedEvents {
  const flightId = applied.session.flight?.id;
  if (flightId === undefined) return applied;
  const points = reported.filter(hasFiniteValues);
  return {
    ...applied,
    liveTrack: points.reduce(appendToLiveTrack, applied.liveTrack),
    points: [...applied.points, ...points.map((point) => ({ ...point, flightId }))],
  };
}

function recordLanding(
  session: RecordingSession,
  { landingAtMs, isPossibleGroundMovement }: Extract<FlightEvent, { type: 'landed' }>
): RecordingSession {
  if (!session.flight) return session;
  const flight = { ...session.flight, landingCount: session.flight.landingCount + 1 };
  const others = session.unsavedFlights.filter(({ id }) => id !== flight.id);
  const unsavedFlights = [...others, { ...flight, landingAtMs, isPossibleGroundMovement }];
  return { ...session, flight, unsavedFlights, lastLandingAtMs: landingAtMs };
}

function applyEvent(
  applied: AppliedEvents,
  event: FlightEvent,
  timeMs: number,
  createId: () => string
): AppliedEvents {
  const { session } = applied;
  switch (event.type) {
    case 'flightStarted': {
      const { balloonId } = session;
      const flight = { id: createId(), balloonId, takeoffAtMs: event.takeoffAtMs, landingCount: 0 };
      const started = { ...applied, session: { ...session, flight }, liveTrack: EMPTY_LIVE_TRACK };
      return appendPoints(started, event.points);
    }
    case 'flightContinued':
      return appendPoints(applied, event.points);
    case 'trackPoint':
      return appendPoints(applied, [event.point]);
    case 'landed':
      return { ...applied, session: recordLanding(session, event) };
    case 'listeningEnded':
      return { ...applied, session: { ...session, lastStopAtMs: timeMs } };
    default:
      return applied;
  }
}

/** Applies one step of the flight computer to the session and the live track. */
export function applyFlightEvents(
  { session, liveTrack }: RecordingProgress,
  { state, events }: FlightComputerStep,
  createId: () => string
): AppliedEvents {
  const applied = events.reduce<AppliedEvents>(
    (result, event) => applyEvent(result, event, state.timeMs, createId),
    { session, liveTrack, points: [] }
  );
  const canContinue = state.phase === 'airborne' || state.phase === 'landed';
  if (canContinue || !applied.session.flight) return applied;
  return { ...applied, session: { ...applied.session, flight: null }, liveTrack: EMPTY_LIVE_TRACK };
}
