import { useStore } from 'zustand';

import { createRequiredContext } from '@/core/context/create-required-context';

import type { LocationStore, LocationStoreState } from './stores/location-store';
import type { RecordingStore, RecordingStoreState } from './stores/recording-store';

export const [RecordingContext, useRecordingFeature] = createRequiredContext<{
  readonly store: RecordingStore;
  readonly locationStore: LocationStore;
}>('RecordingContext');

/** The store changes with every fix, so select only what the component shows. */
export function useRecording<Selected>(select: (state: RecordingStoreState) => Selected): Selected {
  return useStore(useRecordingFeature().store, select);
}

export function useLocation<Selected>(select: (state: LocationStoreState) => Selected): Selected {
  return useStore(useRecordingFeature().locationStore, select);
}
