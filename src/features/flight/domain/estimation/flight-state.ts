import type { LatLon } from '@/core/geo/coordinates';
import type { Velocity } from '@/core/geo/local-projection';

/** A value older than this is shown as stale. */
export const STALE_AFTER_MS = 10_000;

export type AltitudeSource = 'barometer' | 'gps';

/** Returns the terrain's elevation above mean sea level, or null where it is unknown. */
export type TerrainLookup = (lat: number, lon: number) => number | null;

/** The smoothed state of the balloon, ready for display. A value that is unknown is null. */
export interface FlightState {
  readonly position: LatLon;
  /** The time of the last accepted fix. */
  readonly fixAtMs: number;
  /** Whether that fix is older than `STALE_AFTER_MS`; so are position, speed and track then. */
  readonly isPositionStale: boolean;
  readonly accuracyM: number | null;
  readonly velocity: Velocity;
  readonly groundSpeedMps: number;
  /** The true direction of movement; null when the speed is too low to give one. */
  readonly trackDeg: number | null;

  readonly altitudeMslM: number | null;
  readonly altitudeSource: AltitudeSource;
  /** Whether altitudes and vertical speed are older than `STALE_AFTER_MS`. */
  readonly isAltitudeStale: boolean;
  readonly gpsAltitudeMslM: number | null;
  /** The barometric altitude on 1013.25 hPa; null without a barometer. */
  readonly pressureAltitudeM: number | null;
  readonly pressureHpa: number | null;
  /**
   * The altitude to compare with terrain, airspace, traffic and wind layers. It is `altitudeMslM`,
   * except on the fallback QNH, when it is the GPS altitude.
   */
  readonly referenceAltitudeMslM: number | null;
  /** The elevation of the surface below; 0 over the sea. */
  readonly groundElevationM: number | null;
  readonly altitudeAglM: number | null;
  /** Positive in a climb. */
  readonly verticalSpeedMps: number | null;
}

/** Returns the elevation of the surface. Terrain data holds the sea floor, which is not ground. */
export function findGroundElevationM(lookup: TerrainLookup, { lat, lon }: LatLon): number | null {
  const elevationM = lookup(lat, lon);
  return elevationM === null ? null : Math.max(0, elevationM);
}
