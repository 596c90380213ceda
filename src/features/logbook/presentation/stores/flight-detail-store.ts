import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppError } from '@/core/errors/app-error';
import type { Unsubscribe } from '@/core/platform/common';
import type { FlightRecord } from '@/features/flight/domain/flight';
import type { FlightRepository } from '@/features/flight/domain/flight-repository';
import type { TrackPoint } from '@/features/flight/domain/track-point';

export type FlightDetailState =
  | { readonly status: 'loaded'; readonly flight: FlightRecord }
  | { readonly status: 'notFound' }
  | { readonly status: 'failed'; readonly error: AppError };

export type TrackState =
  | { readonly status: 'loading' }
  | { readonly status: 'loaded'; readonly points: readonly TrackPoint[] }
  | { readonly status: 'failed'; readonly error: AppError };

export interface FlightDetailStoreState {
  readonly state: FlightDetailState;
  readonly track: TrackState;
  /** Loads the track and follows changes to the flight until the result is called. */
  readonly watch: () => Unsubscribe;
  readonly loadTrack: () => Promise<void>;
}

export type FlightDetailStore = StoreApi<FlightDetailStoreState>;

const getTrackKey = (state: FlightDetailState) =>
  state.status === 'loaded' ? state.flight.body.segmentIds.join() : null;

export function createFlightDetailStore(
  repository: FlightRepository,
  flightId: string
): FlightDetailStore {
  let requestCount = 0;

  const readState = (): FlightDetailState =>
    repository.get(flightId).match(
      (flight) => (flight ? { status: 'loaded', flight } : { status: 'notFound' }),
      (error) => ({ status: 'failed', error })
    );

  return createStore<FlightDetailStoreState>((set, get) => ({
    state: readState(),
    track: { status: 'loading' },

    watch() {
      set({ state: readState() });
      void get().loadTrack();
      return repository.subscribe((changedIds) => {
        if (!changedIds.includes(flightId)) return;
        const previousTrackKey = getTrackKey(get().state);
        set({ state: readState() });
        if (getTrackKey(get().state) !== previousTrackKey) void get().loadTrack();
      });
    },

    async loadTrack() {
      requestCount += 1;
      const requestNumber = requestCount;
      set({ track: { status: 'loading' } });
      const track = await repository.loadTrack(flightId).match<TrackState>(
        (points) => ({ status: 'loaded', points }),
        (error) => ({ status: 'failed', error })
      );
      if (requestNumber === requestCount) set({ track });
    },
  }));
}
