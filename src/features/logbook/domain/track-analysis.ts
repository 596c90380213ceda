import type { FlightTimes } from '@/features/flight/domain/flight';
import type { TrackPoint } from '@/features/flight/domain/track-point';

/** A stored track can extend before the takeoff and after the landing. */
export function selectFlownPoints(
  points: readonly TrackPoint[],
  { takeoffAtMs, landingAtMs }: Pick<FlightTimes, 'takeoffAtMs' | 'landingAtMs'>
): TrackPoint[] {
  return points.filter(({ timeMs }) => timeMs >= takeoffAtMs && timeMs <= landingAtMs);
}

/** Keeps evenly spaced points and both ends, at most `maxCount` + 1 in all. */
export function downsamplePoints(points: readonly TrackPoint[], maxCount: number): TrackPoint[] {
  const step = Math.ceil(points.length / maxCount);
  return points.filter((_, index) => index % step === 0 || index === points.length - 1);
}
