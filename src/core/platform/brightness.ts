import type { ResultAsync } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';

export interface BrightnessService {
  /** Overrides the screen brightness, from 0 to 1, while the app is in the foreground. */
  setLevel(level: number): ResultAsync<void, AppError>;
  /** Ends the override and returns to the user's own brightness. */
  restore(): ResultAsync<void, AppError>;
}
