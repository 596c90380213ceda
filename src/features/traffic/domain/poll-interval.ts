import type { LatLon } from '@/core/geo/coordinates';
import { computeDistanceM } from '@/core/geo/great-circle';

import type { TrafficReport } from './traffic-target';

/** A jet at 250 kt, the limit at low level, needs over two minutes from here to the warning cylinder. */
export const POLL_RADIUS_M = 20_000;
/** Data older than this is shown as missing. It exceeds the longest interval. */
export const MAX_REPORT_AGE_MS = 30_000;

const NEARBY_DISTANCE_M = 8_000;
const INTERVAL_MS = { nearbyTraffic: 3_000, airborne: 10_000, ground: 15_000 };

/** Polls quickly only while it matters, to spare mobile data and battery. */
export function computePollIntervalMs(
  report: TrafficReport | null,
  position: LatLon,
  isAirborne: boolean
): number {
  const hasNearbyTraffic = report?.targets.some(
    (target) =>
      !target.isOnGround && computeDistanceM(position, target.position) < NEARBY_DISTANCE_M
  );
  const airborneMs = hasNearbyTraffic ? INTERVAL_MS.nearbyTraffic : INTERVAL_MS.airborne;
  return Math.max(report?.minPollIntervalMs ?? 0, isAirborne ? airborneMs : INTERVAL_MS.ground);
}
