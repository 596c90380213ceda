import { computeTurnDeg } from '@/core/geo/angles';

import {
  convertVelocityToWind,
  convertWindToVelocity,
  interpolateProfile,
  type WindProfile,
} from './wind';

const LAYER = { source: 'model', model: 'test', validAtMs: 0, speedMps: 5 } as const;
const PROFILE: WindProfile = [
  { ...LAYER, altitudeMslM: 500, fromDeg: 350 },
  { ...LAYER, altitudeMslM: 700, fromDeg: 10 },
];

it('moves the air east in a wind from the west', () => {
  expect(convertWindToVelocity({ fromDeg: 270, speedMps: 5 }).eastMps).toBeCloseTo(5);
});

it('interpolates 350° and 010° at 5 m/s to 000° at 4.92 m/s', () => {
  const wind = convertVelocityToWind(interpolateProfile(PROFILE, 600)!);
  expect(computeTurnDeg(0, wind.fromDeg)).toBeCloseTo(0);
  expect(wind.speedMps).toBeCloseTo(4.92);
});

it.each([
  { altitudeMslM: 0, fromDeg: 350 },
  { altitudeMslM: 900, fromDeg: 10 },
])('holds the outermost layer at $altitudeMslM m', ({ altitudeMslM, fromDeg }) => {
  expect(convertVelocityToWind(interpolateProfile(PROFILE, altitudeMslM)!).fromDeg).toBeCloseTo(
    fromDeg
  );
});

it('gives no wind for an empty profile', () => {
  expect(interpolateProfile([], 600)).toBeNull();
});
