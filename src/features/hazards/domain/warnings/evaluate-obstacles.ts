import {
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

import { findCrossingTimeS } from '../geometry/outline';
import type { HazardIndex } from '../hazard-index';
import type { Obstacle } from '../obstacle';
import { computeOffsetBearingDeg, computePathBox, type OwnMotion } from './own-motion';

const WARNING_DISTANCE_M = 500;
const WARNING_CLEARANCE_M = 100;
/** A path meets an obstacle within these margins, which cover GPS, terrain and mapping errors. */
const CONFLICT_DISTANCE_M = { powerLine: 50, cable: 50, mast: 50, windTurbine: 120 };
const CONFLICT_CLEARANCE_M = 30;
const ORIGIN: LocalOffset = { eastM: 0, northM: 0 };

/** A point of an obstacle, relative to the balloon's present position. */
interface ObstaclePoint extends LocalOffset {
  readonly distanceM: number;
}

/** Where and when the path comes closest to a segment. */
interface Pass extends ObstaclePoint {
  readonly timeS: number;
}

interface Encounter {
  readonly obstacle: Obstacle;
  nearest: ObstaclePoint;
  /** Only those within the conflict distance. */
  readonly passes: Pass[];
}

function findClosestPass({ velocity }: OwnMotion, start: LocalOffset, end: LocalOffset): Pass {
  const { eastMps, northMps } = velocity;
  const crossingS = findCrossingTimeS(velocity, start, end);
  if (crossingS !== null && crossingS <= CONFLICT_LOOKAHEAD_S) {
    return {
      eastM: eastMps * crossingS,
      northM: northMps * crossingS,
      distanceM: 0,
      timeS: crossingS,
    };
  }
  // Two segments that do not cross are closest at an end of one of them.
  const pathEnd = {
    eastM: eastMps * CONFLICT_LOOKAHEAD_S,
    northM: northMps * CONFLICT_LOOKAHEAD_S,
  };
  let closest = createPass(findNearestOnSegment(ORIGIN, start, end), 0);
  const atPathEnd = findNearestOnSegment(pathEnd, start, end);
  if (atPathEnd.distanceM < closest.distanceM)
    closest = createPass(atPathEnd, CONFLICT_LOOKAHEAD_S);
  for (const vertex of [start, end]) {
    const { distanceM, fraction } = findNearestOnSegment(vertex, ORIGIN, pathEnd);
    if (distanceM < closest.distanceM)
      closest = createPass({ ...vertex, distanceM }, fraction * CONFLICT_LOOKAHEAD_S);
  }
  return closest;
}

function createPass({ eastM, northM, distanceM }: ObstaclePoint, timeS: number): Pass {
  return { eastM, northM, distanceM, timeS };
}

/** Groups the segments by obstacle, so that a power line is one encounter. */
function listEncounters(own: OwnMotion, index: HazardIndex['obstacles']): Encounter[] {
  const pathLengthM =
    Math.hypot(own.velocity.eastMps, own.velocity.northMps) * CONFLICT_LOOKAHEAD_S;
  const encounters = new Map<string, Encounter>();
  for (const segment of index.search(
    computePathBox(own, CONFLICT_LOOKAHEAD_S, WARNING_DISTANCE_M)
  )) {
    const { obstacle } = segment;
    const start = projectToLocal(own.position, segment.start);
    const end = projectToLocal(own.position, segment.end);
    const nearest = findNearestOnSegment(ORIGIN, start, end);
    const conflictDistanceM = CONFLICT_DISTANCE_M[obstacle.type];
    const isReachable = nearest.distanceM <= pathLengthM + conflictDistanceM;
    if (!isReachable && nearest.distanceM > WARNING_DISTANCE_M) continue;

    const encounter = encounters.get(obstacle.id) ?? { obstacle, nearest, passes: [] };
    encounters.set(obstacle.id, encounter);
    if (nearest.distanceM < encounter.nearest.distanceM) encounter.nearest = nearest;
    const pass = isReachable ? findClosestPass(own, start, end) : null;
    // A closest approach that is already past is no conflict.
    if (pass && pass.distanceM <= conflictDistanceM && pass.timeS > 0) encounter.passes.push(pass);
  }
  return [...encounters.values()];
}

function assessEncounter(
  own: OwnMotion,
  { obstacle, nearest, passes }: Encounter,
  terrain: TerrainLookup
): ObstacleWarning | null {
  /** Returns the obstacle's top at `point` less the own altitude; null when either is unknown. */
  function computeHeightDifferenceM(point: LocalOffset): number | null {
    const position = offsetPosition(own.position, point.eastM, point.northM);
    const groundM = findGroundElevationM(terrain, position) ?? own.groundElevationM;
    if (groundM === null || own.lowestAltitudeMslM === null) return null;
    return groundM + obstacle.heightM - own.lowestAltitudeMslM;
  }

  const conflictTimesS = passes
    .filter((pass) => {
      const differenceM = computeHeightDifferenceM(pass);
      return (
        differenceM !== null &&
        own.verticalSpeedMps * pass.timeS - differenceM < CONFLICT_CLEARANCE_M
      );
    })
    .map(({ timeS }) => timeS);
  const hasConflict = conflictTimesS.length > 0;
  if (!hasConflict && nearest.distanceM > WARNING_DISTANCE_M) return null;
  const heightDifferenceM = computeHeightDifferenceM(nearest);
  if (!hasConflict && heightDifferenceM !== null && -heightDifferenceM >= WARNING_CLEARANCE_M)
    return null;

  return {
    kind: 'obstacle',
    id: `obstacle:${obstacle.id}`,
    severity: hasConflict ? 'serious' : 'warning',
    obstacleType: obstacle.type,
    name: null,
    distanceM: nearest.distanceM,
    bearingDeg: computeOffsetBearingDeg(nearest),
    heightDifferenceM,
    timeToConflictS: hasConflict ? Math.min(...conflictTimesS) : null,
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
