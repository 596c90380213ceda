import type { Result } from 'neverthrow';
import type { ZodType } from 'zod';

import type { AppError } from '@/core/errors/app-error';

/** One JSON value that stays on this device: local state or a cache. */
export interface StoredValue<T> {
  /** Returns null when the value is absent, unreadable or no longer matches its schema. */
  get(): T | null;
  set(value: T): Result<void, AppError>;
  clear(): Result<void, AppError>;
}

export type CreateStoredValue = <T>(key: string, schema: ZodType<T>) => StoredValue<T>;
