import { type AxiosAdapter, type AxiosResponse, create as createAxios } from 'axios';
import { err, ok, ResultAsync } from 'neverthrow';

import { createAppError } from '@/core/errors/app-error';

import { type ApiError, mapRequestError } from './api-error';
import type {
  ApiMethod,
  ApiOperation,
  ApiPath,
  ApiRequest,
  ApiResponse,
  TransferOptions,
} from './api-types';

const DEFAULT_TIMEOUT_MS = 15_000;

/** The callbacks name the token that was sent, since the session may have changed meanwhile. */
export interface TokenSource {
  getToken(): string | null;
  renewToken(sentToken: string, renewedToken: string): void;
  expireToken(sentToken: string): void;
}

export interface ApiClient {
  /** Example: `request('put', '/{recordType}/{id}', { path: { recordType, id }, body })`. */
  request<Method extends ApiMethod, Path extends ApiPath<Method>>(
    method: Method,
    path: Path,
    options: ApiRequest<ApiOperation<Method, Path>>
  ): ResultAsync<ApiResponse<ApiOperation<Method, Path>>, ApiError>;
  getBytes<Path extends ApiPath<'get'>>(
    path: Path,
    options: ApiRequest<ApiOperation<'get', Path>>
  ): ResultAsync<Uint8Array, ApiError>;
}

export interface ApiClientOptions {
  readonly baseUrl: string;
  readonly tokens: TokenSource;
  /** Once aborted, every request, running or new, ends as `cancelled`. */
  readonly signal?: AbortSignal;
  /** Replaces the transport of axios. */
  readonly adapter?: AxiosAdapter;
}

interface UntypedRequest extends TransferOptions {
  readonly path?: Readonly<Record<string, string | number>>;
  readonly query?: unknown;
  readonly body?: unknown;
  readonly contentType?: string;
}

function fillPath(template: string, values: UntypedRequest['path']): string {
  return template.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(String(values?.[name]))
  );
}

export function createApiClient({ baseUrl, tokens, signal, adapter }: ApiClientOptions): ApiClient {
  const axios = createAxios({
    baseURL: baseUrl,
    adapter,
    transitional: { clarifyTimeoutError: true },
  });

  function send(
    method: ApiMethod,
    path: string,
    options: UntypedRequest,
    responseType: 'json' | 'arraybuffer'
  ): ResultAsync<AxiosResponse, ApiError> {
    const requestName = `${method.toUpperCase()} ${path}`;
    const token = tokens.getToken();
    const response = axios.request({
      method,
      url: fillPath(path, options.path),
      params: options.query,
      data: options.body,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(options.contentType && { 'Content-Type': options.contentType }),
      },
      responseType,
      timeout: options.timeoutMs ?? DEFAULT_TIMEOUT_MS,
      signal: options.signal ?? signal,
    });
    return ResultAsync.fromPromise(response, (error) => mapRequestError(requestName, error))
      .andThen((received) => {
        if (signal?.aborted)
          return err(createAppError('cancelled', `${requestName} was cancelled`));
        const isPortalPage = String(received.headers['content-type']).startsWith('text/html');
        return isPortalPage
          ? err(createAppError('offline', `${requestName} was answered with an HTML page`))
          : ok(received);
      })
      .andTee(({ headers }) => {
        const renewedToken: unknown = headers['x-session-token'];
        if (token && typeof renewedToken === 'string') tokens.renewToken(token, renewedToken);
      })
      .orTee((error: ApiError) => {
        if (token && error.code === 'unauthorized') tokens.expireToken(token);
      });
  }

  return {
    request: (method, path, options) =>
      send(method, path, options as UntypedRequest, 'json').map(({ data }) => data),
    getBytes: (path, options) =>
      send('get', path, options as UntypedRequest, 'arraybuffer').map(
        ({ data }) => new Uint8Array(data)
      ),
  };
}
