import type { GeoJSONSource, LayerSpecification, Map as MapLibreMap } from 'maplibre-gl';

import { TILE_SIZE } from '@/core/platform/map/map-geometry';
import type { MapLayer, MapScene, MapTileSource } from '@/core/platform/map/map-scene';
import { DASH_PATTERN, DIMMING_COLOR } from '@/core/platform/map/map-style';

import { createLayerFeatures, FEATURE_ROLES, type FeatureRole } from './scene-features';
import { TILE_URL_PREFIX } from './tile-protocol';

const DIMMING_LAYER_ID = 'dimming';

/** Includes the template, so that a changed template replaces the source. */
function getTileSourceId({ id, urlTemplate, minZoom, maxZoom }: MapTileSource): string {
  return `tiles ${id} ${minZoom} ${maxZoom} ${urlTemplate}`;
}

function createStyleLayer(source: string, role: FeatureRole): LayerSpecification {
  const id = `${source} ${role}`;
  const filter: ['==', ['get', string], string] = ['==', ['get', 'role'], role];
  if (role === 'fill') {
    return { id, source, filter, type: 'fill', paint: { 'fill-color': ['get', 'color'] } };
  }
  return {
    id,
    source,
    filter,
    type: 'line',
    layout: { 'line-cap': role === 'dashed' ? 'butt' : 'round', 'line-join': 'round' },
    paint: {
      'line-color': ['get', 'color'],
      'line-width': ['get', 'width'],
      ...(role === 'dashed' && { 'line-dasharray': [...DASH_PATTERN] }),
    },
  };
}

function drawTileSource(map: MapLibreMap, tileSource: MapTileSource): string {
  const id = getTileSourceId(tileSource);
  if (!map.getSource(id)) {
    map.addSource(id, {
      type: 'raster',
      tiles: [TILE_URL_PREFIX + tileSource.urlTemplate],
      tileSize: TILE_SIZE,
      minzoom: tileSource.minZoom,
      maxzoom: tileSource.maxZoom,
    });
    map.addLayer({ id, source: id, type: 'raster' });
  }
  return id;
}

function drawDimming(map: MapLibreMap): string {
  if (!map.getLayer(DIMMING_LAYER_ID)) {
    const paint = { 'background-color': DIMMING_COLOR };
    map.addLayer({ id: DIMMING_LAYER_ID, type: 'background', paint });
  }
  return DIMMING_LAYER_ID;
}

function drawShapes(map: MapLibreMap, layer: MapLayer, previous: MapLayer | undefined): string[] {
  const sourceId = `shapes ${layer.id}`;
  const styleLayers = FEATURE_ROLES.map((role) => createStyleLayer(sourceId, role));
  const source = map.getSource<GeoJSONSource>(sourceId);
  if (!source) {
    // Simplification would drop the short segments of a coloured track.
    map.addSource(sourceId, { type: 'geojson', data: createLayerFeatures(layer), tolerance: 0 });
    styleLayers.forEach((styleLayer) => map.addLayer(styleLayer));
  } else if (layer.lines !== previous?.lines || layer.polygons !== previous?.polygons) {
    void source.setData(createLayerFeatures(layer));
  }
  return styleLayers.map(({ id }) => id);
}

function removeOtherLayers(map: MapLibreMap, keptIds: readonly string[]): void {
  const removedIds = map.getLayersOrder().filter((id) => !keptIds.includes(id));
  const sourceIds = new Set(removedIds.map((id) => map.getLayer(id)?.source));
  removedIds.forEach((id) => map.removeLayer(id));
  sourceIds.forEach((id) => id && map.removeSource(id));
}

/** Draws the tiles and shapes of `scene`, updating only what differs from `previous`. */
export function drawScene(map: MapLibreMap, scene: MapScene, previous: MapScene | null): void {
  const styleLayerIds = [
    ...scene.tileSources.map((tileSource) => drawTileSource(map, tileSource)),
    ...(scene.dimmed ? [drawDimming(map)] : []),
    ...scene.layers.flatMap((layer) =>
      drawShapes(
        map,
        layer,
        previous?.layers.find(({ id }) => id === layer.id)
      )
    ),
  ];
  removeOtherLayers(map, styleLayerIds);
  if (map.getLayersOrder().some((id, index) => id !== styleLayerIds[index])) {
    styleLayerIds.forEach((id) => map.moveLayer(id));
  }
}

/** Requests the tiles again, because MapLibre does not retry those that failed. */
export function reloadTiles(map: MapLibreMap, scene: MapScene): void {
  const tileSourceIds = scene.tileSources.map(getTileSourceId);
  const keptIds = map.getLayersOrder().filter((id) => !tileSourceIds.includes(id));
  removeOtherLayers(map, keptIds);
  drawScene(map, scene, scene);
}
