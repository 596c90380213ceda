import type { PressureSample } from '@/core/platform/barometer';
import type { LocationFix } from '@/core/platform/location';

import type { SimulatedSample } from './simulator-controls';

const DEFAULT_ACCURACY_M = 5;

export function toLocationFix(sample: SimulatedSample): LocationFix {
  const { accuracyM = DEFAULT_ACCURACY_M, speedMps = null, courseDeg = null } = sample;
  const { timeMs, lat, lon, altitudeMslM } = sample;
  return { timeMs, lat, lon, altitudeMslM, accuracyM, speedMps, courseDeg };
}

export function toPressureSample({ timeMs, pressureHpa }: SimulatedSample): PressureSample | null {
  return typeof pressureHpa === 'number' ? { timeMs, pressureHpa } : null;
}
