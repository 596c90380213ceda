import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import * as Speech from 'expo-speech';

import type { AlarmSoundService, AlarmTone } from '../alarm-sound';
import { createToneWav } from '../alarm-tones';
import type { SpeechService } from '../speech';
import { callNative } from './native-call';
import { createSerialQueue } from './serial-queue';

/** Set before each sound, because audio capture replaces the iOS session's category. */
export function enableAudiblePlayback(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    // iOS lets a background app start a sound only in a session that mixes with others.
    interruptionMode: 'mixWithOthers',
  });
}

/** Checked on each call, because the system can empty the cache directory at any time. */
function prepareToneFile(tone: AlarmTone): File {
  const file = new File(Paths.cache, `alarm-${tone}.wav`);
  const bytes = createToneWav(tone);
  if (!file.exists || file.size !== bytes.length) file.write(bytes);
  return file;
}

export function createExpoAlarmSound(): AlarmSoundService {
  const enqueue = createSerialQueue();
  let player: AudioPlayer | null = null;

  return {
    play: (tone) =>
      enqueue(() =>
        callNative('unexpected', `playing tone ${tone}`, async () => {
          await enableAudiblePlayback();
          // Deactivating the session at the tone's end would cut off the spoken warning.
          player ??= createAudioPlayer(null, { keepAudioSessionActive: true });
          player.replace({ uri: prepareToneFile(tone).uri });
          player.play();
        })
      ),
    stop: () =>
      void enqueue(() => callNative('unexpected', 'stopping the tone', () => player?.pause())),
  };
}

export function createExpoSpeech(): SpeechService {
  const enqueue = createSerialQueue();
  return {
    speak: (text) =>
      void enqueue(() =>
        callNative('unexpected', 'speaking', async () => {
          await enableAudiblePlayback();
          Speech.speak(text, { language: 'en' });
        })
      ),
    stop: () => void enqueue(() => callNative('unexpected', 'stopping speech', Speech.stop)),
  };
}
