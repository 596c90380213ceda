import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LatLon } from '@/core/geo/coordinates';
import type { Clock } from '@/core/platform/clock';
import { MINUTE_MS } from '@/core/units/time-format';

import type { AirportWeather } from '../../domain/airport/airport-weather';
import { computeWindProfile, type Forecast, selectForecast } from '../../domain/forecast/forecast';
import { AIRPORT_WEATHER_POLICY, LOCAL_FORECAST_POLICY } from '../../domain/place/refresh-policies';
import type { WeatherRepository } from '../../domain/weather-repository';
import type { WindProfile } from '../../domain/wind/wind';
import { createPlaceDataStore, getLoadedData } from './place-data-store';
import type { WeatherSelectionStore } from './weather-selection-store';

const WIND_UPDATE_INTERVAL_MS = 5 * MINUTE_MS;

export interface LocalWeatherState {
  readonly forecast: Forecast | null;
  /** The forecast wind for the present time. It keeps its identity for minutes. */
  readonly windProfile: WindProfile | null;
  readonly airportWeather: AirportWeather | null;
  /** To be called with every fix. */
  readonly follow: (position: LatLon) => void;
  /** Fetches what is due, for example when the connection has returned. */
  readonly retry: () => void;
}

export type LocalWeatherStore = StoreApi<LocalWeatherState>;

/** Holds the weather around the phone, starting from what was stored. */
export function createLocalWeatherStore(
  repository: WeatherRepository,
  selectionStore: WeatherSelectionStore,
  clock: Clock
): LocalWeatherStore {
  const forecasts = createPlaceDataStore(repository.singleForecast, LOCAL_FORECAST_POLICY, clock);
  const airports = createPlaceDataStore(repository.airportWeather, AIRPORT_WEATHER_POLICY, clock);
  const sources = [forecasts.getState(), airports.getState()];
  let windTimeMs = clock.nowMs();

  function publishWeather(): void {
    const forecastSet = getLoadedData(forecasts.getState().state);
    const forecast = forecastSet && selectForecast(forecastSet, selectionStore.getState().model);
    windTimeMs = clock.nowMs();
    store.setState({
      forecast,
      windProfile: forecast && computeWindProfile(forecast, windTimeMs),
      airportWeather: getLoadedData(airports.getState().state),
    });
  }

  const store = createStore<LocalWeatherState>(() => ({
    forecast: null,
    windProfile: null,
    airportWeather: null,
    follow(position) {
      for (const source of sources) source.follow(position);
      if (Math.abs(clock.nowMs() - windTimeMs) >= WIND_UPDATE_INTERVAL_MS) publishWeather();
    },
    retry: () => sources.forEach((source) => source.retry()),
  }));

  forecasts.subscribe(publishWeather);
  airports.subscribe(publishWeather);
  selectionStore.subscribe(({ model }, previous) => {
    if (model !== previous.model) forecasts.getState().refresh();
  });

  const lastPosition = repository.getLastLocalPosition();
  if (lastPosition) for (const source of sources) source.restore(lastPosition);
  return store;
}
