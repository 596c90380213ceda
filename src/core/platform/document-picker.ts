import type { ResultAsync } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';

export interface PickedDocument {
  readonly name: string;
  readonly sizeBytes: number;
  readBytes(): ResultAsync<Uint8Array, AppError>;
}

export interface DocumentPickerService {
  /**
   * Lets the user choose any number of files; cancelling gives an empty list. All types are
   * offered, because the systems have no registered type for formats such as IGC.
   */
  pickDocuments(): ResultAsync<PickedDocument[], AppError>;
}
