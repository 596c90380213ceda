import type { LatLon } from '@/core/geo/coordinates';
import { computeDestination } from '@/core/geo/great-circle';
import type { FlightState } from '@/features/flight/domain/estimation/flight-state';

const DEFAULT_TICK_TIMES_S = [300, 600, 900, 1200, 1500, 1800];

export interface CourseLine {
  readonly start: LatLon;
  /** The line ends at the last tick. */
  readonly ticks: readonly (LatLon & { readonly elapsedS: number })[];
}

/** Extends the present track at the present speed. Returns null without a current track. */
export function createCourseLine(
  { position, trackDeg, groundSpeedMps, isPositionStale }: FlightState,
  tickTimesS: readonly number[] = DEFAULT_TICK_TIMES_S
): CourseLine | null {
  if (trackDeg === null || isPositionStale) return null;
  return {
    start: position,
    ticks: tickTimesS.map((elapsedS) => ({
      ...computeDestination(position, trackDeg, groundSpeedMps * elapsedS),
      elapsedS,
    })),
  };
}
