import { z } from 'zod';

import { latLonSchema } from '@/core/geo/coordinates-schema';
import { HOUR_MS, SECOND_MS } from '@/core/units/time-format';
import { WEATHER_MODEL_IDS } from '@/features/weather/domain/forecast/forecast';

/** Long enough for a delayed launch, and short enough that the next day starts with a clear map. */
const PLAN_RETENTION_MS = 6 * HOUR_MS;

const trajectoryPlanSchema = z.object({
  launchPosition: latLonSchema,
  /** The name of the waypoint launched from, if any. */
  launchName: z.string().nullable(),
  startAtMs: z.number(),
  durationS: z.number().positive(),
  /** Heights above the launch point, one for each equal part of the duration. */
  stageHeightsM: z.array(z.number()).min(1).readonly(),
  comparesModels: z.boolean().optional(),
});

const modelPathSchema = z.object({
  model: z.enum(WEATHER_MODEL_IDS),
  /** When the forecast was fetched. */
  fetchedAtMs: z.number(),
  /** From launch to landing. */
  points: z
    .array(latLonSchema.extend({ elapsedS: z.number(), altitudeMslM: z.number() }))
    .min(2)
    .readonly(),
});

export const plannedTrajectorySchema = z.object({
  plan: trajectoryPlanSchema,
  launchElevationMslM: z.number(),
  /** The path in the chosen model. */
  path: modelPathSchema,
  /** The paths in the other covering models; empty unless the pilot compares them. */
  otherPaths: z.array(modelPathSchema).readonly(),
});

export type TrajectoryPlan = Readonly<z.infer<typeof trajectoryPlanSchema>>;
export type ModelPath = Readonly<z.infer<typeof modelPathSchema>>;
export type PlannedTrajectory = Readonly<z.infer<typeof plannedTrajectorySchema>>;

export function getPlanEndMs({ startAtMs, durationS }: TrajectoryPlan): number {
  return startAtMs + durationS * SECOND_MS;
}

export function isPlanExpired(plan: TrajectoryPlan, nowMs: number): boolean {
  return nowMs > getPlanEndMs(plan) + PLAN_RETENTION_MS;
}
