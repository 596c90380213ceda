import { createMotionSample } from '@/features/flight/domain/detection/create-motion-sample';
import {
  armDetector,
  detectFlightPhase,
  type DetectorStep,
  expireListening,
  isDriving,
  stopDetector,
} from '@/features/flight/domain/detection/detector';
import { estimateFlightState } from '@/features/flight/domain/estimation/estimate-flight-state';
import {
  applyFix,
  applyPressure,
  type Estimator,
  type FixOutcome,
} from '@/features/flight/domain/estimation/estimator';
import type { FlightState } from '@/features/flight/domain/estimation/flight-state';
import { acknowledgeWarning, updateWarningList } from '@/features/warnings/domain/warning-list';

import { evaluateGas } from './evaluate-gas';
import { evaluateHazards } from './evaluate-hazards';
import { evaluateSystemWarnings } from './evaluate-system-warnings';
import { summarizeDetection } from './flight-computer-state';
import type {
  FlightComputerInputs,
  FlightComputerState,
  FlightComputerStep,
  FlightSample,
} from './flight-computer-types';
import { runPrediction } from './run-prediction';

interface Estimate {
  readonly estimator: Estimator;
  readonly flightState: FlightState | null;
  /** Null unless the sample is a fix. */
  readonly fixOutcome: FixOutcome | null;
}

function getSampleTimeMs(sample: FlightSample): number {
  return sample.type === 'fix' ? sample.fix.timeMs : sample.timeMs;
}

function applyReading(state: FlightComputerState, sample: FlightSample) {
  if (sample.type === 'fix') {
    return applyFix(state.estimator, sample.fix, state.flightState?.altitudeAglM ?? null);
  }
  const estimator =
    sample.type === 'pressure'
      ? applyPressure(state.estimator, sample.timeMs, sample.pressureHpa)
      : state.estimator;
  return { estimator, outcome: null };
}

function runEstimation(
  state: FlightComputerState,
  sample: FlightSample,
  { qnh, getTerrainElevationM }: FlightComputerInputs
): Estimate {
  const { estimator, outcome } = applyReading(state, sample);
  const flightState = estimateFlightState(estimator, getSampleTimeMs(sample), {
    qnhHpa: qnh.hpa,
    isQnhFallback: qnh.source === 'fallback',
    getTerrainElevationM,
  });
  return { estimator, flightState, fixOutcome: outcome };
}

function runDetection(
  { detector }: FlightComputerState,
  sample: FlightSample,
  { flightState, fixOutcome }: Estimate
): DetectorStep {
  if (sample.type === 'arm') return armDetector(detector);
  if (sample.type === 'stop') return stopDetector(detector);
  const expiry = expireListening(detector, getSampleTimeMs(sample));
  const isUsableFix = sample.type === 'fix' && flightState !== null && fixOutcome !== 'dropped';
  if (!isUsableFix || expiry.events.length > 0) return expiry;
  return detectFlightPhase(detector, createMotionSample(sample.fix, flightState));
}

/**
 * Runs one sample through every stage of the flight computer. It is pure: time comes from the
 * samples alone, and the cost does not depend on the length of the flight.
 */
export function processSample(
  state: FlightComputerState,
  sample: FlightSample,
  inputs: FlightComputerInputs
): FlightComputerStep {
  const timeMs = getSampleTimeMs(sample);
  const estimate = runEstimation(state, sample, inputs);
  const { estimator, flightState } = estimate;
  const { detector, events } = runDetection(state, sample, estimate);
  const summary = summarizeDetection(detector.detection);
  const isAirborne = summary.phase === 'airborne';
  const prediction = runPrediction(state, { timeMs, flightState, isAirborne, events }, inputs);
  const isFix = sample.type === 'fix';
  const hazards = evaluateHazards(
    state.hazards,
    { timeMs, flightState, isAirborne: isAirborne && !isDriving(detector), isFix },
    inputs
  );

  const conditions = [
    ...hazards.warnings,
    ...evaluateGas(inputs.gas, detector.detection, timeMs),
    ...evaluateSystemWarnings(detector.detection, inputs.qnh, timeMs),
    ...(inputs.externalWarnings ?? []),
  ];
  const { list: warnings, raised } = updateWarningList(
    sample.type === 'acknowledgeWarning'
      ? acknowledgeWarning(state.warnings, sample.warningId)
      : state.warnings,
    conditions,
    { timeMs, isAirborne }
  );

  return {
    state: {
      timeMs,
      flightState,
      ...summary,
      ...prediction,
      warnings,
      hazards,
      estimator,
      detector,
    },
    events: [...events, ...raised.map((item) => ({ type: 'warningRaised' as const, ...item }))],
  };
}
