import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppError } from '@/core/errors/app-error';
import type { LatLon } from '@/core/geo/coordinates';
import { computeDistanceM } from '@/core/geo/great-circle';
import type { Clock } from '@/core/platform/clock';
import { MINUTE_MS } from '@/core/units/time-format';

import {
  isCurrent,
  type PlaceData,
  type PlaceDataSource,
  type RefreshPolicy,
} from '../../domain/place/place-data';

const RETRY_DELAY_MS = 2 * MINUTE_MS;

export type PlaceDataState<Data> =
  | { readonly status: 'loading' }
  | { readonly status: 'failed'; readonly error: AppError }
  | {
      readonly status: 'ready';
      readonly data: Data;
      readonly isRefreshing: boolean;
      /** Why the last refresh failed; `data` is then the earlier fetch. */
      readonly error: AppError | null;
    };

export interface PlaceDataStoreState<Data> {
  readonly state: PlaceDataState<Data>;
  /** Shows the stored data for `position`, without a request. */
  readonly restore: (position: LatLon) => void;
  /** Fetches if the data is too old or from too far away. Cheap enough to call with every fix. */
  readonly follow: (position: LatLon) => void;
  /** Like `follow` at the last position, but without the delay after a failure. */
  readonly retry: () => void;
  /** Fetches for the last position, however current the data is. */
  readonly refresh: () => void;
}

export type PlaceDataStore<Data> = StoreApi<PlaceDataStoreState<Data>>;

export function getLoadedData<Data>(state: PlaceDataState<Data>): Data | null {
  return state.status === 'ready' ? state.data : null;
}

/** Holds the data for a position that may move. It uses no timer, so it works in the background. */
export function createPlaceDataStore<Data extends PlaceData>(
  source: PlaceDataSource<Data>,
  policy: RefreshPolicy,
  clock: Clock
): PlaceDataStore<Data> {
  let lastPosition: LatLon | null = null;
  /** The request that is running or has failed. A newer one supersedes it. */
  let attempt: PlaceData | null = null;
  const attemptPolicy = { ...policy, refreshAfterMs: RETRY_DELAY_MS };

  return createStore<PlaceDataStoreState<Data>>((set, get) => {
    const getData = () => getLoadedData(get().state);

    function showData(data: Data | null, isRefreshing: boolean, error: AppError | null): void {
      if (data) set({ state: { status: 'ready', data, isRefreshing, error } });
      else set({ state: error ? { status: 'failed', error } : { status: 'loading' } });
    }

    /** Data that could not be stored is still better than none. */
    function findData(position: LatLon): Data | null {
      const data = getData();
      const cached = source.readCached(position, policy);
      if (!data || computeDistanceM(data.position, position) > policy.maxDistanceM) return cached;
      if (!cached || cached.receivedAtMs === data.receivedAtMs) return data;
      const isNear = computeDistanceM(data.position, position) <= policy.refreshAfterM;
      return isNear && data.receivedAtMs > cached.receivedAtMs ? data : cached;
    }

    async function fetchData(position: LatLon, data: Data | null): Promise<void> {
      const request = { position, receivedAtMs: clock.nowMs() };
      attempt = request;
      showData(data, true, null);
      const result = await source.fetch(position);
      if (attempt !== request) return;
      if (result.isErr()) return showData(data, false, result.error);
      attempt = null;
      showData(result.value, false, null);
    }

    function follow(position: LatLon): void {
      lastPosition = position;
      const nowMs = clock.nowMs();
      if (attempt && isCurrent(attempt, position, nowMs, attemptPolicy)) return;
      const shown = getData();
      if (!attempt && shown && isCurrent(shown, position, nowMs, policy)) return;

      const data = findData(position);
      if (!data || !isCurrent(data, position, nowMs, policy)) return void fetchData(position, data);
      attempt = null;
      showData(data, false, null);
    }

    return {
      state: { status: 'loading' },
      restore(position) {
        lastPosition = position;
        showData(findData(position), false, null);
      },
      follow,
      retry() {
        const { state } = get();
        if (state.status !== 'loading' && state.error) attempt = null;
        if (lastPosition) follow(lastPosition);
      },
      refresh() {
        if (lastPosition) void fetchData(lastPosition, getData());
      },
    };
  });
}
