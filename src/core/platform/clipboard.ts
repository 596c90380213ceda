import type { ResultAsync } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';

export interface ClipboardService {
  /** Gives an empty string when the clipboard holds no text or the user refuses access. */
  readText(): ResultAsync<string, AppError>;
  writeText(text: string): ResultAsync<void, AppError>;
}
