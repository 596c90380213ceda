import type { ResultAsync } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';

export interface FileEntry {
  readonly name: string;
  readonly isDirectory: boolean;
}

/**
 * Every path is relative to the app's document directory, uses `/`, and is not percent-encoded.
 * Writing, moving and downloading create missing parent directories and replace an existing
 * destination. A missing source is a `notFound` error; a full disk is a `storage` error.
 */
export interface FileService {
  readBytes(path: string): ResultAsync<Uint8Array, AppError>;
  writeBytes(path: string, bytes: Uint8Array): ResultAsync<void, AppError>;
  /** Whether a file or directory exists at `path`. */
  exists(path: string): boolean;
  /** The size of a file, or of everything in a directory; 0 when `path` does not exist. */
  getSizeBytes(path: string): ResultAsync<number, AppError>;
  /** The direct children of a directory; empty when it does not exist. */
  list(directoryPath: string): ResultAsync<FileEntry[], AppError>;
  /** Moves a file or a directory. */
  move(sourcePath: string, destinationPath: string): ResultAsync<void, AppError>;
  /** Deletes a file, or a directory with its contents. A missing `path` is not an error. */
  delete(path: string): ResultAsync<void, AppError>;
  /**
   * Saves the body of a GET request and returns its size in bytes. A failure leaves no partial
   * file; its kind is `offline`, `timeout`, `cancelled`, `storage` or that of the HTTP status.
   */
  download(url: string, path: string, signal?: AbortSignal): ResultAsync<number, AppError>;
  getFreeSpaceBytes(): number;
  /**
   * The `file://` URI of `path`. It can change between launches, so store the path instead.
   * For a tile template, append `/{z}/{x}/{y}.png` to the URI of the directory.
   */
  getUri(path: string): string;
}
