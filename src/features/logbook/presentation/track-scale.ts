import { getRampColor } from '@/core/theme/color-ramp';
import { hues } from '@/core/theme/tokens';
import type { Flight } from '@/features/flight/domain/flight';
import type { TrackScale } from '@/features/flight/presentation/track-line';

type Quantity = TrackScale['quantity'];

/** Spans the known `values`; null when there is none. */
export function createTrackScale(
  quantity: Quantity,
  values: readonly (number | null)[]
): TrackScale | null {
  const knownValues = values.filter((value) => value !== null);
  if (knownValues.length === 0) return null;
  return {
    quantity,
    min: knownValues.reduce((lowest, value) => Math.min(lowest, value)),
    max: knownValues.reduce((highest, value) => Math.max(highest, value)),
  };
}

export function getPeakValue(flight: Flight, quantity: Quantity): number | null {
  return quantity === 'speed' ? flight.maxSpeedMps : flight.maxAltitudeMslM;
}

/** An unknown `value` takes the ramp's lowest colour; a `scale` without a range gives blue. */
export function getScaleColor(value: number | null, scale: TrackScale | null): string {
  const { min = 0, max = 0 } = scale ?? {};
  return max > min ? getRampColor(value ?? min, min, max) : hues.blue;
}
