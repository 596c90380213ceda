import type { LatLon } from '@/core/geo/coordinates';
import type { MapLayer, MapLine, MapPolygon } from '@/core/platform/map/map-scene';

import {
  addOpacity,
  AREA_STYLES,
  type AreaStyleName,
  BAND_OPACITY,
  getAreaColor,
} from '../hazard-styles';

export interface AreaShapes {
  readonly polygons: readonly MapPolygon[];
  readonly lines: readonly MapLine[];
}

/** What a layer builder returns. `isComplete` is false when hazards in view were left out. */
export interface DrawnLayers {
  readonly layers: readonly MapLayer[];
  readonly isComplete: boolean;
}

export const NOTHING_DRAWN: DrawnLayers = { layers: [], isComplete: true };

/** The map cannot cut holes, so an area with holes has its boundaries drawn and no fill. */
export function createAreaShapes(
  id: string,
  rings: readonly (readonly LatLon[])[],
  styleName: AreaStyleName,
  isDark: boolean
): AreaShapes {
  const { lineWidth, isDashed, bandWidth, fillOpacity } = AREA_STYLES[styleName];
  const color = getAreaColor(styleName, isDark);
  const stroke = { color, width: lineWidth, dashed: isDashed };
  const band = bandWidth > 0 ? { color: addOpacity(color, BAND_OPACITY), width: bandWidth } : null;
  const fillColor = addOpacity(color, rings.length > 1 ? 0 : fillOpacity);
  return {
    polygons: rings.slice(0, 1).map((ring) => ({ id, ring, stroke: band ?? stroke, fillColor })),
    lines: rings.slice(band ? 0 : 1).map((ring, index) => ({
      id: `${id}/${index}`,
      points: [...ring, ...ring.slice(0, 1)],
      stroke,
    })),
  };
}

/** Takes the most important `areas`, which come first, up to `budget` shapes, and draws them on top. */
export function createAreaLayer<Area>(
  id: string,
  areas: readonly Area[],
  getShapes: (area: Area) => AreaShapes,
  budget: number
): { readonly layer: MapLayer; readonly drawnAreas: readonly Area[] } {
  const drawnAreas: Area[] = [];
  let shapeCount = 0;
  for (const area of areas) {
    const { polygons, lines } = getShapes(area);
    shapeCount += polygons.length + lines.length;
    if (shapeCount > budget) break;
    drawnAreas.push(area);
  }
  const shapes = drawnAreas.map(getShapes).reverse();
  return {
    drawnAreas,
    layer: {
      id,
      polygons: shapes.flatMap(({ polygons }) => polygons),
      lines: shapes.flatMap(({ lines }) => lines),
    },
  };
}
