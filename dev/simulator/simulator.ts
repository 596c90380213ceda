import type { Clock } from '@/core/platform/clock';

import {
  createFlightSample,
  createMovementSamples,
  createSample,
  SAMPLE_INTERVAL_MS,
} from './sample-sources';
import { type ScriptedFlight, startScriptedFlight, stepScriptedFlight } from './scripted-flight';
import { LAUNCH_SITE } from './simulated-world';
import type { PlaybackOptions, SimulatedSample, SimulatorControls } from './simulator-controls';

/** A fast playback yields to rendering and I/O after this much real time. */
const TIME_SLICE_MS = 250;

export interface SimulatorState {
  readonly sample: SimulatedSample;
  readonly flight: ScriptedFlight | null;
}

export interface SimulatorOptions {
  readonly clock: Clock;
  /** Must advance `clock` to the sample's time when that lies ahead. */
  readonly deliverSample: (sample: SimulatedSample) => void;
  readonly initialState?: SimulatorState;
}

export interface Simulator extends Pick<
  SimulatorControls,
  'place' | 'move' | 'fly' | 'feed' | 'stop' | 'getPosition'
> {
  /** Jumps to the position and pressure of `sample`. */
  placeAtSample(sample: SimulatedSample): void;
  getState(): SimulatorState;
}

function sleep(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Produces the samples of a simulated device. Between playbacks it runs in real time. */
export function createSimulator({
  clock,
  deliverSample,
  initialState,
}: SimulatorOptions): Simulator {
  let { sample, flight } = initialState ?? { sample: createSample(LAUNCH_SITE, 0), flight: null };
  let playbackId = 0;
  let realTimeTimer = setInterval(deliverRealTimeSample, SAMPLE_INTERVAL_MS);

  const getNextTimeMs = () => Math.max(clock.nowMs(), sample.timeMs + SAMPLE_INTERVAL_MS);
  const getPosition = () => ({
    lat: sample.lat,
    lon: sample.lon,
    altitudeMslM: sample.altitudeMslM ?? LAUNCH_SITE.altitudeMslM,
  });

  function deliverRealTimeSample(): void {
    const timeMs = clock.nowMs();
    flight = flight && stepScriptedFlight(flight);
    sample = flight
      ? createFlightSample(flight, timeMs)
      : { ...sample, timeMs, speedMps: 0, courseDeg: null };
    deliverSample(sample);
  }

  function resumeRealTime(): void {
    playbackId += 1;
    clearInterval(realTimeTimer);
    realTimeTimer = setInterval(deliverRealTimeSample, SAMPLE_INTERVAL_MS);
  }

  function stop(): void {
    flight = null;
    resumeRealTime();
  }

  function placeAtSample(target: SimulatedSample): void {
    stop();
    sample = target;
    deliverRealTimeSample();
  }

  async function playSamples(samples: Iterable<SimulatedSample>, options: PlaybackOptions = {}) {
    const ownId = ++playbackId;
    clearInterval(realTimeTimer);
    const start = { simulatedMs: clock.nowMs(), realMs: Date.now() };
    let sliceEndMs = start.realMs + TIME_SLICE_MS;

    for (const next of samples) {
      const dueMs =
        start.realMs + (next.timeMs - start.simulatedMs) / (options.timeScale ?? Infinity);
      if (dueMs > Date.now() || Date.now() > sliceEndMs) {
        await sleep(Math.max(0, dueMs - Date.now()));
        if (playbackId !== ownId) return;
        sliceEndMs = Date.now() + TIME_SLICE_MS;
      }
      sample = next;
      deliverSample(sample);
    }
    resumeRealTime();
  }

  function* generateFlightSamples(durationS: number): Generator<SimulatedSample> {
    const startTimeMs = getNextTimeMs();
    for (let index = 0; index < durationS && flight; index += 1) {
      flight = stepScriptedFlight(flight);
      if (flight) yield createFlightSample(flight, startTimeMs + index * SAMPLE_INTERVAL_MS);
    }
  }

  return {
    stop,
    placeAtSample,
    getPosition,
    getState: () => ({ sample, flight }),
    place: (position) => placeAtSample(createSample(position, 0)),
    move: (movement, options) => {
      flight = null;
      return playSamples(createMovementSamples(getPosition(), movement, getNextTimeMs()), options);
    },
    fly: (options) => {
      flight ??= startScriptedFlight(getPosition());
      return playSamples(generateFlightSamples(options?.durationS ?? Infinity), options);
    },
    feed: async (samples, options) => {
      flight = null;
      const shiftMs = Math.ceil((getNextTimeMs() - (samples[0]?.timeMs ?? 0)) / 1000) * 1000;
      await playSamples(
        samples.map((original) => ({ ...original, timeMs: original.timeMs + shiftMs })),
        options
      );
      return shiftMs;
    },
  };
}
