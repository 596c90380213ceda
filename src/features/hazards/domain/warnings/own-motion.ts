import { computeQnhHpa } from '@/core/atmosphere/standard-atmosphere';
import { computeBoundingBox, createBoxAround, expandBox } from '@/core/geo/bounding-box';
import type { BoundingBox, LatLon } from '@/core/geo/coordinates';
import {
  computeTrackDeg,
  type LocalOffset,
  offsetPosition,
  type Velocity,
} from '@/core/geo/local-projection';
import type { FlightState } from '@/features/flight/domain/estimation/flight-state';

import type { TimeInterval } from '../geometry/outline';

/** What the hazard warnings know about the balloon. An unknown altitude is null. */
export interface OwnMotion {
  readonly position: LatLon;
  readonly velocity: Velocity;
  readonly verticalSpeedMps: number;
  readonly altitudeMslM: number | null;
  /** The lower of the barometric and the GPS altitude. */
  readonly lowestAltitudeMslM: number | null;
  readonly groundElevationM: number | null;
  /** The setting that converts between `altitudeMslM` and pressure altitude. */
  readonly qnhHpa: number;
}

export function createOwnMotion(flightState: FlightState, qnhHpa: number): OwnMotion {
  const { position, velocity, groundElevationM, pressureHpa, gpsAltitudeMslM } = flightState;
  const altitudeMslM = flightState.referenceAltitudeMslM;
  return {
    position,
    velocity,
    verticalSpeedMps: flightState.verticalSpeedMps ?? 0,
    altitudeMslM,
    lowestAltitudeMslM:
      altitudeMslM === null ? null : Math.min(altitudeMslM, gpsAltitudeMslM ?? Infinity),
    groundElevationM,
    // Without a real QNH the altitude is the GPS's, and the barometer still gives flight levels.
    qnhHpa:
      pressureHpa === null || altitudeMslM === null
        ? qnhHpa
        : computeQnhHpa(pressureHpa, altitudeMslM),
  };
}

export function predictPosition({ position, velocity }: OwnMotion, timeS: number): LatLon {
  return offsetPosition(position, velocity.eastMps * timeS, velocity.northMps * timeS);
}

/** Returns a box that holds everything within `marginM` of the next `durationS` of the path. */
export function computePathBox(own: OwnMotion, durationS: number, marginM: number): BoundingBox {
  const box = computeBoundingBox([own.position, predictPosition(own, durationS)]);
  return box ? expandBox(box, marginM) : createBoxAround(own.position, marginM);
}

export function computeOffsetBearingDeg({ eastM, northM }: LocalOffset): number {
  return computeTrackDeg({ eastMps: eastM, northMps: northM });
}

/** Returns the part of `interval` in which `valueM + rateMps × t` lies within `minM` to `maxM`. */
export function clipToRange(
  interval: TimeInterval,
  { valueM, rateMps }: { readonly valueM: number; readonly rateMps: number },
  minM: number,
  maxM: number
): TimeInterval | null {
  if (rateMps === 0) return valueM >= minM && valueM <= maxM ? interval : null;
  const [entryM, exitM] = rateMps > 0 ? [minM, maxM] : [maxM, minM];
  const startS = Math.max(interval.startS, (entryM - valueM) / rateMps);
  const endS = Math.min(interval.endS, (exitM - valueM) / rateMps);
  return startS <= endS ? { startS, endS } : null;
}
