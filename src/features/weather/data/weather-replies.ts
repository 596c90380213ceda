import { z } from 'zod';

import type { components } from '@/core/http/api.gen';

import type { AirportWeather } from '../domain/airport/airport-weather';
import { type ForecastSet, WEATHER_MODEL_IDS } from '../domain/forecast/forecast';
import type { PlaceData } from '../domain/place/place-data';

export type ForecastReply = components['schemas']['WeatherForecastSet'];
export type AirportReply = components['schemas']['AirportWeather'];

const modelSchema = z.enum(WEATHER_MODEL_IDS);
const optionalNumber = z.number().nullable();

export const forecastReplySchema: z.ZodType<ForecastReply> = z.object({
  forecasts: z.array(
    z.object({
      model: modelSchema,
      groundElevationM: z.number(),
      fetchedAt: z.number(),
      hours: z.array(
        z.object({
          validAt: z.number(),
          wind: z.array(z.array(z.number()).length(3)),
          gustMps: optionalNumber,
          temperatureC: optionalNumber,
          dewPointC: optionalNumber,
          qnhHpa: optionalNumber,
          visibilityM: optionalNumber,
          precipitationMm: optionalNumber,
          capeJPerKg: optionalNumber,
          cloudCoverPercent: optionalNumber,
        })
      ),
    })
  ),
  uncoveredModels: z.array(modelSchema),
  unavailableModels: z.array(modelSchema),
});

const stationShape = {
  stationId: z.string(),
  lat: z.number(),
  lon: z.number(),
  rawText: z.string(),
};

export const airportReplySchema: z.ZodType<AirportReply> = z.object({
  fetchedAt: z.number(),
  reports: z.array(
    z.object({
      ...stationShape,
      name: z.string(),
      observedAt: z.number(),
      qnhHpa: optionalNumber,
      windFromDeg: optionalNumber,
      windSpeedMps: optionalNumber,
      gustMps: optionalNumber,
      temperatureC: optionalNumber,
      dewPointC: optionalNumber,
    })
  ),
  taf: z.object({ ...stationShape, issuedAt: z.number(), validTo: z.number() }).optional(),
  isTafUnavailable: z.boolean(),
});

export function mapForecastReply(reply: ForecastReply, place: PlaceData): ForecastSet {
  return {
    position: place.position,
    receivedAtMs: place.receivedAtMs,
    uncoveredModels: reply.uncoveredModels,
    unavailableModels: reply.unavailableModels,
    forecasts: reply.forecasts.map(({ model, groundElevationM, fetchedAt, hours }) => ({
      model,
      groundElevationMslM: groundElevationM,
      fetchedAtMs: fetchedAt,
      hours: hours.map(({ validAt: validAtMs, wind, ...values }) => ({
        ...values,
        validAtMs,
        wind: (wind as [number, number, number][]).map(([altitudeMslM, fromDeg, speedMps]) => ({
          source: 'model',
          model,
          validAtMs,
          altitudeMslM,
          fromDeg,
          speedMps,
        })),
      })),
    })),
  };
}

export function mapAirportReply(reply: AirportReply, place: PlaceData): AirportWeather {
  const { taf } = reply;
  return {
    position: place.position,
    receivedAtMs: place.receivedAtMs,
    reports: reply.reports.map(({ lat, lon, observedAt, ...values }) => ({
      ...values,
      position: { lat, lon },
      observedAtMs: observedAt,
    })),
    taf: taf
      ? {
          stationId: taf.stationId,
          position: { lat: taf.lat, lon: taf.lon },
          issuedAtMs: taf.issuedAt,
          validToMs: taf.validTo,
          rawText: taf.rawText,
        }
      : null,
    isTafUnavailable: reply.isTafUnavailable,
  };
}
