import { useStore } from 'zustand';

import { createRequiredContext } from '@/core/context/create-required-context';

import type { User } from '../domain/user';
import type { SessionStore, SessionStoreState } from './stores/session-store';

export const [SessionContext, useSessionStore] =
  createRequiredContext<SessionStore>('SessionContext');

/** Mounted while an account is open, also when its session has expired. */
export const [UserContext, useUser] = createRequiredContext<User>('UserContext');

export function useSession<Selected>(select: (state: SessionStoreState) => Selected): Selected {
  return useStore(useSessionStore(), select);
}
