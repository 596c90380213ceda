import type { LatLon } from '@/core/geo/coordinates';
import { createVelocity, offsetPosition } from '@/core/geo/local-projection';
import { type Airspace, SURFACE } from '@/features/hazards/domain/airspace';
import type { Obstacle } from '@/features/hazards/domain/obstacle';
import type { TrafficTarget } from '@/features/traffic/domain/traffic-target';

import {
  createAglLimit,
  createAirspace,
  createFlightLevel,
  createMslLimit,
  createPosition,
  createTarget,
} from './hazard-builders';

const SEGMENTS_PER_LINE = 20;
const SPAN_LENGTH_M = 200;

export interface CrowdedWorld {
  readonly airspaces: Airspace[];
  readonly obstacles: Obstacle[];
  readonly targets: TrafficTarget[];
}

/** Park and Miller's generator: the same world in every run. Returns values from `min` to `max`. */
function createRandom(seed: number) {
  let state = seed;
  return (min: number, max: number) => {
    state = (state * 48_271) % 2_147_483_647;
    return min + ((max - min) * state) / 2_147_483_647;
  };
}

type Random = ReturnType<typeof createRandom>;

const pickPosition = (random: Random, halfSideM: number) =>
  createPosition(random(-halfSideM, halfSideM), random(-halfSideM, halfSideM));

/** A wavy ring of 16 to 400 vertices and 1 to 20 km radius, within 300 km square. */
function generateAirspace(random: Random, index: number): Airspace {
  const center = pickPosition(random, 150_000);
  const radiusM = 1000 * 20 ** random(0, 1);
  const vertexCount = Math.round(16 * 25 ** random(0, 1));
  const ring = Array.from({ length: vertexCount }, (_, vertexIndex) => {
    const angle = (2 * Math.PI * vertexIndex) / vertexCount;
    const distanceM = radiusM * (1 + 0.2 * Math.sin(5 * angle));
    return offsetPosition(center, distanceM * Math.sin(angle), distanceM * Math.cos(angle));
  });
  const floors = [SURFACE, createAglLimit(1000), createMslLimit(3500), createFlightLevel(65)];
  return createAirspace({
    id: `airspace-${index}`,
    class: index % 5 === 0 ? 'E' : 'C',
    lower: floors[index % floors.length],
    rings: [ring],
  });
}

function generateLinePoints(random: Random, start: LatLon): LatLon[] {
  let point = start;
  let trackDeg = random(0, 360);
  return Array.from({ length: SEGMENTS_PER_LINE + 1 }, () => {
    trackDeg += random(-15, 15);
    const span = createVelocity(trackDeg, SPAN_LENGTH_M);
    return (point = offsetPosition(point, span.eastMps, span.northMps));
  });
}

/** 2,000 lines of 20 segments and 10,000 turbines, within 80 km square. */
function generateObstacle(random: Random, index: number): Obstacle {
  const start = pickPosition(random, 40_000);
  const shared = { id: `obstacle-${index}`, isHeightEstimated: false };
  return index % 6 === 0
    ? { ...shared, type: 'powerLine', heightM: 40, points: generateLinePoints(random, start) }
    : { ...shared, type: 'windTurbine', heightM: random(80, 220), points: [start] };
}

/** Within the 40 km square that the app polls, from the ground to 11 km. */
function generateTarget(random: Random, index: number): TrafficTarget {
  const pressureAltitudeM = 600 * 18 ** random(0, 1);
  const trackDeg = random(0, 360);
  return createTarget({
    icao24: index.toString(16).padStart(6, '0'),
    position: pickPosition(random, 20_000),
    pressureAltitudeM: index % 50 === 0 ? null : pressureAltitudeM,
    trackDeg,
    velocity: createVelocity(trackDeg, 30 + pressureAltitudeM / 50),
    verticalSpeedMps: random(-3, 3),
  });
}

/** 2,000 airspaces, 50,000 obstacle segments and 500 targets around the builders' origin. */
export function generateCrowdedWorld(): CrowdedWorld {
  const random = createRandom(20_260_601);
  const generateMany = <Item>(length: number, generate: (random: Random, index: number) => Item) =>
    Array.from({ length }, (_, index) => generate(random, index));
  return {
    airspaces: generateMany(2000, generateAirspace),
    obstacles: generateMany(12_000, generateObstacle),
    targets: generateMany(500, generateTarget),
  };
}
