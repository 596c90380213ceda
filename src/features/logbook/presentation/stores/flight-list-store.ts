import { ok, Result } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppError } from '@/core/errors/app-error';
import type { Unsubscribe } from '@/core/platform/common';
import type { FlightRecord } from '@/features/flight/domain/flight';
import type { FlightRepository } from '@/features/flight/domain/flight-repository';

import {
  createSearchableEntry,
  filterEntries,
  listYears,
  type LogbookFilter,
  type SearchableEntry,
} from '../../domain/filter-entries';
import type { LogbookEntry, LogbookIndex } from '../../domain/logbook-index';
import { sumEntries, type Totals } from '../../domain/totals';

const PAGE_SIZE = 30;

export interface FlightList {
  /** The pages read so far, newest first. */
  readonly flights: readonly FlightRecord[];
  /** Of every flight that matches the filter. */
  readonly totals: Totals;
  /** The years to filter by; empty while there is no filter. */
  readonly years: readonly number[];
}

export type FlightListState =
  | ({ readonly status: 'loaded' } & FlightList)
  | { readonly status: 'failed'; readonly error: AppError };

export interface FlightListStoreState {
  readonly state: FlightListState;
  /** Null while search is closed. Only a filter makes the store read every entry. */
  readonly filter: LogbookFilter | null;
  /** Follows changes to the flights until the result is called. */
  readonly watch: () => Unsubscribe;
  readonly setFilter: (filter: LogbookFilter | null) => void;
  readonly loadMore: () => void;
  readonly reload: () => void;
}

export type FlightListStore = StoreApi<FlightListStoreState>;

interface Dependencies {
  readonly flights: FlightRepository;
  readonly index: LogbookIndex;
  /** Further text that search finds an entry by. */
  readonly listSearchLabels: (entry: LogbookEntry) => readonly string[];
}

export function createFlightListStore({
  flights,
  index,
  listSearchLabels,
}: Dependencies): FlightListStore {
  let limit = PAGE_SIZE;
  let cachedEntries: SearchableEntry[] | null = null;

  const readNewest = (): Result<FlightList, AppError> =>
    Result.combine([flights.list({ order: 'descending', limit }), index.getTotals()]).map(
      ([records, totals]) => ({ flights: records, totals, years: [] })
    );

  const readEntries = (): Result<SearchableEntry[], AppError> =>
    cachedEntries
      ? ok(cachedEntries)
      : index
          .listEntries()
          .map((entries) =>
            entries.map((entry) => createSearchableEntry(entry, listSearchLabels(entry)))
          )
          .andTee((entries) => (cachedEntries = entries));

  const readMatching = (filter: LogbookFilter): Result<FlightList, AppError> =>
    readEntries().andThen((entries) => {
      const matches = filterEntries(entries, filter);
      return Result.combine(matches.slice(0, limit).map(({ id }) => flights.get(id))).map(
        (records) => ({
          flights: records.filter((record) => record !== null),
          totals: sumEntries(matches),
          years: listYears(entries),
        })
      );
    });

  const readState = (filter: LogbookFilter | null): FlightListState =>
    (filter ? readMatching(filter) : readNewest()).match(
      (list) => ({ status: 'loaded', ...list }),
      (error) => ({ status: 'failed', error })
    );

  return createStore<FlightListStoreState>((set, get) => ({
    state: readState(null),
    filter: null,
    watch() {
      get().reload();
      return flights.subscribe(get().reload);
    },
    setFilter(filter) {
      limit = PAGE_SIZE;
      if (filter === null) cachedEntries = null;
      set({ filter, state: readState(filter) });
    },
    loadMore() {
      const { state, filter } = get();
      if (state.status !== 'loaded' || state.flights.length < limit) return;
      limit += PAGE_SIZE;
      set({ state: readState(filter) });
    },
    reload() {
      cachedEntries = null;
      set({ state: readState(get().filter) });
    },
  }));
}
