import type { LatLon } from '@/core/geo/coordinates';
import { computeBearingDeg, computeDistanceM } from '@/core/geo/great-circle';
import { offsetPosition } from '@/core/geo/local-projection';
import type { OwnMotion } from '@/features/hazards/domain/warnings/own-motion';

import {
  computeOwnPressureAltitudeM,
  listAirborneTargets,
  type TrafficPicture,
  type TrafficTarget,
} from './traffic-target';

/** A target as seen from the balloon, carried forward from its report to the present. */
export interface Sighting {
  readonly target: TrafficTarget;
  readonly position: LatLon;
  readonly distanceM: number;
  readonly bearingDeg: number;
  readonly heightDifferenceM: number | null;
  readonly ageMs: number;
}

/** Returns the nearest first. */
export function listSightings(own: OwnMotion, picture: TrafficPicture, timeMs: number): Sighting[] {
  const ownAltitudeM = computeOwnPressureAltitudeM(own);
  return listAirborneTargets(picture, timeMs)
    .map((target) => {
      const { velocity, pressureAltitudeM, verticalSpeedMps } = target;
      const ageMs = Math.max(0, timeMs - target.seenAtMs);
      const ageS = ageMs / 1000;
      const position = offsetPosition(
        target.position,
        velocity.eastMps * ageS,
        velocity.northMps * ageS
      );
      return {
        target,
        position,
        ageMs,
        distanceM: computeDistanceM(own.position, position),
        bearingDeg: computeBearingDeg(own.position, position),
        heightDifferenceM:
          ownAltitudeM === null || pressureAltitudeM === null
            ? null
            : pressureAltitudeM + verticalSpeedMps * ageS - ownAltitudeM,
      };
    })
    .sort((first, second) => first.distanceM - second.distanceM);
}
