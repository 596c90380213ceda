import { z } from 'zod';

import { t } from '@/core/i18n/translate';
import { clamp } from '@/core/math/clamp';
import type { Formatter } from '@/core/units/formatter';
import { getDecimalCount, type Quantity } from '@/core/units/units';

const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
/** "3,000" and "3.000" are three thousand in some countries and three in others. */
const GROUPED_PATTERN = /^-?[1-9]\d{0,2}([.,]\d{3})+$/;

interface NumberRange {
  readonly min: number;
  readonly max: number;
}

/** Text as typed, with a decimal point or comma, to a number. */
const numberTextSchema = z
  .string()
  .trim()
  .min(1, { error: t('common.number.missing'), abort: true })
  .refine((text) => !GROUPED_PATTERN.test(text), {
    error: t('common.number.ambiguous'),
    abort: true,
  })
  .regex(DECIMAL_PATTERN, t('common.number.invalid'))
  .transform((text) => Number(text.replace(',', '.')));

/** Parses a field that has no unit preference, such as a percentage. */
export function createNumberSchema({ min, max }: NumberRange) {
  return numberTextSchema.refine(
    (value) => value >= min && value <= max,
    t('common.number.outOfRange', { min, max })
  );
}

/** Parses a field typed in the user's unit to the internal unit, which `range` is given in. */
export function createQuantitySchema(format: Formatter, quantity: Quantity, range: NumberRange) {
  const [min, max] = [range.min, range.max].map((limit) =>
    Number(formatQuantityInput(format, quantity, limit))
  ) as [number, number];
  const unit = format.getSymbol(quantity);
  return numberTextSchema
    .refine(
      (value) => value >= min && value <= max,
      t('common.number.outOfRange', { min, max: `${max} ${unit}` })
    )
    .transform((value) => format.convertFromInput(quantity, value))
    .transform((value) => clamp(value, range.min, range.max));
}

/** Accepts an empty field as null. */
export function allowEmpty<Output>(schema: z.ZodType<Output, string>) {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(schema.nullable());
}

/** Returns the text that fills a field with `internalValue`, without trailing zeros. */
export function formatQuantityInput(
  format: Formatter,
  quantity: Quantity,
  internalValue: number | null
): string {
  if (internalValue === null) return '';
  const decimalCount = Math.max(1, getDecimalCount(format.units[quantity]));
  return String(Number(format.convertForDisplay(quantity, internalValue).toFixed(decimalCount)));
}
