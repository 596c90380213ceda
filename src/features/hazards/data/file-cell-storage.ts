import { strFromU8 } from 'fflate';
import { err, errAsync, ok, type Result, type ResultAsync } from 'neverthrow';

import { type AppError, createAppError } from '@/core/errors/app-error';
import type { ApiClient } from '@/core/http/api-client';
import { formatBoxParameter } from '@/core/http/box-parameter';
import type { Clock } from '@/core/platform/clock';
import { createEmitter } from '@/core/platform/emitter';
import type { FileService } from '@/core/platform/files';
import { parseJson } from '@/core/storage/parse-json';
import type { CreateStoredValue } from '@/core/storage/stored-value';

import type { Cell } from '../domain/cells/cell';
import type { CellContent, CellStorage } from '../domain/cells/cell-storage';
import { createManifestStorage, listEvictableKeys, omitKeys } from './cell-manifest';
import { cellPayloadSchema } from './cell-payload';

/** The server can take 20 s to obtain obstacles that it does not hold yet. */
const DOWNLOAD_TIMEOUT_MS = 45_000;

interface Dependencies {
  readonly api: ApiClient;
  readonly files: FileService;
  readonly directory: string;
  readonly createStoredValue: CreateStoredValue;
  readonly clock: Clock;
  /** The limit on cells that no pin protects. */
  readonly maxUnpinnedBytes: number;
}

function decodeCell({ key }: Cell, bytes: Uint8Array): Result<CellContent, AppError> {
  const content = parseJson(strFromU8(bytes), cellPayloadSchema);
  return content ? ok(content) : err(createAppError('unexpected', `Cell ${key} is malformed`));
}

export function createFileCellStorage(dependencies: Dependencies): CellStorage {
  const { api, files, directory, createStoredValue, clock, maxUnpinnedBytes } = dependencies;
  const manifest = createManifestStorage(createStoredValue);
  const fetchedCells = createEmitter<{ cell: Cell; content: CellContent }>();
  const getPath = (key: string) => `${directory}/${key}.json`;
  const runningDownloads = new Map<string, ResultAsync<void, AppError>>();

  function removeCells(keys: readonly string[]): void {
    if (keys.length === 0) return;
    manifest
      .update({ records: omitKeys(manifest.get().records, keys) })
      .andTee(() => keys.forEach((key) => void files.delete(getPath(key))));
  }

  const evictCells = () => removeCells(listEvictableKeys(manifest.get(), maxUnpinnedBytes));

  function writeCell(
    { key }: Cell,
    bytes: Uint8Array,
    { coverage }: CellContent
  ): ResultAsync<void, AppError> {
    const temporaryPath = `${getPath(key)}.partial`;
    const record = { fetchedAtMs: clock.nowMs(), sizeBytes: bytes.length, coverage };
    return files
      .writeBytes(temporaryPath, bytes)
      .andThen(() => files.move(temporaryPath, getPath(key)))
      .andThen(() => manifest.update({ records: { ...manifest.get().records, [key]: record } }))
      .andTee(evictCells);
  }

  function startDownload(cell: Cell): ResultAsync<void, AppError> {
    const query = { bbox: formatBoxParameter(cell.box) };
    const forgetDownload = () => runningDownloads.delete(cell.key);
    return api
      .getBytes(`/${cell.kind}`, { query, timeoutMs: DOWNLOAD_TIMEOUT_MS })
      .andThen((bytes) =>
        decodeCell(cell, bytes)
          .andTee((content) => fetchedCells.emit({ cell, content }))
          .asyncAndThen((content) => writeCell(cell, bytes, content))
      )
      .andTee(forgetDownload)
      .orTee(forgetDownload);
  }

  const getRecord = ({ key }: Cell) => manifest.get().records[key] ?? null;

  return {
    getRecord,
    read: (cell) =>
      getRecord(cell)
        ? files
            .readBytes(getPath(cell.key))
            .andThen((bytes) => decodeCell(cell, bytes))
            .orTee(({ kind }) => kind !== 'storage' && removeCells([cell.key]))
        : errAsync(createAppError('notFound', `Cell ${cell.key} is not stored`)),
    download(cell) {
      const download = runningDownloads.get(cell.key) ?? startDownload(cell);
      runningDownloads.set(cell.key, download);
      return download;
    },
    subscribe: (listener) => fetchedCells.subscribe(({ cell, content }) => listener(cell, content)),
    pin: (pinId, box) => manifest.update({ pins: { ...manifest.get().pins, [pinId]: box } }),
    unpin: (pinId) =>
      manifest.update({ pins: omitKeys(manifest.get().pins, [pinId]) }).andTee(evictCells),
  };
}
