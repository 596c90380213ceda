import { setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

/** The one system audio session that the microphone and every sound share. */
export interface AudioSession {
  /** Call it before each sound. On iOS, which cannot play while capturing, it waits for `endCapture`. */
  enablePlayback(): Promise<void>;
  beginCapture(): void;
  endCapture(): void;
}

export function createExpoAudioSession(): AudioSession {
  let captureEnd = Promise.resolve();
  let resolveCaptureEnd: (() => void) | null = null;

  return {
    async enablePlayback() {
      await captureEnd;
      // Capturing replaces the iOS session's category, so the mode is set every time.
      await setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        // iOS lets a background app start a sound only in a session that mixes with others.
        interruptionMode: 'mixWithOthers',
      });
    },
    beginCapture() {
      if (Platform.OS !== 'ios' || resolveCaptureEnd) return;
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
