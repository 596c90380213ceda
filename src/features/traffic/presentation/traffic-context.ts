import { useStore } from 'zustand';

import { createRequiredContext } from '@/core/context/create-required-context';

import type { TrafficStore, TrafficStoreState } from './stores/traffic-store';

export const [TrafficContext, useTrafficFeature] = createRequiredContext<{
  readonly store: TrafficStore;
}>('TrafficContext');

export function useTraffic<Selected>(select: (state: TrafficStoreState) => Selected): Selected {
  return useStore(useTrafficFeature().store, select);
}
