import type { PlatformServices } from '@/core/platform/platform-services';
import type { FormatterStore } from '@/features/settings/presentation/stores/formatter-store';
import type { SettingsStore } from '@/features/settings/presentation/stores/settings-store';

import type { Warning } from '../domain/warning';
import { describeWarning } from './describe-warning';

interface AnnouncerDependencies {
  readonly platform: Pick<
    PlatformServices,
    'alarmSound' | 'appState' | 'haptics' | 'notifications' | 'speech'
  >;
  readonly settingsStore: SettingsStore;
  readonly formatterStore: FormatterStore;
}

export type AnnounceWarning = (warning: Warning) => void;

/** Returns a function that sounds, vibrates and speaks a warning, and notifies in the background. */
export function createWarningAnnouncer({
  platform,
  settingsStore,
  formatterStore,
}: AnnouncerDependencies): AnnounceWarning {
  let previousSeverity: Warning['severity'] | null = null;

  function speak(warning: Warning): void {
    const { title, detail } = describeWarning(warning, formatterStore.getState().format, 'spoken');
    // A conflict within a minute must not wait behind lesser announcements.
    if (warning.severity === 'serious' && previousSeverity !== 'serious') platform.speech.stop();
    previousSeverity = warning.severity;
    platform.speech.speak(`${title}. ${detail}`);
  }

  return (warning) => {
    const { warningSound, warningSpeech } = settingsStore.getState().settings;
    const urgency = warning.severity === 'caution' ? 'caution' : 'warning';
    platform.haptics.vibrate(urgency);
    if (warningSound) void platform.alarmSound.play(urgency);
    if (warningSpeech) speak(warning);
    if (platform.appState.isForeground()) return;
    const { title, detail } = describeWarning(warning, formatterStore.getState().format);
    void platform.notifications.post({ id: warning.id, title, body: detail, channel: 'alarm' });
  };
}
