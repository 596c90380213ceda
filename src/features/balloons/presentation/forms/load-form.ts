import { z } from 'zod';

import { allowEmpty, createQuantitySchema, formatQuantityInput } from '@/core/forms/number-input';
import { t } from '@/core/i18n/translate';
import type { Formatter } from '@/core/units/formatter';

import {
  DEFAULT_CALCULATION_TEMP_C,
  isSheetCurrent,
  type LoadSheet,
  loadSheetSchema,
} from '../../domain/load/load-sheet';
import type { Profile } from '../../domain/profiles';
import {
  burnerPowerSchema,
  createFieldSchemas,
  formatDecimalInput,
  percentSchema,
} from './field-schemas';

const DEFAULT_PILOT_KG = 85;

/** The fields that the lift depends on. */
export function createConditionsSchema(format: Formatter) {
  return z
    .object({
      ambientTempC: createQuantitySchema(format, 'temperature', { min: -50, max: 55 }),
      siteAltitudeM: createQuantitySchema(format, 'altitude', { min: -500, max: 6000 }),
      maxAltitudeM: allowEmpty(
        createQuantitySchema(format, 'altitude', { min: -500, max: 10_000 })
      ),
      calculationTempC: createFieldSchemas(format).envelopeTemp,
      burnerPowerKw: burnerPowerSchema,
    })
    .refine(({ siteAltitudeM, maxAltitudeM }) => (maxAltitudeM ?? siteAltitudeM) >= siteAltitudeM, {
      when: ({ issues }) => issues.length === 0,
      path: ['maxAltitudeM'],
      error: t('balloons.load.maxAltitudeTooLow'),
    });
}

export function createLoadSchema(format: Formatter) {
  const { balloonMass, personWeight } = createFieldSchemas(format);
  return z.object({
    conditions: createConditionsSchema(format),
    manualLimitKg: allowEmpty(balloonMass),
    pilotKg: personWeight,
    baggageKg: allowEmpty(createQuantitySchema(format, 'mass', { min: 0, max: 1000 })),
    passengers: z.array(z.object({ name: z.string().trim(), weightKg: personWeight })),
    fills: z.array(z.object({ cylinderId: z.string(), percent: allowEmpty(percentSchema) })),
  });
}

export type LoadFormValues = z.input<ReturnType<typeof createLoadSchema>>;
export type LoadFormOutput = z.output<ReturnType<typeof createLoadSchema>>;

export function createLoadSheet(profile: Profile, form: LoadFormOutput, nowMs: number): LoadSheet {
  const { conditions, fills, baggageKg, ...fields } = form;
  const findPercent = (id: string) => fills.find(({ cylinderId }) => cylinderId === id)?.percent;
  // Parsing drops the profile's fields that a sheet does not keep.
  return loadSheetSchema.parse({
    ...conditions,
    ...fields,
    balloonId: profile.id,
    calculatedAtMs: nowMs,
    balloon: profile,
    baggageKg: baggageKg ?? 0,
    cylinders: profile.cylinders.map((cylinder) => ({
      ...cylinder,
      fillFraction: (findPercent(cylinder.id) ?? 100) / 100,
    })),
  });
}

/** Resumes today's sheet. Of an older one it keeps only what does not change from day to day. */
export function createLoadValues(
  format: Formatter,
  profile: Profile,
  saved: LoadSheet | null,
  nowMs: number
): LoadFormValues {
  const current = saved && isSheetCurrent(saved, nowMs) ? saved : null;
  const calculationTempC = saved?.calculationTempC ?? DEFAULT_CALCULATION_TEMP_C;
  const findFill = (cylinderId: string) =>
    current?.cylinders.find(({ id }) => id === cylinderId)?.fillFraction ?? 1;
  return {
    conditions: {
      ambientTempC: formatQuantityInput(format, 'temperature', current?.ambientTempC ?? null),
      siteAltitudeM: formatQuantityInput(format, 'altitude', current?.siteAltitudeM ?? null),
      maxAltitudeM: formatQuantityInput(format, 'altitude', current?.maxAltitudeM ?? null),
      calculationTempC: formatQuantityInput(format, 'temperature', calculationTempC),
      burnerPowerKw: formatDecimalInput(Math.round((current ?? profile).burnerPowerKw)),
    },
    manualLimitKg: formatQuantityInput(format, 'mass', current?.manualLimitKg ?? null),
    pilotKg: formatQuantityInput(format, 'mass', saved?.pilotKg ?? DEFAULT_PILOT_KG),
    baggageKg: formatQuantityInput(format, 'mass', saved?.baggageKg ?? 0),
    passengers: (current?.passengers ?? []).map(({ name, weightKg }) => ({
      name,
      weightKg: formatQuantityInput(format, 'mass', weightKg),
    })),
    fills: profile.cylinders.map(({ id }) => ({
      cylinderId: id,
      percent: formatDecimalInput(findFill(id) * 100),
    })),
  };
}
