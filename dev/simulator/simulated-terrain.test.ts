import { computeTerrainElevationM } from './simulated-terrain';

test.each([
  [47.81, 11.35, 606.92],
  [47.7, 11.1, 598.76],
])('the elevation at %f, %f is that of the dev server, %f m', (lat, lon, elevationM) => {
  expect(computeTerrainElevationM({ lat, lon })).toBeCloseTo(elevationM, 1);
});
