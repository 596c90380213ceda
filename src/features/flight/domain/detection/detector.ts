import { createLandedEvent, detectLanding, findLandingTimeMs } from './detect-landing';
import { detectLiftoff, detectTakeoff } from './detect-takeoff';
import {
  type Detection,
  type DetectionEvent,
  type DetectionStep,
  IDLE_DETECTION,
} from './detection-state';
import type { EvidenceContext } from './flight-evidence';
import {
  appendMotionSample,
  EMPTY_MOTION_HISTORY,
  type MotionHistory,
  type MotionSample,
} from './motion-history';
import { isVehicleManoeuvre } from './vehicle-manoeuvre';

/** How long after a landing a new liftoff continues the flight. */
const LISTENING_DURATION_MS = 3_600_000;

/** Within the error of terrain data and GPS, a vehicle is on the ground. */
const MAX_DRIVING_AGL_M = 20;

export interface Detector {
  readonly detection: Detection;
  readonly history: MotionHistory;
  readonly manoeuvredAtMs: number | null;
}

export interface DetectorStep {
  readonly detector: Detector;
  readonly events: readonly DetectionEvent[];
}

export function createDetector(detection: Detection = IDLE_DETECTION): Detector {
  return { detection, history: EMPTY_MOTION_HISTORY, manoeuvredAtMs: null };
}

/** Starts to watch for a takeoff. After a landing, that takeoff begins a new flight. */
export function armDetector(detector: Detector): DetectorStep {
  const { phase } = detector.detection;
  if (phase === 'armed' || phase === 'airborne') return { detector, events: [] };
  const armed = createDetector({ phase: 'armed', earliestTakeoffMs: 0, isAfterDrive: false });
  return { detector: armed, events: [] };
}

/** Ends the recording, and with it a flight that is still airborne. */
export function stopDetector(detector: Detector): DetectorStep {
  const { detection } = detector;
  if (detection.phase === 'idle') return { detector, events: [] };
  const events: DetectionEvent[] =
    detection.phase === 'airborne'
      ? [createLandedEvent(detection, findLandingTimeMs(detection), 'stopped')]
      : [];
  events.push({ type: 'listeningEnded', cause: 'stopped' });
  return { detector: createDetector(), events };
}

/** Ends the listening time after a landing once it has passed. */
export function expireListening(detector: Detector, timeMs: number): DetectorStep {
  const { detection } = detector;
  return detection.phase === 'landed' && timeMs - detection.detectedAtMs >= LISTENING_DURATION_MS
    ? { detector: createDetector(), events: [{ type: 'listeningEnded', cause: 'timeout' }] }
    : { detector, events: [] };
}

/** Whether the recorded movement is a vehicle's: it has manoeuvred, and never left the terrain. */
export function isDriving({ detection, history, manoeuvredAtMs }: Detector): boolean {
  if (detection.phase !== 'airborne' || detection.hasClimbed || manoeuvredAtMs === null)
    return false;
  const aglM = history.samples[history.samples.length - 1]?.lowestAglM ?? Infinity;
  return manoeuvredAtMs >= detection.takeoffAtMs && aglM <= MAX_DRIVING_AGL_M;
}

function detectTransition(
  detection: Exclude<Detection, { phase: 'idle' }>,
  context: EvidenceContext
): DetectionStep {
  switch (detection.phase) {
    case 'armed':
      return detectTakeoff(detection, context);
    case 'landed':
      return detectLiftoff(detection, context);
    case 'airborne': {
      const { point } = context.sample;
      const step = detectLanding(detection, context);
      return point ? { ...step, events: [{ type: 'trackPoint', point }, ...step.events] } : step;
    }
  }
}

export function detectFlightPhase(detector: Detector, sample: MotionSample): DetectorStep {
  if (detector.detection.phase === 'idle') return { detector, events: [] };
  const history = appendMotionSample(detector.history, sample);
  const manoeuvredAtMs = isVehicleManoeuvre(history, sample.timeMs)
    ? sample.timeMs
    : detector.manoeuvredAtMs;
  const context = { history, sample, manoeuvredAtMs };
  const { detection, events } = detectTransition(detector.detection, context);
  return { detector: { detection, history, manoeuvredAtMs }, events };
}
