import {
  type LocalOffset,
  METRES_PER_DEGREE,
  projectToLocal,
  type Velocity,
} from '@/core/geo/local-projection';
import { clamp } from '@/core/math/clamp';
import type { TimeInterval } from '@/features/hazards/domain/geometry/outline';
import {
  clipToRange,
  computeOffsetBearingDeg,
  type OwnMotion,
} from '@/features/hazards/domain/warnings/own-motion';
import { CONFLICT_LOOKAHEAD_S, type TrafficWarning } from '@/features/warnings/domain/warning';

import {
  computeOwnPressureAltitudeM,
  getTrafficWarningId,
  listAirborneTargets,
  type TrafficPicture,
  type TrafficTarget,
} from './traffic-target';

const WARNING_CYLINDER = { radiusM: 2000, halfHeightM: 300 };
const CONFLICT_CYLINDER = { radiusM: 500, halfHeightM: 150 };
/** A conflict must at least halve the distance, so that a balloon drifting alongside is none. */
const MAX_CONFLICT_DISTANCE_RATIO = 0.5;
const LOOKAHEAD: TimeInterval = { startS: 0, endS: CONFLICT_LOOKAHEAD_S };

/** A target's present state, relative to the balloon. */
interface RelativeMotion extends LocalOffset, Velocity {
  /** Null when either altitude is unknown. */
  readonly height: { readonly valueM: number; readonly rateMps: number } | null;
}

interface Approach {
  readonly timeS: number;
  readonly distanceM: number;
}

/** Returns the closest approach inside the cylinder within the lookahead; null for none. */
function findApproach(
  relative: RelativeMotion,
  { radiusM, halfHeightM }: typeof WARNING_CYLINDER
): Approach | null {
  const { eastM, northM, eastMps, northMps, height } = relative;
  const interval = height ? clipToRange(LOOKAHEAD, height, -halfHeightM, halfHeightM) : LOOKAHEAD;
  if (!interval) return null;
  const squaredSpeed = eastMps * eastMps + northMps * northMps;
  const closestS = squaredSpeed === 0 ? 0 : -(eastM * eastMps + northM * northMps) / squaredSpeed;
  const timeS = clamp(closestS, interval.startS, interval.endS);
  const distanceM = Math.hypot(eastM + eastMps * timeS, northM + northMps * timeS);
  return distanceM <= radiusM ? { timeS, distanceM } : null;
}

/** Whether the target stays north or south of the cylinder. Most do, and it costs little to tell. */
function isOutOfReach(
  own: OwnMotion,
  { position, velocity, seenAtMs }: TrafficTarget,
  timeMs: number
): boolean {
  const { radiusM } = WARNING_CYLINDER;
  const ageS = timeMs > seenAtMs ? (timeMs - seenAtMs) / 1000 : 0;
  const startM = (position.lat - own.position.lat) * METRES_PER_DEGREE + velocity.northMps * ageS;
  const endM = startM + (velocity.northMps - own.velocity.northMps) * CONFLICT_LOOKAHEAD_S;
  return startM > radiusM ? endM > radiusM : startM < -radiusM && endM < -radiusM;
}

function assessTarget(
  own: OwnMotion,
  ownAltitudeM: number | null,
  target: TrafficTarget,
  timeMs: number
): TrafficWarning | null {
  const { velocity, verticalSpeedMps, pressureAltitudeM } = target;
  const ageS = Math.max(0, timeMs - target.seenAtMs) / 1000;
  const height =
    ownAltitudeM === null || pressureAltitudeM === null
      ? null
      : {
          valueM: pressureAltitudeM + verticalSpeedMps * ageS - ownAltitudeM,
          rateMps: verticalSpeedMps - own.verticalSpeedMps,
        };

  const reported = projectToLocal(own.position, target.position);
  const relative = {
    eastM: reported.eastM + velocity.eastMps * ageS,
    northM: reported.northM + velocity.northMps * ageS,
    eastMps: velocity.eastMps - own.velocity.eastMps,
    northMps: velocity.northMps - own.velocity.northMps,
    height,
  };
  const approach = findApproach(relative, WARNING_CYLINDER);
  if (!approach) return null;

  const distanceM = Math.hypot(relative.eastM, relative.northM);
  const conflict = findApproach(relative, CONFLICT_CYLINDER);
  const isConflict =
    conflict !== null && conflict.distanceM <= distanceM * MAX_CONFLICT_DISTANCE_RATIO;
  return {
    kind: 'traffic',
    id: getTrafficWarningId(target),
    severity: isConflict ? 'serious' : 'warning',
    category: target.category,
    name: target.callsign,
    distanceM,
    bearingDeg: computeOffsetBearingDeg(relative),
    heightDifferenceM: height && height.valueM,
    timeToConflictS: isConflict ? conflict.timeS : null,
    isHeightEstimated: false,
  };
}

/** Warns of each target that is in the warning cylinder, or will be within 60 s. */
export function evaluateTraffic(
  own: OwnMotion,
  picture: TrafficPicture,
  timeMs: number
): TrafficWarning[] {
  const ownAltitudeM = computeOwnPressureAltitudeM(own);
  const targets = picture.targets.filter((target) => !isOutOfReach(own, target, timeMs));
  return listAirborneTargets({ ...picture, targets }, timeMs)
    .map((target) => assessTarget(own, ownAltitudeM, target, timeMs))
    .filter((warning) => warning !== null);
}
