import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BoundingBox, LatLon } from '@/core/geo/coordinates';
import { computeDistanceM } from '@/core/geo/great-circle';
import type { Clock } from '@/core/platform/clock';
import type { HazardRepository } from '@/features/hazards/domain/hazard-repository';
import type { Terrain } from '@/features/terrain/domain/terrain';

import { getLaunchArea, listMissingData, type WarningDataKind } from '../../domain/area-readiness';

const REFETCH_DISTANCE_M = 2_000;
const RETRY_INTERVAL_MS = 30_000;

export type LaunchAreaState =
  | { readonly status: 'unknown' }
  | {
      readonly status: 'fetching' | 'checked';
      readonly box: BoundingBox;
      readonly missing: readonly WarningDataKind[];
    };

export interface LaunchAreaStoreState {
  readonly state: LaunchAreaState;
  /** Fetches hazards and terrain around `position`. Cheap enough to call with every fix. */
  readonly prepare: (position: LatLon) => void;
  /** Makes the next `prepare` check and fetch again. */
  readonly invalidate: () => void;
  readonly dispose: () => void;
}

export type LaunchAreaStore = StoreApi<LaunchAreaStoreState>;

export function createLaunchAreaStore(
  hazards: HazardRepository,
  terrain: Terrain,
  clock: Clock
): LaunchAreaStore {
  const controller = new AbortController();
  let lastAttempt: { position: LatLon; atMs: number } | null = null;

  function isDue(state: LaunchAreaState, position: LatLon): boolean {
    if (state.status === 'fetching') return false;
    if (state.status === 'unknown' || !lastAttempt) return true;
    if (computeDistanceM(lastAttempt.position, position) > REFETCH_DISTANCE_M) return true;
    return state.missing.length > 0 && clock.nowMs() - lastAttempt.atMs >= RETRY_INTERVAL_MS;
  }

  return createStore<LaunchAreaStoreState>((set, get) => ({
    state: { status: 'unknown' },
    prepare(position) {
      if (!isDue(get().state, position)) return;
      lastAttempt = { position, atMs: clock.nowMs() };
      const box = getLaunchArea(position);
      const { signal } = controller;
      set({ state: { status: 'fetching', box, missing: listMissingData(box, hazards, terrain) } });
      // A failed fetch needs no error of its own: what it left out is listed as missing.
      void Promise.all([hazards.prefetch(box, { signal }), terrain.prefetch(box, { signal })]).then(
        () => {
          if (signal.aborted) return;
          set({
            state: { status: 'checked', box, missing: listMissingData(box, hazards, terrain) },
          });
        }
      );
    },
    invalidate() {
      lastAttempt = null;
    },
    dispose: () => controller.abort(),
  }));
}
