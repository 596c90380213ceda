import { createForecastHour } from '@dev/fakes/sample-forecast';

import { HOUR_MS } from '@/core/units/time-format';
import type { Forecast, WeatherModelId } from '@/features/weather/domain/forecast/forecast';

import { planTrajectory } from './plan-trajectory';
import { isPlanExpired, plannedTrajectorySchema, type TrajectoryPlan } from './planned-trajectory';
import { computeSpreadM, isSameTrajectory, summarizePath } from './summarize-trajectory';

const PLAN: TrajectoryPlan = {
  launchPosition: { lat: 47.8, lon: 11.2 },
  launchName: null,
  startAtMs: HOUR_MS,
  durationS: 3600,
  stageHeightsM: [300],
};

/** A uniform west wind from hour 0 on. */
function createForecast(model: WeatherModelId, speedMps: number, hourCount = 4): Forecast {
  const hours = Array.from({ length: hourCount }, (_, index) => {
    const validAtMs = index * HOUR_MS;
    return createForecastHour(index, {
      wind: [
        { source: 'model' as const, model, validAtMs, altitudeMslM: 700, fromDeg: 270, speedMps },
      ],
    });
  });
  return { model, groundElevationMslM: 650, fetchedAtMs: 0, hours };
}

function planWith(forecasts: Forecast[], changes: Partial<TrajectoryPlan> = {}) {
  const inputs = { forecasts, preferredModel: 'gfs', terrainElevationMslM: null } as const;
  return planTrajectory({ ...PLAN, ...changes }, inputs);
}

it('ends downwind, at the speed times the duration', () => {
  expect(summarizePath(planWith([createForecast('gfs', 5)])!.path)).toMatchObject({
    distanceM: expect.closeTo(18_000, -1),
    bearingDeg: expect.closeTo(90, 0),
    maxAltitudeMslM: 950,
  });
});

it('uses the preferred model', () => {
  const trajectory = planWith([createForecast('icon_d2', 4), createForecast('gfs', 5)]);
  expect(trajectory).toMatchObject({ path: { model: 'gfs' }, otherPaths: [] });
});

it('passes over a model that ends during the flight', () => {
  const trajectory = planWith([createForecast('icon_d2', 4), createForecast('gfs', 5, 2)]);
  expect(trajectory?.path.model).toBe('icon_d2');
});

it('gives no trajectory beyond the forecast', () => {
  expect(planWith([createForecast('gfs', 5)], { startAtMs: 10 * HOUR_MS })).toBeNull();
});

it('measures the spread between the two end points furthest apart', () => {
  const forecasts = [
    createForecast('icon_d2', 4),
    createForecast('ecmwf', 6),
    createForecast('gfs', 5),
  ];
  expect(computeSpreadM(planWith(forecasts, { comparesModels: true })!)).toBeCloseTo(7_200, -1);
});

it('is the same trajectory after storage', () => {
  const trajectory = planWith([createForecast('gfs', 5)])!;
  const stored = plannedTrajectorySchema.parse(JSON.parse(JSON.stringify(trajectory)));
  expect(isSameTrajectory(stored, trajectory)).toBe(true);
});

it('expires six hours after the planned landing', () => {
  expect([8 * HOUR_MS, 8 * HOUR_MS + 1].map((nowMs) => isPlanExpired(PLAN, nowMs))).toEqual([
    false,
    true,
  ]);
});
