import { projectToTileSpace } from '@/core/geo/web-mercator';

import { TILE_SIZE } from './map-geometry';
import type { MapLayer, MapMarker } from './map-scene';
import { LABEL_LINE_HEIGHT } from './marker-layout';

/** The average width of a character in the label's font, in points. */
const CHARACTER_WIDTH = 7;
/** A round symbol leaves the corners of its square free, and a label may touch its rim. */
const SYMBOL_CORE_RATIO = 0.8;
const PRIORITY_RANKS = { low: 0, normal: 1, high: 2 };

type Placement = 'below' | 'above' | 'unlabelled' | 'hidden';

/** A rectangle on the screen by its centre, in points. */
interface Box {
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly height: number;
}

function hasOverlap(box: Box, others: readonly Box[]): boolean {
  return others.some(
    (other) =>
      other.width > 0 &&
      2 * Math.abs(box.x - other.x) < box.width + other.width &&
      2 * Math.abs(box.y - other.y) < box.height + other.height
  );
}

function computeSymbolBox({ position, symbol }: MapMarker, zoom: number): Box {
  const { x, y } = projectToTileSpace(position, zoom);
  const size = symbol.kind === 'label' ? 0 : SYMBOL_CORE_RATIO * symbol.size;
  return { x: x * TILE_SIZE, y: y * TILE_SIZE, width: size, height: size };
}

/** The positions that a label can take, the preferred one first. */
function listLabelOptions(label: string, symbolBox: Box): { placement: Placement; box: Box }[] {
  const lines = label.split('\n');
  const width = CHARACTER_WIDTH * Math.max(...lines.map((line) => line.length));
  const height = LABEL_LINE_HEIGHT * lines.length;
  const createBox = (offsetY: number) => ({
    ...symbolBox,
    y: symbolBox.y + offsetY,
    width,
    height,
  });
  if (symbolBox.height === 0) return [{ placement: 'below', box: createBox(0) }];
  const offsetY = (symbolBox.height / SYMBOL_CORE_RATIO + height) / 2;
  return [
    { placement: 'below', box: createBox(offsetY) },
    { placement: 'above', box: createBox(-offsetY) },
  ];
}

const getRank = ({ priority = 'normal' }: MapMarker) => PRIORITY_RANKS[priority];

/** Among markers of equal priority, the one drawn on top chooses first. */
function placeMarkers(markers: readonly MapMarker[], zoom: number): Map<MapMarker, Placement> {
  const entries = markers
    .map((marker) => ({ marker, symbolBox: computeSymbolBox(marker, zoom) }))
    .reverse()
    .sort((first, second) => getRank(second.marker) - getRank(first.marker));
  const permanentSymbolBoxes = entries
    .filter(({ marker }) => marker.priority !== 'low')
    .map(({ symbolBox }) => symbolBox);
  const occupied: Box[] = [];

  function placeMarker(marker: MapMarker, symbolBox: Box): Placement {
    if (marker.priority === 'low' && hasOverlap(symbolBox, occupied)) return 'hidden';
    occupied.push(symbolBox);
    if (!marker.label) return 'below';
    const options = listLabelOptions(marker.label, symbolBox).filter(
      ({ box }) => !hasOverlap(box, occupied)
    );
    const option = options.find(({ box }) => !hasOverlap(box, permanentSymbolBoxes)) ?? options[0];
    if (!option) return marker.symbol.kind === 'label' ? 'hidden' : 'unlabelled';
    occupied.push(option.box);
    return option.placement;
  }

  return new Map(entries.map(({ marker, symbolBox }) => [marker, placeMarker(marker, symbolBox)]));
}

function applyPlacement(marker: MapMarker, placement: Placement | undefined): MapMarker[] {
  if (placement === 'hidden') return [];
  if (placement === 'above') return [{ ...marker, isLabelAbove: true }];
  if (placement !== 'unlabelled') return [marker];
  const accessibilityLabel = marker.accessibilityLabel ?? marker.label;
  return [{ ...marker, label: undefined, accessibilityLabel }];
}

/**
 * Returns a function that moves or removes the labels that would overlap at `zoom`. A layer's
 * result keeps its identity while its placements stay the same, so the map does not redraw it.
 */
export function createLayerDeclutterer() {
  const results = new WeakMap<MapLayer, { key: string; layer: MapLayer }>();

  return (layers: readonly MapLayer[], zoom: number): MapLayer[] => {
    const placements = placeMarkers(
      layers.flatMap(({ markers = [] }) => markers),
      zoom
    );
    return layers.map((layer) => {
      if (!layer.markers) return layer;
      const key = layer.markers.map((marker) => placements.get(marker)).join();
      const cached = results.get(layer);
      if (cached?.key === key) return cached.layer;
      const markers = layer.markers.flatMap((marker) =>
        applyPlacement(marker, placements.get(marker))
      );
      const result = { key, layer: { ...layer, markers } };
      results.set(layer, result);
      return result.layer;
    });
  };
}
