import { normalizeLongitude, toRadians } from '@/core/geo/angles';
import { METRES_PER_DEGREE, type Velocity } from '@/core/geo/local-projection';

import { findSampleIndex, type MotionHistory, type MotionSample } from './motion-history';

/** The mean motion over a time window. */
export interface Motion extends Velocity {
  readonly speedMps: number;
  readonly verticalSpeedMps: number;
  readonly isBarometric: boolean;
  /** Whether a fix in the window repeats the position before it, which may be a stale fix. */
  readonly hasRepeatedPosition: boolean;
}

/** Returns the least-squares slope per second of the values that are not null. */
function fitSlope(
  samples: readonly MotionSample[],
  originMs: number,
  getValue: (sample: MotionSample) => number | null
): number {
  let count = 0;
  let timeSum = 0;
  let valueSum = 0;
  let squaredTimeSum = 0;
  let productSum = 0;
  for (const sample of samples) {
    const value = getValue(sample);
    if (value === null) continue;
    const timeS = (sample.timeMs - originMs) / 1000;
    count += 1;
    timeSum += timeS;
    valueSum += value;
    squaredTimeSum += timeS * timeS;
    productSum += timeS * value;
  }
  if (count < 2) return 0;
  return (count * productSum - timeSum * valueSum) / (count * squaredTimeSum - timeSum * timeSum);
}

/**
 * Fits a constant velocity to the samples of the `durationMs` before `endMs`, which averages out
 * position noise at any fix rate. Returns null unless fixes cover that time without a gap.
 */
export function measureMotion(
  history: MotionHistory,
  endMs: number,
  durationMs: number
): Motion | null {
  if (endMs - durationMs < history.continuousSinceMs) return null;
  const endIndex = findSampleIndex(history.samples, endMs);
  const startIndex = Math.min(endIndex - 1, findSampleIndex(history.samples, endMs - durationMs));
  const first = history.samples[startIndex];
  if (!first || first.timeMs < history.continuousSinceMs) return null;

  const samples = history.samples.slice(startIndex, endIndex + 1);
  const isBarometric = samples.every((sample) => sample.pressureAltitudeM !== null);
  const metresPerLonDegree = METRES_PER_DEGREE * Math.cos(toRadians(first.lat));
  const eastMps =
    metresPerLonDegree * fitSlope(samples, endMs, ({ lon }) => normalizeLongitude(lon - first.lon));
  const northMps = METRES_PER_DEGREE * fitSlope(samples, endMs, ({ lat }) => lat - first.lat);
  return {
    eastMps,
    northMps,
    speedMps: Math.hypot(eastMps, northMps),
    verticalSpeedMps: fitSlope(samples, endMs, (sample) =>
      isBarometric ? sample.pressureAltitudeM : sample.gpsAltitudeM
    ),
    isBarometric,
    hasRepeatedPosition: samples.some(
      ({ lat, lon }, index) => lat === samples[index + 1]?.lat && lon === samples[index + 1]?.lon
    ),
  };
}

/** Measures `count` consecutive windows that end at `endMs`, oldest first; null if one is missing. */
export function measureWindows(
  history: MotionHistory,
  endMs: number,
  { count, durationMs }: { readonly count: number; readonly durationMs: number }
): Motion[] | null {
  const motions: Motion[] = [];
  for (let index = count - 1; index >= 0; index -= 1) {
    const motion = measureMotion(history, endMs - index * durationMs, durationMs);
    if (!motion) return null;
    motions.push(motion);
  }
  return motions;
}
