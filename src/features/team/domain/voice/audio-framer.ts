import type { PcmAudio } from '@/core/platform/voice';

import { type AudioFrame, FRAME_SAMPLE_COUNT, VOICE_SAMPLE_RATE_HZ } from './audio-frame';

export interface AudioFramer {
  push(audio: PcmAudio): void;
  /** Emits what remains as a shorter frame. */
  flush(): void;
}

/** Cuts microphone buffers of any length and sample rate into the frames of one talk. */
export function createAudioFramer(
  talkId: number,
  onFrame: (frame: AudioFrame) => void
): AudioFramer {
  const pending: number[] = [];
  let sequence = 0;
  // Each output sample is the mean of the input samples it spans, which damps aliasing.
  const span = { sum: 0, sampleCount: 0, phase: 0 };

  function flush(): void {
    if (pending.length === 0) return;
    onFrame({ talkId, sequence: sequence++, samples: Int16Array.from(pending.splice(0)) });
  }

  function pushSample(sample: number, sampleRateHz: number): void {
    span.sum += sample;
    span.sampleCount += 1;
    span.phase += VOICE_SAMPLE_RATE_HZ;
    if (span.phase < sampleRateHz) return;
    for (; span.phase >= sampleRateHz; span.phase -= sampleRateHz) {
      pending.push(span.sum / span.sampleCount);
      if (pending.length === FRAME_SAMPLE_COUNT) flush();
    }
    span.sum = 0;
    span.sampleCount = 0;
  }

  return {
    push: ({ samples, sampleRateHz }) =>
      samples.forEach((sample) => pushSample(sample, sampleRateHz)),
    flush,
  };
}
