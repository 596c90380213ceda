import { toRadians } from '@/core/geo/angles';
import type { BoundingBox, LatLon } from '@/core/geo/coordinates';
import { computeTileBox, findTile } from '@/core/geo/web-mercator';
import { TILE_SIZE } from '@/core/platform/map/map-geometry';
import type { MapViewport } from '@/core/platform/map/map-view';

/** The most shapes that each layer hands to the map. Together they stay within 500. */
export const SHAPE_BUDGET = {
  airspaces: 150,
  airspaceLabels: 15,
  obstacles: 170,
  sensitiveAreas: 60,
  dataGaps: 25,
  traffic: 80,
};

/** The viewport, grown to a grid of about 128 points, so that following the balloon rarely changes it. */
export interface DrawnView {
  readonly box: BoundingBox;
  readonly zoom: number;
}

export function createDrawnView({ bounds, zoom: exactZoom }: MapViewport): DrawnView {
  const zoom = Math.round(exactZoom);
  const { north, west } = computeTileBox(
    findTile({ lat: bounds.north, lon: bounds.west }, zoom + 1)
  );
  const { south, east } = computeTileBox(
    findTile({ lat: bounds.south, lon: bounds.east }, zoom + 1)
  );
  return { zoom, box: { south, west, north, east } };
}

/** A distance on the screen, in points. */
interface Spacing {
  readonly width: number;
  readonly height: number;
}

export function isOverlapping(
  first: LatLon,
  second: LatLon,
  zoom: number,
  spacing: Spacing
): boolean {
  const pointsPerDegree = (TILE_SIZE * 2 ** zoom) / 360;
  return (
    Math.abs(first.lon - second.lon) * pointsPerDegree < spacing.width &&
    Math.abs(first.lat - second.lat) * pointsPerDegree <
      spacing.height * Math.cos(toRadians(first.lat))
  );
}

/** Keeps each item, in order, unless it overlaps an earlier one. */
export function removeOverlapping<Item extends { readonly position: LatLon }>(
  items: readonly Item[],
  zoom: number,
  spacing: Spacing
): Item[] {
  const kept: Item[] = [];
  for (const item of items) {
    if (!kept.some(({ position }) => isOverlapping(position, item.position, zoom, spacing)))
      kept.push(item);
  }
  return kept;
}

/** Returns a function that creates one value per key object, so that a shape keeps its identity. */
export function memoizeByObject<Key extends object, Value>(
  create: (key: Key) => Value
): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return (key) => {
    const value = values.get(key) ?? create(key);
    values.set(key, value);
    return value;
  };
}
