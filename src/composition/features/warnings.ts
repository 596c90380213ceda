import { createWarningAnnouncer } from '@/features/warnings/presentation/warning-announcer';
import { createWarningFollower } from '@/features/warnings/presentation/warning-follower';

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
  const followWarnings = createWarningFollower(announce, platform.notifications);
  addCleanup(
    recording.recorder.subscribe(({ computer, events }) => {
      const raised = events.flatMap((event) =>
        event.type === 'warningRaised' ? event.warning : []
      );
      followWarnings({ timeMs: computer.timeMs, visible: computer.warnings.visible, raised });
    })
  );
  return { announce };
}
