import type { MapLayer, MapPolygon } from '@/core/platform/map/map-scene';
import { applyOpacity } from '@/core/theme/color-ramp';
import type { Formatter } from '@/core/units/formatter';

import type { Steering } from '../../domain/compute-steering';
import { formatRowHeight, getRowColor } from '../describe-steering';
import { createTickMarker } from './tick-marker';

const FILL_OPACITY = 0.26;
const ROUTE_WIDTH = 2;

/** Draws each height's route in its row's colour, and fills the band between neighbouring routes. */
export function createEnvelopeLayer(steering: Steering | null, format: Formatter): MapLayer {
  if (!steering?.envelope) return { id: 'envelope' };
  const routes = steering.envelope.routes.flatMap(({ altitudeMslM, points }) => {
    const index = steering.rows.findIndex((row) => row.altitudeMslM === altitudeMslM);
    const row = steering.rows[index];
    return row ? { id: String(index), index, row, points, color: getRowColor(steering, row) } : [];
  });

  const polygons = routes.flatMap(({ id, index, points, color }, routeIndex): MapPolygon[] => {
    const lower = routes[routeIndex - 1];
    // The wind between two rows that are not neighbours is unknown.
    if (lower?.index !== index - 1) return [];
    const ring = [...lower.points, ...points.slice(1).reverse()];
    const stroke = { color: applyOpacity(color, FILL_OPACITY), width: 1 };
    return [{ id, ring, stroke, fillColor: applyOpacity(color, FILL_OPACITY) }];
  });

  return {
    id: 'envelope',
    polygons,
    lines: routes.map(({ id, points, color }) => ({
      id,
      points,
      stroke: { color, width: ROUTE_WIDTH },
    })),
    markers: routes.map(({ id, row, points, color }, routeIndex) => {
      const isLabelled = routeIndex % 2 === 0;
      const label = isLabelled ? formatRowHeight(row, format).text : undefined;
      return createTickMarker(id, points.at(-1)!, color, label);
    }),
  };
}
