import { computeDistanceM } from '@/core/geo/great-circle';

import type { DetectionEvent, DetectionIn, DetectionStep } from './detection-state';
import { ALOFT_HEIGHT_M, type EvidenceContext, findFlightEvidenceMs } from './flight-evidence';
import { measureMotion } from './measure-motion';
import { computeClimbM, type MotionSample } from './motion-history';

type Airborne = DetectionIn<'airborne'>;

const LANDING_SPEED_MPS = 0.5;
const LANDING_VERTICAL_SPEED_MPS = 0.2;
const LANDING_DURATION_MS = 60_000;
/** A stop this long near the terrain becomes the landing if a vehicle then drives away from it. */
const TOUCHDOWN_DURATION_MS = 20_000;
/** Terrain data can be wrong, so a balloon that seems aloft lands after this time without motion. */
const ALOFT_LANDING_DURATION_MS = 600_000;

const SPEED_WINDOW_MS = 20_000;
/** Over the short window, GPS altitude noise hides vertical speeds below this. */
const SHORT_WINDOW_VERTICAL_SPEED_MPS = 0.5;
/** The long window still shows a descent for about this long after it has ended. */
const LONG_WINDOW_LAG_MS = 45_000;

/** Within these, the crew is walking the balloon to where it is packed, or GPS is wandering. */
const REST_RADIUS_M = 100;
const REST_HEIGHT_M = 30;
/** No error of terrain data or GPS puts a vehicle this high. */
const CERTAIN_FLIGHT_AGL_M = 150;

function findMovedUntilMs(flight: Airborne, { history, sample }: EvidenceContext): number {
  const short = measureMotion(history, sample.timeMs, SPEED_WINDOW_MS);
  if (!short) return flight.movedUntilMs;
  if (
    short.speedMps >= LANDING_SPEED_MPS ||
    Math.abs(short.verticalSpeedMps) >= SHORT_WINDOW_VERTICAL_SPEED_MPS
  ) {
    return sample.timeMs - SPEED_WINDOW_MS / 2;
  }
  const long = measureMotion(history, sample.timeMs, LANDING_DURATION_MS);
  return long && Math.abs(long.verticalSpeedMps) >= LANDING_VERTICAL_SPEED_MPS
    ? Math.max(flight.movedUntilMs, sample.timeMs - LONG_WINDOW_LAG_MS)
    : flight.movedUntilMs;
}

/** Whether every source puts the balloon over 50 m above the terrain or, without it, the takeoff. */
function isAloft({ hasClimbed, takeoffAltitudes }: Airborne, sample: MotionSample): boolean {
  if (!hasClimbed) return false;
  if (sample.lowestAglM !== null) return sample.lowestAglM > ALOFT_HEIGHT_M;
  const climbM = computeClimbM(takeoffAltitudes, sample);
  const hasGps = sample.gpsAltitudeM !== null && takeoffAltitudes.gpsAltitudeM !== null;
  const gpsClimbM = computeClimbM({ ...takeoffAltitudes, pressureAltitudeM: null }, sample);
  return climbM > ALOFT_HEIGHT_M && (!hasGps || gpsClimbM > ALOFT_HEIGHT_M);
}

function updateRest(flight: Airborne, context: EvidenceContext, isMoving: boolean) {
  const { rest } = flight;
  if (!rest || findFlightEvidenceMs(context, rest.sinceMs) !== null) return null;
  const isAway =
    computeDistanceM(rest, context.sample) > REST_RADIUS_M ||
    Math.abs(computeClimbM(rest, context.sample)) > REST_HEIGHT_M;
  return isMoving && isAway ? { ...rest, hasBeenLeft: true } : rest;
}

function updateFlight(flight: Airborne, context: EvidenceContext): Airborne {
  const movedUntilMs = findMovedUntilMs(flight, context);
  return {
    ...flight,
    hasClimbed:
      flight.hasClimbed ||
      (context.sample.lowestAglM ?? 0) > CERTAIN_FLIGHT_AGL_M ||
      findFlightEvidenceMs(context, 0) !== null,
    lastFixAtMs: context.sample.timeMs,
    movedUntilMs,
    rest: updateRest(flight, context, movedUntilMs > flight.movedUntilMs),
  };
}

/** Returns when the movement ended, or the time of the last fix while it goes on. */
export function findLandingTimeMs({ rest, movedUntilMs, lastFixAtMs }: Airborne): number {
  if (rest && !rest.hasBeenLeft) return rest.sinceMs;
  return lastFixAtMs - movedUntilMs <= SPEED_WINDOW_MS / 2 ? lastFixAtMs : movedUntilMs;
}

export function createLandedEvent(
  flight: Airborne,
  landingAtMs: number,
  cause: 'detected' | 'stopped'
): DetectionEvent {
  return { type: 'landed', landingAtMs, isPossibleGroundMovement: !flight.hasClimbed, cause };
}

function recordLanding(
  flight: Airborne,
  landingAtMs: number,
  context: EvidenceContext
): DetectionStep {
  const { takeoffAtMs, takeoffAltitudes, lastFixAtMs } = flight;
  const events = [createLandedEvent(flight, landingAtMs, 'detected')];
  if (!flight.hasClimbed) {
    const isAfterDrive = (context.manoeuvredAtMs ?? -Infinity) >= takeoffAtMs;
    return { detection: { phase: 'armed', earliestTakeoffMs: lastFixAtMs, isAfterDrive }, events };
  }
  return {
    detection: {
      phase: 'landed',
      takeoffAtMs,
      takeoffAltitudes,
      landingAtMs,
      detectedAtMs: lastFixAtMs,
    },
    events,
  };
}

function markRest(flight: Airborne, sample: MotionSample): Airborne {
  if (flight.rest && !flight.rest.hasBeenLeft) return flight;
  const { lat, lon, gpsAltitudeM, pressureAltitudeM } = sample;
  const sinceMs = findLandingTimeMs(flight);
  const rest = { sinceMs, lat, lon, gpsAltitudeM, pressureAltitudeM, hasBeenLeft: false };
  return { ...flight, rest };
}

export function detectLanding(previous: Airborne, context: EvidenceContext): DetectionStep {
  const { history, sample } = context;
  const flight = updateFlight(previous, context);
  const isDrivingAway = context.manoeuvredAtMs === sample.timeMs && flight.rest?.hasBeenLeft;
  if (flight.rest && isDrivingAway) return recordLanding(flight, flight.rest.sinceMs, context);

  const motionlessMs = sample.timeMs - Math.max(flight.movedUntilMs, history.continuousSinceMs);
  if (motionlessMs < LANDING_DURATION_MS) {
    const isNearGround = flight.hasClimbed && (sample.lowestAglM ?? Infinity) <= ALOFT_HEIGHT_M;
    const isTouchdown = isNearGround && motionlessMs >= TOUCHDOWN_DURATION_MS;
    return { detection: isTouchdown ? markRest(flight, sample) : flight, events: [] };
  }
  if (motionlessMs >= ALOFT_LANDING_DURATION_MS || !isAloft(flight, sample)) {
    return recordLanding(flight, findLandingTimeMs(flight), context);
  }
  return { detection: markRest(flight, sample), events: [] };
}
