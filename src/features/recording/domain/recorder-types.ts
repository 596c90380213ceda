import type { Unsubscribe } from '@/core/platform/common';

import type { RecordingProgress } from './apply-flight-events';
import type {
  FlightComputerInputs,
  FlightComputerState,
  FlightEvent,
  FlightSample,
} from './computer/flight-computer-types';

export interface RecorderSnapshot extends RecordingProgress {
  readonly computer: FlightComputerState;
}

/** `flightSaved` follows `landed` once the logbook has the flight. */
export type RecorderEvent =
  FlightEvent | { readonly type: 'flightSaved'; readonly flightId: string };

/** The result of one sample, reported after it has been committed. */
export interface RecorderUpdate extends RecorderSnapshot {
  readonly sample: FlightSample;
  readonly events: readonly RecorderEvent[];
  /** The flight that the events belong to, even if they have just ended it. */
  readonly flightId: string | null;
}

/** Supplies inputs for the next sample. Later providers override; `externalWarnings` add up. */
export type InputProvider = (snapshot: RecorderSnapshot) => Partial<FlightComputerInputs>;

export interface Recorder {
  getSnapshot(): RecorderSnapshot;
  /** Runs a sensor reading or a tick through the flight computer, and commits the result. */
  readonly process: (sample: FlightSample) => void;
  /** Watches for a takeoff. It changes nothing while airborne. */
  arm(balloonId: string | null): void;
  /** Ends the recording, and saves a flight that is airborne. */
  readonly stop: () => void;
  readonly acknowledgeWarning: (warningId: string) => void;
  /** Whether data waits in memory because storage has failed. */
  hasUnsavedData(): boolean;
  subscribe(listener: (update: RecorderUpdate) => void): Unsubscribe;
}
