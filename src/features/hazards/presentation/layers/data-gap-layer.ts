import { intersectsBox } from '@/core/geo/bounding-box';
import type { MapLayer, MapPolygon } from '@/core/platform/map/map-scene';
import { hues } from '@/core/theme/tokens';

import type { LoadedCell } from '../../domain/cells/cell-loader';
import { isDataGap } from '../../domain/data-status';
import { addOpacity } from '../hazard-styles';
import { type DrawnView, SHAPE_BUDGET } from './drawn-view';

const GAP_STYLE = {
  stroke: { color: addOpacity(hues.slate, 0.5), width: 1 },
  fillColor: addOpacity(hues.slate, 0.12),
};

/** Greys the cells without data, so that they cannot be taken for clear country. */
export function createDataGapLayer(cells: readonly LoadedCell[], view: DrawnView): MapLayer {
  const polygons = cells
    .filter((loaded) => isDataGap(loaded) && intersectsBox(loaded.cell.box, view.box))
    .slice(0, SHAPE_BUDGET.dataGaps)
    .map(({ cell: { key, box } }): MapPolygon => ({
      ...GAP_STYLE,
      id: key,
      ring: [
        { lat: box.south, lon: box.west },
        { lat: box.south, lon: box.east },
        { lat: box.north, lon: box.east },
        { lat: box.north, lon: box.west },
      ],
    }));
  return { id: 'data-gaps', polygons };
}
