import { useState } from 'react';

import type { OfflineRegion } from '../domain/offline-region';
import { useOfflineFeature, useRegions } from './offline-context';

function getRevision(regions: readonly OfflineRegion[]): string {
  return regions.map(({ id, downloadedAtMs }) => `${id} ${downloadedAtMs}`).join();
}

/** The regions as a map needs them: the list does not change with a download's progress. */
export function useRegionList(): readonly OfflineRegion[] {
  const { regionStore } = useOfflineFeature();
  const revision = useRegions(({ regions }) => getRevision(regions));
  const [regions, setRegions] = useState(regionStore.getState().regions);
  if (getRevision(regions) !== revision) setRegions(regionStore.getState().regions);
  return regions;
}
