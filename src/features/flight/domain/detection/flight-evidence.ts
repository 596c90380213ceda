import { computeDistanceM } from '@/core/geo/great-circle';

import { measureWindows } from './measure-motion';
import {
  computeClimbM,
  findSampleIndex,
  isWarmedUp,
  type MotionHistory,
  type MotionSample,
} from './motion-history';

/** A change of height is clear when it is more than the altitude wanders on the ground. */
const CLEAR_CLIMB_M = 22;
const CLEAR_DESCENT_M = 40;
const MIN_CLEAR_RATE_MPS = 0.24;
/** A receiver that lies in the basket or a car can wander this far with no horizontal movement. */
const CLEAR_GPS_CHANGE_AT_REST_M = 50;
const MAX_REST_SPEED_MPS = 0.25;
const CLIMB_DURATIONS_MS = [45_000, 90_000, 180_000];
/** Each third of the time must hold this share of the change; a GPS jump falls into one third. */
const MIN_SHARE_PER_THIRD = 0.12;
const MAX_SHARE_PER_THIRD = 0.7;
/** Steeper than roads are. */
const MIN_FLIGHT_GRADIENT = 0.2;

const CRUISE_WINDOWS = { count: 6, durationMs: 30_000 };
const CRUISE_DURATION_MS = CRUISE_WINDOWS.count * CRUISE_WINDOWS.durationMs;
const MIN_DRIFT_SPEED_MPS = 0.5;
const MAX_WALKING_SPEED_MPS = 1.8;
/** Above this, a vehicle on a motorway moves as steadily as a balloon. */
const MAX_CRUISE_SPEED_MPS = 15;

/** Higher than this, a balloon has not landed. */
export const ALOFT_HEIGHT_M = 50;

export interface EvidenceContext {
  readonly history: MotionHistory;
  readonly sample: MotionSample;
  /** When a vehicle's manoeuvre was last seen. */
  readonly manoeuvredAtMs: number | null;
}

function findSample({ samples, continuousSinceMs }: MotionHistory, timeMs: number) {
  return timeMs < continuousSinceMs ? undefined : samples[findSampleIndex(samples, timeMs)];
}

function isSmoothSince({ manoeuvredAtMs }: EvidenceContext, startMs: number): boolean {
  return manoeuvredAtMs === null || manoeuvredAtMs < startMs;
}

function computeTerrainRiseM(from: MotionSample, to: MotionSample): number | null {
  if (from.groundElevationM === null || to.groundElevationM === null) return null;
  return to.groundElevationM - from.groundElevationM;
}

function isBarometric(start: MotionSample, end: MotionSample): boolean {
  return start.pressureAltitudeM !== null && end.pressureAltitudeM !== null;
}

function getClearChangeM(start: MotionSample, end: MotionSample, distanceM: number): number {
  const durationS = (end.timeMs - start.timeMs) / 1000;
  if (!isBarometric(start, end) && distanceM < MAX_REST_SPEED_MPS * durationS)
    return CLEAR_GPS_CHANGE_AT_REST_M;
  const changeM = computeClimbM(start, end) > 0 ? CLEAR_CLIMB_M : CLEAR_DESCENT_M;
  return Math.max(changeM, MIN_CLEAR_RATE_MPS * durationS);
}

/** A gradual change of height that is steeper than a road or, with terrain, leaves the ground. */
function hasClearHeightChange(context: EvidenceContext, durationMs: number): boolean {
  const { history, sample } = context;
  const start = findSample(history, sample.timeMs - durationMs);
  if (!start || !(isBarometric(start, sample) || isWarmedUp(history, start.timeMs))) return false;
  const climbM = computeClimbM(start, sample);
  const terrainRiseM = computeTerrainRiseM(start, sample);
  const gainM = climbM - (terrainRiseM ?? 0);
  const distanceM = computeDistanceM(start, sample);
  // Terrain data has errors too, so the altitude itself must change as well as the height over it.
  const changeM = climbM > 0 ? Math.min(climbM, gainM) : -Math.max(climbM, gainM);
  if (changeM < getClearChangeM(start, sample, distanceM)) return false;

  const isSteep = Math.abs(climbM) >= MIN_FLIGHT_GRADIENT * distanceM;
  const leavesTerrain = terrainRiseM !== null && climbM > 0 && isSmoothSince(context, start.timeMs);
  if (!isSteep && !leavesTerrain) return false;

  const thirds = measureWindows(history, sample.timeMs, { count: 3, durationMs: durationMs / 3 });
  const shares = thirds?.map((third) => (third.verticalSpeedMps * durationMs) / 3000 / climbM);
  return (
    shares?.every((share) => share >= MIN_SHARE_PER_THIRD && share <= MAX_SHARE_PER_THIRD) ?? false
  );
}

/** Minutes of movement without a stop or a manoeuvre, clear of the terrain or changing altitude. */
function isCruising(context: EvidenceContext): boolean {
  const { history, sample } = context;
  const start = findSample(history, sample.timeMs - CRUISE_DURATION_MS);
  if (!start || !isSmoothSince(context, start.timeMs)) return false;
  const isOffGround =
    sample.lowestAglM === null
      ? Math.abs(computeClimbM(start, sample)) >= CLEAR_CLIMB_M
      : sample.lowestAglM > ALOFT_HEIGHT_M;
  const minSpeedMps = sample.lowestAglM === null ? MAX_WALKING_SPEED_MPS : MIN_DRIFT_SPEED_MPS;
  const minDistanceM = (minSpeedMps * CRUISE_DURATION_MS) / 1000;
  if (!isOffGround || computeDistanceM(start, sample) < minDistanceM) return false;
  return (
    measureWindows(history, sample.timeMs, CRUISE_WINDOWS)?.every(
      ({ speedMps }) => speedMps >= minSpeedMps && speedMps <= MAX_CRUISE_SPEED_MPS
    ) ?? false
  );
}

/**
 * Looks for movement since `earliestMs` that only a balloon makes. Returns a time early in that
 * movement, or null when there is none.
 */
export function findFlightEvidenceMs(context: EvidenceContext, earliestMs: number): number | null {
  const { timeMs } = context.sample;
  for (const durationMs of CLIMB_DURATIONS_MS) {
    if (timeMs - durationMs >= earliestMs && hasClearHeightChange(context, durationMs)) {
      return timeMs - (durationMs * 2) / 3;
    }
  }
  const isCruiseInRange = timeMs - CRUISE_DURATION_MS >= earliestMs;
  return isCruiseInRange && isCruising(context)
    ? timeMs - CRUISE_DURATION_MS + CRUISE_WINDOWS.durationMs
    : null;
}
