import { useEffect, useState } from 'react';

import { computeBoxCenter } from '@/core/geo/bounding-box';
import type { BoundingBox } from '@/core/geo/coordinates';
import { computeTileBox, findTile } from '@/core/geo/web-mercator';

import type { TileSizes } from '../../../domain/region-plan';
import { sampleTileSizes } from '../../../domain/sample-tile-sizes';
import type { TileCatalog } from '../../../domain/tile-catalog';
import { useOfflineFeature } from '../../offline-context';
import { listCorners } from '../../region-outlines';

/** The layers are sampled again when the frame's centre enters another tile of this zoom. */
const SAMPLE_AREA_ZOOM = 10;

export function useTileSizes(catalog: TileCatalog, box: BoundingBox | null): TileSizes {
  const { regionTiles } = useOfflineFeature();
  const [tileSizes, setTileSizes] = useState<TileSizes>({});
  const { x, y } = box ? findTile(computeBoxCenter(box), SAMPLE_AREA_ZOOM) : { x: null, y: null };

  useEffect(() => {
    if (x === null || y === null) return;
    const controller = new AbortController();
    const positions = listCorners(computeTileBox({ z: SAMPLE_AREA_ZOOM, x, y }));
    void sampleTileSizes(regionTiles, catalog, positions, controller.signal).then((sizes) =>
      setTileSizes((previous) => ({ ...previous, ...sizes }))
    );
    return () => controller.abort();
  }, [regionTiles, catalog, x, y]);

  return tileSizes;
}
