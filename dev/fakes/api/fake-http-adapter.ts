import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { FakeApi } from './fake-api';

async function parseBody({ data, headers }: InternalAxiosRequestConfig): Promise<unknown> {
  if (data === undefined) return undefined;
  if (typeof data === 'string') return JSON.parse(data);
  const contentType = String(headers.get('Content-Type'));
  return new Response(data, { headers: { 'Content-Type': contentType } }).formData();
}

function encodeBody(data: unknown, { responseType }: InternalAxiosRequestConfig) {
  if (data instanceof Uint8Array) return data.slice().buffer;
  const text = JSON.stringify(data);
  return responseType === 'arraybuffer' ? new Uint8Array(Buffer.from(text)).buffer : text;
}

/** Connects axios to `api`. Losing the connection also loses the responses still under way. */
export function createFakeHttpAdapter(api: FakeApi, isConnected: () => boolean): AxiosAdapter {
  return async (config) => {
    const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (!isConnected()) throw networkError;
    const outcome = await api.handleRequest({
      route: `${config.method?.toUpperCase()} ${config.url}`,
      token: config.headers.get('Authorization')?.toString().replace('Bearer ', '') ?? null,
      query: config.params ?? {},
      body: await parseBody(config),
    });
    if (outcome === 'offline' || !isConnected()) throw networkError;
    if (outcome === 'timeout') throw new AxiosError('Timeout', AxiosError.ETIMEDOUT, config);

    const { status, data, headers = {} } = outcome;
    const content = encodeBody(data, config);
    const response = { status, statusText: '', data: content, headers, config };
    if (status >= 400) throw new AxiosError(`Status ${status}`, undefined, config, null, response);
    return response;
  };
}
