import type { z } from 'zod';

import {
  allowEmpty,
  createNumberSchema,
  createQuantitySchema,
  formatQuantityInput,
} from '@/core/forms/number-input';
import { t } from '@/core/i18n/translate';
import type { Formatter } from '@/core/units/formatter';
import type { Quantity } from '@/core/units/units';
import type { WeatherLimits } from '@/features/settings/domain/weather-limits';

import { createVisibilityFormatter, getScaleZeroC } from '../../weather-format';

const MAX_SPEED_MPS = 40;
const MAX_VISIBILITY_M = 50_000;
const MAX_SPREAD_K = 20;
const MAX_PRECIPITATION_MM = 20;
const MAX_CAPE_J_PER_KG = 5000;

export interface LimitField {
  readonly unit: string;
  /** From the typed text to the internal unit; an empty field is null. */
  readonly schema: z.ZodType<number | null, string>;
  readonly formatInput: (limit: number | null) => string;
}

/** `zero` is the internal value that the limit counts from. */
function createQuantityField(format: Formatter, quantity: Quantity, max: number, zero = 0) {
  const schema = createQuantitySchema(format, quantity, { min: zero, max: zero + max });
  return {
    unit: format.getSymbol(quantity),
    schema: allowEmpty(schema.transform((value) => value - zero)),
    formatInput: (limit) =>
      formatQuantityInput(format, quantity, limit === null ? null : zero + limit),
  } satisfies LimitField;
}

function createPlainField(unit: string, max: number): LimitField {
  return {
    unit,
    schema: allowEmpty(createNumberSchema({ min: 0, max })),
    formatInput: (limit) => String(limit ?? ''),
  };
}

export function createLimitFields(format: Formatter): Record<keyof WeatherLimits, LimitField> {
  const speed = createQuantityField(format, 'speed', MAX_SPEED_MPS);
  const visibilityFormat = createVisibilityFormatter(format);
  return {
    maxSurfaceWindMps: speed,
    maxGustMps: speed,
    maxUpperWindMps: speed,
    minVisibilityM: createQuantityField(visibilityFormat, 'distance', MAX_VISIBILITY_M),
    minSpreadK: createQuantityField(format, 'temperature', MAX_SPREAD_K, getScaleZeroC(format)),
    maxPrecipitationMm: createPlainField(t('weather.units.millimetres'), MAX_PRECIPITATION_MM),
    maxCapeJPerKg: createPlainField(t('weather.units.joulesPerKilogram'), MAX_CAPE_J_PER_KG),
  };
}
