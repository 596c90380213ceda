import type { AppErrorKind } from '@/core/errors/app-error';

export const errors = {
  offline: 'No connection. Try again when you have signal.',
  timeout: 'No connection. The server took too long to answer.',
  unauthorized: 'Sign in again to continue.',
  forbidden: 'Your account cannot do this.',
  notFound: 'This no longer exists.',
  rateLimited: 'Too many tries. Wait a moment, then try again.',
  rejected: 'The server did not accept this.',
  unavailable: 'This data is unavailable right now. Try again later.',
  server: 'The server has a problem. Try again in a moment.',
  permissionDenied: 'Allow this for Crownline in your phone’s Settings.',
  storage: 'Your phone could not save this. Free some space and try again.',
  invalidInput: 'Check what you entered and try again.',
  cancelled: 'Cancelled.',
  unexpected: 'That did not work. Try again.',
} as const satisfies Record<AppErrorKind, string>;
