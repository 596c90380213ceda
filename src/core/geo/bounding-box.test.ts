import {
  computeBoundingBox,
  computeBoxCenter,
  containsBox,
  containsPosition,
  createBoxAround,
  intersectsBox,
} from './bounding-box';

const DATE_LINE_BOX = { south: -1, west: 179, north: 1, east: -178 };

it('bounds positions on both sides of the antimeridian', () => {
  const positions = [
    { lat: -1, lon: 179 },
    { lat: 1, lon: -178 },
  ];
  expect(computeBoundingBox(positions)).toEqual(DATE_LINE_BOX);
});

it('finds the centre across the antimeridian', () => {
  expect(computeBoxCenter(DATE_LINE_BOX)).toEqual({ lat: 0, lon: -179.5 });
});

it.each([
  { lon: 179.5, isInside: true },
  { lon: -179, isInside: true },
  { lon: 0, isInside: false },
])('contains longitude $lon: $isInside', ({ lon, isInside }) => {
  expect(containsPosition(DATE_LINE_BOX, { lat: 0, lon })).toBe(isInside);
});

it.each([
  { west: -179.5, east: -179, isContained: true, intersects: true },
  { west: -179, east: 179.5, isContained: false, intersects: true },
  { west: 10, east: 20, isContained: false, intersects: false },
])('relates to the box from $west to $east', ({ west, east, isContained, intersects }) => {
  const box = { south: 0, north: 1, west, east };
  expect(containsBox(DATE_LINE_BOX, box)).toBe(isContained);
  expect(intersectsBox(DATE_LINE_BOX, box)).toBe(intersects);
});

it('spans all longitudes around a pole', () => {
  expect(createBoxAround({ lat: 89.99, lon: 0 }, 5000)).toMatchObject({
    west: -180,
    east: 180,
    north: 90,
  });
});
