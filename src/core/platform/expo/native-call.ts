import { Result, ResultAsync } from 'neverthrow';

import { type AppError, type AppErrorKind, createAppError } from '@/core/errors/app-error';

/** Runs a native call, and turns a throw or a rejection into an error that names `operation`. */
export function callNative<Value>(
  kind: AppErrorKind,
  operation: string,
  call: () => Value | Promise<Value>
): ResultAsync<Value, AppError> {
  return ResultAsync.fromThrowable(
    async () => call(),
    (cause) => createAppError(kind, `${operation} failed`, cause)
  )();
}

export function callNativeSync<Value>(
  kind: AppErrorKind,
  operation: string,
  call: () => Value
): Result<Value, AppError> {
  return Result.fromThrowable(call, (cause) =>
    createAppError(kind, `${operation} failed`, cause)
  )();
}
