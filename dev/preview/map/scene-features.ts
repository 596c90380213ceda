import type { Feature, FeatureCollection } from 'geojson';

import type { LatLon } from '@/core/geo/coordinates';
import type { MapLayer, MapLine, MapPolygon } from '@/core/platform/map/map-scene';
import { createBoundaryLine, OUTLINE_EXTRA_WIDTH } from '@/core/platform/map/map-style';

/** Selects the style layer that draws a feature. Bottom first. */
export const FEATURE_ROLES = ['fill', 'outline', 'solid', 'dashed'] as const;

export type FeatureRole = (typeof FEATURE_ROLES)[number];

export function toLngLat({ lat, lon }: LatLon): [number, number] {
  return [lon, lat];
}

function createLineFeature(
  points: readonly LatLon[],
  properties: { role: FeatureRole; color: string; width: number }
): Feature {
  const coordinates = points.map(toLngLat);
  return { type: 'Feature', properties, geometry: { type: 'LineString', coordinates } };
}

function createLineFeatures({ points, stroke, pointColors, outlineColor }: MapLine): Feature[] {
  if (points.length < 2) return [];
  const { width } = stroke;
  const role = stroke.dashed ? 'dashed' : 'solid';
  const features = pointColors
    ? pointColors
        .slice(1, points.length)
        .map((color, index) =>
          createLineFeature(points.slice(index, index + 2), { role, color, width })
        )
    : [createLineFeature(points, { role, color: stroke.color, width })];
  if (!outlineColor) return features;

  const outline = { color: outlineColor, width: width + OUTLINE_EXTRA_WIDTH };
  return [...features, createLineFeature(points, { role: 'outline', ...outline })];
}

function createPolygonFeatures(polygon: MapPolygon): Feature[] {
  const boundary = createBoundaryLine(polygon);
  const fill: Feature = {
    type: 'Feature',
    properties: { role: 'fill', color: polygon.fillColor },
    geometry: { type: 'Polygon', coordinates: [boundary.points.map(toLngLat)] },
  };
  return [fill, ...createLineFeatures(boundary)];
}

export function createLayerFeatures({ polygons = [], lines = [] }: MapLayer): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: [...polygons.flatMap(createPolygonFeatures), ...lines.flatMap(createLineFeatures)],
  };
}
