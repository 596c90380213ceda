import { HOUR_MS } from '@/core/units/time-format';
import {
  findForecastHour,
  type Forecast,
  listHourlyProfiles,
  type WeatherModelId,
} from '@/features/weather/domain/forecast/forecast';

import { createForecastField } from '../forecast-field';
import { computeTrajectory, listTimeTicks, type ScheduleEntry } from '../trajectory';
import { createClimbSchedule } from './climb-profile';
import {
  getPlanEndMs,
  type ModelPath,
  type PlannedTrajectory,
  type TrajectoryPlan,
} from './planned-trajectory';

/** A path is drawn and stored with one point per interval, far fewer than it is integrated with. */
const POINT_INTERVAL_S = 60;

interface PlanningInputs {
  /** Finest model first. */
  readonly forecasts: readonly Forecast[];
  /** When it does not cover the flight, the finest model that does is used. */
  readonly preferredModel: WeatherModelId | null;
  /** Null when the terrain is unknown; the model's own ground is then used. */
  readonly terrainElevationMslM: number | null;
}

/** A field holds its last hour for ever, so a forecast must have wind for every hour flown. */
function coversPlan(forecast: Forecast, plan: TrajectoryPlan): boolean {
  const firstHour = Math.round(plan.startAtMs / HOUR_MS);
  const lastHour = Math.round(getPlanEndMs(plan) / HOUR_MS);
  return Array.from({ length: lastHour - firstHour + 1 }, (_, index) =>
    findForecastHour(forecast, (firstHour + index) * HOUR_MS)
  ).every((hour) => hour !== null && hour.wind.length > 0);
}

function computeModelPath(
  forecast: Forecast,
  plan: TrajectoryPlan,
  schedule: readonly ScheduleEntry[]
): ModelPath | null {
  const field = createForecastField(listHourlyProfiles(forecast), plan.startAtMs);
  if (!field) return null;
  const points = computeTrajectory(plan.launchPosition, schedule, field);
  const ticks = listTimeTicks(points, POINT_INTERVAL_S).filter(
    ({ elapsedS }) => elapsedS < plan.durationS
  );
  const { model, fetchedAtMs } = forecast;
  return { model, fetchedAtMs, points: [points[0]!, ...ticks, points.at(-1)!] };
}

/** Flies `plan` through each forecast that covers its whole duration. Null when none does. */
export function planTrajectory(
  plan: TrajectoryPlan,
  { forecasts, preferredModel, terrainElevationMslM }: PlanningInputs
): PlannedTrajectory | null {
  const covering = forecasts.filter((forecast) => coversPlan(forecast, plan));
  const chosen = covering.find(({ model }) => model === preferredModel) ?? covering[0];
  if (!chosen) return null;

  const launchElevationMslM = terrainElevationMslM ?? chosen.groundElevationMslM;
  const schedule = createClimbSchedule(plan, launchElevationMslM);
  const path = computeModelPath(chosen, plan, schedule);
  const others = plan.comparesModels ? covering.filter((forecast) => forecast !== chosen) : [];
  const otherPaths = others.flatMap((forecast) => computeModelPath(forecast, plan, schedule) ?? []);
  return path && { plan, launchElevationMslM, path, otherPaths };
}
