import type { ResultAsync } from 'neverthrow';
import { useState } from 'react';

import type { AppError } from './app-error';

/** Tracks one user action at a time, for a button's spinner and the error beside it. */
export function useAsyncAction() {
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<AppError | null>(null);

  function run(startAction: () => ResultAsync<unknown, AppError>): void {
    if (isBusy) return;
    setIsBusy(true);
    setError(null);
    void startAction()
      .orTee(setError)
      .then(() => setIsBusy(false));
  }

  return { isBusy, error, run, clearError: () => setError(null) };
}
