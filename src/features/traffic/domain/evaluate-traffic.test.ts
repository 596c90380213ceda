import { createMotion, createPosition, createTarget } from '@dev/hazard-samples/hazard-builders';

import { createVelocity } from '@/core/geo/local-projection';

import { evaluateTraffic } from './evaluate-traffic';
import type { TrafficTarget } from './traffic-target';

function evaluateOneTarget(changes: Partial<TrafficTarget>, own = createMotion(600), timeMs = 0) {
  return evaluateTraffic(
    own,
    { targets: [createTarget(changes)], ownIcaoAddress: '4B1A2C' },
    timeMs
  );
}

test('a target 1 km away at the same altitude warns with its category, distance and direction', () => {
  const [warning] = evaluateOneTarget({});
  expect(warning).toMatchObject({ category: 'heli', severity: 'warning', bearingDeg: 0 });
  expect(warning?.distanceM).toBeCloseTo(1000);
});

test('at 600 m MSL and QNH 983, a target at pressure altitude 1100 m is 248 m above', () => {
  const [warning] = evaluateOneTarget(
    { pressureAltitudeM: 1100 },
    createMotion(600, { qnhHpa: 983 })
  );
  expect(warning?.heightDifferenceM).toBeCloseTo(248.5, 0);
});

test('the cylinder ends at 2 km', () => {
  expect(evaluateOneTarget({ position: createPosition(1990) })).toHaveLength(1);
  expect(evaluateOneTarget({ position: createPosition(2010) })).toEqual([]);
});

test('the cylinder ends 300 m above and below', () => {
  expect(
    [299, 301, 899, 901].map((pressureAltitudeM) => evaluateOneTarget({ pressureAltitudeM }).length)
  ).toEqual([0, 1, 1, 0]);
});

test('the own address does not warn, whatever its case', () => {
  expect(evaluateOneTarget({ icao24: '4b1a2c', position: createPosition(50) })).toEqual([]);
});

test('an aircraft on the ground does not warn', () => {
  expect(evaluateOneTarget({ isOnGround: true })).toEqual([]);
});

test('an unknown altitude warns', () => {
  expect(evaluateOneTarget({ pressureAltitudeM: null })).toMatchObject([
    { heightDifferenceM: null },
  ]);
  expect(evaluateOneTarget({ pressureAltitudeM: 9000 }, createMotion(null))).toHaveLength(1);
});

describe('a moving target', () => {
  const westward = createVelocity(270, 100);

  test('on a collision course is serious', () => {
    const [warning] = evaluateOneTarget({ position: createPosition(5000), velocity: westward });
    expect(warning?.severity).toBe('serious');
    expect(warning?.timeToConflictS).toBeCloseTo(50);
  });

  test('that will pass 1.5 km away warns, without being serious', () => {
    expect(
      evaluateOneTarget({ position: createPosition(5000, 1500), velocity: westward })
    ).toMatchObject([{ severity: 'warning' }]);
  });

  test('that reaches the cylinder after more than 60 s does not warn', () => {
    expect(evaluateOneTarget({ position: createPosition(8100), velocity: westward })).toEqual([]);
  });

  test('that is leaving does not warn', () => {
    expect(evaluateOneTarget({ position: createPosition(-2100), velocity: westward })).toEqual([]);
  });

  test('that descends into the cylinder warns', () => {
    expect(evaluateOneTarget({ pressureAltitudeM: 1200, verticalSpeedMps: -8 })).toHaveLength(1);
  });

  test('is carried forward by the age of its position', () => {
    const [warning] = evaluateOneTarget(
      { position: createPosition(5000), velocity: westward },
      createMotion(600),
      20_000
    );
    expect(warning?.distanceM).toBeCloseTo(3000);
  });

  test('that drifts alongside is not serious', () => {
    const velocity = createVelocity(90, 5);
    expect(
      evaluateOneTarget(
        { category: 'balloon', position: createPosition(0, 300), velocity: createVelocity(95, 5) },
        createMotion(600, { velocity })
      )
    ).toMatchObject([{ severity: 'warning' }]);
  });
});

test('a position over 60 s old does not warn', () => {
  expect(evaluateOneTarget({}, createMotion(600), 60_001)).toEqual([]);
});
