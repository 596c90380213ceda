import type { Result } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';
import type { Unsubscribe } from '@/core/platform/common';

import type { Settings } from './settings';

export interface SettingsRepository {
  /** Returns the settings that the user has changed. */
  readChanges(): Partial<Settings>;
  save<Key extends keyof Settings>(key: Key, value: Settings[Key]): Result<void, AppError>;
  subscribe(listener: () => void): Unsubscribe;
}
