import { STANDARD_PRESSURE_HPA } from '@/core/atmosphere/standard-atmosphere';
import { computeBoxCenter, containsPosition } from '@/core/geo/bounding-box';
import type { MapMarker } from '@/core/platform/map/map-scene';

import { getDesignation, isInformationSector, resolveBand } from '../../domain/airspace';
import { canLoadViewport } from '../../domain/cells/required-cells';
import { findNearestBoundaryPoint } from '../../domain/geometry/outline';
import { removeDuplicates } from '../../domain/geometry/spatial-index';
import type { HazardIndex, OutlinedAirspace } from '../../domain/hazard-index';
import { describeLimits } from '../describe-hazard';
import { AREA_STYLE_NAMES, getAirspaceStyleName } from '../hazard-styles';
import { createAreaLayer, createAreaShapes, type DrawnLayers } from './area-shapes';
import { type DrawnView, memoizeByObject, removeOverlapping, SHAPE_BUDGET } from './drawn-view';

/** FL195, the ceiling of visual flight in most countries. Airspace above it warns but is not drawn. */
const MAX_DRAWN_FLOOR_M = 5_940;
const MIN_LABEL_ZOOM = 10;
const LABEL_SPACING = { width: 130, height: 44 };

const getFloorM = (airspace: OutlinedAirspace) =>
  Math.max(
    0,
    resolveBand(airspace, { qnhHpa: STANDARD_PRESSURE_HPA, groundElevationM: 0 }).floorMslM
  );
const getStyleRank = (airspace: OutlinedAirspace) =>
  AREA_STYLE_NAMES.indexOf(getAirspaceStyleName(airspace));

/** Labels each boundary where it comes nearest to the middle of the view. */
function createLabels(
  airspaces: readonly OutlinedAirspace[],
  { box, zoom }: DrawnView
): MapMarker[] {
  if (zoom < MIN_LABEL_ZOOM) return [];
  const center = computeBoxCenter(box);
  const labels = airspaces
    .map((airspace): MapMarker => ({
      id: `airspace-${airspace.id}`,
      position: findNearestBoundaryPoint(airspace, center).position,
      symbol: { kind: 'label' },
      label: `${getDesignation(airspace)}\n${describeLimits(airspace)}`.trim(),
      accessibilityLabel: `${airspace.name}, ${describeLimits(airspace)}`,
    }))
    .filter(({ position }) => containsPosition(box, position));
  return removeOverlapping(labels, zoom, LABEL_SPACING, SHAPE_BUDGET.airspaceLabels);
}

/** Returns a function that builds the layers. An airspace's shapes are created only once. */
export function createAirspaceLayerBuilder(isDark: boolean) {
  const getShapes = memoizeByObject((airspace: OutlinedAirspace) =>
    createAreaShapes(airspace.id, airspace.rings, getAirspaceStyleName(airspace), isDark)
  );

  return (index: HazardIndex['airspaces'], view: DrawnView): DrawnLayers => {
    const airspaces = removeDuplicates(index.search(view.box))
      .filter(
        (airspace) => !isInformationSector(airspace) && getFloorM(airspace) < MAX_DRAWN_FLOOR_M
      )
      .sort(
        (first, second) =>
          getStyleRank(first) - getStyleRank(second) || getFloorM(first) - getFloorM(second)
      );
    const { layer, drawnAreas } = createAreaLayer(
      'airspaces',
      airspaces,
      getShapes,
      SHAPE_BUDGET.airspaces
    );
    return {
      layers: [layer, { id: 'airspace-labels', markers: createLabels(drawnAreas, view) }],
      isComplete: drawnAreas.length === airspaces.length && canLoadViewport('airspaces', view.box),
    };
  };
}
