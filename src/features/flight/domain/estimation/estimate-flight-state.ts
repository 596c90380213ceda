import {
  computeBarometricAltitudeM,
  computePressureHpa,
} from '@/core/atmosphere/standard-atmosphere';
import { computeSpeedMps, computeTrackDeg } from '@/core/geo/local-projection';

import { type Estimator, getActiveBarometer } from './estimator';
import {
  findGroundElevationM,
  type FlightState,
  STALE_AFTER_MS,
  type TerrainLookup,
} from './flight-state';
import { getFilterVelocity } from './position-filter';

/** Below this speed the direction of movement is noise. */
const MIN_SPEED_FOR_TRACK_MPS = 0.3;

export interface EstimationInputs {
  readonly qnhHpa: number;
  /** Whether `qnhHpa` is the standard value for lack of a real one. */
  readonly isQnhFallback: boolean;
  readonly getTerrainElevationM: TerrainLookup;
}

/** Reads the instruments at `timeMs`. Returns null before the first fix. */
export function estimateFlightState(
  estimator: Estimator,
  timeMs: number,
  { qnhHpa, isQnhFallback, getTerrainElevationM }: EstimationInputs
): FlightState | null {
  const { horizontal, gpsAltitude, lastFix } = estimator;
  if (!horizontal) return null;

  const barometer = getActiveBarometer(estimator, timeMs);
  const vertical = barometer ?? gpsAltitude;
  const pressureHpa = barometer && computePressureHpa(barometer.axis.valueM);
  const gpsAltitudeMslM = gpsAltitude && gpsAltitude.axis.valueM;
  const altitudeMslM =
    pressureHpa === null ? gpsAltitudeMslM : computeBarometricAltitudeM(pressureHpa, qnhHpa);
  const referenceAltitudeMslM = isQnhFallback ? gpsAltitudeMslM : altitudeMslM;
  const groundElevationM = findGroundElevationM(getTerrainElevationM, horizontal.position);
  const velocity = getFilterVelocity(horizontal);
  const groundSpeedMps = computeSpeedMps(velocity);

  return {
    position: horizontal.position,
    fixAtMs: horizontal.timeMs,
    isPositionStale: timeMs - horizontal.timeMs > STALE_AFTER_MS,
    accuracyM: lastFix && lastFix.accuracyM,
    velocity,
    groundSpeedMps,
    trackDeg: groundSpeedMps < MIN_SPEED_FOR_TRACK_MPS ? null : computeTrackDeg(velocity),
    altitudeMslM,
    altitudeSource: barometer ? 'barometer' : 'gps',
    isAltitudeStale: vertical !== null && timeMs - vertical.timeMs > STALE_AFTER_MS,
    gpsAltitudeMslM,
    pressureAltitudeM: barometer && barometer.axis.valueM,
    pressureHpa,
    referenceAltitudeMslM,
    groundElevationM,
    altitudeAglM:
      referenceAltitudeMslM === null || groundElevationM === null
        ? null
        : referenceAltitudeMslM - groundElevationM,
    verticalSpeedMps: vertical && vertical.axis.rateMps,
  };
}
