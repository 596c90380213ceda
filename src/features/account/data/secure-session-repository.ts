import { createEmitter } from '@/core/platform/emitter';
import type { SecureStorageService } from '@/core/platform/secure-storage';
import { parseJson } from '@/core/storage/parse-json';

import { type Session, type SessionRepository, sessionSchema } from '../domain/session';

const SESSION_KEY = 'session';

export function createSecureSessionRepository(storage: SecureStorageService): SessionRepository {
  const changes = createEmitter<Session | null>();
  const storedText = storage.get(SESSION_KEY).unwrapOr(null);
  let current = storedText === null ? null : parseJson(storedText, sessionSchema);

  return {
    get: () => current,
    // Sign-out overwrites the item. Deleting is asynchronous, and could race with a token renewal.
    set: (session) =>
      storage.set(SESSION_KEY, JSON.stringify(session)).map(() => {
        current = session;
        changes.emit(session);
      }),
    subscribe: changes.subscribe,
  };
}
