import { findPartitionIndex } from '@/core/collections/find-partition-index';
import type { LatLon } from '@/core/geo/coordinates';
import { offsetPosition, projectToLocal } from '@/core/geo/local-projection';

import type { VelocityField } from './drift-model';

/** The largest step of the integration, in time and in height. */
export interface StepLimits {
  readonly durationS: number;
  readonly heightM: number;
}

const FINE_STEPS: StepLimits = { durationS: 30, heightM: 10 };

/** One vertex of a planned altitude profile; the altitude changes linearly between vertices. */
export interface ScheduleEntry {
  readonly elapsedS: number;
  readonly altitudeMslM: number;
}

export interface TrajectoryPoint extends LatLon, ScheduleEntry {}

/** Moves `from` to the time and altitude of `to` with the velocity halfway between them. */
export function advanceTrajectory(
  from: TrajectoryPoint,
  to: ScheduleEntry,
  getVelocity: VelocityField
): TrajectoryPoint {
  const stepS = to.elapsedS - from.elapsedS;
  const { eastMps, northMps } = getVelocity(
    (from.altitudeMslM + to.altitudeMslM) / 2,
    from.elapsedS + stepS / 2
  );
  const { lat, lon } = offsetPosition(from, eastMps * stepS, northMps * stepS);
  return { lat, lon, elapsedS: to.elapsedS, altitudeMslM: to.altitudeMslM };
}

/**
 * Sums the drift along `schedule`, whose entries are in time order. The first point is `start` at
 * the first entry, and each later entry has a point too.
 */
export function computeTrajectory(
  start: LatLon,
  schedule: readonly ScheduleEntry[],
  getVelocity: VelocityField,
  limits = FINE_STEPS
): TrajectoryPoint[] {
  const [first, ...entries] = schedule;
  if (!first) return [];
  let point: TrajectoryPoint = { ...first, lat: start.lat, lon: start.lon };
  const points = [point];
  for (const entry of entries) {
    const durationS = entry.elapsedS - point.elapsedS;
    const climbM = entry.altitudeMslM - point.altitudeMslM;
    const stepCount = Math.ceil(
      Math.max(durationS / limits.durationS, Math.abs(climbM) / limits.heightM)
    );
    for (let remainingCount = stepCount - 1; remainingCount >= 0; remainingCount -= 1) {
      const elapsedS = entry.elapsedS - (durationS * remainingCount) / stepCount;
      const altitudeMslM = entry.altitudeMslM - (climbM * remainingCount) / stepCount;
      point = advanceTrajectory(point, { elapsedS, altitudeMslM }, getVelocity);
      points.push(point);
    }
  }
  return points;
}

/** Returns the point at `elapsedS`, or null outside the trajectory. */
export function interpolateTrajectory(
  points: readonly TrajectoryPoint[],
  elapsedS: number
): TrajectoryPoint | null {
  const index = findPartitionIndex(points, (point) => point.elapsedS < elapsedS);
  const after = points[index];
  const before = points[index - 1];
  if (after?.elapsedS === elapsedS) return after;
  if (!after || !before) return null;
  return interpolatePoints(
    before,
    after,
    (elapsedS - before.elapsedS) / (after.elapsedS - before.elapsedS)
  );
}

/** Returns `from` at `fraction` 0 and `to` at 1. */
export function interpolatePoints(
  from: TrajectoryPoint,
  to: TrajectoryPoint,
  fraction: number
): TrajectoryPoint {
  const { eastM, northM } = projectToLocal(from, to);
  return {
    ...offsetPosition(from, eastM * fraction, northM * fraction),
    elapsedS: from.elapsedS + fraction * (to.elapsedS - from.elapsedS),
    altitudeMslM: from.altitudeMslM + fraction * (to.altitudeMslM - from.altitudeMslM),
  };
}

/** Returns a point at each multiple of `intervalS`, for time ticks on the map. */
export function listTimeTicks(
  points: readonly TrajectoryPoint[],
  intervalS: number
): TrajectoryPoint[] {
  const tickCount = Math.floor((points[points.length - 1]?.elapsedS ?? 0) / intervalS);
  return Array.from({ length: tickCount }, (_, index) =>
    interpolateTrajectory(points, (index + 1) * intervalS)
  ).filter((tick) => tick !== null);
}
