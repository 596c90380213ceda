import { STANDARD_PRESSURE_HPA } from '@/core/atmosphere/standard-atmosphere';

import { isInformationSector, resolveBand } from '../../domain/airspace';
import { canLoadViewport } from '../../domain/cells/required-cells';
import { removeDuplicates } from '../../domain/geometry/spatial-index';
import type { HazardIndex, OutlinedAirspace } from '../../domain/hazard-index';
import { AREA_STYLE_NAMES, getAirspaceStyleName } from '../hazard-styles';
import { createAreaLayer, createAreaShapes, type DrawnLayers } from './area-shapes';
import { type DrawnView, memoizeByObject, SHAPE_BUDGET } from './drawn-view';

/** FL195, the ceiling of visual flight in most countries. Airspace above it warns but is not drawn. */
const MAX_DRAWN_FLOOR_M = 5_940;

export interface DrawnAirspaces extends DrawnLayers {
  /** The most important first. */
  readonly airspaces: readonly OutlinedAirspace[];
}

const getFloorM = (airspace: OutlinedAirspace) =>
  Math.max(
    0,
    resolveBand(airspace, { qnhHpa: STANDARD_PRESSURE_HPA, groundElevationM: 0 }).floorMslM
  );
const getStyleRank = (airspace: OutlinedAirspace) =>
  AREA_STYLE_NAMES.indexOf(getAirspaceStyleName(airspace));

/** Returns a function that builds the layer. An airspace's shapes are created only once. */
export function createAirspaceLayerBuilder(isDark: boolean) {
  const getShapes = memoizeByObject((airspace: OutlinedAirspace) =>
    createAreaShapes(airspace.id, airspace.rings, getAirspaceStyleName(airspace), isDark)
  );

  return (index: HazardIndex['airspaces'], view: DrawnView): DrawnAirspaces => {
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
      layers: [layer],
      airspaces: drawnAreas,
      isComplete: drawnAreas.length === airspaces.length && canLoadViewport('airspaces', view.box),
    };
  };
}
