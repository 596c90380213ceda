import { computePressureHpa } from '@/core/atmosphere/standard-atmosphere';

import { parseFlightCsv } from '../replay/parse-flight-csv';
import type { SimulatedSample } from './simulator-controls';

export function parseCsvSamples(csvText: string): SimulatedSample[] {
  return parseFlightCsv(csvText).map(({ pressureAltitudeM, ...fix }) => ({
    ...fix,
    pressureHpa:
      typeof pressureAltitudeM === 'number' ? computePressureHpa(pressureAltitudeM) : null,
  }));
}
