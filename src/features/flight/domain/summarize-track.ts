import type { LatLon } from '@/core/geo/coordinates';
import { computeDistanceM } from '@/core/geo/great-circle';

import type { TrackSummary } from './flight';
import type { TrackPoint } from './track-point';

const MAX_OUTLINE_LENGTH = 40;

const roundTo = (value: number, digitCount: number) => Number(value.toFixed(digitCount));

function findMaximum(
  points: readonly TrackPoint[],
  getValue: (point: TrackPoint) => number | null
): number | null {
  const maximum = points.reduce(
    (highest, point) => Math.max(highest, getValue(point) ?? -Infinity),
    -Infinity
  );
  return maximum === -Infinity ? null : roundTo(maximum, 1);
}

/** Returns the distance flown up to each point. */
function accumulateDistances(points: readonly TrackPoint[]): number[] {
  let distanceM = 0;
  return points.map((point, index) => {
    distanceM += computeDistanceM(points[index - 1] ?? point, point);
    return distanceM;
  });
}

/** Picks positions at equal distances along the path, and both ends. */
function createOutline(points: readonly TrackPoint[], distancesM: readonly number[]): LatLon[] {
  const spacingM = (distancesM.at(-1) ?? 0) / (MAX_OUTLINE_LENGTH - 1);
  const findSection = (index: number) =>
    Math.min(MAX_OUTLINE_LENGTH - 2, Math.floor((distancesM[index] ?? 0) / spacingM));
  return points
    .filter(
      (_, index) =>
        index === 0 || index === points.length - 1 || findSection(index) > findSection(index - 1)
    )
    .map(({ lat, lon }) => ({ lat: roundTo(lat, 5), lon: roundTo(lon, 5) }));
}

export function summarizeTrack(points: readonly TrackPoint[]): TrackSummary {
  const distancesM = accumulateDistances(points);
  return {
    pointCount: points.length,
    distanceM: Math.round(distancesM.at(-1) ?? 0),
    maxAltitudeMslM: findMaximum(points, (point) => point.altitudeMslM),
    maxAltitudeAglM: findMaximum(points, (point) => point.altitudeAglM),
    maxSpeedMps: findMaximum(points, (point) => point.speedMps),
    maxClimbRateMps: findMaximum(points, ({ verticalSpeedMps: rate }) => rate && Math.max(0, rate)),
    maxDescentRateMps: findMaximum(
      points,
      ({ verticalSpeedMps: rate }) => rate && Math.max(0, -rate)
    ),
    outline: createOutline(points, distancesM),
  };
}
