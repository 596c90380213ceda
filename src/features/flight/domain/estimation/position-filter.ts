import type { LatLon } from '@/core/geo/coordinates';
import {
  createVelocity,
  offsetPosition,
  projectToLocal,
  type Velocity,
} from '@/core/geo/local-projection';
import type { LocationFix } from '@/core/platform/location';

import {
  advanceFilter,
  type AxisFilter,
  correctRate,
  correctValue,
  createAxisFilter,
} from './kalman-filter';

const BALLOON_PROCESS_NOISE = 0.15;
/** Used once a fix is this far from the prediction, as in a car that brakes or turns. */
const MANOEUVRE_DISTANCE_M = 15;
const MANOEUVRE_PROCESS_NOISE = 4;
/** Receivers report a 68% radius; the error that changes from fix to fix is smaller. */
const NOISE_PER_ACCURACY = 0.5;
const MIN_POSITION_NOISE_M = 2;
const DOPPLER_VARIANCE = 0.3 ** 2;
/** Below this speed receivers report no course, and the velocity counts as zero. */
const MAX_SPEED_WITHOUT_COURSE_MPS = 0.3;

const OUTLIER_DISTANCE_M = 50;
const MAX_ACCELERATION_MPS2 = 2;
const OUTLIER_RATE_DEVIATIONS = 3;

/** Both axes are measured from `position`, which moves to each new estimate. */
export interface PositionFilter {
  readonly timeMs: number;
  readonly position: LatLon;
  readonly east: AxisFilter;
  readonly north: AxisFilter;
}

function computeFixVariance(fix: LocationFix): number {
  return Math.max(MIN_POSITION_NOISE_M, (fix.accuracyM ?? 0) * NOISE_PER_ACCURACY) ** 2;
}

function getDopplerVelocity({ speedMps, courseDeg }: LocationFix): Velocity | null {
  if (speedMps === null) return null;
  if (courseDeg !== null) return createVelocity(courseDeg, speedMps);
  return speedMps <= MAX_SPEED_WITHOUT_COURSE_MPS ? createVelocity(0, 0) : null;
}

function applyDoppler(filter: PositionFilter, fix: LocationFix): PositionFilter {
  const velocity = getDopplerVelocity(fix);
  if (!velocity) return filter;
  return {
    ...filter,
    east: correctRate(filter.east, velocity.eastMps, DOPPLER_VARIANCE),
    north: correctRate(filter.north, velocity.northMps, DOPPLER_VARIANCE),
  };
}

function computeInnovationM(filter: PositionFilter, fix: LocationFix, elapsedS: number): number {
  const { eastM, northM } = projectToLocal(filter.position, fix);
  return Math.hypot(
    eastM - filter.east.rateMps * elapsedS,
    northM - filter.north.rateMps * elapsedS
  );
}

export function createPositionFilter(fix: LocationFix): PositionFilter {
  const axis = createAxisFilter(0, computeFixVariance(fix));
  const position = { lat: fix.lat, lon: fix.lon };
  return applyDoppler({ timeMs: fix.timeMs, position, east: axis, north: axis }, fix);
}

export function getFilterVelocity(filter: PositionFilter): Velocity {
  return { eastMps: filter.east.rateMps, northMps: filter.north.rateMps };
}

/** Whether `fix` is farther from the prediction than any balloon or vehicle could have moved. */
export function isPositionOutlier(filter: PositionFilter, fix: LocationFix): boolean {
  const elapsedS = (fix.timeMs - filter.timeMs) / 1000;
  const limitM =
    OUTLIER_DISTANCE_M +
    OUTLIER_RATE_DEVIATIONS * Math.sqrt(filter.east.rateVariance) * elapsedS +
    (MAX_ACCELERATION_MPS2 * elapsedS ** 2) / 2;
  return computeInnovationM(filter, fix, elapsedS) > limitM;
}

export function updatePositionFilter(filter: PositionFilter, fix: LocationFix): PositionFilter {
  const elapsedS = (fix.timeMs - filter.timeMs) / 1000;
  const isManoeuvring = computeInnovationM(filter, fix, elapsedS) > MANOEUVRE_DISTANCE_M;
  const processNoise = isManoeuvring ? MANOEUVRE_PROCESS_NOISE : BALLOON_PROCESS_NOISE;
  const variance = computeFixVariance(fix);
  const { eastM, northM } = projectToLocal(filter.position, fix);
  const { east, north } = applyDoppler(
    {
      ...filter,
      east: correctValue(advanceFilter(filter.east, elapsedS, processNoise), eastM, variance),
      north: correctValue(advanceFilter(filter.north, elapsedS, processNoise), northM, variance),
    },
    fix
  );
  return {
    timeMs: fix.timeMs,
    position: offsetPosition(filter.position, east.valueM, north.valueM),
    east: { ...east, valueM: 0 },
    north: { ...north, valueM: 0 },
  };
}
