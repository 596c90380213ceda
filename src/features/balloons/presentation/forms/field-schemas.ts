import { createNumberSchema, createQuantitySchema } from '@/core/forms/number-input';
import type { Formatter } from '@/core/units/formatter';

import { MAX_PERSON_WEIGHT_KG } from '../../domain/load/load-sheet';

export const MAX_NAME_LENGTH = 40;
export const RATE_RANGE_KG_PER_MIN = { min: 0.1, max: 20 };

export const percentSchema = createNumberSchema({ min: 0, max: 100 });
export const burnerPowerSchema = createNumberSchema({ min: 1, max: 50_000 });

/** The rules of the figures that the profile, the gas panel and the load sheet have in common. */
export function createFieldSchemas(format: Formatter) {
  return {
    balloonMass: createQuantitySchema(format, 'mass', { min: 1, max: 20_000 }),
    personWeight: createQuantitySchema(format, 'mass', { min: 0, max: MAX_PERSON_WEIGHT_KG }),
    envelopeTemp: createQuantitySchema(format, 'temperature', { min: 50, max: 160 }),
    rate: createQuantitySchema(format, 'mass', RATE_RANGE_KG_PER_MIN),
    inflation: createQuantitySchema(format, 'mass', { min: 0, max: 100 }),
  };
}

/** Returns `value` without trailing zeros, to two decimals: three would read as thousands. */
export function formatDecimalInput(value: number): string {
  return String(Number(value.toFixed(2)));
}

export function formatRateInput(format: Formatter, rateKgPerMin: number): string {
  return formatDecimalInput(format.convertForDisplay('mass', rateKgPerMin));
}
