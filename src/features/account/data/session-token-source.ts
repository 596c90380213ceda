import type { TokenSource } from '@/core/http/api-client';

import type { SessionRepository } from '../domain/session';

/** With `userId`, the source never gives out another account's token. */
export function createSessionTokenSource(
  sessions: SessionRepository,
  userId?: string
): TokenSource {
  function replaceToken(sentToken: string, token: string | null): void {
    const session = sessions.get();
    if (session?.token === sentToken) sessions.set({ ...session, token });
  }

  return {
    getToken() {
      const session = sessions.get();
      if (!session || (userId !== undefined && session.user.id !== userId)) return null;
      return session.token;
    },
    renewToken: replaceToken,
    expireToken: (sentToken) => replaceToken(sentToken, null),
  };
}
