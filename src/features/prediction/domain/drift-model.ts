import type { LatLon } from '@/core/geo/coordinates';
import { offsetPosition, type Velocity } from '@/core/geo/local-projection';
import type { FlightState } from '@/features/flight/domain/estimation/flight-state';
import { interpolateVelocity } from '@/features/weather/domain/wind/wind';

import { estimateWind, type WindSources } from './estimate-wind';

/** The present velocity says less about the future one as time passes and the altitude changes. */
const VELOCITY_FADE_S = 120;
const VELOCITY_FADE_HEIGHT_M = 100;
/** A position older than this is not extrapolated: nothing is predicted from it. */
const MAX_FIX_AGE_S = 60;

/** Returns the ground velocity at an altitude, `elapsedS` after the start of a trajectory. */
export type VelocityField = (altitudeMslM: number, elapsedS: number) => Velocity;

/** Where a balloon in flight is now, and how it will drift. */
export interface DriftModel {
  readonly position: LatLon;
  readonly altitudeMslM: number;
  readonly verticalSpeedMps: number;
  readonly getVelocity: VelocityField;
}

/**
 * Fades from the balloon's present velocity into the known wind profile. Returns null without an
 * altitude or a recent fix.
 */
export function createDriftModel(flightState: FlightState, wind: WindSources): DriftModel | null {
  const { position, velocity, referenceAltitudeMslM: startAltitudeM } = flightState;
  const fixAgeS = Math.max(0, wind.timeMs - flightState.fixAtMs) / 1000;
  if (startAltitudeM === null || fixAgeS > MAX_FIX_AGE_S) return null;

  // Trajectories come back to the same altitudes, and the estimate is their main cost.
  const profileVelocities = new Map<number, Velocity>();
  const getProfileVelocity = (altitudeMslM: number) => {
    const result =
      profileVelocities.get(altitudeMslM) ?? estimateWind(wind, altitudeMslM) ?? velocity;
    profileVelocities.set(altitudeMslM, result);
    return result;
  };

  return {
    position: offsetPosition(position, velocity.eastMps * fixAgeS, velocity.northMps * fixAgeS),
    altitudeMslM: startAltitudeM,
    verticalSpeedMps: flightState.verticalSpeedMps ?? 0,
    getVelocity(altitudeMslM, elapsedS) {
      const heightChangeM = Math.abs(altitudeMslM - startAltitudeM);
      const presentShare = Math.exp(
        -elapsedS / VELOCITY_FADE_S - heightChangeM / VELOCITY_FADE_HEIGHT_M
      );
      return interpolateVelocity(getProfileVelocity(altitudeMslM), velocity, presentShare);
    },
  };
}
