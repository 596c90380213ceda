import { findPartitionIndex } from '@/core/collections/find-partition-index';
import type { Velocity } from '@/core/geo/local-projection';
import { clamp } from '@/core/math/clamp';
import {
  interpolateProfile,
  interpolateVelocity,
  type WindProfile,
} from '@/features/weather/domain/wind/wind';

import type { MeasuredWind, WindBin } from './measured-wind';

/** A fixed count keeps the cost of an estimate independent of the size of the profile. */
const NEIGHBOUR_BIN_COUNT = 16;
/** A measurement's weight is halved at this altitude difference, and again at this age. */
const ALTITUDE_SCALE_M = 15;
const AGE_SCALE_S = 60;

/** A measurement replaces the forecast up to the first limit and fades out at the second. */
const TRUSTED_DIFFERENCE_M = { full: 50, none: 200 };
const TRUSTED_AGE_S = { full: 1_200, none: 5_400 };
/** From this share on, a blend is labelled as measured. */
const MIN_MEASURED_SHARE = 0.5;

export interface WindSources {
  readonly timeMs: number;
  readonly measured: MeasuredWind;
  readonly forecast: WindProfile | null;
}

export interface WindEstimate extends Velocity {
  /** `extrapolated` is the wind of a distant measurement, for lack of a forecast. */
  readonly source: 'measured' | 'forecast' | 'extrapolated';
  /** From 0, when no measurement is near and recent, to 1, when one replaces the forecast. */
  readonly measuredShare: number;
  /** The time of the measurement with the most weight; null when there is none. */
  readonly measuredAtMs: number | null;
}

function computeTrust(value: number, limits: { full: number; none: number }): number {
  return clamp((limits.none - value) / (limits.none - limits.full), 0, 1);
}

function averageBins(
  bins: readonly WindBin[],
  altitudeMslM: number,
  timeMs: number
): WindEstimate | null {
  const middleIndex = findPartitionIndex(bins, (bin) => bin.altitudeMslM < altitudeMslM);
  const startIndex = Math.max(0, middleIndex - NEIGHBOUR_BIN_COUNT);
  let eastSum = 0;
  let northSum = 0;
  let weightSum = 0;
  let heaviest: WindBin | undefined;
  let maxWeight = 0;
  for (const bin of bins.slice(startIndex, middleIndex + NEIGHBOUR_BIN_COUNT)) {
    const difference = (bin.altitudeMslM - altitudeMslM) / ALTITUDE_SCALE_M;
    const age = Math.abs(timeMs - bin.measuredAtMs) / 1000 / AGE_SCALE_S;
    const weight = bin.weightS / ((1 + difference * difference) * (1 + age));
    eastSum += weight * bin.eastMps;
    northSum += weight * bin.northMps;
    weightSum += weight;
    if (weight > maxWeight) {
      heaviest = bin;
      maxWeight = weight;
    }
  }
  if (!heaviest) return null;
  const proximity = computeTrust(
    Math.abs(heaviest.altitudeMslM - altitudeMslM),
    TRUSTED_DIFFERENCE_M
  );
  return {
    source: proximity >= MIN_MEASURED_SHARE ? 'measured' : 'extrapolated',
    eastMps: eastSum / weightSum,
    northMps: northSum / weightSum,
    measuredShare: proximity * computeTrust((timeMs - heaviest.measuredAtMs) / 1000, TRUSTED_AGE_S),
    measuredAtMs: heaviest.measuredAtMs,
  };
}

/**
 * Returns the velocity of the air at `altitudeMslM`: measured where that is recent and near, else
 * the forecast, else the nearest measurements. Returns null when no wind is known.
 */
export function estimateWind(sources: WindSources, altitudeMslM: number): WindEstimate | null {
  const measured = averageBins(sources.measured.bins, altitudeMslM, sources.timeMs);
  if (measured?.measuredShare === 1) return measured;
  const forecast = sources.forecast && interpolateProfile(sources.forecast, altitudeMslM);
  if (!forecast) return measured;
  if (!measured) return { ...forecast, source: 'forecast', measuredShare: 0, measuredAtMs: null };
  return {
    ...measured,
    ...interpolateVelocity(forecast, measured, measured.measuredShare),
    source: measured.measuredShare >= MIN_MEASURED_SHARE ? 'measured' : 'forecast',
  };
}
