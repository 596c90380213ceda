import type { ResultAsync } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';

export interface BriefingPrinter {
  /** Prints `html` to a PDF called `fileName`, and opens the share sheet for it. */
  sharePdf(html: string, fileName: string): ResultAsync<void, AppError>;
}
