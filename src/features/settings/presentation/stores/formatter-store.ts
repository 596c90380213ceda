import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LatLon } from '@/core/geo/coordinates';
import { computeDistanceM } from '@/core/geo/great-circle';
import type { Clock } from '@/core/platform/clock';
import type { StoredValue } from '@/core/storage/stored-value';
import { computeDeclinationDeg } from '@/core/units/declination';
import { createFormatter, type Formatter } from '@/core/units/formatter';

import type { SettingsStore } from './settings-store';

/** Outside the polar regions the declination changes by under half a degree over this distance. */
const DECLINATION_UPDATE_DISTANCE_M = 20_000;

export interface FormatterStoreState {
  readonly format: Formatter;
  /** Tells the store where the device is, for the magnetic declination. */
  readonly reportPosition: (position: LatLon) => void;
}

export type FormatterStore = StoreApi<FormatterStoreState>;

export function createFormatterStore(
  settingsStore: SettingsStore,
  storedPosition: StoredValue<LatLon>,
  clock: Clock
): FormatterStore {
  let position = storedPosition.get();

  function buildFormatter(): Formatter {
    const { units, northReference } = settingsStore.getState().settings;
    const declinationDeg =
      northReference === 'magnetic' && position
        ? computeDeclinationDeg(position, clock.nowMs())
        : null;
    return createFormatter(units, declinationDeg);
  }

  const store = createStore<FormatterStoreState>((set) => ({
    format: buildFormatter(),
    reportPosition({ lat, lon }) {
      if (position && computeDistanceM(position, { lat, lon }) < DECLINATION_UPDATE_DISTANCE_M)
        return;
      position = { lat, lon };
      storedPosition.set(position);
      set({ format: buildFormatter() });
    },
  }));
  settingsStore.subscribe(() => store.setState({ format: buildFormatter() }));
  return store;
}
