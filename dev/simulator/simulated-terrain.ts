// The landscape of server/dev/world, so that a simulated flight lands on the terrain that the app
// downloads. Change both together.

import { toRadians } from '@/core/geo/angles';
import type { LatLon } from '@/core/geo/coordinates';
import { projectToTileSpace } from '@/core/geo/web-mercator';
import { clamp } from '@/core/math/clamp';

import { LAUNCH_SITE } from './simulated-world';

const FLAT_RADIUS_M = 1600;
const FULL_RELIEF_RADIUS_M = 5000;
const WORLD_WIDTH_M = 2 * Math.PI * 6_378_137 * Math.cos(toRadians(LAUNCH_SITE.lat));

function wrapToUint64(value: bigint): bigint {
  return BigInt.asUintN(64, value);
}

/** Returns a value in [0, 1) that depends only on the arguments. */
function hashCell(column: number, row: number, seed: number): number {
  let hash = wrapToUint64(
    (BigInt(column) * 0x9e3779b97f4a7c15n) ^
      (BigInt(row) * 0xc2b2ae3d27d4eb4fn) ^
      (BigInt(seed) * 0x165667b19e3779f9n)
  );
  hash = wrapToUint64((hash ^ (hash >> 30n)) * 0xbf58476d1ce4e5b9n);
  hash = wrapToUint64((hash ^ (hash >> 27n)) * 0x94d049bb133111ebn);
  return Number((hash ^ (hash >> 31n)) >> 11n) / 2 ** 53;
}

function interpolateSmoothly(from: number, to: number, fraction: number): number {
  const t = clamp(fraction, 0, 1);
  return from + (to - from) * t * t * (3 - 2 * t);
}

/** Returns value noise in [-1, 1]. */
function computeNoise(xM: number, yM: number, wavelengthM: number, seed: number): number {
  const x = (0.8 * xM + 0.6 * yM) / wavelengthM;
  const y = (0.8 * yM - 0.6 * xM) / wavelengthM;
  const column = Math.floor(x);
  const row = Math.floor(y);
  const sampleRow = (index: number) =>
    interpolateSmoothly(
      hashCell(column, index, seed),
      hashCell(column + 1, index, seed),
      x - column
    );
  return 2 * interpolateSmoothly(sampleRow(row), sampleRow(row + 1), y - row) - 1;
}

export function computeTerrainElevationM(position: LatLon): number {
  const origin = projectToTileSpace(LAUNCH_SITE, 0);
  const point = projectToTileSpace(position, 0);
  const eastM = (point.x - origin.x) * WORLD_WIDTH_M;
  const northM = (origin.y - point.y) * WORLD_WIDTH_M;
  const reliefM =
    38 * computeNoise(eastM, northM, 5200, 1) +
    18 * computeNoise(northM, eastM, 1900, 2) +
    5 * computeNoise(eastM, northM, 700, 3);
  const blend =
    (Math.hypot(eastM, northM) - FLAT_RADIUS_M) / (FULL_RELIEF_RADIUS_M - FLAT_RADIUS_M);
  return LAUNCH_SITE.altitudeMslM + interpolateSmoothly(0, reliefM, blend);
}
