import { isAxiosError, isCancel } from 'axios';
import { z } from 'zod';

import { type AppError, type AppErrorKind, createAppError } from '@/core/errors/app-error';
import { parseJson } from '@/core/storage/parse-json';

export interface ApiError extends AppError {
  /** The parameter or body property that the server refused. */
  readonly field?: string;
  readonly retryAfterMs?: number;
  /** Set with the code `clock_ahead`. */
  readonly serverTimeMs?: number;
  /** Set with the code `missing_files`. */
  readonly missingFileIds?: readonly string[];
}

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
  serverTime: z.number().optional(),
  missingFileIds: z.array(z.string()).optional(),
});

const KIND_BY_STATUS: Readonly<Record<number, AppErrorKind>> = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'notFound',
  408: 'timeout',
  429: 'rateLimited',
  503: 'unavailable',
};

function parseErrorBody(data: unknown): z.infer<typeof errorBodySchema> | null {
  // A request for bytes receives its error body as bytes too.
  if (data instanceof ArrayBuffer || ArrayBuffer.isView(data)) {
    return parseJson(new TextDecoder().decode(data as ArrayBuffer), errorBodySchema);
  }
  return errorBodySchema.safeParse(data).data ?? null;
}

/** Maps what axios throws. The result omits the request, whose headers hold the session token. */
export function mapRequestError(requestName: string, error: unknown): ApiError {
  if (isCancel(error)) return createAppError('cancelled', `${requestName} was cancelled`);
  if (!isAxiosError(error)) return createAppError('unexpected', `${requestName} failed`, error);
  if (!error.response) {
    const kind = error.code === 'ETIMEDOUT' ? 'timeout' : 'offline';
    return createAppError(kind, `${requestName} got no response: ${error.message}`);
  }

  const { status, data, headers } = error.response;
  const body = parseErrorBody(data);
  const retryAfterS = Number(headers['retry-after']);
  const retryAfterMs = retryAfterS > 0 ? retryAfterS * 1000 : undefined;
  const message = `${requestName} returned ${status}`;
  // Without the API's error body, the answer came from a proxy or a captive portal. It says
  // nothing about the session or the request's content.
  if (!body) return { kind: status === 429 ? 'rateLimited' : 'server', message, retryAfterMs };
  return {
    kind: KIND_BY_STATUS[status] ?? (status >= 500 ? 'server' : 'rejected'),
    message: `${message}: ${body.message}`,
    code: body.code,
    field: body.field,
    retryAfterMs,
    serverTimeMs: body.serverTime,
    missingFileIds: body.missingFileIds,
  };
}
