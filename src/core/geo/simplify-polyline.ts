import type { LatLon } from './coordinates';
import { findNearestOnSegment, type LocalOffset, projectToLocal } from './local-projection';

/** Returns the vertex between two indexes that is farthest from their chord, if over the tolerance. */
function findSplitIndex(
  offsets: readonly LocalOffset[],
  startIndex: number,
  endIndex: number,
  toleranceM: number
): number | null {
  const start = offsets[startIndex];
  const end = offsets[endIndex];
  if (!start || !end) return null;
  let splitIndex: number | null = null;
  let maxDistanceM = toleranceM;
  for (let index = startIndex + 1; index < endIndex; index += 1) {
    const { distanceM } = findNearestOnSegment(offsets[index] ?? start, start, end);
    if (distanceM > maxDistanceM) {
      splitIndex = index;
      maxDistanceM = distanceM;
    }
  }
  return splitIndex;
}

/** Douglas-Peucker: keeps both ends, and enough vertices to stay within `toleranceM` of the line. */
export function simplifyPolyline<T extends LatLon>(points: readonly T[], toleranceM: number): T[] {
  const origin = points[0];
  if (!origin) return [];
  const offsets = points.map((point) => projectToLocal(origin, point));
  const keptIndexes = new Set([0, points.length - 1]);
  const pendingRanges: [number, number][] = [[0, points.length - 1]];
  for (let range = pendingRanges.pop(); range; range = pendingRanges.pop()) {
    const [startIndex, endIndex] = range;
    const splitIndex = findSplitIndex(offsets, startIndex, endIndex, toleranceM);
    if (splitIndex === null) continue;
    keptIndexes.add(splitIndex);
    pendingRanges.push([startIndex, splitIndex], [splitIndex, endIndex]);
  }
  return points.filter((_, index) => keptIndexes.has(index));
}
