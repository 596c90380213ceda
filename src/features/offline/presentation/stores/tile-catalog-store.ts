import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppError } from '@/core/errors/app-error';

import type { TileCatalog, TileCatalogRepository } from '../../domain/tile-catalog';

export type TileCatalogState =
  | { readonly status: 'loading' }
  | { readonly status: 'loaded'; readonly catalog: TileCatalog }
  /** Only while no catalog has ever been fetched; a later failure keeps the cached one. */
  | { readonly status: 'failed'; readonly error: AppError };

export interface TileCatalogStoreState {
  readonly state: TileCatalogState;
  readonly refresh: () => Promise<void>;
}

export type TileCatalogStore = StoreApi<TileCatalogStoreState>;

export function createTileCatalogStore(repository: TileCatalogRepository): TileCatalogStore {
  const cached = repository.readCached();
  return createStore<TileCatalogStoreState>((set, get) => ({
    state: cached ? { status: 'loaded', catalog: cached } : { status: 'loading' },
    refresh: () =>
      repository.fetch().match(
        (catalog) => set({ state: { status: 'loaded', catalog } }),
        (error) => {
          if (get().state.status !== 'loaded') set({ state: { status: 'failed', error } });
        }
      ),
  }));
}
