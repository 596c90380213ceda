import { z } from 'zod';

import type { InputProvider } from '@/features/recording/domain/recorder-types';
import { createApiWeatherRepository } from '@/features/weather/data/api-weather-repository';
import { createSharedBriefingPrinter } from '@/features/weather/data/shared-briefing-printer';
import { WEATHER_MODEL_IDS } from '@/features/weather/domain/forecast/forecast';
import { listAutomaticQnhSources } from '@/features/weather/domain/qnh/qnh-sources';
import {
  createLocalWeatherStore,
  type LocalWeatherState,
} from '@/features/weather/presentation/stores/local-weather-store';
import { createWeatherSelectionStore } from '@/features/weather/presentation/stores/weather-selection-store';

import type { AccountContext } from '../account-context';
import type { QnhFeature } from './qnh';

/** Keeps the local forecast and the automatic QNH current, with or without a screen mounted. */
export function createWeatherFeature(
  { platform, api, exportDirectory, createStoredValue, addCleanup }: AccountContext,
  { qnh }: { readonly qnh: QnhFeature }
) {
  const selectionStore = createWeatherSelectionStore(
    createStoredValue('weather.model', z.enum(WEATHER_MODEL_IDS))
  );
  const repository = createApiWeatherRepository(
    api,
    createStoredValue,
    platform.clock,
    () => selectionStore.getState().model
  );
  const localStore = createLocalWeatherStore(repository, selectionStore, platform.clock);

  function updateQnhSources({ airportWeather, forecast }: LocalWeatherState): void {
    qnh.store.getState().setAutomaticSources({
      ...listAutomaticQnhSources(airportWeather, forecast),
      reportsPosition: airportWeather?.position ?? null,
    });
  }
  updateQnhSources(localStore.getState());
  localStore.subscribe(updateQnhSources);

  const { follow, retry } = localStore.getState();
  addCleanup(platform.location.subscribe(follow));
  addCleanup(platform.network.subscribe((isOnline) => isOnline && retry()));
  addCleanup(platform.appState.subscribe((isForeground) => isForeground && retry()));

  const inputProvider: InputProvider = () => ({ forecastWind: localStore.getState().windProfile });
  const briefingPrinter = createSharedBriefingPrinter(platform, `${exportDirectory}/briefing`);
  return { repository, selectionStore, localStore, briefingPrinter, inputProvider };
}

export type WeatherFeature = ReturnType<typeof createWeatherFeature>;
