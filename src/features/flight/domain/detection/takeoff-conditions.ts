import { measureMotion, measureWindows } from './measure-motion';
import {
  findSampleIndex,
  isWarmedUp,
  type MotionHistory,
  type MotionSample,
} from './motion-history';

const TAKEOFF_SPEED_MPS = 1.5;
const TAKEOFF_CLIMB_MPS = 0.5;
export const TAKEOFF_DURATION_MS = 20_000;
/** Each part of the 20 s must meet the condition, so that one jump of the position is no takeoff. */
const TAKEOFF_WINDOWS = { count: 4, durationMs: TAKEOFF_DURATION_MS / 4 };

const MOVEMENT_WINDOW_MS = 20_000;
const MOVEMENT_STEP_MS = 2_000;
const MOVEMENT_SPEED_MPS = 0.6;
const MOVEMENT_CLIMB_MPS = 0.15;
const STALE_LOOKBACK_MS = 90_000;
const STALE_LOOKBACK_SPEED_MPS = 1;

/**
 * Whether the speed was over 1.5 m/s, in one general direction, for the last 20 s. A position that
 * drifts during the warm-up has no Doppler speed, and its altitude drifts too.
 */
export function hasTakeoffSpeed(history: MotionHistory, sample: MotionSample): boolean {
  const overall = measureMotion(history, sample.timeMs, TAKEOFF_DURATION_MS);
  if (!overall || overall.speedMps <= TAKEOFF_SPEED_MPS) return false;
  const motions = measureWindows(history, sample.timeMs, TAKEOFF_WINDOWS);
  if (!motions?.every(({ speedMps }) => speedMps > TAKEOFF_SPEED_MPS)) return false;
  if (sample.dopplerSpeedMps !== null) return sample.dopplerSpeedMps > TAKEOFF_SPEED_MPS;
  const isLevel = motions.every((motion) => Math.abs(motion.verticalSpeedMps) <= TAKEOFF_CLIMB_MPS);
  return isLevel || overall.isBarometric || isWarmedUp(history, sample.timeMs);
}

/** Whether the vertical speed was over 0.5 m/s for the last 20 s. */
export function hasTakeoffClimb(history: MotionHistory, { timeMs }: MotionSample): boolean {
  const isGpsUsable = isWarmedUp(history, timeMs);
  return (
    measureWindows(history, timeMs, TAKEOFF_WINDOWS)?.every(
      (motion) =>
        motion.verticalSpeedMps > TAKEOFF_CLIMB_MPS && (motion.isBarometric || isGpsUsable)
    ) ?? false
  );
}

/** A position that repeats between two fast movements is a stale fix, not a stop. */
function wasFastBefore(history: MotionHistory, timeMs: number): boolean {
  const motion = measureMotion(history, timeMs, STALE_LOOKBACK_MS);
  return motion !== null && motion.speedMps > STALE_LOOKBACK_SPEED_MPS;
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
    if (!isMoving && !(motion.hasRepeatedPosition && wasFastBefore(history, startMs))) break;
  }
  const boundedMs = Math.max(startMs, earliestMs, history.continuousSinceMs);
  const nextIndex = findSampleIndex(history.samples, boundedMs - 1) + 1;
  return history.samples[nextIndex]?.timeMs ?? boundedMs;
}
