import type { LatLon } from '@/core/geo/coordinates';
import { t } from '@/core/i18n/translate';
import {
  createFormatter,
  createPlainValue,
  type FormattedValue,
  type Formatter,
} from '@/core/units/formatter';
import { formatDay, formatTime } from '@/core/units/time-format';

import type { WeatherModelId } from '../domain/forecast/forecast';
import { SURFACE_HEIGHT_M } from '../domain/forecast/wind-levels';
import type { Wind } from '../domain/wind/wind';

/** Below this speed a direction means nothing. */
const CALM_SPEED_MPS = 0.1;

export function getModelName(model: WeatherModelId): string {
  return t(`weather.models.${model}`);
}

export function getWindDirectionDeg(wind: Wind | null): number | null {
  return wind && wind.speedMps >= CALM_SPEED_MPS ? wind.fromDeg : null;
}

/** Aviation gives visibility in kilometres or statute miles, never in nautical miles. */
export function createVisibilityFormatter({ units }: Formatter): Formatter {
  return createFormatter({ ...units, distance: units.distance === 'mi' ? 'mi' : 'km' }, null);
}

export function formatVisibility(format: Formatter, visibilityM: number | null): FormattedValue {
  const decimalCount = visibilityM !== null && visibilityM < 10_000 ? 1 : 0;
  return createVisibilityFormatter(format).distance(visibilityM, { decimalCount });
}

/** Returns the temperature in °C that the user's unit shows as 0. A difference counts from it. */
export function getScaleZeroC(format: Formatter): number {
  return format.convertFromInput('temperature', 0);
}

export function formatSpread(format: Formatter, spreadK: number | null): FormattedValue {
  const temperatureC = spreadK === null ? null : getScaleZeroC(format) + spreadK;
  return format.temperature(temperatureC, { decimalCount: 1 });
}

export function formatPrecipitation(precipitationMm: number | null): FormattedValue {
  return createPlainValue(precipitationMm?.toFixed(1) ?? null, t('weather.units.millimetres'));
}

export function formatCape(capeJPerKg: number | null): FormattedValue {
  return createPlainValue(capeJPerKg?.toFixed(0) ?? null, t('weather.units.joulesPerKilogram'));
}

export function formatHeight(format: Formatter, heightAglM: number): string {
  return heightAglM === SURFACE_HEIGHT_M ? t('weather.surface') : format.altitude(heightAglM).text;
}

/** Formats `value` or `spoken` as "from 240°T at 5 kt". */
export function describeWind(
  format: Formatter,
  wind: Wind | null,
  form: 'text' | 'spoken'
): string {
  if (!wind) return t('weather.wind.unknown');
  if (getWindDirectionDeg(wind) === null) return t('weather.wind.calm');
  return t('weather.wind.summary', {
    direction: format.bearing(wind.fromDeg)[form],
    speed: format.speed(wind.speedMps)[form],
  });
}

/** "Sat 12 Jun, 06:00". */
export function formatDayTime(timeMs: number): string {
  return `${formatDay(timeMs)}, ${formatTime(timeMs)}`;
}

/** "47.80° N, 11.20° E". */
export function formatPosition({ lat, lon }: LatLon): string {
  const latitude = t(lat < 0 ? 'weather.place.south' : 'weather.place.north', {
    degrees: Math.abs(lat).toFixed(2),
  });
  const longitude = t(lon < 0 ? 'weather.place.west' : 'weather.place.east', {
    degrees: Math.abs(lon).toFixed(2),
  });
  return `${latitude}, ${longitude}`;
}

/** Starts a line at each change group. */
export function splitTaf(rawText: string): string[] {
  return rawText.replace(/ (PROB\d\d(?: TEMPO)?|TEMPO|BECMG|FM\d{6})(?= )/g, '\n$1').split('\n');
}
