import { z } from 'zod';

import {
  type Detection,
  detectionSchema,
} from '@/features/flight/domain/detection/detection-state';
import { createDetector } from '@/features/flight/domain/detection/detector';
import { INITIAL_ESTIMATOR } from '@/features/flight/domain/estimation/estimator';
import { EMPTY_MEASURED_WIND } from '@/features/prediction/domain/measured-wind';
import { NO_LANDING_PREDICTION } from '@/features/prediction/domain/predict-landing';
import { alertRecordSchema, EMPTY_WARNING_LIST } from '@/features/warnings/domain/warning-list';

import { NO_HAZARD_EVALUATION } from './evaluate-hazards';
import type { FlightComputerState } from './flight-computer-types';

/** What survives a restart. Filters rebuild from new fixes, the wind from recorded points. */
export const flightCheckpointSchema = z.object({
  version: z.literal(1),
  detection: detectionSchema,
  alertRecords: z.array(alertRecordSchema),
});
export type FlightCheckpoint = z.infer<typeof flightCheckpointSchema>;

export function summarizeDetection(
  detection: Detection
): Pick<FlightComputerState, 'phase' | 'takeoffAtMs' | 'landingAtMs' | 'hasClimbed'> {
  const { phase } = detection;
  return {
    phase,
    takeoffAtMs: phase === 'airborne' || phase === 'landed' ? detection.takeoffAtMs : null,
    landingAtMs: phase === 'landed' ? detection.landingAtMs : null,
    hasClimbed: phase === 'airborne' ? detection.hasClimbed : phase === 'landed',
  };
}

export function createFlightComputerState(): FlightComputerState {
  const detector = createDetector();
  return {
    timeMs: 0,
    flightState: null,
    ...summarizeDetection(detector.detection),
    warnings: EMPTY_WARNING_LIST,
    measuredWind: EMPTY_MEASURED_WIND,
    landing: NO_LANDING_PREDICTION,
    hazards: NO_HAZARD_EVALUATION,
    estimator: INITIAL_ESTIMATOR,
    detector,
  };
}

/** Returns plain JSON data of a few hundred bytes, small enough to store with every point. */
export function createCheckpoint(state: FlightComputerState): FlightCheckpoint {
  return {
    version: 1,
    detection: state.detector.detection,
    alertRecords: [...state.warnings.records],
  };
}

export function restoreCheckpoint({
  detection,
  alertRecords,
}: FlightCheckpoint): FlightComputerState {
  return {
    ...createFlightComputerState(),
    ...summarizeDetection(detection),
    warnings: { visible: [], records: alertRecords },
    detector: createDetector(detection),
  };
}
