import type { LatLon } from '@/core/geo/coordinates';

/** One smoothed fix of a flight. */
export interface TrackPoint extends LatLon {
  /** Unix time in milliseconds. */
  readonly timeMs: number;
  /** Null, like the vertical speed, while neither the barometer nor GPS gave an altitude. */
  readonly altitudeMslM: number | null;
  /** Null where the terrain was unknown. */
  readonly altitudeAglM: number | null;
  readonly speedMps: number;
  /** Positive in a climb. */
  readonly verticalSpeedMps: number | null;
}
