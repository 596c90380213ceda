import type { LatLon } from '@/core/geo/coordinates';
import { createVelocity, offsetPosition } from '@/core/geo/local-projection';
import { type Airspace, type AirspaceLimit, SURFACE } from '@/features/hazards/domain/airspace';
import { createSpatialIndex } from '@/features/hazards/domain/geometry/spatial-index';
import {
  type HazardIndex,
  listBoxedSegments,
  outlineAirspaces,
  outlineSensitiveAreas,
} from '@/features/hazards/domain/hazard-index';
import type { Obstacle } from '@/features/hazards/domain/obstacle';
import type { SensitiveArea } from '@/features/hazards/domain/sensitive-area';
import type { OwnMotion } from '@/features/hazards/domain/warnings/own-motion';
import type { TrafficTarget } from '@/features/traffic/domain/traffic-target';

export const ORIGIN: LatLon = { lat: 47.8, lon: 11.2 };

export function createPosition(eastM: number, northM = 0): LatLon {
  return offsetPosition(ORIGIN, eastM, northM);
}

export function createSquare(eastM: number, northM: number, halfSideM: number): LatLon[] {
  return [
    createPosition(eastM - halfSideM, northM - halfSideM),
    createPosition(eastM + halfSideM, northM - halfSideM),
    createPosition(eastM + halfSideM, northM + halfSideM),
    createPosition(eastM - halfSideM, northM + halfSideM),
  ];
}

export const createMslLimit = (valueFt: number): AirspaceLimit => ({
  value: valueFt,
  unit: 'ft',
  reference: 'msl',
});
export const createAglLimit = (valueFt: number): AirspaceLimit => ({
  value: valueFt,
  unit: 'ft',
  reference: 'ground',
});
export const createFlightLevel = (value: number): AirspaceLimit => ({
  value,
  unit: 'fl',
  reference: 'standard',
});

/** By default class D, 2 km square around the origin, from the surface to FL100. */
export function createAirspace(changes: Partial<Airspace> = {}): Airspace {
  return {
    id: 'zone',
    name: 'Zone',
    class: 'D',
    type: 'cta',
    lower: SURFACE,
    upper: createFlightLevel(100),
    frequencies: [],
    isPartTime: false,
    rings: [createSquare(0, 0, 1000)],
    ...changes,
  };
}

/** A 40 m high line that runs from south to north, `eastM` east of the origin. */
export function createPowerLine(eastM: number, changes: Partial<Obstacle> = {}): Obstacle {
  const points = [createPosition(eastM, -3000), createPosition(eastM, 3000)];
  return {
    id: 'line',
    type: 'powerLine',
    heightM: 40,
    isHeightEstimated: false,
    points,
    ...changes,
  };
}

/** By default a helicopter that hovers 1 km north of the origin, seen at time 0. */
export function createTarget(changes: Partial<TrafficTarget> = {}): TrafficTarget {
  return {
    icao24: '3c6444',
    callsign: null,
    category: 'heli',
    position: createPosition(0, 1000),
    isOnGround: false,
    pressureAltitudeM: 600,
    trackDeg: null,
    velocity: createVelocity(0, 0),
    verticalSpeedMps: 0,
    seenAtMs: 0,
    ...changes,
  };
}

/** By default motionless over the origin, with terrain at sea level. */
export function createMotion(
  altitudeMslM: number | null,
  changes: Partial<OwnMotion> = {}
): OwnMotion {
  return {
    position: ORIGIN,
    velocity: createVelocity(0, 0),
    verticalSpeedMps: 0,
    altitudeMslM,
    lowestAltitudeMslM: altitudeMslM,
    groundElevationM: 0,
    qnhHpa: 1013.25,
    ...changes,
  };
}

export interface Hazards {
  readonly airspaces?: readonly Airspace[];
  readonly obstacles?: readonly Obstacle[];
  readonly sensitiveAreas?: readonly SensitiveArea[];
}

export function indexHazards({
  airspaces = [],
  obstacles = [],
  sensitiveAreas = [],
}: Hazards): HazardIndex {
  return {
    airspaces: createSpatialIndex(outlineAirspaces(airspaces)),
    obstacles: createSpatialIndex(listBoxedSegments(obstacles)),
    sensitiveAreas: createSpatialIndex(outlineSensitiveAreas(sensitiveAreas)),
  };
}
