import { projectToLocal } from '@/core/geo/local-projection';
import type { TerrainLookup } from '@/features/flight/domain/estimation/flight-state';

import type { DriftModel } from './drift-model';
import { NO_LANDING_PREDICTION, predictLanding } from './predict-landing';

const POSITION = { lat: 47.8, lon: 11.2 };
const FLAT: TerrainLookup = () => 600;
const DRIFT: DriftModel = {
  position: POSITION,
  altitudeMslM: 1000,
  verticalSpeedMps: -2,
  getVelocity: () => ({ eastMps: 5, northMps: 0 }),
};

function predictWithDrift(drift: Partial<DriftModel>, lookup = FLAT) {
  return predictLanding(NO_LANDING_PREDICTION, { ...DRIFT, ...drift }, { timeMs: 0, lookup });
}

function createSlope(gradient: number): TerrainLookup {
  return (lat, lon) => 600 + gradient * projectToLocal(POSITION, { lat, lon }).eastM;
}

it('sums the drift of each layer', () => {
  const { point } = predictWithDrift({
    getVelocity: (altitudeMslM) =>
      altitudeMslM > 800 ? { eastMps: 5, northMps: 0 } : { eastMps: 0, northMps: 2 },
  });
  expect(point?.timeToLandingS).toBeCloseTo(200);
  expect(projectToLocal(POSITION, point!)).toEqual({
    eastM: expect.closeTo(500, 0),
    northM: expect.closeTo(200, 0),
  });
});

it.each([
  { gradient: 0.1, timeToLandingS: 160 },
  { gradient: -0.15, timeToLandingS: 320 },
])('ends on terrain with a gradient of $gradient', ({ gradient, timeToLandingS }) => {
  expect(predictWithDrift({}, createSlope(gradient)).point?.timeToLandingS).toBeCloseTo(
    timeToLandingS,
    0
  );
});

it.each([1, 0, -0.09])('is hidden at a vertical speed of %d m/s', (verticalSpeedMps) => {
  expect(predictWithDrift({ verticalSpeedMps })).toEqual(NO_LANDING_PREDICTION);
});

it('is hidden over unknown terrain', () => {
  expect(predictWithDrift({}, () => null)).toEqual(NO_LANDING_PREDICTION);
});

it('puts the area downwind of the point in a fast descent', () => {
  const { point, area } = predictWithDrift({});
  expect(area!.lon).toBeGreaterThan(point!.lon);
});

it('puts the area short of the point in a very slow descent', () => {
  const { point, area } = predictWithDrift({ verticalSpeedMps: -0.15 });
  expect(area!.lon).toBeLessThan(point!.lon);
});

it('fades the area out over 5 s in level flight', () => {
  const level = { ...DRIFT, verticalSpeedMps: 0 };
  const fading = predictLanding(predictWithDrift({}), level, { timeMs: 2500, lookup: FLAT });
  expect(fading).toMatchObject({ point: null, area: { opacity: 0.5 } });
  expect(predictLanding(fading, level, { timeMs: 5000, lookup: FLAT }).area).toBeNull();
});
