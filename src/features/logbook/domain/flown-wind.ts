import { projectToLocal } from '@/core/geo/local-projection';
import { SECOND_MS } from '@/core/units/time-format';
import type { TrackPoint } from '@/features/flight/domain/track-point';
import { convertVelocityToWind, type Wind } from '@/features/weather/domain/wind/wind';

const MAX_INTERVAL_S = 60;
/** A slower balloon stands on the ground or repeats a stale fix. */
const MIN_SPEED_MPS = 0.3;
const MIN_BAND_DURATION_S = 10;

export interface FlownWindBand extends Wind {
  /** The band's centre. */
  readonly altitudeMslM: number;
}

/** The drift divided by the time spent in each band of `bandHeightM`, highest band first. */
export function computeFlownWind(
  points: readonly TrackPoint[],
  bandHeightM: number
): FlownWindBand[] {
  const drifts = new Map<number, { eastM: number; northM: number; durationS: number }>();
  points.forEach((point, index) => {
    const previous = points[index - 1];
    if (!previous || point.altitudeMslM === null || point.speedMps < MIN_SPEED_MPS) return;
    const elapsedS = (point.timeMs - previous.timeMs) / SECOND_MS;
    if (elapsedS > MAX_INTERVAL_S) return;
    const bandIndex = Math.round(point.altitudeMslM / bandHeightM);
    const drift = drifts.get(bandIndex) ?? { eastM: 0, northM: 0, durationS: 0 };
    const { eastM, northM } = projectToLocal(previous, point);
    drifts.set(bandIndex, {
      eastM: drift.eastM + eastM,
      northM: drift.northM + northM,
      durationS: drift.durationS + elapsedS,
    });
  });
  return [...drifts]
    .filter(([, { durationS }]) => durationS >= MIN_BAND_DURATION_S)
    .sort(([firstIndex], [secondIndex]) => secondIndex - firstIndex)
    .map(([bandIndex, { eastM, northM, durationS }]) => ({
      altitudeMslM: bandIndex * bandHeightM,
      ...convertVelocityToWind({ eastMps: eastM / durationS, northMps: northM / durationS }),
    }));
}
