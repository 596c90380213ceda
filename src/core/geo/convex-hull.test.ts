import { computeConvexHull } from './convex-hull';

it('keeps the corners and drops a position inside', () => {
  const corners = [
    { lat: 0, lon: 0 },
    { lat: 0, lon: 1 },
    { lat: 1, lon: 1 },
    { lat: 1, lon: 0 },
  ];
  expect(computeConvexHull([{ lat: 0.5, lon: 0.4 }, ...corners])).toEqual(corners);
});
