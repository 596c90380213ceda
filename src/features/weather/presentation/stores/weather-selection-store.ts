import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StoredValue } from '@/core/storage/stored-value';

import type { WeatherModelId } from '../../domain/forecast/forecast';
import type { WeatherPlace } from '../../domain/place/weather-place';

export interface WeatherSelectionState {
  /** Null means the finest model that covers the place. It survives a restart. */
  readonly model: WeatherModelId | null;
  readonly place: WeatherPlace;
  /** The chosen forecast hour; null means now. */
  readonly hourMs: number | null;
  readonly selectModel: (model: WeatherModelId) => void;
  readonly selectPlace: (place: WeatherPlace) => void;
  readonly selectHour: (hourMs: number | null) => void;
}

export type WeatherSelectionStore = StoreApi<WeatherSelectionState>;

export function createWeatherSelectionStore(
  storedModel: StoredValue<WeatherModelId>
): WeatherSelectionStore {
  return createStore<WeatherSelectionState>((set) => ({
    model: storedModel.get(),
    place: { kind: 'here' },
    hourMs: null,
    selectModel(model) {
      set({ model });
      storedModel.set(model);
    },
    selectPlace: (place) => set({ place }),
    selectHour: (hourMs) => set({ hourMs }),
  }));
}
