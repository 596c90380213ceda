import { z } from 'zod';

import { convertFromUnit } from '@/core/units/units';

const limitSchema = z.number().min(0).nullable();

/** The pilot's own limits for the forecast. A null limit marks nothing. */
export const weatherLimitsSchema = z.object({
  maxSurfaceWindMps: limitSchema,
  maxGustMps: limitSchema,
  maxUpperWindMps: limitSchema,
  minVisibilityM: limitSchema,
  minSpreadK: limitSchema,
  maxPrecipitationMm: limitSchema,
  maxCapeJPerKg: limitSchema,
});
export type WeatherLimits = Readonly<z.infer<typeof weatherLimitsSchema>>;

export const DEFAULT_WEATHER_LIMITS: WeatherLimits = {
  maxSurfaceWindMps: convertFromUnit(8, 'kt'),
  maxGustMps: convertFromUnit(12, 'kt'),
  maxUpperWindMps: convertFromUnit(20, 'kt'),
  minVisibilityM: 5000,
  minSpreadK: 2,
  maxPrecipitationMm: 0,
  maxCapeJPerKg: 300,
};
