import { err, ok, type Result, ResultAsync } from 'neverthrow';

import { type AppError, type AppErrorKind, createAppError } from '@/core/errors/app-error';

const DOWNLOAD_TIMEOUT_MS = 30_000;

const ERROR_KIND_BY_STATUS: Readonly<Record<number, AppErrorKind>> = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'notFound',
  429: 'rateLimited',
  502: 'unavailable',
  503: 'unavailable',
};

export type FetchBytes = (url: string, signal?: AbortSignal) => ResultAsync<Uint8Array, AppError>;

async function readBody(response: Response): Promise<Result<Uint8Array, AppError>> {
  const { status } = response;
  if (response.ok) return ok(new Uint8Array(await response.arrayBuffer()));
  const kind = ERROR_KIND_BY_STATUS[status] ?? (status >= 500 ? 'server' : 'rejected');
  return err(createAppError(kind, `download failed with HTTP status ${status}`));
}

/** Reads a small response, such as a map tile. Messages omit `url`, which can hold a token. */
export const fetchBytes: FetchBytes = (url, signal) => {
  const timeoutSignal = AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS);
  const requestSignal = signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal;

  return ResultAsync.fromPromise(fetch(url, { signal: requestSignal }).then(readBody), (cause) => {
    if (signal?.aborted) return createAppError('cancelled', 'download was aborted', cause);
    if (!timeoutSignal.aborted) return createAppError('offline', 'download request failed', cause);
    return createAppError('timeout', `download exceeded ${DOWNLOAD_TIMEOUT_MS} ms`, cause);
  }).andThen((result) => result);
};
