import type { ResultAsync } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';

export interface PrintService {
  /** Renders `html` on A4 pages and saves the PDF at `path`, a path of the `FileService`. */
  printToPdf(html: string, path: string): ResultAsync<void, AppError>;
}
