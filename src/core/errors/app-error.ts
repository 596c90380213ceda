export type AppErrorKind =
  | 'offline'
  | 'timeout'
  | 'unauthorized'
  | 'forbidden'
  | 'notFound'
  | 'rateLimited'
  /** The server refused the request's content; repeating it cannot succeed. */
  | 'rejected'
  /** The server answered, but the data provider behind it is unset or failing. */
  | 'unavailable'
  | 'server'
  | 'permissionDenied'
  | 'storage'
  | 'invalidInput'
  | 'cancelled'
  | 'unexpected';

/** An expected failure. Screens translate `kind`; `message` is technical and never displayed. */
export interface AppError {
  readonly kind: AppErrorKind;
  readonly message: string;
  /** The API's machine-readable error code, when the server sent one. */
  readonly code?: string;
  readonly cause?: unknown;
}

export function createAppError(kind: AppErrorKind, message: string, cause?: unknown): AppError {
  return { kind, message, cause };
}
