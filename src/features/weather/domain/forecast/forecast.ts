import { HOUR_MS } from '@/core/units/time-format';

import type { PlaceData } from '../place/place-data';
import {
  convertVelocityToWind,
  convertWindToVelocity,
  interpolateProfile,
  interpolateVelocity,
  type WindProfile,
} from '../wind/wind';

/** Finest grid first. */
export const WEATHER_MODEL_IDS = [
  'icon_d2',
  'arome',
  'ukmo_uk',
  'icon_eu',
  'ukmo_global',
  'ecmwf',
  'gfs',
] as const;
export type WeatherModelId = (typeof WEATHER_MODEL_IDS)[number];

/** A value that the model does not provide is null, and `wind` is then empty. */
export interface ForecastHour {
  readonly validAtMs: number;
  readonly wind: WindProfile;
  /** The maximum at 10 m in the preceding hour. */
  readonly gustMps: number | null;
  /** At 2 m above the model's ground. */
  readonly temperatureC: number | null;
  readonly dewPointC: number | null;
  readonly qnhHpa: number | null;
  readonly visibilityM: number | null;
  /** The sum of the preceding hour. */
  readonly precipitationMm: number | null;
  readonly capeJPerKg: number | null;
  readonly cloudCoverPercent: number | null;
}

/** One model's forecast for one position. */
export interface Forecast {
  readonly model: WeatherModelId;
  /** The mean height of the model's grid cell, which can differ from the terrain in mountains. */
  readonly groundElevationMslM: number;
  /** When the server fetched it from the provider. */
  readonly fetchedAtMs: number;
  /** Earliest first. */
  readonly hours: readonly ForecastHour[];
}

export interface ForecastSet extends PlaceData {
  /** Never empty. */
  readonly forecasts: readonly Forecast[];
  readonly uncoveredModels: readonly WeatherModelId[];
  /** The models whose provider call failed. */
  readonly unavailableModels: readonly WeatherModelId[];
}

/** Returns the forecast of `preferredModel`, or else that of the finest model in the set. */
export function selectForecast(
  { forecasts }: ForecastSet,
  preferredModel: WeatherModelId | null
): Forecast | null {
  return forecasts.find(({ model }) => model === preferredModel) ?? forecasts[0] ?? null;
}

/** Returns the hour within 30 minutes of `timeMs`, or null outside the forecast. */
export function findForecastHour({ hours }: Forecast, timeMs: number): ForecastHour | null {
  const validAtMs = Math.round(timeMs / HOUR_MS) * HOUR_MS;
  return hours.find((hour) => hour.validAtMs === validAtMs) ?? null;
}

/** Interpolates the wind between the hours around `timeMs`. Null when the model has none then. */
export function computeWindProfile(forecast: Forecast, timeMs: number): WindProfile | null {
  const nearest = findForecastHour(forecast, timeMs);
  if (!nearest || nearest.wind.length === 0) return null;
  const offsetMs = timeMs - nearest.validAtMs;
  const neighbour = findForecastHour(forecast, nearest.validAtMs + Math.sign(offsetMs) * HOUR_MS);
  if (!neighbour || neighbour === nearest) return nearest.wind;

  return nearest.wind.map((layer) => {
    const velocity = convertWindToVelocity(layer);
    const neighbourVelocity = interpolateProfile(neighbour.wind, layer.altitudeMslM) ?? velocity;
    const fraction = Math.abs(offsetMs) / HOUR_MS;
    return {
      ...layer,
      ...convertVelocityToWind(interpolateVelocity(velocity, neighbourVelocity, fraction)),
    };
  });
}

/** Returns one profile per hour, as `createForecastField` takes them. */
export function listHourlyProfiles({ hours }: Forecast): WindProfile[] {
  return hours.map(({ wind }) => wind);
}
