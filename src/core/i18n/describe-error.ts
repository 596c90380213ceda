import type { AppError } from '@/core/errors/app-error';

import { t } from './translate';

/** Returns what the user reads about `error`. */
export function describeError(error: AppError): string {
  return t(`errors.${error.kind}`);
}
