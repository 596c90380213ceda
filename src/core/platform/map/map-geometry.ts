import { normalizeLongitude } from '@/core/geo/angles';
import { computeBoundingBox, computeLongitudeSpanDeg } from '@/core/geo/bounding-box';
import type { LatLon } from '@/core/geo/coordinates';
import { projectToTileSpace, unprojectFromTileSpace } from '@/core/geo/web-mercator';
import { clamp } from '@/core/math/clamp';

import type { MapCamera, MapInsets, MapViewport } from './map-view';

export const TILE_SIZE = 256;
export const MIN_ZOOM = 2;
export const MAX_ZOOM = 18;

const MAX_FIT_ZOOM = 16;
const FIT_MARGIN = 32;

/** The map's size, and the edges that panels cover, in points. */
export interface MapFrame {
  readonly width: number;
  readonly height: number;
  readonly insets: MapInsets;
}

export function getUncoveredSize({ width, height, insets }: MapFrame) {
  return { width: width - insets.left - insets.right, height: height - insets.top - insets.bottom };
}

/** Returns the closest camera that shows all `points` between the insets; null for no points. */
export function computeFittingCamera(points: readonly LatLon[], frame: MapFrame): MapCamera | null {
  const box = computeBoundingBox(points);
  if (!box) return null;

  const northWest = projectToTileSpace({ lat: box.north, lon: box.west }, 0);
  const spanX = computeLongitudeSpanDeg(box) / 360;
  const spanY = projectToTileSpace({ lat: box.south, lon: box.west }, 0).y - northWest.y;
  const { width, height } = getUncoveredSize(frame);
  const worldSize = Math.min(
    Math.max(1, width - 2 * FIT_MARGIN) / spanX,
    Math.max(1, height - 2 * FIT_MARGIN) / spanY
  );
  const { lat } = unprojectFromTileSpace({ z: 0, x: 0, y: northWest.y + spanY / 2 });

  return {
    center: { lat, lon: normalizeLongitude(box.west + spanX * 180) },
    zoom: clamp(Math.log2(worldSize / TILE_SIZE), MIN_ZOOM, MAX_FIT_ZOOM),
  };
}

/** Returns the centre that shows `position` at `offset` points from the middle of `insets`. */
export function computeOffsetCenter(
  position: LatLon,
  zoom: number,
  insets: MapInsets,
  offset = { x: 0, y: 0 }
): LatLon {
  const { x, y } = projectToTileSpace(position, zoom);
  const { lat, lon } = unprojectFromTileSpace({
    z: zoom,
    x: x - (offset.x + (insets.left - insets.right) / 2) / TILE_SIZE,
    y: y - (offset.y + (insets.top - insets.bottom) / 2) / TILE_SIZE,
  });
  return { lat, lon: normalizeLongitude(lon) };
}

/** The bounds cover the whole map, including what shows through or between the panels. */
export function computeViewport(camera: MapCamera, frame: MapFrame): MapViewport {
  const worldSize = TILE_SIZE * 2 ** camera.zoom;
  const uncovered = getUncoveredSize(frame);
  const top =
    projectToTileSpace(camera.center, 0).y - (frame.insets.top + uncovered.height / 2) / worldSize;
  const west = camera.center.lon - (360 * (frame.insets.left + uncovered.width / 2)) / worldSize;
  const showsAllLongitudes = frame.width >= worldSize;

  return {
    center: { lat: camera.center.lat, lon: normalizeLongitude(camera.center.lon) },
    zoom: camera.zoom,
    bounds: {
      north: unprojectFromTileSpace({ z: 0, x: 0, y: top }).lat,
      south: unprojectFromTileSpace({ z: 0, x: 0, y: top + frame.height / worldSize }).lat,
      west: showsAllLongitudes ? -180 : normalizeLongitude(west),
      east: showsAllLongitudes ? 180 : normalizeLongitude(west + (360 * frame.width) / worldSize),
    },
  };
}
