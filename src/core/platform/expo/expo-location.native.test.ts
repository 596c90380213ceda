import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import type { LocationFix } from '../location';
import { createExpoLocation } from './expo-location';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual<object>('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
}));

const native = jest.mocked(Location);
const NOTICE = { title: 'Recording', body: 'Crownline is recording your flight.' };
const removeWatcher = jest.fn();

function setPermission(
  status: Location.PermissionStatus,
  details: Pick<Location.LocationPermissionResponse, 'ios' | 'android'> = {}
): void {
  const granted = status === Location.PermissionStatus.GRANTED;
  native.getForegroundPermissionsAsync.mockResolvedValue({
    status,
    granted,
    canAskAgain: true,
    expires: 'never',
    ...details,
  });
}

/** At 0° N 0° E, where EGM96 lies 17.16 m above the ellipsoid. */
function createLocation(timestamp: number): Location.LocationObject {
  const measurements = { altitude: 100, altitudeAccuracy: 4, accuracy: 5, speed: 3, heading: 90 };
  return { timestamp, coords: { latitude: 0, longitude: 0, ...measurements } };
}

function createService() {
  const service = createExpoLocation();
  const fixes: LocationFix[] = [];
  service.subscribe((fix) => fixes.push(fix));
  return { service, fixes };
}

async function runTask(timestamps: number[]): Promise<void> {
  const [taskName, executeTask] = jest.mocked(TaskManager.defineTask).mock.calls[0]!;
  const data = { locations: timestamps.map(createLocation) };
  await executeTask({ data, error: null, executionInfo: { eventId: '1', taskName } });
}

function emitWatcherLocation(timestamp: number): void {
  native.watchPositionAsync.mock.calls[0]?.[1](createLocation(timestamp));
}

beforeEach(() => {
  jest.resetAllMocks();
  setPermission(Location.PermissionStatus.GRANTED);
  native.watchPositionAsync.mockResolvedValue({ remove: removeWatcher });
  native.hasServicesEnabledAsync.mockResolvedValue(true);
});
afterEach(() => jest.restoreAllMocks());

test('the task delivers MSL fixes after a background launch, with no update mode started', async () => {
  const { fixes } = createService();

  await runTask([1000]);

  expect(fixes[0]?.altitudeMslM).toBeCloseTo(82.84, 1);
});

test('the iOS watcher already reports MSL', async () => {
  const { service, fixes } = createService();
  await service.startForegroundUpdates();

  emitWatcherLocation(1000);

  expect(fixes[0]?.altitudeMslM).toBe(100);
});

test('fixes from both modes are delivered once, oldest first', async () => {
  const { service, fixes } = createService();
  await service.startForegroundUpdates();

  emitWatcherLocation(1000);
  await runTask([3000, 1000, 2000]);
  emitWatcherLocation(3000);

  expect(fixes.map(({ timeMs }) => timeMs)).toEqual([1000, 2000, 3000]);
});

test('one fix from the far future does not suppress later fixes', async () => {
  const { fixes } = createService();

  await runTask([86_400_000]);
  await runTask([1000]);

  expect(fixes).toHaveLength(2);
});

test('background updates never pause and run in a foreground service', async () => {
  await createService().service.startBackgroundUpdates(NOTICE);

  expect(native.startLocationUpdatesAsync.mock.calls[0]?.[1]).toMatchObject({
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: 'Recording' },
  });
});

test('stopping a watcher that is still starting removes it', async () => {
  const { service } = createService();

  const start = service.startForegroundUpdates();
  service.stopForegroundUpdates();
  await start;

  expect(removeWatcher).toHaveBeenCalledTimes(1);
});

test('a denied permission is the error permissionDenied', async () => {
  setPermission(Location.PermissionStatus.DENIED);

  const result = await createService().service.startBackgroundUpdates(NOTICE);

  expect(result._unsafeUnwrapErr().kind).toBe('permissionDenied');
});

test('foreground updates start once a denied permission is granted', async () => {
  const { service } = createService();
  setPermission(Location.PermissionStatus.DENIED);
  await service.startForegroundUpdates();

  setPermission(Location.PermissionStatus.GRANTED);

  expect((await service.startForegroundUpdates()).isOk()).toBe(true);
});

test.each([
  [{ ios: { scope: 'whenInUse', accuracy: 'reduced' } }, 'denied'],
  [{ ios: { scope: 'whenInUse', accuracy: 'full' } }, 'granted'],
  [{ android: { accuracy: 'coarse' } }, 'denied'],
  [{ android: { accuracy: 'fine' } }, 'granted'],
] as const)('a permission granted with %j is %s', async (details, expected) => {
  setPermission(Location.PermissionStatus.GRANTED, details);

  expect(await createService().service.getPermission()).toBe(expected);
});

test('background updates are unavailable while location services are off', async () => {
  native.hasServicesEnabledAsync.mockResolvedValue(false);

  const result = await createService().service.startBackgroundUpdates(NOTICE);

  expect(result._unsafeUnwrapErr().kind).toBe('unavailable');
});

test('the Android task ends only after due timers have fired', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  createService();
  const retrySync = jest.fn();
  setTimeout(retrySync, 1);

  await runTask([1000]);

  expect(retrySync).toHaveBeenCalled();
});
