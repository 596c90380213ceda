import { type AudioPlayer, createAudioPlayer } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import * as Speech from 'expo-speech';

import type { AlarmSoundService, AlarmTone } from '../alarm-sound';
import { createToneWav } from '../alarm-tones';
import type { SpeechService } from '../speech';
import type { AudioSession } from './expo-audio-session';
import { callNative } from './native-call';
import { createSerialQueue } from './serial-queue';

/** Checked on each call, because the system can empty the cache directory at any time. */
function prepareToneFile(tone: AlarmTone): File {
  const file = new File(Paths.cache, `alarm-${tone}.wav`);
  const bytes = createToneWav(tone);
  if (!file.exists || file.size !== bytes.length) file.write(bytes);
  return file;
}

export function createExpoAlarmSound(session: AudioSession): AlarmSoundService {
  const enqueue = createSerialQueue();
  let player: AudioPlayer | null = null;

  return {
    play: (tone) =>
      enqueue(() =>
        callNative('unexpected', `playing tone ${tone}`, async () => {
          await session.enablePlayback();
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

export function createExpoSpeech(session: AudioSession): SpeechService {
  const enqueue = createSerialQueue();
  return {
    speak: (text) =>
      void enqueue(() =>
        callNative('unexpected', 'speaking', async () => {
          await session.enablePlayback();
          Speech.speak(text, { language: 'en' });
        })
      ),
    stop: () => void enqueue(() => callNative('unexpected', 'stopping speech', Speech.stop)),
  };
}
