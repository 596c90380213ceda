import type { DetectionIn, DetectionStep } from './detection-state';
import { type EvidenceContext, findFlightEvidenceMs } from './flight-evidence';
import { findSampleIndex, listPointsSince } from './motion-history';
import {
  findMovementStartMs,
  hasTakeoffClimb,
  hasTakeoffSpeed,
  TAKEOFF_DURATION_MS,
} from './takeoff-conditions';

function findSustainedMovementMs(
  armed: DetectionIn<'armed'>,
  { history, sample }: EvidenceContext
): number | null {
  if (armed.isAfterDrive) return null;
  const isMet = hasTakeoffSpeed(history, sample) || hasTakeoffClimb(history, sample);
  return isMet ? sample.timeMs - TAKEOFF_DURATION_MS / 2 : null;
}

export function detectTakeoff(
  armed: DetectionIn<'armed'>,
  context: EvidenceContext
): DetectionStep {
  const { history, sample } = context;
  const evidenceMs = findFlightEvidenceMs(context, armed.earliestTakeoffMs);
  const movingAtMs = evidenceMs ?? findSustainedMovementMs(armed, context);
  if (movingAtMs === null) return { detection: armed, events: [] };

  const takeoffAtMs = findMovementStartMs(history, movingAtMs, armed.earliestTakeoffMs);
  if (sample.timeMs - takeoffAtMs < TAKEOFF_DURATION_MS) return { detection: armed, events: [] };

  const { gpsAltitudeM, pressureAltitudeM } =
    history.samples[findSampleIndex(history.samples, takeoffAtMs)] ?? sample;
  return {
    detection: {
      phase: 'airborne',
      takeoffAtMs,
      takeoffAltitudes: { gpsAltitudeM, pressureAltitudeM },
      hasClimbed: evidenceMs !== null,
      lastFixAtMs: sample.timeMs,
      movedUntilMs: sample.timeMs,
      rest: null,
    },
    events: [{ type: 'flightStarted', takeoffAtMs, points: listPointsSince(history, takeoffAtMs) }],
  };
}

/** After a landing only a balloon's movement continues the flight; a walk or a drive does not. */
export function detectLiftoff(
  landed: DetectionIn<'landed'>,
  context: EvidenceContext
): DetectionStep {
  const { history, sample } = context;
  const evidenceMs = findFlightEvidenceMs(context, landed.landingAtMs);
  if (evidenceMs === null) return { detection: landed, events: [] };

  const liftoffAtMs = findMovementStartMs(history, evidenceMs, landed.landingAtMs);
  const points = listPointsSince(history, Math.max(liftoffAtMs, landed.detectedAtMs + 1));
  return {
    detection: {
      phase: 'airborne',
      takeoffAtMs: landed.takeoffAtMs,
      takeoffAltitudes: landed.takeoffAltitudes,
      hasClimbed: true,
      lastFixAtMs: sample.timeMs,
      movedUntilMs: sample.timeMs,
      rest: null,
    },
    events: [{ type: 'flightContinued', liftoffAtMs, points }],
  };
}
