import { METRES_PER_FOOT } from '@/core/units/units';

import {
  convertVelocityToWind,
  interpolateProfile,
  type Wind,
  type WindLayer,
  type WindProfile,
} from '../wind/wind';

export const SURFACE_HEIGHT_M = 10;

/** Layer altitudes are rounded to whole metres. */
const ROUNDING_TOLERANCE_M = 1;
const MAX_MEASUREMENT_OFFSET_M = 100;

const convertFeet = (heightsFt: number[]) =>
  heightsFt.map((heightFt) => heightFt * METRES_PER_FOOT);

/** The chart's heights above the ground: round in the display unit, and closest near the ground. */
export const CHART_HEIGHTS_M = {
  m: [3000, 2000, 1500, 1000, 800, 600, 450, 300, 200, 100, 50, SURFACE_HEIGHT_M],
  ft: [
    ...convertFeet([10_000, 7000, 5000, 3000, 2500, 2000, 1500, 1000, 600, 300, 150]),
    SURFACE_HEIGHT_M,
  ],
} as const;

/** The heights of the time-by-height table, without the surface. */
export const TABLE_HEIGHTS_M = {
  m: [1000, 600, 300, 100],
  ft: convertFeet([3000, 2000, 1000, 300]),
} as const;

/** Interpolates the profile. Beyond its ends the wind is unknown, and the result is null. */
export function findWindAt(profile: WindProfile | null, altitudeMslM: number): Wind | null {
  const lowest = profile?.[0];
  const highest = profile?.[profile.length - 1];
  if (!profile || !lowest || !highest) return null;
  const isCovered =
    altitudeMslM >= lowest.altitudeMslM - ROUNDING_TOLERANCE_M &&
    altitudeMslM <= highest.altitudeMslM + ROUNDING_TOLERANCE_M;
  const velocity = isCovered ? interpolateProfile(profile, altitudeMslM) : null;
  return velocity && convertVelocityToWind(velocity);
}

/** Returns the measured layer for each altitude. A layer counts only for the one nearest to it. */
export function assignMeasuredLayers(
  measured: WindProfile,
  altitudesMslM: readonly number[]
): (WindLayer | null)[] {
  const assigned: (WindLayer | null)[] = altitudesMslM.map(() => null);
  const bestOffsetsM = altitudesMslM.map(() => MAX_MEASUREMENT_OFFSET_M);
  for (const layer of measured) {
    const offsetsM = altitudesMslM.map((altitudeM) => Math.abs(altitudeM - layer.altitudeMslM));
    const offsetM = Math.min(...offsetsM);
    const index = offsetsM.indexOf(offsetM);
    if (offsetM <= (bestOffsetsM[index] ?? 0)) {
      assigned[index] = layer;
      bestOffsetsM[index] = offsetM;
    }
  }
  return assigned;
}
