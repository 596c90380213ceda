import { okAsync, type ResultAsync } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';

type Operation = () => ResultAsync<void, AppError>;

/** Returns a function that runs operations one after another, so that no stop overtakes a start. */
export function createSerialQueue(): (operation: Operation) => ResultAsync<void, AppError> {
  let lastResult: ResultAsync<void, AppError> = okAsync();
  return (operation) => {
    const result = lastResult.orElse(() => okAsync()).andThen(operation);
    lastResult = result;
    return result;
  };
}
