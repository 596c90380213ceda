import type { MapLine } from '@/core/platform/map/map-scene';
import { getRampColor, rampColors } from '@/core/theme/color-ramp';
import { fixedColors } from '@/core/theme/tokens';
import type { Settings } from '@/features/settings/domain/settings';

import type { TrackPoint } from '../domain/track-point';

const TRACK_WIDTH = 5;

/** What a track is coloured by, and the values at the ends of the ramp. */
export interface TrackScale {
  readonly quantity: Settings['trackColor'];
  readonly min: number;
  readonly max: number;
}

export function readTrackValue(point: TrackPoint, quantity: TrackScale['quantity']): number | null {
  return quantity === 'speed' ? point.speedMps : point.altitudeMslM;
}

export function createTrackLine(
  id: string,
  points: readonly TrackPoint[],
  { quantity, min, max }: TrackScale
): MapLine {
  return {
    id,
    points,
    stroke: { color: rampColors[0]!, width: TRACK_WIDTH },
    outlineColor: fixedColors.ink,
    pointColors: points.map((point) =>
      getRampColor(readTrackValue(point, quantity) ?? min, min, max)
    ),
  };
}
