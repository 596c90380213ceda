import { computePressureHpa, LAPSE_RATE_K_PER_M } from '@/core/atmosphere/standard-atmosphere';

const ZERO_CELSIUS_K = 273.15;
const DRY_AIR_GAS_CONSTANT_J_PER_KG_K = 287.05;
const PA_PER_HPA = 100;
/** A weaker burner reaches only that fraction of the temperature rise. A convention of this app. */
const FULL_BURNER_POWER_KW_PER_M3 = 0.5;

export const LIFT_RESERVE_PERCENT = 3;

export interface LiftInputs {
  readonly balloon: { readonly envelopeVolumeM3: number; readonly maxEnvelopeTempC: number };
  /** At the site. */
  readonly ambientTempC: number;
  readonly siteAltitudeM: number;
  /** Null for the site altitude. */
  readonly maxAltitudeM: number | null;
  readonly calculationTempC: number;
  readonly burnerPowerKw: number;
}

export interface Lift {
  /** The altitude that the figures hold for. */
  readonly altitudeM: number;
  readonly ambientTempC: number;
  readonly pressureHpa: number;
  readonly envelopeTempC: number;
  /** Before the reserve. */
  readonly formulaLiftKg: number;
  readonly reserveKg: number;
  /** After the reserve. */
  readonly grossLiftKg: number;
}

function computeEnvelopeTempC(inputs: LiftInputs, ambientTempC: number): number {
  const { envelopeVolumeM3, maxEnvelopeTempC } = inputs.balloon;
  const riseK = Math.max(0, Math.min(inputs.calculationTempC, maxEnvelopeTempC) - ambientTempC);
  const fullPowerKw = FULL_BURNER_POWER_KW_PER_M3 * envelopeVolumeM3;
  return ambientTempC + riseK * Math.min(1, inputs.burnerPowerKw / fullPowerKw);
}

function computeLiftAt(inputs: LiftInputs, altitudeM: number): Lift {
  const ambientTempC =
    inputs.ambientTempC - LAPSE_RATE_K_PER_M * (altitudeM - inputs.siteAltitudeM);
  const envelopeTempC = computeEnvelopeTempC(inputs, ambientTempC);
  const pressureHpa = computePressureHpa(altitudeM);
  const ambientTempK = ambientTempC + ZERO_CELSIUS_K;
  const densityKgPerM3 =
    (pressureHpa * PA_PER_HPA) / (DRY_AIR_GAS_CONSTANT_J_PER_KG_K * ambientTempK);
  const displacedAirKg = inputs.balloon.envelopeVolumeM3 * densityKgPerM3;
  const formulaLiftKg = displacedAirKg * (1 - ambientTempK / (envelopeTempC + ZERO_CELSIUS_K));
  const reserveKg = (formulaLiftKg * LIFT_RESERVE_PERCENT) / 100;
  const grossLiftKg = formulaLiftKg - reserveKg;
  return {
    altitudeM,
    ambientTempC,
    pressureHpa,
    envelopeTempC,
    formulaLiftKg,
    reserveKg,
    grossLiftKg,
  };
}

/** Returns the lower of the lift at the site and at the planned maximum altitude. */
export function computeLift(inputs: LiftInputs): Lift {
  const { siteAltitudeM, maxAltitudeM } = inputs;
  const atSite = computeLiftAt(inputs, siteAltitudeM);
  const aloft = computeLiftAt(inputs, Math.max(siteAltitudeM, maxAltitudeM ?? siteAltitudeM));
  return aloft.grossLiftKg < atSite.grossLiftKg ? aloft : atSite;
}
