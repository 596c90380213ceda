import { createVelocity, type Velocity } from '@/core/geo/local-projection';
import { clamp } from '@/core/math/clamp';

import type { SimulatedPosition } from './simulator-controls';

// The dev server generates the same launch site and weather; change both together.

export const LAUNCH_SITE: SimulatedPosition = { lat: 47.8, lon: 11.2, altitudeMslM: 600 };
export const SIMULATED_QNH_HPA = 1013.25;

const SURFACE_WIND = { fromDeg: 240, speedMps: 2.5 };
const UPPER_WIND = { fromDeg: 300, speedMps: 9, heightM: 1500 };

/** The wind veers and strengthens linearly with the height above the launch site. */
export function computeWindVelocity(altitudeMslM: number): Velocity {
  const fraction = clamp((altitudeMslM - LAUNCH_SITE.altitudeMslM) / UPPER_WIND.heightM, 0, 1);
  const fromDeg = SURFACE_WIND.fromDeg + fraction * (UPPER_WIND.fromDeg - SURFACE_WIND.fromDeg);
  const speedMps = SURFACE_WIND.speedMps + fraction * (UPPER_WIND.speedMps - SURFACE_WIND.speedMps);
  return createVelocity(fromDeg + 180, speedMps);
}
