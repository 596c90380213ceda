import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { usePlatform } from '@/core/context/platform-context';
import type { LatLon } from '@/core/geo/coordinates';
import { MINUTE_MS } from '@/core/units/time-format';

import type { AirportWeather } from '../domain/airport/airport-weather';
import type { ForecastSet } from '../domain/forecast/forecast';
import type { PlaceData, PlaceDataSource, RefreshPolicy } from '../domain/place/place-data';
import { AIRPORT_WEATHER_POLICY, PLACE_FORECAST_POLICY } from '../domain/place/refresh-policies';
import { createPlaceDataStore, type PlaceDataState } from './stores/place-data-store';
import { useWeatherFeature } from './weather-context';

export interface PlaceDataView<Data> {
  readonly state: PlaceDataState<Data>;
  readonly refresh: () => void;
}

function usePlaceData<Data extends PlaceData>(
  source: PlaceDataSource<Data>,
  policy: RefreshPolicy,
  position: LatLon | null
): PlaceDataView<Data> {
  const { clock, network, appState } = usePlatform();
  const [store] = useState(() => createPlaceDataStore(source, policy, clock));
  const { state, follow, retry, refresh } = useStore(store);
  const [lat, lon] = [position?.lat, position?.lon];

  useFocusEffect(
    useCallback(() => {
      if (lat === undefined || lon === undefined) return undefined;
      follow({ lat, lon });
      const timer = setInterval(() => appState.isForeground() && follow({ lat, lon }), MINUTE_MS);
      const subscriptions = [
        network.subscribe((isOnline) => isOnline && retry()),
        appState.subscribe((isForeground) => isForeground && retry()),
      ];
      return () => {
        clearInterval(timer);
        subscriptions.forEach((unsubscribe) => unsubscribe());
      };
    }, [lat, lon, follow, retry, network, appState])
  );
  return { state, refresh };
}

/**
 * Loads every model that covers `position`, and keeps them current while the screen is in front.
 * Offline, the state holds the last fetch from within 25 km. It stays `loading` without a position.
 */
export function useForecasts(position: LatLon | null): PlaceDataView<ForecastSet> {
  return usePlaceData(useWeatherFeature().repository.allForecasts, PLACE_FORECAST_POLICY, position);
}

export function useAirportWeather(position: LatLon | null): PlaceDataView<AirportWeather> {
  const { repository } = useWeatherFeature();
  return usePlaceData(repository.airportWeather, AIRPORT_WEATHER_POLICY, position);
}
