import { z } from 'zod';

import { HOUR_MS } from '@/core/units/time-format';

import { balloonSchema } from '../balloon';
import { cylinderSchema } from '../cylinder';

export const MAX_PERSON_WEIGHT_KG = 300;
export const DEFAULT_CALCULATION_TEMP_C = 100;

/** An older sheet describes another day's weather and passengers. */
const MAX_SHEET_AGE_MS = 12 * HOUR_MS;

const personWeightSchema = z.number().min(0).max(MAX_PERSON_WEIGHT_KG);

const passengerSchema = z.object({ name: z.string(), weightKg: personWeightSchema });

/** Holds every input, so that a later edit of the profile leaves a flight's sheet as it was. */
export const loadSheetSchema = z.object({
  balloonId: z.string(),
  calculatedAtMs: z.number(),
  balloon: balloonSchema.pick({
    name: true,
    registration: true,
    envelopeVolumeM3: true,
    emptyMassKg: true,
    mtowKg: true,
    maxEnvelopeTempC: true,
  }),
  cylinders: z.array(
    cylinderSchema
      .pick({ label: true, capacityKg: true, tareKg: true })
      .extend({ id: z.string(), fillFraction: z.number().min(0).max(1) })
  ),
  ambientTempC: z.number(),
  siteAltitudeM: z.number(),
  /** Null for the site altitude. */
  maxAltitudeM: z.number().nullable(),
  calculationTempC: z.number(),
  burnerPowerKw: z.number().positive(),
  /** The permitted mass that the pilot read from the flight manual's chart. */
  manualLimitKg: z.number().positive().nullable(),
  pilotKg: personWeightSchema,
  baggageKg: z.number().nonnegative(),
  passengers: z.array(passengerSchema),
});

export type LoadSheet = Readonly<z.infer<typeof loadSheetSchema>>;

export function isSheetCurrent({ calculatedAtMs }: LoadSheet, timeMs: number): boolean {
  return timeMs - calculatedAtMs <= MAX_SHEET_AGE_MS;
}
