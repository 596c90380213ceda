import type { BoundingBox, LatLon } from '@/core/geo/coordinates';
import { computeTileBox, findTile, projectToTileSpace } from '@/core/geo/web-mercator';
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

/** Keeps each item, in order, unless an earlier one lies within the given spacing on the screen. */
export function removeOverlapping<Item extends { readonly position: LatLon }>(
  items: readonly Item[],
  zoom: number,
  spacing: { readonly width: number; readonly height: number },
  maxCount: number
): Item[] {
  const kept: { item: Item; x: number; y: number }[] = [];
  for (const item of items) {
    if (kept.length === maxCount) break;
    // A tile of eight more zoom levels is one point wide.
    const { x, y } = projectToTileSpace(item.position, zoom + 8);
    const overlaps = kept.some(
      (other) => Math.abs(other.x - x) < spacing.width && Math.abs(other.y - y) < spacing.height
    );
    if (!overlaps) kept.push({ item, x, y });
  }
  return kept.map(({ item }) => item);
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
