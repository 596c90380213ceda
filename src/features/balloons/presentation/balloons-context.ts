import { useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { createRequiredContext } from '@/core/context/create-required-context';

import type { BalloonRecords } from '../domain/balloon-records';
import type { LoadSheet } from '../domain/load/load-sheet';
import type { Profile } from '../domain/profiles';
import type { GasEstimate, GasStore } from './stores/gas-store';
import type { ProfileStore } from './stores/profile-store';

export const [BalloonsContext, useBalloonsFeature] = createRequiredContext<{
  readonly records: BalloonRecords;
  /** A path of the file service, for the load sheet's PDF. */
  readonly exportDirectory: string;
  readonly profileStore: ProfileStore;
  readonly gasStore: GasStore;
}>('BalloonsContext');

/** Returns the pilot's balloons, sorted by name. */
export function useBalloons(): readonly Profile[] {
  return useStore(useBalloonsFeature().profileStore, ({ profiles }) => profiles);
}

/** Also finds a deleted profile, since its flights still name it. */
export function useBalloon(id: string | null): Profile | null {
  const { profileStore } = useBalloonsFeature();
  return useStore(profileStore, ({ profilesById }) => profilesById.get(id ?? '') ?? null);
}

/** The estimate changes every second in flight, so select only what the component shows. */
export function useGas<Selected>(select: (estimate: GasEstimate | null) => Selected): Selected {
  return useStore(useBalloonsFeature().gasStore, ({ estimate }) => select(estimate));
}

/** Returns the sheet saved with the flight `id`, or the one prepared for the balloon `id`. */
export function useLoadSheet(id: string | null): LoadSheet | null {
  const { loadSheets } = useBalloonsFeature().records;
  const source = useMemo(() => createLoadSheetSource(loadSheets, id), [loadSheets, id]);
  return useSyncExternalStore(source.subscribe, source.getSheet);
}

function createLoadSheetSource(loadSheets: BalloonRecords['loadSheets'], id: string | null) {
  const readSheet = () => (id === null ? null : (loadSheets.get(id).unwrapOr(null)?.body ?? null));
  let sheet = readSheet();
  return {
    getSheet: () => sheet,
    subscribe: (notify: () => void) =>
      loadSheets.subscribe((changedIds) => {
        if (id === null || !changedIds.includes(id)) return;
        sheet = readSheet();
        notify();
      }),
  };
}
