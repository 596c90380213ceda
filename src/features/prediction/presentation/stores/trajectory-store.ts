import type { Result } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppError } from '@/core/errors/app-error';
import type { StoredValue } from '@/core/storage/stored-value';

import type { PlannedTrajectory } from '../../domain/plan/planned-trajectory';

export interface TrajectoryStoreState {
  /** The trajectory that the pilot keeps on the Map tab. It survives a restart. */
  readonly trajectory: PlannedTrajectory | null;
  readonly keep: (trajectory: PlannedTrajectory) => Result<void, AppError>;
  readonly clear: () => Result<void, AppError>;
}

export type TrajectoryStore = StoreApi<TrajectoryStoreState>;

export function createTrajectoryStore(stored: StoredValue<PlannedTrajectory>): TrajectoryStore {
  return createStore<TrajectoryStoreState>((set) => ({
    trajectory: stored.get(),
    keep: (trajectory) => stored.set(trajectory).map(() => set({ trajectory })),
    clear: () => stored.clear().map(() => set({ trajectory: null })),
  }));
}
