import { errAsync } from 'neverthrow';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import { createAppError } from '@/core/errors/app-error';
import { createObservable, type Observable } from '@/core/platform/emitter';
import { type FetchBytes, fetchBytes } from '@/core/platform/fetch-bytes';
import type { PlatformServices } from '@/core/platform/platform-services';

import { createDeviceOutputs, type DeviceOutputs } from './device-outputs';
import { createFakeBilling } from './fake-billing';
import { createFakeClock, type FakeClock } from './fake-clock';
import { createFakeDatabaseService, type FakeDatabaseService } from './fake-database';
import {
  createFakeAppState,
  createFakeNetwork,
  type FakeAppState,
  type FakeNetwork,
} from './fake-device-state';
import {
  createFakeDocumentPicker,
  createFakePrint,
  createFakeShare,
  type FakeDocumentPicker,
} from './fake-documents';
import { createFakeFiles } from './fake-files';
import { createFakeNotifications, type FakeNotifications } from './fake-notifications';
import { createFakeOutputServices } from './fake-output-services';
import { createFakeSecureStorage } from './fake-secure-storage';
import {
  createFakeBarometer,
  createFakeLocation,
  type FakeBarometer,
  type FakeLocation,
} from './fake-sensors';
import { createFakeSocketService, type FakeSocketService } from './fake-socket';
import { createFakeMicrophone, createFakeVoicePlayback, type FakeMicrophone } from './fake-voice';

const DEFAULT_START_TIME_MS = Date.UTC(2026, 5, 21, 4, 0, 0);

/** The device state that outlives the app's process. */
export interface FakeStorage {
  readonly databases: Map<string, Uint8Array>;
  readonly files: Map<string, Uint8Array>;
  readonly secrets: Map<string, string>;
}

export interface FakePlatformOptions {
  readonly apiBaseUrl?: string;
  readonly startTimeMs?: number;
  readonly storage?: FakeStorage;
  /** Answers `files.download`. Default: a real HTTP request. */
  readonly fetchBytes?: FetchBytes;
}

export interface FakePlatform extends PlatformServices {
  readonly clock: FakeClock;
  readonly appState: FakeAppState;
  readonly network: FakeNetwork;
  readonly location: FakeLocation;
  readonly barometer: FakeBarometer;
  readonly database: FakeDatabaseService;
  readonly documentPicker: FakeDocumentPicker;
  readonly notifications: FakeNotifications;
  readonly socket: FakeSocketService;
  readonly microphone: FakeMicrophone;
  /** While true, file writes, downloads, and SQL inserts and updates fail. */
  readonly isDiskFull: Observable<boolean>;
  readonly outputs: DeviceOutputs;
  /** Simulates a relaunch: a new platform with this one's stored data and time. */
  restart(): Promise<FakePlatform>;
}

/** An in-memory device: online, in the foreground, and with every permission granted. */
export async function createFakePlatform(options: FakePlatformOptions = {}): Promise<FakePlatform> {
  const storage = options.storage ?? { databases: new Map(), files: new Map(), secrets: new Map() };
  const apiBaseUrl = options.apiBaseUrl ?? 'http://api.invalid';
  const clock = createFakeClock(options.startTimeMs ?? DEFAULT_START_TIME_MS);
  const appState = createFakeAppState();
  const network = createFakeNetwork();
  const isDiskFull = createObservable(false);
  const outputs = createDeviceOutputs();
  const database = createFakeDatabaseService(await initSqlJs(), storage.databases, isDiskFull);
  const files = createFakeFiles(storage.files, isDiskFull, (url, signal) =>
    network.isOnline()
      ? (options.fetchBytes ?? fetchBytes)(url, signal)
      : errAsync(createAppError('offline', 'the fake network is offline'))
  );

  return {
    ...createFakeOutputServices(outputs),
    apiBaseUrl,
    createBilling: createFakeBilling(apiBaseUrl),
    appVersion: '1.0.0',
    clock,
    createId: () => crypto.randomUUID(),
    locale: { languageTag: 'en-DE', regionCode: 'DE' },
    appState,
    network,
    location: createFakeLocation(appState),
    barometer: createFakeBarometer(),
    MapView: () => null,
    database,
    files,
    secureStorage: createFakeSecureStorage(storage.secrets),
    documentPicker: createFakeDocumentPicker(),
    print: createFakePrint(files, outputs),
    share: createFakeShare(files, outputs),
    notifications: createFakeNotifications(outputs),
    socket: createFakeSocketService(),
    microphone: createFakeMicrophone(),
    voicePlayback: createFakeVoicePlayback(outputs),
    isDiskFull,
    outputs,
    restart: () => {
      database.saveSnapshots();
      return createFakePlatform({ ...options, storage, startTimeMs: clock.nowMs() });
    },
  };
}
