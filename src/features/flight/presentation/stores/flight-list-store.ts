import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppError } from '@/core/errors/app-error';

import type { FlightRecord } from '../../domain/flight';
import type { FlightRepository } from '../../domain/flight-repository';

const PAGE_SIZE = 30;

export type FlightListState =
  | {
      readonly status: 'loaded';
      /** The pages read so far, newest first. */
      readonly flights: readonly FlightRecord[];
      readonly totalCount: number;
    }
  | { readonly status: 'failed'; readonly error: AppError };

export interface FlightListStoreState {
  readonly state: FlightListState;
  readonly loadMore: () => void;
  readonly reload: () => void;
}

export type FlightListStore = StoreApi<FlightListStoreState>;

/** Follows the repository for as long as that exists. */
export function createFlightListStore(repository: FlightRepository): FlightListStore {
  let limit = PAGE_SIZE;

  const readState = (): FlightListState =>
    repository
      .list({ order: 'descending', limit })
      .andThen((flights) => repository.count().map((totalCount) => ({ flights, totalCount })))
      .match(
        (list) => ({ status: 'loaded', ...list }),
        (error) => ({ status: 'failed', error })
      );

  const store = createStore<FlightListStoreState>((set, get) => ({
    state: readState(),
    loadMore() {
      const { state, reload } = get();
      if (state.status !== 'loaded' || limit >= state.totalCount) return;
      limit += PAGE_SIZE;
      reload();
    },
    reload: () => set({ state: readState() }),
  }));
  repository.subscribe(store.getState().reload);
  return store;
}
