import { projectToLocal } from '@/core/geo/local-projection';
import type { WindLayer } from '@/features/weather/domain/wind/wind';

import { createForecastField } from './forecast-field';
import { computeTrajectory, listTimeTicks } from './trajectory';

const START = { lat: 47.8, lon: 11.2 };
const LEVEL_HOUR = [
  { elapsedS: 0, altitudeMslM: 600 },
  { elapsedS: 3600, altitudeMslM: 600 },
];

function createLayer(
  altitudeMslM: number,
  fromDeg: number,
  speedMps: number,
  validAtMs = 0
): WindLayer {
  return { source: 'model', model: 'test', validAtMs, altitudeMslM, fromDeg, speedMps };
}

it('matches the analytic drift through two layers within 1%', () => {
  const field = createForecastField([[createLayer(1003, 270, 4), createLayer(1003.1, 180, 8)]], 0)!;
  const schedule = [
    { elapsedS: 0, altitudeMslM: 500 },
    { elapsedS: 1000, altitudeMslM: 1500 },
    { elapsedS: 1600, altitudeMslM: 1500 },
  ];
  const { eastM, northM } = projectToLocal(
    START,
    computeTrajectory(START, schedule, field).at(-1)!
  );
  // 503 s in the lower layer, and 1097 s in the upper one.
  expect(Math.abs(eastM / (503 * 4) - 1)).toBeLessThan(0.01);
  expect(Math.abs(northM / (1097 * 8) - 1)).toBeLessThan(0.01);
});

it('interpolates between forecast hours', () => {
  const profiles = [[createLayer(600, 270, 2)], [createLayer(600, 270, 4, 3_600_000)]];
  const end = computeTrajectory(START, LEVEL_HOUR, createForecastField(profiles, 0)!).at(-1)!;
  expect(projectToLocal(START, end).eastM).toBeCloseTo(3 * 3600, 0);
});

it('has no field without wind data', () => {
  expect(createForecastField([[]], 0)).toBeNull();
});

it('sets a tick at each interval', () => {
  const points = computeTrajectory(START, LEVEL_HOUR, () => ({ eastMps: 1, northMps: 0 }));
  const distancesM = listTimeTicks(points, 1000).map((tick) =>
    Math.round(projectToLocal(START, tick).eastM)
  );
  expect(distancesM).toEqual([1000, 2000, 3000]);
});
