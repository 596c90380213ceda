import type { ResultAsync } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';
import type { PlatformServices } from '@/core/platform/platform-services';

interface PdfDocument {
  readonly html: string;
  /** A path of the file service. The recipient sees its last segment as the file name. */
  readonly path: string;
  readonly title: string;
}

/** Prints `html` to a PDF at `path`, and opens the share sheet with it. */
export function sharePdf(
  { print, share }: Pick<PlatformServices, 'print' | 'share'>,
  { html, path, title }: PdfDocument
): ResultAsync<void, AppError> {
  return print
    .printToPdf(html, path)
    .andThen(() => share.shareFile({ path, mimeType: 'application/pdf', title }));
}
