import { Directory, File, Paths } from 'expo-file-system';
import { errAsync, type ResultAsync } from 'neverthrow';

import { type AppError, createAppError } from '@/core/errors/app-error';

import { fetchBytes } from '../fetch-bytes';
import type { FileService } from '../files';
import { callNative } from './native-call';

export function getDocumentFile(path: string): File {
  return new File(Paths.document, path);
}

function findEntry(path: string): File | Directory | null {
  const directory = new Directory(Paths.document, path);
  if (directory.exists) return directory;
  const file = getDocumentFile(path);
  return file.exists ? file : null;
}

/** Moves `source` to the document path `path`, replacing whatever is there. */
export function moveToDocuments(source: File | Directory, path: string): void {
  const destination =
    source instanceof Directory ? new Directory(Paths.document, path) : getDocumentFile(path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  // A directory would otherwise be moved into the existing one.
  findEntry(path)?.delete();
  source.moveSync(destination);
}

function createNotFoundResult(path: string): ResultAsync<never, AppError> {
  return errAsync(createAppError('notFound', `path ${path} does not exist`));
}

/** Writes a sibling file first, so that a full disk or a crash leaves no truncated file. */
function writeBytes(path: string, bytes: Uint8Array): ResultAsync<void, AppError> {
  const partialPath = `${path}.partial`;
  return callNative('storage', `writing path ${path}`, () => {
    try {
      const partialFile = getDocumentFile(partialPath);
      partialFile.create({ intermediates: true, overwrite: true });
      partialFile.write(bytes);
      moveToDocuments(partialFile, path);
    } catch (error) {
      findEntry(partialPath)?.delete();
      throw error;
    }
  });
}

export function createExpoFiles(): FileService {
  return {
    readBytes: (path) => {
      const file = getDocumentFile(path);
      if (!file.exists) return createNotFoundResult(path);
      return callNative('storage', `reading path ${path}`, () => file.bytes());
    },
    writeBytes,
    exists: (path) => findEntry(path) !== null,
    getSizeBytes: (path) =>
      callNative('storage', `measuring path ${path}`, () => findEntry(path)?.size ?? 0),
    list: (directoryPath) =>
      callNative('storage', `listing path ${directoryPath}`, () => {
        const directory = new Directory(Paths.document, directoryPath);
        return (directory.exists ? directory.list() : []).map((entry) => ({
          name: entry.name,
          isDirectory: entry instanceof Directory,
        }));
      }),
    move: (sourcePath, destinationPath) => {
      const source = findEntry(sourcePath);
      if (!source) return createNotFoundResult(sourcePath);
      return callNative('storage', `moving path ${sourcePath} to ${destinationPath}`, () =>
        moveToDocuments(source, destinationPath)
      );
    },
    delete: (path) =>
      callNative('storage', `deleting path ${path}`, () => findEntry(path)?.delete()),
    // `File.downloadFileAsync` reports an HTTP status only inside a platform-specific message.
    download: (url, path, signal) =>
      fetchBytes(url, signal).andThen((bytes) => writeBytes(path, bytes).map(() => bytes.length)),
    getFreeSpaceBytes: () => Paths.availableDiskSpace,
    getUri: (path) => Paths.join(Paths.document, path),
  };
}
