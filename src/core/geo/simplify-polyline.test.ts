import { offsetPosition } from './local-projection';
import { simplifyPolyline } from './simplify-polyline';

const createPoint = (eastM: number, northM: number) =>
  offsetPosition({ lat: 47.8, lon: 11.2 }, eastM, northM);

it('drops a vertex within the tolerance and keeps a corner', () => {
  const points = [
    createPoint(0, 0),
    createPoint(50, 3),
    createPoint(100, 0),
    createPoint(100, 100),
  ];
  expect(simplifyPolyline(points, 5)).toEqual([points[0], points[2], points[3]]);
});

it('keeps the far end of a line that returns to its start', () => {
  const points = [createPoint(0, 0), createPoint(100, 0), createPoint(0, 0)];
  expect(simplifyPolyline(points, 5)).toEqual(points);
});
