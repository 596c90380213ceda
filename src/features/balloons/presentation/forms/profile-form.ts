import { z } from 'zod';

import { allowEmpty, createQuantitySchema, formatQuantityInput } from '@/core/forms/number-input';
import { t } from '@/core/i18n/translate';
import type { Formatter } from '@/core/units/formatter';

import { computeVolumeDefaults, type VolumeDefaults } from '../../domain/balloon';
import type { CylinderDraft, ProfileDraft } from '../../domain/profiles';
import {
  burnerPowerSchema,
  createFieldSchemas,
  formatDecimalInput,
  formatRateInput,
} from './field-schemas';

const DEFAULT_MAX_ENVELOPE_TEMP_C = 120;
/** Round figures in each unit, since the error message names them. */
const VOLUME_RANGES = { m3: { min: 100, max: 100_000 }, ft3: { min: 4000, max: 3_500_000 } };
const ICAO_ADDRESS_PATTERN = /^[0-9A-F]{6}$/;

export function createVolumeSchema(format: Formatter) {
  const { min, max } = VOLUME_RANGES[format.units.volume];
  const convertToM3 = (volume: number) => format.convertFromInput('volume', volume);
  return createQuantitySchema(format, 'volume', { min: convertToM3(min), max: convertToM3(max) });
}

export function createProfileSchema(format: Formatter) {
  const { balloonMass, envelopeTemp, rate, inflation } = createFieldSchemas(format);
  const icaoAddress = z
    .string()
    .trim()
    .toUpperCase()
    .regex(ICAO_ADDRESS_PATTERN, t('balloons.form.icaoAddressInvalid'));
  return z
    .object({
      name: z.string().trim().min(1, t('balloons.form.nameMissing')),
      registration: z.string().trim().toUpperCase(),
      icaoAddress: allowEmpty(icaoAddress),
      envelopeVolumeM3: createVolumeSchema(format),
      maxEnvelopeTempC: envelopeTemp,
      mtowKg: balloonMass,
      emptyMassKg: balloonMass,
      burnerPowerKw: allowEmpty(burnerPowerSchema),
      consumptionKgPerMin: allowEmpty(rate),
      inflationAllowanceKg: allowEmpty(inflation),
      cylinders: z.array(z.custom<CylinderDraft>()),
    })
    .refine(({ emptyMassKg, mtowKg }) => emptyMassKg < mtowKg, {
      when: ({ issues }) => issues.length === 0,
      path: ['emptyMassKg'],
      error: t('balloons.form.emptyMassTooHigh'),
    })
    .transform((fields): ProfileDraft => {
      const defaults = computeVolumeDefaults(fields.envelopeVolumeM3);
      return {
        ...fields,
        burnerPowerKw: fields.burnerPowerKw ?? defaults.burnerPowerKw,
        consumptionKgPerMin: fields.consumptionKgPerMin ?? defaults.consumptionKgPerMin,
        inflationAllowanceKg: fields.inflationAllowanceKg ?? defaults.inflationAllowanceKg,
      };
    });
}

export type ProfileFormValues = z.input<ReturnType<typeof createProfileSchema>>;

export function formatBurnerFields(format: Formatter, figures: VolumeDefaults) {
  return {
    burnerPowerKw: formatDecimalInput(Math.round(figures.burnerPowerKw)),
    consumptionKgPerMin: formatRateInput(format, figures.consumptionKgPerMin),
    inflationAllowanceKg: formatQuantityInput(format, 'mass', figures.inflationAllowanceKg),
  };
}

/** A figure that equals its default stays empty, so that it keeps following the volume. */
function formatBurnerField(
  format: Formatter,
  draft: ProfileDraft | null,
  key: keyof VolumeDefaults
) {
  const isDefault = !draft || draft[key] === computeVolumeDefaults(draft.envelopeVolumeM3)[key];
  return isDefault ? '' : formatBurnerFields(format, draft)[key];
}

export function createProfileValues(
  format: Formatter,
  draft: ProfileDraft | null
): ProfileFormValues {
  const maxEnvelopeTempC = draft?.maxEnvelopeTempC ?? DEFAULT_MAX_ENVELOPE_TEMP_C;
  return {
    name: draft?.name ?? '',
    registration: draft?.registration ?? '',
    icaoAddress: draft?.icaoAddress ?? '',
    envelopeVolumeM3: formatQuantityInput(format, 'volume', draft?.envelopeVolumeM3 ?? null),
    maxEnvelopeTempC: formatQuantityInput(format, 'temperature', maxEnvelopeTempC),
    mtowKg: formatQuantityInput(format, 'mass', draft?.mtowKg ?? null),
    emptyMassKg: formatQuantityInput(format, 'mass', draft?.emptyMassKg ?? null),
    burnerPowerKw: formatBurnerField(format, draft, 'burnerPowerKw'),
    consumptionKgPerMin: formatBurnerField(format, draft, 'consumptionKgPerMin'),
    inflationAllowanceKg: formatBurnerField(format, draft, 'inflationAllowanceKg'),
    cylinders: (draft?.cylinders ?? []).map(({ id, label, capacityKg, tareKg }) => ({
      id,
      label,
      capacityKg,
      tareKg,
    })),
  };
}

/** A copy is another aircraft: it has its own registration, address and cylinders. */
export function createCopyDraft(original: ProfileDraft): ProfileDraft {
  return {
    ...original,
    name: t('balloons.form.copyName', { name: original.name }),
    registration: '',
    icaoAddress: null,
    cylinders: original.cylinders.map((cylinder) => ({ ...cylinder, id: null })),
  };
}
