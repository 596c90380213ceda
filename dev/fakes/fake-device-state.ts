import type { AppStateService } from '@/core/platform/app-state';
import type { PermissionStatus } from '@/core/platform/common';
import { createObservable, type Observable } from '@/core/platform/emitter';
import type { NetworkService } from '@/core/platform/network';

export interface FakeAppState extends AppStateService {
  setForeground(isForeground: boolean): void;
}

export function createFakeAppState(): FakeAppState {
  const { get, set, subscribe } = createObservable(true);
  return { isForeground: get, setForeground: set, subscribe };
}

export interface FakeNetwork extends NetworkService {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const { get, set, subscribe } = createObservable(true);
  return { isOnline: get, setOnline: set, subscribe };
}

export interface FakePermission {
  readonly permission: Observable<PermissionStatus>;
  getPermission(): Promise<PermissionStatus>;
  /** Grants an `undetermined` permission, and leaves a `denied` one denied. */
  requestPermission(): Promise<PermissionStatus>;
}

export function createFakePermission(): FakePermission {
  const permission = createObservable<PermissionStatus>('granted');
  return {
    permission,
    getPermission: () => Promise.resolve(permission.get()),
    requestPermission: () => {
      if (permission.get() === 'undetermined') permission.set('granted');
      return Promise.resolve(permission.get());
    },
  };
}
