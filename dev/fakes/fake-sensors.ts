import { errAsync, okAsync, type ResultAsync } from 'neverthrow';

import { type AppError, createAppError } from '@/core/errors/app-error';
import type { AppStateService } from '@/core/platform/app-state';
import type { BarometerService, PressureSample } from '@/core/platform/barometer';
import { createEmitter } from '@/core/platform/emitter';
import type { LocationFix, LocationService } from '@/core/platform/location';

import { createFakePermission, type FakePermission } from './fake-device-state';

type UpdateMode = 'foreground' | 'background';

export interface FakeLocation extends LocationService, FakePermission {
  /** Delivers `fix` only if a phone would: with permission, and in a running update mode. */
  emitFix(fix: LocationFix): void;
  isRunning(mode: UpdateMode): boolean;
}

export function createFakeLocation(appState: AppStateService): FakeLocation {
  const { subscribe, emit } = createEmitter<LocationFix>();
  const fakePermission = createFakePermission();
  const runningModes = new Set<UpdateMode>();
  const isGranted = () => fakePermission.permission.get() === 'granted';

  function startUpdates(mode: UpdateMode): ResultAsync<void, AppError> {
    if (!isGranted()) {
      return errAsync(createAppError('permissionDenied', 'location permission is not granted'));
    }
    runningModes.add(mode);
    return okAsync();
  }

  return {
    ...fakePermission,
    subscribe,
    startForegroundUpdates: () => startUpdates('foreground'),
    stopForegroundUpdates: () => runningModes.delete('foreground'),
    startBackgroundUpdates: () => startUpdates('background'),
    stopBackgroundUpdates: () => {
      runningModes.delete('background');
      return okAsync();
    },
    isRunning: (mode) => runningModes.has(mode),
    emitFix: (fix) => {
      const isReceiving =
        runningModes.has('background') ||
        (runningModes.has('foreground') && appState.isForeground());
      if (isGranted() && isReceiving) emit(fix);
    },
  };
}

export interface FakeBarometer extends BarometerService {
  emitSample(sample: PressureSample): void;
}

export function createFakeBarometer(): FakeBarometer {
  const { subscribe, emit } = createEmitter<PressureSample>();
  return { subscribe, emitSample: emit };
}
