import type { ResultAsync } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';

export interface SharedFile {
  /** A path of the `FileService`. The recipient sees its last segment as the file name. */
  readonly path: string;
  readonly mimeType: string;
  /** The title of the share sheet on Android. */
  readonly title?: string;
}

/** Opens the system's share sheet. Dismissing it is not an error. */
export interface ShareService {
  shareFile(file: SharedFile): ResultAsync<void, AppError>;
  shareText(text: string): ResultAsync<void, AppError>;
}
