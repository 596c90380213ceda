import type { BrightnessService } from '@/core/platform/brightness';
import type { Unsubscribe } from '@/core/platform/common';

import type { SettingsStore } from './stores/settings-store';

/** Dims the screen while outdoor mode is on. Ending it restores the user's brightness. */
export function connectOutdoorBrightness(
  store: SettingsStore,
  brightness: BrightnessService
): Unsubscribe {
  let appliedLevel: number | null = null;

  function applyLevel(level: number | null): void {
    if (level === appliedLevel) return;
    appliedLevel = level;
    void (level === null ? brightness.restore() : brightness.setLevel(level));
  }

  function followSettings(): void {
    const { outdoorMode, outdoorBrightness } = store.getState().settings;
    applyLevel(outdoorMode ? outdoorBrightness : null);
  }

  followSettings();
  const unsubscribe = store.subscribe(followSettings);
  return () => {
    unsubscribe();
    applyLevel(null);
  };
}
