import {
  createMotion,
  createPosition,
  createPowerLine,
  indexHazards,
} from '@dev/hazard-samples/hazard-builders';

import { createVelocity } from '@/core/geo/local-projection';
import type { TerrainLookup } from '@/features/flight/domain/estimation/flight-state';

import type { Obstacle } from '../obstacle';
import { evaluateObstacles } from './evaluate-obstacles';
import type { OwnMotion } from './own-motion';

function listWarnings(own: OwnMotion, obstacle: Obstacle, terrain: TerrainLookup = () => 0) {
  return evaluateObstacles(own, indexHazards({ obstacles: [obstacle] }).obstacles, terrain);
}

const createMast = (eastM: number, northM: number) =>
  createPowerLine(0, { type: 'mast', points: [createPosition(eastM, northM)] });

test('the distance is measured to the span, not to its distant pylons', () => {
  const [warning] = listWarnings(createMotion(100), createPowerLine(490));
  expect(warning).toMatchObject({
    severity: 'warning',
    obstacleType: 'powerLine',
    heightDifferenceM: -60,
  });
  expect(warning?.distanceM).toBeCloseTo(490);
  expect(warning?.bearingDeg).toBeCloseTo(90);
});

test('an obstacle beyond 500 m does not warn', () => {
  expect(listWarnings(createMotion(100), createPowerLine(510))).toEqual([]);
});

test('99 m above the top warns, and 100 m does not', () => {
  expect(listWarnings(createMotion(139), createPowerLine(300))).toHaveLength(1);
  expect(listWarnings(createMotion(140), createPowerLine(300))).toEqual([]);
});

test('below the top warns', () => {
  expect(listWarnings(createMotion(10), createMast(0, 300))).toMatchObject([
    { heightDifferenceM: 30 },
  ]);
});

test('the top stands on the terrain under the obstacle', () => {
  const hill: TerrainLookup = (_, lon) => (lon > createPosition(200).lon ? 250 : 0);
  expect(listWarnings(createMotion(300), createPowerLine(300), hill)).toMatchObject([
    { heightDifferenceM: -10 },
  ]);
});

test('a line of many segments raises one warning', () => {
  const points = [-300, -200, -100, 0, 100, 200].map((northM) => createPosition(300, northM));
  expect(listWarnings(createMotion(100), createPowerLine(300, { points }))).toHaveLength(1);
});

test('a default height is marked as estimated', () => {
  expect(
    listWarnings(createMotion(100), createPowerLine(300, { isHeightEstimated: true }))
  ).toMatchObject([{ isHeightEstimated: true }]);
});

test('unknown terrain warns with an unknown height', () => {
  expect(
    listWarnings(createMotion(2000, { groundElevationM: null }), createPowerLine(300), () => null)
  ).toMatchObject([{ heightDifferenceM: null }]);
});

describe('a conflict', () => {
  const velocity = createVelocity(90, 10);

  test('is serious when the path meets the line within 60 s, even beyond 500 m', () => {
    const [warning] = listWarnings(createMotion(50, { velocity }), createPowerLine(580));
    expect(warning?.severity).toBe('serious');
    expect(warning?.timeToConflictS).toBeCloseTo(58);
  });

  test('follows a descent from well above', () => {
    expect(
      listWarnings(createMotion(160, { velocity, verticalSpeedMps: -3 }), createPowerLine(400))
    ).toMatchObject([{ severity: 'serious' }]);
  });

  test('follows a descent in calm air onto a line below', () => {
    expect(
      listWarnings(createMotion(160, { verticalSpeedMps: -2 }), createPowerLine(20))
    ).toMatchObject([{ severity: 'serious', timeToConflictS: 45 }]);
  });

  test('is not predicted when a climb clears the line', () => {
    expect(
      listWarnings(createMotion(30, { velocity, verticalSpeedMps: 2 }), createPowerLine(400))
    ).toMatchObject([{ severity: 'warning', timeToConflictS: null }]);
  });

  test('is not predicted for a line behind the balloon', () => {
    expect(listWarnings(createMotion(50, { velocity }), createPowerLine(-30))).toMatchObject([
      { severity: 'warning' },
    ]);
  });

  test('is predicted for a mast 40 m beside the path, and not for one 200 m beside it', () => {
    expect(listWarnings(createMotion(30, { velocity }), createMast(300, 40))).toMatchObject([
      { severity: 'serious' },
    ]);
    expect(listWarnings(createMotion(30, { velocity }), createMast(300, 200))).toMatchObject([
      { severity: 'warning' },
    ]);
  });
});
