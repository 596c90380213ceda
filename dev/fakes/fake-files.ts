import { errAsync, okAsync, type ResultAsync } from 'neverthrow';

import { type AppError, createAppError } from '@/core/errors/app-error';
import { sumBy } from '@/core/math/sum-by';
import type { Observable } from '@/core/platform/emitter';
import type { FetchBytes } from '@/core/platform/fetch-bytes';
import type { FileEntry, FileService } from '@/core/platform/files';

export const FAKE_DOCUMENT_URI = 'file:///documents/';

const FREE_SPACE_BYTES = 8_000_000_000;

/** Files held in `contents`, by path. A directory exists while it holds a file. */
export function createFakeFiles(
  contents: Map<string, Uint8Array>,
  isDiskFull: Observable<boolean>,
  fetchBytes: FetchBytes
): FileService {
  /** The file at `path`, or every file below the directory `path`. */
  function findFiles(path: string): [string, Uint8Array][] {
    const bytes = contents.get(path);
    if (bytes) return [[path, bytes]];
    const prefix = getDirectoryPrefix(path);
    return [...contents].filter(([filePath]) => filePath.startsWith(prefix));
  }

  function deleteFiles(path: string): void {
    findFiles(path).forEach(([filePath]) => contents.delete(filePath));
  }

  function writeBytes(path: string, bytes: Uint8Array): ResultAsync<void, AppError> {
    if (isDiskFull.get()) return errAsync(createAppError('storage', `no space for path ${path}`));
    contents.set(path, Uint8Array.from(bytes));
    return okAsync();
  }

  function listDirectory(directoryPath: string): FileEntry[] {
    const prefix = getDirectoryPrefix(directoryPath);
    const entries = new Map<string, FileEntry>();
    for (const [filePath] of findFiles(directoryPath)) {
      const [name = '', ...descendants] = filePath.slice(prefix.length).split('/');
      entries.set(name, { name, isDirectory: descendants.length > 0 });
    }
    return [...entries.values()];
  }

  return {
    readBytes: (path) => {
      const bytes = contents.get(path);
      return bytes ? okAsync(bytes.slice()) : errAsync(createNotFoundError(path));
    },
    writeBytes,
    exists: (path) => findFiles(path).length > 0,
    getSizeBytes: (path) => okAsync(sumBy(findFiles(path), ([, bytes]) => bytes.length)),
    list: (directoryPath) => okAsync(listDirectory(directoryPath)),
    move: (sourcePath, destinationPath) => {
      const sourceFiles = findFiles(sourcePath);
      if (sourceFiles.length === 0) return errAsync(createNotFoundError(sourcePath));
      deleteFiles(sourcePath);
      deleteFiles(destinationPath);
      for (const [filePath, bytes] of sourceFiles) {
        contents.set(destinationPath + filePath.slice(sourcePath.length), bytes);
      }
      return okAsync();
    },
    delete: (path) => okAsync(deleteFiles(path)),
    download: (url, path, signal) =>
      fetchBytes(url, signal).andThen((bytes) => writeBytes(path, bytes).map(() => bytes.length)),
    getFreeSpaceBytes: () => (isDiskFull.get() ? 0 : FREE_SPACE_BYTES),
    getUri: (path) => FAKE_DOCUMENT_URI + encodeURI(path),
  };
}

function getDirectoryPrefix(path: string): string {
  return path === '' ? '' : `${path}/`;
}

function createNotFoundError(path: string): AppError {
  return createAppError('notFound', `path ${path} does not exist`);
}
