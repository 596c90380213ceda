import type { WeatherLimits } from '@/features/settings/domain/weather-limits';

import type { ForecastHour } from './forecast';

/** Hides the floating-point error of a unit conversion or a subtraction. */
const TOLERANCE = 1e-6;

const MINIMUM_LIMITS: readonly (keyof WeatherLimits)[] = ['minVisibilityM', 'minSpreadK'];

/** A missing value is neither past a limit nor within it, so the caller shows it as unknown. */
export function isPastLimit(
  value: number | null,
  limits: WeatherLimits,
  name: keyof WeatherLimits
): boolean {
  const limit = limits[name];
  if (value === null || limit === null) return false;
  return MINIMUM_LIMITS.includes(name) ? value < limit - TOLERANCE : value > limit + TOLERANCE;
}

/** Returns the dew-point spread, which warns of fog as it nears 0. */
export function computeSpreadK({ temperatureC, dewPointC }: ForecastHour): number | null {
  return temperatureC === null || dewPointC === null ? null : Math.max(0, temperatureC - dewPointC);
}
