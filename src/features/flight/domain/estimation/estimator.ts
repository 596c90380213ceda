import { computePressureAltitudeM } from '@/core/atmosphere/standard-atmosphere';
import { computeSpeedMps } from '@/core/geo/local-projection';
import type { LocationFix } from '@/core/platform/location';

import {
  type AltitudeFilter,
  createAltitudeFilter,
  GPS_ALTITUDE_VARIANCE,
  PRESSURE_ALTITUDE_VARIANCE,
  updateAltitudeFilter,
} from './altitude-filter';
import {
  createPositionFilter,
  getFilterVelocity,
  isPositionOutlier,
  type PositionFilter,
  updatePositionFilter,
} from './position-filter';

const MAX_ACCURACY_M = 30;
/** After this many outliers in a row, the estimate is what was wrong. */
const MAX_CONSECUTIVE_OUTLIERS = 2;
/** A fix that is older than the previous one by more than this means that the clock was reset. */
const CLOCK_RESET_MS = 300_000;
/** Phones repeat their last position, with speed 0, for up to this long in flight. */
const MAX_REPEAT_DURATION_MS = 46_000;
const MIN_SPEED_FOR_STALE_REPEAT_MPS = 0.7;
/** Lower than this, a repeated position is more probably a touchdown. */
const MIN_AGL_FOR_STALE_REPEAT_M = 20;
const BAROMETER_TIMEOUT_MS = 5_000;
const MIN_PRESSURE_HPA = 100;
const MAX_PRESSURE_HPA = 1_100;

export interface Estimator {
  readonly horizontal: PositionFilter | null;
  readonly gpsAltitude: AltitudeFilter | null;
  readonly pressureAltitude: AltitudeFilter | null;
  /** The latest fix that was not dropped. */
  readonly lastFix: LocationFix | null;
  readonly outlierCount: number;
}

/**
 * - `accepted`: the fix updated the estimate.
 * - `stale`: it repeats the previous position while the balloon is moving; the estimate is held.
 * - `dropped`: it is inaccurate, out of order or an outlier.
 */
export type FixOutcome = 'accepted' | 'stale' | 'dropped';

export const INITIAL_ESTIMATOR: Estimator = {
  horizontal: null,
  gpsAltitude: null,
  pressureAltitude: null,
  lastFix: null,
  outlierCount: 0,
};

/** Returns the pressure altitude filter, or null while the barometer is silent. */
export function getActiveBarometer(estimator: Estimator, timeMs: number): AltitudeFilter | null {
  const filter = estimator.pressureAltitude;
  return filter && timeMs - filter.timeMs < BAROMETER_TIMEOUT_MS ? filter : null;
}

export function applyPressure(
  estimator: Estimator,
  timeMs: number,
  pressureHpa: number
): Estimator {
  if (!(pressureHpa >= MIN_PRESSURE_HPA && pressureHpa <= MAX_PRESSURE_HPA)) return estimator;
  const altitudeM = computePressureAltitudeM(pressureHpa);
  const measurement = { timeMs, altitudeM, variance: PRESSURE_ALTITUDE_VARIANCE };
  const previous = estimator.pressureAltitude;
  const hasGpsTakenOver =
    !getActiveBarometer(estimator, timeMs) &&
    (estimator.gpsAltitude?.timeMs ?? -Infinity) > (previous?.timeMs ?? -Infinity);
  const pressureAltitude = hasGpsTakenOver
    ? createAltitudeFilter(measurement, estimator.gpsAltitude)
    : updateAltitudeFilter(previous, measurement);
  return { ...estimator, pressureAltitude };
}

function isUsable(fix: LocationFix, lastFix: LocationFix | null): boolean {
  const isValid =
    Math.abs(fix.lat) <= 90 && Math.abs(fix.lon) <= 180 && Number.isFinite(fix.timeMs);
  const isInOrder =
    !lastFix || fix.timeMs > lastFix.timeMs || lastFix.timeMs - fix.timeMs > CLOCK_RESET_MS;
  return isValid && isInOrder && (fix.accuracyM ?? 0) <= MAX_ACCURACY_M;
}

function updateGpsAltitude(estimator: Estimator, fix: LocationFix): AltitudeFilter | null {
  const { timeMs, altitudeMslM: altitudeM } = fix;
  if (altitudeM === null || !Number.isFinite(altitudeM)) return estimator.gpsAltitude;
  const measurement = { timeMs, altitudeM, variance: GPS_ALTITUDE_VARIANCE };
  return updateAltitudeFilter(estimator.gpsAltitude, measurement);
}

function isStaleRepeat(filter: PositionFilter, fix: LocationFix, aglM: number | null): boolean {
  return (
    fix.timeMs - filter.timeMs <= MAX_REPEAT_DURATION_MS &&
    computeSpeedMps(getFilterVelocity(filter)) >= MIN_SPEED_FOR_STALE_REPEAT_MPS &&
    (aglM === null || aglM >= MIN_AGL_FOR_STALE_REPEAT_M)
  );
}

/** `altitudeAglM` is the latest known height, which helps to tell a stale fix from a touchdown. */
export function applyFix(
  estimator: Estimator,
  fix: LocationFix,
  altitudeAglM: number | null
): { readonly estimator: Estimator; readonly outcome: FixOutcome } {
  const { horizontal, lastFix, outlierCount } = estimator;
  if (!isUsable(fix, lastFix)) return { estimator, outcome: 'dropped' };

  const accept = (filter: PositionFilter) => ({
    estimator: {
      ...estimator,
      horizontal: filter,
      gpsAltitude: updateGpsAltitude(estimator, fix),
      lastFix: fix,
      outlierCount: 0,
    },
    outcome: 'accepted' as const,
  });
  if (!horizontal || !lastFix || fix.timeMs < lastFix.timeMs) {
    return accept(createPositionFilter(fix));
  }
  if (fix.lat === lastFix.lat && fix.lon === lastFix.lon) {
    if (isStaleRepeat(horizontal, fix, altitudeAglM)) {
      const hasNewAltitude = fix.altitudeMslM !== lastFix.altitudeMslM;
      const gpsAltitude = hasNewAltitude
        ? updateGpsAltitude(estimator, fix)
        : estimator.gpsAltitude;
      return { estimator: { ...estimator, gpsAltitude, lastFix: fix }, outcome: 'stale' };
    }
    const wasHeld = horizontal.timeMs < lastFix.timeMs;
    if (wasHeld) return accept(createPositionFilter(fix));
  }
  if (!isPositionOutlier(horizontal, fix)) return accept(updatePositionFilter(horizontal, fix));
  if (outlierCount >= MAX_CONSECUTIVE_OUTLIERS) return accept(createPositionFilter(fix));
  return { estimator: { ...estimator, outlierCount: outlierCount + 1 }, outcome: 'dropped' };
}
