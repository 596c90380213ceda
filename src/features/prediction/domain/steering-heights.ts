import { convertFromUnit, type UnitPreferences } from '@/core/units/units';

import { STEERING_HEIGHTS_M } from './wind-ladder';

export type AltitudeUnit = UnitPreferences['altitude'];

/** Heights that are round in the pilot's unit, in that unit. `step` rounds those in between. */
const SCALES = {
  m: { usual: STEERING_HEIGHTS_M, high: [3000, 4000, 5000, 6000], step: 10 },
  ft: {
    usual: [100, 300, 500, 1000, 1500, 2000, 3000, 5000, 7000],
    high: [10_000, 13_000, 16_000, 20_000],
    step: 50,
  },
};
const SEARCH_SUBDIVISIONS = [0, 1 / 3, 2 / 3];

/** Returns the ladder's heights, lowest first. They extend to the first above `ownHeightM`. */
export function listLadderHeightsM(unit: AltitudeUnit, ownHeightM: number): number[] {
  const { usual, high } = SCALES[unit];
  const heightsM = [...usual, ...high].map((height) => convertFromUnit(height, unit));
  const lowerCount = heightsM.filter((heightM) => heightM <= ownHeightM).length;
  return heightsM.slice(0, Math.max(usual.length, lowerCount + 1));
}

/** Returns `ladderHeightsM` with two round heights inserted between each pair. */
export function listSearchHeightsM(
  unit: AltitudeUnit,
  ladderHeightsM: readonly number[]
): number[] {
  const stepM = convertFromUnit(SCALES[unit].step, unit);
  return ladderHeightsM.flatMap((heightM, index) => {
    const nextM = ladderHeightsM[index + 1];
    if (nextM === undefined) return heightM;
    return SEARCH_SUBDIVISIONS.map(
      (fraction) => heightM + Math.round((fraction * (nextM - heightM)) / stepM) * stepM
    );
  });
}
