import * as Haptics from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import type { HapticPattern, HapticsService } from '../haptics';
import { callNative } from './native-call';

/** Android alternates pause and vibration. */
export const VIBRATION_PATTERNS_MS = {
  caution: [0, 400, 250, 400],
  warning: [0, 700, 200, 700, 200, 700],
};

/** iOS vibrates for a fixed 400 ms, and reads each entry as the time until the next vibration. */
const IOS_VIBRATION_PATTERNS_MS = { caution: [0, 650], warning: [0, 550, 550, 550] };

async function playPattern(pattern: HapticPattern): Promise<void> {
  if (pattern === 'impact') return Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
  if (pattern === 'success')
    return Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  const patterns = Platform.OS === 'ios' ? IOS_VIBRATION_PATTERNS_MS : VIBRATION_PATTERNS_MS;
  Vibration.vibrate(patterns[pattern]);
}

export function createExpoHaptics(): HapticsService {
  return {
    vibrate: (pattern) =>
      void callNative('unexpected', `vibrating pattern ${pattern}`, () => playPattern(pattern)),
  };
}
