import type { AppError } from '@/core/errors/app-error';

export type SyncStatus =
  | { readonly status: 'idle' }
  | { readonly status: 'syncing' }
  | { readonly status: 'offline' }
  /** The session has expired. Changes are kept, and sync after the next sign-in. */
  | { readonly status: 'signInRequired' }
  /** The last run failed, and another follows after a backoff. */
  | { readonly status: 'retrying'; readonly error: AppError };

export function describeSyncError(error: AppError): SyncStatus {
  if (error.kind === 'offline') return { status: 'offline' };
  if (error.kind === 'unauthorized') return { status: 'signInRequired' };
  return { status: 'retrying', error };
}
