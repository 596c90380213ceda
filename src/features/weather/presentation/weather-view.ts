import type { LatLon } from '@/core/geo/coordinates';
import { t } from '@/core/i18n/translate';
import type { FormattedValue, Formatter } from '@/core/units/formatter';
import { createPlainValue } from '@/core/units/formatter';
import { formatTime } from '@/core/units/time-format';
import type { WeatherLimits } from '@/features/settings/domain/weather-limits';

import type { CompletedForecast } from '../domain/forecast/borrow-visibility';
import { findForecastHour, type Forecast } from '../domain/forecast/forecast';
import type { SunTimes } from '../domain/forecast/sun-times';
import { formatCape, formatPrecipitation, formatVisibility, getModelName } from './weather-format';

/** What the Weather tab and the briefing both show. */
export interface WeatherView {
  readonly position: LatLon;
  /** What the forecast was fetched for. Offline, it can be some way from `position`. */
  readonly fetchedPosition: LatLon;
  readonly forecast: CompletedForecast;
  readonly otherForecasts: readonly Forecast[];
  /** The chosen hour, or the present. */
  readonly timeMs: number;
  readonly nowMs: number;
  readonly limits: WeatherLimits;
  /** Magnetic bearings use the declination at `position`. */
  readonly format: Formatter;
}

export interface LabelledValue extends FormattedValue {
  readonly label: string;
}

export function listConditions({ forecast, timeMs, format }: WeatherView): LabelledValue[] {
  const hour = findForecastHour(forecast, timeMs);
  const values = {
    temperature: format.temperature(hour?.temperatureC ?? null),
    dewPoint: format.temperature(hour?.dewPointC ?? null),
    visibility: formatVisibility(format, hour?.visibilityM ?? null),
    cloud: createPlainValue(hour?.cloudCoverPercent?.toFixed(0) ?? null, '%'),
    rain: formatPrecipitation(hour?.precipitationMm ?? null),
    cape: formatCape(hour?.capeJPerKg ?? null),
  };
  return (Object.keys(values) as (keyof typeof values)[]).map((name) => ({
    ...values[name],
    label: t(`weather.quantities.${name}`),
  }));
}

export function listSunEvents(sun: SunTimes): LabelledValue[] {
  return (['dawn', 'sunrise', 'sunset', 'dusk'] as const).map((name) => {
    const timeMs = sun[`${name}Ms`];
    return {
      ...createPlainValue(timeMs === null ? null : formatTime(timeMs)),
      label: t(`weather.sun.${name}`),
    };
  });
}

export function describeVisibilitySource(forecast: CompletedForecast): string | undefined {
  if (forecast.visibilityModel === null) return undefined;
  return t('weather.borrowedVisibility', {
    model: getModelName(forecast.model),
    lender: getModelName(forecast.visibilityModel),
  });
}

export function describeWindReference({ forecast, format }: WeatherView): string {
  return t('weather.chart.reference', {
    north: t(`weather.north.${format.northReference}`),
    elevation: format.altitude(forecast.groundElevationMslM).text,
  });
}
