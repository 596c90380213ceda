import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SyncEngine } from '../../domain/sync-engine';
import type { SyncStatus } from '../../domain/sync-status';
import type { UnsyncedCounts } from '../../domain/sync-storage';

export interface SyncStoreState extends UnsyncedCounts {
  readonly state: SyncStatus;
  /** Resolves when the run has ended; `state` then tells how. */
  readonly syncNow: () => Promise<void>;
}

export type SyncStore = StoreApi<SyncStoreState>;

export function createSyncStore(engine: SyncEngine): SyncStore {
  const readProgress = () => ({ state: engine.getStatus(), ...engine.countUnsynced() });
  const store = createStore<SyncStoreState>(() => ({ ...readProgress(), syncNow: engine.syncNow }));
  engine.subscribe(() => store.setState(readProgress()));
  return store;
}
