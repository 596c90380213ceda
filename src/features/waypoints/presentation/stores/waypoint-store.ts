import type { Result } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppError } from '@/core/errors/app-error';
import type { LatLon } from '@/core/geo/coordinates';
import { t } from '@/core/i18n/translate';
import type { PlatformServices } from '@/core/platform/platform-services';

import { findUnusedName, type Waypoint } from '../../domain/waypoint';
import type { WaypointRepository } from '../../domain/waypoint-repository';

export interface WaypointStoreState extends Pick<
  WaypointRepository,
  'rename' | 'remove' | 'setActive'
> {
  /** Newest first. */
  readonly waypoints: readonly Waypoint[];
  readonly activeWaypoint: Waypoint | null;
  /** Set while the waypoints cannot be read; `waypoints` then holds the last ones that could. */
  readonly error: AppError | null;
  /** Adds an inactive waypoint with a numbered name. */
  readonly add: (position: LatLon) => Result<Waypoint, AppError>;
  /** Undoes `remove`. */
  readonly restore: (waypoint: Waypoint) => Result<void, AppError>;
}

export type WaypointStore = StoreApi<WaypointStoreState>;

export function createWaypointStore(
  repository: WaypointRepository,
  { clock, createId }: Pick<PlatformServices, 'clock' | 'createId'>
): WaypointStore {
  const store = createStore<WaypointStoreState>((_, get) => ({
    waypoints: [],
    activeWaypoint: null,
    error: null,
    add({ lat, lon }) {
      const waypoint: Waypoint = {
        id: createId(),
        name: findUnusedName(get().waypoints, (number) => t('waypoints.defaultName', { number })),
        position: { lat, lon },
        createdAtMs: clock.nowMs(),
        isActive: false,
      };
      return repository.insert(waypoint).map(() => waypoint);
    },
    restore: repository.insert,
    rename: repository.rename,
    remove: repository.remove,
    setActive: repository.setActive,
  }));

  function reloadWaypoints(): void {
    repository.list().match(
      (waypoints) => {
        const activeWaypoint = waypoints.find(({ isActive }) => isActive) ?? null;
        store.setState({ waypoints, activeWaypoint, error: null });
      },
      (error) => store.setState({ error })
    );
  }

  reloadWaypoints();
  repository.subscribe(reloadWaypoints);
  return store;
}
