import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Settings } from '../../domain/settings';
import type { SettingsRepository } from '../../domain/settings-repository';

export interface SettingsStoreState {
  readonly settings: Settings;
  readonly saveSetting: SettingsRepository['save'];
}

export type SettingsStore = StoreApi<SettingsStoreState>;

export function createSettingsStore(
  repository: SettingsRepository,
  defaults: Settings
): SettingsStore {
  const readSettings = (): Settings => ({ ...defaults, ...repository.readChanges() });
  const store = createStore<SettingsStoreState>(() => ({
    settings: readSettings(),
    saveSetting: repository.save,
  }));

  repository.subscribe(() => {
    const settings = readSettings();
    // The repository also reports sync progress, which must not re-render every screen.
    if (JSON.stringify(settings) !== JSON.stringify(store.getState().settings))
      store.setState({ settings });
  });
  return store;
}
