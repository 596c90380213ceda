import type { LatLon } from '@/core/geo/coordinates';
import type { ObstacleType } from '@/features/warnings/domain/warning';

export interface Obstacle {
  readonly id: string;
  readonly type: ObstacleType;
  /** The top above the ground; for a turbine, the blade tip. */
  readonly heightM: number;
  readonly isHeightEstimated: boolean;
  /** One for a turbine or mast, two or more for a power line or cable. */
  readonly points: readonly LatLon[];
}

/** One span of a line. For a turbine or mast, `start` is `end`. */
export interface ObstacleSegment {
  readonly obstacle: Obstacle;
  readonly start: LatLon;
  readonly end: LatLon;
}

export function listSegments(obstacle: Obstacle): ObstacleSegment[] {
  const [first, ...others] = obstacle.points;
  if (!first) return [];
  if (others.length === 0) return [{ obstacle, start: first, end: first }];
  return others.map((end, index) => ({ obstacle, start: others[index - 1] ?? first, end }));
}
