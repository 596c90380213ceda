import {
  computeSpeedMps,
  findNearestOnSegment,
  type LocalOffset,
  offsetPosition,
  projectToLocal,
} from '@/core/geo/local-projection';
import {
  findGroundElevationM,
  type TerrainLookup,
} from '@/features/flight/domain/estimation/flight-state';
import { CONFLICT_LOOKAHEAD_S, type ObstacleWarning } from '@/features/warnings/domain/warning';

import { findClosestPass, findPassAt, type LocalSegment } from '../geometry/closest-pass';
import type { HazardIndex } from '../hazard-index';
import type { Obstacle } from '../obstacle';
import { computeOffsetBearingDeg, computePathBox, type OwnMotion } from './own-motion';

const WARNING_DISTANCE_M = 500;
const WARNING_CLEARANCE_M = 100;
/** A path meets an obstacle within these margins, which cover GPS, terrain and mapping errors. */
const CONFLICT_DISTANCE_M = { powerLine: 50, cable: 50, mast: 50, windTurbine: 120 };
const CONFLICT_CLEARANCE_M = 30;
const ORIGIN: LocalOffset = { eastM: 0, northM: 0 };

/** An obstacle near the path. Its points are relative to the balloon's present position. */
interface Encounter {
  readonly obstacle: Obstacle;
  nearest: LocalOffset & { readonly distanceM: number };
  /** Those that the balloon can reach within the lookahead. */
  readonly reachableSegments: LocalSegment[];
}

/** Returns the obstacle's top at a point less the own altitude; null when either is unknown. */
type HeightProbe = (point: LocalOffset) => number | null;

/** Groups the segments by obstacle, so that a power line is one encounter. */
function listEncounters(own: OwnMotion, index: HazardIndex['obstacles']): Encounter[] {
  const pathLengthM = computeSpeedMps(own.velocity) * CONFLICT_LOOKAHEAD_S;
  const encounters = new Map<string, Encounter>();
  for (const segment of index.search(
    computePathBox(own, CONFLICT_LOOKAHEAD_S, WARNING_DISTANCE_M)
  )) {
    const { obstacle } = segment;
    const start = projectToLocal(own.position, segment.start);
    const end = projectToLocal(own.position, segment.end);
    const nearest = findNearestOnSegment(ORIGIN, start, end);
    const isReachable = nearest.distanceM <= pathLengthM + CONFLICT_DISTANCE_M[obstacle.type];
    if (!isReachable && nearest.distanceM > WARNING_DISTANCE_M) continue;

    const encounter = encounters.get(obstacle.id) ?? { obstacle, nearest, reachableSegments: [] };
    encounters.set(obstacle.id, encounter);
    if (nearest.distanceM < encounter.nearest.distanceM) encounter.nearest = nearest;
    if (isReachable) encounter.reachableSegments.push({ start, end });
  }
  return [...encounters.values()];
}

/** Returns when the path meets the segment, sideways or by descending onto it; Infinity for never. */
function findConflictTimeS(
  { velocity, verticalSpeedMps }: OwnMotion,
  segment: LocalSegment,
  maxDistanceM: number,
  probeHeightM: HeightProbe
): number {
  const closest = findClosestPass(velocity, segment, CONFLICT_LOOKAHEAD_S);
  const differenceM = closest.distanceM <= maxDistanceM ? probeHeightM(closest) : null;
  if (differenceM === null) return Infinity;

  const excessM = -differenceM - CONFLICT_CLEARANCE_M;
  // A closest approach at time 0 lies behind the balloon.
  if (closest.timeS > 0 && excessM + verticalSpeedMps * closest.timeS < 0) return closest.timeS;
  if (verticalSpeedMps >= 0 || differenceM > 0) return Infinity;

  const descentTimeS = Math.max(0, excessM / -verticalSpeedMps);
  const pass = findPassAt(velocity, segment, descentTimeS);
  return descentTimeS <= CONFLICT_LOOKAHEAD_S && pass.distanceM <= maxDistanceM
    ? descentTimeS
    : Infinity;
}

function assessEncounter(
  own: OwnMotion,
  { obstacle, nearest, reachableSegments }: Encounter,
  terrain: TerrainLookup
): ObstacleWarning | null {
  const probeHeightM: HeightProbe = ({ eastM, northM }) => {
    const groundM =
      findGroundElevationM(terrain, offsetPosition(own.position, eastM, northM)) ??
      own.groundElevationM;
    if (groundM === null || own.lowestAltitudeMslM === null) return null;
    return groundM + obstacle.heightM - own.lowestAltitudeMslM;
  };

  const maxDistanceM = CONFLICT_DISTANCE_M[obstacle.type];
  const conflictTimeS = Math.min(
    ...reachableSegments.map((segment) =>
      findConflictTimeS(own, segment, maxDistanceM, probeHeightM)
    )
  );
  const hasConflict = Number.isFinite(conflictTimeS);
  if (!hasConflict && nearest.distanceM > WARNING_DISTANCE_M) return null;
  const heightDifferenceM = probeHeightM(nearest);
  const isWellAbove = heightDifferenceM !== null && -heightDifferenceM >= WARNING_CLEARANCE_M;
  if (!hasConflict && isWellAbove) return null;

  return {
    kind: 'obstacle',
    id: `obstacle:${obstacle.id}`,
    severity: hasConflict ? 'serious' : 'warning',
    obstacleType: obstacle.type,
    name: null,
    distanceM: nearest.distanceM,
    bearingDeg: computeOffsetBearingDeg(nearest),
    heightDifferenceM,
    timeToConflictS: hasConflict ? conflictTimeS : null,
    isHeightEstimated: obstacle.isHeightEstimated,
  };
}

/** Returns at most one warning per obstacle. An unknown height difference warns. */
export function evaluateObstacles(
  own: OwnMotion,
  index: HazardIndex['obstacles'],
  terrain: TerrainLookup
): ObstacleWarning[] {
  return listEncounters(own, index).flatMap(
    (encounter) => assessEncounter(own, encounter, terrain) ?? []
  );
}
