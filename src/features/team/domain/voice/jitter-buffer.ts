import type { VoicePlaybackService } from '@/core/platform/voice';

import { type AudioFrame, FRAME_DURATION_MS, VOICE_SAMPLE_RATE_HZ } from './audio-frame';

/** The first segment is longer, and the difference is the margin for later frames' jitter. */
const FIRST_SEGMENT_FRAME_COUNT = 3;
const SEGMENT_FRAME_COUNT = 2;
const MAX_FRAME_DELAY_MS = 2_000;

export interface JitterBuffer {
  push(frame: AudioFrame, arrivedAtMs: number): void;
  /** Plays what remains at the end of the talk. */
  flush(): void;
}

/** Joins the frames of one talk into segments for `playback`, without old or repeated ones. */
export function createJitterBuffer(
  playback: Pick<VoicePlaybackService, 'enqueue' | 'stop'>
): JitterBuffer {
  let pending: Int16Array[] = [];
  let segmentFrameCount = FIRST_SEGMENT_FRAME_COUNT;
  let nextSequence = 0;
  /** When frame 0 would have arrived, judged by the least delayed frame so far. */
  let originMs = Infinity;
  /** The latest such time among the frames accepted since playback was last emptied. */
  let slowestOriginMs = -Infinity;

  function flush(): void {
    if (pending.length === 0) return;
    const samples = Int16Array.from(pending.flatMap((frameSamples) => [...frameSamples]));
    playback.enqueue({ samples, sampleRateHz: VOICE_SAMPLE_RATE_HZ });
    pending = [];
    segmentFrameCount = SEGMENT_FRAME_COUNT;
  }

  /** A stalled connection delivers its backlog in a burst, and only later frames reveal its age. */
  function discardBacklog(): void {
    playback.stop();
    pending = [];
    segmentFrameCount = FIRST_SEGMENT_FRAME_COUNT;
    slowestOriginMs = originMs;
  }

  return {
    push({ sequence, samples }, arrivedAtMs) {
      if (sequence < nextSequence) return;
      nextSequence = sequence + 1;
      const frameOriginMs = arrivedAtMs - sequence * FRAME_DURATION_MS;
      originMs = Math.min(originMs, frameOriginMs);
      if (frameOriginMs - originMs > MAX_FRAME_DELAY_MS) {
        pending = [];
        return;
      }
      slowestOriginMs = Math.max(slowestOriginMs, frameOriginMs);
      if (slowestOriginMs - originMs > MAX_FRAME_DELAY_MS) discardBacklog();
      pending.push(samples);
      if (pending.length >= segmentFrameCount) flush();
    },
    flush,
  };
}
