import { setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

/** The one system audio session that the microphone and every sound share. */
export interface AudioSession {
  /** Call it before each sound. On iOS, which cannot play while capturing, it waits for `endCapture`. */
  enablePlayback(): Promise<void>;
  beginCapture(): void;
  endCapture(): void;
}

const PLAYBACK_MODE = { playsInSilentMode: true, shouldPlayInBackground: true };

export function createExpoAudioSession(): AudioSession {
  let captureEnd = Promise.resolve();
  let resolveCaptureEnd: (() => void) | null = null;
  let isInMeasurementMode = false;

  return {
    async enablePlayback() {
      await captureEnd;
      // Capturing leaves iOS in its measurement mode, which plays more quietly. expo-audio resets
      // that mode only for a session that does not mix.
      if (isInMeasurementMode) {
        isInMeasurementMode = false;
        await setAudioModeAsync({ ...PLAYBACK_MODE, interruptionMode: 'doNotMix' });
      }
      // Capturing replaces the iOS session's category, so the mode is set every time.
      await setAudioModeAsync({
        ...PLAYBACK_MODE,
        // iOS lets a background app start a sound only in a session that mixes with others.
        interruptionMode: 'mixWithOthers',
      });
    },
    beginCapture() {
      if (Platform.OS !== 'ios' || resolveCaptureEnd) return;
      isInMeasurementMode = true;
      captureEnd = new Promise((resolve) => {
        resolveCaptureEnd = resolve;
      });
    },
    endCapture() {
      resolveCaptureEnd?.();
      resolveCaptureEnd = null;
    },
  };
}
