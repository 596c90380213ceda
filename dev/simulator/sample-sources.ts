import { computePressureHpa } from '@/core/atmosphere/standard-atmosphere';
import { computeDestination } from '@/core/geo/great-circle';
import { computeSpeedMps, computeTrackDeg } from '@/core/geo/local-projection';

import type { ScriptedFlight } from './scripted-flight';
import { SIMULATED_QNH_HPA } from './simulated-world';
import type { SimulatedMovement, SimulatedPosition, SimulatedSample } from './simulator-controls';

export const SAMPLE_INTERVAL_MS = 1000;

export function createSample(
  { lat, lon, altitudeMslM }: SimulatedPosition,
  timeMs: number,
  speedMps = 0,
  courseDeg = 0
): SimulatedSample {
  return {
    timeMs,
    lat,
    lon,
    altitudeMslM,
    pressureHpa: computePressureHpa(altitudeMslM, SIMULATED_QNH_HPA),
    speedMps,
    courseDeg: speedMps > 0 ? courseDeg : null,
  };
}

export function createFlightSample(flight: ScriptedFlight, timeMs: number): SimulatedSample {
  return createSample(flight, timeMs, computeSpeedMps(flight), computeTrackDeg(flight));
}

export function createMovementSamples(
  origin: SimulatedPosition,
  { durationS, speedMps = 0, courseDeg = 90, climbMps = 0 }: SimulatedMovement,
  startTimeMs: number
): SimulatedSample[] {
  return Array.from({ length: durationS }, (_, index) => {
    const elapsedS = index + 1;
    const position = {
      ...computeDestination(origin, courseDeg, speedMps * elapsedS),
      altitudeMslM: origin.altitudeMslM + climbMps * elapsedS,
    };
    return createSample(position, startTimeMs + index * SAMPLE_INTERVAL_MS, speedMps, courseDeg);
  });
}
