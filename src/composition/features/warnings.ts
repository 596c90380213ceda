import { createWarningAnnouncer } from '@/features/warnings/presentation/warning-announcer';

import type { AccountContext } from '../account-context';
import type { RecordingFeature } from './recording';
import type { SettingsFeature } from './settings';

/** Announces each warning that the flight computer raises, with or without a screen mounted. */
export function createWarningsFeature(
  { platform, addCleanup }: AccountContext,
  {
    settings,
    recording,
  }: { readonly settings: SettingsFeature; readonly recording: RecordingFeature }
) {
  const announce = createWarningAnnouncer({
    platform,
    settingsStore: settings.store,
    formatterStore: settings.formatterStore,
  });
  addCleanup(
    recording.recorder.subscribe(({ events }) => {
      for (const event of events) if (event.type === 'warningRaised') announce(event.warning);
    })
  );
  return { announce };
}
