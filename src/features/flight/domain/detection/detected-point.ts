import type { LatLon } from '@/core/geo/coordinates';

export interface TrackPoint extends LatLon {
  readonly timeMs: number;
  readonly altitudeMslM: number | null;
  readonly altitudeAglM: number | null;
  readonly speedMps: number;
  readonly verticalSpeedMps: number | null;
}
