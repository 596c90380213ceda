import type { Result } from 'neverthrow';
import { z } from 'zod';

import type { AppError } from '@/core/errors/app-error';
import type { Unsubscribe } from '@/core/platform/common';

import { userSchema } from './user';

export const sessionSchema = z.object({
  user: userSchema,
  /** Null once the server has refused it. The user's data stays available until sign-out. */
  token: z.string().nullable(),
});
export type Session = Readonly<z.infer<typeof sessionSchema>>;

export interface SessionRepository {
  get(): Session | null;
  /** Null signs out. Nothing changes if storage fails. */
  set(session: Session | null): Result<void, AppError>;
  subscribe(listener: (session: Session | null) => void): Unsubscribe;
}
