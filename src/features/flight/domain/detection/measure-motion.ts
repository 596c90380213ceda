import { normalizeLongitude, toRadians } from '@/core/geo/angles';
import { METRES_PER_DEGREE, type Velocity } from '@/core/geo/local-projection';

import {
  type Altitudes,
  findSampleIndex,
  type MotionHistory,
  type MotionSample,
} from './motion-history';

/** The mean motion over a time window. */
export interface Motion extends Velocity {
  readonly speedMps: number;
  readonly verticalSpeedMps: number;
  readonly isBarometric: boolean;
  /** Whether a fix in the window repeats the position before it, which may be a stale fix. */
  readonly hasRepeatedPosition: boolean;
}

/** Returns the least-squares slope per second of one altitude, over the samples that have it. */
function fitVerticalSpeedMps(samples: readonly MotionSample[], key: keyof Altitudes): number {
  const originMs = samples[0]?.timeMs ?? 0;
  let count = 0;
  let timeSum = 0;
  let squaredTimeSum = 0;
  let altitudeSum = 0;
  let productSum = 0;
  for (const sample of samples) {
    const altitudeM = sample[key];
    if (altitudeM === null) continue;
    const timeS = (sample.timeMs - originMs) / 1000;
    count += 1;
    timeSum += timeS;
    squaredTimeSum += timeS * timeS;
    altitudeSum += altitudeM;
    productSum += timeS * altitudeM;
  }
  if (count < 2) return 0;
  return (count * productSum - timeSum * altitudeSum) / (count * squaredTimeSum - timeSum ** 2);
}

/** `samples` holds `first` and at least one more. One pass fits both axes: this runs for each fix. */
function fitMotion(samples: readonly MotionSample[], first: MotionSample): Motion {
  let timeSum = 0;
  let squaredTimeSum = 0;
  let latSum = 0;
  let latProductSum = 0;
  let lonSum = 0;
  let lonProductSum = 0;
  let isBarometric = true;
  let hasRepeatedPosition = false;
  let previous: MotionSample | undefined;
  for (const sample of samples) {
    const timeS = (sample.timeMs - first.timeMs) / 1000;
    const lat = sample.lat - first.lat;
    const lon = normalizeLongitude(sample.lon - first.lon);
    timeSum += timeS;
    squaredTimeSum += timeS * timeS;
    latSum += lat;
    latProductSum += timeS * lat;
    lonSum += lon;
    lonProductSum += timeS * lon;
    isBarometric &&= sample.pressureAltitudeM !== null;
    hasRepeatedPosition ||= sample.lat === previous?.lat && sample.lon === previous.lon;
    previous = sample;
  }
  const count = samples.length;
  const scale = METRES_PER_DEGREE / (count * squaredTimeSum - timeSum ** 2);
  const northMps = scale * (count * latProductSum - timeSum * latSum);
  const eastMps =
    scale * (count * lonProductSum - timeSum * lonSum) * Math.cos(toRadians(first.lat));
  return {
    eastMps,
    northMps,
    speedMps: Math.hypot(eastMps, northMps),
    verticalSpeedMps: fitVerticalSpeedMps(
      samples,
      isBarometric ? 'pressureAltitudeM' : 'gpsAltitudeM'
    ),
    isBarometric,
    hasRepeatedPosition,
  };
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
  return fitMotion(history.samples.slice(startIndex, endIndex + 1), first);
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
