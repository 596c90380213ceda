import { findPartitionIndex } from '@/core/collections/find-partition-index';
import { computeDistanceM } from '@/core/geo/great-circle';
import { SECOND_MS } from '@/core/units/time-format';
import type { FlightTimes } from '@/features/flight/domain/flight';
import type { TrackPoint } from '@/features/flight/domain/track-point';

const APPROACH_DURATION_MS = 30 * SECOND_MS;
const MIN_STOP_DURATION_MS = 45 * SECOND_MS;
const MAX_STOP_SPEED_MPS = 0.5;

export type TimeSpan = Pick<FlightTimes, 'takeoffAtMs' | 'landingAtMs'>;

/** The time on the ground after an intermediate landing. */
export interface GroundStop {
  readonly landingAtMs: number;
  readonly liftoffAtMs: number;
}

/** A stored track can extend before the takeoff and after the landing. */
export function selectFlownPoints(points: readonly TrackPoint[], span: TimeSpan): TrackPoint[] {
  return points.filter(({ timeMs }) => timeMs >= span.takeoffAtMs && timeMs <= span.landingAtMs);
}

/** Keeps evenly spaced points and both ends, at most `maxCount` + 1 in all. */
export function downsamplePoints(points: readonly TrackPoint[], maxCount: number): TrackPoint[] {
  const step = Math.ceil(points.length / maxCount);
  return points.filter((_, index) => index % step === 0 || index === points.length - 1);
}

/** Returns the first point at or after `timeMs`, or else the last point. */
export function findPointAt(points: readonly TrackPoint[], timeMs: number): TrackPoint | null {
  const index = findPartitionIndex(points, (point) => point.timeMs < timeMs);
  return points[index] ?? points.at(-1) ?? null;
}

/** The highest ground speed in the last 30 s, since the flight ends once the basket stands. */
export function computeLandingSpeedMps(flownPoints: readonly TrackPoint[]): number | null {
  const last = flownPoints.at(-1);
  if (!last) return null;
  const approach = flownPoints.filter(({ timeMs }) => timeMs >= last.timeMs - APPROACH_DURATION_MS);
  return Math.max(...approach.map(({ speedMps }) => speedMps));
}

function isStanding(previous: TrackPoint, point: TrackPoint): boolean {
  const elapsedS = (point.timeMs - previous.timeMs) / SECOND_MS;
  return (
    Math.min(point.speedMps, computeDistanceM(previous, point) / elapsedS) < MAX_STOP_SPEED_MPS
  );
}

/**
 * Locates the intermediate landings, in time order. A flight stores only how many landings it had,
 * so these are its longest standstills away from both ends.
 */
export function findGroundStops(
  flownPoints: readonly TrackPoint[],
  landingCount: number
): GroundStop[] {
  const stops: GroundStop[] = [];
  let standingSince: TrackPoint | null = null;
  flownPoints.forEach((point, index) => {
    const previous = flownPoints[index - 1];
    if (!previous) return;
    if (isStanding(previous, point)) {
      standingSince ??= previous;
      return;
    }
    if (standingSince && standingSince !== flownPoints[0]) {
      stops.push({ landingAtMs: standingSince.timeMs, liftoffAtMs: previous.timeMs });
    }
    standingSince = null;
  });
  const getDurationMs = (stop: GroundStop) => stop.liftoffAtMs - stop.landingAtMs;
  return stops
    .filter((stop) => getDurationMs(stop) >= MIN_STOP_DURATION_MS)
    .sort((first, second) => getDurationMs(second) - getDurationMs(first))
    .slice(0, Math.max(0, landingCount - 1))
    .sort((first, second) => first.landingAtMs - second.landingAtMs);
}
