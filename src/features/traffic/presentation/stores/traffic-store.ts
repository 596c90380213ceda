import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppError } from '@/core/errors/app-error';
import { createBoxAround } from '@/core/geo/bounding-box';
import type { LatLon } from '@/core/geo/coordinates';
import type { Clock } from '@/core/platform/clock';

import {
  computePollIntervalMs,
  MAX_REPORT_AGE_MS,
  POLL_RADIUS_M,
} from '../../domain/poll-interval';
import type { TrafficReport, TrafficRepository } from '../../domain/traffic-target';

export type TrafficState =
  | { readonly status: 'waiting'; readonly report: null }
  | { readonly status: 'received'; readonly report: TrafficReport }
  /** The last report stays in use until its targets are too old. */
  | { readonly status: 'failed'; readonly report: TrafficReport | null; readonly error: AppError };

export interface TrafficStoreState {
  readonly state: TrafficState;
  /** The address of the armed balloon's transponder. */
  readonly ownIcaoAddress: string | null;
  /** Call it with every sample while traffic is needed. It uses no timer, so it works in the background. */
  readonly pollIfDue: (position: LatLon, isAirborne: boolean) => void;
  /** Makes the next poll due at once. */
  readonly resetInterval: () => void;
}

export type TrafficStore = StoreApi<TrafficStoreState>;

export function createTrafficStore(repository: TrafficRepository, clock: Clock): TrafficStore {
  let isPolling = false;
  let polledAtMs = -Infinity;
  let intervalMs = 0;

  return createStore<TrafficStoreState>((set, get) => {
    async function poll(position: LatLon, isAirborne: boolean): Promise<void> {
      isPolling = true;
      polledAtMs = clock.nowMs();
      const result = await repository.fetch(createBoxAround(position, POLL_RADIUS_M));
      isPolling = false;
      const state = result.match<TrafficState>(
        (report) => ({ status: 'received', report }),
        (error) => ({ status: 'failed', report: get().state.report, error })
      );
      intervalMs = computePollIntervalMs(result.unwrapOr(null), position, isAirborne);
      set({ state });
    }

    return {
      state: { status: 'waiting', report: null },
      ownIcaoAddress: null,
      pollIfDue(position, isAirborne) {
        const isDue = Math.abs(clock.nowMs() - polledAtMs) >= intervalMs;
        if (isDue && !isPolling) void poll(position, isAirborne);
      },
      resetInterval() {
        polledAtMs = -Infinity;
      },
    };
  });
}

/** Only `live` means that the map shows the aircraft that are being received. */
export type Reception = 'live' | 'waiting' | 'offline' | 'unavailable' | 'old';

export function assessReception(state: TrafficState, isOnline: boolean, nowMs: number): Reception {
  if (!isOnline) return 'offline';
  if (state.status === 'waiting') return 'waiting';
  if (state.status === 'failed')
    return ['offline', 'timeout'].includes(state.error.kind) ? 'offline' : 'unavailable';
  return nowMs - state.report.dataAtMs > MAX_REPORT_AGE_MS ? 'old' : 'live';
}
