import { useStore } from 'zustand';

import { createRequiredContext } from '@/core/context/create-required-context';

import type { BriefingPrinter } from '../domain/briefing-printer';
import type { Forecast } from '../domain/forecast/forecast';
import type { WeatherRepository } from '../domain/weather-repository';
import type { LocalWeatherStore } from './stores/local-weather-store';
import type {
  WeatherSelectionState,
  WeatherSelectionStore,
} from './stores/weather-selection-store';

export const [WeatherContext, useWeatherFeature] = createRequiredContext<{
  readonly repository: WeatherRepository;
  readonly selectionStore: WeatherSelectionStore;
  readonly localStore: LocalWeatherStore;
  readonly briefingPrinter: BriefingPrinter;
}>('WeatherContext');

/** Reads the model, place and hour that are chosen on the Weather tab. */
export function useWeatherSelection<Selected>(
  select: (state: WeatherSelectionState) => Selected
): Selected {
  return useStore(useWeatherFeature().selectionStore, select);
}

/** Returns the forecast around the phone. It follows the position while location updates run. */
export function useLocalForecast(): Forecast | null {
  return useStore(useWeatherFeature().localStore, ({ forecast }) => forecast);
}
