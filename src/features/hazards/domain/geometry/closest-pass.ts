import { findNearestOnSegment, type LocalOffset, type Velocity } from '@/core/geo/local-projection';

import { findCrossingTimeS } from './outline';

const ORIGIN: LocalOffset = { eastM: 0, northM: 0 };

export interface LocalSegment {
  readonly start: LocalOffset;
  readonly end: LocalOffset;
}

/** The point of a segment that is nearest at `timeS` to a point moving from the origin. */
export interface Pass extends LocalOffset {
  readonly distanceM: number;
  readonly timeS: number;
}

export function findPassAt(
  { eastMps, northMps }: Velocity,
  { start, end }: LocalSegment,
  timeS: number
): Pass {
  const { eastM, northM, distanceM } = findNearestOnSegment(
    { eastM: eastMps * timeS, northM: northMps * timeS },
    start,
    end
  );
  return { eastM, northM, distanceM, timeS };
}

/** Returns the closest pass within `durationS`. */
export function findClosestPass(
  velocity: Velocity,
  segment: LocalSegment,
  durationS: number
): Pass {
  const crossingS = findCrossingTimeS(velocity, segment.start, segment.end);
  if (crossingS !== null && crossingS <= durationS) return findPassAt(velocity, segment, crossingS);

  // Two segments that do not cross are closest at an end of one of them.
  const pathEnd = { eastM: velocity.eastMps * durationS, northM: velocity.northMps * durationS };
  const findAbeamTimeS = (vertex: LocalOffset) =>
    findNearestOnSegment(vertex, ORIGIN, pathEnd).fraction * durationS;
  return [0, findAbeamTimeS(segment.start), findAbeamTimeS(segment.end), durationS]
    .map((timeS) => findPassAt(velocity, segment, timeS))
    .reduce((closest, pass) => (pass.distanceM < closest.distanceM ? pass : closest));
}
