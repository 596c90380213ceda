import type { LatLon } from '@/core/geo/coordinates';
import type { PermissionStatus } from '@/core/platform/common';

import type { DeviceOutputs } from '../fakes/device-outputs';

/** One instant of a track: a fix, and the pressure measured with it. */
export interface SimulatedSample extends LatLon {
  readonly timeMs: number;
  readonly altitudeMslM: number | null;
  /** Default: no pressure sample. */
  readonly pressureHpa?: number | null;
  /** Default: 5. */
  readonly accuracyM?: number | null;
  /** Default: not reported. */
  readonly speedMps?: number | null;
  /** Default: not reported. */
  readonly courseDeg?: number | null;
}

export interface SimulatedPosition extends LatLon {
  readonly altitudeMslM: number;
}

export interface SimulatedMovement {
  readonly durationS: number;
  /** Default: 0. */
  readonly speedMps?: number;
  /** Default: 90. */
  readonly courseDeg?: number;
  /** Default: 0. */
  readonly climbMps?: number;
}

export interface PlaybackOptions {
  /** Simulated seconds per real second. Default: as fast as the app can process the samples. */
  readonly timeScale?: number;
}

export interface FlightOptions extends PlaybackOptions {
  /**
   * Resolves after this many simulated seconds, while the flight continues in real time. Default:
   * resolves after the landing.
   */
  readonly durationS?: number;
}

export type PermissionName = 'location' | 'microphone' | 'notifications';

export interface SimulatedFile {
  readonly name: string;
  readonly base64: string;
}

/**
 * Drives the simulated device. Arguments and results are serializable, for `page.evaluate`.
 *
 * Between commands the device holds its position and reports it once per real second, as a phone
 * at rest does. The app's clock follows the samples, so it runs ahead of real time after a fast
 * playback. A new playback command ends the one in progress. Position,
 * clock, permissions and switches survive a reload.
 */
export interface SimulatorControls {
  /** Jumps to `position`. The device starts at the launch site, 47.80 N 11.20 E, 600 m MSL. */
  place(position: SimulatedPosition): void;
  /** Moves in a straight line, with one fix and one pressure sample per simulated second. */
  move(movement: SimulatedMovement, options?: PlaybackOptions): Promise<void>;
  /**
   * Flies the scripted flight of about 40 minutes from the current position: takeoff, level
   * changes, landing and 90 s at rest. Continues a scripted flight in progress.
   */
  fly(options?: FlightOptions): Promise<void>;
  /**
   * Delivers `samples`, shifted so that the first one follows the app's current time. Resolves to
   * the shift in milliseconds, a whole number of seconds. Call `place` with the first position
   * before recording starts, or the recorder sees a jump.
   */
  feed(samples: readonly SimulatedSample[], options?: PlaybackOptions): Promise<number>;
  /** Like `feed`, for CSV text with `epoch_s,lat,lon,gps_altitude_m,pressure_altitude_m`. */
  replayCsv(csvText: string, options?: PlaybackOptions): Promise<number>;
  /** Jumps to the position and pressure of the first row of `csvText`. */
  placeAtCsvStart(csvText: string): void;
  /** Ends the playback in progress. */
  stop(): void;
  /** Advances the app's clock without delivering a sample. */
  advanceClock(durationMs: number): void;
  /** Sets the app's clock to real time plus `offsetMs`. Reload afterwards if it moves back. */
  setClockOffset(offsetMs: number): void;
  getNowMs(): number;
  getPosition(): SimulatedPosition;

  /** An `undetermined` permission becomes `granted` when the app requests it. */
  setPermission(name: PermissionName, status: PermissionStatus): void;
  /** While false, no fix is delivered. */
  setGpsEnabled(isEnabled: boolean): void;
  setBarometerEnabled(isEnabled: boolean): void;
  /** While false, the network state is offline and API, download and tile requests fail. */
  setOnline(isOnline: boolean): void;
  setForeground(isForeground: boolean): void;
  /** While true, file writes, downloads, and SQL inserts and updates fail. */
  setDiskFull(isFull: boolean): void;
  /** The result of the next document picker, which otherwise opens the browser's file dialog. */
  setPickedFiles(files: readonly SimulatedFile[]): void;

  getOutputs(): DeviceOutputs;
  /** Resolves once every change to databases and files has reached the browser's storage. */
  flushStorage(): Promise<void>;
}

declare global {
  interface Window {
    crownlineSimulator: SimulatorControls;
  }
}
