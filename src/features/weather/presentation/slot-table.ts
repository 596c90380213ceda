import { t } from '@/core/i18n/translate';
import type { FormattedValue } from '@/core/units/formatter';
import { formatDay } from '@/core/units/time-format';
import type { WeatherLimits } from '@/features/settings/domain/weather-limits';

import type { FlyingSlot } from '../domain/forecast/flying-slots';
import { findForecastHour, type ForecastHour } from '../domain/forecast/forecast';
import { computeSpreadK, isPastLimit } from '../domain/forecast/limits';
import { findWindAt, SURFACE_HEIGHT_M, TABLE_HEIGHTS_M } from '../domain/forecast/wind-levels';
import type { Wind } from '../domain/wind/wind';
import {
  describeWind,
  formatCape,
  formatHeight,
  formatPrecipitation,
  formatSpread,
  formatVisibility,
} from './weather-format';
import type { WeatherView } from './weather-view';

export interface SlotCell {
  readonly hourMs: number;
  /** The number alone; a dash when the model has none. */
  readonly value: string;
  readonly spoken: string;
  readonly wind: Wind | null;
  readonly isPastLimit: boolean;
}

export interface SlotRow {
  readonly label: string;
  readonly unit: string;
  readonly cells: readonly SlotCell[];
}

export function describeSlot({ kind, hoursMs }: FlyingSlot): string {
  return t(`weather.slots.${kind}`, { day: formatDay(Math.min(...hoursMs)) });
}

function createWindRow(view: WeatherView, slot: FlyingSlot, heightAglM: number): SlotRow {
  const { forecast, format, limits } = view;
  const limitName = heightAglM === SURFACE_HEIGHT_M ? 'maxSurfaceWindMps' : 'maxUpperWindMps';
  return {
    label: formatHeight(format, heightAglM),
    unit: format.getSymbol('speed'),
    cells: slot.hoursMs.map((hourMs) => {
      const profile = findForecastHour(forecast, hourMs)?.wind ?? null;
      const wind = findWindAt(profile, forecast.groundElevationMslM + heightAglM);
      const speedMps = wind?.speedMps ?? null;
      return {
        hourMs,
        wind,
        value: format.speed(speedMps).value,
        spoken: describeWind(format, wind, 'spoken'),
        isPastLimit: isPastLimit(speedMps, limits, limitName),
      };
    }),
  };
}

/** Returns the rows of the time-by-height table: wind from the top down, then the conditions. */
export function listSlotRows(view: WeatherView, slot: FlyingSlot): SlotRow[] {
  const { forecast, format, limits } = view;

  function createRow(
    name: 'gusts' | 'visibility' | 'spread' | 'rain' | 'cape',
    limitName: keyof WeatherLimits,
    getValue: (hour: ForecastHour) => number | null,
    formatValue: (value: number | null) => FormattedValue
  ): SlotRow {
    return {
      label: t(`weather.quantities.${name}`),
      unit: formatValue(null).unit,
      cells: slot.hoursMs.map((hourMs) => {
        const hour = findForecastHour(forecast, hourMs);
        const number = hour && getValue(hour);
        const { value, spoken } = formatValue(number);
        const isPast = isPastLimit(number, limits, limitName);
        return { hourMs, value, spoken, wind: null, isPastLimit: isPast };
      }),
    };
  }

  const heightsM = [...TABLE_HEIGHTS_M[format.units.altitude], SURFACE_HEIGHT_M];
  const formatVisibilityM = (visibilityM: number | null) => formatVisibility(format, visibilityM);
  return [
    ...heightsM.map((heightM) => createWindRow(view, slot, heightM)),
    createRow('gusts', 'maxGustMps', (hour) => hour.gustMps, format.speed),
    createRow('visibility', 'minVisibilityM', (hour) => hour.visibilityM, formatVisibilityM),
    createRow('spread', 'minSpreadK', computeSpreadK, (spreadK) => formatSpread(format, spreadK)),
    createRow('rain', 'maxPrecipitationMm', (hour) => hour.precipitationMm, formatPrecipitation),
    createRow('cape', 'maxCapeJPerKg', (hour) => hour.capeJPerKg, formatCape),
  ];
}
