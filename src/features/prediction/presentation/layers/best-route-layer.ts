import type { MapLayer } from '@/core/platform/map/map-scene';
import { fixedColors, hues } from '@/core/theme/tokens';

import type { BestHeight } from '../../domain/height-routes';
import { createTickMarker } from './tick-marker';

/** The route of the best height, as far as its closest approach to the waypoint. */
export function createBestRouteLayer(best: BestHeight | null): MapLayer {
  if (!best || best.timeToClosestS === 0) return { id: 'best-route' };
  const approach = best.points.filter(({ elapsedS }) => elapsedS < best.timeToClosestS);
  return {
    id: 'best-route',
    lines: [
      {
        id: 'route',
        points: [...approach, best.closestPosition],
        stroke: { color: hues.pink, width: 4 },
        outlineColor: fixedColors.white,
      },
    ],
    markers: [createTickMarker('closest', best.closestPosition, hues.pink)],
  };
}
