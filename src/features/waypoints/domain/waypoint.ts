import type { LatLon } from '@/core/geo/coordinates';
import { computeDistanceM } from '@/core/geo/great-circle';

export const MAX_WAYPOINT_NAME_LENGTH = 40;

export interface Waypoint {
  readonly id: string;
  readonly name: string;
  readonly position: LatLon;
  readonly createdAtMs: number;
  /** True for at most one waypoint of an account. */
  readonly isActive: boolean;
}

/** Returns the first of `formatName(1)`, `formatName(2)`, … that no waypoint has. */
export function findUnusedName(
  waypoints: readonly Waypoint[],
  formatName: (number: number) => string
): string {
  const usedNames = new Set(waypoints.map(({ name }) => name));
  let number = 1;
  while (usedNames.has(formatName(number))) number += 1;
  return formatName(number);
}

export function sortByDistance(waypoints: readonly Waypoint[], origin: LatLon): Waypoint[] {
  return waypoints
    .map((waypoint) => ({ waypoint, distanceM: computeDistanceM(origin, waypoint.position) }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ waypoint }) => waypoint);
}
