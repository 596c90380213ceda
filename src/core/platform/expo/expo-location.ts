import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { errAsync, okAsync, type ResultAsync } from 'neverthrow';
import { AppState, Platform } from 'react-native';

import { type AppError, createAppError } from '@/core/errors/app-error';

import type { PermissionStatus } from '../common';
import { createEmitter } from '../emitter';
import type { BackgroundNotice, LocationFix, LocationService } from '../location';
import { type AltitudeDatum, toLocationFix } from './location-fix';
import { callNative } from './native-call';
import { createSerialQueue } from './serial-queue';

const TASK_NAME = 'crownline-location';

/** A fix older than the last one by less than this is a repeat; by more, the clock was reset. */
const MAX_REPEAT_AGE_MS = 10 * 60_000;

const UPDATE_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

function createTaskOptions({ title, body }: BackgroundNotice): Location.LocationTaskOptions {
  return {
    ...UPDATE_OPTIONS,
    activityType: Location.ActivityType.Airborne,
    // The native default is true, which would end the updates of a slowly drifting balloon.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: title, notificationBody: body },
  };
}

/** An approximate position is kilometres off and its fixes are dropped, so it counts as denied. */
function toPermissionStatus(response: Location.LocationPermissionResponse): PermissionStatus {
  const { granted, status, ios, android } = response;
  const isApproximate = ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
  return granted && isApproximate ? 'denied' : status;
}

async function getPermission(): Promise<PermissionStatus> {
  return toPermissionStatus(await Location.getForegroundPermissionsAsync());
}

/**
 * In the background, Android runs timers only while a task is in progress. Waiting for one timer
 * lets every overdue retry and timeout fire. A delay of 0 would bypass the timer queue.
 */
function waitForDueTimers(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 1));
}

function requirePermission(): ResultAsync<void, AppError> {
  return callNative('unexpected', 'reading the location permission', getPermission).andThen(
    (status) =>
      status === 'granted'
        ? okAsync()
        : errAsync(createAppError('permissionDenied', `location permission is ${status}`))
  );
}

function startTask(notice: BackgroundNotice): ResultAsync<void, AppError> {
  return callNative('unavailable', 'starting background location updates', async () => {
    // Android refuses to start from the background, where a task of an earlier launch still runs.
    const isBackground = AppState.currentState === 'background';
    if (isBackground && (await Location.hasStartedLocationUpdatesAsync(TASK_NAME))) return;
    // With location switched off, Android reports success and never delivers a fix.
    if (!(await Location.hasServicesEnabledAsync())) throw new Error('location services are off');
    await Location.startLocationUpdatesAsync(TASK_NAME, createTaskOptions(notice));
  });
}

function stopTask(): ResultAsync<void, AppError> {
  return callNative('unexpected', 'stopping background location updates', async () => {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  });
}

/**
 * Defines the background task, so it must run while the entry module is evaluated: the system can
 * launch the app for a fix without mounting any component.
 */
export function createExpoLocation(): LocationService {
  const { subscribe, emit } = createEmitter<LocationFix>();
  // Contrary to its types, the iOS watcher reports MSL; every other source reports the ellipsoid.
  const watcherDatum: AltitudeDatum = Platform.OS === 'ios' ? 'msl' : 'ellipsoid';
  let lastTimeMs = -Infinity;
  let watcher: ResultAsync<Location.LocationSubscription, AppError> | null = null;
  const enqueueTaskChange = createSerialQueue();

  /** The watcher and the task report the same fixes while both run. */
  function deliverOnce(location: Location.LocationObject, datum: AltitudeDatum): void {
    const fix = toLocationFix(location, datum);
    const ageMs = lastTimeMs - fix.timeMs;
    if (ageMs >= 0 && ageMs < MAX_REPEAT_AGE_MS) return;
    lastTimeMs = fix.timeMs;
    emit(fix);
  }

  function startWatcher(): ResultAsync<Location.LocationSubscription, AppError> {
    const startedWatcher = requirePermission()
      .andThen(() =>
        callNative('unavailable', 'starting foreground location updates', () =>
          Location.watchPositionAsync(UPDATE_OPTIONS, (location) =>
            deliverOnce(location, watcherDatum)
          )
        )
      )
      .orTee(() => {
        if (watcher === startedWatcher) watcher = null;
      });
    return startedWatcher;
  }

  TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(
    TASK_NAME,
    async ({ data }) => {
      const locations = [...(data?.locations ?? [])].sort((a, b) => a.timestamp - b.timestamp);
      locations.forEach((location) => deliverOnce(location, 'ellipsoid'));
      if (Platform.OS === 'android') await waitForDueTimers();
    }
  );

  return {
    subscribe,
    getPermission,
    requestPermission: async () =>
      toPermissionStatus(await Location.requestForegroundPermissionsAsync()),
    startForegroundUpdates: () => {
      watcher ??= startWatcher();
      return watcher.map(() => undefined);
    },
    stopForegroundUpdates: () => {
      void watcher?.map((subscription) => subscription.remove());
      watcher = null;
    },
    startBackgroundUpdates: (notice) =>
      enqueueTaskChange(() => requirePermission().andThen(() => startTask(notice))),
    stopBackgroundUpdates: () => enqueueTaskChange(stopTask),
  };
}
