import type { LatLon } from '@/core/geo/coordinates';
import { computeDistanceM } from '@/core/geo/great-circle';
import { simplifyPolyline } from '@/core/geo/simplify-polyline';

import { type AreaShape, MAX_CORNER_COUNT, MIN_CORNER_COUNT } from '../sensitive-area';

/** An outline that was walked or drawn by hand rarely ends exactly where it began. */
const MAX_CLOSING_GAP_M = 30;

export function isClosedLine(points: readonly LatLon[]): boolean {
  const [first] = points;
  const last = points.at(-1);
  return (
    first !== undefined &&
    last !== undefined &&
    points.length > MIN_CORNER_COUNT &&
    computeDistanceM(first, last) <= MAX_CLOSING_GAP_M
  );
}

/** Simplifies a long ring to `MAX_CORNER_COUNT` corners. Returns null when it has too few. */
export function createPolygon(ring: readonly LatLon[]): AreaShape | null {
  let corners = [...ring];
  for (let toleranceM = 1; corners.length > MAX_CORNER_COUNT; toleranceM *= 2) {
    corners = simplifyPolyline(corners, toleranceM);
  }
  const [first] = corners;
  const last = corners.at(-1);
  if (first?.lat === last?.lat && first?.lon === last?.lon) corners.pop();
  return corners.length >= MIN_CORNER_COUNT ? { type: 'polygon', corners } : null;
}
