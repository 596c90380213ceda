import { latLonSchema } from '@/core/geo/coordinates-schema';
import { createSyncedSettingsRepository } from '@/features/settings/data/synced-settings-repository';
import { createDefaultSettings } from '@/features/settings/domain/settings';
import { connectOutdoorBrightness } from '@/features/settings/presentation/outdoor-brightness';
import { createFormatterStore } from '@/features/settings/presentation/stores/formatter-store';
import { createSettingsStore } from '@/features/settings/presentation/stores/settings-store';

import type { AccountContext } from '../account-context';

export function createSettingsFeature(context: AccountContext) {
  const { platform, createRecordRepository, createStoredValue, addCleanup } = context;
  const store = createSettingsStore(
    createSyncedSettingsRepository(createRecordRepository),
    createDefaultSettings(platform.locale.regionCode)
  );
  const formatterStore = createFormatterStore(
    store,
    createStoredValue('declination-position', latLonSchema),
    platform.clock
  );
  addCleanup(platform.location.subscribe(formatterStore.getState().reportPosition));
  addCleanup(connectOutdoorBrightness(store, platform.brightness));
  return { store, formatterStore };
}

export type SettingsFeature = ReturnType<typeof createSettingsFeature>;
