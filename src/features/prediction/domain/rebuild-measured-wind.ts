import { projectToLocal } from '@/core/geo/local-projection';
import type { TrackPoint } from '@/features/flight/domain/track-point';

import { EMPTY_MEASURED_WIND, type MeasuredWind, updateMeasuredWind } from './measured-wind';

/** Measures the wind again from a flight's recorded points, which are in time order. */
export function rebuildMeasuredWind(points: readonly TrackPoint[]): MeasuredWind {
  return points.reduce((wind, point, index) => {
    const previous = points[index - 1];
    if (!previous || point.timeMs <= previous.timeMs) return wind;
    const intervalS = (point.timeMs - previous.timeMs) / 1000;
    const { eastM, northM } = projectToLocal(previous, point);
    return updateMeasuredWind(wind, {
      fixAtMs: point.timeMs,
      referenceAltitudeMslM: point.altitudeMslM,
      velocity: { eastMps: eastM / intervalS, northMps: northM / intervalS },
    });
  }, EMPTY_MEASURED_WIND);
}
