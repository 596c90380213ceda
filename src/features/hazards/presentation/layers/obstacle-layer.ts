import { computeBoxCenter, containsPosition } from '@/core/geo/bounding-box';
import type { LatLon } from '@/core/geo/coordinates';
import { findNearestOnSegment, offsetPosition, projectToLocal } from '@/core/geo/local-projection';
import { t } from '@/core/i18n/translate';
import type { MapIcon, MapLine, MapMarker } from '@/core/platform/map/map-scene';
import { fixedColors } from '@/core/theme/tokens';
import type { Formatter } from '@/core/units/formatter';
import type { ObstacleType } from '@/features/warnings/domain/warning';

import { canLoadViewport } from '../../domain/cells/required-cells';
import type { HazardIndex } from '../../domain/hazard-index';
import type { Obstacle } from '../../domain/obstacle';
import { describeObstacleHeight } from '../describe-hazard';
import { OBSTACLE_COLOR } from '../hazard-styles';
import type { DrawnLayers } from './area-shapes';
import { type DrawnView, memoizeByObject, removeOverlapping, SHAPE_BUDGET } from './drawn-view';

const MIN_ZOOM = 11;
const MIN_LINE_LABEL_ZOOM = 12;
const MAX_LINE_LABEL_COUNT = 10;
const SYMBOL_SIZE = 24;
const LABEL_SPACING = { width: 64, height: 44 };

/** An obstacle in view, with its point nearest to the middle of the view. */
interface VisibleObstacle {
  readonly obstacle: Obstacle;
  readonly position: LatLon;
  readonly distanceM: number;
}

const isLine = ({ obstacle }: VisibleObstacle) => obstacle.points.length > 1;

function listNearestFirst(index: HazardIndex['obstacles'], { box }: DrawnView): VisibleObstacle[] {
  const center = computeBoxCenter(box);
  const visibleById = new Map<string, VisibleObstacle>();
  for (const { obstacle, start, end } of index.search(box)) {
    const { eastM, northM, distanceM } = findNearestOnSegment(
      { eastM: 0, northM: 0 },
      projectToLocal(center, start),
      projectToLocal(center, end)
    );
    if (distanceM >= (visibleById.get(obstacle.id)?.distanceM ?? Infinity)) continue;
    visibleById.set(obstacle.id, {
      obstacle,
      distanceM,
      position: offsetPosition(center, eastM, northM),
    });
  }
  return [...visibleById.values()].sort((first, second) => first.distanceM - second.distanceM);
}

/** Returns a function that builds the layer. On a crowded map the outermost obstacles are left out. */
export function createObstacleLayerBuilder(
  format: Formatter,
  icons: Readonly<Record<ObstacleType, MapIcon>>
) {
  const getLine = memoizeByObject(({ id, type, points }: Obstacle): MapLine => ({
    id,
    points,
    stroke: { color: OBSTACLE_COLOR, width: 2.5, dashed: type === 'cable' },
    outlineColor: fixedColors.white,
  }));

  function createMarker({ obstacle, position }: VisibleObstacle, hasLabel: boolean): MapMarker {
    const height = describeObstacleHeight(obstacle, format);
    const kind = obstacle.points.length > 1 ? 'disc' : 'icon';
    return {
      id: `obstacle-${obstacle.id}`,
      position,
      symbol: { kind, icon: icons[obstacle.type], color: OBSTACLE_COLOR, size: SYMBOL_SIZE },
      label: hasLabel ? height : undefined,
      accessibilityLabel: t('hazards.obstacleHeight', {
        type: t(`warnings.obstacle.${obstacle.type}`),
        height,
      }),
    };
  }

  return (index: HazardIndex['obstacles'], view: DrawnView): DrawnLayers => {
    if (view.zoom < MIN_ZOOM) return { layers: [], isComplete: false };
    const visible = listNearestFirst(index, view);
    const drawn = visible.slice(0, SHAPE_BUDGET.obstacles - MAX_LINE_LABEL_COUNT);
    const lines = drawn.filter(isLine);
    const structures = drawn
      .filter((item) => !isLine(item))
      .sort((first, second) => second.obstacle.heightM - first.obstacle.heightM);
    const labelledLines = lines
      .filter(
        ({ position }) => view.zoom >= MIN_LINE_LABEL_ZOOM && containsPosition(view.box, position)
      )
      .slice(0, MAX_LINE_LABEL_COUNT);
    const labelled = new Set(
      removeOverlapping([...structures, ...labelledLines], view.zoom, LABEL_SPACING)
    );
    // Labelled symbols come last, so that no neighbour covers their labels.
    const markers = [
      ...structures.filter((item) => !labelled.has(item)).map((item) => createMarker(item, false)),
      ...[...labelled].map((item) => createMarker(item, true)),
    ];
    return {
      layers: [{ id: 'obstacles', lines: lines.map(({ obstacle }) => getLine(obstacle)), markers }],
      isComplete: drawn.length === visible.length && canLoadViewport('obstacles', view.box),
    };
  };
}
