import type { Clock } from '@/core/platform/clock';
import { createEmitter } from '@/core/platform/emitter';
import type { FlightRepository } from '@/features/flight/domain/flight-repository';
import { STORAGE_FAILURE_WARNING } from '@/features/warnings/domain/warning';
import { FALLBACK_QNH } from '@/features/weather/domain/qnh/qnh';

import { applyFlightEvents } from './apply-flight-events';
import { createCheckpoint } from './computer/flight-computer-state';
import type { FlightComputerInputs, FlightSample } from './computer/flight-computer-types';
import { processSample } from './computer/process-sample';
import { createFlightWriter } from './flight-writer';
import type {
  InputProvider,
  Recorder,
  RecorderEvent,
  RecorderSnapshot,
  RecorderUpdate,
} from './recorder-types';
import type { RecordedPoint, RecordingRepository } from './recording-repository';
import { restoreRecording } from './restore-recording';

interface Dependencies {
  readonly recordings: RecordingRepository;
  readonly flights: FlightRepository;
  readonly inputProviders: readonly InputProvider[];
  readonly clock: Clock;
  readonly createId: () => string;
}

function readInputs(
  providers: readonly InputProvider[],
  snapshot: RecorderSnapshot,
  isStorageFailing: boolean
): FlightComputerInputs {
  const provided = providers.map((provide) => provide(snapshot));
  const externalWarnings = provided.flatMap((inputs) => inputs.externalWarnings ?? []);
  if (isStorageFailing) externalWarnings.push(STORAGE_FAILURE_WARNING);
  const defaults = { qnh: FALLBACK_QNH, getTerrainElevationM: () => null, forecastWind: null };
  return Object.assign(defaults, ...provided, { externalWarnings });
}

/** Resumes the previous process's recording, if there was one, before it returns. */
export function createRecorder(dependencies: Dependencies): Recorder {
  const { recordings, flights, inputProviders, clock, createId } = dependencies;
  const updates = createEmitter<RecorderUpdate>();
  const writer = createFlightWriter(recordings, flights);
  const { isExpired, ...restored } = restoreRecording(recordings, flights, clock.nowMs());
  let snapshot: RecorderSnapshot = restored;
  let releaseHold: (() => void) | null = null;

  /** The hold ends before the landing is saved, so the save builds on other devices' edits. */
  function updateHold({ computer, session }: RecorderSnapshot): void {
    if (computer.phase === 'airborne' && session.flight) {
      releaseHold ??= flights.holdRemoteEdits([session.flight.id]);
    } else {
      releaseHold?.();
      releaseHold = null;
    }
  }

  function persist(points: readonly RecordedPoint[], isUrgent: boolean): RecorderEvent[] {
    const { session, computer } = snapshot;
    const checkpoint = { savedAtMs: clock.nowMs(), session, computer: createCheckpoint(computer) };
    const isWritten = writer.write(points, checkpoint, isUrgent);
    if (!isWritten || session.unsavedFlights.length === 0) return [];
    snapshot = { ...snapshot, session: { ...session, unsavedFlights: [] } };
    return session.unsavedFlights.map(({ id }) => ({ type: 'flightSaved', flightId: id }));
  }

  function process(sample: FlightSample): void {
    const previous = snapshot;
    const inputs = readInputs(inputProviders, previous, writer.isFailing());
    const step = processSample(previous.computer, sample, inputs);
    const { points, ...progress } = applyFlightEvents(previous, step, createId);
    snapshot = { ...progress, computer: step.state };
    updateHold(snapshot);

    const isCommand = !['fix', 'pressure', 'tick'].includes(sample.type);
    const needsWrite =
      isCommand ||
      step.events.length > 0 ||
      writer.isFailing() ||
      progress.session.unsavedFlights.length > 0;
    const events = [...step.events, ...(needsWrite ? persist(points, isCommand) : [])];
    const flightId = (progress.session.flight ?? previous.session.flight)?.id ?? null;
    updates.emit({ ...snapshot, sample, events, flightId });
  }

  const tick = () => process({ type: 'tick', timeMs: clock.nowMs() });

  function stop(): void {
    process({ type: 'stop', timeMs: clock.nowMs() });
    // The input providers see the stop with the next sample, and the sensors may be off by then.
    tick();
  }

  if (isExpired) stop();
  else tick();

  return {
    getSnapshot: () => snapshot,
    process,
    arm(balloonId) {
      if (snapshot.computer.phase === 'airborne') return;
      snapshot = { ...snapshot, session: { ...snapshot.session, balloonId } };
      process({ type: 'arm', timeMs: clock.nowMs() });
    },
    stop,
    acknowledgeWarning: (warningId) =>
      process({ type: 'acknowledgeWarning', timeMs: clock.nowMs(), warningId }),
    hasUnsavedData: writer.isFailing,
    subscribe: updates.subscribe,
  };
}
