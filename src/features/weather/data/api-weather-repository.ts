import type { ResultAsync } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';
import type { LatLon } from '@/core/geo/coordinates';
import type { ApiClient } from '@/core/http/api-client';
import type { Clock } from '@/core/platform/clock';
import type { CreateStoredValue } from '@/core/storage/stored-value';

import type { WeatherModelId } from '../domain/forecast/forecast';
import { type PlaceData, type PlaceDataSource, selectPlaceData } from '../domain/place/place-data';
import type { WeatherRepository } from '../domain/weather-repository';
import { createPlaceCache, type PlaceCache } from './place-cache';
import {
  airportReplySchema,
  forecastReplySchema,
  mapAirportReply,
  mapForecastReply,
} from './weather-replies';

const CACHED_PLACE_COUNT = 6;

interface SourceOptions<Reply, Data> {
  readonly request: (position: LatLon) => ResultAsync<Reply, AppError>;
  readonly mapReply: (reply: Reply, place: PlaceData) => Data;
  readonly cache: PlaceCache<Reply>;
  /** Also read, but never written. */
  readonly fallbackCache?: PlaceCache<Reply>;
}

function createSource<Reply, Data extends PlaceData>(
  clock: Clock,
  { request, mapReply, cache, fallbackCache }: SourceOptions<Reply, Data>
): PlaceDataSource<Data> {
  return {
    readCached(position, policy) {
      const entries = [...cache.listEntries(), ...(fallbackCache?.listEntries() ?? [])];
      const entry = selectPlaceData(entries, position, policy);
      const reply = entry?.readReply();
      return entry && reply ? mapReply(reply, entry) : null;
    },
    fetch: ({ lat, lon }) =>
      request({ lat, lon }).map((reply) => {
        const place = { position: { lat, lon }, receivedAtMs: clock.nowMs() };
        cache.store(place, reply);
        return mapReply(reply, place);
      }),
  };
}

export function createApiWeatherRepository(
  api: ApiClient,
  createStoredValue: CreateStoredValue,
  clock: Clock,
  getPreferredModel: () => WeatherModelId | null
): WeatherRepository {
  const singleCache = createPlaceCache(createStoredValue, 'weather.local', forecastReplySchema, 1);
  const allCache = createPlaceCache(
    createStoredValue,
    'weather.forecasts',
    forecastReplySchema,
    CACHED_PLACE_COUNT
  );

  return {
    allForecasts: createSource(clock, {
      request: (position) => api.request('get', '/weather', { query: position }),
      mapReply: mapForecastReply,
      cache: allCache,
    }),
    // A launch site that was looked up at home then has a forecast without a connection.
    singleForecast: createSource(clock, {
      request: (position) =>
        api.request('get', '/weather', {
          query: { ...position, limit: 1, model: getPreferredModel() ?? undefined },
        }),
      mapReply: mapForecastReply,
      cache: singleCache,
      fallbackCache: allCache,
    }),
    airportWeather: createSource(clock, {
      request: (position) => api.request('get', '/metar/nearest', { query: position }),
      mapReply: mapAirportReply,
      cache: createPlaceCache(
        createStoredValue,
        'weather.airports',
        airportReplySchema,
        CACHED_PLACE_COUNT
      ),
    }),
    getLastLocalPosition: () => singleCache.listEntries()[0]?.position ?? null,
  };
}
