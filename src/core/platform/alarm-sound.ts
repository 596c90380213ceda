import type { ResultAsync } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';

/** In ascending order of urgency. */
export type AlarmTone = 'notice' | 'caution' | 'warning';

export interface AlarmSoundService {
  /**
   * Plays `tone` once, replacing any tone in progress, and resolves when playback starts. It
   * sounds in the background and with the silent switch on.
   */
  play(tone: AlarmTone): ResultAsync<void, AppError>;
  stop(): void;
}
