import type { Result, ResultAsync } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';

/**
 * Small secrets, readable while the screen is locked. A key holds only letters, digits, `.`, `-`
 * and `_`.
 */
export interface SecureStorageService {
  /** Synchronous, so that a background launch knows its account before the first fix arrives. */
  get(key: string): Result<string | null, AppError>;
  set(key: string, value: string): Result<void, AppError>;
  delete(key: string): ResultAsync<void, AppError>;
}
