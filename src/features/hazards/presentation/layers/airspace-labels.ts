import { computeBoxCenter, containsPosition } from '@/core/geo/bounding-box';
import type { LatLon } from '@/core/geo/coordinates';
import type { MapLayer, MapMarker } from '@/core/platform/map/map-scene';

import { getDesignation } from '../../domain/airspace';
import { findNearestBoundaryPoint } from '../../domain/geometry/outline';
import type { OutlinedAirspace } from '../../domain/hazard-index';
import { describeLimit, describeLimits } from '../describe-hazard';
import { type DrawnView, isOverlapping, SHAPE_BUDGET } from './drawn-view';

const MIN_ZOOM = 10;
const SPACING = { width: 70, height: 52 };
/** Where a label is tried, as fractions of the view's height from its middle. */
const PROBE_OFFSETS = [-0.1, 0.1, -0.2, 0.2];

function findFreePosition(
  airspace: OutlinedAirspace,
  view: DrawnView,
  occupied: readonly LatLon[]
): LatLon | null {
  const { lat, lon } = computeBoxCenter(view.box);
  for (const offset of PROBE_OFFSETS) {
    const { position } = findNearestBoundaryPoint(airspace, {
      lat: lat + offset * (view.box.north - view.box.south),
      lon,
    });
    const isFree = !occupied.some((other) => isOverlapping(position, other, view.zoom, SPACING));
    if (isFree && containsPosition(view.box, position)) return position;
  }
  return null;
}

/** Writes the ceiling over the floor, as charts do, on each boundary and clear of `otherLayers`. */
export function createAirspaceLabelLayer(
  airspaces: readonly OutlinedAirspace[],
  view: DrawnView,
  otherLayers: readonly MapLayer[]
): MapLayer {
  const occupied = otherLayers.flatMap(({ markers = [] }) =>
    markers.map(({ position }) => position)
  );
  const markers: MapMarker[] = [];
  for (const airspace of view.zoom < MIN_ZOOM
    ? []
    : airspaces.slice(0, SHAPE_BUDGET.airspaceLabels)) {
    const position = findFreePosition(airspace, view, occupied);
    if (!position) continue;
    occupied.push(position);
    markers.push({
      id: `airspace-${airspace.id}`,
      position,
      symbol: { kind: 'label' },
      label: [
        getDesignation(airspace),
        describeLimit(airspace.upper),
        describeLimit(airspace.lower),
      ]
        .join('\n')
        .trim(),
      accessibilityLabel: `${airspace.name}, ${describeLimits(airspace)}`,
    });
  }
  return { id: 'airspace-labels', markers };
}
