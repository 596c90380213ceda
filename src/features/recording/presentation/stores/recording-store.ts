import type { ResultAsync } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { AppError } from '@/core/errors/app-error';
import type { FlightState } from '@/features/flight/domain/estimation/flight-state';
import type { Warning } from '@/features/warnings/domain/warning';

import type { FlightComputerState } from '../../domain/computer/flight-computer-types';
import type { LiveTrack } from '../../domain/live-track';
import type { LocationUpdates } from '../../domain/location-updates';
import type { Recorder, RecorderSnapshot } from '../../domain/recorder-types';
import { startRecording } from '../../domain/start-recording';

/** The barometer reports up to five times a second; displays need one update. */
const MIN_PRESSURE_UPDATE_INTERVAL_MS = 1_000;

interface OpenFlightState {
  readonly flightId: string;
  readonly balloonId: string | null;
  readonly takeoffAtMs: number;
}

export type RecordingState =
  | { readonly phase: 'idle' }
  | { readonly phase: 'armed'; readonly balloonId: string | null }
  | ({ readonly phase: 'airborne' } & OpenFlightState)
  /** The flight is saved, and a new liftoff within 60 minutes continues it. */
  | ({ readonly phase: 'landed'; readonly landingAtMs: number } & OpenFlightState);

export interface RecordingStoreState {
  /** Keeps its identity between fixes. */
  readonly state: RecordingState;
  /** Null until the first fix. It updates in every phase while location updates run. */
  readonly flightState: FlightState | null;
  /** Not acknowledged, most urgent first. */
  readonly warnings: readonly Warning[];
  readonly liveTrack: LiveTrack;
  /** The flight computer's whole output, with the time of the latest sample. */
  readonly computer: FlightComputerState;
  /** Fails with `permissionDenied` without the location permission. */
  readonly start: (options: { readonly balloonId: string | null }) => ResultAsync<void, AppError>;
  readonly stop: () => void;
  readonly acknowledgeWarning: (warningId: string) => void;
}

export type RecordingStore = StoreApi<RecordingStoreState>;

function describeRecording({ computer, session }: RecorderSnapshot): RecordingState {
  if (computer.phase === 'idle') return { phase: 'idle' };
  if (!session.flight) return { phase: 'armed', balloonId: session.balloonId };
  const { id: flightId, balloonId, takeoffAtMs } = session.flight;
  const { landingAtMs } = computer;
  return landingAtMs === null
    ? { phase: 'airborne', flightId, balloonId, takeoffAtMs }
    : { phase: 'landed', flightId, balloonId, takeoffAtMs, landingAtMs };
}

function selectOutputs(snapshot: RecorderSnapshot) {
  const { computer, liveTrack } = snapshot;
  const { flightState, warnings } = computer;
  const state = describeRecording(snapshot);
  return { state, flightState, warnings: warnings.visible, liveTrack, computer };
}

const keepIfEqual = <T>(previous: T, next: T): T => (shallow(previous, next) ? previous : next);

export function createRecordingStore(
  recorder: Recorder,
  locationUpdates: LocationUpdates
): RecordingStore {
  const store = createStore<RecordingStoreState>(() => ({
    ...selectOutputs(recorder.getSnapshot()),
    start: ({ balloonId }) => startRecording(recorder, locationUpdates, balloonId),
    stop: recorder.stop,
    acknowledgeWarning: recorder.acknowledgeWarning,
  }));

  recorder.subscribe(({ sample, events }) => {
    const previous = store.getState();
    const outputs = selectOutputs(recorder.getSnapshot());
    const elapsedMs = Math.abs(outputs.computer.timeMs - previous.computer.timeMs);
    const isRedundant = sample.type === 'pressure' && elapsedMs < MIN_PRESSURE_UPDATE_INTERVAL_MS;
    if (isRedundant && events.length === 0) return;
    store.setState({
      ...outputs,
      state: keepIfEqual(previous.state, outputs.state),
      warnings: keepIfEqual(previous.warnings, outputs.warnings),
    });
  });
  return store;
}
