import { advanceFilter, type AxisFilter, correctValue, createAxisFilter } from './kalman-filter';

export const GPS_ALTITUDE_VARIANCE = 2.5 ** 2;
export const PRESSURE_ALTITUDE_VARIANCE = 0.7 ** 2;

const PROCESS_NOISE = 0.02;
/** After a longer silence the old vertical speed says nothing about the new one. */
const RESTART_AFTER_MS = 60_000;
/** A step beyond these is a glitch or a new GPS solution, and must not show as a climb. */
const MAX_STEP_M = 25;
const MAX_RATE_ERROR_MPS = 5;

export interface AltitudeFilter {
  readonly timeMs: number;
  readonly axis: AxisFilter;
  /** Whether the latest measurement was skipped as an outlier. */
  readonly hasSkippedOutlier: boolean;
}

export interface AltitudeMeasurement {
  readonly timeMs: number;
  readonly altitudeM: number;
  readonly variance: number;
}

/** Starts a filter that takes over the vertical speed of `other`, so that the display has no step. */
export function createAltitudeFilter(
  { timeMs, altitudeM, variance }: AltitudeMeasurement,
  other: AltitudeFilter | null = null
): AltitudeFilter {
  const axis = createAxisFilter(altitudeM, variance);
  if (!other || Math.abs(timeMs - other.timeMs) > RESTART_AFTER_MS) {
    return { timeMs, axis, hasSkippedOutlier: false };
  }
  const { rateMps, rateVariance } = other.axis;
  return { timeMs, axis: { ...axis, rateMps, rateVariance }, hasSkippedOutlier: false };
}

/** Skips a single outlier; a second one in a row moves the altitude and keeps the vertical speed. */
export function updateAltitudeFilter(
  filter: AltitudeFilter | null,
  measurement: AltitudeMeasurement
): AltitudeFilter {
  const { timeMs, altitudeM, variance } = measurement;
  if (!filter || Math.abs(timeMs - filter.timeMs) > RESTART_AFTER_MS) {
    return createAltitudeFilter(measurement);
  }
  if (timeMs <= filter.timeMs) return filter;

  const elapsedS = (timeMs - filter.timeMs) / 1000;
  const predicted = advanceFilter(filter.axis, elapsedS, PROCESS_NOISE);
  if (Math.abs(altitudeM - predicted.valueM) <= MAX_STEP_M + MAX_RATE_ERROR_MPS * elapsedS) {
    return { timeMs, axis: correctValue(predicted, altitudeM, variance), hasSkippedOutlier: false };
  }
  return filter.hasSkippedOutlier
    ? createAltitudeFilter(measurement, filter)
    : { ...filter, hasSkippedOutlier: true };
}
