import { findPartitionIndex } from '@/core/collections/find-partition-index';
import {
  interpolateProfile,
  interpolateVelocity,
  type WindProfile,
} from '@/features/weather/domain/wind/wind';

import type { VelocityField } from './drift-model';

/**
 * Returns the field for a planned flight that starts at `startAtMs`. `profiles` holds one profile
 * per forecast hour, earliest first, and the field interpolates between them. Returns null when no
 * profile has a layer, so that missing wind is never drawn as calm.
 */
export function createForecastField(
  profiles: readonly WindProfile[],
  startAtMs: number
): VelocityField | null {
  const hours = profiles.flatMap((profile) =>
    profile[0] ? [{ validAtMs: profile[0].validAtMs, profile }] : []
  );
  if (hours.length === 0) return null;

  return (altitudeMslM, elapsedS) => {
    const timeMs = startAtMs + elapsedS * 1000;
    const index = findPartitionIndex(hours, (hour) => hour.validAtMs <= timeMs);
    const [earlier, later] = [hours[index - 1], hours[index]].map((hour) => {
      const velocity = hour && interpolateProfile(hour.profile, altitudeMslM);
      return velocity ? { ...velocity, validAtMs: hour.validAtMs } : null;
    });
    if (!earlier || !later) return earlier ?? later ?? { eastMps: 0, northMps: 0 };
    const fraction = (timeMs - earlier.validAtMs) / (later.validAtMs - earlier.validAtMs);
    return interpolateVelocity(earlier, later, fraction);
  };
}
