import { z } from 'zod';

import { createNumberSchema, createQuantitySchema } from '@/core/forms/number-input';
import { t } from '@/core/i18n/translate';
import type { Formatter } from '@/core/units/formatter';

import { PROPANE_DENSITY_KG_PER_LITRE } from '../../domain/cylinder';

export type CapacityUnit = 'mass' | 'litres';

export function createCapacitySchema(format: Formatter, unit: CapacityUnit) {
  if (unit === 'mass') return createQuantitySchema(format, 'mass', { min: 1, max: 255 });
  return createNumberSchema({ min: 2, max: 500 }).transform(
    (litres) => litres * PROPANE_DENSITY_KG_PER_LITRE
  );
}

export function convertCapacity(format: Formatter, unit: CapacityUnit, capacityKg: number): number {
  return unit === 'mass'
    ? format.convertForDisplay('mass', capacityKg)
    : capacityKg / PROPANE_DENSITY_KG_PER_LITRE;
}

export function createCylinderSchema(format: Formatter, unit: CapacityUnit) {
  return z.object({
    label: z.string().trim().min(1, t('balloons.cylinder.labelMissing')),
    capacityKg: createCapacitySchema(format, unit),
    tareKg: createQuantitySchema(format, 'mass', { min: 0, max: 200 }),
  });
}
