import type { ApiSchemas } from '@/core/http/api-types';
import { HOUR_MS } from '@/core/units/time-format';

const HOUR_COUNT = 48;

/** Ground at 600 m, wind from 240° at 2 m/s at the surface and 8 m/s at 2,100 m, QNH 1008. */
export function createForecastReply(
  nowMs: number,
  model: ApiSchemas['WeatherModel'] = 'icon_d2',
  changes: Partial<ApiSchemas['WeatherHour']> = {}
): ApiSchemas['WeatherForecastSet'] {
  const hours = Array.from({ length: HOUR_COUNT }, (_, index) => ({
    validAt: (Math.floor(nowMs / HOUR_MS) + index) * HOUR_MS,
    wind: [
      [610, 240, 2],
      [2100, 240, 8],
    ],
    gustMps: 4,
    temperatureC: 12,
    dewPointC: 6,
    qnhHpa: 1008,
    visibilityM: null,
    precipitationMm: 0,
    capeJPerKg: 0,
    cloudCoverPercent: 20,
    ...changes,
  }));
  return {
    forecasts: [{ model, groundElevationM: 600, fetchedAt: nowMs, hours }],
    uncoveredModels: [],
    unavailableModels: [],
  };
}

/** One current report with QNH 1021, from 20 km north of 47.8° N, 11.2° E. */
export function createAirportReply(nowMs: number): ApiSchemas['AirportWeather'] {
  const report = {
    stationId: 'XSIM',
    name: 'Simulated Airport',
    lat: 47.98,
    lon: 11.2,
    observedAt: nowMs,
    qnhHpa: 1021,
    windFromDeg: 240,
    windSpeedMps: 2,
    gustMps: null,
    temperatureC: 12,
    dewPointC: 6,
    rawText: 'METAR XSIM 210400Z 24004KT CAVOK 12/06 Q1021',
  };
  return { fetchedAt: nowMs, reports: [report], isTafUnavailable: false };
}
