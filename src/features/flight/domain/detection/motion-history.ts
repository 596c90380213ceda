import { findPartitionIndex } from '@/core/collections/find-partition-index';
import type { LatLon } from '@/core/geo/coordinates';

import type { TrackPoint } from '../track-point';

/** How far a takeoff can be backdated. */
const HISTORY_DURATION_MS = 300_000;
/** Fixes farther apart than this leave a gap, about which nothing is assumed. */
export const MAX_FIX_INTERVAL_MS = 30_000;
/** The GPS position drifts by tens of metres for this long after the first fix. */
const GPS_WARM_UP_MS = 60_000;

/** Altitudes are kept per source, so that neither a QNH change nor a switch of source is a climb. */
export interface Altitudes {
  readonly gpsAltitudeM: number | null;
  readonly pressureAltitudeM: number | null;
}

/** One fix as received. Smoothed values would lag behind the start and the end of a movement. */
export interface MotionSample extends LatLon, Altitudes {
  readonly timeMs: number;
  /** The speed that the receiver measured itself, if any. */
  readonly dopplerSpeedMps: number | null;
  readonly groundElevationM: number | null;
  /** The lowest height over the terrain that any source gives; null without terrain. */
  readonly lowestAglM: number | null;
  /** The point to record; null for a stale fix. */
  readonly point: TrackPoint | null;
}

/** The latest samples, oldest first. */
export interface MotionHistory {
  readonly samples: readonly MotionSample[];
  /** The time of the first sample after the latest gap. */
  readonly continuousSinceMs: number;
}

export const EMPTY_MOTION_HISTORY: MotionHistory = { samples: [], continuousSinceMs: 0 };

export function appendMotionSample(history: MotionHistory, sample: MotionSample): MotionHistory {
  const previous = history.samples[history.samples.length - 1];
  if (!previous || sample.timeMs <= previous.timeMs) {
    return { samples: [sample], continuousSinceMs: sample.timeMs };
  }
  const startIndex = findSampleIndex(history.samples, sample.timeMs - HISTORY_DURATION_MS);
  const samples = history.samples.slice(Math.max(0, startIndex));
  samples.push(sample);
  const hasGap = sample.timeMs - previous.timeMs > MAX_FIX_INTERVAL_MS;
  return { samples, continuousSinceMs: hasGap ? sample.timeMs : history.continuousSinceMs };
}

export function isWarmedUp(history: MotionHistory, timeMs: number): boolean {
  return timeMs - history.continuousSinceMs >= GPS_WARM_UP_MS;
}

/** Returns the index of the last sample at or before `timeMs`, or -1. */
export function findSampleIndex(samples: readonly MotionSample[], timeMs: number): number {
  return findPartitionIndex(samples, (sample) => sample.timeMs <= timeMs) - 1;
}

/** Returns the track points from `startMs` on. */
export function listPointsSince(history: MotionHistory, startMs: number): TrackPoint[] {
  return history.samples.flatMap(({ point }) => (point && point.timeMs >= startMs ? [point] : []));
}

/** Returns the altitude gained, by the barometer if both ends have it, else by GPS. */
export function computeClimbM(from: Altitudes, to: Altitudes): number {
  if (from.pressureAltitudeM !== null && to.pressureAltitudeM !== null) {
    return to.pressureAltitudeM - from.pressureAltitudeM;
  }
  return from.gpsAltitudeM === null || to.gpsAltitudeM === null
    ? 0
    : to.gpsAltitudeM - from.gpsAltitudeM;
}
