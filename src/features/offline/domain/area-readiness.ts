import { containsBox, createBoxAround } from '@/core/geo/bounding-box';
import type { BoundingBox, LatLon } from '@/core/geo/coordinates';
import {
  HAZARD_KINDS,
  type HazardKind,
  type HazardRepository,
} from '@/features/hazards/domain/hazard-repository';
import type { Terrain } from '@/features/terrain/domain/terrain';

import type { OfflineRegion } from './offline-region';

/** About an hour's drift in a brisk wind. */
export const LAUNCH_AREA_RADIUS_M = 20_000;

export type WarningDataKind = HazardKind | 'terrain';

export function getLaunchArea(position: LatLon): BoundingBox {
  return createBoxAround(position, LAUNCH_AREA_RADIUS_M);
}

/** Lists what warnings need in `box` and the phone lacks, or the server has no source for. */
export function listMissingData(
  box: BoundingBox,
  hazards: HazardRepository,
  terrain: Terrain
): WarningDataKind[] {
  const coverage = hazards.getCoverage(box);
  const missingHazards = HAZARD_KINDS.filter((kind) => {
    const { cellCount, storedCount, uncoveredCount } = coverage[kind];
    return storedCount - uncoveredCount < cellCount;
  });
  return terrain.isStored(box) ? missingHazards : [...missingHazards, 'terrain'];
}

/** Whether one complete region has map tiles for all of `box`. */
export function hasStoredMap(regions: readonly OfflineRegion[], box: BoundingBox): boolean {
  return regions.some(
    (region) =>
      region.downloadedAtMs !== null && region.layers.length > 0 && containsBox(region.box, box)
  );
}
