import { measureMotion, measureWindows } from './measure-motion';
import { findSampleIndex, type MotionHistory, type MotionSample } from './motion-history';

const TAKEOFF_SPEED_MPS = 1.5;
const TAKEOFF_CLIMB_MPS = 0.5;
export const TAKEOFF_DURATION_MS = 20_000;
/** Each part of the 20 s must meet the condition, so that one jump of the position is no takeoff. */
const SPEED_WINDOWS = { count: 4, durationMs: TAKEOFF_DURATION_MS / 4 };
/** GPS altitude is noisier than the position, and needs longer windows. */
const CLIMB_WINDOWS = { count: 2, durationMs: TAKEOFF_DURATION_MS / 2 };
/** The GPS position drifts by tens of metres for this long after the first fix. */
const GPS_WARM_UP_MS = 60_000;

const MOVEMENT_WINDOW_MS = 20_000;
const MOVEMENT_STEP_MS = 2_000;
const MOVEMENT_SPEED_MPS = 0.6;
const MOVEMENT_CLIMB_MPS = 0.15;

function isWarmedUp(history: MotionHistory, timeMs: number): boolean {
  return timeMs - history.continuousSinceMs >= GPS_WARM_UP_MS;
}

/**
 * Whether the speed was over 1.5 m/s, in one general direction, for the last 20 s. A position that
 * drifts during the warm-up has no Doppler speed, and its altitude drifts too.
 */
export function hasTakeoffSpeed(history: MotionHistory, sample: MotionSample): boolean {
  const motions = measureWindows(history, sample.timeMs, SPEED_WINDOWS);
  const overall = measureMotion(history, sample.timeMs, TAKEOFF_DURATION_MS);
  if (!motions || !overall) return false;
  if (![overall, ...motions].every(({ speedMps }) => speedMps > TAKEOFF_SPEED_MPS)) return false;
  if (sample.dopplerSpeedMps !== null) return sample.dopplerSpeedMps > TAKEOFF_SPEED_MPS;
  const isLevel = motions.every((motion) => Math.abs(motion.verticalSpeedMps) <= TAKEOFF_CLIMB_MPS);
  return isLevel || overall.isBarometric || isWarmedUp(history, sample.timeMs);
}

/** Whether the vertical speed was over 0.5 m/s for the last 20 s. */
export function hasTakeoffClimb(history: MotionHistory, { timeMs }: MotionSample): boolean {
  const isGpsUsable = isWarmedUp(history, timeMs);
  return (
    measureWindows(history, timeMs, CLIMB_WINDOWS)?.every(
      (motion) =>
        motion.verticalSpeedMps > TAKEOFF_CLIMB_MPS && (motion.isBarometric || isGpsUsable)
    ) ?? false
  );
}

/**
 * Steps back from `movingAtMs`, a time in the movement, and returns the time of the sample at which
 * it began, but none before `earliestMs`.
 */
export function findMovementStartMs(
  history: MotionHistory,
  movingAtMs: number,
  earliestMs: number
): number {
  let startMs = movingAtMs;
  for (; startMs > earliestMs; startMs -= MOVEMENT_STEP_MS) {
    const motion = measureMotion(history, startMs + MOVEMENT_WINDOW_MS / 2, MOVEMENT_WINDOW_MS);
    if (!motion) {
      startMs -= MOVEMENT_WINDOW_MS / 2;
      break;
    }
    const isMoving =
      motion.speedMps > MOVEMENT_SPEED_MPS || motion.verticalSpeedMps > MOVEMENT_CLIMB_MPS;
    if (!isMoving) break;
  }
  const boundedMs = Math.max(startMs, earliestMs, history.continuousSinceMs);
  const nextIndex = findSampleIndex(history.samples, boundedMs - 1) + 1;
  return history.samples[nextIndex]?.timeMs ?? boundedMs;
}
