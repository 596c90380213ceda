import { clamp } from '@/core/math/clamp';
import { convertFromUnit } from '@/core/units/units';

import type { AltitudeUnit } from '../steering-heights';
import type { ScheduleEntry } from '../trajectory';
import type { TrajectoryPlan } from './planned-trajectory';

export const PLANNED_VERTICAL_SPEED_MPS = 2;
const STEP_S = 15;

/** In the pilot's unit. */
const HEIGHT_CHOICES = {
  m: [30, 60, 100, 150, 200, 300, 400, 500, 600, 800, 1000, 1250, 1500, 2000, 2500, 3000],
  ft: [100, 200, 300, 500, 750, 1000, 1500, 2000, 2500, 3000, 4000, 5000, 6000, 8000, 10_000],
};
const DEFAULT_STAGE_HEIGHTS = {
  m: [150, 300, 600, 600, 300, 100],
  ft: [500, 1000, 2000, 2000, 1000, 300],
};
/** Heights closer than this are the same choice, whichever unit they were chosen in. */
const HEIGHT_TOLERANCE_M = 5;

export function listDefaultStageHeightsM(unit: AltitudeUnit): number[] {
  return DEFAULT_STAGE_HEIGHTS[unit].map((height) => convertFromUnit(height, unit));
}

/** Returns the next round height above (`direction` 1) or below (-1), or null at the limit. */
export function findNextHeightM(
  heightM: number,
  direction: 1 | -1,
  unit: AltitudeUnit
): number | null {
  const choicesM = HEIGHT_CHOICES[unit]
    .map((height) => convertFromUnit(height, unit))
    .filter((choiceM) => direction * (choiceM - heightM) > HEIGHT_TOLERANCE_M);
  return choicesM.at(direction === 1 ? 0 : -1) ?? null;
}

/**
 * Returns the altitudes that a balloon can fly for the plan: it moves towards each stage's height
 * from the start of that stage, and descends in time to be back at the launch elevation at the end.
 */
export function createClimbSchedule(
  { durationS, stageHeightsM }: Pick<TrajectoryPlan, 'durationS' | 'stageHeightsM'>,
  launchElevationMslM: number
): ScheduleEntry[] {
  const stepCount = Math.ceil(durationS / STEP_S);
  const maxChangeM = (PLANNED_VERTICAL_SPEED_MPS * durationS) / stepCount;
  const schedule = [{ elapsedS: 0, altitudeMslM: launchElevationMslM }];
  let heightM = 0;
  for (let index = 0; index < stepCount; index += 1) {
    const stageHeightM = stageHeightsM[Math.floor((index * stageHeightsM.length) / stepCount)] ?? 0;
    const changeM = clamp(stageHeightM - heightM, -maxChangeM, maxChangeM);
    heightM = Math.min(heightM + changeM, maxChangeM * (stepCount - index - 1));
    schedule.push({
      elapsedS: (durationS * (index + 1)) / stepCount,
      altitudeMslM: launchElevationMslM + heightM,
    });
  }
  return schedule;
}
