import { normalizeBearingDeg } from '@/core/geo/angles';
import {
  computeSpeedMps,
  computeTrackDeg,
  createVelocity,
  type Velocity,
} from '@/core/geo/local-projection';

export interface Wind {
  /** The true direction that the wind comes from. */
  readonly fromDeg: number;
  readonly speedMps: number;
}

export interface WindLayer extends Wind {
  readonly source: 'model' | 'measured';
  /** The weather model's identifier; null for measured wind. */
  readonly model: string | null;
  /** The forecast hour, or the time of the latest measurement. */
  readonly validAtMs: number;
  readonly altitudeMslM: number;
}

/** The layers over one position at one time, lowest first. */
export type WindProfile = readonly WindLayer[];

/** Returns the velocity of the air, which is also that of a balloon in it. */
export function convertWindToVelocity({ fromDeg, speedMps }: Wind): Velocity {
  return createVelocity(fromDeg + 180, speedMps);
}

export function convertVelocityToWind(velocity: Velocity): Wind {
  return {
    fromDeg: normalizeBearingDeg(computeTrackDeg(velocity) + 180),
    speedMps: computeSpeedMps(velocity),
  };
}

/** Returns `first` at `fraction` 0 and `second` at 1. */
export function interpolateVelocity(first: Velocity, second: Velocity, fraction: number): Velocity {
  return {
    eastMps: first.eastMps + fraction * (second.eastMps - first.eastMps),
    northMps: first.northMps + fraction * (second.northMps - first.northMps),
  };
}

/**
 * Interpolates the layers around `altitudeMslM` as vectors. The lowest and the highest layer hold
 * beyond the profile's ends. Returns null for an empty profile.
 */
export function interpolateProfile(profile: WindProfile, altitudeMslM: number): Velocity | null {
  let lower: WindLayer | null = null;
  for (const upper of profile) {
    if (upper.altitudeMslM > altitudeMslM) {
      if (!lower) return convertWindToVelocity(upper);
      const fraction =
        (altitudeMslM - lower.altitudeMslM) / (upper.altitudeMslM - lower.altitudeMslM);
      return interpolateVelocity(
        convertWindToVelocity(lower),
        convertWindToVelocity(upper),
        fraction
      );
    }
    lower = upper;
  }
  return lower && convertWindToVelocity(lower);
}
