import { computeBoundingBox, containsPosition } from '@/core/geo/bounding-box';
import type { BoundingBox, LatLon } from '@/core/geo/coordinates';
import {
  findNearestOnSegment,
  type LocalOffset,
  METRES_PER_DEGREE,
  offsetPosition,
  projectToLocal,
  type Velocity,
} from '@/core/geo/local-projection';

const EDGES_PER_RUN = 12;
const ORIGIN: LocalOffset = { eastM: 0, northM: 0 };
const EASTWARD: Velocity = { eastMps: 1, northMps: 0 };

/** Consecutive edges of a ring with their range of latitude, so that a query skips most edges. */
interface EdgeRun {
  readonly south: number;
  readonly north: number;
  readonly points: readonly LatLon[];
}

/** The boundary of an area, with any holes, prepared for queries. */
export interface Outline {
  readonly box: BoundingBox;
  readonly runs: readonly EdgeRun[];
}

export interface TimeInterval {
  readonly startS: number;
  readonly endS: number;
}

function splitIntoRuns(ring: readonly LatLon[]): EdgeRun[] {
  const closedRing = [...ring, ...ring.slice(0, 1)];
  const runs: EdgeRun[] = [];
  for (let index = 0; index < ring.length; index += EDGES_PER_RUN) {
    const points = closedRing.slice(index, index + EDGES_PER_RUN + 1);
    const latitudes = points.map(({ lat }) => lat);
    runs.push({ south: Math.min(...latitudes), north: Math.max(...latitudes), points });
  }
  return runs;
}

/** Returns null when `rings` has no vertex. */
export function createOutline(rings: readonly (readonly LatLon[])[]): Outline | null {
  const box = computeBoundingBox(rings[0] ?? []);
  return box && { box, runs: rings.flatMap(splitIntoRuns) };
}

/** Returns when a point moving from the origin crosses a segment; null if it never does. */
export function findCrossingTimeS(
  { eastMps, northMps }: Velocity,
  start: LocalOffset,
  end: LocalOffset
): number | null {
  const startSide = eastMps * start.northM - northMps * start.eastM;
  const endSide = eastMps * end.northM - northMps * end.eastM;
  // A vertex on the path counts as lying on one side, so that its two edges cross only once.
  if (startSide > 0 === endSide > 0) return null;
  const timeS = (start.eastM * end.northM - start.northM * end.eastM) / (endSide - startSide);
  return timeS > 0 ? timeS : null;
}

function listCrossingTimesS(
  outline: Outline,
  origin: LatLon,
  velocity: Velocity,
  endLat: number
): number[] {
  const south = Math.min(origin.lat, endLat);
  const north = Math.max(origin.lat, endLat);
  const timesS: number[] = [];
  for (const run of outline.runs) {
    if (run.north < south || run.south > north) continue;
    let start: LatLon | null = null;
    for (const end of run.points) {
      if (
        start &&
        (start.lat >= south || end.lat >= south) &&
        (start.lat <= north || end.lat <= north)
      ) {
        const timeS = findCrossingTimeS(
          velocity,
          projectToLocal(origin, start),
          projectToLocal(origin, end)
        );
        if (timeS !== null) timesS.push(timeS);
      }
      start = end;
    }
  }
  return timesS;
}

export function isInsideOutline(outline: Outline, position: LatLon): boolean {
  if (!containsPosition(outline.box, position)) return false;
  return listCrossingTimesS(outline, position, EASTWARD, position.lat).length % 2 === 1;
}

/** Returns the periods, in order, that a point at constant velocity spends inside `outline`. */
export function listInsideIntervals(
  outline: Outline,
  origin: LatLon,
  velocity: Velocity,
  durationS: number
): TimeInterval[] {
  const endLat = origin.lat + (velocity.northMps * durationS) / METRES_PER_DEGREE;
  const crossingTimesS = listCrossingTimesS(outline, origin, velocity, endLat)
    .filter((timeS) => timeS <= durationS)
    .sort((first, second) => first - second);
  const boundariesS = isInsideOutline(outline, origin) ? [0, ...crossingTimesS] : crossingTimesS;
  return boundariesS.flatMap((startS, index) =>
    index % 2 === 0 ? [{ startS, endS: boundariesS[index + 1] ?? durationS }] : []
  );
}

/** Visits every edge, so it is not for use with each fix. */
export function findNearestBoundaryPoint(
  outline: Outline,
  origin: LatLon
): { readonly position: LatLon; readonly distanceM: number } {
  let nearest = { ...ORIGIN, distanceM: Infinity };
  for (const run of outline.runs) {
    let start: LocalOffset | null = null;
    for (const point of run.points) {
      const end = projectToLocal(origin, point);
      const candidate = findNearestOnSegment(ORIGIN, start ?? end, end);
      if (candidate.distanceM < nearest.distanceM) nearest = candidate;
      start = end;
    }
  }
  return {
    position: offsetPosition(origin, nearest.eastM, nearest.northM),
    distanceM: nearest.distanceM,
  };
}
