import type { LatLon } from '@/core/geo/coordinates';
import { computeBearingDeg, computeDistanceM } from '@/core/geo/great-circle';
import { WEATHER_MODEL_IDS } from '@/features/weather/domain/forecast/forecast';

import type { ModelPath, PlannedTrajectory } from './planned-trajectory';

export interface PathSummary {
  readonly endPosition: LatLon;
  /** In a straight line from the launch point. */
  readonly distanceM: number;
  /** True, from the launch point. */
  readonly bearingDeg: number;
  readonly maxAltitudeMslM: number;
}

export function summarizePath({ points }: ModelPath): PathSummary {
  const [start, end] = [points[0]!, points.at(-1)!];
  return {
    endPosition: { lat: end.lat, lon: end.lon },
    distanceM: computeDistanceM(start, end),
    bearingDeg: computeBearingDeg(start, end),
    maxAltitudeMslM: Math.max(...points.map((point) => point.altitudeMslM)),
  };
}

/** Returns the largest distance between two models' end points, or null with a single model. */
export function computeSpreadM({ path, otherPaths }: PlannedTrajectory): number | null {
  if (otherPaths.length === 0) return null;
  const ends = [path, ...otherPaths].map((modelPath) => summarizePath(modelPath).endPosition);
  return Math.max(...ends.flatMap((from) => ends.map((to) => computeDistanceM(from, to))));
}

/** Returns every model's path, finest model first. */
export function listPaths({ path, otherPaths }: PlannedTrajectory): ModelPath[] {
  const getRank = ({ model }: ModelPath) => WEATHER_MODEL_IDS.indexOf(model);
  return [path, ...otherPaths].sort((first, second) => getRank(first) - getRank(second));
}

/** Whether both start at the same time and draw the same paths. */
export function isSameTrajectory(first: PlannedTrajectory, second: PlannedTrajectory): boolean {
  const serialize = ({ plan, path, otherPaths }: PlannedTrajectory) =>
    JSON.stringify([
      plan.startAtMs,
      [path, ...otherPaths].map(({ model, points }) => [
        model,
        points.map(({ lat, lon }) => [lat, lon]),
      ]),
    ]);
  return serialize(first) === serialize(second);
}
