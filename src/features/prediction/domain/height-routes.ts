import { computeConvexHull } from '@/core/geo/convex-hull';
import type { LatLon } from '@/core/geo/coordinates';
import { findNearestOnSegment, projectToLocal } from '@/core/geo/local-projection';

import type { DriftModel } from './drift-model';
import { estimateWind, type WindSources } from './estimate-wind';
import {
  computeTrajectory,
  interpolatePoints,
  type ScheduleEntry,
  type StepLimits,
  type TrajectoryPoint,
} from './trajectory';

const ENVELOPE_DURATION_S = 1_800;
const WAYPOINT_SEARCH_DURATION_S = 3_600;
/** An unhurried climb or descent to the chosen height. */
const HEIGHT_CHANGE_RATE_MPS = 1.5;
/** Many routes are computed together, and none needs the precision of a planned trajectory. */
const COARSE_STEPS: StepLimits = { durationS: 180, heightM: 50 };

/** The path of a balloon that changes to one altitude and stays there. */
export interface HeightRoute {
  readonly altitudeMslM: number;
  readonly points: readonly TrajectoryPoint[];
}

export interface DriftEnvelope {
  readonly routes: readonly HeightRoute[];
  /** The convex hull of the routes; its first vertex is not repeated. */
  readonly outline: readonly LatLon[];
}

export interface BestHeight extends HeightRoute {
  readonly missDistanceM: number;
  /** 0 when no altitude leads closer than the balloon is now. */
  readonly timeToClosestS: number;
  readonly closestPosition: LatLon;
}

export interface SteeringInputs {
  readonly drift: DriftModel;
  readonly wind: WindSources;
  /** The altitudes to try. Those whose wind is unknown are left out. */
  readonly altitudesMslM: readonly number[];
}

function createSchedule(fromM: number, toM: number, durationS: number): ScheduleEntry[] {
  const changeS = Math.min(durationS, Math.abs(toM - fromM) / HEIGHT_CHANGE_RATE_MPS);
  const altitudeMslM = fromM + Math.sign(toM - fromM) * changeS * HEIGHT_CHANGE_RATE_MPS;
  return [
    { elapsedS: 0, altitudeMslM: fromM },
    { elapsedS: changeS, altitudeMslM },
    { elapsedS: durationS, altitudeMslM },
  ];
}

function computeRoutes({ drift, wind, altitudesMslM }: SteeringInputs, durationS: number) {
  return altitudesMslM.flatMap((altitudeMslM): HeightRoute[] => {
    const estimate = estimateWind(wind, altitudeMslM);
    if (!estimate || estimate.source === 'extrapolated') return [];
    const schedule = createSchedule(drift.altitudeMslM, altitudeMslM, durationS);
    const points = computeTrajectory(drift.position, schedule, drift.getVelocity, COARSE_STEPS);
    return [{ altitudeMslM, points }];
  });
}

/** Returns where each altitude takes the balloon within 30 minutes. Terrain ahead is not checked. */
export function computeDriftEnvelope(inputs: SteeringInputs): DriftEnvelope {
  const routes = computeRoutes(inputs, ENVELOPE_DURATION_S);
  return { routes, outline: computeConvexHull(routes.flatMap((route) => route.points)) };
}

function findClosestApproach(route: HeightRoute, target: LatLon): BestHeight | null {
  let closest: BestHeight | null = null;
  for (const [index, to] of route.points.entries()) {
    const from = route.points[index - 1];
    if (!from) continue;
    const { distanceM, fraction } = findNearestOnSegment(
      { eastM: 0, northM: 0 },
      projectToLocal(target, from),
      projectToLocal(target, to)
    );
    if (closest && distanceM >= closest.missDistanceM) continue;
    const { lat, lon, elapsedS: timeToClosestS } = interpolatePoints(from, to, fraction);
    closest = { ...route, missDistanceM: distanceM, timeToClosestS, closestPosition: { lat, lon } };
  }
  return closest;
}

/**
 * Returns the altitude that passes closest to `target` within an hour; of equally good ones, the
 * nearest to the present altitude. Returns null when no altitude has a known wind.
 */
export function findBestHeight(inputs: SteeringInputs, target: LatLon): BestHeight | null {
  const getChangeM = (route: HeightRoute) =>
    Math.abs(route.altitudeMslM - inputs.drift.altitudeMslM);
  const approaches = computeRoutes(inputs, WAYPOINT_SEARCH_DURATION_S)
    .flatMap((route) => findClosestApproach(route, target) ?? [])
    .sort(
      (first, second) =>
        Math.round(first.missDistanceM) - Math.round(second.missDistanceM) ||
        getChangeM(first) - getChangeM(second)
    );
  return approaches[0] ?? null;
}
