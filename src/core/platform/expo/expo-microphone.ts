import {
  AudioModule,
  type AudioStream,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
} from 'expo-audio';

import { convertToInt16, type MicrophoneService } from '../voice';
import type { AudioSession } from './expo-audio-session';
import { callNative } from './native-call';
import { createSerialQueue } from './serial-queue';

export function createExpoMicrophone(session: AudioSession): MicrophoneService {
  const enqueue = createSerialQueue();
  let stream: AudioStream | null = null;

  function releaseStream(): void {
    try {
      stream?.removeAllListeners('audioStreamBuffer');
      stream?.stop();
      stream?.release();
    } finally {
      stream = null;
      session.endCapture();
    }
  }

  return {
    getPermission: async () => (await getRecordingPermissionsAsync()).status,
    requestPermission: async () => (await requestRecordingPermissionsAsync()).status,
    start: (sampleRate, onAudio) =>
      enqueue(() =>
        callNative('unavailable', 'starting the microphone', async () => {
          session.beginCapture();
          // When iOS cannot convert, it delivers the hardware's floats, whatever was requested.
          stream = new AudioModule.AudioStream({ sampleRate, channels: 1, encoding: 'float32' });
          stream.addListener('audioStreamBuffer', (buffer) =>
            onAudio({
              samples: convertToInt16(new Float32Array(buffer.data)),
              sampleRateHz: buffer.sampleRate,
            })
          );
          await stream.start();
        }).orTee(releaseStream)
      ),
    stop: () =>
      void enqueue(() => callNative('unexpected', 'stopping the microphone', releaseStream)),
  };
}
