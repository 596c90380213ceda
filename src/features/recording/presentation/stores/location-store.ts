import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppError } from '@/core/errors/app-error';
import type { PermissionStatus, Unsubscribe } from '@/core/platform/common';
import type { LocationService } from '@/core/platform/location';

import type { LocationMode, LocationUpdates } from '../../domain/location-updates';

export interface LocationStoreState {
  readonly permission: 'loading' | PermissionStatus;
  /** Why the requested updates are not running; null when they are. */
  readonly error: AppError | null;
  /** Shows the system's prompt, then starts the updates that were waiting for it. */
  readonly requestPermission: () => Promise<PermissionStatus>;
  /** Reads the permission again, since the user can change it in the system settings. */
  readonly refresh: () => Promise<PermissionStatus>;
  /** Runs location updates for `userName` until the result is called. */
  readonly watchPosition: (userName: string, mode: LocationMode) => Unsubscribe;
}

export type LocationStore = StoreApi<LocationStoreState>;

export function createLocationStore(
  location: LocationService,
  updates: LocationUpdates
): LocationStore {
  async function applyPermission(permission: PermissionStatus): Promise<PermissionStatus> {
    store.setState({ permission });
    if (updates.hasRequests()) await updates.refresh();
    return permission;
  }

  const store = createStore<LocationStoreState>(() => ({
    permission: 'loading',
    error: null,
    requestPermission: () => location.requestPermission().then(applyPermission),
    refresh: () => location.getPermission().then(applyPermission),
    watchPosition(userName, mode) {
      void updates.request(userName, mode);
      return () => updates.release(userName);
    },
  }));
  updates.subscribe((error) => store.setState({ error }));
  return store;
}
