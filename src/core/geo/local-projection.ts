import { clamp } from '@/core/math/clamp';

import { normalizeBearingDeg, normalizeLongitude, toDegrees, toRadians } from './angles';
import type { LatLon } from './coordinates';
import { EARTH_RADIUS_M } from './great-circle';

export const METRES_PER_DEGREE = toRadians(EARTH_RADIUS_M);

/** A displacement on the plane that touches the Earth at some origin. */
export interface LocalOffset {
  readonly eastM: number;
  readonly northM: number;
}

/** A horizontal velocity. Its components point where the object, or the air, moves to. */
export interface Velocity {
  readonly eastMps: number;
  readonly northMps: number;
}

/** Equirectangular projection around `origin`: within 0.2% up to 20 km at middle latitudes. */
export function projectToLocal(origin: LatLon, position: LatLon): LocalOffset {
  const deltaLon = normalizeLongitude(position.lon - origin.lon);
  return {
    eastM: deltaLon * METRES_PER_DEGREE * Math.cos(toRadians(origin.lat)),
    northM: (position.lat - origin.lat) * METRES_PER_DEGREE,
  };
}

/** The inverse of `projectToLocal`. */
export function offsetPosition(origin: LatLon, eastM: number, northM: number): LatLon {
  const deltaLon = eastM / (METRES_PER_DEGREE * Math.cos(toRadians(origin.lat)));
  return {
    lat: origin.lat + northM / METRES_PER_DEGREE,
    lon: normalizeLongitude(origin.lon + deltaLon),
  };
}

export function createVelocity(trackDeg: number, speedMps: number): Velocity {
  const track = toRadians(trackDeg);
  return { eastMps: speedMps * Math.sin(track), northMps: speedMps * Math.cos(track) };
}

export function computeSpeedMps(velocity: Velocity): number {
  return Math.hypot(velocity.eastMps, velocity.northMps);
}

/** Returns the true direction that `velocity` points to, in [0, 360). */
export function computeTrackDeg(velocity: Velocity): number {
  return normalizeBearingDeg(toDegrees(Math.atan2(velocity.eastMps, velocity.northMps)));
}

/** Finds the point of a segment that is nearest to `point`. `fraction` is 0 at `start`, 1 at `end`. */
export function findNearestOnSegment(
  point: LocalOffset,
  start: LocalOffset,
  end: LocalOffset
): LocalOffset & { readonly fraction: number; readonly distanceM: number } {
  const segmentEastM = end.eastM - start.eastM;
  const segmentNorthM = end.northM - start.northM;
  const squaredLength = segmentEastM ** 2 + segmentNorthM ** 2;
  const dotProduct =
    (point.eastM - start.eastM) * segmentEastM + (point.northM - start.northM) * segmentNorthM;
  const fraction = squaredLength === 0 ? 0 : clamp(dotProduct / squaredLength, 0, 1);
  const eastM = start.eastM + fraction * segmentEastM;
  const northM = start.northM + fraction * segmentNorthM;
  const distanceM = Math.hypot(eastM - point.eastM, northM - point.northM);
  return { eastM, northM, fraction, distanceM };
}
