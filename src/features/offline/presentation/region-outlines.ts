import type { BoundingBox, LatLon } from '@/core/geo/coordinates';
import type { MapLayer } from '@/core/platform/map/map-scene';
import { applyOpacity } from '@/core/theme/color-ramp';
import type { Palette } from '@/core/theme/palettes';

import type { OfflineRegion } from '../domain/offline-region';

export function listCorners({ south, west, north, east }: BoundingBox): LatLon[] {
  return [
    { lat: south, lon: west },
    { lat: north, lon: west },
    { lat: north, lon: east },
    { lat: south, lon: east },
  ];
}

/** Complete regions are solid green; incomplete ones are dashed. */
export function createRegionOutlines(regions: readonly OfflineRegion[], colors: Palette): MapLayer {
  return {
    id: 'offline-regions',
    polygons: regions.map(({ id, box, downloadedAtMs }) => {
      const color = downloadedAtMs === null ? colors.accent : colors.success;
      return {
        id,
        ring: listCorners(box),
        stroke: { color, width: 2.5, dashed: downloadedAtMs === null },
        fillColor: applyOpacity(color, 0.16),
      };
    }),
  };
}
