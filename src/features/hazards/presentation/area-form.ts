import { z } from 'zod';

import { createQuantitySchema, formatQuantityInput } from '@/core/forms/number-input';
import { latLonSchema } from '@/core/geo/coordinates-schema';
import { t } from '@/core/i18n/translate';
import type { Formatter } from '@/core/units/formatter';

import {
  AREA_RADIUS_RANGE_M,
  DEFAULT_AREA_RADIUS_M,
  DEFAULT_MINIMUM_HEIGHT_M,
  MIN_CORNER_COUNT,
  MINIMUM_HEIGHT_RANGE_M,
  type SensitiveAreaBody,
} from '../domain/sensitive-area';

export function createRadiusSchema(format: Formatter) {
  return createQuantitySchema(format, 'altitude', AREA_RADIUS_RANGE_M);
}

/** Both shapes keep their input while the other is chosen; only the chosen one is checked. */
export function createAreaFormSchema(format: Formatter) {
  const shapeSchema = z.discriminatedUnion('type', [
    z
      .object({
        type: z.literal('circle'),
        center: latLonSchema.nullable().transform((center, context) => {
          if (!center)
            context.addIssue({ code: 'custom', message: t('hazards.editor.missingCentre') });
          return center ?? z.NEVER;
        }),
        radius: createRadiusSchema(format),
      })
      .transform(({ radius, ...circle }) => ({ ...circle, radiusM: radius })),
    z.object({
      type: z.literal('polygon'),
      corners: z.array(latLonSchema).min(MIN_CORNER_COUNT, t('hazards.editor.missingCorners')),
    }),
  ]);
  return z.object({
    name: z.string().trim().min(1, t('hazards.editor.missingName')),
    shape: shapeSchema,
    minimumHeightAglM: createQuantitySchema(format, 'altitude', MINIMUM_HEIGHT_RANGE_M),
    isLandingProhibited: z.boolean(),
    note: z.string().trim(),
  });
}

export type AreaFormValues = z.input<ReturnType<typeof createAreaFormSchema>>;

/** A null `area` gives the values of a new one. */
export function createAreaFormValues(
  area: SensitiveAreaBody | null,
  format: Formatter
): AreaFormValues {
  const circle = area?.shape.type === 'circle' ? area.shape : null;
  const formatLength = (lengthM: number) => formatQuantityInput(format, 'altitude', lengthM);
  /** A default is a round number in the user's unit. */
  const formatDefault = (lengthM: number) =>
    String(Number(format.convertForDisplay('altitude', lengthM).toPrecision(1)));
  const shape = {
    type: area?.shape.type ?? 'circle',
    center: circle?.center ?? null,
    radius: circle ? formatLength(circle.radiusM) : formatDefault(DEFAULT_AREA_RADIUS_M),
    corners: area?.shape.type === 'polygon' ? area.shape.corners : [],
  };
  return {
    name: area?.name ?? '',
    shape,
    minimumHeightAglM: area
      ? formatLength(area.minimumHeightAglM)
      : formatDefault(DEFAULT_MINIMUM_HEIGHT_M),
    isLandingProhibited: area?.isLandingProhibited ?? true,
    note: area?.note ?? '',
  };
}
