import { err, ok, type Result } from 'neverthrow';

import { type AppError, createAppError } from '@/core/errors/app-error';
import type { SecureStorageService } from '@/core/platform/secure-storage';

/** The keys that expo-secure-store accepts. */
const VALID_KEY = /^[\w.-]+$/;

function validateKey(key: string): Result<void, AppError> {
  return VALID_KEY.test(key) ? ok() : err(createAppError('storage', `key "${key}" is invalid`));
}

export function createFakeSecureStorage(values: Map<string, string>): SecureStorageService {
  return {
    get: (key) => validateKey(key).map(() => values.get(key) ?? null),
    set: (key, value) =>
      validateKey(key).map(() => {
        values.set(key, value);
      }),
    delete: (key) =>
      validateKey(key).asyncMap(() => {
        values.delete(key);
        return Promise.resolve();
      }),
  };
}
