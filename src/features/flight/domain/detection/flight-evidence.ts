import { computeDistanceM } from '@/core/geo/great-circle';

import { measureWindows } from './measure-motion';
import {
  computeClimbM,
  findSampleIndex,
  type MotionHistory,
  type MotionSample,
} from './motion-history';

/** A vehicle changes its velocity by this much from one window to the next; a balloon cannot. */
const MANOEUVRE_VELOCITY_CHANGE_MPS = 5;
const MANOEUVRE_WINDOWS = { count: 2, durationMs: 10_000 };

/** More than GPS altitude wanders on the ground. */
const CLEAR_CLIMB_M = 22;
const CLEAR_DESCENT_M = 40;
const CLIMB_DURATIONS_MS = [45_000, 90_000];
/** Each third of the time must hold this share of the change; a GPS jump falls into one third. */
const MIN_SHARE_PER_THIRD = 0.12;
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

/** Whether the last seconds show the acceleration, braking or turn of a vehicle. */
export function isVehicleManoeuvre(history: MotionHistory, timeMs: number): boolean {
  const [first, second] = measureWindows(history, timeMs, MANOEUVRE_WINDOWS) ?? [];
  if (!first || !second || first.hasRepeatedPosition || second.hasRepeatedPosition) return false;
  const changeMps = Math.hypot(second.eastMps - first.eastMps, second.northMps - first.northMps);
  return changeMps > MANOEUVRE_VELOCITY_CHANGE_MPS;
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

/** A gradual change of height that is steeper than a road or, with terrain, leaves the ground. */
function hasClearHeightChange(context: EvidenceContext, durationMs: number): boolean {
  const { history, sample } = context;
  const start = findSample(history, sample.timeMs - durationMs);
  if (!start) return false;
  const climbM = computeClimbM(start, sample);
  const terrainRiseM = computeTerrainRiseM(start, sample);
  const gainM = climbM - (terrainRiseM ?? 0);
  const isClear = climbM > 0 ? gainM >= CLEAR_CLIMB_M : Math.max(climbM, gainM) <= -CLEAR_DESCENT_M;
  if (!isClear) return false;

  const isSteep = Math.abs(climbM) >= MIN_FLIGHT_GRADIENT * computeDistanceM(start, sample);
  const leavesTerrain = terrainRiseM !== null && climbM > 0 && isSmoothSince(context, start.timeMs);
  if (!isSteep && !leavesTerrain) return false;

  const thirds = measureWindows(history, sample.timeMs, { count: 3, durationMs: durationMs / 3 });
  const thirdS = durationMs / 3000;
  return (
    thirds?.every((third) => (third.verticalSpeedMps * thirdS) / climbM >= MIN_SHARE_PER_THIRD) ??
    false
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
