import { toRadians } from '@/core/geo/angles';
import type { LatLon } from '@/core/geo/coordinates';
import {
  computeOffsetCenter,
  getUncoveredSize,
  type MapFrame,
} from '@/core/platform/map/map-geometry';
import type { FlightState } from '@/features/flight/domain/estimation/flight-state';

/** How far the own position stands behind the middle, as a fraction of the uncovered size. */
const LEAD_RATIO = 0.3;
/** The map would swing with every small turn, and with the unsteady track of a slow drift. */
const MIN_TURN_DEG = 25;
const MIN_SPEED_MPS = 1;

/** Returns the direction to leave room in: `leadDeg`, until the track has clearly left it. */
export function updateLeadDeg(
  leadDeg: number | null,
  { trackDeg, groundSpeedMps }: Pick<FlightState, 'trackDeg' | 'groundSpeedMps'>
): number | null {
  if (trackDeg === null || groundSpeedMps < MIN_SPEED_MPS) return leadDeg;
  if (leadDeg === null) return trackDeg;
  const hasTurned = Math.cos(toRadians(trackDeg - leadDeg)) < Math.cos(toRadians(MIN_TURN_DEG));
  return hasTurned ? trackDeg : leadDeg;
}

/** Returns the centre that shows `position` between the insets, with room towards `leadDeg`. */
export function computeFollowCenter(
  position: LatLon,
  zoom: number,
  leadDeg: number | null,
  frame: MapFrame
): LatLon {
  if (leadDeg === null) return computeOffsetCenter(position, zoom, frame.insets);
  const { width, height } = getUncoveredSize(frame);
  return computeOffsetCenter(position, zoom, frame.insets, {
    x: -LEAD_RATIO * width * Math.sin(toRadians(leadDeg)),
    y: LEAD_RATIO * height * Math.cos(toRadians(leadDeg)),
  });
}
