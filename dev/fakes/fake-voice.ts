import { errAsync, okAsync } from 'neverthrow';

import { createAppError } from '@/core/errors/app-error';
import type { MicrophoneService, PcmAudio, VoicePlaybackService } from '@/core/platform/voice';

import type { DeviceOutputs, PlayedVoiceSegment } from './device-outputs';
import { createFakePermission, type FakePermission } from './fake-device-state';

/** The tone that stands in for a voice. */
export const TEST_TONE_FREQUENCY_HZ = 440;
export const TEST_TONE_AMPLITUDE = 16_000;

export interface FakeMicrophone extends MicrophoneService, FakePermission {
  /** Delivers `audio` only while capturing. */
  emitAudio(audio: PcmAudio): void;
  isCapturing(): boolean;
}

export function createTestTone(durationMs: number, sampleRateHz = 16_000): PcmAudio {
  const samples = Int16Array.from(
    { length: (durationMs * sampleRateHz) / 1000 },
    (_, index) =>
      TEST_TONE_AMPLITUDE * Math.sin((2 * Math.PI * TEST_TONE_FREQUENCY_HZ * index) / sampleRateHz)
  );
  return { samples, sampleRateHz };
}

export function measureAudio({
  samples,
  sampleRateHz,
}: PcmAudio): Omit<PlayedVoiceSegment, 'endedAtMs'> {
  const durationS = samples.length / sampleRateHz;
  const cycleStarts = samples.filter(
    (sample, index) => sample >= 0 && (samples[index - 1] ?? 0) < 0
  );
  return {
    durationMs: Math.round(durationS * 1000),
    peakAmplitude: Math.max(...samples),
    frequencyHz: cycleStarts.length / durationS,
  };
}

export function createFakeMicrophone(): FakeMicrophone {
  const fakePermission = createFakePermission();
  let listener: ((audio: PcmAudio) => void) | null = null;
  return {
    ...fakePermission,
    start(_preferredSampleRateHz, onAudio) {
      if (fakePermission.permission.get() !== 'granted') {
        return errAsync(createAppError('unavailable', 'microphone permission is not granted'));
      }
      listener = onAudio;
      return okAsync();
    },
    stop() {
      listener = null;
    },
    emitAudio: (audio) => listener?.(audio),
    isCapturing: () => listener !== null,
  };
}

export function createFakeVoicePlayback(outputs: DeviceOutputs): VoicePlaybackService {
  return {
    enqueue: (audio) =>
      outputs.voiceSegments.push({ ...measureAudio(audio), endedAtMs: Date.now() }),
    stop: () => undefined,
    startStandby: () => undefined,
    stopStandby: () => undefined,
  };
}
