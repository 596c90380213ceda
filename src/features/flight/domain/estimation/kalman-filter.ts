/** A constant-velocity Kalman filter on one axis, in metres and seconds. */
export interface AxisFilter {
  readonly valueM: number;
  readonly rateMps: number;
  readonly valueVariance: number;
  readonly covariance: number;
  readonly rateVariance: number;
}

/** Large enough that the first two measurements alone decide the rate. */
const INITIAL_RATE_VARIANCE = 100;

export function createAxisFilter(valueM: number, valueVariance: number): AxisFilter {
  return { valueM, rateMps: 0, valueVariance, covariance: 0, rateVariance: INITIAL_RATE_VARIANCE };
}

/** Advances by `elapsedS`. `processNoise` is the spectral density of acceleration, in m²/s³. */
export function advanceFilter(
  filter: AxisFilter,
  elapsedS: number,
  processNoise: number
): AxisFilter {
  const { valueM, rateMps, valueVariance, covariance, rateVariance } = filter;
  return {
    valueM: valueM + rateMps * elapsedS,
    rateMps,
    valueVariance:
      valueVariance +
      2 * covariance * elapsedS +
      rateVariance * elapsedS ** 2 +
      (processNoise * elapsedS ** 3) / 3,
    covariance: covariance + rateVariance * elapsedS + (processNoise * elapsedS ** 2) / 2,
    rateVariance: rateVariance + processNoise * elapsedS,
  };
}

export function correctValue(filter: AxisFilter, measuredM: number, variance: number): AxisFilter {
  const valueGain = filter.valueVariance / (filter.valueVariance + variance);
  const rateGain = filter.covariance / (filter.valueVariance + variance);
  const innovationM = measuredM - filter.valueM;
  return {
    valueM: filter.valueM + valueGain * innovationM,
    rateMps: filter.rateMps + rateGain * innovationM,
    valueVariance: (1 - valueGain) * filter.valueVariance,
    covariance: (1 - valueGain) * filter.covariance,
    rateVariance: filter.rateVariance - rateGain * filter.covariance,
  };
}

export function correctRate(filter: AxisFilter, measuredMps: number, variance: number): AxisFilter {
  const valueGain = filter.covariance / (filter.rateVariance + variance);
  const rateGain = filter.rateVariance / (filter.rateVariance + variance);
  const innovationMps = measuredMps - filter.rateMps;
  return {
    valueM: filter.valueM + valueGain * innovationMps,
    rateMps: filter.rateMps + rateGain * innovationMps,
    valueVariance: filter.valueVariance - valueGain * filter.covariance,
    covariance: (1 - rateGain) * filter.covariance,
    rateVariance: (1 - rateGain) * filter.rateVariance,
  };
}
