import { computeBoxCenter } from '@/core/geo/bounding-box';
import { computeDistanceM } from '@/core/geo/great-circle';
import type { MapIcon, MapMarker } from '@/core/platform/map/map-scene';

import { removeDuplicates } from '../../domain/geometry/spatial-index';
import type { HazardIndex, OutlinedSensitiveArea } from '../../domain/hazard-index';
import { createAreaRing } from '../../domain/sensitive-area';
import { getAreaColor } from '../hazard-styles';
import { createAreaLayer, createAreaShapes, type DrawnLayers } from './area-shapes';
import { type DrawnView, memoizeByObject, removeOverlapping, SHAPE_BUDGET } from './drawn-view';

const MAX_MARKER_COUNT = 12;
const MARKER_SPACING = { width: 90, height: 44 };
const MARKER_SIZE = 24;
const MAX_LABEL_LENGTH = 20;

/** Returns a function that builds the layers. On a crowded map the outermost areas are left out. */
export function createSensitiveAreaLayerBuilder(isDark: boolean, icon: MapIcon) {
  const getShapes = memoizeByObject(({ id, shape }: OutlinedSensitiveArea) =>
    createAreaShapes(id, [createAreaRing(shape)], 'sensitiveArea', isDark)
  );
  const getMarker = memoizeByObject(({ id, name, box }: OutlinedSensitiveArea): MapMarker => ({
    id: `sensitive-area-${id}`,
    position: computeBoxCenter(box),
    symbol: { kind: 'disc', icon, color: getAreaColor('sensitiveArea', false), size: MARKER_SIZE },
    label: name.length > MAX_LABEL_LENGTH ? `${name.slice(0, MAX_LABEL_LENGTH - 1)}…` : name,
    accessibilityLabel: name,
  }));

  return (index: HazardIndex['sensitiveAreas'], { box, zoom }: DrawnView): DrawnLayers => {
    const center = computeBoxCenter(box);
    const areas = removeDuplicates(index.search(box))
      .map((area) => ({ area, distanceM: computeDistanceM(center, getMarker(area).position) }))
      .sort((first, second) => first.distanceM - second.distanceM)
      .map(({ area }) => area);
    const { layer, drawnAreas } = createAreaLayer(
      'sensitive-areas',
      areas,
      getShapes,
      SHAPE_BUDGET.sensitiveAreas - MAX_MARKER_COUNT
    );
    const markers = removeOverlapping(drawnAreas.map(getMarker), zoom, MARKER_SPACING).slice(
      0,
      MAX_MARKER_COUNT
    );
    return { layers: [{ ...layer, markers }], isComplete: drawnAreas.length === areas.length };
  };
}
