import { useStore } from 'zustand';

import { createRequiredContext } from '@/core/context/create-required-context';

import type { HazardStore, HazardStoreState } from './stores/hazard-store';
import type { PlaceImportStore } from './stores/place-import-store';
import type { SensitiveAreaStore, SensitiveAreaStoreState } from './stores/sensitive-area-store';

export const [HazardsContext, useHazardsFeature] = createRequiredContext<{
  readonly store: HazardStore;
  readonly sensitiveAreaStore: SensitiveAreaStore;
  readonly createImportStore: () => PlaceImportStore;
}>('HazardsContext');

export function useHazards<Selected>(select: (state: HazardStoreState) => Selected): Selected {
  return useStore(useHazardsFeature().store, select);
}

export function useSensitiveAreas<Selected>(
  select: (state: SensitiveAreaStoreState) => Selected
): Selected {
  return useStore(useHazardsFeature().sensitiveAreaStore, select);
}
