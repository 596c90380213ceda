import { err, ok, type Result } from 'neverthrow';

import { type AppError, createAppError } from '@/core/errors/app-error';

/** Runs database calls, and returns what they throw, a full disk included, as a `storage` error. */
export function tryStorage<T>(operationName: string, operation: () => T): Result<T, AppError> {
  try {
    return ok(operation());
  } catch (cause) {
    return err(createAppError('storage', `Database operation "${operationName}" failed`, cause));
  }
}
