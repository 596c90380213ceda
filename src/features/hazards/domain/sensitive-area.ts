import { z } from 'zod';

import type { LatLon } from '@/core/geo/coordinates';
import { latLonSchema } from '@/core/geo/coordinates-schema';
import { createCircleRing } from '@/core/geo/great-circle';

import { SURFACE, type VerticalLimits } from './airspace';

export const MAX_AREA_NAME_LENGTH = 80;
export const MAX_AREA_NOTE_LENGTH = 1000;
export const MIN_CORNER_COUNT = 3;
export const MAX_CORNER_COUNT = 500;
export const AREA_RADIUS_RANGE_M = { min: 20, max: 20_000 };
export const MINIMUM_HEIGHT_RANGE_M = { min: 0, max: 3000 };
export const DEFAULT_AREA_RADIUS_M = 300;
/** 1,000 ft. */
export const DEFAULT_MINIMUM_HEIGHT_M = 304.8;

/** A no-landing area warns below this height even when its minimum height is lower. */
const APPROACH_HEIGHT_M = 50;

const areaShapeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('circle'), center: latLonSchema, radiusM: z.number().positive() }),
  z.object({ type: z.literal('polygon'), corners: z.array(latLonSchema).min(MIN_CORNER_COUNT) }),
]);
export type AreaShape = z.infer<typeof areaShapeSchema>;

export const sensitiveAreaBodySchema = z.object({
  name: z.string(),
  shape: areaShapeSchema,
  minimumHeightAglM: z.number().nonnegative(),
  isLandingProhibited: z.boolean(),
  note: z.string(),
});
export type SensitiveAreaBody = z.infer<typeof sensitiveAreaBodySchema>;

export interface SensitiveArea extends Readonly<SensitiveAreaBody> {
  readonly id: string;
}

export function createAreaRing(shape: AreaShape): readonly LatLon[] {
  return shape.type === 'circle' ? createCircleRing(shape.center, shape.radiusM) : shape.corners;
}

export function getAreaLimits(area: SensitiveAreaBody): VerticalLimits {
  const value = Math.max(area.minimumHeightAglM, area.isLandingProhibited ? APPROACH_HEIGHT_M : 0);
  return { lower: SURFACE, upper: { value, unit: 'm', reference: 'ground' } };
}
