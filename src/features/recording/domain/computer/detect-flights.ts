import { computePressureHpa } from '@/core/atmosphere/standard-atmosphere';
import type { LocationFix } from '@/core/platform/location';
import type { TrackPoint } from '@/features/flight/domain/track-point';
import { FALLBACK_QNH } from '@/features/weather/domain/qnh/qnh';

import { createFlightComputerState } from './flight-computer-state';
import type {
  FlightComputerInputs,
  FlightComputerState,
  FlightEvent,
  FlightSample,
} from './flight-computer-types';
import { processSample } from './process-sample';

/** One row of a track file. */
export interface LoggedFix extends LocationFix {
  readonly pressureAltitudeM?: number | null;
}

export interface DetectedFlight {
  readonly takeoffAtMs: number;
  readonly landingAtMs: number;
  /** Intermediate landings and the final one. */
  readonly landingCount: number;
  readonly isPossibleGroundMovement: boolean;
  /** The smoothed points from takeoff to landing. */
  readonly points: readonly TrackPoint[];
}

export interface DetectFlightsOptions {
  readonly inputs?: FlightComputerInputs;
  /** Called with the state after each fix. */
  readonly onFix?: (state: FlightComputerState, fixIndex: number) => void;
}

/** No QNH, terrain or forecast, as for a track file from another day. */
export const UNKNOWN_INPUTS: FlightComputerInputs = {
  qnh: FALLBACK_QNH,
  getTerrainElevationM: () => null,
  forecastWind: null,
};

/** Builds the logbook entries that `events` describe. */
export function collectFlights(events: readonly FlightEvent[]): DetectedFlight[] {
  const flights: DetectedFlight[] = [];
  let current = { takeoffAtMs: 0, landingCount: 0, points: [] as TrackPoint[] };
  for (const event of events) {
    if (event.type === 'flightStarted') {
      current = { takeoffAtMs: event.takeoffAtMs, landingCount: 0, points: [...event.points] };
    } else if (event.type === 'trackPoint') {
      current.points.push(event.point);
    } else if (event.type === 'flightContinued') {
      current.points.push(...event.points);
    } else if (event.type === 'landed') {
      const { landingAtMs, isPossibleGroundMovement } = event;
      if (current.landingCount > 0) flights.pop();
      current.landingCount += 1;
      const points = current.points.filter((point) => point.timeMs <= landingAtMs);
      flights.push({ ...current, landingAtMs, isPossibleGroundMovement, points });
    }
  }
  return flights;
}

/** Ground movement after the first flight is the retrieve. */
function omitRetrieves(flights: readonly DetectedFlight[]): DetectedFlight[] {
  const firstFlightIndex = flights.findIndex((flight) => !flight.isPossibleGroundMovement);
  return flights.filter(
    (flight, index) =>
      !flight.isPossibleGroundMovement || firstFlightIndex < 0 || index < firstFlightIndex
  );
}

export interface FlightDetector {
  addFix(fix: LoggedFix): FlightComputerState;
  /** Stops the recording at the last fix. */
  finish(): DetectedFlight[];
}

/**
 * Runs a log through the flight computer one fix at a time, so that the caller can yield between
 * them. A log can span days, so the computer is armed again whenever it stops listening.
 */
export function createFlightDetector(inputs = UNKNOWN_INPUTS): FlightDetector {
  const events: FlightEvent[] = [];
  let state = createFlightComputerState();
  const applySample = (sample: FlightSample) => {
    const step = processSample(state, sample, inputs);
    state = step.state;
    events.push(...step.events);
  };

  return {
    addFix(fix) {
      const { timeMs, pressureAltitudeM = null } = fix;
      if (state.phase === 'idle') applySample({ type: 'arm', timeMs });
      if (pressureAltitudeM !== null) {
        applySample({
          type: 'pressure',
          timeMs,
          pressureHpa: computePressureHpa(pressureAltitudeM),
        });
      }
      applySample({ type: 'fix', fix });
      return state;
    },
    finish() {
      applySample({ type: 'stop', timeMs: state.timeMs });
      return omitRetrieves(collectFlights(events));
    },
  };
}

/** Returns the flights of a whole log. */
export function detectFlights(
  fixes: readonly LoggedFix[],
  { inputs, onFix }: DetectFlightsOptions = {}
): DetectedFlight[] {
  const detector = createFlightDetector(inputs);
  fixes.forEach((fix, fixIndex) => {
    const state = detector.addFix(fix);
    onFix?.(state, fixIndex);
  });
  return detector.finish();
}
