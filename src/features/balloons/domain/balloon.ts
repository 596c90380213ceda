import { z } from 'zod';

/** The envelope volume up to which the default gas figures do not grow. */
const REFERENCE_VOLUME_M3 = 3000;
const REFERENCE_CONSUMPTION_KG_PER_MIN = 0.6;
const REFERENCE_INFLATION_ALLOWANCE_KG = 5;
const DEFAULT_BURNER_POWER_KW_PER_M3 = 1;

export const balloonSchema = z.object({
  name: z.string(),
  registration: z.string(),
  /** Six hexadecimal digits in upper case. */
  icaoAddress: z.string().nullable(),
  envelopeVolumeM3: z.number().positive(),
  /** Envelope, basket and burner, without cylinders. */
  emptyMassKg: z.number().nonnegative(),
  mtowKg: z.number().positive(),
  maxEnvelopeTempC: z.number(),
  burnerPowerKw: z.number().positive(),
  /** The average from takeoff to landing, not the flow of the open valve. */
  consumptionKgPerMin: z.number().positive(),
  inflationAllowanceKg: z.number().nonnegative(),
  /** The average of the last flight whose estimate the pilot corrected. */
  measuredConsumptionKgPerMin: z.number().positive().nullable().default(null),
  /** A deleted profile keeps its record, so that its flights still have a balloon name. */
  isDeleted: z.boolean().default(false),
});

export type BalloonBody = Readonly<z.infer<typeof balloonSchema>>;
export type Balloon = BalloonBody & { readonly id: string };

export type VolumeDefaults = Pick<
  BalloonBody,
  'burnerPowerKw' | 'consumptionKgPerMin' | 'inflationAllowanceKg'
>;

/** Returns the figures of a new profile that follow from its volume. */
export function computeVolumeDefaults(envelopeVolumeM3: number): VolumeDefaults {
  const scale = Math.max(1, envelopeVolumeM3 / REFERENCE_VOLUME_M3);
  return {
    burnerPowerKw: envelopeVolumeM3 * DEFAULT_BURNER_POWER_KW_PER_M3,
    consumptionKgPerMin: REFERENCE_CONSUMPTION_KG_PER_MIN * scale,
    inflationAllowanceKg: REFERENCE_INFLATION_ALLOWANCE_KG * scale,
  };
}
