import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';

import type { AppStateService } from '../app-state';
import type { BrightnessService } from '../brightness';
import { callNative } from './native-call';
import { createSerialQueue } from './serial-queue';

/**
 * Android keeps an override per window. iOS changes the device's own brightness, so the user's
 * level is saved, and put back whenever the app leaves the foreground.
 */
export function createExpoBrightness(appState: AppStateService): BrightnessService {
  const enqueue = createSerialQueue();
  let overrideLevel: number | null = null;
  let userLevel: number | null = null;

  async function applyLevel(): Promise<void> {
    const level = appState.isForeground() ? overrideLevel : null;
    if (level !== null) {
      userLevel ??= await Brightness.getBrightnessAsync();
      await Brightness.setBrightnessAsync(level);
    } else if (userLevel !== null) {
      if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
      else await Brightness.setBrightnessAsync(userLevel);
      userLevel = null;
    }
  }

  function setOverride(level: number | null) {
    overrideLevel = level;
    return enqueue(() => callNative('unexpected', `setting brightness level ${level}`, applyLevel));
  }

  appState.subscribe(() => void setOverride(overrideLevel));
  return { setLevel: setOverride, restore: () => setOverride(null) };
}
