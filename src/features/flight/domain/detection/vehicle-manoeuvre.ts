import { measureWindows, type Motion } from './measure-motion';
import type { MotionHistory } from './motion-history';

/** A vehicle changes its velocity by this much from one window to the next; a balloon cannot. */
const MIN_VELOCITY_CHANGE_MPS = 5;
const WINDOWS = { count: 3, durationMs: 10_000 };
/** A jump of the GPS position changes the velocity too, but does not keep moving. */
const MIN_DRIVING_SPEED_MPS = 2;

function computeVelocityChangeMps(from: Motion, to: Motion): number {
  return Math.hypot(to.eastMps - from.eastMps, to.northMps - from.northMps);
}

/** Whether the last 30 s show the acceleration, braking or turn of a vehicle. */
export function isVehicleManoeuvre(history: MotionHistory, timeMs: number): boolean {
  const motions = measureWindows(history, timeMs, WINDOWS) ?? [];
  const [first, second, third] = motions;
  if (!first || !second || !third) return false;
  const isDriving = motions.every(
    (motion) => motion.speedMps >= MIN_DRIVING_SPEED_MPS && !motion.hasRepeatedPosition
  );
  const changeMps = Math.max(
    computeVelocityChangeMps(first, second),
    computeVelocityChangeMps(second, third)
  );
  return isDriving && changeMps > MIN_VELOCITY_CHANGE_MPS;
}
