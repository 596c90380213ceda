import { clamp } from '@/core/math/clamp';

import { toDegrees, toRadians } from './angles';
import { splitAtAntimeridian } from './bounding-box';
import type { BoundingBox, LatLon } from './coordinates';

/** The latitude at which the square Web Mercator map ends. */
export const MAX_MERCATOR_LAT = 85.05112878;

/** A tile in the XYZ scheme: `x` grows to the east and `y` to the south. */
export interface TileCoordinate {
  readonly z: number;
  readonly x: number;
  readonly y: number;
}

interface TileRange {
  readonly northWest: TileCoordinate;
  readonly southEast: TileCoordinate;
}

/** Returns fractional tile coordinates: the fraction is the position inside the tile. */
export function projectToTileSpace({ lat, lon }: LatLon, z: number): { x: number; y: number } {
  const clampedLat = clamp(lat, -MAX_MERCATOR_LAT, MAX_MERCATOR_LAT);
  return {
    x: ((lon + 180) / 360) * 2 ** z,
    y: ((1 - Math.asinh(Math.tan(toRadians(clampedLat))) / Math.PI) / 2) * 2 ** z,
  };
}

/** The inverse of `projectToTileSpace`. */
export function unprojectFromTileSpace({ z, x, y }: TileCoordinate): LatLon {
  return {
    lat: toDegrees(Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / 2 ** z)))),
    lon: (x / 2 ** z) * 360 - 180,
  };
}

export function findTile(position: LatLon, z: number): TileCoordinate {
  const { x, y } = projectToTileSpace(position, z);
  const toIndex = (value: number) => clamp(Math.floor(value), 0, 2 ** z - 1);
  return { z, x: toIndex(x), y: toIndex(y) };
}

export function computeTileBox({ z, x, y }: TileCoordinate): BoundingBox {
  const northWest = unprojectFromTileSpace({ z, x, y });
  const southEast = unprojectFromTileSpace({ z, x: x + 1, y: y + 1 });
  return { south: southEast.lat, west: northWest.lon, north: northWest.lat, east: southEast.lon };
}

function findTileRanges(box: BoundingBox, z: number): TileRange[] {
  const [first, second] = splitAtAntimeridian(box).map((part) => ({
    northWest: findTile({ lat: part.north, lon: part.west }, z),
    southEast: findTile({ lat: part.south, lon: part.east }, z),
  }));
  if (!first) return [];
  if (!second) return [first];
  // At a low zoom, both parts of the box can reach into the same column.
  const lastX = Math.min(second.southEast.x, first.northWest.x - 1);
  return [first, { ...second, southEast: { ...second.southEast, x: lastX } }];
}

/** Counts the tiles that cover `box` without listing them. */
export function countTiles(box: BoundingBox, z: number): number {
  return findTileRanges(box, z).reduce(
    (count, { northWest, southEast }) =>
      count + (southEast.x - northWest.x + 1) * (southEast.y - northWest.y + 1),
    0
  );
}

export function listTiles(box: BoundingBox, z: number): TileCoordinate[] {
  const tiles: TileCoordinate[] = [];
  for (const { northWest, southEast } of findTileRanges(box, z)) {
    for (let x = northWest.x; x <= southEast.x; x += 1) {
      for (let y = northWest.y; y <= southEast.y; y += 1) tiles.push({ z, x, y });
    }
  }
  return tiles;
}
