import { containsPosition } from './bounding-box';
import { computeTileBox, countTiles, findTile, listTiles } from './web-mercator';

const BERLIN = { lat: 52.52, lon: 13.405 };
const DATE_LINE_BOX = { south: 1, west: 179, north: 2, east: -179 };

it('finds the tile of a position', () => {
  expect(findTile(BERLIN, 10)).toEqual({ z: 10, x: 550, y: 335 });
});

it('bounds a tile around its positions', () => {
  expect(containsPosition(computeTileBox(findTile(BERLIN, 14)), BERLIN)).toBe(true);
});

it('lists tiles on both sides of the antimeridian', () => {
  expect(listTiles(DATE_LINE_BOX, 2).map(({ x }) => x)).toEqual([3, 0]);
});

it('counts the single tile of zoom 0 once', () => {
  expect(countTiles(DATE_LINE_BOX, 0)).toBe(1);
});
