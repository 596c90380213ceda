import type { ResultAsync } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';
import { clamp } from '@/core/math/clamp';

import type { PermissionStatus } from './common';

/** Mono 16-bit PCM. */
export interface PcmAudio {
  readonly samples: Int16Array;
  readonly sampleRateHz: number;
}

export interface MicrophoneService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Delivers buffers of any length until `stop`. The device may ignore `preferredSampleRateHz`. */
  start(
    preferredSampleRateHz: number,
    onAudio: (audio: PcmAudio) => void
  ): ResultAsync<void, AppError>;
  /** Also ends a capture that is still starting. Idempotent. */
  stop(): void;
}

export interface VoicePlaybackService {
  /** Plays `audio` after what is queued, also in the background and with the silent switch on. */
  enqueue(audio: PcmAudio): void;
  /** Ends playback and empties the queue. */
  stop(): void;
  /** Keeps playback possible with the screen locked. Android shows `title` meanwhile. */
  startStandby(title: string): void;
  stopStandby(): void;
}

/** Converts samples from the range −1 to 1. */
export function convertToInt16(samples: Float32Array): Int16Array {
  return Int16Array.from(samples, (sample) => clamp(sample, -1, 1) * 0x7fff);
}
