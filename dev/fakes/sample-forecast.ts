import { HOUR_MS } from '@/core/units/time-format';
import type { ForecastHour } from '@/features/weather/domain/forecast/forecast';

/** Returns the hour `index` hours after the epoch, with only the values in `changes`. */
export function createForecastHour(index: number, changes: Partial<ForecastHour>): ForecastHour {
  return {
    validAtMs: index * HOUR_MS,
    wind: [],
    gustMps: null,
    temperatureC: null,
    dewPointC: null,
    qnhHpa: null,
    visibilityM: null,
    precipitationMm: null,
    capeJPerKg: null,
    cloudCoverPercent: null,
    ...changes,
  };
}
